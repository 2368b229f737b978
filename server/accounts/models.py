import uuid

from django.contrib.auth.models import AbstractUser
from django.db import models
from django.utils import timezone

from core.limits import MAX_TEXT_LENGTH

SHA256_HEX_LENGTH = 64


class Maintainer(AbstractUser):
    """A login for the admin site. Players are a separate table, so a player can never hold admin permissions."""

    class Meta:
        verbose_name = "maintainer"


class User(models.Model):
    """A player's account. It is identified by a verified email address, an Apple subject, or both."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    email = models.EmailField(max_length=MAX_TEXT_LENGTH, null=True, unique=True)
    apple_subject = models.TextField(null=True, unique=True)
    apple_refresh_token = models.TextField(blank=True)
    sync_version = models.PositiveBigIntegerField(default=0, help_text="Version of the latest stored change.")
    record_count = models.PositiveIntegerField(default=0, help_text="Synced records, excluding tombstones.")
    created_at = models.DateTimeField(default=timezone.now)
    deleted_at = models.DateTimeField(null=True, db_index=True)

    # Read by DRF's IsAuthenticated.
    is_authenticated = True

    def __str__(self) -> str:
        return str(self.id)


class Session(models.Model):
    """One signed-in device. Revoking a session deletes its row."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="sessions")
    token_hash = models.CharField(max_length=SHA256_HEX_LENGTH, unique=True)
    created_at = models.DateTimeField(default=timezone.now)
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return str(self.id)


class DeletedAccountToken(models.Model):
    """A session token of a deleted account, with no link to it. A phone that presents one is told to wipe itself."""

    token_hash = models.CharField(max_length=SHA256_HEX_LENGTH, primary_key=True)

    def __str__(self) -> str:
        return self.token_hash


class SignInToken(models.Model):
    """One sign-in email. The hashes are null until the task that sends it generates the link token and the code."""

    email = models.EmailField(max_length=MAX_TEXT_LENGTH, db_index=True)
    ip_address_hash = models.CharField(max_length=SHA256_HEX_LENGTH, db_index=True)
    token_hash = models.CharField(max_length=SHA256_HEX_LENGTH, null=True, unique=True)
    code_hash = models.CharField(max_length=SHA256_HEX_LENGTH, blank=True)
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)
    created_at = models.DateTimeField(default=timezone.now)
    expires_at = models.DateTimeField()
    sent_at = models.DateTimeField(null=True)
    consumed_at = models.DateTimeField(null=True)

    def __str__(self) -> str:
        return str(self.pk)
