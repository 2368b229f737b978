import os

from channels.routing import ProtocolTypeRouter
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

http_application = get_asgi_application()

from live.routing import websocket_application  # noqa: E402 - imports models, so Django must be set up first

application = ProtocolTypeRouter({"http": http_application, "websocket": websocket_application})
