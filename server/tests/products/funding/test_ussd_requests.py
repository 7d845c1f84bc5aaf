import re
from datetime import timedelta
from decimal import Decimal
from uuid import UUID

import pytest

from canji.products.funding.deposits import record_deposit
from canji.products.funding.jobs import expire_ussd_requests
from canji.products.funding.ussd import expire_ussd_request
from dev.fakes.rail import RailMode
from tests.support.concurrency import run_in_parallel
from tests.support.naira import list_steps, request_ussd_code
from tests.support.responses import get_error


def pay_request(client, ussd_request, **body):
    client.post(f"/dev/ussd-requests/{ussd_request['reference']}/pay", json=body).raise_for_status()


def list_funding(customer):
    return [(item["status"], item["amount"]) for item in customer.list_transactions()]


@pytest.fixture
def ussd_request(customer):
    return request_ussd_code(customer).json()


def test_request_is_pending_transaction_with_dial_string(customer, ussd_request):
    assert re.fullmatch(r"\*737\*000\*\d{6}#", ussd_request["details"]["dialString"])
    assert ussd_request["details"]["expiresAt"] == "2027-01-08T09:30:00Z"
    assert list_funding(customer) == [("pending", "5000.00")]
    assert customer.get_available("NGN") == "0.00"


@pytest.mark.parametrize(
    ("amount", "bank_code", "expected_code"),
    [
        ("99.99", "058", "below_minimum"),
        ("1000000.01", "058", "above_maximum"),
        ("100.001", "058", "validation_failed"),
        ("5000", "50211", "validation_failed"),
        ("5000", "000", "validation_failed"),
    ],
)
def test_invalid_request_is_rejected(customer, amount, bank_code, expected_code):
    assert get_error(request_ussd_code(customer, amount, bank_code)) == (422, expected_code)


def test_outage_creates_no_transaction(customer, funding_rail):
    funding_rail.set_mode(RailMode.TIMEOUT)

    assert get_error(request_ussd_code(customer)) == (503, "provider_unavailable")
    assert list_funding(customer) == []


def test_parallel_repeats_return_one_request(customer):
    responses = run_in_parallel([lambda: request_ussd_code(customer)] * 8)

    assert len({response.json()["id"] for response in responses}) == 1


def test_repeat_after_expiry_creates_new_request(environment, customer, ussd_request):
    environment.clock.advance_time(timedelta(minutes=30))

    assert request_ussd_code(customer).json()["id"] != ussd_request["id"]


def test_payment_credits_amount_that_arrived(client, customer, ussd_request):
    pay_request(client, ussd_request, amount="4500")

    assert list_funding(customer) == [("completed", "4500.00")]
    assert customer.get_available("NGN") == "4500.00"


def test_second_payment_of_one_code_is_credited_separately(client, customer, ussd_request):
    run_in_parallel([lambda: pay_request(client, ussd_request)] * 2)

    assert list_funding(customer) == [("completed", "5000.00"), ("completed", "5000.00")]


@pytest.mark.usefixtures("ussd_request")
@pytest.mark.parametrize(
    ("age_seconds", "expected_status"), [(1_799, "pending"), (1_800, "failed")]
)
def test_request_fails_after_30_minutes(environment, customer, age_seconds, expected_status):
    environment.advance_clock(timedelta(seconds=age_seconds))

    assert list_funding(customer) == [(expected_status, "5000.00")]


def test_late_payment_is_credited(client, environment, customer, ussd_request):
    environment.advance_clock(timedelta(hours=1))

    pay_request(client, ussd_request)

    assert list_steps(customer, ussd_request) == ["created", "failed", "completed"]
    assert customer.get_available("NGN") == "5000.00"


def test_payment_that_races_expiry_is_credited(client, environment, customer, ussd_request):
    environment.clock.advance_time(timedelta(minutes=30))

    run_in_parallel(
        [
            lambda: pay_request(client, ussd_request),
            lambda: expire_ussd_requests(environment.dependencies),
        ]
    )

    assert list_funding(customer) == [("completed", "5000.00")]


def test_request_with_unsettled_payment_stops_offering_code_and_does_not_expire(
    environment, customer, ussd_request, funding_rail
):
    funding_rail.set_mode(RailMode.PENDING)
    environment.bank_rail.receive_deposit(
        customer.id, Decimal(5_000), is_settled=False, ussd_reference=ussd_request["reference"]
    )
    environment.run_due_jobs()

    environment.advance_clock(timedelta(hours=1))

    transaction = customer.get_transaction(ussd_request["id"])
    assert (transaction["status"], transaction["details"]["dialString"]) == ("pending", None)


def test_request_dialled_after_job_listed_it_does_not_expire(environment, customer, ussd_request):
    environment.clock.advance_time(timedelta(minutes=30))
    deposit = environment.bank_rail.receive_deposit(
        customer.id, Decimal(5_000), is_settled=False, ussd_reference=ussd_request["reference"]
    )

    with environment.dependencies.begin_write() as uow:
        record_deposit(uow, deposit)
        expire_ussd_request(uow, UUID(ussd_request["id"]))

    assert customer.get_transaction(ussd_request["id"])["status"] == "pending"


def test_charge_carries_email_of_customer(customer, environment):
    customer.post("/v1/ussd-requests", {"bankCode": "058", "amount": "5000"})

    [charge] = environment.bank_rail.ussd_charges.list_values()
    assert charge.email == customer.email


def test_late_repeat_gets_whole_lifetime(environment, customer, ussd_request):
    environment.clock.advance_time(timedelta(minutes=29))

    repeat = request_ussd_code(customer).json()

    assert repeat["id"] != ussd_request["id"]
    assert repeat["details"]["expiresAt"] == "2027-01-08T09:59:00Z"
