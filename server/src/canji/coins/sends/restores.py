"""Keeps a send that was paid after a backup from being paid again once that is restored.

A signed send is held too, because its bytes may since have conflicted and been replaced.
"""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Delete, Insert, Update
from sqlmodel import Session, col, delete, insert, select, update

from canji.coins.sends.models import SigningResult
from canji.money.operations.models import (
    DispatchState,
    Operation,
    Rail,
    RiskHold,
    RiskReason,
)
from canji.money.transactions.models import (
    Transaction,
    TransactionEvent,
    TransactionStep,
)


def hold_unfinished_sends(session: Session, now: datetime) -> list[str]:
    """Hold every unfinished send for staff, and return the references. No worker may be running."""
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


def _hold_send(
    session: Session, transaction_id: UUID, transaction_hash: str | None, now: datetime
) -> None:
    step = TransactionStep.HELD
    statements: list[Update | Insert | Delete] = [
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
        session.exec(statement)
