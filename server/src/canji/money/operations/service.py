"""Starts provider operations, and releases or rejects held ones."""

from uuid import UUID

from canji.accounts.users.models import User
from canji.accounts.users.ownership import lock_row
from canji.core.errors import ApiError, ErrorCode
from canji.core.job_queue import JobName, get_dispatch_job_name
from canji.core.money import format_amount
from canji.core.unit_of_work import UnitOfWork
from canji.money.operations.models import DispatchState, HoldStatus, Operation, Rail, RiskHold
from canji.money.operations.risk import find_risk_reason
from canji.money.operations.scheduling import schedule_recheck
from canji.money.switches.service import require_unpaused_payment
from canji.money.transactions.counterparties import describe_counterparty
from canji.money.transactions.models import Transaction, TransactionStep
from canji.money.transactions.notices import describe_refund
from canji.money.transactions.service import (
    notify_transaction,
    record_pending_transaction,
    record_step,
    reverse_debit,
)

JOB_NAME_BY_RAIL = {
    Rail.PAYOUTS: JobName.DISPATCH_WITHDRAWALS,
    Rail.BILLS: JobName.DISPATCH_BILL_PAYMENTS,
    Rail.TRANSFERS: JobName.DISPATCH_TRANSFERS,
}


def start_operation(uow: UnitOfWork, user: User, transaction: Transaction, rail: Rail) -> None:
    """Record transaction as a pending debit, then queue it on rail or hold it for review.

    Raises rail_paused, asset_disabled, insufficient_funds and validation_failed.
    """
    require_unpaused_payment(uow, transaction)
    record_pending_transaction(uow, transaction)
    operation = Operation(
        id=transaction.id,
        rail=rail,
        network=transaction.network,
        state=DispatchState.HELD,
        due_at=None,
        created_at=uow.now,
    )
    risk_reason = find_risk_reason(uow, user, transaction)
    if risk_reason is None:
        _queue_operation(uow, operation)
    else:
        uow.session.add(RiskHold(id=transaction.id, reason=risk_reason, created_at=uow.now))
        record_step(uow, transaction, TransactionStep.HELD)
        amount = format_amount(transaction.amount, transaction.asset_code)
        payee = describe_counterparty(uow, transaction)
        notify_transaction(
            uow,
            transaction,
            title="Payment being reviewed",
            body=f"We’re checking your payment of {amount} to {payee}, to keep your account safe.",
        )
    uow.session.add(operation)


def release_operation(uow: UnitOfWork, transaction_id: UUID) -> Transaction:
    """Queue a held operation. Raises not_found, and state_conflict unless it is held."""
    transaction, operation = lock_operation(uow, transaction_id, DispatchState.HELD)
    uow.session.get_one(RiskHold, transaction_id).status = HoldStatus.RELEASED
    record_step(uow, transaction, TransactionStep.RELEASED)
    _queue_operation(uow, operation)
    if _is_signed_send(transaction, operation):
        operation.state = DispatchState.SUBMITTED
    return transaction


def reject_operation(uow: UnitOfWork, transaction_id: UUID) -> Transaction:
    """Reverse an unsubmitted operation. Raises not_found, and state_conflict once submitted."""
    transaction, operation = lock_operation(
        uow, transaction_id, DispatchState.HELD, DispatchState.QUEUED
    )
    if _is_signed_send(transaction, operation):
        raise ApiError(ErrorCode.STATE_CONFLICT, f"transaction_id={transaction_id} is signed")
    if operation.state is DispatchState.HELD:
        uow.session.get_one(RiskHold, transaction_id).status = HoldStatus.REJECTED
    finish_operation(operation)
    # A restored database can lack the record of a submission that the provider paid.
    schedule_recheck(operation, uow.now, finished_at=uow.now)
    record_step(uow, transaction, TransactionStep.REJECTED)
    reverse_debit(uow, transaction)
    payee = describe_counterparty(uow, transaction)
    notify_transaction(
        uow,
        transaction,
        title="Payment not approved",
        body=f"We couldn’t approve your payment to {payee}. {describe_refund(transaction)}",
    )
    return transaction


def reject_held_operation(uow: UnitOfWork, transaction_id: UUID) -> Transaction:
    """Like reject_operation, but also raises state_conflict if the hold was already released."""
    lock_operation(uow, transaction_id, DispatchState.HELD)
    return reject_operation(uow, transaction_id)


def requery_operation(uow: UnitOfWork, transaction_id: UUID) -> Transaction:
    """Make the next status query due now. Raises not_found, and state_conflict unless submitted."""
    transaction, operation = lock_operation(uow, transaction_id, DispatchState.SUBMITTED)
    operation.due_at = uow.now
    uow.enqueue_job(get_job_name(operation))
    return transaction


def get_job_name(operation: Operation) -> JobName:
    if operation.network is not None:
        return get_dispatch_job_name(operation.network)
    return JOB_NAME_BY_RAIL[operation.rail]


def finish_operation(operation: Operation) -> None:
    operation.state = DispatchState.FINISHED
    operation.due_at = None


def lock_operation(
    uow: UnitOfWork, transaction_id: UUID, *expected_states: DispatchState
) -> tuple[Transaction, Operation]:
    """Raises not_found, and state_conflict unless the operation is in one of expected_states."""
    transaction = lock_row(uow, Transaction, transaction_id)
    operation = uow.session.get(Operation, transaction_id, populate_existing=True)
    if operation is None or operation.state not in expected_states:
        raise ApiError(
            ErrorCode.STATE_CONFLICT,
            f"transaction_id={transaction_id} is not in state={'|'.join(expected_states)}",
        )
    return transaction, operation


def _queue_operation(uow: UnitOfWork, operation: Operation) -> None:
    operation.state = DispatchState.QUEUED
    operation.due_at = uow.now
    uow.enqueue_job(get_job_name(operation))


def _is_signed_send(transaction: Transaction, operation: Operation) -> bool:
    """A restore can hold a send whose bytes were broadcast, and so can still be mined."""
    return operation.rail is Rail.CHAINS and transaction.external_ref is not None
