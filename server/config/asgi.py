import os
from typing import cast

from a2wsgi import WSGIMiddleware
from a2wsgi.wsgi_typing import WSGIApp
from channels.routing import ProtocolTypeRouter
from django.core.wsgi import get_wsgi_application

from live.event_loop import EventLoopMiddleware

# Threads start on demand. The limit is high because a request for an AI draft holds one until the model answers.
MAX_HTTP_THREADS = 256

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# Every view is synchronous. Django's ASGI handler would start a thread for each request and switch threads at each
# middleware, which adds about half to the CPU time of a typical request.
http_application = WSGIMiddleware(cast(WSGIApp, get_wsgi_application()), workers=MAX_HTTP_THREADS)

from live.routing import websocket_application  # noqa: E402 - imports models, so Django must be set up first

application = ProtocolTypeRouter({"http": EventLoopMiddleware(http_application), "websocket": websocket_application})
