from datetime import timedelta

import pytest

from tests.support.investments import request_investment
from tests.support.loans import create_disbursed_loan, get_eligibility, request_repayment
from tests.support.notifications import list_notifications
from tests.support.responses import get_error


@pytest.fixture
def customer(create_customer):
    return create_customer(kyc_tier=1, NGN="400", USD="500")


def test_offer_states_due_date_and_ban(customer):
    eligibility = get_eligibility(customer)

    assert (eligibility["terms"][0]["dueDate"], eligibility["ineligibilityDays"]) == (
        "2027-01-22",
        90,
    )


@pytest.mark.parametrize(
    ("time_since_10_am", "expected_body"),
    [
        (timedelta(hours=13, minutes=59, seconds=59), "Your loan is fully repaid."),
        (
            timedelta(hours=14),
            "Your loan is fully repaid. It was late, so you can borrow again in 90 days.",
        ),
    ],
)
def test_loan_is_late_from_midnight_in_lagos(
    customer, environment, time_since_10_am, expected_body
):
    loan_id = create_disbursed_loan(customer, tenor_days=14)
    environment.clock.advance_time(timedelta(days=14) + time_since_10_am)

    request_repayment(customer, loan_id, "20400")

    assert list_notifications(customer)[0]["body"] == expected_body


@pytest.mark.parametrize(
    ("day_count", "expected_error"), [(14, (200, None)), (15, (422, "loan_overdue"))]
)
def test_overdue_borrower_cannot_invest(customer, environment, day_count, expected_error):
    create_disbursed_loan(customer, tenor_days=14)
    environment.advance_clock(timedelta(days=day_count))

    assert get_error(request_investment(customer)) == expected_error
