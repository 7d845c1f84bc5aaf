from datetime import timedelta

import pytest

from canji.core.assets import AssetCode
from tests.support.responses import get_error
from tests.support.trades import request_quote


def test_quote_takes_one_percent_from_mid_market_value(create_customer):
    quote = request_quote(create_customer(), fromAmount="0.01").json()

    assert quote["rate"] == "149420000"
    assert quote["toAmount"] == "1479258.00"
    assert quote["feeAmount"] == "14942.00"


def test_quote_lasts_30_seconds(create_customer):
    quote = request_quote(create_customer(), fromAmount="0.01").json()

    assert (quote["expiresInSeconds"], quote["expiresAt"]) == (30, "2027-01-08T09:00:30Z")


@pytest.mark.parametrize(("age_seconds", "expected"), [(10, ("open", 20)), (31, ("expired", 0))])
def test_stored_quote_reports_its_status(create_customer, environment, age_seconds, expected):
    customer = create_customer()
    quote_id = request_quote(customer, fromAmount="0.01").json()["id"]
    environment.clock.advance_time(timedelta(seconds=age_seconds))

    quote = customer.get(f"/v1/quotes/{quote_id}").json()

    assert (quote["status"], quote["expiresInSeconds"]) == expected


def test_quote_computes_18_decimals_from_18_digit_rate(create_customer):
    quote = request_quote(create_customer(), "NGN", "ETH", "buy", fromAmount="1000000").json()

    assert quote["rate"] == "0.000000188643652141105452"
    assert quote["toAmount"] == "0.186757215619694397"


def test_quote_for_amount_to_receive_rounds_cost_up(create_customer):
    quote = request_quote(create_customer(), "NGN", "DASH", "buy", toAmount="2.5").json()

    assert (quote["fromAmount"], quote["toAmount"]) == ("149520.21", "2.50000013")


@pytest.mark.parametrize(
    "amount", ["-5", "0", "0.00", "0x10", "1e3", "NaN", "", "1\n", "\u0665", 0.01, 1, "0.000000001"]
)
def test_quote_rejects_malformed_amount(create_customer, amount):
    response = request_quote(create_customer(), fromAmount=amount)

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize("amounts", [{}, {"fromAmount": "0.01", "toAmount": "1000"}])
def test_quote_requires_exactly_one_amount(create_customer, amounts):
    assert get_error(request_quote(create_customer(), **amounts)) == (422, "validation_failed")


@pytest.mark.parametrize(
    ("trade_type", "from_asset", "to_asset"),
    [("buy", "USD", "BTC"), ("buy", "NGN", "USD"), ("sell", "BTC", "ETH"), ("swap", "BTC", "BTC")],
)
def test_quote_rejects_pair_outside_its_type(create_customer, trade_type, from_asset, to_asset):
    response = request_quote(create_customer(), from_asset, to_asset, trade_type, fromAmount="0.1")

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize(
    ("from_asset", "amount", "expected"),
    [
        ("NGN", "99.99", (422, "below_minimum")),
        ("NGN", "100", (200, None)),
        ("USD", "50000", (200, None)),
        ("ETH", "14.61988305", (200, None)),
        ("USD", "50000.01", (422, "above_maximum")),
    ],
)
def test_quote_enforces_value_bounds(create_customer, from_asset, amount, expected):
    response = request_quote(create_customer(), from_asset, "BTC", fromAmount=amount)

    assert get_error(response) == expected


def test_quote_allows_whole_balance_below_minimum(create_customer):
    quote = request_quote(create_customer(BTC="0.00000001"), fromAmount="0.00000001").json()

    assert (quote["fromAmount"], quote["toAmount"]) == ("0.00000001", "1.47")


def test_quote_rejects_result_of_zero(create_customer):
    response = request_quote(create_customer(NGN="1"), "NGN", "BTC", fromAmount="1")

    assert get_error(response) == (422, "below_minimum")


def test_quote_rejects_disabled_asset(create_customer, environment):
    environment.dependencies.settings.disabled_assets = frozenset([AssetCode.BTC])

    assert get_error(request_quote(create_customer(), fromAmount="0.01")) == (422, "asset_disabled")
