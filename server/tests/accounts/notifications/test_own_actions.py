from datetime import timedelta
from functools import partial
from uuid import UUID

import pytest

from canji.accounts.users.service import lock_user
from canji.money.operations.service import release_operation
from tests.support.automation import build_withdrawal, create_schedule
from tests.support.bills import ELECTRICITY, post_bill
from tests.support.investments import request_investment
from tests.support.loans import create_disbursed_loan, request_repayment
from tests.support.naira import request_withdrawal
from tests.support.notifications import list_notifications
from tests.support.trades import execute_swap
from tests.support.transfers import send_transfer


@pytest.fixture
def customer(create_customer):
    return create_customer(kyc_tier=1, NGN="100000", USD="500", BTC="0.01")


def get_latest_notification(customer):
    notification = list_notifications(customer)[0]
    return notification["title"], notification["isRead"]


@pytest.mark.parametrize(
    ("request_payment", "expected_title"),
    [
        (execute_swap, "Swap complete"),
        (request_withdrawal, "Withdrawal paid"),
        (partial(post_bill, bill=ELECTRICITY), "Electricity paid"),
        (request_investment, "You invested $500.00"),
    ],
)
def test_own_completed_payment_is_read(environment, customer, request_payment, expected_title):
    request_payment(customer)

    environment.run_due_jobs()

    assert get_latest_notification(customer) == (expected_title, True)


def test_completion_marks_notice_of_review_read(environment, customer):
    with environment.dependencies.begin_write() as uow:
        lock_user(uow, customer.id).pin_reset_at = uow.now
    withdrawal_id = UUID(request_withdrawal(customer).json()["id"])
    assert get_latest_notification(customer) == ("Payment being reviewed", False)

    with environment.dependencies.begin_write() as uow:
        release_operation(uow, withdrawal_id)
    environment.run_due_jobs()

    assert [item["isRead"] for item in list_notifications(customer)[:3]] == [True, True, False]


def test_own_repayment_is_read(customer):
    request_repayment(customer, create_disbursed_loan(customer), "1000")

    assert get_latest_notification(customer) == ("You repaid ₦1,000.00", True)


def test_reversal_of_own_payment_is_unread(client, environment, customer):
    reference = request_withdrawal(customer).json()["reference"]
    environment.run_due_jobs()

    client.post(f"/dev/payouts/{reference}/reverse").raise_for_status()

    assert get_latest_notification(customer) == ("Withdrawal returned", False)


def test_received_transfer_is_unread(customer, create_customer):
    recipient = create_customer()

    send_transfer(customer, recipient.phone)

    assert get_latest_notification(recipient) == ("Money received", False)


def test_scheduled_payment_is_unread(environment, customer):
    create_schedule(customer, build_withdrawal(customer))

    environment.advance_clock(timedelta(days=1))
    environment.run_due_jobs()

    assert get_latest_notification(customer) == ("Withdrawal paid", False)
