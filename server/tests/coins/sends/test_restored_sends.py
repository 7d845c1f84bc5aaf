from datetime import timedelta
from decimal import Decimal
from unittest.mock import Mock

import pytest
from typer.testing import CliRunner

from canji.core.assets import AssetCode, Network
from canji.core.networks import ASSET_NETWORKS
from canji.integrations.chains.protocol import ChainPayment, SendState, SendStatus
from canji.production.commands import database_app
from tests.support.coins import ETHEREUM_ADDRESS, send_coins
from tests.support.ledger import list_platform_entries
from tests.support.staff import approve_latest_request

HASH_DIGITS = "ab" * 32


@pytest.fixture
def customer(create_customer):
    return create_customer(ETH="2")


def hold_sends(database_url):
    result = CliRunner().invoke(database_app, ["hold-sends"], env={"DATABASE_URL": database_url})
    assert result.exit_code == 0


@pytest.fixture
def unsigned_send_id(customer, database_url):
    send_id = send_coins(customer).json()["id"]
    hold_sends(database_url)
    return send_id


@pytest.fixture
def signed_send_id(client, customer, environment, database_url):
    client.put("/dev/rails/chains", json={"mode": "timeout"})
    send_id = send_coins(customer).json()["id"]
    environment.run_due_jobs()
    client.put("/dev/rails/chains", json={"mode": "succeed"})
    hold_sends(database_url)
    return send_id


def record_payment(staff, send_id, transaction_hash=HASH_DIGITS):
    return staff.post_decision(
        "/flagged", "record_restored_payment", send_id, transaction_hash=transaction_hash
    )


def pay_after_backup(environment, amount="0.5"):
    """Make a payment of which the restored database has no record, and return its hash."""
    asset = ASSET_NETWORKS[AssetCode.ETH, Network.ETHEREUM]
    payment = ChainPayment(asset, ETHEREUM_ADDRESS, Decimal(amount))
    signed = environment.chain_gateway.sign_send(reference="lost", payment=payment)
    environment.chain_gateway.broadcast_transaction(signed)
    return signed.transaction_hash


def test_recorded_payment_completes_without_broadcast(
    staff, customer, environment, unsigned_send_id
):
    transaction_hash = pay_after_backup(environment)

    record_payment(staff, unsigned_send_id, f" {transaction_hash[2:].upper()} ")
    environment.run_due_jobs()

    send = customer.get_transaction(unsigned_send_id)
    assert (send["status"], send["externalRef"]) == ("completed", transaction_hash)
    assert [item.reference for item in environment.rails["chains"].list_operations()] == ["lost"]
    assert list_platform_entries(environment, "network_fees") == ["-0.000042 ETH"]


def test_hash_of_another_amount_is_not_recorded(staff, customer, environment, unsigned_send_id):
    response = record_payment(staff, unsigned_send_id, pay_after_backup(environment, "0.4"))

    assert "The node has no final transaction with this hash" in response.text
    assert customer.get_transaction(unsigned_send_id)["status"] == "pending"


def test_hash_of_an_equal_completed_send_is_not_recorded(
    staff, customer, environment, database_url
):
    completed_id = send_coins(customer).json()["id"]
    environment.run_due_jobs()
    held_id = send_coins(customer).json()["id"]
    hold_sends(database_url)

    response = record_payment(staff, held_id, customer.get_transaction(completed_id)["externalRef"])

    assert "This hash has already paid another send." in response.text


def test_hash_is_not_recorded_while_node_is_silent(
    staff, client, customer, environment, unsigned_send_id
):
    transaction_hash = pay_after_backup(environment)
    client.put("/dev/rails/chains", json={"mode": "timeout"})

    assert record_payment(staff, unsigned_send_id, transaction_hash).status_code == 503
    assert customer.get_transaction(unsigned_send_id)["status"] == "pending"


@pytest.mark.parametrize("transaction_hash", ["", "0xabc"])
def test_recording_payment_requires_whole_hash(staff, unsigned_send_id, transaction_hash):
    response = record_payment(staff, unsigned_send_id, transaction_hash)

    assert 'name="transaction_hash" aria-invalid="true"' in response.text


def test_send_under_risk_hold_cannot_be_recorded_as_paid(staff, customer):
    send_id = send_coins(customer, "2").json()["id"]

    assert record_payment(staff, send_id).status_code == 409


@pytest.mark.parametrize("send_fixture", ["unsigned_send_id", "signed_send_id"])
def test_released_send_completes(request, staff, customer, environment, send_fixture):
    send_id = request.getfixturevalue(send_fixture)

    staff.post_decision("/flagged", "release_transaction", send_id)
    approve_latest_request(staff.browser)
    environment.run_due_jobs()

    assert customer.get_transaction(send_id)["status"] == "completed"


def test_conflicted_send_is_not_signed_again_while_held(customer, environment, signed_send_id):
    signed_hash = customer.get_transaction(signed_send_id)["externalRef"]
    conflict = SendStatus(SendState.CONFLICTED)
    environment.chain_gateway.query_transaction = Mock(return_value=conflict)

    environment.advance_clock(timedelta(hours=1))

    assert customer.get_transaction(signed_send_id)["externalRef"] == signed_hash


def test_signed_send_cannot_be_rejected_while_held(staff, signed_send_id):
    assert staff.post_decision("/flagged", "reject_transaction", signed_send_id).status_code == 409


def test_released_signed_send_is_with_its_provider(staff, signed_send_id):
    staff.post_decision("/flagged", "release_transaction", signed_send_id)
    approve_latest_request(staff.browser)

    assert staff.post_decision("/pending", "requery_operation", signed_send_id).status_code == 303


def test_completed_send_is_not_held(customer, environment, database_url):
    send_id = send_coins(customer).json()["id"]
    environment.run_due_jobs()

    hold_sends(database_url)

    assert customer.get_transaction(send_id)["latestStep"] == "completed"
