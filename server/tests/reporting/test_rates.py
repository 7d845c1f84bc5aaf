from datetime import timedelta

import pytest

from tests.support.assets import pause_asset
from tests.support.performance import set_base_currency
from tests.support.prices import refresh_price
from tests.support.trades import request_quote

COIN_CODES = ["BTC", "ETH", "USDT", "DASH", "LTC"]


def get_rates_by_code(customer):
    return {rate["assetCode"]: rate for rate in customer.get("/v1/rates").json()["items"]}


@pytest.mark.parametrize(
    ("base_currency", "expected_fiat_pairs"),
    [
        ("NGN", [("USD", "NGN")]),
        ("USD", [("USD", "NGN")]),
        ("GBP", [("USD", "GBP"), ("NGN", "GBP")]),
    ],
)
def test_dollar_precedes_every_other_asset(create_customer, base_currency, expected_fiat_pairs):
    customer = create_customer()
    set_base_currency(customer, base_currency)

    pairs = [(code, rate["currency"]) for code, rate in get_rates_by_code(customer).items()]

    assert pairs == [*expected_fiat_pairs, *((code, base_currency) for code in COIN_CODES)]


def test_buy_and_sell_prices_are_those_of_a_quote(create_customer):
    customer = create_customer()

    rate = get_rates_by_code(customer)["USD"]

    assert (rate["buyPrice"], rate["sellPrice"]) == ("1565.65656565656566", "1534.5")
    assert request_quote(customer, "NGN", "USD", toAmount="1").json()["fromAmount"] == "1565.66"
    assert request_quote(customer, "USD", "NGN", fromAmount="1").json()["toAmount"] == "1534.50"


def test_sparkline_has_24_hours_and_the_current_price(create_customer, environment):
    environment.advance_clock(timedelta(hours=24))
    refresh_price(environment, "NGN", "1581")

    rate = get_rates_by_code(create_customer())["USD"]

    assert (rate["sparkline"], rate["dailyChangePct"]) == (["1550"] * 25 + ["1581"], "2.0")


def test_paused_asset_is_listed_as_disabled(create_customer, environment):
    pause_asset(environment, "BTC")

    assert get_rates_by_code(create_customer())["BTC"]["enabled"] is False
