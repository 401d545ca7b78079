"""`/ws`, served by uvicorn. It also answers HTTP, so one process is enough in development."""

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application

http_application = get_asgi_application()

# Consumers import models, which requires the app registry that the call above populates.
from portfolio_brief.accounts.routing import websocket_urlpatterns  # noqa: E402

application = ProtocolTypeRouter(
    {"http": http_application, "websocket": URLRouter(websocket_urlpatterns)}
)
