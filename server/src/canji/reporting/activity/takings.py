"""The Naira that a user has been paid since midnight in Lagos."""

from decimal import Decimal
from uuid import UUID

from sqlmodel import col, select

from canji.core.assets import AssetCode
from canji.core.clock import get_lagos_date, get_lagos_day_start
from canji.core.schemas import ApiModel, DecimalString
from canji.core.unit_of_work import UnitOfWork
from canji.money.transactions.details import FundingDetails, TransferDetails
from canji.money.transactions.models import Transaction, TransactionStatus, TransactionType
from canji.money.transactions.schemas import TransactionSummary, build_summaries

MAX_LISTED_PAYMENT_COUNT = 20


class TakingsResponse(ApiModel):
    total_ngn: DecimalString
    payment_count: int
    latest_payments: list[TransactionSummary]


def load_takings(uow: UnitOfWork, user_id: UUID) -> TakingsResponse:
    transactions = uow.session.exec(
        select(Transaction)
        .where(
            Transaction.user_id == user_id,
            col(Transaction.type).in_((TransactionType.FUND, TransactionType.RECEIVE)),
            Transaction.asset_code == AssetCode.NGN,
            Transaction.status == TransactionStatus.COMPLETED,
            Transaction.created_at >= get_lagos_day_start(get_lagos_date(uow.now)),
        )
        .order_by(col(Transaction.created_at).desc(), col(Transaction.id).desc())
    )
    payments = list(filter(_is_payment, transactions))
    return TakingsResponse(
        total_ngn=sum((payment.amount for payment in payments), Decimal("0.00")),
        payment_count=len(payments),
        latest_payments=build_summaries(uow, user_id, payments[:MAX_LISTED_PAYMENT_COUNT]),
    )


def _is_payment(transaction: Transaction) -> bool:
    """A USSD top-up is the user's own money, and an adjustment is a correction."""
    details = transaction.details
    if isinstance(details, FundingDetails):
        return details.method == "bank_transfer"
    return isinstance(details, TransferDetails)
