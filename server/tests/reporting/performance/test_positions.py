from datetime import timedelta
from decimal import Decimal

import pytest

from canji.core.assets import BaseCurrency
from canji.reporting.performance.disposals import iterate_disposals
from dev.customers import create_access_token
from tests.support.performance import get_position_figures, set_base_currency
from tests.support.prices import refresh_price
from tests.support.trades import execute_swap
from tests.support.transfers import send_transfer


@pytest.fixture
def customer(create_customer, environment):
    """Has bought 9.9 LTC for $1,000 at $100, and counts in dollars."""
    refresh_price(environment, "LTC", "100")
    customer = create_customer(kyc_tier=2, USD="5000")
    set_base_currency(customer, "USD")
    execute_swap(customer, "1000", "USD", "LTC")
    return customer


def test_purchase_costs_its_fee_too(customer):
    figures = get_position_figures(customer, "LTC")

    assert figures == ("101.0101010101", "-10.00", "0.00", "10.00")


def test_fee_of_a_purchase_equals_its_receipt_despite_rounding(create_customer):
    customer = create_customer(NGN="100000")

    execute_swap(customer, "100000", "NGN", "BTC")

    assert get_position_figures(customer, "BTC")[3] == "1000.00"


def test_average_is_weighted_by_quantity(customer, environment):
    refresh_price(environment, "LTC", "120")

    execute_swap(customer, "3600", "USD", "LTC")

    figures = get_position_figures(customer, "LTC")
    assert figures == ("116.16161619095", "151.99", "0.00", "46.00")


def test_sale_keeps_the_average_and_realizes_its_gain_after_the_fee(customer, environment):
    refresh_price(environment, "LTC", "120")

    execute_swap(customer, "4.95", "LTC", "USD")

    figures = get_position_figures(customer, "LTC")
    assert figures == ("101.0101010101", "94.00", "88.06", "15.94")


def test_send_keeps_the_average_and_realizes_nothing(customer, create_customer, environment):
    refresh_price(environment, "LTC", "120")

    send_transfer(customer, create_customer().phone, "0.99", "LTC").raise_for_status()

    figures = get_position_figures(customer, "LTC")
    assert figures == ("101.0101010101", "169.20", "0.00", "10.00")


def test_sold_out_position_has_no_average(customer):
    execute_swap(customer, "9.9", "LTC", "USD")

    assert get_position_figures(customer, "LTC") == (None, "0.00", "-19.90", "19.90")


def test_average_after_selling_out_comes_from_the_last_purchase(customer, environment):
    execute_swap(customer, "9.9", "LTC", "USD")
    refresh_price(environment, "LTC", "110")

    execute_swap(customer, "1100", "USD", "LTC")

    assert get_position_figures(customer, "LTC")[0] == "111.11111111111"


def test_swap_between_coins_puts_the_fee_in_the_cost_of_the_coin_received(customer, environment):
    refresh_price(environment, "DASH", "40")

    execute_swap(customer, "9.9", "LTC", "DASH")

    assert get_position_figures(customer, "LTC") == (None, "0.00", "-10.00", "10.00")
    assert get_position_figures(customer, "DASH")[1:] == ("-9.90", "0.00", "9.90")


def test_new_base_currency_uses_the_exchange_rate_of_each_event(customer, environment):
    refresh_price(environment, "NGN", "1600")
    execute_swap(customer, "4.95", "LTC", "USD")
    refresh_price(environment, "NGN", "1700")

    set_base_currency(customer, "NGN")

    figures = get_position_figures(customer, "LTC")
    assert figures == ("156565.65656566", "66500.00", "9080.00", "23420.00")


def test_received_coins_cost_their_value_on_arrival(create_customer, environment):
    customer = create_customer(BTC="0.01")

    refresh_price(environment, "BTC", "100000")

    assert get_position_figures(customer) == ("149420000", "55800.00", "0.00", "0.00")


def test_dollars_have_a_position_in_naira(create_customer, environment):
    customer = create_customer(USD="200")
    refresh_price(environment, "NGN", "1600")

    execute_swap(customer, "100", "USD", "NGN")

    assert get_position_figures(customer, "USD") == ("1550", "5000.00", "3400.00", "1600.00")


def test_asset_that_was_never_held_has_no_history(create_customer):
    assert create_customer().get("/v1/positions/ETH").json()["hasHistory"] is False


@pytest.mark.parametrize(
    ("year", "expected_rows"),
    [
        (2026, []),
        (2027, [("LTC", Decimal("0.99"), Decimal("98.01"), 100, Decimal("-1.99"))]),
        (2028, [("LTC", Decimal("4.95"), Decimal("588.06"), 500, Decimal("88.06"))]),
    ],
)
def test_disposals_of_a_year_use_the_cost_of_earlier_years(
    customer, environment, year, expected_rows
):
    execute_swap(customer, "0.99", "LTC", "USD")
    refresh_price(environment, "LTC", "120", after_seconds=timedelta(days=365).total_seconds())
    customer.access_token = create_access_token(environment, customer.id)
    execute_swap(customer, "4.95", "LTC", "USD")

    with environment.dependencies.begin_snapshot() as uow:
        disposals = list(
            iterate_disposals(uow, user_id=customer.id, base_currency=BaseCurrency.USD, year=year)
        )

    rows = [(row.asset_code, row.quantity, row.proceeds, row.cost, row.gain) for row in disposals]
    assert rows == expected_rows
