"""Calls to Apple's Sign in with Apple REST API."""

from dataclasses import dataclass
from datetime import timedelta
from functools import cache
from typing import Any

import httpx
import jwt
from django.conf import settings
from django.utils import timezone
from django.utils.crypto import constant_time_compare

from accounts.sessions import hash_token

APPLE_ISSUER = "https://appleid.apple.com"
# Two calls must fit in the app's 10-second request timeout.
REQUEST_TIMEOUT_SECONDS = 4
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)
CLOCK_SKEW_LEEWAY = timedelta(seconds=30)


class InvalidAppleCredentialError(Exception):
    """The identity token or the authorization code is not valid."""


class AppleUnavailableError(Exception):
    """Apple is unreachable, or refuses this server's own credentials."""


@dataclass(frozen=True)
class AppleIdentity:
    subject: str
    verified_email: str | None


def is_apple_configured() -> bool:
    return all([settings.APPLE_BUNDLE_ID, settings.APPLE_TEAM_ID, settings.APPLE_KEY_ID, settings.APPLE_PRIVATE_KEY])


def verify_identity_token(*, identity_token: str, nonce: str) -> AppleIdentity:
    claims = _decode_identity_token(identity_token)
    if not constant_time_compare(claims.get("nonce", ""), hash_token(nonce)):
        raise InvalidAppleCredentialError("The nonce claim does not match.")
    # Apple sends email_verified as a boolean or as a string.
    is_verified = claims.get("email_verified") in (True, "true") and claims.get("email")
    return AppleIdentity(subject=claims["sub"], verified_email=claims["email"].lower() if is_verified else None)


def exchange_authorization_code(*, authorization_code: str, subject: str) -> str:
    """Return the refresh token of `subject`. Apple accepts a code once, so this also refuses a replayed request."""
    response = _post_form("/auth/token", {"grant_type": "authorization_code", "code": authorization_code})
    try:
        body = response.json()
    except ValueError:
        body = None
    match body:
        case {"refresh_token": str(refresh_token), "id_token": str(identity_token)}:
            if _decode_identity_token(identity_token)["sub"] != subject:
                raise InvalidAppleCredentialError("The authorization code was issued to another subject.")
            return refresh_token
        case {"error": "invalid_grant"}:
            raise InvalidAppleCredentialError("The authorization code was refused.")
        case _:
            raise AppleUnavailableError(f"/auth/token returned status {response.status_code} without a refresh token.")


def revoke_refresh_token(refresh_token: str) -> None:
    response = _post_form("/auth/revoke", {"token": refresh_token, "token_type_hint": "refresh_token"})
    if not response.is_success:
        raise AppleUnavailableError(f"/auth/revoke returned status {response.status_code}.")


def _decode_identity_token(identity_token: str) -> dict[str, Any]:
    try:
        return jwt.decode(
            identity_token,
            _get_key_client(settings.APPLE_API_URL).get_signing_key_from_jwt(identity_token),
            algorithms=["RS256"],
            issuer=APPLE_ISSUER,
            audience=settings.APPLE_BUNDLE_ID,
            leeway=CLOCK_SKEW_LEEWAY,
            options={"require": ["exp", "sub"]},
        )
    except (jwt.PyJWKClientConnectionError, jwt.PyJWKSetError, OSError, ValueError) as error:
        raise AppleUnavailableError(f"The key set could not be fetched: {error}") from error
    except jwt.PyJWTError as error:
        raise InvalidAppleCredentialError(type(error).__name__) from error


@cache
def _get_key_client(api_url: str) -> jwt.PyJWKClient:
    return jwt.PyJWKClient(f"{api_url}/auth/keys", timeout=REQUEST_TIMEOUT_SECONDS)


def _post_form(path: str, fields: dict[str, str]) -> httpx.Response:
    form = {"client_id": settings.APPLE_BUNDLE_ID, "client_secret": _create_client_secret(), **fields}
    try:
        return httpx.post(f"{settings.APPLE_API_URL}{path}", data=form, timeout=REQUEST_TIMEOUT_SECONDS)
    except httpx.HTTPError as error:
        raise AppleUnavailableError(f"{path} failed with {type(error).__name__}.") from error


def _create_client_secret() -> str:
    now = timezone.now()
    claims = {
        "iss": settings.APPLE_TEAM_ID,
        "sub": settings.APPLE_BUNDLE_ID,
        "aud": APPLE_ISSUER,
        "iat": now,
        "exp": now + CLIENT_SECRET_LIFETIME,
    }
    try:
        key = jwt.Key.load(settings.APPLE_PRIVATE_KEY, "ES256")
    except jwt.InvalidKeyError as error:
        raise AppleUnavailableError("APPLE_PRIVATE_KEY is not a PEM-encoded EC private key.") from error
    return jwt.encode(claims, key, headers={"kid": settings.APPLE_KEY_ID})
