from typing import Any

from rest_framework import serializers

from accounts.sessions import IssuedSession
from core.limits import MAX_TEXT_LENGTH
from core.serializers import CamelCaseSerializer

MAX_APPLE_TOKEN_LENGTH = 8_000


class LowercaseEmailField(serializers.EmailField):
    def to_internal_value(self, data: str) -> str:
        return super().to_internal_value(data).lower()


class SignInEmailRequestSerializer(CamelCaseSerializer):
    email = LowercaseEmailField(max_length=MAX_TEXT_LENGTH)


class VerifyEmailRequestSerializer(SignInEmailRequestSerializer):
    token = serializers.CharField(max_length=MAX_TEXT_LENGTH, required=False, help_text="The token from the link.")
    code = serializers.CharField(max_length=MAX_TEXT_LENGTH, required=False, help_text="The code, as typed.")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if ("token" in attrs) == ("code" in attrs):
            raise serializers.ValidationError({"code": "Send exactly one of code and token."})
        return attrs


class AppleSignInRequestSerializer(CamelCaseSerializer):
    identity_token = serializers.CharField(max_length=MAX_APPLE_TOKEN_LENGTH)
    authorization_code = serializers.CharField(max_length=MAX_APPLE_TOKEN_LENGTH)
    nonce = serializers.CharField(
        max_length=MAX_TEXT_LENGTH, help_text="The raw nonce. Apple must have been given its SHA-256 hex digest."
    )


class SessionResponseSerializer(CamelCaseSerializer):
    token = serializers.CharField()
    account_id = serializers.UUIDField(source="session.user_id")
    email = serializers.SerializerMethodField(help_text="Empty if Apple shared no verified address.")

    def get_email(self, issued_session: IssuedSession) -> str:
        return issued_session.session.user.email or ""
