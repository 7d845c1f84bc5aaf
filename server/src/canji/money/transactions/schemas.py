from datetime import datetime
from uuid import UUID

from sqlmodel import col, select

from canji.core.assets import AssetCode
from canji.core.schemas import ApiModel, DecimalString
from canji.core.unit_of_work import UnitOfWork
from canji.money.transactions.details import TransactionDetails
from canji.money.transactions.late_payments import LatePayment, find_late_payment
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
    late_payment: LatePayment | None
    timeline: list[TimelineEvent]
    # The block explorer's page for external_ref, if the deployment names one for the network.
    explorer_url: str | None


def load_transaction_response(uow: UnitOfWork, transaction_id: UUID) -> TransactionResponse:
    transaction = uow.session.get_one(Transaction, transaction_id)
    summary = TransactionSummary.model_validate(transaction)
    events = uow.session.exec(
        select(TransactionEvent)
        .where(TransactionEvent.transaction_id == transaction_id)
        .order_by(col(TransactionEvent.id))
    )
    timeline = [TimelineEvent.model_validate(event) for event in events]
    explorer_url = uow.settings.build_explorer_url(transaction.network, transaction.external_ref)
    return TransactionResponse(
        **dict(summary),
        timeline=timeline,
        explorer_url=explorer_url,
        late_payment=find_late_payment(uow, transaction),
    )
