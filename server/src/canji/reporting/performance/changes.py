"""The ledger entries that change what a user holds, and their value."""

from collections.abc import Iterator
from datetime import datetime
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy.orm import aliased
from sqlmodel import and_, bindparam, col, exists, select
from sqlmodel.sql.expression import Select

from canji.core.assets import AssetCode, BaseCurrency
from canji.core.columns import ColumnQuery
from canji.core.money import ZERO
from canji.core.unit_of_work import UnitOfWork
from canji.money.ledger.models import USER_ACCOUNTS, LedgerEntry
from canji.money.prices.rates import RateTable
from canji.money.prices.records import select_rates_at
from canji.money.transactions.details import TradeDetails, TransactionDetails
from canji.money.transactions.models import Transaction
from canji.reporting.documents.descriptions import calculate_source_fee

IS_USER_ENTRY_SINCE = and_(
    col(LedgerEntry.user_id) == bindparam("user_id"),
    # Listing every asset lets the index seek to start_time.
    col(LedgerEntry.asset_code).in_(list(AssetCode)),
    col(LedgerEntry.created_at) >= bindparam("start_time"),
)


class Valuation(NamedTuple):
    # value is never negative. It includes the fee of a purchase, and excludes that of a sale.
    value: Decimal
    fee: Decimal


class HoldingChange(NamedTuple):
    entry_id: int
    created_at: datetime
    asset_code: AssetCode
    # amount is negative for a decrease.
    amount: Decimal
    rates: RateTable

    # These are the columns of the entry's transaction. to_asset_code is None unless that is a
    # trade.
    transaction_id: UUID
    reference: str
    details: TransactionDetails
    from_asset_code: AssetCode
    from_amount: Decimal
    to_asset_code: AssetCode | None
    to_amount: Decimal
    fee: Decimal

    @property
    def is_trade(self) -> bool:
        return self.to_asset_code is not None

    def find_valuation(self, currency: BaseCurrency) -> Valuation | None:
        """Return the value at the time of the entry, or None if that needs a missing price.

        Both entries of a sale have the value received, and the asset sold bears the fee. Both of
        any other trade have the value paid, and the asset received bears the fee.
        """
        code, amount, fee = self.asset_code, abs(self.amount), ZERO
        if self.to_asset_code is not None and isinstance(self.details, TradeDetails):
            if _is_sale(self.from_asset_code, self.to_asset_code, currency):
                code, amount, fee = self.to_asset_code, self.to_amount, self.fee
            else:
                code, amount = self.from_asset_code, self.from_amount
                fee = calculate_source_fee(amount, code, self.details.fee_pct)
        if not self.rates.can_convert(code, currency):
            return None
        return Valuation(
            self.rates.convert_amount(amount, code, currency),
            ZERO if code is self.asset_code else self.rates.convert_amount(fee, code, currency),
        )


def _is_sale(from_code: AssetCode, to_code: AssetCode, currency: BaseCurrency) -> bool:
    """A sale receives the trade's cash side: currency, or else Naira, or else dollars."""
    for cash_code in (currency, AssetCode.NGN, AssetCode.USD):
        if cash_code in (from_code, to_code):
            return cash_code == to_code
    return False


def _build_changes_query() -> ColumnQuery:
    other_entry = aliased(LedgerEntry)
    is_lock_or_release = exists().where(
        col(other_entry.posting_id) == LedgerEntry.posting_id,
        col(other_entry.id) != LedgerEntry.id,
        col(other_entry.asset_code) == LedgerEntry.asset_code,
        col(other_entry.account).in_(USER_ACCOUNTS),
    )
    query: ColumnQuery = Select(
        col(LedgerEntry.id),
        col(LedgerEntry.created_at),
        col(LedgerEntry.asset_code),
        col(LedgerEntry.amount),
        select_rates_at(col(LedgerEntry.created_at)),
        col(Transaction.id),
        col(Transaction.reference),
        col(Transaction.details),
        col(Transaction.asset_code),
        col(Transaction.amount),
        col(Transaction.to_asset_code),
        col(Transaction.to_amount),
        col(Transaction.fee),
    )
    return (
        query.outerjoin_from(LedgerEntry, Transaction)
        .where(
            IS_USER_ENTRY_SINCE,
            col(LedgerEntry.id) > bindparam("after_entry_id"),
            ~is_lock_or_release,
        )
        .order_by(col(LedgerEntry.id))
    )


CHANGES_QUERY = _build_changes_query()


def iterate_changes(
    uow: UnitOfWork,
    user_id: UUID,
    *,
    start_time: datetime,
    after_entry_id: int,
    batch_size: int | None = None,
) -> Iterator[HoldingChange]:
    """Yield changes in entry order. Locked funds are still held, so locking them is no change.

    With batch_size, the rows are streamed, and uow must be a snapshot.
    """
    parameters = {"user_id": user_id, "start_time": start_time, "after_entry_id": after_entry_id}
    options = {"yield_per": batch_size}
    with uow.session.exec(CHANGES_QUERY, params=parameters, execution_options=options) as rows:
        yield from (HoldingChange(*row) for row in rows)


def has_more_entries(uow: UnitOfWork, user_id: UUID, *, start_time: datetime, count: int) -> bool:
    """Return whether user_id has over count entries since start_time, without reading them all."""
    query = select(LedgerEntry.id).where(IS_USER_ENTRY_SINCE).offset(count).limit(1)
    parameters = {"user_id": user_id, "start_time": start_time}
    return uow.session.exec(query, params=parameters).first() is not None
