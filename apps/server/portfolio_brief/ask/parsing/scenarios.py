"""Reads the hypothetical price moves and trades of a normalized what-if question."""

import re
from dataclasses import dataclass
from decimal import Decimal
from enum import Enum, auto

from portfolio_brief.ask.parsing.amounts import Amount, AmountKind, find_amounts
from portfolio_brief.core.choices import Currency

# Used, and stated in the answer, when a question has a direction and no size.
EXAMPLE_CHANGE_PCT = Decimal(10)
MAX_AMOUNT = Decimal(10) ** 13

_FALL = (
    r"\b(?:down|fall|fell|drop|dip|crash|tank|plung|plummet|slid|sink|sank|slump|tumbl|declin|los[est]"
    r"|correct|weak|dump|crater|collaps|lower|decreas|shed|cut)\w*"
    r"|빠지|빠져|빠진|떨어|내리|내려|내린|하락|폭락|급락|떡락|조정|약세|약해|마이너스"
)
_RISE = (
    r"\b(?:up|ris|rose|gain|jump|rall|surg|soar|spik|pump|moon|pop|climb|strength|strong|higher"
    r"|increas|grow|rebound)\w*|오르|올라|오른|상승|폭등|급등|떡상|뛰|반등|강세|강해"
)
_AMOUNT_BY_PHRASE = {
    r"\bdoubl\w+|두 ?배|따블|더블": "2x",
    r"\btripl\w+|세 ?배": "3x",
    r"\bquadrupl\w+|네 ?배": "4x",
    r"\bhalf a million": "500k",
    r"\bhalf (?:a|of a|of one) percent|\b(?:a )?half percent": "0.5%",
    r"\b(?:a|one) (?=percent\b|hundred|thousand|million|billion)": "1",
    rf"(?:{_RISE}) (?:by )?half\b|절반 ?(?:{_RISE})": "+50%",
    r"\bhalv\w+|\bhalf\b|반 ?토막|절반|\b반만": "0.5x",
    r"\bzero\b|bankrupt|worthless|상폐|상장 ?폐지|휴지|망하": "0x",
    r"상한가": "+30%",
    r"하한가": "-30%",
}
_DENOMINATORS = {"third": 3, "quarter": 4, "fifth": 5, "tenth": 10}
_NUMERATORS = {"a": 1, "one": 1, "two": 2, "three": 3}
_FRACTION = re.compile(
    rf"(?<!in )\b(?P<is_target>to )?"
    rf"(?:(?P<numerator>{'|'.join(_NUMERATORS)}) (?P<denominator>{'|'.join(_DENOMINATORS)})s?"
    r"|(?P<numerator_digit>[1-9])/(?P<denominator_digit>[2-9]))\b"
)
_DIRECTION_BETWEEN_NAMES = re.compile(rf"(?:HELD|OTHER).*(?:{_FALL}|{_RISE}).*(?:HELD|OTHER)")
_DIRECTION = re.compile(rf"(?P<fall>{_FALL})|{_RISE}")
_STEP_PREFIX = re.compile(rf"(?:{_FALL}|{_RISE}) (?:by |another )?$")
_STEP_SUFFIX = re.compile(rf" ?(?:더 |만 )?(?:{_FALL}|{_RISE})(?<![a-z])")
_SALE = re.compile(
    r"\bi (?:\w+ ){0,2}(?:sell|sold|dump|cash\w* out|liquidat)|팔면|판다|팔 경|매도|정리|처분"
)
_PURCHASE = re.compile(r"\bi (?:\w+ ){0,2}(?:buy|bought|add|put|invest)|사면|산다|매수|추매|물 ?타")
_PAST_TRADE = re.compile(r"\b(?:had|ago|last|back in)\b|샀으면|팔았으면|했으면|전에")
_MOVES = rf" (?:\w+ )?(?:{_FALL}|{_RISE}|go|went|hit|reach|move|get|is\b|was\b|at\b|to\b|[+-])"
_WON_SUBJECT = re.compile(
    rf"(?:the|if) (?:korean )?(?:won|krw){_MOVES}|(?:in|of) the won|(?:weak|strong)\w* won"
    r"|원화(?! ?로| ?기준)"
)
_DOLLAR_SUBJECT = re.compile(
    rf"(?:the|if) (?:us )?(?:dollar|usd){_MOVES}|(?:in|of) the dollar|(?:weak|strong)\w* dollar"
    r"|exchange rate|\bfx\b|usd ?/? ?krw|환율|(?<![\d만천억] )\b달러(?! ?로| ?기준)"
)


class MoveKind(Enum):
    PERCENT = auto()
    TARGET = auto()
    STEP = auto()


@dataclass(frozen=True)
class Move:
    """`value` is a signed percentage, a target price, or a signed amount added to the price."""

    kind: MoveKind
    value: Decimal
    currency: Currency | None = None
    is_example: bool = False


@dataclass(frozen=True)
class Trade:
    """`amount` is None when the question states no size."""

    is_sale: bool
    amount: Amount | None


def parse_moves(text: str) -> list[Move]:
    """Return the moves in order of appearance; none if the text has no unambiguous reading."""
    text = _replace_amount_phrases(text)
    amounts = [amount for amount in find_amounts(text) if amount.kind is not AmountKind.QUANTITY]
    if any(amount.value > MAX_AMOUNT for amount in amounts):
        return []
    # In "Nvidia drops and Apple rises 5%", the one amount is not the size of both moves.
    if len(amounts) <= 1 and _DIRECTION_BETWEEN_NAMES.search(text):
        return []
    if any(_is_fall_by_a_multiple(text, amount) for amount in amounts):
        return []
    if not amounts and (match := _DIRECTION.search(text)):
        change_pct = -EXAMPLE_CHANGE_PCT if match["fall"] else EXAMPLE_CHANGE_PCT
        return [Move(MoveKind.PERCENT, change_pct, is_example=True)]
    return [_build_move(text, amount) for amount in amounts]


def is_trade(text: str) -> bool:
    return bool(_SALE.search(text) or _PURCHASE.search(text))


def parse_trade(text: str) -> Trade | None:
    """Return None unless `text` describes one trade at the latest price."""
    text = _replace_amount_phrases(text)
    amounts = find_amounts(text)
    is_sale = bool(_SALE.search(text))
    names_price = re.search(r"\bat \W?\d|[원불러] ?에", text)
    if is_sale == bool(_PURCHASE.search(text)) or _PAST_TRADE.search(text) or names_price:
        return None
    if len(amounts) > 1 or any(not 0 < amount.value <= MAX_AMOUNT for amount in amounts):
        return None
    return Trade(is_sale, amounts[0] if amounts else None)


def find_moving_currency(text: str) -> Currency | None:
    """Return the currency that moves in `text`. A rising exchange rate is a rising dollar."""
    if _DOLLAR_SUBJECT.search(text):
        return Currency.USD
    return Currency.KRW if _WON_SUBJECT.search(text) else None


def _replace_amount_phrases(text: str) -> str:
    for pattern, amount in _AMOUNT_BY_PHRASE.items():
        text = re.sub(pattern, f" {amount} ", text)
    return " ".join(_FRACTION.sub(_format_fraction, text).split())


def _format_fraction(match: re.Match[str]) -> str:
    """Return a percentage for "loses a quarter", and a multiple for "falls to a quarter"."""
    numerator = Decimal(match["numerator_digit"] or _NUMERATORS[match["numerator"]])
    fraction = numerator / Decimal(
        match["denominator_digit"] or _DENOMINATORS[match["denominator"]]
    )
    return f"{fraction:f}x" if match["is_target"] else f"{fraction * 100:f}%"


def _build_move(text: str, amount: Amount) -> Move:
    if amount.kind is AmountKind.MULTIPLE:
        return Move(MoveKind.PERCENT, (amount.value - 1) * 100)
    signed_value = -amount.value if _is_fall(text, amount) else amount.value
    if amount.kind is AmountKind.PERCENT:
        return Move(MoveKind.PERCENT, signed_value)
    is_step = _STEP_PREFIX.search(text[: amount.start]) or _STEP_SUFFIX.match(text, amount.end)
    if is_step or amount.sign:
        return Move(MoveKind.STEP, signed_value, amount.currency)
    return Move(MoveKind.TARGET, amount.value, amount.currency)


def _is_fall_by_a_multiple(text: str, amount: Amount) -> bool:
    """Return True for "drops 2x", which has no agreed meaning."""
    is_multiple = amount.kind is AmountKind.MULTIPLE and amount.value > 1
    return is_multiple and bool(re.search(rf"(?:{_FALL}) (?:by )?$", text[: amount.start]))


def _is_fall(text: str, amount: Amount) -> bool:
    """Use the sign of `amount`, or else the direction word nearest to it."""
    if amount.sign:
        return amount.sign == "-"
    nearest = min(
        _DIRECTION.finditer(text),
        key=lambda match: max(amount.start - match.end(), match.start() - amount.end),
        default=None,
    )
    return bool(nearest and nearest["fall"])
