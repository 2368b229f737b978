"""Lets a request's thread use the server's event loop, to which the channel layer's connection is bound."""

import asyncio
from collections.abc import Callable, Coroutine
from contextvars import ContextVar
from typing import Any

from asgiref.sync import async_to_sync
from channels.middleware import BaseMiddleware

_server_event_loop: ContextVar[asyncio.AbstractEventLoop] = ContextVar("server_event_loop")


class EventLoopMiddleware(BaseMiddleware):
    async def __call__(self, scope: Any, receive: Any, send: Any) -> Any:
        _server_event_loop.set(asyncio.get_running_loop())
        return await super().__call__(scope, receive, send)


def run_on_event_loop(function: Callable[[], Coroutine[Any, Any, None]]) -> None:
    """In a request, schedule `function` without waiting for it. In a task or a command, run it to completion."""
    event_loop = _server_event_loop.get(None)
    if event_loop is None:
        async_to_sync(function)()
    else:
        asyncio.run_coroutine_threadsafe(function(), event_loop)
