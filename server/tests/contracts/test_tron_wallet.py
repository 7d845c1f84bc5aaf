"""The Tron adapter against the fake java-tron node."""

from dataclasses import replace
from decimal import Decimal

import pytest

from canji.core.assets import ChainType
from canji.core.tron_addresses import decode_key_hash
from canji.integrations.chains.keys import HOT_WALLET_PATH
from canji.integrations.chains.protocol import (
    ChainPayment,
    SendRejectedError,
    SendState,
    SendStatus,
)
from canji.integrations.chains.tron.keys import TronKeys
from canji.integrations.chains.tron.wallet import TronWallet
from canji.integrations.provider import ProviderError
from tests.integration.harness.tron import TRON_USDT, run_tron_node

# A transaction is valid for 40 blocks, and the last of them is solidified 18 blocks later.
EXPIRY_PROOF_BLOCK_COUNT = 58
ERROR_REPLY = {"Error": "internal server error"}
LITE_NODE_REPLY = "this API is closed because this node is a lite fullnode"


@pytest.fixture(scope="module")
def shared_node():
    with run_tron_node() as node:
        yield node


@pytest.fixture
def tron(shared_node):
    shared_node.reply_overrides.clear()
    shared_node.set_token_paused(False)
    return shared_node


@pytest.fixture
def keys(tmp_path):
    return TronKeys.create_key_file(tmp_path / "tron.key")


@pytest.fixture
def hot_wallet_address(tron, keys):
    """Holds 500 USDT and 100 TRX."""
    address = keys.derive_address(HOT_WALLET_PATH)
    tron.send_coins(address, "500", "USDT")
    tron.send_coins(address, "100", "TRX")
    tron.mine_until_final()
    return address


@pytest.fixture
def wallet(tron, keys, hot_wallet_address):
    return tron.create_wallet(keys)


@pytest.fixture
def deposit_address(wallet):
    return wallet.create_deposit_address(1)


@pytest.fixture
def payment(tron):
    return ChainPayment(TRON_USDT, tron.create_address(), Decimal(25))


@pytest.fixture
def send(wallet, payment):
    return wallet.sign_send(payment)


def get_state(wallet, transaction):
    return wallet.tracker.query_transaction(transaction).state


def test_deposit_is_reported_once_solidified(tron, wallet, deposit_address):
    tron.send_coins(deposit_address, "25.000001", "USDT")
    cursor, reports = None, []

    for block_count in (18, 1, 1):
        tron.chain.produce_blocks(block_count)
        scan = wallet.scanner.scan_deposits(cursor, set)
        cursor = scan.cursor
        reports.append([(deposit.state, str(deposit.amount)) for deposit in scan.deposits])

    assert reports == [[], [("final", "25.000001")], []]


def test_scan_omits_other_tokens_and_zero_transfers(tron, wallet, deposit_address):
    tron.chain.pay_token([(decode_key_hash(deposit_address), 10**9)], contract=b"\x01" * 20)
    tron.send_coins(deposit_address, "0", "USDT")
    tron.mine_until_final()

    assert wallet.scanner.scan_deposits(None, set).deposits == []


@pytest.mark.parametrize(
    ("method", "reply"),
    [
        ("gettransactioninfobyblocknum", []),
        ("gettransactioninfobyblocknum", {}),
        ("gettransactioninfobyblocknum", ERROR_REPLY),
        ("gettransactioninfobyblocknum", LITE_NODE_REPLY),
        ("getblock", {}),
        ("triggerconstantcontract", {"result": {"code": "CONTRACT_VALIDATE_ERROR"}}),
    ],
)
def test_incomplete_reply_gives_no_cursor(tron, wallet, deposit_address, method, reply):
    tron.send_coins(deposit_address, "25", "USDT")
    tron.mine_until_final()
    tron.reply_overrides[method] = reply

    with pytest.raises(ProviderError):
        wallet.scanner.scan_deposits(None, set)


@pytest.mark.parametrize(
    ("changes", "expected_message"),
    [
        ({"chain_type": ChainType.TEST}, "node has genesis_id"),
        ({"token": replace(TRON_USDT, decimals=18)}, "has decimals=6, expected 18"),
    ],
)
def test_scan_refuses_other_chain_or_token(tron, keys, changes, expected_message):
    wallet = TronWallet(replace(tron.node, **changes), keys, start_block=0)

    with pytest.raises(ProviderError, match=expected_message):
        wallet.scanner.scan_deposits(None, set)


def test_repeated_broadcast_pays_once(tron, wallet, send, payment):
    states = [get_state(wallet, send)]

    for block_count in (0, 18, 1):
        wallet.broadcast_transaction(send)
        tron.chain.produce_blocks(block_count)
        states.append(get_state(wallet, send))

    assert states == ["not_found", "pending", "pending", "confirmed"]
    assert tron.get_balance(payment.address, "USDT") == 25


def test_transfer_that_returns_false_is_confirmed_by_its_log(tron, wallet, send):
    wallet.broadcast_transaction(send)
    tron.mine_until_final()

    assert tron.chain.blocks[-19].receipts[send.transaction_hash]["contractResult"] == ["0" * 64]
    assert wallet.tracker.query_transaction(send) == SendStatus(
        SendState.CONFIRMED, Decimal("13.3735")
    )


def test_fee_limit_covers_rented_energy_and_an_emptied_recipient(
    tron, wallet, hot_wallet_address, payment
):
    state = tron.chain.state
    state.rented_energy[decode_key_hash(hot_wallet_address)] = 65_000
    state.token_balances[decode_key_hash(payment.address)] = 1
    send = wallet.sign_send(payment)
    state.token_balances[decode_key_hash(payment.address)] = 0

    wallet.broadcast_transaction(send)
    tron.mine_until_final()

    assert wallet.tracker.query_transaction(send) == SendStatus(
        SendState.CONFIRMED, Decimal("6.8735")
    )


def test_transfer_that_runs_out_of_energy_is_reverted_and_charged(
    tron, wallet, hot_wallet_address, send
):
    tron.chain.state.sun_balances[decode_key_hash(hot_wallet_address)] = 2_000_000

    wallet.broadcast_transaction(send)
    tron.mine_until_final()

    assert wallet.tracker.query_transaction(send) == SendStatus(SendState.REVERTED, Decimal(2))


def test_unmined_send_conflicts_only_once_its_expiration_is_solidified(tron, wallet, send):
    tron.chain.produce_blocks(EXPIRY_PROOF_BLOCK_COUNT - 1)
    assert get_state(wallet, send) is SendState.NOT_FOUND
    tron.chain.produce_blocks(1)
    assert get_state(wallet, send) is SendState.CONFLICTED


@pytest.mark.parametrize("delay_block_count", [0, 39])
def test_mined_send_without_a_receipt_is_undetermined(tron, wallet, send, delay_block_count):
    tron.chain.produce_blocks(delay_block_count)
    wallet.broadcast_transaction(send)
    # Producers miss two of every three slots.
    tron.chain.produce_blocks(200, interval_ms=9_000)

    tron.reply_overrides["gettransactioninfobyid"] = {}

    assert get_state(wallet, send) is SendState.UNDETERMINED


@pytest.mark.parametrize("reply", [ERROR_REPLY, LITE_NODE_REPLY])
def test_failed_lookup_does_not_prove_expiry(tron, wallet, send, reply):
    tron.chain.produce_blocks(EXPIRY_PROOF_BLOCK_COUNT)
    tron.reply_overrides["gettransactioninfobyid"] = reply

    with pytest.raises(ProviderError):
        get_state(wallet, send)


def test_expiration_error_can_be_for_a_mined_send(tron, wallet, send):
    wallet.broadcast_transaction(send)
    tron.chain.produce_blocks(EXPIRY_PROOF_BLOCK_COUNT)

    with pytest.raises(ProviderError, match="TRANSACTION_EXPIRATION_ERROR"):
        wallet.broadcast_transaction(send)
    assert get_state(wallet, send) is SendState.CONFIRMED


@pytest.mark.parametrize(("asset_code", "change"), [("USDT", "-476"), ("TRX", "-70")])
def test_underfunded_hot_wallet_signs_nothing(
    tron, wallet, hot_wallet_address, payment, asset_code, change
):
    state = tron.chain.state
    balances = state.token_balances if asset_code == "USDT" else state.sun_balances
    balances[decode_key_hash(hot_wallet_address)] += int(change) * 10**6

    with pytest.raises(ProviderError, match=f"base units of {asset_code}"):
        wallet.sign_send(payment)


def test_call_that_reverts_rejects_send(tron, wallet, payment):
    tron.set_token_paused(True)

    with pytest.raises(SendRejectedError):
        wallet.sign_send(payment)


@pytest.mark.parametrize(("amount", "expected_fee"), [(25, Decimal("13.3735")), (24, None)])
def test_payment_is_found_only_for_its_own_amount(
    tron, wallet, send, payment, amount, expected_fee
):
    wallet.broadcast_transaction(send)
    tron.mine_until_final()

    expected_payment = replace(payment, amount=Decimal(amount))

    assert wallet.tracker.find_payment_fee(expected_payment, send.transaction_hash) == expected_fee


def test_sweep_activates_the_address_first(tron, wallet, deposit_address, hot_wallet_address):
    tron.send_coins(deposit_address, "20", "USDT")
    fees = []

    while step := wallet.sign_sweep(TRON_USDT, 1):
        wallet.broadcast_transaction(step)
        tron.mine_until_final()
        fees.append(wallet.tracker.query_transaction(step).fee)

    assert fees == [Decimal("1.1"), Decimal("6.7735")]
    assert tron.get_balance(hot_wallet_address, "USDT") == 520


def test_sweep_that_solidifies_during_a_balance_read_counts_once(tron, wallet, deposit_address):
    def list_addresses():
        yield deposit_address
        tron.mine_until_final()

    tron.send_coins(deposit_address, "20", "USDT")
    wallet.broadcast_transaction(wallet.sign_sweep(TRON_USDT, 1))
    tron.mine_until_final()
    wallet.broadcast_transaction(wallet.sign_sweep(TRON_USDT, 1))

    assert wallet.holdings.fetch_balances(list_addresses())["USDT"].amount == 520
