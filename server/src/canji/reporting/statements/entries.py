"""Reads the available account: money leaves it when it is locked, and returns if reversed."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import Session, and_, case, col, func, select
from sqlmodel.sql.expression import Select

from canji.core.assets import AssetCode
from canji.core.clock import get_lagos_day_start
from canji.core.columns import ColumnQuery, select_columns
from canji.core.errors import ApiError, ErrorCode
from canji.core.money import ZERO, round_down
from canji.money.ledger.models import Balance, LedgerAccount, LedgerEntry
from canji.money.prices.rates import RateTable
from canji.money.prices.records import select_rates_at
from canji.money.transactions.details import TradeDetails, TransactionDetails
from canji.money.transactions.models import Transaction, TransactionStatus, TransactionType
from canji.reporting.documents.descriptions import calculate_source_fee
from canji.reporting.statements.limits import enforce_row_limit
from canji.reporting.statements.schemas import StatementRequest

BATCH_SIZE = 500


class EntryTransaction(NamedTuple):
    """The columns of Transaction that a statement needs."""

    reference: str
    type: TransactionType
    status: TransactionStatus
    counterparty: str | None
    details: TransactionDetails
    asset_code: AssetCode
    amount: Decimal
    to_asset_code: AssetCode | None
    to_amount: Decimal | None
    fee: Decimal

    def is_reversed_by(self, entry_amount: Decimal) -> bool:
        return self.to_asset_code is None and (entry_amount > 0) != self.type.is_credit

    def get_trade_fee(self, details: TradeDetails, asset_code: AssetCode) -> Decimal:
        """Return a trade's fee in either of its assets."""
        if asset_code is self.asset_code:
            return calculate_source_fee(self.amount, asset_code, details.fee_pct)
        return self.fee


class Entry(NamedTuple):
    created_at: datetime
    amount: Decimal
    balance: Decimal
    # Empty for a transaction with a Naira side, whose value needs no price.
    rates: RateTable
    # None for funds that an order set aside or released.
    transaction: EntryTransaction | None


@dataclass(frozen=True)
class Account:
    """One asset of one user, from start_time until before end_time."""

    user_id: UUID
    asset_code: AssetCode
    start_time: datetime
    end_time: datetime
    opening_balance: Decimal


def list_accounts(
    session: Session, user_id: UUID, request: StatementRequest, max_row_count: int
) -> list[Account]:
    """Return the requested asset, or else Naira and every asset held in the period.

    session must be a snapshot session. Raises statement_too_large, and validation_failed if
    from_date is after to_date.
    """
    if request.from_date > request.to_date:
        message = f"from_date={request.from_date} is after to_date={request.to_date}"
        raise ApiError(ErrorCode.VALIDATION_FAILED, message, field="fromDate")
    start_time = get_lagos_day_start(request.from_date)
    end_time = get_lagos_day_start(request.to_date + timedelta(days=1))

    row_counts: dict[AssetCode, int] = {}
    for asset_code in [request.asset_code] if request.asset_code else AssetCode:
        rows = select(LedgerEntry.id).where(
            _is_in_period(user_id, asset_code, start_time, end_time)
        )
        count_query = select(func.count()).select_from(rows.limit(max_row_count + 1).subquery())
        row_counts[asset_code] = session.exec(count_query).one()
        enforce_row_limit(sum(row_counts.values()), max_row_count)

    accounts = []
    for asset_code, row_count in row_counts.items():
        balance = _calculate_balance(session, user_id, asset_code, start_time)
        if balance or row_count or asset_code is (request.asset_code or AssetCode.NGN):
            accounts.append(Account(user_id, asset_code, start_time, end_time, balance))
    return accounts


def iterate_entries(session: Session, account: Account) -> Iterator[Entry]:
    """Yield the entries in posting order, holding BATCH_SIZE of them in memory."""
    query = _select_entries().where(
        _is_in_period(account.user_id, account.asset_code, account.start_time, account.end_time)
    )
    balance = account.opening_balance
    for rows in session.exec(query.execution_options(yield_per=BATCH_SIZE)).partitions():
        for created_at, amount, rates, *columns in rows:
            balance += amount
            transaction = EntryTransaction._make(columns) if columns[0] else None
            yield Entry(created_at, amount, balance, rates, transaction)


def describe_order_entry(entry: Entry) -> str:
    return "Set aside for an order" if entry.amount < 0 else "Released from an order"


def is_available_entry(user_id: UUID, asset_code: AssetCode) -> ColumnElement[bool]:
    return and_(
        LedgerEntry.user_id == user_id,
        LedgerEntry.asset_code == asset_code,
        LedgerEntry.account == LedgerAccount.AVAILABLE,
    )


def _is_in_period(
    user_id: UUID, asset_code: AssetCode, start_time: datetime, end_time: datetime
) -> ColumnElement[bool]:
    return and_(
        is_available_entry(user_id, asset_code),
        LedgerEntry.created_at >= start_time,
        LedgerEntry.created_at < end_time,
    )


def _select_entries() -> ColumnQuery:
    needs_price = and_(
        LedgerEntry.asset_code != AssetCode.NGN,
        col(Transaction.asset_code).is_distinct_from(AssetCode.NGN),
        col(Transaction.to_asset_code).is_distinct_from(AssetCode.NGN),
    )
    query: ColumnQuery = Select(
        col(LedgerEntry.created_at),
        col(LedgerEntry.amount),
        case((needs_price, select_rates_at(col(LedgerEntry.created_at)))),
        *select_columns(Transaction, EntryTransaction._fields).selected_columns,
    )
    return query.outerjoin_from(LedgerEntry, Transaction).order_by(col(LedgerEntry.id))


def _calculate_balance(
    session: Session, user_id: UUID, asset_code: AssetCode, timestamp: datetime
) -> Decimal:
    """Subtract from the current balance, which reads no entry from before timestamp."""
    later_amounts = select(col(LedgerEntry.amount)).where(
        is_available_entry(user_id, asset_code), LedgerEntry.created_at >= timestamp
    )
    change = sum(session.exec(later_amounts.execution_options(yield_per=BATCH_SIZE)), ZERO)
    balance = session.get(Balance, (user_id, asset_code))
    return round_down((balance.available if balance else ZERO) - change, asset_code)
