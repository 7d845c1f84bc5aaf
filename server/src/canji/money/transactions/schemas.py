from datetime import datetime
from uuid import UUID

from sqlmodel import col, select

from canji.core.assets import AssetCode
from canji.core.schemas import ApiModel, DecimalString
from canji.core.unit_of_work import UnitOfWork
from canji.money.transactions.details import TransactionDetails
from canji.money.transactions.models import (
    Transaction,
    TransactionEvent,
    TransactionStatus,
    TransactionStep,
    TransactionType,
)


class TransactionSummary(ApiModel):
    id: UUID
    reference: str
    type: TransactionType
    is_credit: bool
    status: TransactionStatus
    latest_step: TransactionStep
    asset_code: AssetCode
    amount: DecimalString
    fee: DecimalString
    to_asset_code: AssetCode | None
    to_amount: DecimalString | None
    quote_id: UUID | None
    counterparty: str | None
    external_ref: str | None
    idempotency_key: UUID
    details: TransactionDetails
    created_at: datetime
    updated_at: datetime


class TimelineEvent(ApiModel):
    step: TransactionStep
    created_at: datetime


class TransactionResponse(TransactionSummary):
    timeline: list[TimelineEvent]


def load_transaction_response(uow: UnitOfWork, transaction_id: UUID) -> TransactionResponse:
    summary = TransactionSummary.model_validate(uow.session.get_one(Transaction, transaction_id))
    events = uow.session.exec(
        select(TransactionEvent)
        .where(TransactionEvent.transaction_id == transaction_id)
        .order_by(col(TransactionEvent.id))
    )
    timeline = [TimelineEvent.model_validate(event) for event in events]
    return TransactionResponse(**dict(summary), timeline=timeline)
