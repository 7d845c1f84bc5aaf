"""The rules that hold an outgoing payment for staff review."""

from datetime import datetime, timedelta
from decimal import Decimal

from sqlmodel import col, func, select

from canji.accounts.users.models import CREDENTIAL_CHANGE_WINDOW, User
from canji.core.assets import AssetCode
from canji.core.money import ZERO
from canji.core.unit_of_work import UnitOfWork
from canji.money.limits.tiers import SEND_TOTAL_WINDOWS
from canji.money.operations.models import RiskReason
from canji.money.prices.rates import load_price_snapshot
from canji.money.transactions.models import Transaction, TransactionStatus, TransactionType

LARGE_AMOUNT_USD = Decimal(5_000)
MAX_HOURLY_PAYMENT_COUNT = 10
OUTGOING_TYPES = (TransactionType.WITHDRAW, TransactionType.SEND, TransactionType.BILL)


def calculate_usd_value(uow: UnitOfWork, amount: Decimal, asset_code: AssetCode) -> Decimal:
    """Use the last accepted price whatever its age, so that a feed outage does not stop payments.

    Raises prices_stale only if the asset has never had a price.
    """
    return load_price_snapshot(uow).rates.convert_amount(amount, asset_code, AssetCode.USD)


def find_risk_reason(uow: UnitOfWork, user: User, transaction: Transaction) -> RiskReason | None:
    """Return why transaction must be held, if it must. Raises prices_stale."""
    value_usd = calculate_usd_value(uow, transaction.amount, transaction.asset_code)
    if value_usd >= LARGE_AMOUNT_USD:
        return RiskReason.LARGE_AMOUNT
    is_external_send = transaction.send_value_usd is not None
    if (
        is_external_send
        and value_usd + _sum_earlier_sends(uow, user, transaction) >= LARGE_AMOUNT_USD
    ):
        return RiskReason.LARGE_SEND_TOTAL
    if _is_recent(uow, user.pin_reset_at):
        return RiskReason.RECENT_PIN_RESET
    if _is_recent(uow, user.email_changed_at):
        return RiskReason.RECENT_EMAIL_CHANGE
    if _is_recent(uow, user.phone_changed_at):
        return RiskReason.RECENT_PHONE_CHANGE

    earlier_payment_count = uow.session.exec(
        select(func.count()).where(
            Transaction.user_id == user.id,
            col(Transaction.type).in_(OUTGOING_TYPES),
            Transaction.created_at > uow.now - timedelta(hours=1),
            Transaction.id != transaction.id,
        )
    ).one()
    return RiskReason.HIGH_FREQUENCY if earlier_payment_count >= MAX_HOURLY_PAYMENT_COUNT else None


def _sum_earlier_sends(uow: UnitOfWork, user: User, send: Transaction) -> Decimal:
    """Return the USD value of the other external sends in the window. A held send is pending."""
    values = uow.session.exec(
        select(col(Transaction.send_value_usd)).where(
            Transaction.user_id == user.id,
            Transaction.type == TransactionType.SEND,
            Transaction.created_at > uow.now - SEND_TOTAL_WINDOWS[user.kyc_tier],
            col(Transaction.status) != TransactionStatus.REVERSED,
            Transaction.id != send.id,
        )
    )
    return sum((value for value in values if value is not None), ZERO)


def _is_recent(uow: UnitOfWork, changed_at: datetime | None) -> bool:
    return changed_at is not None and uow.now - changed_at < CREDENTIAL_CHANGE_WINDOW
