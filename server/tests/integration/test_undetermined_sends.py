"""A send whose nonce was used by a transaction that the node or Canji does not know."""

from datetime import timedelta
from decimal import Decimal

import pytest

from canji.core.assets import Network
from tests.integration.harness.rpc_proxy import reply_with_null
from tests.support.coins import send_coins
from tests.support.ledger import list_platform_entries
from tests.support.staff import create_signed_in_staff

pytestmark = pytest.mark.integration

PRUNED_INDEX = dict.fromkeys(
    ["eth_getTransactionReceipt", "eth_getTransactionByHash"], reply_with_null
)


@pytest.fixture
def customer(create_customer, connect_wallets, ethereum_wallet, anvil):
    customer = create_customer(ETH="1")
    connect_wallets({Network.ETHEREUM: ethereum_wallet}, anvil.token)
    return customer


@pytest.fixture
def recipient(anvil):
    return anvil.create_address()


@pytest.fixture
def send_id(customer, recipient, environment):
    """A send of 0.1 ETH, in the mempool."""
    send = send_coins(customer, "0.1", "ETH", recipient).json()
    environment.run_due_jobs()
    return send["id"]


@pytest.fixture
def run_rounds(environment, anvil):
    def finalize_and_run_jobs(round_count):
        for _ in range(round_count):
            anvil.mine_until_final()
            environment.advance_clock(timedelta(minutes=2))

    return finalize_and_run_jobs


@pytest.fixture
def replace_send(send_id, anvil, ethereum_wallet, run_rounds):
    """Use the send's nonce as an operator with the key would, and return that hash."""

    def pay_address(address):
        anvil.call_method("anvil_dropAllTransactions")
        anvil.set_base_fee(7)
        replacement = ethereum_wallet.sign_send(anvil.build_payment("ETH", address, "0.1"))
        ethereum_wallet.broadcast_transaction(replacement)
        run_rounds(2)
        return replacement.transaction_hash

    return pay_address


@pytest.fixture
def decide_hold(client, send_id):
    def post_decision(action, **fields):
        return create_signed_in_staff(client).post_decision("/flagged", action, send_id, **fields)

    return post_decision


@pytest.fixture
def pruned_send_id(send_id, anvil, run_rounds, monkeypatch):
    """The send was mined, and the node then returned null for it for five rounds."""
    with monkeypatch.context() as patch:
        for method, reply in PRUNED_INDEX.items():
            patch.setitem(anvil.rpc_overrides, method, reply)
        run_rounds(5)
    return send_id


def test_mined_send_that_the_node_cannot_find_is_held(customer, pruned_send_id, anvil, recipient):
    assert anvil.get_balance(recipient, "ETH") == Decimal("0.1")
    assert customer.get_transaction(pruned_send_id)["latestStep"] == "held"


def test_held_send_cannot_be_refunded(pruned_send_id, decide_hold):
    assert decide_hold("reject_transaction").status_code == 409


def test_release_asks_the_repaired_node(
    customer, pruned_send_id, decide_hold, run_rounds, anvil, recipient
):
    decide_hold("release_transaction")
    run_rounds(2)

    assert customer.get_transaction(pruned_send_id)["status"] == "completed"
    assert anvil.get_balance(recipient, "ETH") == Decimal("0.1")


def test_replacement_that_paid_is_recorded_with_its_fee(
    customer, environment, send_id, replace_send, decide_hold, anvil, recipient, hot_wallet_address
):
    mined_hash = replace_send(recipient)

    decide_hold("record_restored_payment", transaction_hash=mined_hash)

    send = customer.get_transaction(send_id)
    fee = Decimal("4.9") - anvil.get_balance(hot_wallet_address, "ETH")
    assert (send["status"], send["externalRef"]) == ("completed", mined_hash)
    assert list_platform_entries(environment, "network_fees") == [f"-{fee.normalize():f} ETH"]


def test_replacement_that_paid_does_not_allow_a_second_payment(
    replace_send, decide_hold, recipient
):
    response = decide_hold("record_send_conflict", transaction_hash=replace_send(recipient))

    assert "This hash paid the recipient." in response.text


def test_replacement_that_paid_another_address_allows_signing_again(
    customer, send_id, replace_send, decide_hold, run_rounds, anvil, recipient
):
    decide_hold("record_send_conflict", transaction_hash=replace_send(anvil.create_address()))
    run_rounds(2)

    assert customer.get_transaction(send_id)["status"] == "completed"
    assert anvil.get_balance(recipient, "ETH") == Decimal("0.1")


@pytest.mark.parametrize("action", ["record_restored_payment", "record_send_conflict"])
def test_equal_payment_from_another_wallet_proves_nothing(
    replace_send, decide_hold, anvil, recipient, action
):
    replace_send(anvil.create_address())
    foreign_hash = anvil.send_coins(recipient, "0.1", "ETH")
    anvil.mine_until_final()

    assert decide_hold(action, transaction_hash=foreign_hash).status_code == 422
