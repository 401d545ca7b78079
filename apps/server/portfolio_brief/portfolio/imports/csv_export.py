import csv
import io
from collections.abc import Iterable
from decimal import Decimal

from portfolio_brief.core.choices import AssetClass
from portfolio_brief.portfolio.decimals import strip_trailing_zeros
from portfolio_brief.portfolio.positions import HeldPosition

HEADER = ("symbol", "market", "name", "quantity", "cost_per_unit", "cost_currency", "source")
_FORMULA_PREFIXES = ("=", "+", "-", "@", "＝", "＋", "－", "＠")
# A spreadsheet that splits on another delimiter would start a new cell after one of these.
_DELIMITERS_TO_SPACES = str.maketrans(";\t\r\n", "    ")


def write_positions_csv(positions: Iterable[HeldPosition]) -> str:
    output = io.StringIO()
    writer = csv.writer(output)
    writer.writerow(HEADER)
    for position in sorted(positions, key=_get_sort_key):
        instrument = position.instrument
        # The brokerages' "A" prefix stops a spreadsheet from reading 005930 as the number 5930.
        prefix = "A" if instrument.asset_class == AssetClass.KR_EQUITY else ""
        writer.writerow(
            (
                prefix + instrument.symbol,
                instrument.market,
                _escape_formula(instrument.name),
                _format_number(position.quantity),
                _format_number(position.cost_per_unit),
                position.cost_currency,
                position.source,
            )
        )
    return output.getvalue()


def _get_sort_key(position: HeldPosition) -> tuple[int, str, str]:
    instrument = position.instrument
    return AssetClass.values.index(instrument.asset_class), instrument.symbol, position.source


def _escape_formula(text: str) -> str:
    text = text.translate(_DELIMITERS_TO_SPACES).strip()
    return f"'{text}" if text.startswith(_FORMULA_PREFIXES) else text


def _format_number(value: Decimal | None) -> str:
    """Three decimals get a fourth, so that 1.2340 cannot be read as one thousand and more."""
    if value is None:
        return ""
    text = f"{strip_trailing_zeros(value):f}"
    return f"{text}0" if len(text.partition(".")[2]) == 3 else text
