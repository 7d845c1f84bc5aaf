"""The daily Naira limit that withdrawals and transfers share."""

from decimal import Decimal

from sqlmodel import col, select

from canji.accounts.users.models import User, UserSnapshot
from canji.core.assets import AssetCode
from canji.core.clock import get_lagos_date, get_lagos_day_start
from canji.core.errors import ApiError, ErrorCode
from canji.core.money import ZERO
from canji.core.unit_of_work import UnitOfWork
from canji.money.transactions.models import Transaction, TransactionStatus


def get_daily_limit(uow: UnitOfWork, user: UserSnapshot) -> Decimal:
    return uow.settings.daily_limits_ngn[user.kyc_tier]


def get_remaining_daily_limit(uow: UnitOfWork, user: UserSnapshot) -> Decimal:
    """Return the limit less the limit_value_ngn of today's unreversed transactions."""
    values = uow.session.exec(
        select(col(Transaction.limit_value_ngn)).where(
            Transaction.user_id == user.id,
            Transaction.created_at >= get_lagos_day_start(get_lagos_date(uow.now)),
            col(Transaction.status) != TransactionStatus.REVERSED,
        )
    )
    used_value = sum((value for value in values if value is not None), ZERO)
    return max(get_daily_limit(uow, user) - used_value, ZERO)


def enforce_daily_limit(uow: UnitOfWork, user: User, value_ngn: Decimal) -> None:
    """Raises daily_limit_exceeded if value_ngn exceeds what the locked user has left today."""
    remaining_limit = get_remaining_daily_limit(uow, user)
    if value_ngn > remaining_limit:
        raise ApiError(
            ErrorCode.DAILY_LIMIT_EXCEEDED,
            f"value_ngn={value_ngn:f} exceeds remaining_limit={remaining_limit:f} "
            f"for kyc_tier={user.kyc_tier}",
            asset_code=AssetCode.NGN,
            limit=remaining_limit,
        )
