import pytest

from portfolio_brief.generation.speech.script import build_script, spell_out

FIGURES = [
    {"id": "f1", "unit": "USD", "trading_date": "2027-01-08"},
    {"id": "f2", "unit": "USD", "trading_date": "2027-01-08"},
    {"id": "f3", "unit": "USD", "trading_date": "2027-01-09"},
    {"id": "f4", "unit": "quantity", "trading_date": "2027-01-09"},
]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("$1,234.56", "one thousand two hundred thirty-four dollars and fifty-six cents"),
        ("$1.00", "one dollar"),
        ("$0.50", "fifty cents"),
        ("$0", "zero dollars"),
        ("$0.004", "zero point zero zero four dollars"),
        ("$5.4B", "five point four billion dollars"),
        ("₩70,000", "seventy thousand Korean won"),
        ("−0.4%", "minus zero point four percent"),
        ("on January 22", "on January twenty-second"),
        ("VOO, the S&P 500 and the KOSPI", "V.O.O, the S and P 500 and the Kospi"),
    ],
)
def test_english_is_spelled_out(text, expected):
    assert spell_out(text, "en") == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("2.3% 올라", "이 점 삼 퍼센트 올라"),
        ("707,254원이에요", "칠십만 칠천이백오십사 원이에요"),
        ("33.60달러", "삼십삼 점 육 달러"),
        ("6월 10일", "유월 십일"),
        ("10월 1일", "시월 일일"),
        ("종목 6개, 3개월", "종목 여섯 개, 삼개월"),
        ("SK하이닉스와 S&P 500", "에스케이하이닉스와 에스앤피 오백"),
        ("005930", "영영오구삼영"),
    ],
)
def test_korean_is_spelled_out(text, expected):
    assert spell_out(text, "ko") == expected


def test_date_is_said_once_until_it_changes():
    body = (
        "You gained [1%](figure:f1).\n\n## Total\n\nYou hold [$2](figure:f2). "
        "Bitcoin rose [3%](figure:f3)."
    )

    assert build_script(body, FIGURES, "en") == [
        "You gained one percent, as of January eighth.",
        "Total",
        "You hold two dollars. Bitcoin rose three percent, as of January ninth.",
    ]


def test_date_that_the_sentence_names_is_not_repeated():
    script = build_script("You gained [1%](figure:f1) on Friday.", FIGURES, "en")

    assert script == ["You gained one percent on Friday."]


def test_date_that_the_previous_sentence_names_is_not_repeated():
    script = build_script("The week ended on January 8. You hold [$2](figure:f2).", FIGURES, "en")

    assert script == ["The week ended on January eighth. You hold two dollars."]


def test_two_dates_in_a_sentence_are_said_beside_their_figures():
    body = "애플은 [1%](figure:f1), 비트코인은 [3%](figure:f3) 올랐어요."

    assert build_script(body, FIGURES, "ko") == [
        "애플은 일월 팔일 기준 일 퍼센트, 비트코인은 일월 구일 기준 삼 퍼센트 올랐어요."
    ]


def test_quantity_is_read_without_a_date():
    assert build_script("You hold [85](figure:f4) shares.", FIGURES, "en") == [
        "You hold 85 shares."
    ]


def test_cited_headline_is_read_without_its_link():
    assert build_script("“[Chips climb](source:s1)”", [], "en") == ["Chips climb"]


def test_amount_at_the_quantity_and_cost_limits_is_read():
    assert spell_out(f"${10**30:,}", "en") == "one nonillion dollars"
