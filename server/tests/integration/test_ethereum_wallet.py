from dataclasses import replace
from decimal import Decimal

import pytest
from eth_account import Account

from canji.core.assets import AssetCode
from canji.integrations.chains.ethereum.wallet import EthereumWallet
from canji.integrations.chains.protocol import DepositState, SendRejectedError, SendState
from canji.integrations.provider import ProviderError

pytestmark = pytest.mark.integration

ETH = AssetCode.ETH
USDT = AssetCode.USDT


@pytest.fixture
def wallet(ethereum_wallet):
    return ethereum_wallet


@pytest.fixture
def deposit_address(wallet):
    return wallet.create_deposit_address(1)


@pytest.fixture
def scan_deposits(wallet, deposit_address):
    return lambda cursor=None: wallet.scanner.scan_deposits(cursor, {deposit_address}.intersection)


@pytest.fixture
def recipient():
    return Account.create().address


def run_sweep(wallet, anvil, asset_code):
    """Finalize each step of the sweep of index 1 and return the steps."""
    steps = []
    while step := wallet.sign_sweep(anvil.get_asset(asset_code), 1):
        wallet.broadcast_transaction(step)
        anvil.mine_until_final()
        steps.append(step)
    return steps


@pytest.mark.parametrize(
    ("asset_code", "amount"), [(ETH, "0.019919999999999999"), (USDT, "25.000001")]
)
def test_deposit_is_pending_until_final(scan_deposits, deposit_address, anvil, asset_code, amount):
    anvil.send_coins(deposit_address, amount, asset_code)
    cursor, reports = None, []

    for _ in range(4):
        anvil.mine_blocks(1)
        scan = scan_deposits(cursor)
        cursor = scan.cursor
        reports += scan.deposits

    assert [(report.state, report.asset_code, report.amount) for report in reports] == [
        (DepositState.PENDING, asset_code, Decimal(amount)),
        (DepositState.FINAL, asset_code, Decimal(amount)),
    ]


@pytest.mark.parametrize(
    ("function_name", "expected_amounts"),
    [("forwardValue", [1]), ("forwardBySelfDestruct", [1]), ("forwardInRevertedCall", [])],
)
def test_scan_follows_eth_sent_by_contract(
    scan_deposits, deposit_address, anvil, function_name, expected_amounts
):
    contract = anvil.deploy_contract("Forwarder")
    anvil.call_contract(contract, function_name, ["address"], [deposit_address], value=hex(10**18))
    anvil.mine_until_final()

    assert [deposit.amount for deposit in scan_deposits().deposits] == expected_amounts


def test_scan_omits_other_tokens_and_zero_transfers(scan_deposits, deposit_address, anvil):
    contract = anvil.deploy_contract("TestToken")
    anvil.call_contract(contract, "transfer", ["address", "uint256"], [deposit_address, 10**9])
    anvil.send_coins(deposit_address, "0", USDT)
    anvil.mine_until_final()

    assert scan_deposits().deposits == []


def test_token_without_a_blacklist_lists_nobody(deposit_address, anvil):
    token = replace(anvil.token, contract=anvil.deploy_contract("Forwarder"))

    assert not anvil.node.is_blacklisted(deposit_address, token)


def test_deposit_key_keeps_its_stored_format(scan_deposits, deposit_address, anvil):
    transaction_hash = anvil.send_coins(deposit_address, "25", USDT)
    anvil.mine_until_final()

    [deposit] = scan_deposits().deposits

    assert deposit.key == f"USDT:{transaction_hash}:{deposit_address}:25000000"


def test_scans_catch_up_on_backlog(scan_deposits, deposit_address, anvil):
    anvil.mine_blocks(63)
    anvil.send_coins(deposit_address, "1", ETH)
    anvil.mine_until_final()

    first_scan = scan_deposits()
    second_scan = scan_deposits(first_scan.cursor)

    assert first_scan.deposits == []
    assert [deposit.state for deposit in second_scan.deposits] == [DepositState.FINAL]


def test_recheck_finalizes_pending_deposit(wallet, scan_deposits, deposit_address, anvil):
    anvil.send_coins(deposit_address, "1", ETH)
    anvil.mine_blocks(1)
    [deposit] = scan_deposits().deposits

    anvil.mine_blocks(1)
    assert wallet.scanner.recheck_deposit(deposit) == replace(deposit, confirmation_count=2)
    anvil.mine_blocks(1)
    assert wallet.scanner.recheck_deposit(deposit).state is DepositState.FINAL


def test_reorganization_replaces_pending_deposit(wallet, scan_deposits, deposit_address, anvil):
    snapshot_id = anvil.call_method("evm_snapshot")
    anvil.send_coins(deposit_address, "9", ETH)
    anvil.mine_blocks(2)
    scan = scan_deposits()

    anvil.call_method("evm_revert", snapshot_id)
    anvil.send_coins(deposit_address, "1", ETH)
    anvil.mine_until_final()

    assert wallet.scanner.recheck_deposit(scan.deposits[0]).state is DepositState.DROPPED
    [deposit] = scan_deposits(scan.cursor).deposits
    assert (deposit.state, deposit.amount) == (DepositState.FINAL, 1)


def test_scan_refuses_node_on_other_chain(ethereum_keys, anvil):
    wallet = EthereumWallet(replace(anvil.node, chain_id=1), ethereum_keys, start_block=0)

    with pytest.raises(ProviderError, match="node has chain_id=31337"):
        wallet.scanner.scan_deposits(None, set)


@pytest.mark.parametrize("asset_code", [ETH, USDT])
def test_repeated_broadcast_pays_once(wallet, recipient, anvil, asset_code):
    send = wallet.sign_send(anvil.build_payment(asset_code, recipient, "0.5"))
    states = [wallet.tracker.query_transaction(send).state]

    for _ in range(3):
        wallet.broadcast_transaction(send)
        wallet.broadcast_transaction(send)
        anvil.mine_blocks(1)
        states.append(wallet.tracker.query_transaction(send).state)

    assert states == ["not_found", "pending", "pending", "confirmed"]
    assert anvil.get_balance(recipient, asset_code) == Decimal("0.5")


def test_sends_in_one_block_take_successive_nonces(wallet, recipient, anvil):
    for amount in ("1", "1", "2"):
        wallet.broadcast_transaction(wallet.sign_send(anvil.build_payment(ETH, recipient, amount)))

    anvil.mine_blocks(1)

    assert anvil.get_balance(recipient, ETH) == 4


def test_unbroadcast_send_blocks_nothing_and_conflicts_at_finality(wallet, recipient, anvil):
    send = wallet.sign_send(anvil.build_payment(ETH, recipient, 1))
    rival = wallet.sign_send(anvil.build_payment(ETH, recipient, 2))
    wallet.broadcast_transaction(rival)
    rival_hashes = [rival.transaction_hash]

    anvil.mine_blocks(2)
    assert anvil.get_balance(recipient, ETH) == 2
    assert wallet.tracker.query_transaction(send, rival_hashes).state is SendState.NOT_FOUND
    anvil.mine_blocks(1)
    assert wallet.tracker.query_transaction(send, rival_hashes).state is SendState.CONFLICTED
    assert wallet.tracker.query_transaction(send).state is SendState.UNDETERMINED


def test_reverted_send_costs_only_its_fee(wallet, hot_wallet_address, anvil):
    contract = anvil.deploy_contract("Forwarder")
    send = wallet.sign_send(anvil.build_payment(ETH, contract, 1))
    anvil.call_contract(contract, "rejectPayments")
    anvil.mine_blocks(1)

    wallet.broadcast_transaction(send)
    anvil.mine_until_final()

    status = wallet.tracker.query_transaction(send)
    assert status.state is SendState.REVERTED
    assert anvil.get_balance(hot_wallet_address, ETH) + status.fee == 5


def test_contract_that_refuses_eth_rejects_send(wallet, anvil):
    with pytest.raises(SendRejectedError):
        wallet.sign_send(anvil.build_payment(ETH, anvil.token.contract, 1))


@pytest.mark.parametrize(("asset_code", "amount"), [(ETH, 5), (USDT, 501)])
def test_underfunded_hot_wallet_leaves_outcome_unknown(
    wallet, recipient, anvil, asset_code, amount
):
    with pytest.raises(ProviderError, match=f"base units of {asset_code}"):
        wallet.sign_send(anvil.build_payment(asset_code, recipient, amount))


def test_eth_sweep_moves_balance_less_fee(wallet, deposit_address, hot_wallet_address, anvil):
    anvil.send_coins(deposit_address, "1", ETH)
    anvil.mine_until_final()

    [_sweep] = run_sweep(wallet, anvil, ETH)

    assert Decimal("5.999") < anvil.get_balance(hot_wallet_address, ETH) < 6


def test_gas_top_up_of_usdt_sweep_is_not_deposit(
    wallet, scan_deposits, deposit_address, hot_wallet_address, anvil
):
    anvil.send_coins(deposit_address, "20", USDT)
    anvil.mine_until_final()

    [_top_up, _sweep] = run_sweep(wallet, anvil, USDT)

    assert anvil.get_balance(hot_wallet_address, USDT) == 520
    assert [deposit.asset_code for deposit in scan_deposits().deposits] == [USDT]


@pytest.mark.parametrize(("asset_code", "amount"), [(ETH, "0.0049"), (USDT, "19.99")])
def test_small_balance_is_not_swept(wallet, deposit_address, anvil, asset_code, amount):
    anvil.send_coins(deposit_address, amount, asset_code)
    anvil.mine_until_final()

    assert wallet.sign_sweep(anvil.get_asset(asset_code), 1) is None
