"""Reads the available account: money leaves it when it is locked, and returns if reversed."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from itertools import chain
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, String, cast
from sqlmodel import Session, and_, case, col, func, select
from sqlmodel.sql.expression import Select

from canji.core.assets import AssetCode
from canji.core.clock import get_lagos_day_end, get_lagos_day_start
from canji.core.columns import ColumnQuery, select_undecoded_columns
from canji.core.errors import ApiError, ErrorCode
from canji.core.money import ZERO
from canji.money.ledger.models import Balance, LedgerAccount, LedgerEntry
from canji.money.prices.rates import RateTable
from canji.money.prices.records import select_rates_at
from canji.money.transactions.details import (
    DETAILS_ADAPTER,
    RemittanceDetails,
    TradeDetails,
    TransactionDetails,
)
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

    def get_fee(self, asset_code: AssetCode) -> Decimal:
        """Return the fee in asset_code, which can be either asset of a trade."""
        details = self.details
        if type(details) is TradeDetails and asset_code is self.asset_code:
            return calculate_source_fee(self.amount, asset_code, details.fee_pct)
        if type(details) is RemittanceDetails:
            return details.paypal_fee
        return self.fee


class Posting(NamedTuple):
    """The entries that one event made. A trade has one in each of its assets."""

    created_at: datetime
    entries: list[tuple[AssetCode, Decimal]]
    # rates is empty for a transaction with a Naira side, whose value needs no price.
    rates: RateTable
    # transaction is None for funds that an order set aside or released.
    transaction: EntryTransaction | None


@dataclass(frozen=True)
class StatementScope:
    """One user's entries from start_time until before end_time."""

    user_id: UUID
    start_time: datetime
    end_time: datetime
    # The keys are the statement's assets, in its order.
    opening_balances: dict[AssetCode, Decimal]


ASSET_CODES = {code.value: code for code in AssetCode}
TRANSACTION_TYPES = {member.value: member for member in TransactionType}
TRANSACTION_STATUSES = {member.value: member for member in TransactionStatus}


def load_scope(
    session: Session, user_id: UUID, request: StatementRequest, max_row_count: int
) -> StatementScope:
    """Cover the requested asset, or else Naira and every asset held in the period.

    session must be a snapshot session. Raises statement_too_large, and validation_failed if
    from_date is after to_date.
    """
    if request.from_date > request.to_date:
        message = f"from_date={request.from_date} is after to_date={request.to_date}"
        raise ApiError(ErrorCode.VALIDATION_FAILED, message, field="fromDate")
    start_time = get_lagos_day_start(request.from_date)
    end_time = get_lagos_day_end(request.to_date)
    asset_codes = [request.asset_code] if request.asset_code else list(AssetCode)
    rows = select(col(LedgerEntry.asset_code)).where(
        is_available_entry(user_id, asset_codes),
        LedgerEntry.created_at >= start_time,
        LedgerEntry.created_at < end_time,
    )
    row_asset = rows.limit(max_row_count + 1).subquery().c.asset_code
    row_counts = dict(session.exec(select(row_asset, func.count()).group_by(row_asset)).all())
    enforce_row_limit(sum(row_counts.values()), max_row_count)

    balances = _calculate_balances(session, user_id, asset_codes, start_time)
    opening_balances = {
        code: balances[code]
        for code in asset_codes
        if balances[code] or code in row_counts or code is (request.asset_code or AssetCode.NGN)
    }
    return StatementScope(user_id, start_time, end_time, opening_balances)


def iterate_postings(session: Session, scope: StatementScope) -> Iterator[Posting]:
    """Yield the postings in order, holding BATCH_SIZE of them in memory."""
    result = session.exec(_select_postings(scope).execution_options(yield_per=BATCH_SIZE))
    for created_at, entries_text, rates, *columns in chain.from_iterable(result.partitions()):
        entries = [
            (ASSET_CODES[code], Decimal(amount))
            for code, amount in map(str.split, entries_text.split(","))
        ]
        transaction = _decode_transaction(columns) if columns[0] else None
        yield Posting(created_at, entries, rates, transaction)


def describe_order_entry(amount: Decimal) -> str:
    return "Set aside for an order" if amount < 0 else "Released from an order"


def is_available_entry(user_id: UUID, asset_codes: Iterable[AssetCode]) -> ColumnElement[bool]:
    return and_(
        col(LedgerEntry.user_id) == user_id,
        col(LedgerEntry.asset_code).in_(list(asset_codes)),
        col(LedgerEntry.account) == LedgerAccount.AVAILABLE,
    )


def _select_postings(scope: StatementScope) -> ColumnQuery:
    """Select one row per posting, so that a trade is joined and decoded once for both assets.

    The entries of a posting are one text, such as "NGN -1000.00,BTC 0.00000662".
    """
    entry_text = cast(LedgerEntry.asset_code, String) + " " + cast(LedgerEntry.amount, String)
    shared_columns = (col(LedgerEntry.transaction_id), col(LedgerEntry.created_at))
    postings = (
        select(
            *shared_columns,
            func.min(LedgerEntry.id).label("first_entry_id"),
            func.aggregate_strings(entry_text, ",").label("entries_text"),
        )
        .where(
            is_available_entry(scope.user_id, scope.opening_balances),
            LedgerEntry.created_at >= scope.start_time,
            LedgerEntry.created_at < scope.end_time,
        )
        .group_by(col(LedgerEntry.posting_id), *shared_columns)
        .subquery()
    )
    needs_price = and_(
        col(Transaction.asset_code).is_distinct_from(AssetCode.NGN),
        col(Transaction.to_asset_code).is_distinct_from(AssetCode.NGN),
    )
    query: ColumnQuery = Select(
        postings.c.created_at,
        postings.c.entries_text,
        case((needs_price, select_rates_at(postings.c.created_at))),
        *select_undecoded_columns(Transaction, EntryTransaction._fields).selected_columns,
    )
    query = query.outerjoin_from(postings, Transaction, postings.c.transaction_id == Transaction.id)
    return query.order_by(postings.c.first_entry_id)


def _decode_transaction(columns: list[str]) -> EntryTransaction:
    """This is faster than the columns' own types."""
    reference, type_name, status, party, details, asset, amount, to_asset, to_amount, fee = columns
    return EntryTransaction(
        reference,
        TRANSACTION_TYPES[type_name],
        TRANSACTION_STATUSES[status],
        party,
        DETAILS_ADAPTER.validate_json(details),
        ASSET_CODES[asset],
        Decimal(amount),
        ASSET_CODES.get(to_asset),
        Decimal(to_amount) if to_amount else None,
        Decimal(fee),
    )


def _calculate_balances(
    session: Session, user_id: UUID, asset_codes: list[AssetCode], timestamp: datetime
) -> dict[AssetCode, Decimal]:
    """Subtract from the current balances, which reads no entry from before timestamp."""
    balances = dict.fromkeys(AssetCode, ZERO)
    for balance in session.exec(select(Balance).where(Balance.user_id == user_id)):
        balances[balance.asset_code] = balance.available
    # One text per asset loads several times faster than one row per entry.
    later_amounts = session.exec(
        select(col(LedgerEntry.asset_code), func.aggregate_strings(col(LedgerEntry.amount), " "))
        .where(is_available_entry(user_id, asset_codes), LedgerEntry.created_at >= timestamp)
        .group_by(col(LedgerEntry.asset_code))
    )
    for code, amounts_text in later_amounts:
        balances[AssetCode(code)] -= sum(map(Decimal, amounts_text.split()), ZERO)
    return balances
