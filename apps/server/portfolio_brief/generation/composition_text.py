"""Sentences on allocation, concentration and gaps, shared by the review and by answers."""

from collections.abc import Sequence

from portfolio_brief.core.choices import AssetClass, Currency
from portfolio_brief.generation.context import GenerationContext, Observation
from portfolio_brief.generation.korean import attach_particle
from portfolio_brief.generation.markup import join_sentences
from portfolio_brief.generation.wording import capitalize_first, join_list
from portfolio_brief.markets.choices import InstrumentKind, Sector
from portfolio_brief.portfolio.composition import Composition, NonSector, Share
from portfolio_brief.portfolio.valuation import Concentration
from portfolio_brief.portfolio.valuation.weights import CONCENTRATION_THRESHOLD_PCT

MAX_NAMED_SECTOR_COUNT = 3
MAX_OVERLAP_COUNT = 3

# The English and Korean name of each `Share.key`.
_SHARE_NAMES: dict[str, tuple[str, str]] = {
    AssetClass.US_EQUITY: ("US stocks", "미국 주식"),
    AssetClass.KR_EQUITY: ("Korean stocks", "국내 주식"),
    AssetClass.CRYPTO: ("crypto", "가상자산"),
    AssetClass.CASH: ("cash", "현금"),
    Currency.USD: ("dollars", "달러"),
    Currency.KRW: ("won", "원화"),
    Sector.TECHNOLOGY: ("technology", "기술"),
    Sector.COMMUNICATION: ("communications", "통신·미디어"),
    Sector.CONSUMER_DISCRETIONARY: ("consumer discretionary", "경기소비재"),
    Sector.CONSUMER_STAPLES: ("consumer staples", "필수소비재"),
    Sector.ENERGY: ("energy", "에너지"),
    Sector.FINANCIALS: ("financials", "금융"),
    Sector.HEALTH_CARE: ("health care", "헬스케어"),
    Sector.INDUSTRIALS: ("industrials", "산업재"),
    Sector.MATERIALS: ("materials", "소재"),
    Sector.REAL_ESTATE: ("real estate", "부동산"),
    Sector.UTILITIES: ("utilities", "유틸리티"),
    NonSector.UNCLASSIFIED: ("unclassified", "미분류"),
}


def get_share_name(context: GenerationContext, key: str) -> str:
    english_name, korean_name = _SHARE_NAMES[key]
    return context.translate(en=english_name, ko=korean_name)


def describe_asset_classes(
    context: GenerationContext, composition: Composition, observation: Observation
) -> str:
    shares = composition.asset_classes
    if len(shares) == 1:
        name = get_share_name(context, shares[0].key)
        return context.translate(
            en=f"All of your portfolio’s value is in {name}.",
            ko=f"자산은 모두 {attach_particle(name, '이에요/예요')}.",
        )
    parts = _list_shares(context, shares, observation)
    return context.translate(
        en=f"By value, you have {parts}.",
        ko=f"평가금액 기준으로 {attach_particle(parts, '이에요/예요')}.",
    )


def describe_sectors(
    context: GenerationContext, composition: Composition, observation: Observation
) -> str | None:
    shares = [share for share in composition.sectors if share.key in Sector.values]
    if not shares:
        return None
    parts = _list_shares(context, shares[:MAX_NAMED_SECTOR_COUNT], observation)
    if composition.has_fund:
        return context.translate(
            en=f"Counting what we can see inside your funds, you have {parts}.",
            ko=f"펀드 안까지 들여다보면 업종별로는 {attach_particle(parts, '이에요/예요')}.",
        )
    return context.translate(
        en=f"By sector, you have {parts}.",
        ko=f"업종별로는 {attach_particle(parts, '이에요/예요')}.",
    )


def describe_currencies(
    context: GenerationContext, composition: Composition, observation: Observation
) -> str | None:
    if len(composition.currencies) == 1:
        return None
    parts = _list_shares(context, composition.currencies, observation)
    return context.translate(
        en=f"With {parts}, the exchange rate also moves your total.",
        ko=f"통화별로는 {attach_particle(parts, '으로/로')}, 환율도 총자산에 영향을 줘요.",
    )


def describe_concentration(
    context: GenerationContext, concentration: Concentration, observation: Observation
) -> str:
    instrument = concentration.top.instrument
    name = context.add_name(instrument)
    if instrument.kind == InstrumentKind.CASH:
        currency_name = get_share_name(context, instrument.currency)
        name = context.translate(en=f"cash in {currency_name}", ko=f"{currency_name} 현금")
    label = context.translate(en=f"Share of {name}", ko=f"{name} 비중")
    weight = context.add_percent(concentration.top_weight_pct, label, observation)
    largest = context.translate(
        en=f"Your largest holding is {name}, at {weight} of the total.",
        ko=f"가장 큰 자산은 {attach_particle(name, '으로/로')}, 전체의 "
        f"{attach_particle(weight, '이에요/예요')}.",
    )
    return join_sentences(
        largest,
        _describe_threshold(context, concentration),
        _describe_hhi(context, concentration, observation),
    )


def describe_overlaps(
    context: GenerationContext, composition: Composition, observation: Observation
) -> str:
    sentences = []
    for overlap in composition.overlaps[:MAX_OVERLAP_COUNT]:
        name = context.add_name(overlap.company)
        funds = join_list([context.add_name(fund) for fund in overlap.funds], context.language)
        label = context.translate(en=f"{name}, funds included", ko=f"펀드를 포함한 {name} 비중")
        weight = context.add_percent(overlap.total_weight_pct, label, observation)
        english_sentence = context.choose(
            f"You hold {name} both directly and through {funds}, {weight} in all.",
            f"{name} is also inside {funds}, which brings it to {weight}.",
            key="overlap",
        )
        korean_sentence = (
            f"{attach_particle(name, '은/는')} {funds}에도 들어 있어서, 합치면 "
            f"{attach_particle(weight, '이에요/예요')}."
        )
        sentences.append(context.translate(en=english_sentence, ko=korean_sentence))
    return join_sentences(*sentences)


def _list_shares(
    context: GenerationContext, shares: Sequence[Share], observation: Observation
) -> str:
    parts = []
    for share in shares:
        name = get_share_name(context, share.key)
        label = context.translate(en=f"{capitalize_first(name)}, share of total", ko=f"{name} 비중")
        weight = context.add_percent(share.weight_pct, label, observation)
        parts.append(context.translate(en=f"{weight} in {name}", ko=f"{name} {weight}"))
    return ", ".join(parts) if context.is_korean else join_list(parts, context.language)


def _describe_threshold(context: GenerationContext, concentration: Concentration) -> str:
    threshold = context.add_literal(f"{CONCENTRATION_THRESHOLD_PCT}%")
    if not concentration.is_concentrated:
        return context.translate(
            en=f"No holding is above the {threshold} mark at which we flag concentration.",
            ko=f"쏠림 기준인 {attach_particle(threshold, '을/를')} 넘는 자산은 없어요.",
        )
    flag = context.translate(
        en=f"That is above the {threshold} mark, so we flag it as concentrated",
        ko=f"기준인 {attach_particle(threshold, '을/를')} 넘어서 쏠림으로 표시했어요",
    )
    match concentration.top.instrument.kind:
        case InstrumentKind.ETF:
            qualifier = context.translate(
                en=", though it is a fund rather than one company",
                ko=". 다만 한 기업이 아니라 펀드예요",
            )
        case InstrumentKind.CASH:
            qualifier = context.translate(
                en=", though cash does not move with any company’s shares",
                ko=". 다만 현금이라 주가에 따라 움직이지는 않아요",
            )
        case _:
            qualifier = ""
    return f"{flag}{qualifier}."


def _describe_hhi(
    context: GenerationContext, concentration: Concentration, observation: Observation
) -> str | None:
    if concentration.hhi == 1:
        return None
    hhi_label = context.translate(en="HHI, the sum of squared weights", ko="HHI(비중 제곱의 합)")
    count_label = context.translate(en="Equivalent equal holdings", ko="같은 비중으로 환산한 개수")
    hhi = context.add_number(concentration.hhi, hhi_label, observation)
    count = context.add_number(1 / concentration.hhi, count_label, observation, decimal_places=1)
    return context.translate(
        en=f"The concentration index, or HHI, is {hhi}: about as spread out as {count} holdings "
        "of equal size.",
        ko=f"집중도 지수(HHI)는 {attach_particle(hhi, '으로/로')}, 같은 비중으로 환산한 종목 수는 "
        f"{attach_particle(count, '이에요/예요')}.",
    )
