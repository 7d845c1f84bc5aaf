import pytest
from sqlmodel import select

from canji.money.suspense.models import SuspenseItem
from tests.support.notifications import list_notification_bodies
from tests.support.responses import get_error
from tests.support.staff import create_signed_in_staff
from tests.support.treasury import read_treasury


@pytest.fixture
def customer(client, create_customer):
    """Tether has blacklisted the address of a deposit of 400 USDT."""
    customer = create_customer()
    body = {"userId": str(customer.id), "assetCode": "USDT", "network": "tron", "amount": "400"}
    transaction_hash = client.post("/dev/chain-deposits", json=body).json()["transactionHash"]
    client.post(f"/dev/chain-deposits/{transaction_hash}/freeze").raise_for_status()
    return customer


def test_customer_is_told_why_the_deposit_failed(customer, environment):
    [deposit] = customer.list_transactions()

    assert (deposit["status"], deposit["details"]["isFrozen"]) == ("failed", True)
    assert list_notification_bodies(environment, deposit)[-1] == (
        "Tether has frozen your deposit address, so we can’t add 400 USDT to your wallet. "
        "Don’t use this address again, and contact support."
    )


def test_frozen_address_is_no_longer_given_out(customer):
    response = customer.get("/v1/deposit-addresses/USDT", network="tron")

    assert get_error(response) == (422, "address_frozen")


def test_address_on_another_network_is_still_given_out(customer):
    assert customer.get("/v1/deposit-addresses/USDT", network="bsc").status_code == 200


def test_frozen_coins_are_held_but_not_for_sale(client, customer):
    position = read_treasury(client, "USDT")

    assert [position[name] for name in ("held", "inventory", "discrepancy")] == [
        "3000400.000000",
        "3000000.000000",
        "0.000000",
    ]


@pytest.mark.parametrize(
    ("action", "expected_status"), [("forfeit_suspense", 409), ("refund_suspense", 303)]
)
def test_frozen_coins_can_be_refunded_but_not_kept(
    client, customer, environment, action, expected_status
):
    with environment.dependencies.begin_read() as uow:
        item_id = uow.session.exec(select(SuspenseItem.id)).one()

    response = create_signed_in_staff(client).post_decision("/suspense", action, item_id)

    assert response.status_code == expected_status
