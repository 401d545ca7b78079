import pytest

from portfolio_brief.generation.korean import attach_particle
from portfolio_brief.generation.tests.factories import FRIDAY, build_context
from portfolio_brief.generation.wording import format_date, join_list


@pytest.mark.parametrize(
    ("text", "particle", "expected_ending"),
    [
        ("삼성전자", "은/는", "는"),
        ("비트코인", "이/가", "이"),
        ("애플", "을/를", "을"),
        ("애플", "으로/로", "로"),
        ("코스닥", "으로/로", "으로"),
        ("S&P 500", "와/과", "과"),
        ("TIGER 2", "은/는", "는"),
        ("Fund 7", "으로/로", "로"),
        ("3M", "은/는", "은"),
        ("VOO", "은/는", "는"),
        ("AAPL", "으로/로", "로"),
        ("Amazon", "이/가", "이"),
        ("Apple", "은/는", "은"),
        ("Microsoft", "은/는", "는"),
        ("Target", "은/는", "은"),
        ("삼성전자(우선주 등)", "은/는", "는"),
        ("[3.4%](figure:f1)", "으로/로", "로"),
        ("[70,000원](figure:f10)", "이에요/예요", "이에요"),
        ("“[실적 개선](source:s2)”", "이/가", "이"),
    ],
)
def test_particle_follows_the_last_sound(text, particle, expected_ending):
    assert attach_particle(text, particle) == text + expected_ending


@pytest.mark.parametrize(
    ("items", "language", "expected"),
    [
        (["A"], "en", "A"),
        (["A", "B", "C"], "en", "A, B and C"),
        (["애플", "엔비디아"], "ko", "애플과 엔비디아"),
        (["애플", "구글", "메타"], "ko", "애플, 구글, 메타"),
    ],
)
def test_list_is_joined_in_the_language(items, language, expected):
    assert join_list(items, language) == expected


@pytest.mark.parametrize(
    ("language", "expected"), [("en", "Friday, January 8"), ("ko", "1월 8일 금요일")]
)
def test_date_is_named_with_its_weekday(language, expected):
    assert format_date(FRIDAY, language, with_weekday=True) == expected


def test_one_seed_makes_the_same_choice():
    choices = {build_context(seed="brief").choose("a", "b", "c") for _ in range(5)}

    assert len(choices) == 1


def test_successive_choices_use_every_option_before_repeating():
    context = build_context()

    assert sorted(context.choose("a", "b", "c") for _ in range(3)) == ["a", "b", "c"]
