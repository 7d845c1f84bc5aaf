"""Keeps a send that was paid after a backup from being paid again once that is restored.

A signed send is held too, because its bytes may since have conflicted and been replaced.
"""

import re
from datetime import datetime
from uuid import UUID

from sqlmodel import Session, col, delete, insert, select, update

from canji.coins.sends.handler import notify_send_completion
from canji.coins.sends.models import SigningResult
from canji.core.assets import Network, get_network
from canji.core.database import Database
from canji.core.errors import ApiError, ErrorCode
from canji.core.unit_of_work import UnitOfWork
from canji.money.operations.models import (
    DispatchState,
    HoldStatus,
    Operation,
    Rail,
    RiskHold,
    RiskReason,
)
from canji.money.operations.service import finish_operation, lock_operation
from canji.money.transactions.models import Transaction, TransactionEvent, TransactionStep
from canji.money.transactions.service import complete_transaction


def hold_unfinished_sends(database: Database, now: datetime) -> list[str]:
    """Hold every unfinished send for staff, and return the references. No worker may be running.

    A backup can have the schema of an earlier release, so each statement names its columns.
    """
    with database.open_write_session() as session:
        sends = session.exec(
            select(Transaction.id, Transaction.reference, col(SigningResult.transaction_hash))
            .select_from(Transaction)
            .join(Operation)
            .outerjoin(SigningResult)
            .where(Operation.rail == Rail.CHAINS, Operation.state != DispatchState.FINISHED)
        ).all()
        for transaction_id, _, transaction_hash in sends:
            _hold_send(session, transaction_id, transaction_hash, now)
    return [reference for _, reference, _ in sends]


def record_restored_payment(
    uow: UnitOfWork, transaction_id: UUID, *, transaction_hash: str
) -> Transaction:
    """Complete a send that transaction_hash paid after the backup, without a broadcast.

    Raises not_found, validation_failed, and state_conflict unless the send is held with
    reason=restored_backup.
    """
    transaction, operation = lock_operation(uow, transaction_id, DispatchState.HELD)
    hold = uow.session.get_one(RiskHold, transaction_id)
    if hold.reason is not RiskReason.RESTORED_BACKUP:
        message = f"transaction_id={transaction_id} is held with reason={hold.reason}"
        raise ApiError(ErrorCode.STATE_CONFLICT, message)
    hold.status = HoldStatus.RELEASED
    finish_operation(operation)
    transaction.external_ref = _normalize_hash(
        transaction_hash, get_network(transaction.asset_code)
    )
    complete_transaction(uow, transaction)
    notify_send_completion(uow, transaction)
    return transaction


def _normalize_hash(text: str, network: Network) -> str:
    digits = text.lower().removeprefix("0x")
    if not re.fullmatch("[0-9a-f]{64}", digits):
        message = "A transaction hash has 64 hexadecimal digits."
        raise ApiError(ErrorCode.VALIDATION_FAILED, message, field="transaction_hash")
    return f"0x{digits}" if network is Network.ETHEREUM else digits


def _hold_send(
    session: Session, transaction_id: UUID, transaction_hash: str | None, now: datetime
) -> None:
    step = TransactionStep.HELD
    statements = [
        update(Operation)
        .where(col(Operation.id) == transaction_id)
        .values(state=DispatchState.HELD, due_at=None),
        update(Transaction)
        .where(col(Transaction.id) == transaction_id)
        .values(latest_step=step, external_ref=transaction_hash, updated_at=now),
        insert(TransactionEvent).values(transaction_id=transaction_id, step=step, created_at=now),
        delete(RiskHold).where(col(RiskHold.id) == transaction_id),
        insert(RiskHold).values(
            id=transaction_id, reason=RiskReason.RESTORED_BACKUP, created_at=now
        ),
    ]
    for statement in statements:
        session.connection().execute(statement)
