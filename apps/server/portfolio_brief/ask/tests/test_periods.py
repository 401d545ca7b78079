from datetime import date

import pytest

from portfolio_brief.ask.parsing.periods import Period, parse_period

TUESDAY = date(2026, 3, 31)


@pytest.mark.parametrize(
    ("text", "start", "end"),
    [
        ("this week", date(2026, 3, 29), TUESDAY),
        ("last week", date(2026, 3, 22), date(2026, 3, 29)),
        ("over the last week", date(2026, 3, 24), TUESDAY),
        ("past month", date(2026, 2, 28), TUESDAY),
        ("past 30 days", date(2026, 3, 1), TUESDAY),
        ("3m return", date(2025, 12, 31), TUESDAY),
        ("ytd", date(2025, 12, 31), TUESDAY),
        ("last year", date(2024, 12, 31), date(2025, 12, 31)),
        ("in february", date(2026, 1, 31), date(2026, 2, 28)),
        ("since november", date(2025, 10, 31), TUESDAY),
        ("since monday", date(2026, 3, 29), TUESDAY),
        ("이번달 수익률", date(2026, 2, 28), TUESDAY),
        ("지난달 손익", date(2026, 1, 31), date(2026, 2, 28)),
        ("지난주 대비", date(2026, 3, 24), TUESDAY),
        ("일주일 동안", date(2026, 3, 24), TUESDAY),
        ("최근 3 개월", date(2025, 12, 31), TUESDAY),
    ],
)
def test_period_runs_between_two_closes(text, start, end):
    assert parse_period(text, TUESDAY) == Period(start, end)


@pytest.mark.parametrize(
    "text", ["am i up", "movers of the day", "in market", "이 주식 왜 올랐어", "1 달러 얼마"]
)
def test_text_without_a_period_has_none(text):
    assert parse_period(text, TUESDAY) is None
