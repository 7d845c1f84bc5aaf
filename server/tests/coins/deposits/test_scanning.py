from decimal import Decimal
from functools import partial

import pytest
from sqlmodel import select

from canji.coins.deposits.jobs import scan_deposits
from canji.core.assets import AssetCode, Network
from canji.money.suspense.models import SuspenseItem
from tests.support.coins import BITCOIN_ADDRESS, get_deposit_address
from tests.support.concurrency import run_in_parallel
from tests.support.notifications import list_notification_bodies
from tests.support.users import mark_user_deleted


@pytest.fixture
def deposit_path(client, customer):
    """The dev route of an unconfirmed deposit of 0.01 BTC to customer."""
    body = {"userId": str(customer.id), "assetCode": "BTC", "amount": "0.01"}
    transaction_hash = client.post("/dev/chain-deposits", json=body).json()["transactionHash"]
    return f"/dev/chain-deposits/{transaction_hash}"


def set_confirmations(client, deposit_path, confirmation_count):
    body = {"confirmationCount": confirmation_count}
    client.put(f"{deposit_path}/confirmations", json=body).raise_for_status()


def mine_unscanned_deposit(environment, address, amount="0.01"):
    gateway = environment.chain_gateway
    gateway.mine_deposit(
        gateway.create_deposit(AssetCode.BTC, Network.BITCOIN, address, Decimal(amount)), 3
    )


def list_statuses(customer):
    return [transaction["status"] for transaction in customer.list_transactions()]


def test_deposit_is_pending_until_last_confirmation(client, customer, deposit_path):
    set_confirmations(client, deposit_path, 2)

    [transaction] = customer.list_transactions()
    assert transaction["status"] == "pending"
    assert transaction["details"]["confirmationCount"] == 2
    assert transaction["details"]["requiredConfirmationCount"] == 3
    assert customer.get_available("BTC") == "0.00000000"


def test_last_confirmation_credits_deposit(client, customer, deposit_path, environment):
    set_confirmations(client, deposit_path, 2)
    set_confirmations(client, deposit_path, 3)

    [transaction] = customer.list_transactions(status="completed")
    assert customer.get_available("BTC") == "0.01000000"
    assert list_notification_bodies(environment, transaction) == [
        "We’ll add 0.01 BTC once the network confirms it.",
        "0.01 BTC is now in your wallet.",
    ]


def test_parallel_scans_credit_once(customer, environment):
    mine_unscanned_deposit(environment, get_deposit_address(customer))

    run_in_parallel([partial(scan_deposits, environment.dependencies, Network.BITCOIN)] * 4)

    assert list_statuses(customer) == ["completed"]
    assert customer.get_available("BTC") == "0.01000000"


def test_dropped_deposit_fails_without_credit(client, customer, deposit_path):
    client.post(f"{deposit_path}/drop")

    assert list_statuses(customer) == ["failed"]
    assert customer.get_available("BTC") == "0.00000000"


def test_dropped_deposit_is_credited_if_mined_again(client, customer, deposit_path):
    client.post(f"{deposit_path}/drop")

    set_confirmations(client, deposit_path, 3)

    assert list_statuses(customer) == ["completed", "failed"]
    assert customer.get_available("BTC") == "0.01000000"


def test_node_outage_leaves_deposit_pending(client, customer, deposit_path):
    client.put("/dev/rails/chains", json={"mode": "timeout"})

    set_confirmations(client, deposit_path, 3)

    assert list_statuses(customer) == ["pending"]


def test_next_scan_retries_deposit_that_was_not_recorded(customer, environment, monkeypatch):
    def raise_database_error(uow, report):
        raise ConnectionError("database is unavailable")

    mine_unscanned_deposit(environment, get_deposit_address(customer))
    with monkeypatch.context() as patch:
        patch.setattr("canji.coins.deposits.scanner.record_deposit", raise_database_error)
        scan_deposits(environment.dependencies, Network.BITCOIN)

    scan_deposits(environment.dependencies, Network.BITCOIN)

    assert customer.get_available("BTC") == "0.01000000"


def test_unrecordable_deposit_does_not_stop_later_ones(customer, environment):
    mine_unscanned_deposit(environment, get_deposit_address(customer), "0.000000001")
    mine_unscanned_deposit(environment, get_deposit_address(customer))

    scan_deposits(environment.dependencies, Network.BITCOIN)

    assert customer.get_available("BTC") == "0.01000000"


def test_scan_ignores_zero_amounts_and_unknown_addresses(customer, environment):
    mine_unscanned_deposit(environment, get_deposit_address(customer), "0")
    mine_unscanned_deposit(environment, BITCOIN_ADDRESS)

    scan_deposits(environment.dependencies, Network.BITCOIN)

    assert list_statuses(customer) == []


def test_deposit_after_deletion_goes_to_suspense(customer, environment):
    mine_unscanned_deposit(environment, get_deposit_address(customer))
    mark_user_deleted(environment, customer)

    scan_deposits(environment.dependencies, Network.BITCOIN)

    with environment.dependencies.begin_read() as uow:
        item = uow.session.exec(select(SuspenseItem)).one()
    assert (item.reason, item.amount) == ("credit_after_deletion", Decimal("0.01"))


@pytest.mark.parametrize("mode", ["pending", "fail", "timeout"])
def test_dev_deposit_is_credited_in_every_rail_mode(client, create_customer, mode):
    client.put("/dev/rails/chains", json={"mode": mode})

    assert create_customer(USDT="25").get_available("USDT") == "25.000000"


def test_simulator_offers_to_drop_unconfirmed_deposit(client, deposit_path):
    assert f"{deposit_path}/drop" in client.get("/dev").text
