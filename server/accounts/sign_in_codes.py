import re
import secrets
from datetime import timedelta

from django.utils.crypto import salted_hmac

SIGN_IN_LIFETIME_MINUTES = 15
SIGN_IN_LIFETIME = timedelta(minutes=SIGN_IN_LIFETIME_MINUTES)

# Without 0, O, 1, I and L, which are misread as one another.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 8


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def hash_code(code: str) -> str:
    """Hash `code` regardless of case, spaces and hyphens. The hash is keyed because 40 bits can be enumerated."""
    normalized_code = re.sub(r"[\s-]", "", code).upper()
    return salted_hmac("sign-in-code", normalized_code, algorithm="sha256").hexdigest()
