from datetime import timedelta

import pytest

from dev.customers import create_access_token
from dev.fakes.rail import RailMode, RailName
from tests.support.automation import place_order
from tests.support.investments import request_investment
from tests.support.loans import create_disbursed_loan, request_repayment
from tests.support.naira import request_withdrawal
from tests.support.performance import get_performance, get_performance_figures, set_base_currency
from tests.support.prices import refresh_price
from tests.support.remittances import PayPalDriver, get_handle
from tests.support.trades import execute_swap
from tests.support.transfers import send_transfer
from tests.support.users import deposit_funds


def test_empty_wallet_has_no_gain(create_customer):
    assert get_performance_figures(create_customer(), "1y") == ("0.00",) * 5


def test_deposit_is_no_gain(create_customer):
    figures = get_performance_figures(create_customer(BTC="0.01", NGN="5000"))

    assert figures == ("0.00", "1499200.00", "0.00", "0.00", "1499200.00")


def test_rounding_is_no_gain(create_customer, environment):
    customer = create_customer(BTC="0.00000003")
    environment.advance_clock(timedelta(days=2))

    deposit_funds(customer, "BTC", "0.00000002")

    assert get_performance_figures(customer) == ("4.49", "2.98", "0.00", "0.00", "7.47")


def test_each_flow_has_the_value_of_its_time(create_customer, environment):
    customer = create_customer(kyc_tier=2, LTC="2")
    refresh_price(environment, "LTC", "110")
    send_transfer(customer, create_customer().phone, "0.5", "LTC").raise_for_status()

    refresh_price(environment, "LTC", "100")

    figures = get_performance_figures(customer)
    assert figures == ("0.00", "322400.00", "85250.00", "-4650.00", "232500.00")


def test_gain_splits_into_price_moves_and_fees(create_customer, environment):
    customer = create_customer(BTC="0.01")
    refresh_price(environment, "BTC", "100000")

    execute_swap(customer, "0.01")

    performance = get_performance(customer)
    figures = [performance[name] for name in ("priceGain", "fees", "gain")]
    assert figures == ["55800.00", "15500.00", "40300.00"]


def test_gain_splits_by_asset_including_one_that_was_sold_out(create_customer, environment):
    customer = create_customer(BTC="0.01", ETH="0.1")
    refresh_price(environment, "ETH", "3400")

    execute_swap(customer, "0.01")

    assert get_performance(customer)["assets"] == [
        {"assetCode": "NGN", "value": "1479258.00", "gain": "0.00"},
        {"assetCode": "ETH", "value": "527000.00", "gain": "-3100.00"},
        {"assetCode": "BTC", "value": "0.00", "gain": "-14942.00"},
    ]


@pytest.mark.parametrize(
    ("period", "expected_gain"),
    [("24h", "1550.00"), ("7d", "4650.00"), ("30d", "9300.00"), ("1y", "15500.00")],
)
def test_period_counts_only_its_own_price_moves(
    create_customer, environment, period, expected_gain
):
    customer = create_customer(LTC="1")
    for price, days in (("108", 100), ("111", 10), ("113", 2), ("114", 0)):
        refresh_price(environment, "LTC", price)
        environment.advance_clock(timedelta(days=days))
    customer.access_token = create_access_token(environment, customer.id)

    assert get_performance(customer, period)["gain"] == expected_gain


def test_chart_shows_the_gain_so_far(create_customer, environment):
    customer = create_customer(LTC="1")
    refresh_price(environment, "LTC", "110", after_seconds=15 * 60)
    deposit_funds(customer, "LTC", "1")

    refresh_price(environment, "LTC", "100", after_seconds=15 * 60)

    gains = [point["gain"] for point in get_performance(customer)["points"]]
    assert gains == ["0.00"] * 95 + ["9300.00", "-21700.00"]


def test_naira_loses_value_in_dollars(create_customer, environment):
    customer = create_customer(NGN="155000")
    refresh_price(environment, "NGN", "1600")

    set_base_currency(customer, "USD")

    assert get_performance_figures(customer) == ("0.00", "100.00", "0.00", "-3.13", "96.87")


def test_funds_locked_by_an_order_have_not_left(create_customer):
    customer = create_customer(NGN="100000")

    place_order(customer)

    assert get_performance_figures(customer) == ("0.00", "100000.00", "0.00", "0.00", "100000.00")


@pytest.mark.parametrize(
    ("mode", "expected_outflow"),
    [(RailMode.SUCCEED, "30000.00"), (RailMode.PENDING, "0.00"), (RailMode.FAIL, "0.00")],
)
def test_withdrawal_is_money_out_only_once_paid(
    create_customer, environment, mode, expected_outflow
):
    customer = create_customer(NGN="50000")
    request_withdrawal(customer).raise_for_status()
    environment.rails[RailName.PAYOUTS].set_mode(mode)

    environment.run_due_jobs()

    assert get_performance_figures(customer)[1:4] == ("50000.00", expected_outflow, "0.00")


def test_investment_is_money_out_and_no_loss(create_customer):
    customer = create_customer(USD="500")

    request_investment(customer).raise_for_status()

    assert get_performance_figures(customer) == ("0.00", "775000.00", "775000.00", "0.00", "0.00")


def test_loan_is_money_in_and_out_and_no_gain(create_customer):
    customer = create_customer(kyc_tier=1)

    request_repayment(customer, create_disbursed_loan(customer), "5000").raise_for_status()

    assert get_performance_figures(customer) == ("0.00", "20000.00", "5000.00", "0.00", "15000.00")


def test_chargeback_is_money_out_and_no_loss(client, create_customer, environment):
    customer, paypal = create_customer(), PayPalDriver(client, environment)

    paypal.send_event(paypal.send_payment(get_handle(customer)), "REVERSED")

    assert get_performance_figures(customer) == ("0.00", "147715.00", "147715.00", "0.00", "0.00")


def test_period_that_starts_without_prices_has_no_figures(create_customer, environment):
    customer = create_customer(BTC="0.01")
    environment.rails[RailName.PRICES].set_mode(RailMode.FAIL)

    environment.advance_clock(timedelta(days=3))

    assert get_performance_figures(customer) == (None, None, None, None, "1494200.00")
