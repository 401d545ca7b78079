"""A finished text, and the JSON form in which models store it."""

from dataclasses import dataclass
from datetime import UTC, datetime
from decimal import ROUND_HALF_UP, Context, Decimal
from typing import Any

from portfolio_brief.generation.figures import MAX_DECIMAL_PLACES, Figure, Source

_STORED_VALUE_STEP = Decimal(1).scaleb(-MAX_DECIMAL_PLACES)
_STORED_VALUE_CONTEXT = Context(prec=60, rounding=ROUND_HALF_UP)


@dataclass(frozen=True, slots=True)
class GeneratedText:
    """`figures` and `sources` hold only what `body` refers to, in order of appearance."""

    headline: str
    body: str
    figures: list[Figure]
    sources: list[Source]

    def to_model_fields(self) -> dict[str, Any]:
        """Return the values of the `GeneratedTextModel` fields."""
        return {
            "body": self.body,
            "figures": [dump_figure(figure) for figure in self.figures],
            "sources": [dump_source(source) for source in self.sources],
        }


def dump_figure(figure: Figure) -> dict[str, Any]:
    rounded = figure.value.quantize(_STORED_VALUE_STEP, context=_STORED_VALUE_CONTEXT)
    return {
        "id": figure.id,
        "value": f"{rounded.normalize(_STORED_VALUE_CONTEXT):f}" if rounded else "0",
        "unit": figure.unit,
        "label": figure.label,
        "market": figure.market,
        "trading_date": figure.trading_date.isoformat(),
        "start_date": figure.start_date.isoformat() if figure.start_date else None,
        "as_of": _format_timestamp(figure.as_of),
        "is_signed": figure.is_signed,
    }


def dump_source(source: Source) -> dict[str, Any]:
    return {
        "id": source.id,
        "title": source.title,
        "source": source.source,
        "published_at": _format_timestamp(source.published_at),
        "published_date": source.published_date.isoformat(),
        "url": source.url,
    }


def _format_timestamp(moment: datetime) -> str:
    return moment.astimezone(UTC).strftime("%Y-%m-%dT%H:%M:%SZ")
