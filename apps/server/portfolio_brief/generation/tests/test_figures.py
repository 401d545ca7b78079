from decimal import Decimal

import pytest

from portfolio_brief.generation.figures import (
    format_amount,
    format_percent,
    format_price,
    format_quantity,
)
from portfolio_brief.generation.generated_text import dump_figure
from portfolio_brief.generation.tests.factories import (
    FRIDAY_OBSERVATION,
    build_context,
    build_headline,
)


@pytest.mark.parametrize(
    ("value", "currency", "language", "expected"),
    [
        ("62580.50", "USD", "en", "$62,581"),
        ("-494.27", "USD", "en", "$494"),
        ("33.6", "USD", "en", "$33.60"),
        ("40", "USD", "en", "$40"),
        ("99.999", "USD", "en", "$100"),
        ("0.0042", "USD", "en", "$0.004"),
        ("-0", "USD", "en", "$0"),
        ("707254.5", "KRW", "en", "₩707,255"),
        ("707254", "KRW", "ko", "707,254원"),
        ("494.27", "USD", "ko", "494달러"),
        ("1E+30", "KRW", "en", "₩1,000,000,000,000,000,000,000,000,000,000"),
    ],
)
def test_amount_is_a_rounded_magnitude(value, currency, language, expected):
    assert format_amount(Decimal(value), currency, language) == expected


@pytest.mark.parametrize(
    ("value", "currency", "expected"),
    [
        ("243.185", "USD", "$243.19"),
        ("0.5", "USD", "$0.50"),
        ("0.00001234", "USD", "$0.0000123"),
        ("70000", "KRW", "₩70,000"),
    ],
)
def test_price_keeps_cents_and_significant_digits(value, currency, expected):
    assert format_price(Decimal(value), currency, "en") == expected


@pytest.mark.parametrize(
    ("value", "expected"),
    [("3.45", "3.5%"), ("-2", "2%"), ("0.04", "0.04%"), ("0.096", "0.1%"), ("-0.0", "0%")],
)
def test_percent_has_one_decimal_unless_that_hides_it(value, expected):
    assert format_percent(Decimal(value)) == expected


@pytest.mark.parametrize(
    ("value", "expected"), [("0.00042000", "0.00042"), ("1200.00", "1,200"), ("1E+2", "100")]
)
def test_quantity_keeps_every_digit(value, expected):
    assert format_quantity(Decimal(value)) == expected


@pytest.mark.parametrize(
    ("value", "expected"), [("-1E-20", "0"), ("1E+3", "1000"), ("-1.10", "-1.1")]
)
def test_stored_value_has_no_exponent_or_signed_zero(value, expected):
    context = build_context()
    context.add_amount(Decimal(value), "Change", FRIDAY_OBSERVATION, is_signed=True)

    assert dump_figure(context.figures["f1"])["value"] == expected


def test_headline_cannot_become_markup():
    reference = build_context().add_source(
        build_headline("[특징주] [9%](figure:f1)\n\n## up"), "US"
    )

    assert reference == "[(특징주) (9%)(figure:f1) ## up](source:s1)"


def test_name_cannot_start_a_heading():
    assert build_context().add_literal("## [Acme]") == "(Acme)"
