from contextlib import closing
from datetime import timedelta
from decimal import Decimal
from uuid import uuid4

import pytest

from canji.core.assets import ChainType, Network
from canji.integrations.chains.protocol import (
    ChainPayment,
    DepositState,
    SendRejectedError,
    SendState,
    SendStatus,
)
from canji.integrations.provider import ProviderError
from tests.integration.harness.litecoin import LITECOIN, LitecoinWallet
from tests.support.coins import send_coins

pytestmark = pytest.mark.integration


@pytest.fixture
def node_wallet(litecoin):
    return litecoin.create_wallet(uuid4().hex)


@pytest.fixture
def wallet(node_wallet):
    return node_wallet.create_adapter()


@pytest.fixture
def api_wallet(node_wallet):
    with closing(LitecoinWallet(node_wallet.api_url)) as connection:
        yield connection.create_adapter()


@pytest.fixture
def deposit_address(wallet):
    return wallet.create_deposit_address(1)


@pytest.fixture
def funded_wallet(wallet, deposit_address, litecoin):
    """Holds one final output of 10 LTC."""
    litecoin.send_coins(deposit_address, "10")
    litecoin.mine_blocks(6)
    return wallet


@pytest.fixture
def recipient(litecoin):
    return litecoin.external_wallet.create_address()


def scan_deposits(wallet, cursor=None):
    """Treats every address as a customer's, so that only the adapter excludes anything."""
    return wallet.scanner.scan_deposits(cursor, lambda addresses: addresses)


def sign_send(wallet, recipient, amount):
    return wallet.sign_send(ChainPayment(LITECOIN, recipient, Decimal(amount)))


def sign_double_spend(external_wallet, txid):
    """Return a transaction that spends the inputs of txid back to external_wallet."""
    call_method = external_wallet.call_method
    inputs = call_method("decoderawtransaction", call_method("gettransaction", txid)["hex"])["vin"]
    unfunded = call_method("createrawtransaction", inputs, {external_wallet.create_address(): "1"})
    funded = call_method("fundrawtransaction", unfunded)["hex"]
    return call_method("signrawtransactionwithwallet", funded)["hex"]


def test_deposit_is_pending_until_sixth_confirmation(wallet, deposit_address, litecoin):
    litecoin.send_coins(deposit_address, "1.23456789")
    scan = scan_deposits(wallet)
    reports = list(scan.deposits)

    for block_count in (5, 1, 1):
        litecoin.mine_blocks(block_count)
        scan = scan_deposits(wallet, scan.cursor)
        reports += scan.deposits

    assert [(report.confirmation_count, report.state, report.amount) for report in reports] == [
        (0, DepositState.PENDING, Decimal("1.23456789")),
        (5, DepositState.PENDING, Decimal("1.23456789")),
        (6, DepositState.FINAL, Decimal("1.23456789")),
    ]


def test_scan_omits_address_of_no_customer(funded_wallet):
    assert funded_wallet.scanner.scan_deposits(None, lambda _addresses: []).deposits == []


def test_reorganization_drops_double_spent_deposit(wallet, deposit_address, litecoin):
    txid = litecoin.send_coins(deposit_address, "2")
    first_block_hash, _ = litecoin.mine_blocks(2)
    scan = scan_deposits(wallet)

    litecoin.invalidate_block(first_block_hash)
    litecoin.mine_transaction(sign_double_spend(litecoin.external_wallet, txid))
    litecoin.mine_blocks(6)

    assert wallet.scanner.recheck_deposit(scan.deposits[0]).state is DepositState.DROPPED
    assert scan_deposits(wallet, scan.cursor).deposits == []


def test_deposit_keeps_key_when_mined_again(wallet, deposit_address, litecoin):
    litecoin.send_coins(deposit_address, "2")
    first_block_hash, _ = litecoin.mine_blocks(2)
    scan = scan_deposits(wallet)

    litecoin.invalidate_block(first_block_hash)
    disconnected = wallet.scanner.recheck_deposit(scan.deposits[0])
    litecoin.mine_blocks(6)

    [mined_again] = scan_deposits(wallet, scan.cursor).deposits
    assert (disconnected.state, disconnected.confirmation_count) == (DepositState.PENDING, 0)
    assert (mined_again.key, mined_again.state) == (disconnected.key, DepositState.FINAL)


def test_mining_reward_is_pending_until_mature(wallet, node_wallet, deposit_address, litecoin):
    node_wallet.call_method("generatetoaddress", 1, deposit_address)
    litecoin.mine_blocks(6)

    [deposit] = scan_deposits(wallet).deposits

    assert deposit.state is DepositState.PENDING
    assert wallet.scanner.recheck_deposit(deposit).state is DepositState.PENDING


def test_mature_mining_reward_is_final(wallet, node_wallet, deposit_address, litecoin):
    node_wallet.call_method("generatetoaddress", 1, deposit_address)
    [deposit] = scan_deposits(wallet).deposits

    litecoin.mine_blocks(100)

    assert wallet.scanner.recheck_deposit(deposit).state is DepositState.FINAL


def test_own_payment_and_its_change_are_not_deposits(funded_wallet, deposit_address, litecoin):
    cursor = scan_deposits(funded_wallet).cursor

    funded_wallet.broadcast_transaction(sign_send(funded_wallet, deposit_address, "1"))
    litecoin.mine_blocks(6)

    assert scan_deposits(funded_wallet, cursor).deposits == []


def test_scan_refuses_node_on_other_chain(node_wallet):
    wallet = node_wallet.create_adapter(ChainType.MAIN)

    with pytest.raises(ProviderError, match="node has chain=regtest"):
        scan_deposits(wallet)


def test_repeated_broadcast_pays_once(funded_wallet, node_wallet, recipient, litecoin):
    send = sign_send(funded_wallet, recipient, "0.05")
    states = [funded_wallet.tracker.query_transaction(send).state]

    for block_count in (0, 5, 1):
        funded_wallet.broadcast_transaction(send)
        litecoin.mine_blocks(block_count)
        states.append(funded_wallet.tracker.query_transaction(send).state)

    assert states == ["not_found", "pending", "pending", "confirmed"]
    assert litecoin.external_wallet.get_received_amount(recipient) == Decimal("0.05")
    fee = funded_wallet.tracker.query_transaction(send).fee
    assert node_wallet.call_method("getbalance") + fee == Decimal("9.95")


@pytest.mark.parametrize(
    ("is_broadcast", "expected_state"), [(False, "not_found"), (True, "pending")]
)
def test_send_conflicts_only_once_a_known_rival_is_final(
    funded_wallet, recipient, litecoin, is_broadcast, expected_state
):
    query_transaction = funded_wallet.tracker.query_transaction
    send, rival = (sign_send(funded_wallet, recipient, "1") for _ in range(2))
    if is_broadcast:
        funded_wallet.broadcast_transaction(send)

    litecoin.mine_transaction(rival.payload.hex())
    litecoin.mine_blocks(4)
    assert query_transaction(send, [rival.transaction_hash]).state == expected_state
    litecoin.mine_blocks(1)
    assert query_transaction(send, [rival.transaction_hash]).state is SendState.CONFLICTED
    assert query_transaction(send).state is SendState.UNDETERMINED


def test_unrelated_transaction_proves_no_conflict(funded_wallet, recipient, litecoin):
    send, rival = (sign_send(funded_wallet, recipient, "1") for _ in range(2))
    litecoin.mine_transaction(rival.payload.hex())
    unrelated = sign_send(funded_wallet, recipient, "2")
    funded_wallet.broadcast_transaction(unrelated)
    litecoin.mine_blocks(6)

    status = funded_wallet.tracker.query_transaction(send, [unrelated.transaction_hash])

    assert status.state is SendState.UNDETERMINED


def test_send_of_change_conflicts_with_its_parent(funded_wallet, recipient, litecoin):
    parent, rival = (sign_send(funded_wallet, recipient, "1") for _ in range(2))
    funded_wallet.broadcast_transaction(parent)
    send = sign_send(funded_wallet, recipient, "2")
    funded_wallet.broadcast_transaction(send)

    litecoin.mine_transaction(rival.payload.hex())
    litecoin.mine_blocks(5)

    assert funded_wallet.tracker.query_transaction(send).state is SendState.CONFLICTED


def test_send_confirms_through_fee_bump(funded_wallet, node_wallet, recipient, litecoin):
    send = sign_send(funded_wallet, recipient, "1")
    funded_wallet.broadcast_transaction(send)

    replacement = node_wallet.call_method("bumpfee", send.transaction_hash)
    litecoin.mine_blocks(6)

    status = funded_wallet.tracker.query_transaction(send)
    assert status == SendStatus(SendState.CONFIRMED, replacement["fee"], replacement["txid"])


def test_receipt_shows_hash_of_fee_bump(
    create_customer, environment, connect_wallets, funded_wallet, node_wallet, recipient, litecoin
):
    customer = create_customer(LTC="1")
    connect_wallets({Network.LITECOIN: funded_wallet})
    environment.dependencies.settings.chain_type = ChainType.REGTEST
    send_id = send_coins(customer, "1", "LTC", recipient).json()["id"]
    environment.run_due_jobs()

    replacement = node_wallet.call_method(
        "bumpfee", customer.get_transaction(send_id)["externalRef"]
    )
    litecoin.mine_blocks(6)
    environment.advance_clock(timedelta(minutes=1))

    send = customer.get_transaction(send_id)
    assert (send["status"], send["externalRef"]) == ("completed", replacement["txid"])


@pytest.mark.parametrize(
    ("block_count", "amount", "is_found"), [(6, "1", True), (5, "1", False), (6, "2", False)]
)
def test_api_user_finds_only_a_final_equal_payment(
    funded_wallet, api_wallet, recipient, litecoin, block_count, amount, is_found
):
    send = sign_send(funded_wallet, recipient, "1")
    funded_wallet.broadcast_transaction(send)
    litecoin.mine_blocks(block_count)

    payment = ChainPayment(LITECOIN, recipient, Decimal(amount))
    fee = api_wallet.tracker.find_payment_fee(payment, send.transaction_hash)

    assert (fee is not None) == is_found


def test_api_user_cannot_sign(funded_wallet, api_wallet, recipient):
    with pytest.raises(ProviderError, match="status=403"):
        sign_send(api_wallet, recipient, "1")


def test_send_confirms_through_malleated_copy(wallet, node_wallet, recipient, litecoin):
    # Without segregated witness, as on Dash, other signatures give another txid.
    litecoin.send_coins(node_wallet.call_method("getnewaddress", "", "legacy"), "10")
    litecoin.mine_blocks(6)
    send = sign_send(wallet, recipient, "1")
    fields = node_wallet.call_method("decoderawtransaction", send.payload.hex())
    outputs = [{out["scriptPubKey"]["addresses"][0]: str(out["value"])} for out in fields["vout"]]
    unsigned = node_wallet.call_method(
        "createrawtransaction", fields["vin"], outputs, fields["locktime"]
    )
    copy = node_wallet.call_method(
        "signrawtransactionwithwallet", unsigned, None, "ALL|ANYONECANPAY"
    )
    wallet.broadcast_transaction(send)

    litecoin.mine_transaction(copy["hex"])
    litecoin.mine_blocks(5)

    assert node_wallet.call_method("gettransaction", send.transaction_hash)["confirmations"] == -6
    assert wallet.tracker.query_transaction(send).state is SendState.CONFIRMED


def test_empty_hot_wallet_leaves_outcome_unknown(wallet, recipient):
    with pytest.raises(ProviderError, match="Insufficient funds"):
        sign_send(wallet, recipient, "1")


def test_address_that_node_refuses_rejects_send(wallet):
    with pytest.raises(SendRejectedError):
        sign_send(wallet, "bc1qw508d6qejxtdg4y5r3zarvary0c5xw7kv8f3t4", "1")
