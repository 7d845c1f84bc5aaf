"""A frozen customer's payment that was marked submitted, but that the provider does not have."""

from datetime import timedelta
from unittest.mock import patch

import pytest

from canji.integrations.provider import ProviderError
from tests.support.coins import send_coins
from tests.support.naira import list_steps, request_withdrawal
from tests.support.users import freeze_user


def freeze_after_failed_call(environment, customer, provider, method_name):
    with patch.object(provider, method_name, side_effect=ProviderError("connection refused")):
        environment.run_due_jobs()
    freeze_user(environment, customer.id)


@pytest.mark.parametrize(("minutes", "expected_status"), [(59, "pending"), (60, "reversed")])
def test_payout_can_be_rejected_after_one_hour(
    environment, staff, customer, minutes, expected_status
):
    withdrawal = request_withdrawal(customer, "5000").json()
    freeze_after_failed_call(environment, customer, environment.bank_rail, "submit_payout")
    environment.advance_clock(timedelta(minutes=minutes))

    staff.post_decision("/pending", "reject_transaction", withdrawal["id"])

    assert customer.get_transaction(withdrawal["id"])["status"] == expected_status


@pytest.mark.parametrize(
    ("failed_method_name", "expected_status"),
    [("sign_send", "reversed"), ("broadcast_transaction", "pending")],
)
def test_send_can_be_rejected_only_if_unsigned(
    environment, staff, create_customer, failed_method_name, expected_status
):
    customer = create_customer(ETH="1")
    send = send_coins(customer).json()
    freeze_after_failed_call(environment, customer, environment.chain_gateway, failed_method_name)
    environment.advance_clock(timedelta(hours=1))

    staff.post_decision("/pending", "reject_transaction", send["id"])

    assert customer.get_transaction(send["id"])["status"] == expected_status


def test_unrejected_payout_is_paid_after_unfreezing(environment, staff, customer):
    withdrawal = request_withdrawal(customer, "5000").json()
    freeze_after_failed_call(environment, customer, environment.bank_rail, "submit_payout")
    environment.advance_clock(timedelta(hours=1))

    staff.decide_customer(
        "unfreeze_customer", customer, **{f"payment_{withdrawal['id']}": "send_payment"}
    )
    environment.advance_clock(timedelta(minutes=1))

    assert list_steps(customer, withdrawal) == ["created", "submitted", "completed"]
