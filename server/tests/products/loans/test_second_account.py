"""One person can verify one account with their BVN and another with their NIN."""

from datetime import timedelta
from functools import partial
from unittest.mock import patch

import pytest

from tests.support.concurrency import run_in_parallel
from tests.support.identity import request_verification
from tests.support.loans import (
    create_disbursed_loan,
    get_eligibility,
    request_loan,
    request_repayment,
)
from tests.support.remittances import PayPalDriver, get_handle
from tests.support.responses import count_statuses, get_error

NIN_CLAIM = {"idType": "nin", "idNumber": "70012345678"}


@pytest.fixture
def bvn_customer(create_customer):
    customer = create_customer(NGN="400")
    request_verification(customer, legalName="Adaeze Chioma Okafor").raise_for_status()
    return customer


@pytest.fixture
def nin_customer(create_customer):
    customer = create_customer()
    request_verification(customer, **NIN_CLAIM).raise_for_status()
    return customer


@pytest.mark.parametrize(
    ("changes", "expected_reason"),
    [
        ({"legalName": "Ọkafọr Adaeze"}, "loan_on_another_account"),
        ({"legalName": "Adaeze Chioma Okafor-Bello"}, "loan_on_another_account"),
        ({"legalName": "Ngozi Chioma Okafor"}, None),
        ({"dateOfBirth": "1994-03-13"}, None),
        ({"idType": "bvn"}, None),
    ],
    ids=["shorter name", "longer name", "twin", "other birth date", "other BVN"],
)
def test_active_loan_blocks_only_probable_same_person(
    bvn_customer, create_customer, changes, expected_reason
):
    create_disbursed_loan(bvn_customer)
    customer = create_customer()
    request_verification(customer, **NIN_CLAIM | changes)

    assert get_eligibility(customer)["ineligibilityReason"] == expected_reason


def test_application_blocks_application_of_other_account(bvn_customer, nin_customer):
    request_loan(nin_customer)

    assert get_error(request_loan(bvn_customer)) == (422, "loan_not_eligible")


def test_concurrent_applications_are_not_both_disbursed(client, bvn_customer, nin_customer):
    # Two users share no lock, so each application can miss the other.
    with patch("canji.products.loans.applications.require_eligibility"):
        loan_ids = [request_loan(user).json()["id"] for user in (bvn_customer, nin_customer)]

    responses = run_in_parallel(
        [partial(client.post, f"/dev/loans/{loan_id}/approve") for loan_id in loan_ids]
    )

    assert count_statuses(responses) == {422: 2}


@pytest.mark.parametrize(("day_count", "expected_reason"), [(13, None), (15, "recently_overdue")])
def test_late_repayment_carries_over_and_limit_increase_does_not(
    bvn_customer, nin_customer, environment, day_count, expected_reason
):
    loan_id = create_disbursed_loan(bvn_customer, tenor_days=14)
    environment.clock.advance_time(timedelta(days=day_count))
    request_repayment(bvn_customer, loan_id, "20400")

    eligibility = get_eligibility(nin_customer)

    assert eligibility["ineligibilityReason"] == expected_reason
    assert eligibility["limitNgn"] == "50000.00"


def test_chargeback_carries_over(client, environment, bvn_customer, nin_customer):
    paypal = PayPalDriver(client, environment)
    paypal.send_event(paypal.send_payment(get_handle(bvn_customer)), "REVERSED")

    assert get_eligibility(nin_customer)["ineligibilityReason"] == "recent_chargeback"
