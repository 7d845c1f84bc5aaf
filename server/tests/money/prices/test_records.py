from datetime import timedelta
from decimal import Decimal

import pytest

from canji.money.prices.records import load_rates_at
from dev.fakes.rail import RailMode, RailName
from tests.support.environment import START_TIME
from tests.support.prices import refresh_price


def find_recorded_price(environment, elapsed, code="BTC"):
    with environment.dependencies.begin_read() as uow:
        [rates] = load_rates_at(uow, [START_TIME + elapsed])
    return rates.values.get(code)


@pytest.mark.parametrize(
    ("seconds", "expected_price"), [(-1, None), (0, 96400), (59, 96400), (60, 100000)]
)
def test_time_has_the_prices_of_the_last_refresh(environment, seconds, expected_price):
    refresh_price(environment, "BTC", "100000")

    assert find_recorded_price(environment, timedelta(seconds=seconds)) == expected_price


def test_unconfirmed_move_is_not_recorded(environment):
    refresh_price(environment, "BTC", "5000")

    assert find_recorded_price(environment, timedelta(seconds=60)) == 96400


@pytest.mark.parametrize(("hours", "expected_price"), [(23, 96400), (24, None)])
def test_last_price_applies_for_24_hours_of_an_outage(environment, hours, expected_price):
    environment.rails[RailName.PRICES].set_mode(RailMode.FAIL)
    environment.advance_clock(timedelta(days=2))

    assert find_recorded_price(environment, timedelta(hours=hours)) == expected_price


def test_price_that_the_feed_omits_for_24_hours_is_not_recorded(environment):
    elapsed = timedelta(hours=24)
    environment.price_feed.overrides.set_value("BTC", Decimal(0))
    environment.advance_clock(elapsed)

    assert find_recorded_price(environment, elapsed) is None
    assert find_recorded_price(environment, elapsed, "ETH") == 3420


def test_records_outlive_pruning(environment):
    environment.advance_clock(timedelta(days=800))

    assert find_recorded_price(environment, timedelta()) == 96400
