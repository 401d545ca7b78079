from channels.routing import URLRouter
from django.urls import path

from portfolio_brief.accounts.consumers import EventConsumer

# Django's stubs type `path` for HTTP views only.
websocket_router = URLRouter([path("ws", EventConsumer.as_asgi())])  # type: ignore[arg-type, list-item]
