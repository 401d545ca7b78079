from django.urls import include, path

from config.urls import handler400, handler404, handler500

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]

urlpatterns = [
    path("dev/", include("dev.accounts.urls")),
    path("dev/", include("dev.briefs.urls")),
    path("", include("config.urls")),
    path("dev/", include("dev.markets.urls")),
]
