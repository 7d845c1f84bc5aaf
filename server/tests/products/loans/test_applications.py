from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.concurrency import run_in_parallel
from tests.support.loans import get_eligibility, get_loan, request_loan, request_repayment
from tests.support.responses import count_statuses, get_error


def reject_loan(client, loan_id):
    return client.post(f"/dev/loans/{loan_id}/reject", json={"reason": "The account is too new."})


def test_application_moves_no_money(create_customer):
    customer = create_customer(kyc_tier=1)

    loan = request_loan(customer).json()

    assert (loan["status"], loan["outstanding"], loan["dueAt"]) == ("applied", "0.00", None)
    assert customer.get_available("NGN") == "0.00"


def test_approval_credits_principal_and_starts_tenor(create_customer, client, environment):
    customer = create_customer(kyc_tier=1)
    loan_id = request_loan(customer).json()["id"]
    environment.advance_clock(timedelta(days=2))

    loan = client.post(f"/dev/loans/{loan_id}/approve").json()

    assert (loan["status"], loan["outstanding"]) == ("disbursed", "20600.00")
    assert loan["dueAt"] == "2027-02-09T22:59:59.999999Z"
    assert customer.get_available("NGN") == "20000.00"


@pytest.mark.parametrize(
    ("tenor_days", "expected"),
    [
        (14, ("5101.00", "52.1")),
        (30, ("5151.01", "36.5")),
        (60, ("5201.02", "24.3")),
        (90, ("5251.03", "20.3")),
    ],
)
def test_tenor_sets_flat_interest_rounded_down(create_customer, tenor_days, expected):
    loan = request_loan(create_customer(kyc_tier=1), "5000.99", tenor_days).json()

    assert (loan["totalNgn"], loan["yearlyRatePct"]) == expected


@pytest.mark.parametrize(
    ("principal", "tenor_days", "expected"),
    [
        ("4999.99", 30, (422, "below_minimum")),
        ("5000", 30, (200, None)),
        ("50000", 30, (200, None)),
        ("50000.01", 30, (422, "loan_not_eligible")),
        ("5000.001", 30, (422, "validation_failed")),
        ("5000", 31, (422, "validation_failed")),
    ],
)
def test_application_validates_terms(create_customer, principal, tenor_days, expected):
    assert get_error(request_loan(create_customer(kyc_tier=1), principal, tenor_days)) == expected


def test_parallel_applications_create_one_loan(create_customer):
    customer = create_customer(kyc_tier=1)

    responses = run_in_parallel([lambda: request_loan(customer)] * 2)

    assert {get_error(response) for response in responses} == {
        (200, None),
        (409, "loan_already_active"),
    }


def test_retried_application_returns_same_loan(create_customer):
    customer = create_customer(kyc_tier=1)
    key = uuid4()
    loan_id = request_loan(customer, idempotency_key=key).json()["id"]

    assert request_loan(customer, idempotency_key=key).json()["id"] == loan_id


def test_parallel_approvals_disburse_once(create_customer, client):
    customer = create_customer(kyc_tier=1)
    loan_id = request_loan(customer).json()["id"]

    responses = run_in_parallel([lambda: client.post(f"/dev/loans/{loan_id}/approve")] * 6)

    assert count_statuses(responses) == {200: 1, 409: 5}
    assert customer.get_available("NGN") == "20000.00"


def test_rejection_shows_reason(create_customer, client):
    customer = create_customer(kyc_tier=1)
    loan_id = request_loan(customer).json()["id"]

    reject_loan(client, loan_id)

    assert get_loan(customer, loan_id)["rejectionReason"] == "The account is too new."


def test_rejection_allows_new_application(create_customer, client):
    customer = create_customer(kyc_tier=1)
    loan_id = request_loan(customer).json()["id"]

    reject_loan(client, loan_id)

    assert request_loan(customer).status_code == 200


def test_rejected_application_does_not_raise_limit(create_customer, client):
    customer = create_customer(kyc_tier=1)

    reject_loan(client, request_loan(customer).json()["id"])

    assert get_eligibility(customer)["limitNgn"] == "50000.00"


def test_approved_loan_cannot_be_rejected(create_customer, client):
    loan_id = request_loan(create_customer(kyc_tier=1)).json()["id"]
    client.post(f"/dev/loans/{loan_id}/approve")

    assert get_error(reject_loan(client, loan_id)) == (409, "state_conflict")


def test_simulator_lists_waiting_application(create_customer, client):
    loan_id = request_loan(create_customer(kyc_tier=1)).json()["id"]

    assert f"/dev/loans/{loan_id}/" in client.get("/dev").text


def test_loan_is_hidden_from_another_user(create_customer):
    loan_id = request_loan(create_customer(kyc_tier=1)).json()["id"]
    other_customer = create_customer(NGN="100")

    responses = [
        other_customer.get(f"/v1/loans/{loan_id}"),
        other_customer.get("/v1/loan-repayments", loanId=loan_id),
        request_repayment(other_customer, loan_id, "100"),
    ]

    assert count_statuses(responses) == {404: 3}
