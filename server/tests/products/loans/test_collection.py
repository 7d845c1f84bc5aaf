from datetime import timedelta

import pytest

from tests.support.concurrency import run_in_parallel
from tests.support.loans import create_disbursed_loan, get_loan, request_loan, request_repayment
from tests.support.notifications import list_notifications
from tests.support.responses import count_statuses, get_error
from tests.support.users import deposit_funds, freeze_user


@pytest.fixture
def customer(create_customer):
    return create_customer(kyc_tier=1, NGN="1000")


@pytest.fixture
def loan_id(customer):
    """₦20,400 is due in 14 days, and the wallet holds ₦21,000."""
    return create_disbursed_loan(customer, tenor_days=14)


def get_loan_state(customer, loan_id):
    loan = get_loan(customer, loan_id)
    return loan["status"], loan["outstanding"], customer.get_available("NGN")


@pytest.mark.parametrize(
    ("amount", "expected"),
    [("400.50", ("disbursed", "19999.50", "20599.50")), ("20400", ("repaid", "0.00", "600.00"))],
)
def test_repayment_reduces_outstanding(customer, loan_id, amount, expected):
    request_repayment(customer, loan_id, amount)

    assert get_loan_state(customer, loan_id) == expected


def test_repayment_rejects_more_than_outstanding(customer, loan_id):
    assert get_error(request_repayment(customer, loan_id, "20400.01")) == (422, "above_maximum")


def test_repayment_without_funds_changes_nothing(create_customer):
    customer = create_customer(kyc_tier=1)
    loan_id = create_disbursed_loan(customer)

    assert get_error(request_repayment(customer, loan_id, "20600")) == (422, "insufficient_funds")
    assert get_loan_state(customer, loan_id) == ("disbursed", "20600.00", "20000.00")


def test_repayment_rejects_undisbursed_loan(customer):
    loan_id = request_loan(customer).json()["id"]

    assert get_error(request_repayment(customer, loan_id, "100")) == (409, "state_conflict")


def test_frozen_user_can_repay(customer, loan_id, environment):
    freeze_user(environment, customer.id)

    assert request_repayment(customer, loan_id, "100").status_code == 200


def test_parallel_repayments_never_exceed_outstanding(customer, loan_id):
    responses = run_in_parallel([lambda: request_repayment(customer, loan_id, "7000")] * 3)

    assert count_statuses(responses) == {200: 2, 422: 1}
    assert get_loan_state(customer, loan_id) == ("disbursed", "6400.00", "7000.00")


def test_repayment_list_is_scoped_to_loan(customer, loan_id):
    request_repayment(customer, loan_id, "400")
    request_repayment(customer, loan_id, "20000")
    request_repayment(customer, create_disbursed_loan(customer), "7").raise_for_status()

    repayments = customer.get("/v1/loan-repayments", loanId=loan_id).json()["items"]

    assert [repayment["amount"] for repayment in repayments] == ["20000.00", "400.00"]


@pytest.mark.parametrize(
    ("day_count", "amount", "asset_code", "expected"),
    [
        (13, "5000", "NGN", ("disbursed", "20400.00", "26000.00")),
        (15, "5000", "NGN", ("overdue", "15400.00", "21000.00")),
        (15, "25000", "NGN", ("repaid", "0.00", "25600.00")),
        (15, "50", "USD", ("overdue", "20400.00", "21000.00")),
    ],
)
def test_naira_deposit_repays_overdue_loan_first(
    customer, loan_id, environment, day_count, amount, asset_code, expected
):
    environment.advance_clock(timedelta(days=day_count))

    deposit_funds(customer, asset_code, amount)

    assert get_loan_state(customer, loan_id) == expected


def test_deposit_repays_past_due_loan_before_job_runs(customer, loan_id, environment):
    environment.clock.advance_time(timedelta(days=15))

    deposit_funds(customer, "NGN", "5000")

    assert get_loan(customer, loan_id)["outstanding"] == "15400.00"


def test_parallel_deposits_collect_outstanding_once(customer, loan_id, environment):
    environment.advance_clock(timedelta(days=15))

    run_in_parallel([lambda: deposit_funds(customer, "NGN", "15000")] * 4)

    assert get_loan_state(customer, loan_id) == ("repaid", "0.00", "60600.00")


@pytest.mark.usefixtures("loan_id")
def test_automatic_repayment_notifies_user(customer, environment):
    environment.advance_clock(timedelta(days=15))

    deposit_funds(customer, "NGN", "5000")

    notification = list_notifications(customer)[0]
    assert notification["title"] == "₦5,000.00 you added went to your overdue loan"
    assert notification["body"] == "You still owe ₦15,400.00."
