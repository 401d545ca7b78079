from collections import defaultdict
from collections.abc import Callable, Collection, Iterable
from datetime import date, datetime, timedelta
from decimal import Decimal
from fractions import Fraction
from itertools import islice

from portfolio_brief.core.choices import Market
from portfolio_brief.markets import calendar
from portfolio_brief.markets.choices import InstrumentKind
from portfolio_brief.markets.models import (
    FundHolding,
    FundSectorWeight,
    Headline,
    Instrument,
    Split,
)
from portfolio_brief.markets.types import (
    FundData,
    FundPosition,
    HeadlineData,
    InstrumentKey,
    MarketSnapshot,
    SplitData,
)

MARKET_INDEX_SYMBOLS = ("^GSPC", "^KS11", "^KQ11")
POPULAR_KEYS = (
    InstrumentKey("AAPL", Market.US),
    InstrumentKey("NVDA", Market.US),
    InstrumentKey("TSLA", Market.US),
    InstrumentKey("VOO", Market.US),
    InstrumentKey("QQQ", Market.US),
    InstrumentKey("005930", Market.KOSPI),
    InstrumentKey("000660", Market.KOSPI),
    InstrumentKey("BTC", Market.CRYPTO),
)
HEADLINE_LOOKBACK = timedelta(hours=48)
MAX_HEADLINES_PER_INSTRUMENT = 5


def get_instruments_by_key(keys: Collection[InstrumentKey]) -> dict[InstrumentKey, Instrument]:
    """Return the catalog's instruments for `keys`, omitting unknown keys and indexes."""
    candidates = Instrument.objects.filter(symbol__in={key.symbol for key in keys}).exclude(
        kind=InstrumentKind.INDEX
    )
    return {instrument.key: instrument for instrument in candidates if instrument.key in keys}


def get_popular_instruments() -> list[Instrument]:
    instruments = get_instruments_by_key(POPULAR_KEYS)
    return [instruments[key] for key in POPULAR_KEYS if key in instruments]


def get_market_indexes() -> dict[str, Instrument]:
    """Return the index that each stock market is compared with. Crypto and cash have none."""
    indexes = Instrument.objects.filter(symbol__in=MARKET_INDEX_SYMBOLS)
    return {index.market: index for index in indexes}


def get_splits(instrument_ids: Iterable[int]) -> dict[int, list[SplitData]]:
    """Return the splits of each instrument that has any, oldest first."""
    splits = defaultdict(list)
    for split in Split.objects.filter(instrument__in=list(instrument_ids)).order_by("date"):
        ratio = Fraction(split.new_shares, split.old_shares)
        splits[split.instrument_id].append(SplitData(split.date, ratio))
    return dict(splits)


def get_fund_data(instrument_ids: Iterable[int]) -> dict[int, FundData]:
    """Return the composition of each fund that has one, with the largest holding first."""
    fund_ids = list(instrument_ids)
    sector_weights: dict[int, dict[str, Decimal]] = defaultdict(dict)
    for row in FundSectorWeight.objects.filter(fund__in=fund_ids):
        sector_weights[row.fund_id][row.sector] = row.weight
    positions = defaultdict(list)
    for holding in FundHolding.objects.filter(fund__in=fund_ids).order_by("-weight", "symbol"):
        positions[holding.fund_id].append(
            FundPosition(holding.instrument_id, holding.symbol, holding.name, holding.weight)
        )
    return {
        fund_id: FundData(sector_weights[fund_id], tuple(positions[fund_id]))
        for fund_id in sector_weights.keys() | positions.keys()
    }


def get_qualifying_headlines(
    instrument_ids: Iterable[int],
    snapshot: MarketSnapshot,
    *,
    now: datetime,
    language: str,
    period_start: date | None = None,
    is_excluded: Callable[[str], bool] = lambda _title: False,
) -> dict[int, list[HeadlineData]]:
    """Return the headlines that may be cited beside each instrument's move in `snapshot`.

    A headline qualifies when it was published from 48 hours before the previous close through
    `now`. For a period snapshot, the previous close is the one at `period_start`. The newest
    comes first. Other languages are used only for an instrument with no headline in `language`.
    A title that `is_excluded` does not count toward the limit.
    """
    earliest_times = {}
    for instrument_id in instrument_ids:
        if quote := snapshot.quotes.get(instrument_id):
            first_day = period_start + calendar.ONE_DAY if period_start else quote.trading_date
            previous_session = calendar.get_previous_session(quote.market, first_day)
            earliest_times[instrument_id] = previous_session.closes_at - HEADLINE_LOOKBACK

    rows = Headline.objects.filter(
        instrument__in=list(earliest_times),
        published_at__range=(min(earliest_times.values(), default=now), now),
    ).order_by("-published_at", "title")
    headlines: dict[int, list[HeadlineData]] = defaultdict(list)
    for row in rows:
        if row.published_at >= earliest_times[row.instrument_id]:
            headline = HeadlineData(row.title, row.source, row.published_at, row.url, row.language)
            headlines[row.instrument_id].append(headline)
    return {
        pk: _select_headlines(candidates, language, is_excluded)
        for pk, candidates in headlines.items()
    }


def _select_headlines(
    candidates: list[HeadlineData], language: str, is_excluded: Callable[[str], bool]
) -> list[HeadlineData]:
    def select_first(headlines: Iterable[HeadlineData]) -> list[HeadlineData]:
        allowed = (headline for headline in headlines if not is_excluded(headline.title))
        return list(islice(allowed, MAX_HEADLINES_PER_INSTRUMENT))

    headlines_by_title: dict[str, HeadlineData] = {}
    for headline in candidates:
        headlines_by_title.setdefault(headline.title, headline)
    distinct = headlines_by_title.values()
    in_language = select_first(headline for headline in distinct if headline.language == language)
    return in_language or select_first(distinct)
