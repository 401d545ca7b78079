"""Sentences on what a portfolio leaves out. They state only what the data proves."""

from portfolio_brief.generation.composition_text import get_share_name
from portfolio_brief.generation.context import GenerationContext
from portfolio_brief.generation.korean import attach_particle
from portfolio_brief.generation.markup import join_sentences
from portfolio_brief.generation.wording import join_list
from portfolio_brief.markets.choices import Sector
from portfolio_brief.portfolio.composition import Composition

MAX_LISTED_SECTOR_COUNT = 7


def describe_gaps(context: GenerationContext, composition: Composition) -> str:
    return join_sentences(
        _describe_missing_asset_classes(context, composition),
        _describe_missing_sectors(context, composition),
        _describe_bonds(context, composition),
    )


def _describe_missing_asset_classes(context: GenerationContext, composition: Composition) -> str:
    if not composition.missing_asset_classes:
        return context.translate(
            en="US stocks, Korean stocks, crypto and cash are all present.",
            ko="미국 주식, 국내 주식, 가상자산, 현금은 모두 있어요.",
        )
    names = [get_share_name(context, key) for key in composition.missing_asset_classes]
    english_list = join_list([f"no {name}" for name in names], context.language)
    korean_topic = attach_particle(join_list(names, context.language), "은/는")
    # A fund can hold any of these classes.
    if composition.has_fund:
        return context.translate(
            en=f"Apart from what your funds may contain, you hold {english_list}.",
            ko=f"펀드에 담긴 몫을 빼면 {korean_topic} 없어요.",
        )
    return context.translate(en=f"You hold {english_list}.", ko=f"{korean_topic} 없어요.")


def _describe_missing_sectors(context: GenerationContext, composition: Composition) -> str | None:
    missing_keys = composition.missing_sectors
    held_keys = [key for key in Sector.values if key not in missing_keys]
    if not held_keys:
        return None
    if not missing_keys:
        return context.translate(
            en="Every stock sector is represented.", ko="주식 업종은 빠짐없이 들어 있어요."
        )
    if composition.has_unclassified_holding:
        subject = context.translate(en="The holdings we can classify", ko="업종을 아는 종목 중에")
    else:
        subject = context.translate(en="Your stocks", ko="보유 주식 중에")
    if len(missing_keys) > MAX_LISTED_SECTOR_COUNT:
        names = join_list([get_share_name(context, key) for key in held_keys], context.language)
        return context.translate(
            en=f"{subject} cover only {names}, and no other sector.",
            ko=f"{subject} {names} 말고 다른 업종은 없어요.",
        )
    names = join_list([get_share_name(context, key) for key in missing_keys], context.language)
    return context.translate(
        en=f"{subject} leave out {names}.", ko=f"{subject} {names} 업종은 없어요."
    )


def _describe_bonds(context: GenerationContext, composition: Composition) -> str:
    """Bonds can be held only through a fund, whose stock sectors are then unknown."""
    if composition.has_unclassified_holding:
        return context.translate(
            en="We have no sector data for some holdings, so they are shown as unclassified.",
            ko="업종 정보가 없는 자산은 미분류로 표시했어요.",
        )
    return context.translate(en="There are no bonds.", ko="채권은 들어 있지 않아요.")
