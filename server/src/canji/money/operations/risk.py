"""The rules that hold an outgoing payment for staff review."""

from datetime import datetime, timedelta
from decimal import Decimal

from sqlmodel import col, func, select

from canji.accounts.users.models import CREDENTIAL_CHANGE_WINDOW, User
from canji.core.assets import AssetCode
from canji.core.unit_of_work import UnitOfWork
from canji.money.operations.models import RiskReason
from canji.money.prices.rates import load_price_snapshot
from canji.money.transactions.models import Transaction, TransactionType

LARGE_AMOUNT_USD = Decimal(5_000)
MAX_HOURLY_PAYMENT_COUNT = 10
OUTGOING_TYPES = (TransactionType.WITHDRAW, TransactionType.SEND, TransactionType.BILL)


def find_risk_reason(uow: UnitOfWork, user: User, transaction: Transaction) -> RiskReason | None:
    """Return why transaction must be held, if it must.

    The last accepted price is used whatever its age, so a feed outage does not stop payments.
    Raises prices_stale only if the asset has never had a price.
    """
    rates = load_price_snapshot(uow).rates
    value_usd = rates.convert_amount(transaction.amount, transaction.asset_code, AssetCode.USD)
    if value_usd >= LARGE_AMOUNT_USD:
        return RiskReason.LARGE_AMOUNT
    if _is_recent(uow, user.pin_reset_at):
        return RiskReason.RECENT_PIN_RESET
    if _is_recent(uow, user.email_changed_at):
        return RiskReason.RECENT_EMAIL_CHANGE

    earlier_payment_count = uow.session.exec(
        select(func.count()).where(
            Transaction.user_id == user.id,
            col(Transaction.type).in_(OUTGOING_TYPES),
            Transaction.created_at > uow.now - timedelta(hours=1),
            Transaction.id != transaction.id,
        )
    ).one()
    return RiskReason.HIGH_FREQUENCY if earlier_payment_count >= MAX_HOURLY_PAYMENT_COUNT else None


def _is_recent(uow: UnitOfWork, changed_at: datetime | None) -> bool:
    return changed_at is not None and uow.now - changed_at < CREDENTIAL_CHANGE_WINDOW
