from datetime import date, datetime
from uuid import UUID

from canji.automation.instructions.models import BlockReason, EventType
from canji.core.schemas import ApiModel
from canji.money.transactions.schemas import TransactionSummary


class InstructionFields(ApiModel):
    id: UUID
    # block_reason says why the instruction is waiting, if it is.
    block_reason: BlockReason | None
    created_at: datetime
    ended_at: datetime | None


class InstructionEventResponse(ApiModel):
    id: UUID
    type: EventType
    reason: BlockReason | None
    run_date: date | None
    # transaction is the payment that was made or, for a skipped cash-out, the deposit that was not
    # sold.
    transaction: TransactionSummary | None
    created_at: datetime
