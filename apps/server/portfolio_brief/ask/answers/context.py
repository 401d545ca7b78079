"""The data that one answer is computed from."""

from collections.abc import Callable
from dataclasses import dataclass, replace
from datetime import date
from decimal import Decimal
from functools import cached_property

from portfolio_brief.ask.classifier import Classification
from portfolio_brief.ask.classifier.cues import Cue, extract_cue, remove_cue
from portfolio_brief.ask.parsing.scopes import Group, build_remainder_group, find_group, find_groups
from portfolio_brief.generation.context import GenerationContext, Observation
from portfolio_brief.generation.moves import observe_quote
from portfolio_brief.generation.observations import observe_portfolio
from portfolio_brief.markets.models import Instrument
from portfolio_brief.markets.types import MarketSnapshot
from portfolio_brief.portfolio.positions import Position
from portfolio_brief.portfolio.valuation import (
    InstrumentValuation,
    Money,
    PortfolioValuation,
    combine_by_instrument,
    value_portfolio,
)

MAX_NAMED_HOLDING_COUNT = 5


@dataclass(frozen=True)
class AnswerContext:
    """One user's question and positions, valued with `snapshot`."""

    generation: GenerationContext
    classification: Classification
    positions: list[Position]
    snapshot: MarketSnapshot
    today: date
    # Set when `positions` are only a group of the portfolio, such as its Korean stocks.
    group: Group | None = None
    # Set when `snapshot` compares with the close of this date, not with the previous close.
    start_date: date | None = None

    @property
    def text(self) -> str:
        return self.classification.normalized_text

    @cached_property
    def valuation(self) -> PortfolioValuation:
        return value_portfolio(self.positions, self.snapshot)

    @cached_property
    def entries(self) -> list[InstrumentValuation]:
        """One entry per instrument, largest first."""
        return combine_by_instrument(self.valuation)

    @cached_property
    def named_entries(self) -> list[InstrumentValuation]:
        entries_by_id = {entry.instrument.id: entry for entry in self.entries}
        return [entries_by_id[instrument.id] for instrument in self.classification.instruments]

    @property
    def instrument_ids(self) -> list[int]:
        return [position.instrument.id for position in self.positions]

    @cached_property
    def observation(self) -> Observation:
        """The date of a figure that covers several holdings."""
        return observe_portfolio(self.valuation, self.generation.now)

    @property
    def change_observation(self) -> Observation:
        """The dates of a change that covers several holdings, whose sessions may differ."""
        dates = self.valuation.trading_dates
        start_date = self.start_date or (dates[0] if len(dates) > 1 else None)
        return replace(self.observation, start_date=start_date)

    def observe_entry(self, entry: InstrumentValuation) -> Observation:
        return observe_quote(entry.quote) if entry.quote else self.observation

    def translate(self, *, en: str, ko: str) -> str:
        return self.generation.translate(en=en, ko=ko)

    def get_amount(self, money: Money) -> Decimal | None:
        return money.get_amount(self.generation.currency)

    def select_instruments(self, predicate: Callable[[Instrument], bool]) -> "AnswerContext":
        positions = [position for position in self.positions if predicate(position.instrument)]
        return replace(self, positions=positions)

    def select_named_instruments(self) -> "AnswerContext":
        """Keep the instruments that the question names, or all of them if it names none."""
        instruments = self.classification.instruments
        return self.select_instruments(instruments.__contains__) if instruments else self

    def select_named_group(self) -> "AnswerContext":
        """Keep the question's group, less what it excludes, unless it is about instruments."""
        if self.classification.instruments:
            return self
        group = find_group(remove_cue(self.text, Cue.EXCLUSION))
        excluded_instruments = self.classification.excluded_instruments
        excluded_groups = find_groups(extract_cue(self.text, Cue.EXCLUSION))

        def is_excluded(instrument: Instrument) -> bool:
            return instrument in excluded_instruments or any(
                excluded_group.contains(instrument) for excluded_group in excluded_groups
            )

        if excluded_instruments or excluded_groups:
            group = build_remainder_group(group, is_excluded)
        return replace(self.select_instruments(group.contains), group=group) if group else self
