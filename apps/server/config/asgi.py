"""`/ws`, served by uvicorn. It also answers HTTP, so one process is enough in development."""

from channels.routing import ProtocolTypeRouter
from django.core.asgi import get_asgi_application

http_application = get_asgi_application()

# Consumers import models, which requires the app registry that the call above populates.
from portfolio_brief.accounts.routing import websocket_router  # noqa: E402

application = ProtocolTypeRouter({"http": http_application, "websocket": websocket_router})
