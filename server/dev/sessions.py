from accounts.models import User
from accounts.sessions import IssuedSession, create_session


def sign_in_without_verification(*, email: str) -> IssuedSession:
    user, _ = User.objects.get_or_create(email=email)
    return create_session(user=user)
