import pytest

from tests.support.naira import receive_bank_transfer, request_withdrawal, run_payout_job
from tests.support.notifications import list_notification_bodies
from tests.support.responses import get_error


@pytest.mark.parametrize(
    ("narration", "expected"), [(" School\nfees\u202e", "School fees"), (" ", None), (None, None)]
)
def test_narration_reaches_receipt_and_bank(environment, create_customer, narration, expected):
    withdrawal = request_withdrawal(create_customer(NGN="50000"), narration=narration).json()

    run_payout_job(environment)

    [payout] = environment.bank_rail.payouts.list_values()
    assert (withdrawal["details"]["narration"], payout.narration) == (expected, expected)


def test_narration_of_101_characters_is_rejected(create_customer):
    response = request_withdrawal(create_customer(NGN="50000"), narration="a" * 101)

    assert get_error(response) == (422, "validation_failed")


def test_deposit_names_sender_without_direction_overrides(environment, create_customer):
    deposit = receive_bank_transfer(
        create_customer(), senderName="\u202eMusa Bello", narration="Two bags\u202e of rice"
    )

    assert deposit["details"]["narration"] == "Two bags of rice"
    assert list_notification_bodies(environment, deposit) == [
        "₦4,500.00 from Musa Bello was added to your Naira balance."
    ]
