from datetime import timedelta

import pytest

from canji.products.loans.jobs import process_due_loans
from tests.support.concurrency import run_in_parallel
from tests.support.loans import create_disbursed_loan, request_repayment
from tests.support.notifications import list_notifications

NOTICE_TITLES = ("Your loan is due soon", "Your loan is overdue")


def list_loan_notices(customer):
    notifications = list_notifications(customer)
    return [notice for notice in reversed(notifications) if notice["title"] in NOTICE_TITLES]


def test_reminders_precede_overdue_notice_by_3_days_and_1_day(create_customer, environment):
    customer = create_customer(kyc_tier=1)
    create_disbursed_loan(customer, tenor_days=14)

    for _ in range(16):
        environment.advance_clock(timedelta(days=1))

    assert [(notice["createdAt"], notice["title"]) for notice in list_loan_notices(customer)] == [
        ("2027-01-19T09:00:00Z", "Your loan is due soon"),
        ("2027-01-21T09:00:00Z", "Your loan is due soon"),
        ("2027-01-23T09:00:00Z", "Your loan is overdue"),
    ]


@pytest.mark.parametrize(
    ("day_count", "expected"),
    [
        (13, "Pay ₦20,400.00 by 11:59 pm on 22 January."),
        (20, "You owe ₦20,400.00. Bank and USSD deposits go to the loan until it’s repaid."),
    ],
)
def test_parallel_jobs_after_downtime_send_one_notice(
    create_customer, environment, day_count, expected
):
    customer = create_customer(kyc_tier=1)
    create_disbursed_loan(customer, tenor_days=14)
    environment.clock.advance_time(timedelta(days=day_count))

    run_in_parallel([lambda: process_due_loans(environment.dependencies)] * 4)

    assert [notice["body"] for notice in list_loan_notices(customer)] == [expected]


def test_repaid_loan_gets_no_notice(create_customer, environment):
    customer = create_customer(kyc_tier=1, NGN="400")
    request_repayment(customer, create_disbursed_loan(customer, tenor_days=14), "20400")

    environment.advance_clock(timedelta(days=20))

    assert list_loan_notices(customer) == []
