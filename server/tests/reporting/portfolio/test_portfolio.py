from datetime import timedelta
from decimal import Decimal

import pytest

from tests.support.assets import pause_asset
from tests.support.prices import refresh_price
from tests.support.trades import execute_swap


@pytest.mark.parametrize(
    ("base_currency", "expected_total"),
    [("NGN", "1495750.00"), ("USD", "965.00"), ("GBP", "762.35"), ("KES", "124485.00")],
)
def test_total_follows_base_currency(create_customer, base_currency, expected_total):
    customer = create_customer(BTC="0.01", NGN="1550")

    customer.request("PATCH", "/v1/me", json={"baseCurrency": base_currency})

    assert customer.get("/v1/portfolio").json()["totalValue"] == expected_total


def test_base_currency_must_be_offered(create_customer):
    response = create_customer().request("PATCH", "/v1/me", json={"baseCurrency": "JPY"})

    assert response.status_code == 422


def test_base_value_is_truncated(create_customer):
    assert create_customer(BTC="0.00000002").get_balance("BTC")["baseValue"] == "2.98"


def test_daily_change_is_the_price_move_of_what_was_held(create_customer, environment):
    customer = create_customer(BTC="0.01")
    environment.price_feed.overrides.set_value("BTC", Decimal(106040))
    environment.advance_clock(timedelta(hours=24))

    portfolio = customer.get("/v1/portfolio").json()

    assert (portfolio["dailyChange"], portfolio["dailyChangePct"]) == ("149420.00", "10.0")


def test_daily_change_omits_a_rise_before_the_purchase(create_customer, environment):
    environment.advance_clock(timedelta(hours=24))
    refresh_price(environment, "BTC", "100000")
    customer = create_customer(NGN="1000000")

    execute_swap(customer, "1000000", "NGN", "BTC")

    portfolio = customer.get("/v1/portfolio").json()
    assert customer.get_balance("BTC")["dailyChangePct"] == "3.7"
    assert (portfolio["dailyChange"], portfolio["dailyChangePct"]) == ("-10001.05", "-1.0")


@pytest.mark.parametrize(("balances", "expected_change"), [({"BTC": "0.01"}, "0.00"), ({}, None)])
def test_daily_change_of_a_new_wallet(create_customer, balances, expected_change):
    portfolio = create_customer(**balances).get("/v1/portfolio").json()

    assert portfolio["dailyChange"] == expected_change


@pytest.mark.parametrize(("balances", "expected_is_stale"), [({"BTC": "0.01"}, True), ({}, False)])
def test_stale_price_of_paused_asset_counts_only_if_it_is_held(
    create_customer, environment, balances, expected_is_stale
):
    customer = create_customer(**balances)
    pause_asset(environment, "BTC")
    environment.price_feed.overrides.set_value("BTC", Decimal(0))
    environment.advance_clock(timedelta(minutes=6))

    assert customer.get("/v1/portfolio").json()["pricesStale"] is expected_is_stale
