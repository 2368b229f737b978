from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from accounts.serializers import SignInEmailRequestSerializer
from dev.sessions import sign_in_without_verification


class Command(BaseCommand):
    help = "Print a new session token for the account with this address, creating the account if necessary."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email")

    def handle(self, *args: Any, email: str, **options: Any) -> None:
        serializer = SignInEmailRequestSerializer(data={"email": email})
        if not serializer.is_valid():
            raise CommandError(f"{email!r} is not a valid email address.")
        self.stdout.write(sign_in_without_verification(email=serializer.validated_data["email"]).token)
