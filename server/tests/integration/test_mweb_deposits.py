"""Litecoin lists a payment from an MWEB balance twice."""

from dataclasses import replace
from uuid import uuid4

import pytest

from canji.coins.deposits.jobs import scan_deposits
from canji.coins.deposits.service import record_deposit
from canji.core.assets import Network
from tests.support.coins import get_deposit_address

pytestmark = pytest.mark.integration


@pytest.fixture(scope="module")
def mweb_wallet(litecoin):
    return litecoin.create_mweb_wallet()


@pytest.fixture
def wallet(litecoin, mweb_wallet, connect_wallets):
    wallet = litecoin.create_wallet(uuid4().hex).create_adapter()
    connect_wallets({Network.LITECOIN: wallet})
    return wallet


@pytest.fixture
def customer(create_customer, wallet):
    return create_customer()


@pytest.fixture
def peg_out_txid(customer, litecoin, mweb_wallet):
    """A payment of 10 LTC to customer, with one confirmation."""
    txid = mweb_wallet.call_method("sendtoaddress", get_deposit_address(customer, "LTC"), "10")
    litecoin.mine_blocks(1)
    return txid


def scan_each_block(environment, litecoin):
    for _ in range(8):
        scan_deposits(environment.dependencies, Network.LITECOIN)
        litecoin.mine_blocks(1)


def test_peg_out_is_credited_once(environment, customer, litecoin, peg_out_txid):
    scan_each_block(environment, litecoin)

    assert [deposit["status"] for deposit in customer.list_transactions()] == ["completed"]
    assert customer.get_available("LTC") == "10.00000000"


def test_stored_pending_entry_without_an_output_is_not_credited(
    environment, customer, wallet, litecoin, peg_out_txid
):
    [output] = wallet.scanner.scan_deposits(None, set).deposits
    with environment.dependencies.begin_write() as uow:
        record_deposit(
            uow, replace(output, key=f"LTC:{peg_out_txid}:None", transaction_hash=peg_out_txid)
        )

    scan_each_block(environment, litecoin)

    assert [deposit["status"] for deposit in customer.list_transactions()] == [
        "completed",
        "failed",
    ]
    assert customer.get_available("LTC") == "10.00000000"
