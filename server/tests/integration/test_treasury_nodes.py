"""Reconciliation against litecoind and Anvil, under the test clock."""

from contextlib import suppress
from dataclasses import replace
from datetime import timedelta
from decimal import Decimal

import pytest

from canji.coins.deposits.service import record_deposit
from canji.core.assets import AssetCode, ChainType, Network
from canji.integrations.chains.rpc_client import RpcError
from canji.money.ledger.totals import load_totals
from dev.treasury import compare_holdings
from tests.integration.harness.ethereum import FINALITY_BLOCK_COUNT
from tests.support.coins import get_deposit_address, send_coins
from tests.support.treasury import (
    LITECOIN_NODE,
    list_differences,
    list_paused_assets,
    open_holdings,
    take_readings,
)

pytestmark = pytest.mark.integration

LITECOIN_CONFIRMATION_COUNT = 6


@pytest.fixture
def customer(create_customer):
    return create_customer(kyc_tier=2)


@pytest.fixture
def litecoin_wallet(request, environment, litecoin, connect_wallets):
    """Holds 1 LTC of the operator's."""
    wallet = litecoin.create_wallet(request.node.name)
    litecoin.send_coins(wallet.create_address(), "1")
    litecoin.mine_blocks(LITECOIN_CONFIRMATION_COUNT)
    environment.dependencies.settings.chain_type = ChainType.REGTEST
    connect_wallets({Network.LITECOIN: wallet.create_adapter()})
    record_differences_as_opening_balances(environment)
    return wallet


@pytest.fixture
def connected_ethereum(environment, anvil, ethereum_wallet, connect_wallets):
    connect_wallets({Network.ETHEREUM: ethereum_wallet}, anvil.token)
    record_differences_as_opening_balances(environment)


def record_differences_as_opening_balances(environment):
    for holding_key, difference in list_differences(environment.dependencies).items():
        open_holdings(environment, holding_key, amount=difference)


def mine_matching_blocks(environment, node, block_count):
    """Assert that nothing differs before or after the jobs see each block."""
    for _ in range(block_count):
        environment.advance_clock(timedelta(minutes=10))
        assert list_differences(environment.dependencies) == {}
        node.mine_blocks(1)
        assert list_differences(environment.dependencies) == {}
    environment.advance_clock(timedelta(minutes=10))


def get_matching_balances(environment):
    """Return what the node holds of each asset, which must equal the ledger without allowance."""
    comparisons = compare_holdings(environment.dependencies)
    balances = {key: item.balance.amount for key, item in comparisons.items() if key.network}
    with environment.dependencies.begin_snapshot() as uow:
        totals = load_totals(uow.session)
    assert balances == {key: -totals[key] for key in balances}
    return {key.asset_code: amount for key, amount in balances.items()}


def deposit_litecoin(environment, litecoin, customer, amount):
    litecoin.send_coins(get_deposit_address(customer, "LTC"), amount)
    mine_matching_blocks(environment, litecoin, LITECOIN_CONFIRMATION_COUNT)


def credit_deposit_again(environment, network, address):
    scan = environment.dependencies.chain_gateway.scan_deposits(network, None, lambda _: [address])
    [deposit] = scan.deposits
    with environment.dependencies.begin_write() as uow:
        record_deposit(uow, replace(deposit, key=f"{deposit.key}:duplicate"))


def test_litecoin_matches_at_every_block_of_a_deposit_and_chained_sends(
    environment, customer, litecoin, litecoin_wallet
):
    deposit_litecoin(environment, litecoin, customer, "10.00000001")

    for amount in ("4", "3.5"):
        recipient = litecoin.external_wallet.create_address()
        send_coins(customer, amount, "LTC", recipient).raise_for_status()
        mine_matching_blocks(environment, litecoin, 1)
    mine_matching_blocks(environment, litecoin, LITECOIN_CONFIRMATION_COUNT)

    assert customer.list_transactions(status="pending") == []
    assert get_matching_balances(environment) == {"LTC": litecoin_wallet.call_method("getbalance")}
    assert list_paused_assets(environment) == []


def test_locked_litecoin_output_is_still_held(environment, litecoin_wallet):
    [output] = litecoin_wallet.call_method("listunspent")

    litecoin_wallet.call_method(
        "lockunspent", False, [{"txid": output["txid"], "vout": output["vout"]}]
    )

    assert get_matching_balances(environment) == {"LTC": 1}


@pytest.mark.usefixtures("litecoin_wallet")
def test_double_litecoin_credit_is_caught_despite_an_equal_unconfirmed_deposit(
    environment, customer, litecoin
):
    address = get_deposit_address(customer, "LTC")
    deposit_litecoin(environment, litecoin, customer, "10")
    credit_deposit_again(environment, Network.LITECOIN, address)
    litecoin.send_coins(address, "10")
    litecoin.mine_blocks(1)

    for _ in range(2):
        environment.advance_clock(timedelta(minutes=5))

    assert customer.get_available("LTC") == "20.00000000"
    assert list_differences(environment.dependencies) == {LITECOIN_NODE: -10}
    assert list_paused_assets(environment) == ["LTC"]


def test_double_litecoin_payment_is_caught_before_it_is_mined(
    environment, customer, litecoin, litecoin_wallet
):
    deposit_litecoin(environment, litecoin, customer, "10")
    recipient = litecoin.external_wallet.create_address()
    send_coins(customer, "2", "LTC", recipient).raise_for_status()
    environment.run_due_jobs()
    litecoin_wallet.call_method("syncwithvalidationinterfacequeue")
    litecoin_wallet.call_method("sendtoaddress", recipient, "2")

    take_readings(environment, 2)

    assert list_differences(environment.dependencies) == {LITECOIN_NODE: -2}
    assert list_paused_assets(environment) == ["LTC"]


@pytest.mark.usefixtures("connected_ethereum")
def test_ethereum_matches_at_every_block_of_deposits_sweeps_and_sends(
    environment, customer, anvil, hot_wallet_address
):
    address = get_deposit_address(customer, "ETH")
    anvil.send_coins(address, "100.000001", AssetCode.USDT)
    anvil.send_coins(address, "1.000000000000000001", AssetCode.ETH)
    mine_matching_blocks(environment, anvil, FINALITY_BLOCK_COUNT * 3)

    for amount, asset_code in (("40", "USDT"), ("0.5", "ETH")):
        send_coins(customer, amount, asset_code, anvil.create_address()).raise_for_status()
    mine_matching_blocks(environment, anvil, FINALITY_BLOCK_COUNT)

    balances = get_matching_balances(environment)
    assert customer.list_transactions(status="pending") == []
    assert (
        balances["USDT"] == anvil.get_balance(hot_wallet_address, "USDT") == Decimal("560.000001")
    )
    assert Decimal("5.499") < balances["ETH"] < Decimal("5.5")
    assert list_paused_assets(environment) == []


@pytest.mark.usefixtures("connected_ethereum")
def test_double_tether_credit_and_unrecorded_ether_payment_are_caught(environment, customer, anvil):
    address, gateway = get_deposit_address(customer, "USDT"), environment.dependencies.chain_gateway
    anvil.send_coins(address, "15", AssetCode.USDT)
    mine_matching_blocks(environment, anvil, FINALITY_BLOCK_COUNT)
    credit_deposit_again(environment, Network.ETHEREUM, address)
    payment = anvil.build_payment("ETH", anvil.create_address(), "0.25")
    gateway.broadcast_transaction(gateway.sign_send(reference="duplicate", payment=payment))
    anvil.mine_until_final()

    take_readings(environment, 2)

    assert set(list_paused_assets(environment)) == {"ETH", "USDT"}


def list_read_networks(environment):
    return {key.network for key in compare_holdings(environment.dependencies) if key.network}


def submit_header_without_block(node):
    tip_hash = node.call_method("getbestblockhash")
    is_verbose = False
    tip_header = bytes.fromhex(node.call_method("getblockheader", tip_hash, is_verbose))
    timestamp = int.from_bytes(tip_header[68:72], "little") + 1
    prefix = tip_header[:4] + bytes.fromhex(tip_hash)[::-1] + bytes(32)
    prefix += timestamp.to_bytes(4, "little") + tip_header[72:76]
    # Half of all nonces meet the regtest target.
    for nonce in range(64):
        with suppress(RpcError):
            return node.call_method("submitheader", (prefix + nonce.to_bytes(4)).hex())
    raise AssertionError("no nonce met the target")


@pytest.mark.usefixtures("connected_ethereum")
def test_ethereum_node_behind_credited_deposit_pauses_nothing(environment, customer, anvil):
    snapshot_id = anvil.call_method("evm_snapshot")
    anvil.send_coins(get_deposit_address(customer, "ETH"), "1", "ETH")
    anvil.mine_until_final()
    environment.advance_clock(timedelta(minutes=1))

    anvil.call_method("evm_revert", snapshot_id)
    take_readings(environment, 2)

    assert Decimal(customer.get_available("ETH")) == 1
    assert (list_read_networks(environment), list_paused_assets(environment)) == (set(), [])


def test_litecoin_node_is_unknown_until_it_has_every_block(environment, litecoin, litecoin_wallet):
    environment.run_due_jobs()
    submit_header_without_block(litecoin_wallet)
    networks_while_behind = list_read_networks(environment)

    litecoin.mine_blocks(2)

    assert (networks_while_behind, list_read_networks(environment)) == (set(), {"litecoin"})
