from django.apps import AppConfig


class ReviewsConfig(AppConfig):
    name = "portfolio_brief.reviews"

    def ready(self) -> None:
        from portfolio_brief.reviews import receivers  # noqa: F401
