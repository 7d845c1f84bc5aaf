from decimal import Decimal
from functools import partial
from uuid import uuid4

import pytest

from dev.fakes.rail import RailMode, RailName
from tests.support.bills import AIRTIME, ELECTRICITY, TV, pay_bill, post_bill
from tests.support.concurrency import run_in_parallel
from tests.support.responses import count_statuses, get_error


@pytest.mark.parametrize(
    ("bill", "amount"), [(AIRTIME, "50"), (AIRTIME, "50000"), (ELECTRICITY, "1000")]
)
def test_payment_accepts_amount_at_bound(customer, bill, amount):
    assert post_bill(customer, bill, amountNgn=amount).json()["amount"] == f"{amount}.00"


@pytest.mark.parametrize(
    ("bill", "overrides", "expected_code"),
    [
        (AIRTIME, {"amountNgn": "49.99"}, "below_minimum"),
        (AIRTIME, {"amountNgn": "50000.01"}, "above_maximum"),
        (AIRTIME, {"amountNgn": "100.001"}, "validation_failed"),
        (AIRTIME, {"amountNgn": 500}, "validation_failed"),
        (AIRTIME, {"amountNgn": None}, "validation_failed"),
        (AIRTIME, {"planCode": "mtn-10-gb"}, "validation_failed"),
        (AIRTIME, {"category": "water"}, "validation_failed"),
        (AIRTIME, {"providerCode": "ikedc"}, "validation_failed"),
        (AIRTIME, {"customerRef": "0803123"}, "validation_failed"),
        (AIRTIME, {"customerRef": "+447911123456"}, "validation_failed"),
        (ELECTRICITY, {"amountNgn": "999.99"}, "below_minimum"),
        (ELECTRICITY, {"amountNgn": "60000.01"}, "insufficient_funds"),
        (ELECTRICITY, {"customerRef": "00000000000"}, "bill_customer_not_found"),
        (ELECTRICITY, {"customerRef": "\x00"}, "validation_failed"),
        (TV, {"amountNgn": "1"}, "validation_failed"),
        (TV, {"planCode": "dstv-padi"}, "validation_failed"),
    ],
)
def test_refused_payment_moves_no_money(customer, bill, overrides, expected_code):
    assert get_error(post_bill(customer, bill, **overrides)) == (422, expected_code)
    assert customer.get_available("NGN") == "60000.00"


@pytest.mark.parametrize(
    ("bill", "text", "expected_ref"),
    [
        (AIRTIME, " +234 (0) 803-123-4567", "+2348031234567"),
        (ELECTRICITY, "\u202a4502 8814-471 ", "45028814471"),
    ],
)
def test_payment_normalizes_pasted_customer_ref(customer, bill, text, expected_ref):
    details = post_bill(customer, bill, customerRef=text).json()["details"]

    assert details["customerRef"] == expected_ref


def test_ported_number_is_sent_to_chosen_network(customer, environment):
    transaction = pay_bill(environment, customer, AIRTIME, providerCode="glo")

    assert environment.biller.orders.find_value(transaction["reference"]).provider_code == "glo"


def test_plan_price_is_rounded_up_to_kobo(customer, environment):
    environment.biller.price_overrides.set_value("gotv-max", Decimal("8500.001"))

    assert post_bill(customer, TV).json()["amount"] == "8500.01"


def test_plan_price_and_customer_name_come_from_provider(customer):
    transaction = post_bill(customer, TV, customerName="Someone Else").json()

    assert transaction["amount"] == "8500.00"
    assert transaction["details"]["customerName"] == "Adaeze Okafor"


@pytest.mark.parametrize("plan_code", ["gotv-max", "gotv-withdrawn"])
def test_payment_is_refused_if_reviewed_plan_changed(customer, environment, plan_code):
    environment.biller.price_overrides.set_value("gotv-max", Decimal(9000))

    response = post_bill(customer, TV, planCode=plan_code, expectedPriceNgn="8500.00")

    assert get_error(response) == (409, "plan_changed")


def test_lookup_outage_refuses_payment_before_debit(customer, environment):
    environment.rails[RailName.BILL_LOOKUP].set_mode(RailMode.TIMEOUT)

    assert get_error(post_bill(customer, TV)) == (503, "provider_unavailable")
    assert customer.list_transactions(type="bill") == []


def test_retry_returns_first_payment_during_lookup_outage(customer, environment):
    idempotency_key = uuid4()
    first_response = post_bill(customer, TV, idempotency_key)
    environment.rails[RailName.BILL_LOOKUP].set_mode(RailMode.TIMEOUT)

    assert post_bill(customer, TV, idempotency_key).json() == first_response.json()


def test_parallel_retries_debit_once(customer):
    responses = run_in_parallel([partial(post_bill, customer, AIRTIME, uuid4())] * 8)

    assert count_statuses(responses) == {200: 8}
    assert customer.get_available("NGN") == "59500.00"


def test_parallel_payments_cannot_overdraw(customer):
    responses = run_in_parallel([partial(post_bill, customer, AIRTIME, amountNgn="40000")] * 2)

    assert count_statuses(responses) == {200: 1, 422: 1}
