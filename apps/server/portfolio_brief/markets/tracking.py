"""The set of instruments whose market data is kept current."""

from collections.abc import Callable, Iterable

from django.db.models import Q

from portfolio_brief.markets.choices import InstrumentKind
from portfolio_brief.markets.models import Instrument
from portfolio_brief.markets.selectors import get_popular_instruments

InstrumentSource = Callable[[], Iterable[int]]

_instrument_sources: set[InstrumentSource] = set()


def register_instrument_source(source: InstrumentSource) -> None:
    """Track the instruments whose ids `source` returns. Call it from `AppConfig.ready`."""
    _instrument_sources.add(source)


def get_tracked_instruments() -> list[Instrument]:
    """Return the registered instruments, the popular tickers and the indexes, without cash."""
    instrument_ids = {instrument.pk for instrument in get_popular_instruments()}
    for source in _instrument_sources:
        instrument_ids.update(source())
    return list(
        Instrument.objects.filter(Q(pk__in=instrument_ids) | Q(kind=InstrumentKind.INDEX))
        .exclude(kind=InstrumentKind.CASH)
        .order_by("pk")
    )
