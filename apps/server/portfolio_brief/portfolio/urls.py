from django.urls import path

from portfolio_brief.portfolio.imports.views import (
    ExportView,
    ImportConfirmView,
    ImportPreviewView,
)
from portfolio_brief.portfolio.views import HoldingViewSet, PortfolioHistoryView, PortfolioView

urlpatterns = [
    path("portfolio", PortfolioView.as_view()),
    path("portfolio/history", PortfolioHistoryView.as_view()),
    path("holdings", HoldingViewSet.as_view({"post": "create"})),
    path("holdings/import", ImportPreviewView.as_view()),
    path("holdings/import/confirm", ImportConfirmView.as_view()),
    path("holdings/export", ExportView.as_view()),
    path(
        "holdings/<uuid:id>",
        HoldingViewSet.as_view({"patch": "partial_update", "delete": "destroy"}),
    ),
    path("holdings/<uuid:id>/split/undo", HoldingViewSet.as_view({"post": "undo_split"})),
]
