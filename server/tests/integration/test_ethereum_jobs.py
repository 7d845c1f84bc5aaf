"""The send and sweep jobs on a real node, under the test clock."""

from datetime import timedelta
from decimal import Decimal

import pytest
from eth_account import Account
from sqlmodel import select

from canji.coins.deposits.models import Sweep
from canji.core.assets import AssetCode, Network
from canji.integrations.provider import ProviderError
from canji.money.ledger.models import LedgerAccount
from tests.support.coins import get_deposit_address, send_coins
from tests.support.ledger import list_platform_entries

pytestmark = pytest.mark.integration


@pytest.fixture
def connect_node(connect_wallets, ethereum_wallet, anvil):
    return lambda: connect_wallets({Network.ETHEREUM: ethereum_wallet}, anvil.token)


@pytest.fixture
def finalize_and_run_jobs(environment, anvil):
    def run_rounds(round_count):
        for _ in range(round_count):
            anvil.mine_until_final()
            environment.advance_clock(timedelta(hours=1))

    return run_rounds


def raise_provider_error(_transaction):
    raise ProviderError("node is unreachable")


def list_network_fees(environment):
    entries = list_platform_entries(environment, LedgerAccount.NETWORK_FEES)
    return [-Decimal(entry.removesuffix(" ETH")) for entry in entries]


def test_sweep_moves_both_assets_and_posts_exact_fees(
    environment, create_customer, connect_node, finalize_and_run_jobs, anvil, hot_wallet_address
):
    customer = create_customer()
    connect_node()
    address = get_deposit_address(customer, "USDT")

    anvil.send_coins(address, "100", AssetCode.USDT)
    finalize_and_run_jobs(1)
    anvil.send_coins(address, "1", AssetCode.ETH)
    finalize_and_run_jobs(3)

    fees = list_network_fees(environment)
    remainder = anvil.get_balance(address, AssetCode.ETH)
    assert len(fees) == 3
    assert anvil.get_balance(hot_wallet_address, AssetCode.USDT) == 600
    assert anvil.get_balance(hot_wallet_address, AssetCode.ETH) + remainder + sum(fees) == 6
    assert customer.get_available("ETH") == "1.000000000000000000"
    with environment.dependencies.begin_read() as uow:
        assert uow.session.exec(select(Sweep)).all() == []


@pytest.mark.parametrize("is_blacklisted", [True, False], ids=["blacklisted", "paused"])
def test_token_that_cannot_be_swept_does_not_block_ether(
    create_customer, connect_node, finalize_and_run_jobs, anvil, is_blacklisted
):
    customer = create_customer()
    connect_node()
    address = get_deposit_address(customer, "USDT")
    anvil.send_coins(address, "100", AssetCode.USDT)
    anvil.send_coins(address, "1", AssetCode.ETH)
    if is_blacklisted:
        anvil.blacklist_address(address)
    anvil.set_token_paused(not is_blacklisted)

    finalize_and_run_jobs(2)
    anvil.set_token_paused(False)

    assert anvil.get_balance(address, AssetCode.ETH) < Decimal("0.001")


def test_sweep_is_broadcast_again_after_failed_broadcast(
    create_customer, connect_node, finalize_and_run_jobs, anvil, ethereum_wallet, monkeypatch
):
    customer = create_customer()
    connect_node()
    address = get_deposit_address(customer, "ETH")
    anvil.send_coins(address, "1", AssetCode.ETH)
    with monkeypatch.context() as patch:
        patch.setattr(ethereum_wallet, "broadcast_transaction", raise_provider_error)
        finalize_and_run_jobs(1)

    finalize_and_run_jobs(2)

    assert anvil.get_balance(address, AssetCode.ETH) < Decimal("0.001")


@pytest.mark.parametrize(("second_amount", "expected_total"), [("0.1", "0.2"), ("0.2", "0.3")])
def test_sends_signed_with_same_nonce_are_each_paid_once(
    environment,
    create_customer,
    connect_node,
    finalize_and_run_jobs,
    anvil,
    ethereum_wallet,
    monkeypatch,
    second_amount,
    expected_total,
):
    customer = create_customer(ETH="1")
    recipient = Account.create().address
    connect_node()
    for amount in ("0.1", second_amount):
        send_coins(customer, amount, "ETH", recipient).raise_for_status()
    with monkeypatch.context() as patch:
        patch.setattr(ethereum_wallet, "broadcast_transaction", raise_provider_error)
        environment.run_due_jobs()

    finalize_and_run_jobs(3)

    assert anvil.get_balance(recipient, AssetCode.ETH) == Decimal(expected_total)
    assert [send["status"] for send in customer.list_transactions(type="send")] == ["completed"] * 2


def test_underpriced_sends_are_cancelled_and_each_paid_once(
    environment, create_customer, connect_node, anvil, hot_wallet_address
):
    customer = create_customer(ETH="1")
    recipient = Account.create().address
    connect_node()
    anvil.set_base_fee(10)
    for amount in ("0.1", "0.2"):
        send_coins(customer, amount, "ETH", recipient).raise_for_status()
    environment.run_due_jobs()

    for _ in range(8):
        anvil.set_base_fee(100)
        environment.advance_clock(timedelta(minutes=1))

    fees = list_network_fees(environment)
    assert anvil.get_balance(recipient, AssetCode.ETH) == Decimal("0.3")
    assert [send["status"] for send in customer.list_transactions(type="send")] == ["completed"] * 2
    assert len(fees) == 4
    assert anvil.get_balance(hot_wallet_address, AssetCode.ETH) + sum(fees) == Decimal("4.7")


def test_underpriced_gas_top_up_is_cancelled_and_repeated(
    environment, create_customer, connect_node, finalize_and_run_jobs, anvil, hot_wallet_address
):
    customer = create_customer()
    connect_node()
    address = get_deposit_address(customer, "USDT")
    anvil.set_base_fee(10)
    anvil.send_coins(address, "100", AssetCode.USDT)
    finalize_and_run_jobs(1)

    for _ in range(11):
        anvil.set_base_fee(100)
        environment.advance_clock(timedelta(minutes=10))

    fees = list_network_fees(environment)
    remainder = anvil.get_balance(address, AssetCode.ETH)
    assert anvil.get_balance(hot_wallet_address, AssetCode.USDT) == 600
    assert anvil.get_balance(hot_wallet_address, AssetCode.ETH) + remainder + sum(fees) == 5
