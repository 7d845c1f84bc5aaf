from datetime import timedelta

import pytest

from dev.fakes.rail import RailMode, RailName
from tests.support.prices import refresh_price
from tests.support.responses import get_error
from tests.support.trades import create_confirm_path, request_quote


def request_btc_quote(customer):
    return request_quote(customer, "BTC", "USD", fromAmount="0.01")


def test_refresh_accepts_move_of_20_percent(create_customer, environment):
    refresh_price(environment, "BTC", "115680")

    assert request_btc_quote(create_customer()).json()["rate"] == "115680"


@pytest.mark.parametrize("value", ["0", "-1"])
def test_refresh_discards_non_positive_price(create_customer, environment, value):
    refresh_price(environment, "BTC", value)

    assert request_btc_quote(create_customer()).json()["rate"] == "96400"


def test_large_move_pauses_quotes(create_customer, environment):
    refresh_price(environment, "BTC", "50000")

    assert get_error(request_btc_quote(create_customer())) == (503, "prices_stale")


def test_large_move_pauses_confirm_of_open_quote(create_customer, environment):
    customer = create_customer(BTC="0.01")
    environment.clock.advance_time(timedelta(seconds=50))
    path = create_confirm_path(customer)

    refresh_price(environment, "BTC", "50000", after_seconds=10)

    assert get_error(customer.post_payment(path)) == (503, "prices_stale")


def test_different_large_move_does_not_confirm_first(create_customer, environment):
    refresh_price(environment, "BTC", "50000")
    refresh_price(environment, "BTC", "5000")

    assert get_error(request_btc_quote(create_customer())) == (503, "prices_stale")


def test_large_move_is_accepted_when_repeated(create_customer, environment):
    refresh_price(environment, "BTC", "50000")
    refresh_price(environment, "BTC", "50100")

    assert request_btc_quote(create_customer()).json()["rate"] == "50100"


@pytest.mark.parametrize(("seconds", "expected_status"), [(120, 200), (121, 503)])
def test_quote_needs_price_within_120_seconds(
    create_customer, environment, seconds, expected_status
):
    environment.rails[RailName.PRICES].set_mode(RailMode.FAIL)
    environment.advance_clock(timedelta(seconds=seconds))

    assert request_btc_quote(create_customer()).status_code == expected_status


@pytest.mark.parametrize(("seconds", "expected"), [(300, False), (301, True)])
def test_price_over_five_minutes_old_is_stale(create_customer, environment, seconds, expected):
    environment.rails[RailName.PRICES].set_mode(RailMode.FAIL)
    environment.advance_clock(timedelta(seconds=seconds))

    assert create_customer(BTC="0.01").get("/v1/portfolio").json()["pricesStale"] is expected
