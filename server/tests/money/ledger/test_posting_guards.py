"""The ledger and the transaction service refuse a caller's mistake before it moves money."""

from decimal import Decimal

import pytest

from canji.accounts.users.ownership import lock_row
from canji.accounts.users.service import lock_user
from canji.core.assets import AssetCode
from canji.money.ledger.models import LedgerAccount
from canji.money.ledger.service import Movement, post_movements
from canji.money.transactions.models import Transaction
from canji.money.transactions.service import complete_transaction, reverse_debit
from tests.support.transactions import record_pending_withdrawal


@pytest.fixture
def customer(create_customer):
    return create_customer(NGN="5000")


def post_to_available(environment, customer, amount, source):
    movement = Movement(AssetCode.NGN, Decimal(amount), source, LedgerAccount.AVAILABLE)
    with environment.dependencies.begin_write() as uow:
        lock_user(uow, customer.id)
        post_movements(uow, [movement], user_id=customer.id, transaction_id=None)


def apply_status_change(environment, transaction, change_status):
    with environment.dependencies.begin_write() as uow:
        change_status(uow, lock_row(uow, Transaction, transaction.id))


def test_posting_rejects_negative_amount(environment, customer):
    with pytest.raises(ValueError, match="negative amount=-1"):
        post_to_available(environment, customer, "-1", LedgerAccount.TRADING)


def test_posting_rejects_release_of_more_than_is_locked(environment, customer):
    record_pending_withdrawal(environment, customer, "1000")

    with pytest.raises(RuntimeError, match="exceeds locked=1000"):
        post_to_available(environment, customer, "1000.01", LedgerAccount.LOCKED)


@pytest.mark.parametrize(
    ("first_change", "second_change"),
    [
        (complete_transaction, complete_transaction),
        (reverse_debit, complete_transaction),
        (reverse_debit, reverse_debit),
    ],
)
def test_settled_debit_cannot_settle_again(environment, customer, first_change, second_change):
    withdrawal = record_pending_withdrawal(environment, customer)
    apply_status_change(environment, withdrawal, first_change)

    with pytest.raises(ValueError, match="has status="):
        apply_status_change(environment, withdrawal, second_change)
