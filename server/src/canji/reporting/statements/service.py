"""Statements of the available account: money leaves when it is locked, and returns if reversed."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from decimal import Decimal
from uuid import UUID

from sqlmodel import Session, col, select

from canji.core.assets import AssetCode
from canji.core.clock import get_lagos_day_start
from canji.core.errors import ApiError, ErrorCode
from canji.core.money import ZERO
from canji.money.ledger.models import Balance, LedgerAccount, LedgerEntry
from canji.money.transactions.models import Transaction


@dataclass(frozen=True)
class AssetStatement:
    asset_code: AssetCode
    opening_balance: Decimal
    # In posting order.
    entries: Sequence[tuple[LedgerEntry, Transaction | None]]


@dataclass(frozen=True)
class Statement:
    from_date: date
    to_date: date
    assets: list[AssetStatement]


def load_statement(
    session: Session, *, user_id: UUID, from_date: date, to_date: date, asset_code: AssetCode | None
) -> Statement:
    """Load one asset or, if asset_code is None, Naira and every asset held in the period.

    session must be a snapshot session. Raises validation_failed if from_date is after to_date.
    """
    if from_date > to_date:
        message = f"from_date={from_date} is after to_date={to_date}"
        raise ApiError(ErrorCode.VALIDATION_FAILED, message, field="fromDate")

    start_time = get_lagos_day_start(from_date)
    end_time = get_lagos_day_start(to_date + timedelta(days=1))
    asset_statements = [
        _load_asset_statement(session, user_id, code, start_time, end_time)
        for code in ([asset_code] if asset_code else AssetCode)
    ]
    required_code = asset_code or AssetCode.NGN
    return Statement(
        from_date,
        to_date,
        [
            asset
            for asset in asset_statements
            if asset.opening_balance or asset.entries or asset.asset_code is required_code
        ],
    )


def _load_asset_statement(
    session: Session, user_id: UUID, asset_code: AssetCode, start_time: datetime, end_time: datetime
) -> AssetStatement:
    since_start = (
        LedgerEntry.user_id == user_id,
        LedgerEntry.asset_code == asset_code,
        LedgerEntry.account == LedgerAccount.AVAILABLE,
        LedgerEntry.created_at >= start_time,
    )
    entries = session.exec(
        select(LedgerEntry, Transaction)
        .outerjoin(Transaction)
        .where(*since_start, LedgerEntry.created_at < end_time)
        .order_by(col(LedgerEntry.id))
    ).all()

    # Subtracting from the current balance reads no entry from before the period.
    balance = session.get(Balance, (user_id, asset_code))
    change = sum(session.exec(select(col(LedgerEntry.amount)).where(*since_start)), ZERO)
    return AssetStatement(asset_code, (balance.available if balance else ZERO) - change, entries)
