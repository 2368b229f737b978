"""A local HTTP server for tests of outgoing JSON requests."""

import json
import socket
import threading
from collections.abc import Callable, Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from typing import Any


@dataclass(frozen=True)
class JsonRequest:
    path: str
    authorization: str | None
    body: Any


@dataclass(frozen=True)
class JsonReply:
    """`body` is encoded as JSON unless it is bytes."""

    body: object
    status_code: int = 200


class BacklogHttpServer(ThreadingHTTPServer):
    request_queue_size = 128


@contextmanager
def serve_json(handle_request: Callable[[JsonRequest], JsonReply]) -> Iterator[str]:
    """Answer POST requests with `handle_request` on a free loopback port, and yield the base URL."""

    class RequestHandler(BaseHTTPRequestHandler):
        def do_POST(self) -> None:
            body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
            reply = handle_request(JsonRequest(self.path, self.headers["Authorization"], body))
            content = reply.body if isinstance(reply.body, bytes) else json.dumps(reply.body).encode()
            # A client that timed out has closed its connection.
            with suppress(ConnectionError):
                self.send_response(reply.status_code)
                self.send_header("Content-Length", str(len(content)))
                self.end_headers()
                self.wfile.write(content)

        def log_message(self, format: str, *args: object) -> None:
            pass

    with BacklogHttpServer(("127.0.0.1", 0), RequestHandler) as server:
        threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}, daemon=True).start()
        try:
            yield f"http://127.0.0.1:{server.server_port}"
        finally:
            server.shutdown()


@contextmanager
def refuse_connections() -> Iterator[str]:
    """Yield the URL of a loopback port that is reserved and not listening."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield f"http://127.0.0.1:{reserved_socket.getsockname()[1]}"
