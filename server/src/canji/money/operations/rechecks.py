"""Asks a provider again about finished operations, in case the webhook of a change was lost."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlmodel import col, select

from canji.accounts.users.ownership import lock_row
from canji.core.concurrency import process_concurrently
from canji.core.failure_isolation import isolate_failure
from canji.dependencies import Dependencies
from canji.integrations.provider import ProviderError
from canji.money.operations.dispatcher import OperationHandler, ResultT, refresh_operation
from canji.money.operations.models import Operation
from canji.money.transactions.models import Transaction

logger = logging.getLogger(__name__)

# A recheck that gets no answer is repeated when its lease ends.
LEASE_DURATION = timedelta(hours=1)
# With dispatch_concurrency, this stays within the limit on a provider's concurrent calls.
THREAD_COUNT = 4


def recheck_finished_operations(
    dependencies: Dependencies, handler: OperationHandler[ResultT]
) -> None:
    """Apply the current result of each operation of handler.rail whose recheck_at has passed."""
    with dependencies.begin_read() as uow:
        operation_ids = uow.session.exec(
            select(Operation.id)
            .where(Operation.rail == handler.rail, col(Operation.recheck_at) <= uow.now)
            .order_by(col(Operation.recheck_at))
        ).all()

    def recheck_in_isolation(operation_id: UUID) -> None:
        with isolate_failure(f"operation_id={operation_id}"):
            _recheck_operation(dependencies, handler, operation_id)

    process_concurrently(recheck_in_isolation, operation_ids, thread_count=THREAD_COUNT)


def _recheck_operation(
    dependencies: Dependencies, handler: OperationHandler[ResultT], operation_id: UUID
) -> None:
    with dependencies.begin_write() as uow:
        reference = lock_row(uow, Transaction, operation_id).reference
        operation = uow.session.get_one(Operation, operation_id)
        if operation.recheck_at is None or operation.recheck_at > uow.now:
            return
        operation.recheck_at = uow.now + LEASE_DURATION

    try:
        refresh_operation(dependencies, handler, reference)
    except ProviderError as error:
        logger.warning("Recheck failed: reference=%s error=%s", reference, error)
