from django.db import models

from accounts.models import User


class DraftUsage(models.Model):
    """The number of drafts that a user generated on the most recent UTC day of use."""

    user = models.OneToOneField(User, primary_key=True, on_delete=models.CASCADE)
    day = models.DateField()
    draft_count = models.PositiveSmallIntegerField(default=0)

    def __str__(self) -> str:
        return f"{self.draft_count} drafts on {self.day}"
