"""Reads the language, the currency and the group of holdings that a question names."""

import re
from collections.abc import Callable
from dataclasses import dataclass, replace

from portfolio_brief.core.choices import AssetClass, Currency, Language
from portfolio_brief.markets.choices import InstrumentKind, Sector
from portfolio_brief.markets.models import Instrument

_IN_WON = re.compile(
    r"\b(?:in|to|into) (?:korean )?(?:won|krw|₩)|(?:원화|한화|한국 ?돈) ?(?:로|으로|기준)|\b원으로"
)
_IN_DOLLARS = re.compile(
    r"\b(?:in|to|into) (?:us )?(?:dollars|usd|\$(?!\d))|(?<!\d )\b달러 ?(?:로|기준)"
)
_WHOLE_PORTFOLIO = re.compile(
    r"\b(?:everything|all|market|markets|portfolio|holdings|account|it all)\b"
    r"|% (?:crash|correction|selloff|rally)\b(?! (?:in|of|for)\b)"
    r"|전부|전체|모두|모든|\b다\b|시장|증시|계좌|포트|자산|종목"
)
_INCLUSION = re.compile(r"\b(?:incl\w*|counting|plus)\b|까지|포함")


@dataclass(frozen=True)
class Group:
    pattern: str
    name_en: str
    name_ko: str
    contains: Callable[[Instrument], bool]


_GROUPS = (
    Group(
        r"\b(?:korean?|kr) (?:stock|share|holding|equit|market)|kospi"
        r"|국장|(?:국내|한국) ?(?:주식|종목|증시)|코스피",
        "Korean stocks",
        "국내 주식",
        lambda instrument: instrument.asset_class == AssetClass.KR_EQUITY,
    ),
    Group(
        r"\b(?:us|american) (?:stock|share|holding|equit|market)"
        r"|미장|(?:미국|해외) ?(?:주식|종목|증시)",
        "US stocks",
        "미국 주식",
        lambda instrument: instrument.asset_class == AssetClass.US_EQUITY,
    ),
    Group(
        r"\bcrypto|\bcoins\b|코인|암호 ?화폐|가상 ?(?:화폐|자산)",
        "crypto",
        "가상자산",
        lambda instrument: instrument.asset_class == AssetClass.CRYPTO,
    ),
    Group(
        r"\btech(?:nology)?\b|기술주",
        "technology stocks",
        "기술주",
        lambda instrument: instrument.sector == Sector.TECHNOLOGY,
    ),
    Group(
        r"\betfs?\b|\bfunds\b",
        "funds",
        "ETF",
        lambda instrument: instrument.kind == InstrumentKind.ETF,
    ),
    Group(
        r"\bcash\b|현금|예수금",
        "cash",
        "현금",
        lambda instrument: instrument.asset_class == AssetClass.CASH,
    ),
    Group(
        r"\bstocks\b|\bequities\b|주식",
        "stocks",
        "주식",
        lambda instrument: instrument.asset_class in (AssetClass.US_EQUITY, AssetClass.KR_EQUITY),
    ),
)


def detect_language(question: str, default: str) -> str:
    """Return `default` for a question without words, such as "AAPL?" or "005930"."""
    if re.search(r"[가-힣ㄱ-ㅣ]", question):
        return Language.KOREAN
    return Language.ENGLISH if len(re.findall(r"[A-Za-z]+", question)) > 1 else default


def find_currency(text: str) -> Currency | None:
    if _IN_WON.search(text):
        return Currency.KRW
    return Currency.USD if _IN_DOLLARS.search(text) else None


def find_groups(text: str) -> list[Group]:
    """A narrow group consumes its words, so "Korean stocks" does not also name all stocks."""
    groups = []
    for group in _GROUPS:
        text, match_count = re.subn(group.pattern, " ", text)
        if match_count:
            groups.append(group)
    return groups


def find_group(text: str) -> Group | None:
    """Return the one group that `text` is limited to. "Including crypto" is no such limit."""
    groups = find_groups(text)
    return groups[0] if len(groups) == 1 and not _INCLUSION.search(text) else None


def build_remainder_group(group: Group | None, is_excluded: Callable[[Instrument], bool]) -> Group:
    """Return `group`, or the whole portfolio for None, without the excluded instruments."""
    group = group or Group("", "holdings", "자산", lambda _: True)
    return replace(
        group,
        name_en=f"other {group.name_en}",
        name_ko=f"나머지 {group.name_ko}",
        contains=lambda instrument: group.contains(instrument) and not is_excluded(instrument),
    )


def names_whole_portfolio(text: str) -> bool:
    return bool(_WHOLE_PORTFOLIO.search(text))
