from decimal import Decimal

import pytest

from canji.core.assets import BaseCurrency
from canji.reporting.performance.disposals import iterate_disposals
from canji.reporting.performance.gains import round_gain
from tests.support.performance import get_performance
from tests.support.trades import execute_swap


def collect_gains(customer, asset_code, position_field):
    """Return the distinct gains of the portfolio, the period, its asset row and the position."""
    performance = get_performance(customer)
    [asset] = [row for row in performance["assets"] if row["assetCode"] == asset_code]
    return {
        customer.get("/v1/portfolio").json()["dailyChange"],
        performance["gain"],
        asset["gain"],
        customer.get(f"/v1/positions/{asset_code}").json()[position_field],
    }


@pytest.mark.parametrize(
    ("gain", "expected_gain"),
    [("1.239", "1.23"), ("-1.231", "-1.24"), ("-1.23", "-1.23"), ("-0.004", "0.00")],
)
def test_round_gain_rounds_toward_negative_infinity(gain, expected_gain):
    assert str(round_gain(Decimal(gain), BaseCurrency.NGN)) == expected_gain


@pytest.mark.parametrize("other_balances", [{}, {"BTC": "0.00012345"}])
def test_purchase_has_one_gain_in_every_response(create_customer, other_balances):
    customer = create_customer(NGN="100000", **other_balances)

    execute_swap(customer, "100000", "NGN", "ETH")

    assert collect_gains(customer, "ETH", "unrealizedGain") == {"-1000.01"}


def test_sale_has_one_gain_in_every_response(create_customer):
    customer = create_customer(BTC="0.00012346")

    execute_swap(customer, "0.00012346")

    assert collect_gains(customer, "BTC", "realizedGain") == {"-184.49"}


def test_disposal_has_the_gain_of_its_position(create_customer, environment):
    customer = create_customer(BTC="0.00012346")
    execute_swap(customer, "0.00012346")

    with environment.dependencies.begin_snapshot() as uow:
        [disposal] = iterate_disposals(
            uow, user_id=customer.id, base_currency=BaseCurrency.NGN, year=2027
        )

    assert disposal.gain == Decimal("-184.49")
