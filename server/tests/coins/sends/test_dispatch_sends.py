from datetime import timedelta
from unittest.mock import DEFAULT, Mock
from uuid import UUID

import pytest

from canji.accounts.users.ownership import lock_row
from canji.integrations.chains.protocol import SendRejectedError, SendState, SendStatus
from canji.integrations.provider import ProviderError
from canji.money.transactions.models import Transaction
from canji.money.transactions.service import reverse_debit
from tests.support.coins import dispatch_sends, send_coins
from tests.support.ledger import list_platform_entries
from tests.support.notifications import list_notification_bodies


@pytest.fixture
def customer(create_customer):
    return create_customer(ETH="1")


@pytest.fixture
def gateway(environment):
    """The fake chain gateway, with spies on the methods that a send calls."""
    gateway = environment.chain_gateway
    for name in ("sign_send", "broadcast_transaction", "query_transaction"):
        setattr(gateway, name, Mock(wraps=getattr(gateway, name)))
    return gateway


@pytest.fixture
def dispatch_in_mode(client, environment):
    """Set the mode of the chains rail, then make the next attempt at every unfinished send."""

    def set_mode_and_dispatch(mode, after_seconds=300):
        client.put("/dev/rails/chains", json={"mode": mode})
        environment.clock.advance_time(timedelta(seconds=after_seconds))
        dispatch_sends(environment.dependencies)

    return set_mode_and_dispatch


def get_send(customer):
    [transaction] = customer.list_transactions(type="send")
    return transaction


def list_broadcast_hashes(gateway):
    return [call.args[0].transaction_hash for call in gateway.broadcast_transaction.call_args_list]


def test_confirmed_send_completes_with_hash(customer, gateway, dispatch_in_mode):
    send_coins(customer)
    dispatch_in_mode("pending")

    dispatch_in_mode("succeed")

    assert get_send(customer)["status"] == "completed"
    assert list_broadcast_hashes(gateway) == [get_send(customer)["externalRef"]]
    assert customer.get_available("ETH") == "0.500000000000000000"


def test_long_pending_send_completes_within_30_seconds_of_confirmation(customer, dispatch_in_mode):
    send_coins(customer)
    for _ in range(6):
        dispatch_in_mode("pending", after_seconds=600)

    dispatch_in_mode("succeed", after_seconds=30)

    assert get_send(customer)["status"] == "completed"


def test_backoff_restarts_after_pending_report(customer, dispatch_in_mode):
    send_coins(customer)
    for mode in [*["pending"] * 5, "timeout"]:
        dispatch_in_mode(mode, after_seconds=3_600)

    dispatch_in_mode("succeed", after_seconds=5)

    assert get_send(customer)["status"] == "completed"


@pytest.mark.parametrize("mode", ["succeed", "fail"])
def test_platform_pays_fee_once_in_native_asset(
    create_customer, environment, dispatch_in_mode, mode
):
    send_coins(create_customer(USDT="20"), "20", "USDT")

    dispatch_in_mode(mode)
    dispatch_in_mode(mode)

    assert list_platform_entries(environment, "network_fees") == ["-0.000042 ETH"]


def test_failed_broadcast_returns_coins_and_notifies(customer, environment, dispatch_in_mode):
    transaction = send_coins(customer).json()

    dispatch_in_mode("fail")

    assert get_send(customer)["status"] == "reversed"
    assert customer.get_available("ETH") == "1.000000000000000000"
    assert list_notification_bodies(environment, transaction) == [
        "Nothing reached 0x6e34…138F. 0.5 ETH is back in your wallet."
    ]


def test_unknown_outcome_keeps_coins_locked(customer, dispatch_in_mode):
    send_coins(customer)

    dispatch_in_mode("timeout")
    dispatch_in_mode("timeout")

    assert get_send(customer)["status"] == "pending"
    assert customer.get_balance("ETH")["locked"] == "0.500000000000000000"


def test_retry_broadcasts_same_bytes(customer, gateway, dispatch_in_mode):
    gateway.broadcast_transaction.side_effect = [ProviderError("connection refused"), DEFAULT]
    send_coins(customer)
    dispatch_in_mode("succeed")

    dispatch_in_mode("succeed")

    assert gateway.sign_send.call_count == 1
    assert list_broadcast_hashes(gateway) == [get_send(customer)["externalRef"]] * 2


def test_conflicted_send_is_signed_again(customer, gateway, dispatch_in_mode):
    send_coins(customer)
    dispatch_in_mode("pending")
    gateway.query_transaction.side_effect = [SendStatus(SendState.CONFLICTED), DEFAULT]

    dispatch_in_mode("succeed")

    conflicted_hash, replacement_hash = list_broadcast_hashes(gateway)
    assert get_send(customer)["status"] == "completed"
    assert get_send(customer)["externalRef"] == replacement_hash != conflicted_hash


def test_undetermined_send_is_held_and_not_signed_again(
    customer, environment, gateway, dispatch_in_mode
):
    send_coins(customer)
    dispatch_in_mode("pending")
    gateway.query_transaction.side_effect = [SendStatus(SendState.UNDETERMINED)]

    dispatch_in_mode("succeed")
    dispatch_in_mode("succeed")

    assert (gateway.sign_send.call_count, gateway.query_transaction.call_count) == (1, 2)
    assert get_send(customer)["latestStep"] == "held"
    assert list_notification_bodies(environment, get_send(customer)) == [
        "We’re checking with the network whether 0.5 ETH arrived. Don’t send it again."
    ]


def test_rejected_recipient_reverses_without_broadcast(customer, gateway, dispatch_in_mode):
    gateway.sign_send.side_effect = SendRejectedError()
    send_coins(customer)

    dispatch_in_mode("succeed")

    assert get_send(customer)["status"] == "reversed"
    assert list_broadcast_hashes(gateway) == []


@pytest.mark.parametrize("late_result", [DEFAULT, SendRejectedError()], ids=["signed", "rejected"])
def test_worker_with_expired_lease_uses_stored_bytes(
    customer, gateway, dispatch_in_mode, late_result
):
    def sign_after_second_worker(**arguments):
        gateway.sign_send.side_effect = [DEFAULT, late_result]
        dispatch_in_mode("pending")
        return gateway.sign_send(**arguments)

    gateway.sign_send.side_effect = sign_after_second_worker
    send_coins(customer)

    dispatch_in_mode("pending")

    assert get_send(customer)["status"] == "pending"
    assert list_broadcast_hashes(gateway) == [get_send(customer)["externalRef"]] * 2


def test_send_reversed_during_signing_is_not_broadcast(
    customer, environment, gateway, dispatch_in_mode
):
    transaction_id = UUID(send_coins(customer).json()["id"])

    def reverse_send(**_arguments):
        with environment.dependencies.begin_write() as uow:
            reverse_debit(uow, lock_row(uow, Transaction, transaction_id))
        return DEFAULT

    gateway.sign_send.side_effect = reverse_send

    dispatch_in_mode("succeed")

    assert gateway.sign_send.call_count == 1
    assert list_broadcast_hashes(gateway) == []


def test_held_send_is_not_signed(create_customer, gateway, dispatch_in_mode):
    transaction = send_coins(create_customer(USDT="5000"), "5000", "USDT").json()

    dispatch_in_mode("succeed")

    assert transaction["latestStep"] == "held"
    assert gateway.sign_send.call_count == 0
