from django.urls import path

from portfolio_brief.ask.views import AskQuotaView, AskView

urlpatterns = [
    path("ask", AskView.as_view()),
    path("ask/quota", AskQuotaView.as_view()),
]
