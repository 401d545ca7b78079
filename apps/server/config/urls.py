from django.urls import include, path

urlpatterns = [
    path("", include("portfolio_brief.core.urls")),
    path("", include("portfolio_brief.notes.urls")),
    path("", include("portfolio_brief.markets.urls")),
    path("", include("portfolio_brief.accounts.urls")),
    path("", include("portfolio_brief.portfolio.urls")),
    path("", include("portfolio_brief.briefs.urls")),
    path("", include("portfolio_brief.brokerage.urls")),
    path("", include("portfolio_brief.reviews.urls")),
    path("", include("portfolio_brief.ask.urls")),
]

handler400 = "portfolio_brief.core.errors.render_bad_request"
handler404 = "portfolio_brief.core.errors.render_not_found"
handler500 = "portfolio_brief.core.errors.render_server_error"
