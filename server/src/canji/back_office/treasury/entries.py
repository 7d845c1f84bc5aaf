from dataclasses import dataclass

from sqlmodel import col, select

from canji.back_office.treasury.models import HoldingReading
from canji.core.pagination import DEFAULT_PAGE_SIZE, Page
from canji.core.rows import load_rows_by_id
from canji.core.unit_of_work import UnitOfWork
from canji.money.ledger.models import LedgerAccount, LedgerEntry
from canji.money.transactions.models import Transaction


@dataclass(frozen=True)
class HoldingEntry:
    entry: LedgerEntry
    transaction: Transaction | None
    # counter_account is another account of the entry's posting.
    counter_account: LedgerAccount


def list_entries_since_match(
    uow: UnitOfWork, reading: HoldingReading, *, before_id: int | None
) -> Page[HoldingEntry]:
    """Return a page of the holding's entries, newest first. Its next_cursor is a before_id."""
    holding = reading.holding
    query = select(LedgerEntry).where(
        col(LedgerEntry.user_id).is_(None),
        LedgerEntry.asset_code == holding.asset_code,
        LedgerEntry.account == holding.account,
        LedgerEntry.network == holding.network,
    )
    if reading.matched_at is not None:
        query = query.where(LedgerEntry.created_at >= reading.matched_at)
    if before_id is not None:
        query = query.where(col(LedgerEntry.id) < before_id)
    query = query.order_by(col(LedgerEntry.id).desc()).limit(DEFAULT_PAGE_SIZE + 1)
    rows = uow.session.exec(query).all()

    entries = rows[:DEFAULT_PAGE_SIZE]
    transactions = load_rows_by_id(uow, Transaction, (entry.transaction_id for entry in entries))
    counter_query = select(LedgerEntry.posting_id, col(LedgerEntry.account)).where(
        col(LedgerEntry.posting_id).in_({entry.posting_id for entry in entries}),
        LedgerEntry.account != holding.account,
    )
    counter_accounts = dict(uow.session.exec(counter_query).all())
    items = [
        HoldingEntry(
            entry,
            transactions.get(entry.transaction_id),
            counter_accounts.get(entry.posting_id, holding.account),
        )
        for entry in entries
    ]
    return Page(items=items, next_cursor=str(entries[-1].id) if len(rows) > len(entries) else None)
