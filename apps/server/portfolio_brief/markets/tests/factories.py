"""Test data. Prices are written through `storage`, which invalidates the cached snapshot."""

from decimal import Decimal
from fractions import Fraction

import factory
from django.utils import timezone

from portfolio_brief.core.choices import Market
from portfolio_brief.markets import calendar, storage
from portfolio_brief.markets.gateways.base import FundComposition, FundConstituent
from portfolio_brief.markets.models import FxRate, Headline, Instrument, Quote
from portfolio_brief.markets.profiles import store_fund_composition
from portfolio_brief.markets.types import USD_KRW_PAIR, Bar, FxData, QuoteData, SplitData


class InstrumentFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Instrument

    symbol = factory.Sequence(lambda n: "ZZ" + "".join(chr(65 + int(d)) for d in f"{n:04d}"))
    market = Market.US
    name = factory.LazyAttribute(lambda instrument: f"{instrument.symbol} Industries")


def get_instrument(symbol, market=Market.US):
    return Instrument.objects.get(symbol=symbol, market=market)


def set_quote(instrument, price, previous_close=None, *, trading_date=None, as_of=None):
    """Replace the quote. It defaults to the latest session, as of now or that session's close."""
    trading_date, as_of = _resolve_time(instrument.market, trading_date, as_of)
    quote = QuoteData(
        symbol=instrument.symbol,
        market=instrument.market,
        price=_parse_decimal(price),
        previous_close=_parse_decimal(previous_close),
        currency=instrument.currency,
        as_of=as_of,
        trading_date=trading_date,
        source="test",
    )
    Quote.objects.filter(instrument=instrument).delete()
    storage.store_quotes({instrument.pk: quote})
    return quote


def set_fx_rate(rate, previous_close=None, *, trading_date=None, as_of=None):
    trading_date, as_of = _resolve_time(Market.CASH, trading_date, as_of)
    rate, previous_close = _parse_decimal(rate), _parse_decimal(previous_close)
    fx = FxData(USD_KRW_PAIR, rate, previous_close, as_of, trading_date, "test")
    FxRate.objects.all().delete()
    storage.store_fx_rate(fx)
    return fx


def set_closes(instrument, closes):
    """Store `{date: close}`. Without a quote, the last close becomes the quote."""
    bars = _build_bars(closes)
    storage.store_bars({instrument.pk: bars})
    if not Quote.objects.filter(instrument=instrument).exists():
        set_quote(instrument, bars[-1].close, _get_previous_close(bars), trading_date=bars[-1].date)


def set_fx_closes(rates):
    """Store `{date: rate}`. Without a current rate, the last close becomes that rate."""
    bars = _build_bars(rates)
    storage.store_fx_closes(bars)
    if not FxRate.objects.exists():
        set_fx_rate(bars[-1].close, _get_previous_close(bars), trading_date=bars[-1].date)


def add_split(instrument, date, ratio):
    storage.store_split(instrument.pk, SplitData(date, Fraction(ratio)))


def add_headline(
    instrument,
    title,
    published_at,
    *,
    source="Sample Wire",
    url="https://news.example.com/story",
    language="en",
):
    return Headline.objects.create(
        instrument=instrument,
        title=title,
        published_at=published_at,
        source=source,
        url=url,
        language=language,
    )


def set_fund_data(fund, sectors=None, holdings=None):
    """Store `{sector: weight}` and `{instrument: weight}`, with weights as fractions."""
    composition = FundComposition(
        {sector: _parse_decimal(weight) for sector, weight in (sectors or {}).items()},
        [
            FundConstituent(instrument.key, instrument.name, _parse_decimal(weight))
            for instrument, weight in (holdings or {}).items()
        ],
    )
    store_fund_composition(fund, composition)


def _parse_decimal(value):
    """Zero is an absent price, as it is for a gateway."""
    return None if value is None else Decimal(str(value)) or None


def _build_bars(closes):
    return [Bar(day, _parse_decimal(close)) for day, close in sorted(closes.items())]


def _get_previous_close(bars):
    return bars[-2].close if len(bars) > 1 else None


def _resolve_time(market, trading_date, as_of):
    now = timezone.now()
    trading_date = trading_date or calendar.get_latest_session(market, as_of or now).date
    session = calendar.get_previous_session(market, trading_date + calendar.ONE_DAY)
    return trading_date, as_of or min(now, session.closes_at)
