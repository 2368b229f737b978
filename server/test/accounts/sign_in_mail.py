import re
from dataclasses import dataclass
from urllib.parse import parse_qsl, urlsplit


@dataclass(frozen=True)
class SignInMail:
    link: str
    email: str
    token: str
    code: str

    def build_request(self, credential_name):
        """Return the body of POST /auth/email/verify for the "token" or the "code"."""
        return {"email": self.email, credential_name: getattr(self, credential_name)}


def parse_sign_in_mail(body: str) -> SignInMail:
    link = re.search(r"https?://\S+", body)[0]
    code = re.search(r"^([A-Z0-9]{8})\r?$", body, re.MULTILINE)[1]
    return SignInMail(link=link, code=code, **dict(parse_qsl(urlsplit(link).fragment)))
