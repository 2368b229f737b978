# django-stubs types path() for HTTP views only.
# mypy: disable-error-code="arg-type, list-item"

from channels.routing import URLRouter
from channels.security.websocket import WebsocketDenier
from django.urls import path, re_path

from live.consumers import ChangesConsumer

# No origin check: the socket is authenticated by a token in a message, never by a cookie.
websocket_application = URLRouter(
    [
        path("ws/changes", ChangesConsumer.as_asgi()),
        re_path("", WebsocketDenier.as_asgi()),
    ]
)
