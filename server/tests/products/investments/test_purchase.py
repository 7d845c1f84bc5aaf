from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.concurrency import run_in_parallel
from tests.support.investments import create_investment_path, get_plan, request_investment
from tests.support.prices import refresh_price
from tests.support.responses import count_statuses, get_error


@pytest.mark.parametrize(
    ("principal", "currency", "expected"),
    [
        ("9", "USD", (422, "below_minimum")),
        ("10", "USD", (200, None)),
        ("15499.99", "NGN", (422, "below_minimum")),
        ("15500", "NGN", (200, None)),
        ("10.001", "USD", (422, "validation_failed")),
        ("10", "BTC", (422, "validation_failed")),
        ("100.01", "USD", (422, "insufficient_funds")),
    ],
)
def test_purchase_validates_principal(create_customer, principal, currency, expected):
    customer = create_customer(USD="100", NGN="20000")

    assert get_error(request_investment(customer, principal, "Starter", currency)) == expected


def test_naira_minimum_is_rounded_up(create_customer, environment):
    refresh_price(environment, "NGN", "1550.0001")

    response = request_investment(create_customer(NGN="20000"), "15500", "Starter", "NGN")

    assert get_error(response) == (422, "below_minimum")


def test_purchase_debits_principal_and_states_payout(create_customer):
    customer = create_customer(USD="600")

    investment = request_investment(customer).json()

    assert (investment["status"], investment["valueAtMaturity"]) == ("active", "529.58")
    assert investment["maturesAt"] == "2027-07-07T09:00:00Z"
    assert customer.get_available("USD") == "100.00"


def test_investment_keeps_the_risk_statement_of_its_purchase(create_customer, environment):
    customer = create_customer(USD="600")
    environment.dependencies.settings.investment_risk = "First statement."
    investment_path = create_investment_path(customer)

    environment.dependencies.settings.investment_risk = "Second statement."

    assert customer.get(investment_path).json()["riskStatement"] == "First statement."
    assert get_plan(customer, "Steady")["riskStatement"] == "Second statement."


def test_parallel_retries_create_one_investment(create_customer):
    customer = create_customer(USD="100")
    body = {"planId": get_plan(customer, "Starter")["id"], "principal": "10", "currency": "USD"}
    key = uuid4()

    responses = run_in_parallel(
        [lambda: customer.post_payment("/v1/investments", body, idempotency_key=key)] * 8
    )

    assert count_statuses(responses) == {200: 8}
    assert customer.get_available("USD") == "90.00"


def test_investment_is_hidden_from_another_user(create_customer):
    path = create_investment_path(create_customer(USD="500"))
    other_customer = create_customer()

    assert get_error(other_customer.get(path)) == (404, "not_found")
    assert get_error(other_customer.post_payment(f"{path}/withdraw")) == (404, "not_found")
    assert other_customer.get("/v1/investments").json()["items"] == []


def test_summary_uses_shared_currency(create_customer, environment):
    customer = create_customer(USD="500")
    create_investment_path(customer)
    environment.advance_clock(timedelta(days=10))

    assert customer.get("/v1/investment-summary").json() == {
        "activeCount": 1,
        "currency": "USD",
        "accruedInterest": "1.64",
        "accruedValue": "501.64",
    }


def test_summary_converts_mixed_currencies_to_base_currency(create_customer):
    customer = create_customer(USD="100", NGN="100000")
    create_investment_path(customer, "100")
    create_investment_path(customer, "100000", currency="NGN")

    summary = customer.get("/v1/investment-summary").json()

    assert (summary["currency"], summary["accruedValue"]) == ("NGN", "255000.00")
