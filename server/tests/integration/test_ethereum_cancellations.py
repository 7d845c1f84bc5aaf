import pytest
from eth_account import Account

from canji.core.assets import AssetCode
from canji.integrations.chains.protocol import SendState, SendStatus

pytestmark = pytest.mark.integration

ETH = AssetCode.ETH


@pytest.fixture
def recipient():
    return Account.create().address


@pytest.fixture
def send(ethereum_wallet, recipient, anvil):
    """Pays 1 ETH while the base fee is at most 31 gwei."""
    anvil.set_base_fee(10)
    return ethereum_wallet.sign_send(anvil.build_payment(ETH, recipient, 1))


def put_in_mempool(anvil, transaction, base_fee_gwei):
    """Leave transaction waiting under the base fee. anvil evicts it with the next block."""
    anvil.set_base_fee(base_fee_gwei)
    anvil.set_next_base_fee(1)
    anvil.call_method("eth_sendRawTransaction", f"0x{transaction.payload.hex()}")
    anvil.set_next_base_fee(base_fee_gwei)


def test_cancelled_send_conflicts_only_at_finality(ethereum_wallet, send, anvil):
    ethereum_wallet.broadcast_transaction(send)
    states = []

    for _ in range(4):
        anvil.set_base_fee(100)
        states.append(ethereum_wallet.tracker.query_transaction(send).state)
        ethereum_wallet.broadcast_transaction(send)

    assert states == ["not_found", "pending", "pending", "conflicted"]


def test_cancellation_unblocks_later_send(ethereum_wallet, send, recipient, anvil):
    put_in_mempool(anvil, send, base_fee_gwei=100)
    ethereum_wallet.broadcast_transaction(
        ethereum_wallet.sign_send(anvil.build_payment(ETH, recipient, 2))
    )

    ethereum_wallet.broadcast_transaction(send)
    anvil.mine_until_final()

    assert anvil.get_balance(recipient, ETH) == 2


def test_underpriced_cancellation_is_replaced(ethereum_wallet, send, hot_wallet_address, anvil):
    for fee_gwei in (50, 200):
        anvil.set_base_fee(fee_gwei)
        ethereum_wallet.broadcast_transaction(send)
    anvil.mine_until_final()

    fee = 5 - anvil.get_balance(hot_wallet_address, ETH)
    assert ethereum_wallet.tracker.query_transaction(send) == SendStatus(SendState.CONFLICTED, fee)


def test_send_mined_instead_of_its_cancellation_is_confirmed(
    ethereum_wallet, send, recipient, anvil
):
    anvil.set_base_fee(100)
    ethereum_wallet.broadcast_transaction(send)

    anvil.call_method("anvil_dropAllTransactions")
    anvil.set_base_fee(10)
    ethereum_wallet.broadcast_transaction(send)
    anvil.mine_until_final()

    assert ethereum_wallet.tracker.query_transaction(send).state is SendState.CONFIRMED
    assert anvil.get_balance(recipient, ETH) == 1


def test_send_with_same_nonce_does_not_report_fee_of_cancellation(
    ethereum_wallet, send, recipient, anvil
):
    other_send = ethereum_wallet.sign_send(anvil.build_payment(ETH, recipient, 2))
    anvil.set_base_fee(100)

    ethereum_wallet.broadcast_transaction(send)
    anvil.mine_until_final()

    status = ethereum_wallet.tracker.query_transaction(other_send, send.cancellation_hashes)
    assert status == SendStatus(SendState.CONFLICTED, 0)


@pytest.mark.parametrize(
    ("base_fee_gwei", "expected_state"), [(30, "pending"), (32, "not_found"), (1_000, "pending")]
)
def test_waiting_send_needs_broadcast_only_if_cancellation_would_help(
    ethereum_wallet, send, anvil, base_fee_gwei, expected_state
):
    put_in_mempool(anvil, send, base_fee_gwei)

    assert ethereum_wallet.tracker.query_transaction(send).state == expected_state
