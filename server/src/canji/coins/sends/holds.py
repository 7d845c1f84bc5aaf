from uuid import UUID

from canji.accounts.users.ownership import lock_row
from canji.core.money import format_amount
from canji.core.unit_of_work import UnitOfWork
from canji.money.operations.models import DispatchState, Operation, RiskHold, RiskReason
from canji.money.transactions.models import Transaction, TransactionStep
from canji.money.transactions.service import notify_transaction, record_step


def hold_undetermined_send(uow: UnitOfWork, transaction_id: UUID, transaction_hash: str) -> None:
    """Hand staff a send whose signed bytes may or may not have paid the recipient."""
    transaction = lock_row(uow, Transaction, transaction_id)
    operation = uow.session.get_one(Operation, transaction_id)
    if operation.state is not DispatchState.SUBMITTED:
        return
    operation.state = DispatchState.HELD
    operation.due_at = None
    # A send with a hash cannot be rejected.
    transaction.external_ref = transaction_hash
    uow.session.merge(
        RiskHold(id=transaction_id, reason=RiskReason.UNKNOWN_OUTCOME, created_at=uow.now)
    )
    if transaction.latest_step is not TransactionStep.RELEASED:
        amount = format_amount(transaction.amount, transaction.asset_code)
        notify_transaction(
            uow,
            transaction,
            title="Your send is taking longer",
            body=f"We’re checking with the network whether {amount} arrived. Don’t send it again.",
        )
    record_step(uow, transaction, TransactionStep.HELD)
