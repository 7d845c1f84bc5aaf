from datetime import timedelta
from decimal import Decimal

import pytest

from canji.products.loans.terms import calculate_limit
from tests.support.identity import request_verification
from tests.support.loans import (
    create_disbursed_loan,
    get_eligibility,
    request_loan,
    request_repayment,
)
from tests.support.remittances import PayPalDriver, get_handle
from tests.support.responses import get_error
from tests.support.users import delete_account, freeze_user, renew_session


def test_tier_0_user_must_verify_identity(create_customer):
    customer = create_customer()

    assert get_eligibility(customer)["ineligibilityReason"] == "identity_unverified"
    assert get_error(request_loan(customer)) == (422, "loan_not_eligible")


@pytest.mark.parametrize(
    ("kyc_tier", "on_time_count", "expected"),
    [(1, 0, "50000"), (1, 6, "200000"), (1, 7, "200000"), (2, 7, "225000"), (2, 30, "500000")],
)
def test_limit_grows_to_tier_maximum(kyc_tier, on_time_count, expected):
    assert calculate_limit(kyc_tier, on_time_count) == Decimal(expected)


@pytest.mark.parametrize(("day_count", "expected"), [(13, "75000.00"), (15, "50000.00")])
def test_only_on_time_repayment_raises_limit(create_customer, environment, day_count, expected):
    customer = create_customer(kyc_tier=1, NGN="400")
    loan_id = create_disbursed_loan(customer, tenor_days=14)
    environment.clock.advance_time(timedelta(days=day_count))

    request_repayment(customer, loan_id, "20400").raise_for_status()

    assert get_eligibility(customer)["limitNgn"] == expected


@pytest.mark.parametrize(
    ("day_count", "expected"),
    [(89, ("recently_overdue", "2027-04-23T09:00:00Z")), (90, (None, None))],
)
def test_late_repayment_blocks_loans_for_90_days(create_customer, environment, day_count, expected):
    customer = create_customer(kyc_tier=1, NGN="400")
    loan_id = create_disbursed_loan(customer, tenor_days=14)
    environment.advance_clock(timedelta(days=15))
    request_repayment(customer, loan_id, "20400")
    environment.advance_clock(timedelta(days=day_count))
    renew_session(environment, customer)

    eligibility = get_eligibility(customer)

    assert (eligibility["ineligibilityReason"], eligibility["eligibleAt"]) == expected


@pytest.mark.parametrize(("age_days", "expected"), [(89, "recent_chargeback"), (90, None)])
def test_chargeback_blocks_loans_for_90_days(
    client, create_customer, environment, age_days, expected
):
    customer, paypal = create_customer(kyc_tier=1), PayPalDriver(client, environment)
    paypal.send_event(paypal.send_payment(get_handle(customer)), "REVERSED")
    environment.clock.advance_time(timedelta(days=age_days))
    renew_session(environment, customer)

    assert get_eligibility(customer)["ineligibilityReason"] == expected


def test_late_repayment_follows_identity_to_new_account(create_customer, environment):
    former_customer = create_customer(NGN="400")
    request_verification(former_customer)
    loan_id = create_disbursed_loan(former_customer, tenor_days=14)
    environment.advance_clock(timedelta(days=15))
    request_repayment(former_customer, loan_id, "20400")
    delete_account(former_customer)
    customer = create_customer()

    request_verification(customer)

    assert get_eligibility(customer)["ineligibilityReason"] == "recently_overdue"


def test_approval_rechecks_eligibility(create_customer, client, environment):
    customer = create_customer(kyc_tier=1)
    loan_id = request_loan(customer).json()["id"]
    freeze_user(environment, customer.id)

    assert get_error(client.post(f"/dev/loans/{loan_id}/approve")) == (422, "loan_not_eligible")
    assert customer.get_available("NGN") == "0.00"
