"""Everything that a generator may use for one text."""

import hashlib
from collections import Counter
from dataclasses import dataclass, field
from datetime import date, datetime
from decimal import Decimal
from pathlib import Path
from typing import TypeVar

from portfolio_brief.core.choices import Language
from portfolio_brief.generation.figures import (
    Figure,
    FigureUnit,
    Source,
    format_amount,
    format_number,
    format_percent,
    format_price,
    format_quantity,
)
from portfolio_brief.generation.markup import escape_text
from portfolio_brief.markets.calendar import get_local_date
from portfolio_brief.markets.models import Instrument
from portfolio_brief.markets.types import HeadlineData

T = TypeVar("T")


@dataclass(frozen=True, slots=True)
class Observation:
    """When and where a number was measured. `market` is None for a figure across markets."""

    trading_date: date
    as_of: datetime
    market: str | None = None
    start_date: date | None = None


@dataclass(frozen=True, slots=True)
class Turn:
    question: str
    answer: str


@dataclass(frozen=True, slots=True)
class Draft:
    """A generator's output in the stored format. `headline` is plain text without figures."""

    body: str
    headline: str = ""


@dataclass(kw_only=True, slots=True)
class GenerationContext:
    """The settings of one text, and the registry of its figures, sources and literals.

    Each `add_*` method returns the string to put in a sentence. A figure shows its magnitude, so
    the sentence carries the direction.
    """

    language: str
    currency: str
    now: datetime
    prompt_path: Path
    seed: str = ""
    min_words: int = 1
    max_words: int = 200
    model_timeout_seconds: float = 60
    question: str | None = None
    turns: list[Turn] = field(default_factory=list)

    figures: dict[str, Figure] = field(default_factory=dict, init=False)
    sources: dict[str, Source] = field(default_factory=dict, init=False)
    references: dict[str, str] = field(default_factory=dict, init=False)
    literals: set[str] = field(default_factory=set, init=False)
    names: set[str] = field(default_factory=set, init=False)
    facts: list[str] = field(default_factory=list, init=False)
    _choice_counts: Counter[str] = field(default_factory=Counter, init=False)

    @property
    def is_korean(self) -> bool:
        return self.language == Language.KOREAN

    def translate(self, *, en: T, ko: T) -> T:
        return ko if self.is_korean else en

    def choose(self, *options: T, key: str = "") -> T:
        """Pick an option from `seed`. Successive calls with one `key` rotate through `options`."""
        key = key or str(options[0])
        digest = hashlib.blake2b(f"{self.seed}:{key}".encode(), digest_size=4).digest()
        index = int.from_bytes(digest) + self._choice_counts[key]
        self._choice_counts[key] += 1
        return options[index % len(options)]

    def add_amount(
        self,
        value: Decimal,
        label: str,
        observation: Observation,
        *,
        is_signed: bool = False,
        currency: str | None = None,
    ) -> str:
        """Register a total or a change, in the display currency unless `currency` is given."""
        unit = currency or self.currency
        text = format_amount(value, unit, self.language)
        return self._add_figure(text, value, unit, label, observation, is_signed=is_signed)

    def add_price(
        self, value: Decimal, label: str, observation: Observation, *, currency: str
    ) -> str:
        text = format_price(value, currency, self.language)
        return self._add_figure(text, value, currency, label, observation, is_signed=False)

    def add_percent(
        self, value: Decimal, label: str, observation: Observation, *, is_signed: bool = False
    ) -> str:
        text = format_percent(value)
        unit = FigureUnit.PERCENT
        return self._add_figure(text, value, unit, label, observation, is_signed=is_signed)

    def add_number(
        self, value: Decimal, label: str, observation: Observation, *, decimal_places: int = 2
    ) -> str:
        text = format_number(value, decimal_places)
        return self._add_figure(text, value, FigureUnit.NUMBER, label, observation, is_signed=False)

    def add_quantity(self, value: Decimal, instrument: Instrument, observation: Observation) -> str:
        """Register a number of shares or coins. The app shows it undated, and can hide it."""
        name = instrument.get_name(self.language)
        label = self.translate(en=f"Number of {name} units", ko=f"{name} 수량")
        text = format_quantity(value)
        unit = FigureUnit.QUANTITY
        return self._add_figure(text, value, unit, label, observation, is_signed=False)

    def add_source(self, headline: HeadlineData, market: str) -> str:
        source_id = f"s{len(self.sources) + 1}"
        self.sources[source_id] = Source(
            id=source_id,
            title=headline.title,
            source=headline.source,
            published_at=headline.published_at,
            published_date=get_local_date(market, headline.published_at),
            url=headline.url,
        )
        self.references[source_id] = f"[{escape_text(headline.title)}](source:{source_id})"
        return self.references[source_id]

    def add_literal(self, text: str) -> str:
        """Register undated data, such as a name or "10%". The guards do not read it."""
        literal = escape_text(text)
        self.literals.add(literal)
        return literal

    def add_name(self, instrument: Instrument) -> str:
        name = self.add_literal(instrument.get_name(self.language))
        self.names.add(name)
        return name

    def add_fact(self, fact: str) -> None:
        """Give the language model an English sentence that the template's text does not state."""
        self.facts.append(fact)

    def _add_figure(
        self,
        text: str,
        value: Decimal,
        unit: str,
        label: str,
        observation: Observation,
        *,
        is_signed: bool,
    ) -> str:
        figure_id = f"f{len(self.figures) + 1}"
        self.figures[figure_id] = Figure(
            id=figure_id,
            value=value,
            unit=unit,
            label=label,
            market=observation.market,
            trading_date=observation.trading_date,
            start_date=observation.start_date,
            as_of=observation.as_of,
            is_signed=is_signed,
        )
        sign = "−" if value < 0 and not is_signed else ""
        self.references[figure_id] = f"[{sign}{text}](figure:{figure_id})"
        return self.references[figure_id]
