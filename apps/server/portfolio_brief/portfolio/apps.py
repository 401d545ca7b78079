from django.apps import AppConfig


class PortfolioConfig(AppConfig):
    name = "portfolio_brief.portfolio"

    def ready(self) -> None:
        from portfolio_brief.markets.tracking import register_instrument_source
        from portfolio_brief.portfolio.sample import get_sample_instrument_ids
        from portfolio_brief.portfolio.selectors import get_held_instrument_ids

        register_instrument_source(get_held_instrument_ids)
        register_instrument_source(get_sample_instrument_ids)
