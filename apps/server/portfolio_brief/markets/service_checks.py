"""One real call to each gateway, for `manage.py check_services`."""

from django.conf import settings
from django.utils import timezone

from portfolio_brief.core.http import ExternalServiceError
from portfolio_brief.markets.gateways.base import create_market_data_gateway, create_news_gateway
from portfolio_brief.markets.prices import RECENT_PERIOD
from portfolio_brief.markets.selectors import get_popular_instruments
from portfolio_brief.markets.types import USD_KRW_KEY


def check_market_data() -> str:
    """Request one instrument of each market, and USD/KRW."""
    gateway = create_market_data_gateway()
    keys_by_market = {instrument.market: instrument.key for instrument in get_popular_instruments()}
    keys = [*keys_by_market.values(), USD_KRW_KEY]
    histories = gateway.fetch_daily_history(keys, timezone.now().date() - RECENT_PERIOD)
    if missing_symbols := [key.symbol for key in keys if key not in histories]:
        raise ExternalServiceError(
            f"{gateway.source} has no bars for {', '.join(missing_symbols)}."
        )
    closes = ", ".join(f"{key.symbol} {histories[key].bars[-1].close:f}" for key in keys)
    return f"{gateway.source}: {closes}"


def check_news() -> str:
    """Request the headlines of one instrument of each market that has a feed."""
    gateway = create_news_gateway()
    instruments_by_market = {item.market: item for item in get_popular_instruments()}
    counts = [
        f"{len(gateway.fetch_headlines(instrument))} headlines for {instrument.symbol}"
        for market, instrument in instruments_by_market.items()
        if settings.NEWS_FEED_URLS[market]
    ]
    return ", ".join(counts) or "not configured"
