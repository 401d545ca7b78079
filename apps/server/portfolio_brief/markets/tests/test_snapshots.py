from datetime import date, datetime

import pytest
from redis import ConnectionError as RedisConnectionError

from portfolio_brief.markets import snapshots
from portfolio_brief.markets.tests.factories import (
    get_instrument,
    set_closes,
    set_fx_closes,
    set_quote,
)

pytestmark = pytest.mark.django_db


def get_march_date(day):
    return date(2026, 3, day)


def get_prices(snapshot, instrument):
    quote = snapshot.quotes[instrument.pk]
    return quote.price, quote.previous_close, quote.trading_date.day


@pytest.fixture(autouse=True)
def _fix_clock(time_machine):
    time_machine.move_to("2026-03-10T15:00Z", tick=False)


@pytest.fixture
def apple():
    instrument = get_instrument("AAPL")
    closes = {2: 190, 4: 195, 5: 200, 6: 204, 9: 210}
    set_closes(instrument, {get_march_date(day): close for day, close in closes.items()})
    return instrument


def test_write_shows_in_the_next_read(apple):
    snapshots.get_snapshot()

    set_quote(apple, 215, 210)

    assert get_prices(snapshots.get_snapshot(), apple) == (215, 210, 10)


def test_cached_snapshot_costs_one_query(apple, django_assert_num_queries):
    snapshots.get_snapshot()

    with django_assert_num_queries(1):
        snapshots.get_snapshot()


def test_write_shows_in_the_next_read_while_redis_is_down(apple, monkeypatch):
    def refuse_connection(*args, **kwargs):
        raise RedisConnectionError

    snapshots.get_snapshot()
    with monkeypatch.context() as patch:
        patch.setattr("redis.Redis.execute_command", refuse_connection)
        set_quote(apple, 215, 210)
        snapshot = snapshots.get_snapshot()

    assert get_prices(snapshot, apple) == (215, 210, 10)


def test_daily_snapshot_of_a_saturday_has_the_friday_close(apple):
    snapshot = snapshots.get_daily_snapshot([apple.pk], get_march_date(7))

    assert get_prices(snapshot, apple) == (204, 200, 6)
    assert snapshot.quotes[apple.pk].as_of == datetime.fromisoformat("2026-03-06T21:00Z")


def test_daily_snapshot_omits_an_instrument_before_its_first_close(apple):
    assert snapshots.get_daily_snapshot([apple.pk], get_march_date(1)).quotes == {}


def test_daily_snapshot_prices_a_long_halted_stock_at_its_last_quote():
    halted = get_instrument("KO")
    set_quote(halted, 70, 71, trading_date=date(2026, 1, 15))

    snapshot = snapshots.get_daily_snapshot([halted.pk], get_march_date(6))

    assert get_prices(snapshot, halted) == (70, 71, 15)


def test_period_snapshot_compares_the_end_with_the_start(apple):
    set_fx_closes({get_march_date(2): 1400, get_march_date(5): 1405, get_march_date(6): 1414})

    snapshot = snapshots.get_period_snapshot([apple.pk], get_march_date(3), get_march_date(7))

    assert get_prices(snapshot, apple) == (204, 190, 6)
    assert (snapshot.fx.rate, snapshot.fx.previous_close) == (1414, 1400)


def test_past_snapshot_uses_the_last_closed_session_of_each_exchange(apple):
    samsung = get_instrument("005930", "KOSPI")
    set_closes(samsung, {get_march_date(5): 70000, get_march_date(6): 71000})
    seoul_close = datetime.fromisoformat("2026-03-06T06:45Z")

    snapshot = snapshots.get_past_snapshot([apple.pk, samsung.pk], seoul_close)

    assert get_prices(snapshot, apple) == (200, 195, 5)
    assert get_prices(snapshot, samsung) == (71000, 70000, 6)


def test_daily_snapshots_cover_every_calendar_day(apple):
    by_day = snapshots.get_daily_snapshots([apple.pk], get_march_date(6), get_march_date(9))

    assert [snapshot.quotes[apple.pk].price for snapshot in by_day.values()] == [204, 204, 204, 210]


def test_bars_end_at_the_latest_price(apple):
    set_quote(apple, 215, 210)

    bars = snapshots.get_bars(apple.pk, get_march_date(6), get_march_date(10))

    assert [bar.close for bar in bars] == [204, 210, 215]


def test_past_day_has_no_previous_close_across_a_missing_bar(apple):
    snapshot = snapshots.get_daily_snapshot([apple.pk], get_march_date(4))

    assert get_prices(snapshot, apple) == (195, None, 4)
