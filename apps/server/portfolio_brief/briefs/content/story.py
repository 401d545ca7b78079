"""The facts of one brief: a portfolio valued at a slot's prices, in one currency."""

from collections.abc import Sequence
from dataclasses import dataclass, field, replace
from datetime import date
from decimal import Decimal
from functools import cached_property

from portfolio_brief.briefs.market_data import SlotMarketData
from portfolio_brief.briefs.slots import Slot
from portfolio_brief.core.choices import Market
from portfolio_brief.generation.context import GenerationContext, Observation
from portfolio_brief.generation.moves import observe_quote
from portfolio_brief.generation.observations import observe_portfolio
from portfolio_brief.generation.wording import is_flat
from portfolio_brief.markets.calendar import get_session
from portfolio_brief.markets.models import Instrument
from portfolio_brief.markets.types import FxData, QuoteData
from portfolio_brief.portfolio.decimals import CURRENCY_DECIMAL_PLACES, round_half_up
from portfolio_brief.portfolio.valuation import (
    InstrumentValuation,
    PortfolioValuation,
    combine_by_instrument,
)


@dataclass(frozen=True, slots=True)
class Mover:
    """A holding with a known change. `amount` is what its price did to the total."""

    instrument: Instrument
    quantity: Decimal
    quote: QuoteData
    change_pct: Decimal
    amount: Decimal

    @property
    def is_flat(self) -> bool:
        return is_flat(self.change_pct)


@dataclass
class Story:
    context: GenerationContext
    market_data: SlotMarketData
    valuation: PortfolioValuation
    # What the text has said so far, so that no later sentence repeats it.
    stated_index_markets: set[str] = field(default_factory=set)
    stated_instrument_ids: set[int] = field(default_factory=set)
    is_rate_stated: bool = False
    is_position_stated: bool = False
    is_trend_stated: bool = False

    @property
    def slot(self) -> Slot:
        return self.market_data.slot

    @property
    def fx(self) -> FxData | None:
        return self.valuation.snapshot.fx

    @property
    def total(self) -> Decimal | None:
        return self.valuation.total_value.get_amount(self.context.currency)

    @property
    def change(self) -> Decimal | None:
        return self.valuation.day_change.get_amount(self.context.currency)

    @property
    def change_pct(self) -> Decimal:
        return self.valuation.day_change_pct.get_amount(self.context.currency) or Decimal(0)

    @cached_property
    def currency_effect(self) -> Decimal:
        """What the exchange rate did to the total; 0 if that is unknown or rounds to nothing."""
        effect = self.valuation.currency_effect.get_amount(self.context.currency)
        return effect if effect and self.is_visible_amount(effect) else Decimal(0)

    @cached_property
    def holdings(self) -> list[InstrumentValuation]:
        """One entry per instrument, largest first."""
        return combine_by_instrument(self.valuation)

    @cached_property
    def investments(self) -> list[InstrumentValuation]:
        """The holdings other than cash that count in the total, largest first."""
        return [
            holding
            for holding in self.holdings
            if holding.quote and holding.value.get_amount(self.context.currency) is not None
        ]

    @cached_property
    def markets(self) -> set[str]:
        return {holding.instrument.market for holding in self.holdings}

    @property
    def is_cash_only(self) -> bool:
        return self.markets == {Market.CASH}

    @cached_property
    def movers(self) -> list[Mover]:
        """Ranked by their contribution in money, not by their percentage."""
        movers = [
            Mover(
                holding.instrument, holding.quantity, holding.quote, holding.day_change_pct, amount
            )
            for holding in self.investments
            if holding.quote
            and holding.day_change_pct is not None
            and (amount := holding.price_effect.get_amount(self.context.currency)) is not None
        ]
        return sorted(movers, key=lambda mover: -abs(mover.amount))

    @property
    def has_change(self) -> bool:
        """False if nothing that the user holds can be compared with an earlier price or rate."""
        return bool(self.movers or self.currency_effect)

    @property
    def is_rate_leading(self) -> bool:
        """Whether the exchange rate did more than the prices did, singly or together."""
        amounts = [mover.amount for mover in self.movers]
        price_size = max(map(abs, [*amounts, sum(amounts, Decimal(0))]))
        return abs(self.currency_effect) > price_size and not is_flat(self.change_pct)

    @cached_property
    def value_observation(self) -> Observation:
        return observe_portfolio(self.valuation, self.context.now)

    @cached_property
    def change_observation(self) -> Observation:
        """The dates of the total's change, which can be one per market."""
        dates = [mover.quote.trading_date for mover in self.movers]
        if self.currency_effect and self.fx:
            dates.append(self.fx.trading_date)
        return self.observe_change(dates, self.value_observation)

    def observe_change(self, dates: Sequence[date], observation: Observation) -> Observation:
        """Date `observation` by the latest of `dates`, as a period if they differ."""
        end = max(dates, default=observation.trading_date)
        start = self.market_data.period_start or min(dates, default=end)
        return replace(observation, trading_date=end, start_date=start if start < end else None)

    def get_movers(self, *markets: str) -> list[Mover]:
        return [mover for mover in self.movers if mover.instrument.market in markets]

    def get_index_change_pct(self, mover: Mover) -> Decimal | None:
        """The change of `mover`'s index, if it is for the same session."""
        index_quote = self.market_data.index_quotes.get(mover.instrument.market)
        if index_quote is None or index_quote.trading_date != mover.quote.trading_date:
            return None
        return index_quote.change_pct

    def is_visible_amount(self, amount: Decimal) -> bool:
        return bool(round_half_up(amount, CURRENCY_DECIMAL_PLACES[self.context.currency]))

    def is_in_progress(self, quote: QuoteData) -> bool:
        """Return whether `quote` is from a session that had not closed. A week always has."""
        session = get_session(quote.market, quote.trading_date)
        is_open = session is not None and max(quote.as_of, self.context.now) < session.closes_at
        return is_open and self.market_data.period_start is None

    def add_change(self, amount: Decimal, observation: Observation, *, en: str, ko: str) -> str:
        """Register a gain or loss in money, labelled `en` or `ko`."""
        label = self.context.translate(en=en, ko=ko)
        return self.context.add_amount(amount, label, observation, is_signed=True)

    def add_change_pct(self, pct: Decimal, observation: Observation, *, en: str, ko: str) -> str:
        label = self.context.translate(en=en, ko=ko)
        return self.context.add_percent(pct, label, observation, is_signed=True)

    def observe_mover(self, mover: Mover) -> Observation:
        return observe_quote(mover.quote, self.market_data.period_start)

    def add_count(self, count: int) -> str:
        return self.context.add_literal(f"{count:,}")
