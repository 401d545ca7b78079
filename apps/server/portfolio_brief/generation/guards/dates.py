"""The date rule: a sentence must not put a figure on a day other than its trading date."""

from datetime import date, datetime, timedelta

from portfolio_brief.generation.guards.day_mentions import DayMention, find_day_mentions
from portfolio_brief.generation.guards.patterns import compile_any, normalize_punctuation
from portfolio_brief.markets.calendar import SATURDAY, get_local_date

DAYS_PER_WEEK = 7
# "Friday, March 5" is one day: its parts are at most this many characters apart.
MAX_GAP_WITHIN_A_DAY = 2

_WEEKEND_PATTERN = compile_any(r"\b(?:over|during) the weekend\b|주말 ?(?:동안|사이|새)")
_THIS_WEEK_PATTERN = compile_any(r"\bthis week\b|이번 ?주(?![가식주말])|금주")
_LAST_WEEK_PATTERN = compile_any(
    r"(?<!from )(?<!than )(?<!since )\blast week\b|지난 ?주(?!말|보다| 대비)"
)


def has_date_violation(
    text: str, language: str, *, market: str, trading_date: date, now: datetime
) -> bool:
    """Return whether `text`, a sentence about one figure, dates it to another day.

    Relative words count from the current date in `market`'s time zone. The day words of both
    languages are read whatever `language` is, because a model can mix them.
    """
    text = normalize_punctuation(text)
    current_date = get_local_date(market, now)
    age_days = (current_date - trading_date).days
    mentions = find_day_mentions(text)

    if any(
        mention.days_ago and mention.dates_figure and age_days not in mention.days_ago
        for mention in mentions
    ):
        return True

    claims = [
        group
        for group in _group_adjacent(mentions)
        if all(mention.dates_figure for mention in group)
    ]
    if claims:
        return not any(_names_date(group, trading_date, age_days) for group in claims)
    if _WEEKEND_PATTERN.search(text) and trading_date.weekday() < SATURDAY:
        return True
    return _names_another_week(text, trading_date, current_date)


def _group_adjacent(mentions: list[DayMention]) -> list[list[DayMention]]:
    groups: list[list[DayMention]] = []
    for mention in mentions:
        if groups and mention.start - groups[-1][-1].end <= MAX_GAP_WITHIN_A_DAY:
            groups[-1].append(mention)
        else:
            groups.append([mention])
    return groups


def _names_date(group: list[DayMention], trading_date: date, age_days: int) -> bool:
    # On its own, a weekday means the latest one.
    is_weekday_alone = all(mention.weekday is not None for mention in group)
    if is_weekday_alone and age_days > DAYS_PER_WEEK:
        return False
    return all(
        mention.weekday in (None, trading_date.weekday())
        and mention.day in (None, trading_date.day)
        and mention.month in (None, trading_date.month)
        and mention.year in (None, trading_date.year)
        for mention in group
    )


def _names_another_week(text: str, trading_date: date, current_date: date) -> bool:
    current_monday = current_date - timedelta(days=current_date.weekday())
    weeks_ago = -((trading_date - current_monday).days // DAYS_PER_WEEK)
    if _THIS_WEEK_PATTERN.search(text):
        return weeks_ago != 0
    if _LAST_WEEK_PATTERN.search(text):
        # On a weekend, "last week" can also mean the trading week that has just ended.
        return weeks_ago != 1 and not (weeks_ago == 0 and current_date.weekday() >= SATURDAY)
    return False
