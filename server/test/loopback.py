"""A loopback HTTP server, on which each stand-in for an outside service runs."""

import json
import socket
import threading
from collections.abc import Callable, Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from typing import Any

LOOPBACK_ADDRESS = "127.0.0.1"


@dataclass(frozen=True)
class LoopbackRequest:
    method: str
    path: str
    authorization: str | None
    content: bytes

    def parse_json(self) -> Any:
        return json.loads(self.content)


@dataclass(frozen=True)
class LoopbackResponse:
    """`body` is encoded as JSON unless it is bytes."""

    body: object = b""
    status_code: int = 200


class RequestHandler(BaseHTTPRequestHandler):
    def dispatch_request(self) -> None:
        request_content = self.rfile.read(int(self.headers.get("Content-Length", 0)))
        request = LoopbackRequest(self.command, self.path, self.headers["Authorization"], request_content)
        response = self.server.build_response(request)
        content = response.body if isinstance(response.body, bytes) else json.dumps(response.body).encode()
        # A client that timed out has closed its connection.
        with suppress(ConnectionError):
            self.send_response(response.status_code)
            self.send_header("Content-Length", str(len(content)))
            self.end_headers()
            if self.command != "HEAD":
                self.wfile.write(content)

    do_GET = do_HEAD = do_POST = do_PUT = dispatch_request  # noqa: N815 - http.server's hook names

    def log_message(self, format: str, *args: object) -> None:
        pass


class LoopbackServer(ThreadingHTTPServer):
    request_queue_size = 128

    def __init__(self, build_response: Callable[[LoopbackRequest], LoopbackResponse]) -> None:
        super().__init__((LOOPBACK_ADDRESS, 0), RequestHandler)
        self.build_response = build_response


@contextmanager
def serve_http(handle_request: Callable[[LoopbackRequest], LoopbackResponse]) -> Iterator[str]:
    """Answer requests with `handle_request` on a free loopback port, and yield the base URL."""
    with LoopbackServer(handle_request) as server:
        threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}, daemon=True).start()
        try:
            yield f"http://{LOOPBACK_ADDRESS}:{server.server_port}"
        finally:
            server.shutdown()


@contextmanager
def refuse_connections(scheme: str = "http") -> Iterator[str]:
    """Yield the URL of a loopback port that is reserved and not listening."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind((LOOPBACK_ADDRESS, 0))
        yield f"{scheme}://{LOOPBACK_ADDRESS}:{reserved_socket.getsockname()[1]}"
