"""Submits queued operations to their provider and follows each to a final result."""

import logging
from dataclasses import dataclass
from datetime import timedelta
from typing import Protocol, TypeVar
from uuid import UUID

from sqlmodel import col, select

from canji.core.events import Topic
from canji.core.unit_of_work import UnitOfWork
from canji.dependencies import Dependencies
from canji.integrations.provider import ProviderError, ProviderResult, ProviderStatus
from canji.operations.models import DispatchState, Operation, Rail
from canji.operations.service import finish_operation
from canji.suspense.models import SuspenseItem, SuspenseReason
from canji.suspense.service import post_suspense_item
from canji.transactions.models import Transaction, TransactionStatus, TransactionStep
from canji.transactions.service import (
    complete_transaction,
    lock_transaction,
    record_step,
    reverse_debit,
)
from canji.users.models import User, UserStatus

logger = logging.getLogger(__name__)

LEASE_DURATION = timedelta(seconds=60)
# The last delay repeats.
RETRY_DELAYS = [timedelta(seconds=seconds) for seconds in (5, 30, 120, 600, 3_600)]

ResultT = TypeVar("ResultT", bound=ProviderResult)


class OperationHandler(Protocol[ResultT]):
    """What is particular to one rail."""

    @property
    def rail(self) -> Rail: ...

    def submit_operation(self, transaction: Transaction) -> ResultT:
        """Call the provider, idempotently by transaction.reference. Raises ProviderError."""

    def query_operation(self, transaction: Transaction) -> ResultT:
        """Ask the provider for the current result. Raises ProviderError."""

    def record_completion(self, uow: UnitOfWork, transaction: Transaction, result: ResultT) -> None:
        """Store the rail's own results and notify the user, in the completing commit."""

    def record_reversal(self, uow: UnitOfWork, transaction: Transaction, result: ResultT) -> None:
        """Notify the user, in the reversing commit."""


@dataclass(frozen=True)
class Lease:
    transaction: Transaction
    is_first_attempt: bool
    is_user_active: bool


def dispatch_due_operations(dependencies: Dependencies, handler: OperationHandler[ResultT]) -> None:
    """Make one attempt at each due operation of handler.rail. Safe to run in parallel."""
    with dependencies.begin_read() as uow:
        operation_ids = uow.session.exec(
            select(Operation.id)
            .where(Operation.rail == handler.rail, col(Operation.due_at) <= uow.now)
            .order_by(col(Operation.due_at), col(Operation.id))
        ).all()

    for operation_id in operation_ids:
        with dependencies.begin_write() as uow:
            lease = _acquire_lease(uow, operation_id)
        if lease is not None:
            result = _call_provider(handler, lease)
            with dependencies.begin_write() as uow:
                _apply_result(uow, handler, operation_id, result)
                _schedule_retry(uow, operation_id)


def refresh_operation(
    dependencies: Dependencies, handler: OperationHandler[ResultT], reference: str
) -> None:
    """Apply the provider's current result for reference. Raises ProviderError.

    A webhook calls this instead of trusting its payload, so duplicates and reordering are harmless.
    """
    with dependencies.begin_read() as uow:
        transaction = uow.session.exec(
            select(Transaction)
            .join(Operation)
            .where(
                Transaction.reference == reference,
                Operation.rail == handler.rail,
                Operation.attempt_count > 0,
            )
        ).first()
    if transaction is not None:
        result = handler.query_operation(transaction)
        with dependencies.begin_write() as uow:
            _apply_result(uow, handler, transaction.id, result)


def _acquire_lease(uow: UnitOfWork, operation_id: UUID) -> Lease | None:
    transaction = lock_transaction(uow, operation_id)
    operation = uow.session.get_one(Operation, operation_id)
    if operation.due_at is None or operation.due_at > uow.now:
        return None

    operation.due_at = uow.now + LEASE_DURATION
    is_user_active = uow.session.get_one(User, transaction.user_id).status is UserStatus.ACTIVE
    is_first_attempt = operation.state is DispatchState.QUEUED
    if is_first_attempt:
        if not is_user_active:
            return None
        operation.state = DispatchState.SUBMITTED
        record_step(uow, transaction, TransactionStep.SUBMITTED)
    operation.attempt_count += 1
    return Lease(transaction, is_first_attempt, is_user_active)


def _call_provider(handler: OperationHandler[ResultT], lease: Lease) -> ResultT | None:
    """Return the provider's result, or None if the outcome is unknown."""
    try:
        if not lease.is_first_attempt:
            result = handler.query_operation(lease.transaction)
            if result.status is not ProviderStatus.NOT_FOUND or not lease.is_user_active:
                return result
        return handler.submit_operation(lease.transaction)
    except ProviderError as error:
        logger.warning("Unknown outcome: reference=%s error=%s", lease.transaction.reference, error)
        return None


def _apply_result(
    uow: UnitOfWork, handler: OperationHandler[ResultT], operation_id: UUID, result: ResultT | None
) -> None:
    transaction = lock_transaction(uow, operation_id)
    if result is None:
        return
    if result.external_ref not in (None, transaction.external_ref):
        transaction.external_ref = result.external_ref
        uow.publish_topics(transaction.user_id, Topic.TRANSACTIONS)

    match result.status, transaction.status:
        case ProviderStatus.SUCCEEDED, TransactionStatus.PENDING:
            complete_transaction(uow, transaction)
            handler.record_completion(uow, transaction, result)
        case ProviderStatus.FAILED, TransactionStatus.PENDING | TransactionStatus.COMPLETED:
            reverse_debit(uow, transaction)
            handler.record_reversal(uow, transaction, result)
        case ProviderStatus.SUCCEEDED, TransactionStatus.REVERSED:
            _record_late_success(uow, transaction)

    if transaction.status is not TransactionStatus.PENDING:
        finish_operation(uow.session.get_one(Operation, operation_id))


def _schedule_retry(uow: UnitOfWork, operation_id: UUID) -> None:
    operation = uow.session.get_one(Operation, operation_id)
    if operation.state is DispatchState.SUBMITTED:
        delay_index = min(operation.attempt_count, len(RETRY_DELAYS)) - 1
        operation.due_at = uow.now + RETRY_DELAYS[delay_index]


def _record_late_success(uow: UnitOfWork, transaction: Transaction) -> None:
    existing_item = uow.session.exec(
        select(SuspenseItem).where(
            SuspenseItem.transaction_id == transaction.id,
            SuspenseItem.reason == SuspenseReason.SUCCESS_AFTER_REVERSAL,
        )
    ).first()
    if existing_item is None:
        item = SuspenseItem(
            reason=SuspenseReason.SUCCESS_AFTER_REVERSAL,
            user_id=transaction.user_id,
            transaction_id=transaction.id,
            asset_code=transaction.asset_code,
            amount=-transaction.amount,
            created_at=uow.now,
        )
        post_suspense_item(uow, item, transaction.platform_account)
