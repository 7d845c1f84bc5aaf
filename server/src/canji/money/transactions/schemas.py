from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlmodel import col, select

from canji.core.assets import AssetCode
from canji.core.schemas import ApiModel, DecimalString, DisplayText
from canji.core.unit_of_work import UnitOfWork
from canji.money.nicknames.service import find_nickname, load_nicknames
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
    counterparty: DisplayText | None
    counterparty_id: UUID | None
    # nickname is the user's current nickname for counterparty_id, or the label of the saved
    # address.
    nickname: str | None = None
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
    # explorer_url is the block explorer's page for external_ref, if the deployment names one for
    # the network.
    explorer_url: str | None


def build_summaries(
    uow: UnitOfWork, user_id: UUID, transactions: Iterable[Transaction]
) -> list[TransactionSummary]:
    """Return the summaries of transactions, which belong to user_id, with their nicknames."""
    nicknames = load_nicknames(uow, user_id)
    return [_build_summary(row, nicknames.get(row.counterparty_id)) for row in transactions]


def load_transaction_response(uow: UnitOfWork, transaction_id: UUID) -> TransactionResponse:
    transaction = uow.session.get_one(Transaction, transaction_id)
    nickname = find_nickname(uow, transaction.user_id, transaction.counterparty_id)
    summary = _build_summary(transaction, nickname)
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


def _build_summary(transaction: Transaction, nickname: str | None) -> TransactionSummary:
    return TransactionSummary.model_validate(transaction).model_copy(update={"nickname": nickname})
