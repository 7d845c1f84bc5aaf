import pytest

from tests.support.concurrency import run_in_parallel
from tests.support.loans import create_disbursed_loan, get_loan, request_loan
from tests.support.responses import count_statuses, get_error


@pytest.fixture
def customer(create_customer):
    return create_customer(kyc_tier=1)


def cancel_loan(customer, loan_id):
    return customer.request("POST", f"/v1/loans/{loan_id}/cancel")


def test_cancellation_allows_new_application(customer):
    cancel_loan(customer, request_loan(customer).json()["id"])

    assert request_loan(customer).json()["status"] == "applied"


def test_repeated_cancellation_succeeds(customer):
    loan_id = request_loan(customer).json()["id"]
    cancel_loan(customer, loan_id)

    assert cancel_loan(customer, loan_id).json()["status"] == "cancelled"


def test_disbursed_loan_cannot_be_cancelled(customer):
    response = cancel_loan(customer, create_disbursed_loan(customer))

    assert get_error(response) == (409, "state_conflict")


def test_parallel_approval_and_cancellation_have_one_winner(client, customer):
    loan_id = request_loan(customer).json()["id"]

    responses = run_in_parallel(
        [
            lambda: cancel_loan(customer, loan_id),
            lambda: client.post(f"/dev/loans/{loan_id}/approve"),
        ]
    )

    assert count_statuses(responses) == {200: 1, 409: 1}
    outcome = (get_loan(customer, loan_id)["status"], customer.get_available("NGN"))
    assert outcome in {("cancelled", "0.00"), ("disbursed", "20000.00")}
