from datetime import timedelta
from decimal import Decimal

import pytest

from tests.support.assets import pause_asset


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


def test_daily_change_values_holdings_at_earlier_prices(create_customer, environment):
    customer = create_customer(BTC="0.01")
    environment.price_feed.overrides.set_value("BTC", Decimal(106040))
    environment.advance_clock(timedelta(hours=24))

    portfolio = customer.get("/v1/portfolio").json()

    assert (portfolio["dailyChange"], portfolio["dailyChangePct"]) == ("149420.00", "10.0")


def test_daily_change_is_null_without_earlier_prices(create_customer):
    portfolio = create_customer(BTC="0.01", NGN="1000").get("/v1/portfolio").json()

    assert portfolio["dailyChange"] is None


@pytest.mark.parametrize(("balances", "expected_is_stale"), [({"BTC": "0.01"}, True), ({}, False)])
def test_stale_price_of_paused_asset_counts_only_if_it_is_held(
    create_customer, environment, balances, expected_is_stale
):
    customer = create_customer(**balances)
    pause_asset(environment, "BTC")
    environment.price_feed.overrides.set_value("BTC", Decimal(0))
    environment.advance_clock(timedelta(minutes=6))

    assert customer.get("/v1/portfolio").json()["pricesStale"] is expected_is_stale
