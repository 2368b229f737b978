import threading

import pytest
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from test.accounts.apple_server import BUNDLE_ID, CLIENT_KEY, TEAM_ID, AppleServer


@pytest.fixture
def apple_server(settings):
    with AppleServer() as server:
        settings.APPLE_API_URL = f"http://127.0.0.1:{server.server_port}"
        settings.APPLE_BUNDLE_ID = BUNDLE_ID
        settings.APPLE_TEAM_ID = TEAM_ID
        settings.APPLE_KEY_ID = "client-key"
        settings.APPLE_PRIVATE_KEY = CLIENT_KEY.private_bytes(
            Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()
        ).decode()
        threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}, daemon=True).start()
        yield server
        server.shutdown()
