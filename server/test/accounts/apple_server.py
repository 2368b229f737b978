"""A loopback stand-in for the key, token and revocation endpoints of Sign in with Apple."""

import hashlib
import secrets
import time
from contextlib import contextmanager
from urllib.parse import parse_qsl

import jwt
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from test.loopback import LoopbackResponse, serve_http

ISSUER = "https://appleid.apple.com"
BUNDLE_ID = "example.leadoff"
TEAM_ID = "TEAM123456"
SIGNING_KEY_ID = "apple-key"
SIGNING_KEY = rsa.generate_private_key(public_exponent=65_537, key_size=2_048)
CLIENT_KEY = ec.generate_private_key(ec.SECP256R1())
CLIENT_KEY_PEM = CLIENT_KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()
NONCE = "raw-nonce"


class AppleServer:
    def __init__(self):
        self.identity_tokens_by_code = {}
        self.refresh_tokens = []
        self.revoked_tokens = []
        self.failing_paths = set()

    def issue_credential(self, *, key=SIGNING_KEY, algorithm="RS256", key_id=SIGNING_KEY_ID, **claim_overrides):
        """Return a body for POST /auth/apple. A claim that is overridden with None is omitted."""
        claims = {
            "iss": ISSUER,
            "aud": BUNDLE_ID,
            "exp": time.time() + 600,
            "sub": "apple-subject",
            "nonce": hashlib.sha256(NONCE.encode()).hexdigest(),
            "email": "owner@example.com",
            "email_verified": True,
            **claim_overrides,
        }
        present_claims = {name: value for name, value in claims.items() if value is not None}
        code = secrets.token_hex()
        signing_key = key and jwt.Key.load(key, algorithm)
        identity_token = jwt.encode(present_claims, signing_key, algorithm=algorithm, headers={"kid": key_id})
        self.identity_tokens_by_code[code] = identity_token
        return {"identityToken": identity_token, "authorizationCode": code, "nonce": NONCE}

    def handle_request(self, request):
        if request.path in self.failing_paths:
            return LoopbackResponse(status_code=503)
        if request.path == "/auth/keys":
            key = jwt.algorithms.RSAAlgorithm.to_jwk(SIGNING_KEY.public_key(), as_dict=True)
            return LoopbackResponse({"keys": [{**key, "kid": SIGNING_KEY_ID, "use": "sig", "alg": "RS256"}]})
        form = dict(parse_qsl(request.content.decode()))
        if not is_client_authentic(form):
            return LoopbackResponse({"error": "invalid_client"}, 400)
        if request.path == "/auth/revoke":
            self.revoked_tokens.append(form["token"])
            return LoopbackResponse()
        if form["grant_type"] != "authorization_code" or form["code"] not in self.identity_tokens_by_code:
            return LoopbackResponse({"error": "invalid_grant"}, 400)
        identity_token = self.identity_tokens_by_code.pop(form["code"])
        self.refresh_tokens.append(secrets.token_hex())
        return LoopbackResponse({"id_token": identity_token, "refresh_token": self.refresh_tokens[-1]})


def is_client_authentic(form):
    key = jwt.Key.load(CLIENT_KEY.public_key(), "ES256")
    try:
        claims = jwt.decode(form["client_secret"], key, ["ES256"], audience=ISSUER, issuer=TEAM_ID)
    except jwt.PyJWTError:
        return False
    return claims["sub"] == form["client_id"] == BUNDLE_ID


@contextmanager
def run_apple_server(settings):
    """Start the stand-in and point the Apple variables of the `settings` fixture at it."""
    server = AppleServer()
    with serve_http(server.handle_request) as url:
        settings.APPLE_API_URL = url
        settings.APPLE_BUNDLE_ID = BUNDLE_ID
        settings.APPLE_TEAM_ID = TEAM_ID
        settings.APPLE_KEY_ID = "client-key"
        settings.APPLE_PRIVATE_KEY = CLIENT_KEY_PEM
        yield server
