"""Refresh of sectors and fund compositions."""

import logging
from collections.abc import Iterable
from datetime import datetime, timedelta

from django.db import transaction
from django.utils import timezone

from portfolio_brief.core.http import ExternalServiceError
from portfolio_brief.markets.choices import InstrumentKind
from portfolio_brief.markets.gateways.base import (
    FundComposition,
    MarketDataGateway,
    create_market_data_gateway,
)
from portfolio_brief.markets.models import FundHolding, FundSectorWeight, Instrument
from portfolio_brief.markets.selectors import get_instruments_by_key

logger = logging.getLogger(__name__)

MAX_PROFILE_AGE = timedelta(days=7)


def is_profile_due(instrument: Instrument, now: datetime) -> bool:
    """A fund's composition changes; a stock needs its profile only while it has no sector."""
    is_fund = instrument.kind == InstrumentKind.ETF
    is_unclassified_stock = instrument.kind == InstrumentKind.STOCK and not instrument.sector
    fetched_at = instrument.profile_fetched_at
    is_outdated = fetched_at is None or now - fetched_at > MAX_PROFILE_AGE
    return (is_fund or is_unclassified_stock) and is_outdated


def refresh_profiles(instruments: Iterable[Instrument], *, is_interactive: bool = True) -> None:
    """Fetch the profiles that are due. A failure is logged, and ends an interactive call."""
    gateway = create_market_data_gateway(is_interactive=is_interactive)
    now = timezone.now()
    for instrument in instruments:
        if not is_profile_due(instrument, now):
            continue
        try:
            _refresh_profile(instrument, gateway, now)
        except ExternalServiceError:
            logger.warning("Profile refresh failed", exc_info=True)
            if is_interactive:
                return


def _refresh_profile(instrument: Instrument, gateway: MarketDataGateway, now: datetime) -> None:
    if instrument.kind == InstrumentKind.STOCK:
        profile = gateway.fetch_profiles([instrument.key]).get(instrument.key)
        if profile is None:
            return
        instrument.sector = profile.sector
        instrument.kind = InstrumentKind.ETF if profile.is_fund else InstrumentKind.STOCK
    if instrument.kind == InstrumentKind.ETF:
        composition = gateway.fetch_fund_composition(instrument.key)
        # An empty result can be an upstream rate limit, so it replaces nothing.
        if not composition.sector_weights and not composition.constituents:
            return
        store_fund_composition(instrument, composition)
    instrument.profile_fetched_at = now
    instrument.save(update_fields=["sector", "kind", "profile_fetched_at"])


@transaction.atomic
def store_fund_composition(fund: Instrument, composition: FundComposition) -> None:
    """Replace the fund's sector weights and top holdings, each only if `composition` has some."""
    Instrument.objects.select_for_update(no_key=True).get(pk=fund.pk)
    if composition.sector_weights:
        fund.sector_weights.all().delete()
        FundSectorWeight.objects.bulk_create(
            FundSectorWeight(fund=fund, sector=sector, weight=weight)
            for sector, weight in composition.sector_weights.items()
        )
    if composition.constituents:
        instruments = get_instruments_by_key({item.key for item in composition.constituents})
        fund.top_holdings.all().delete()
        FundHolding.objects.bulk_create(
            FundHolding(
                fund=fund,
                instrument=instruments.get(item.key),
                symbol=item.key.symbol,
                name=item.name,
                weight=item.weight,
            )
            for item in composition.constituents
        )
