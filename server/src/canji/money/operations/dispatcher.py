"""Submits queued operations to their provider and follows each to a final result."""

import logging
from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Protocol, TypeVar
from uuid import UUID

from sqlmodel import or_, select

from canji.accounts.users.models import User, UserStatus
from canji.accounts.users.ownership import lock_row
from canji.core.assets import Network
from canji.core.concurrency import process_concurrently
from canji.core.events import Topic
from canji.core.failure_isolation import isolate_failure
from canji.core.unit_of_work import UnitOfWork
from canji.dependencies import Dependencies
from canji.integrations.provider import (
    ProviderBusyError,
    ProviderError,
    ProviderResult,
    ProviderStatus,
)
from canji.money.operations.due_operations import iterate_due_operation_ids
from canji.money.operations.models import DispatchState, Operation, Rail
from canji.money.operations.provider_fees import record_provider_fee
from canji.money.operations.scheduling import schedule_recheck, schedule_retry
from canji.money.operations.service import finish_operation
from canji.money.suspense.models import SuspenseItem, SuspenseReason
from canji.money.suspense.service import find_suspense_item, post_suspense_item
from canji.money.switches.service import load_pauses
from canji.money.transactions.models import Transaction, TransactionStatus, TransactionStep
from canji.money.transactions.notices import record_late_payment
from canji.money.transactions.service import (
    complete_transaction,
    record_step,
    reverse_debit,
)

logger = logging.getLogger(__name__)

LEASE_DURATION = timedelta(seconds=60)
# This attempt runs 35 seconds after submission.
DELAYED_ATTEMPT_NUMBER = 3
# After this long, no earlier submission is still in flight, so not_found is final.
SUBMISSION_TIMEOUT = timedelta(hours=1)

ResultT = TypeVar("ResultT", bound=ProviderResult)
DelayRecorder = Callable[[UnitOfWork, Transaction], None]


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

    def store_late_result(self, uow: UnitOfWork, transaction: Transaction, result: ResultT) -> None:
        """Store what the user needs of a success that arrived after the reversal."""


@dataclass(frozen=True)
class Lease:
    transaction: Transaction
    attempt_number: int
    # can_submit is False during a freeze or a pause, when the provider is only queried.
    can_submit: bool


def dispatch_due_operations(
    dependencies: Dependencies,
    handler: OperationHandler[ResultT],
    *,
    record_delay: DelayRecorder | None = None,
    network: Network | None = None,
    thread_count: int = 1,
) -> None:
    """Make one attempt at each due operation of handler.rail and network. Safe in parallel.

    record_delay is called after each inconclusive attempt from DELAYED_ATTEMPT_NUMBER on. An
    attempt that raises is repeated when its lease expires.
    """

    def attempt_in_isolation(operation_id: UUID) -> None:
        with isolate_failure(f"operation_id={operation_id}"):
            _attempt_operation(dependencies, handler, operation_id, record_delay)

    operation_ids = iterate_due_operation_ids(dependencies, handler.rail, network)
    process_concurrently(attempt_in_isolation, operation_ids, thread_count=thread_count)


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
                or_(Operation.attempt_count > 0, Operation.state == DispatchState.FINISHED),
            )
        ).first()
    if transaction is not None:
        _commit_result(dependencies, handler, transaction, handler.query_operation(transaction))


def _attempt_operation(
    dependencies: Dependencies,
    handler: OperationHandler[ResultT],
    operation_id: UUID,
    record_delay: DelayRecorder | None,
) -> None:
    with dependencies.begin_write() as uow:
        lease = _acquire_lease(uow, operation_id)
    if lease is None:
        return

    try:
        result = _call_provider(handler, lease)
        status = _commit_result(dependencies, handler, lease.transaction, result)
    except ProviderBusyError:
        with dependencies.begin_write() as uow:
            _release_lease(uow, lease)
        return
    except ProviderError as error:
        logger.warning("Unknown outcome: reference=%s error=%s", lease.transaction.reference, error)
        result, status = None, TransactionStatus.PENDING

    if status is TransactionStatus.PENDING:
        with dependencies.begin_write() as uow:
            _schedule_retry(uow, lease, result, record_delay)


def _acquire_lease(uow: UnitOfWork, operation_id: UUID) -> Lease | None:
    transaction = lock_row(uow, Transaction, operation_id)
    operation = uow.session.get_one(Operation, operation_id)
    if operation.due_at is None or operation.due_at > uow.now:
        return None

    operation.due_at = uow.now + LEASE_DURATION
    is_user_active = uow.session.get_one(User, transaction.user_id).status is UserStatus.ACTIVE
    can_submit = is_user_active and not load_pauses(uow).is_payment_paused(transaction)
    if operation.state is DispatchState.QUEUED:
        if not can_submit:
            return None
        operation.state = DispatchState.SUBMITTED
    if operation.attempt_count == 0:
        record_step(uow, transaction, TransactionStep.SUBMITTED)
    if can_submit:
        operation.last_submitted_at = uow.now
    operation.attempt_count += 1
    return Lease(transaction, operation.attempt_count, can_submit)


def _call_provider(handler: OperationHandler[ResultT], lease: Lease) -> ResultT:
    """Submit on the first attempt, and again only if the provider has no record of it."""
    if lease.attempt_number > 1:
        result = handler.query_operation(lease.transaction)
        if result.status is not ProviderStatus.NOT_FOUND or not lease.can_submit:
            return result
    return handler.submit_operation(lease.transaction)


def _commit_result(
    dependencies: Dependencies,
    handler: OperationHandler[ResultT],
    snapshot: Transaction,
    result: ResultT,
) -> TransactionStatus:
    """Apply a result that was requested after snapshot was read. Raises ProviderError.

    If a webhook or another worker changed the status in between, result can be older than theirs
    and must not undo it, so the provider is queried again. A status changes at most twice.
    """
    with dependencies.begin_write() as uow:
        transaction = lock_row(uow, Transaction, snapshot.id)
        if transaction.status is snapshot.status:
            _apply_result(uow, handler, transaction, result)
            return transaction.status
    return _commit_result(dependencies, handler, transaction, handler.query_operation(transaction))


def _apply_result(
    uow: UnitOfWork, handler: OperationHandler[ResultT], transaction: Transaction, result: ResultT
) -> None:
    if result.external_ref not in (None, transaction.external_ref):
        transaction.external_ref = result.external_ref
        uow.publish_topics(transaction.user_id, Topic.TRANSACTIONS)
    record_provider_fee(uow, transaction, result)

    match result.status, transaction.status:
        case ProviderStatus.SUCCEEDED, TransactionStatus.PENDING:
            complete_transaction(uow, transaction)
            handler.record_completion(uow, transaction, result)
        case ProviderStatus.FAILED, TransactionStatus.PENDING | TransactionStatus.COMPLETED:
            reverse_debit(uow, transaction)
            handler.record_reversal(uow, transaction, result)
        case ProviderStatus.SUCCEEDED, TransactionStatus.REVERSED:
            handler.store_late_result(uow, transaction, result)
            _record_late_success(uow, transaction)

    if transaction.status is not TransactionStatus.PENDING:
        operation = uow.session.get_one(Operation, transaction.id)
        finish_operation(operation)
        schedule_recheck(operation, uow.now, finished_at=transaction.updated_at)


def _find_leased_operation(uow: UnitOfWork, lease: Lease) -> Operation | None:
    """Return None if the operation has left the submitted state, or has a newer lease."""
    operation = uow.session.get_one(Operation, lease.transaction.id)
    is_current = operation.attempt_count == lease.attempt_number
    return operation if is_current and operation.state is DispatchState.SUBMITTED else None


def _release_lease(uow: UnitOfWork, lease: Lease) -> None:
    """Make the operation due again without a backoff, after a call that was not sent.

    It stays submitted, because an earlier call of the same attempt can have reached the provider.
    """
    lock_row(uow, Transaction, lease.transaction.id)
    if operation := _find_leased_operation(uow, lease):
        operation.due_at = uow.now
        operation.backoff_start_attempt += 1


def _schedule_retry(
    uow: UnitOfWork, lease: Lease, result: ProviderResult | None, record_delay: DelayRecorder | None
) -> None:
    """result is None if the provider did not answer."""
    transaction = lock_row(uow, Transaction, lease.transaction.id)
    operation = _find_leased_operation(uow, lease)
    if operation is None:
        return

    if result is not None and _was_never_received(operation, result, uow.now):
        # The provider never received the operation, so it returns to the state in which staff can
        # reject it before they unfreeze the account.
        operation.state = DispatchState.QUEUED
        return

    is_reported_pending = result is not None and result.status is ProviderStatus.PENDING
    schedule_retry(operation, uow.now, is_reported_pending=is_reported_pending)
    if record_delay is not None and lease.attempt_number >= DELAYED_ATTEMPT_NUMBER:
        record_delay(uow, transaction)


def _was_never_received(operation: Operation, result: ProviderResult, now: datetime) -> bool:
    return (
        result.status is ProviderStatus.NOT_FOUND
        # Signed bytes have a hash, and can be mined even if the node does not have them.
        and result.external_ref is None
        and operation.last_submitted_at is not None
        and now - operation.last_submitted_at >= SUBMISSION_TIMEOUT
    )


def _record_late_success(uow: UnitOfWork, transaction: Transaction) -> None:
    if find_suspense_item(uow, transaction.id, SuspenseReason.SUCCESS_AFTER_REVERSAL) is None:
        item = SuspenseItem(
            reason=SuspenseReason.SUCCESS_AFTER_REVERSAL,
            user_id=transaction.user_id,
            transaction_id=transaction.id,
            asset_code=transaction.asset_code,
            amount=-transaction.amount,
            created_at=uow.now,
        )
        post_suspense_item(uow, item, transaction.platform_account, transaction.network)
        record_late_payment(uow, transaction)
