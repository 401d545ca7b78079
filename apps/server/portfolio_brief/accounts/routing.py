from django.urls import path

from portfolio_brief.accounts.consumers import EventConsumer

websocket_urlpatterns = [path("ws", EventConsumer.as_asgi())]
