from decimal import Decimal
from uuid import uuid4

import pytest

from canji.core.assets import AssetCode, ChainType, Network
from canji.integrations.chains.bitcoin.wallet import BitcoinWallet
from canji.integrations.chains.protocol import DepositState, SendRejectedError, SendState
from canji.integrations.provider import ProviderError

pytestmark = pytest.mark.integration


@pytest.fixture
def node_wallet(litecoin):
    return litecoin.create_wallet(uuid4().hex)


@pytest.fixture
def wallet(node_wallet):
    return BitcoinWallet(node_wallet.client, Network.LITECOIN, ChainType.REGTEST)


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
    return wallet.sign_send(AssetCode.LTC, recipient, Decimal(amount))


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


def test_own_payment_and_its_change_are_not_deposits(funded_wallet, deposit_address, litecoin):
    cursor = scan_deposits(funded_wallet).cursor

    funded_wallet.broadcast_transaction(sign_send(funded_wallet, deposit_address, "1"))
    litecoin.mine_blocks(6)

    assert scan_deposits(funded_wallet, cursor).deposits == []


def test_scan_refuses_node_on_other_chain(node_wallet):
    wallet = BitcoinWallet(node_wallet.client, Network.LITECOIN, ChainType.MAIN)

    with pytest.raises(ProviderError, match="node has chain=regtest"):
        scan_deposits(wallet)


def test_repeated_broadcast_pays_once(funded_wallet, node_wallet, recipient, litecoin):
    send = sign_send(funded_wallet, recipient, "0.05")
    states = [funded_wallet.query_transaction(send).state]

    for block_count in (0, 5, 1):
        funded_wallet.broadcast_transaction(send)
        litecoin.mine_blocks(block_count)
        states.append(funded_wallet.query_transaction(send).state)

    assert states == ["not_found", "pending", "pending", "confirmed"]
    assert litecoin.external_wallet.get_received_amount(recipient) == Decimal("0.05")
    fee = funded_wallet.query_transaction(send).fee
    assert node_wallet.call_method("getbalance") + fee == Decimal("9.95")


def test_unbroadcast_send_conflicts_once_rival_is_final(funded_wallet, recipient, litecoin):
    send = sign_send(funded_wallet, recipient, "1")
    funded_wallet.broadcast_transaction(sign_send(funded_wallet, recipient, "1"))

    litecoin.mine_blocks(5)
    assert funded_wallet.query_transaction(send).state is SendState.NOT_FOUND
    litecoin.mine_blocks(1)
    assert funded_wallet.query_transaction(send).state is SendState.CONFLICTED


def test_broadcast_send_conflicts_once_rival_is_final(funded_wallet, recipient, litecoin):
    send = sign_send(funded_wallet, recipient, "1")
    rival = sign_send(funded_wallet, recipient, "1")
    funded_wallet.broadcast_transaction(send)

    litecoin.mine_transaction(rival.payload.hex())
    litecoin.mine_blocks(4)
    assert funded_wallet.query_transaction(send).state is SendState.PENDING
    litecoin.mine_blocks(1)
    assert funded_wallet.query_transaction(send).state is SendState.CONFLICTED


def test_send_confirms_through_fee_bump(funded_wallet, node_wallet, recipient, litecoin):
    send = sign_send(funded_wallet, recipient, "1")
    funded_wallet.broadcast_transaction(send)

    replacement = node_wallet.call_method("bumpfee", send.transaction_hash)
    litecoin.mine_blocks(6)

    status = funded_wallet.query_transaction(send)
    assert (status.state, status.fee) == (SendState.CONFIRMED, replacement["fee"])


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
    assert wallet.query_transaction(send).state is SendState.CONFIRMED


def test_empty_hot_wallet_leaves_outcome_unknown(wallet, recipient):
    with pytest.raises(ProviderError, match="Insufficient funds"):
        sign_send(wallet, recipient, "1")


def test_address_that_node_refuses_rejects_send(wallet):
    with pytest.raises(SendRejectedError):
        sign_send(wallet, "bc1qw508d6qejxtdg4y5r3zarvary0c5xw7kv8f3t4", "1")
