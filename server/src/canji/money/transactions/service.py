"""The status changes of a transaction, each with its posting. The user must be locked."""

from collections.abc import Sequence

from canji.accounts.notifications.deleted_accounts import notify_deleted_user
from canji.accounts.notifications.inbox import mark_resource_notifications_read
from canji.accounts.notifications.models import NotificationCategory
from canji.accounts.notifications.service import notify_user
from canji.accounts.users.models import User
from canji.core.events import Topic
from canji.core.money import format_amount, validate_precision
from canji.core.unit_of_work import UnitOfWork
from canji.money.ledger.models import LedgerAccount
from canji.money.ledger.service import Movement, post_movements
from canji.money.suspense.models import SuspenseItem, SuspenseReason
from canji.money.suspense.service import post_suspense_item
from canji.money.transactions.models import (
    Transaction,
    TransactionEvent,
    TransactionStatus,
    TransactionStep,
)


def record_pending_transaction(uow: UnitOfWork, transaction: Transaction) -> None:
    """Insert transaction as pending. A debit locks its amount; a credit posts nothing yet.

    Raises insufficient_funds, and validation_failed for excess decimals.
    """
    _insert_transaction(uow, transaction, TransactionStatus.PENDING, TransactionStep.CREATED)
    if not transaction.is_credit:
        _post_amount(uow, transaction, LedgerAccount.AVAILABLE, LedgerAccount.LOCKED)


def record_completed_transaction(uow: UnitOfWork, transaction: Transaction) -> None:
    """Insert transaction as completed and post its amount.

    Raises insufficient_funds, and validation_failed for excess decimals.
    """
    _insert_transaction(uow, transaction, TransactionStatus.COMPLETED, TransactionStep.COMPLETED)
    if transaction.is_credit:
        _credit_user(uow, transaction)
    else:
        _post_amount(uow, transaction, LedgerAccount.AVAILABLE, transaction.platform_account)


def record_trade(uow: UnitOfWork, transaction: Transaction, proceeds: Sequence[Movement]) -> None:
    """Insert the debit transaction as completed, with its amount and proceeds in one posting.

    Raises insufficient_funds, and validation_failed for excess decimals.
    """
    _insert_transaction(uow, transaction, TransactionStatus.COMPLETED, TransactionStep.COMPLETED)
    _post_amount(uow, transaction, LedgerAccount.AVAILABLE, transaction.platform_account, *proceeds)


def complete_transaction(uow: UnitOfWork, transaction: Transaction) -> None:
    """Complete a pending transaction: pay out a debit's locked amount, or post a credit."""
    _require_status(transaction, TransactionStatus.PENDING)
    if transaction.is_credit:
        _credit_user(uow, transaction)
    else:
        _post_amount(uow, transaction, LedgerAccount.LOCKED, transaction.platform_account)
    transaction.status = TransactionStatus.COMPLETED
    record_step(uow, transaction, TransactionStep.COMPLETED)
    if transaction.is_user_initiated:
        # A notice of a review or a delay is now out of date.
        mark_resource_notifications_read(uow, transaction.user_id, transaction.id)


def fail_credit(uow: UnitOfWork, transaction: Transaction) -> None:
    """End a pending credit whose money never arrived."""
    _require_status(transaction, TransactionStatus.PENDING)
    if not transaction.is_credit:
        raise ValueError(f"transaction_id={transaction.id} is a debit")
    transaction.status = TransactionStatus.FAILED
    record_step(uow, transaction, TransactionStep.FAILED)


def reverse_debit(uow: UnitOfWork, transaction: Transaction) -> None:
    """Return the amount of a pending or completed debit to the user."""
    _require_status(transaction, TransactionStatus.PENDING, TransactionStatus.COMPLETED)
    if transaction.is_credit:
        raise ValueError(f"transaction_id={transaction.id} is a credit")
    if transaction.status is TransactionStatus.PENDING:
        _post_amount(uow, transaction, LedgerAccount.LOCKED, LedgerAccount.AVAILABLE)
    else:
        _credit_user(uow, transaction)
    transaction.status = TransactionStatus.REVERSED
    record_step(uow, transaction, TransactionStep.REVERSED)


def record_step(uow: UnitOfWork, transaction: Transaction, step: TransactionStep) -> None:
    """Append step to the timeline of transaction."""
    transaction.latest_step = step
    transaction.updated_at = uow.now
    _insert_event(uow, transaction, step)


def notify_transaction(uow: UnitOfWork, transaction: Transaction, *, title: str, body: str) -> None:
    """Send the user a notification that opens transaction."""
    notify_user(
        uow,
        transaction.user_id,
        category=NotificationCategory.TRANSACTION,
        resource_id=transaction.id,
        title=title,
        body=body,
        is_read=transaction.is_user_initiated and transaction.status is TransactionStatus.COMPLETED,
    )


def _insert_transaction(
    uow: UnitOfWork, transaction: Transaction, status: TransactionStatus, step: TransactionStep
) -> None:
    transaction.amount = validate_precision(transaction.amount, transaction.asset_code)
    transaction.idempotency_key = uow.idempotency_key_by_user_id.get(
        transaction.user_id, transaction.id
    )
    transaction.is_user_initiated |= transaction.user_id == uow.requesting_user_id
    transaction.status = status
    transaction.latest_step = step
    transaction.created_at = transaction.updated_at = uow.now
    uow.insert_row(transaction)
    _insert_event(uow, transaction, step)


def _insert_event(uow: UnitOfWork, transaction: Transaction, step: TransactionStep) -> None:
    uow.session.add(TransactionEvent(transaction_id=transaction.id, step=step, created_at=uow.now))
    uow.publish_topics(transaction.user_id, Topic.TRANSACTIONS)


def _require_status(transaction: Transaction, *statuses: TransactionStatus) -> None:
    if transaction.status not in statuses:
        raise ValueError(f"transaction_id={transaction.id} has status={transaction.status}")


def _credit_user(uow: UnitOfWork, transaction: Transaction) -> None:
    user = uow.session.get_one(User, transaction.user_id)
    if user.deleted_at is None:
        _post_amount(uow, transaction, transaction.platform_account, LedgerAccount.AVAILABLE)
        return
    item = SuspenseItem(
        reason=SuspenseReason.CREDIT_AFTER_DELETION,
        user_id=transaction.user_id,
        transaction_id=transaction.id,
        asset_code=transaction.asset_code,
        amount=transaction.amount,
        created_at=uow.now,
    )
    post_suspense_item(uow, item, transaction.platform_account, transaction.network)
    if not transaction.is_dust:
        amount = format_amount(transaction.amount, transaction.asset_code)
        notify_deleted_user(
            uow,
            user,
            subject="Money reached your closed Canji account",
            text=f"We’re holding {amount} that arrived after you closed your account. "
            f"To claim it, quote {transaction.reference}.",
        )


def _post_amount(
    uow: UnitOfWork,
    transaction: Transaction,
    source: LedgerAccount,
    destination: LedgerAccount,
    *other_movements: Movement,
) -> None:
    movement = Movement(
        transaction.asset_code, transaction.amount, source, destination, transaction.network
    )
    movements = [movement, *other_movements]
    post_movements(uow, movements, user_id=transaction.user_id, transaction_id=transaction.id)
