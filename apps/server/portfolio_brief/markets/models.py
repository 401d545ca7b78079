from typing import Any

from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.db.models import Q, Value
from django.db.models.functions import Concat, Lower, Replace

from portfolio_brief.core.choices import AssetClass, Currency, Language, Market
from portfolio_brief.markets.choices import KOREAN_MARKETS, InstrumentKind, Sector
from portfolio_brief.markets.types import InstrumentKey

MAX_SYMBOL_LENGTH = 20
MAX_NAME_LENGTH = 200
MAX_TITLE_LENGTH = 300
MAX_URL_LENGTH = 2000

PRICE_PRECISION: dict[str, Any] = {"max_digits": 27, "decimal_places": 12}
WEIGHT_PRECISION: dict[str, Any] = {"max_digits": 7, "decimal_places": 6}

ASSET_CLASS_BY_MARKET: dict[str, AssetClass] = {
    Market.US: AssetClass.US_EQUITY,
    Market.KOSPI: AssetClass.KR_EQUITY,
    Market.KOSDAQ: AssetClass.KR_EQUITY,
    Market.CRYPTO: AssetClass.CRYPTO,
    Market.CASH: AssetClass.CASH,
}


def get_quote_currency(market: str) -> Currency:
    return Currency.KRW if market in KOREAN_MARKETS else Currency.USD


class Instrument(models.Model):
    symbol = models.CharField(max_length=MAX_SYMBOL_LENGTH)
    market = models.CharField(max_length=6, choices=Market)
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    name_ko = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    aliases = models.CharField(
        max_length=MAX_NAME_LENGTH, blank=True, help_text="Other names, separated by commas."
    )
    kind = models.CharField(max_length=6, choices=InstrumentKind, default=InstrumentKind.STOCK)
    sector = models.CharField(max_length=22, choices=Sector, blank=True)
    rank = models.PositiveIntegerField(
        null=True, blank=True, help_text="Row number in the starter catalog; orders search results."
    )
    # "|name|name_ko|alias|...|" in lower case without spaces, so that one LIKE matches a
    # substring, a prefix ("|text") or a whole name ("|text|").
    search_text = models.GeneratedField(
        expression=Replace(
            Lower(
                Concat(
                    Value("|"),
                    "name",
                    Value("|"),
                    "name_ko",
                    Value("|"),
                    Replace("aliases", Value(","), Value("|")),
                    Value("|"),
                )
            ),
            Value(" "),
        ),
        output_field=models.TextField(),
        db_persist=True,
    )
    history_fetched_at = models.DateTimeField(null=True, blank=True)
    profile_fetched_at = models.DateTimeField(null=True, blank=True)
    headlines_fetched_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=("symbol", "market"), name="instrument_unique_key"),
        )
        indexes = (
            models.Index(
                fields=["symbol"],
                opclasses=["varchar_pattern_ops"],
                name="instrument_symbol_prefix",
            ),
            GinIndex(
                fields=["search_text"], opclasses=["gin_trgm_ops"], name="instrument_name_trigrams"
            ),
        )

    def __str__(self) -> str:
        return f"{self.symbol} ({self.market})"

    @property
    def key(self) -> InstrumentKey:
        return InstrumentKey(self.symbol, self.market)

    @property
    def asset_class(self) -> AssetClass:
        return ASSET_CLASS_BY_MARKET[self.market]

    @property
    def currency(self) -> Currency:
        if self.market == Market.CASH:
            return Currency(self.symbol)
        return get_quote_currency(self.market)

    def get_name(self, language: str) -> str:
        return self.name_ko if language == Language.KOREAN and self.name_ko else self.name

    def get_all_names(self) -> list[str]:
        return [name for name in (self.name, self.name_ko, *self.aliases.split(",")) if name]


class Quote(models.Model):
    instrument = models.OneToOneField(Instrument, models.CASCADE, primary_key=True)
    price = models.DecimalField(**PRICE_PRECISION)
    previous_close = models.DecimalField(**PRICE_PRECISION, null=True, blank=True)
    as_of = models.DateTimeField()
    trading_date = models.DateField()
    source = models.CharField(max_length=40)

    class Meta:
        constraints = (
            models.CheckConstraint(
                condition=Q(price__gt=0, previous_close__gt=0), name="quote_positive_prices"
            ),
        )

    def __str__(self) -> str:
        return f"Quote of instrument {self.instrument_id}"


class FxRate(models.Model):
    pair = models.CharField(max_length=7, primary_key=True)
    rate = models.DecimalField(**PRICE_PRECISION)
    previous_close = models.DecimalField(**PRICE_PRECISION, null=True, blank=True)
    as_of = models.DateTimeField()
    trading_date = models.DateField()
    source = models.CharField(max_length=40)

    class Meta:
        constraints = (
            models.CheckConstraint(
                condition=Q(rate__gt=0, previous_close__gt=0), name="fx_rate_positive_rates"
            ),
        )

    def __str__(self) -> str:
        return self.pair


class SnapshotVersion(models.Model):
    """A single row whose `value` changes in every transaction that writes a Quote or FxRate.

    The cached snapshot is keyed by it, so a write that Redis missed cannot leave a stale entry.
    """

    value = models.UUIDField()

    def __str__(self) -> str:
        return str(self.value)


class DailyBar(models.Model):
    """The split-adjusted close of one session."""

    instrument = models.ForeignKey(Instrument, models.CASCADE, related_name="bars", db_index=False)
    date = models.DateField()
    close = models.DecimalField(**PRICE_PRECISION)

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=("instrument", "date"), name="daily_bar_unique_date"),
        )

    def __str__(self) -> str:
        return f"Bar of instrument {self.instrument_id} on {self.date}"


class FxClose(models.Model):
    """The USD/KRW close of one day."""

    date = models.DateField(primary_key=True)
    rate = models.DecimalField(**PRICE_PRECISION)

    def __str__(self) -> str:
        return f"USD/KRW close on {self.date}"


class Split(models.Model):
    instrument = models.ForeignKey(
        Instrument, models.CASCADE, related_name="splits", db_index=False
    )
    date = models.DateField()
    new_shares = models.PositiveIntegerField()
    old_shares = models.PositiveIntegerField()

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=("instrument", "date"), name="split_unique_date"),
        )

    def __str__(self) -> str:
        return f"{self.new_shares}-for-{self.old_shares} split on {self.date}"


class Headline(models.Model):
    instrument = models.ForeignKey(
        Instrument, models.CASCADE, related_name="headlines", db_index=False
    )
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    source = models.CharField(max_length=MAX_NAME_LENGTH)
    published_at = models.DateTimeField()
    url = models.URLField(max_length=MAX_URL_LENGTH)
    language = models.CharField(max_length=2, choices=Language)

    class Meta:
        constraints = (
            models.UniqueConstraint(
                fields=("instrument", "published_at", "title"), name="headline_unique_title"
            ),
        )

    def __str__(self) -> str:
        return self.title


class FundSectorWeight(models.Model):
    fund = models.ForeignKey(
        Instrument, models.CASCADE, related_name="sector_weights", db_index=False
    )
    sector = models.CharField(max_length=22, choices=Sector)
    weight = models.DecimalField(**WEIGHT_PRECISION)

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=("fund", "sector"), name="fund_unique_sector"),
        )

    def __str__(self) -> str:
        return f"{self.sector} in fund {self.fund_id}"


class FundHolding(models.Model):
    fund = models.ForeignKey(Instrument, models.CASCADE, related_name="top_holdings")
    instrument = models.ForeignKey(
        Instrument, models.SET_NULL, null=True, blank=True, related_name="+"
    )
    symbol = models.CharField(max_length=MAX_SYMBOL_LENGTH)
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    weight = models.DecimalField(**WEIGHT_PRECISION)

    def __str__(self) -> str:
        return f"{self.symbol} in fund {self.fund_id}"
