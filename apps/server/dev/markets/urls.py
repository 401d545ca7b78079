from django.urls import path

from dev.markets.views import FxRateView, QuoteView

urlpatterns = [
    path("quotes", QuoteView.as_view()),
    path("fx-rate", FxRateView.as_view()),
]
