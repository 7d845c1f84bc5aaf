"""The total of every account, from a checkpoint and the entries that it lacks.

PostgreSQL assigns an id at the insert, so an entry can commit after one with a higher id. The
checkpoint therefore keeps each range of ids that it found empty, and reads that range again.
"""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from datetime import date, datetime, timedelta
from decimal import Decimal
from itertools import pairwise
from typing import NamedTuple

from sqlmodel import Session, col, select

from canji.core.assets import LedgerAssetCode, Network
from canji.core.clock import get_lagos_date
from canji.core.columns import select_columns
from canji.core.unit_of_work import UnitOfWork
from canji.money.ledger.models import (
    REVENUE_ACCOUNTS,
    AccountKey,
    DailyRevenue,
    LedgerAccount,
    LedgerCheckpoint,
    LedgerEntry,
    LedgerGap,
    LedgerTotal,
)

# SQLite has one writer, so payments wait for each batch.
CHECKPOINT_BATCH_SIZE = 1_000
# A gap that is still empty after this long belongs to a transaction that rolled back.
GAP_RETENTION = timedelta(days=1)

AccountTotals = defaultdict[AccountKey, Decimal]


class EntrySnapshot(NamedTuple):
    id: int
    account: LedgerAccount
    asset_code: LedgerAssetCode
    network: Network | None
    amount: Decimal
    created_at: datetime

    @property
    def key(self) -> AccountKey:
        return AccountKey(self.account, self.asset_code, self.network)


ENTRIES_QUERY = select_columns(LedgerEntry, EntrySnapshot._fields)


def load_totals(session: Session) -> AccountTotals:
    """Return current totals. session must be a snapshot, or hold the checkpoint's lock."""
    totals: AccountTotals = defaultdict(Decimal)
    totals.update(session.exec(select(col(LedgerTotal.key), col(LedgerTotal.amount))).all())
    last_entry_id = session.exec(select(LedgerCheckpoint.last_entry_id)).one()
    entries = _list_later_entries(session, last_entry_id)
    for gap in session.exec(select(LedgerGap)).all():
        entries += _list_gap_entries(session, gap)
    for entry in entries:
        totals[entry.key] += entry.amount
    return totals


def lock_checkpoint(uow: UnitOfWork) -> LedgerCheckpoint:
    return uow.session.exec(select(LedgerCheckpoint).with_for_update()).one()


def advance_checkpoint(uow: UnitOfWork) -> bool:
    """Add a batch of entries to the stored totals. Returns whether more may remain."""
    checkpoint = lock_checkpoint(uow)
    late_entries = _drain_gaps(uow)
    entries = _list_later_entries(uow.session, checkpoint.last_entry_id, CHECKPOINT_BATCH_SIZE)
    entry_ids = [checkpoint.last_entry_id, *(entry.id for entry in entries)]
    uow.session.add_all(_build_gaps(entry_ids, uow.now))
    checkpoint.last_entry_id = entry_ids[-1]
    _add_to_totals(uow.session, late_entries + entries)
    _add_to_daily_revenues(uow.session, late_entries + entries)
    return len(entries) == CHECKPOINT_BATCH_SIZE


def _list_later_entries(
    session: Session, entry_id: int, limit: int | None = None
) -> list[EntrySnapshot]:
    query = ENTRIES_QUERY.where(col(LedgerEntry.id) > entry_id).order_by(col(LedgerEntry.id))
    return [EntrySnapshot(*row) for row in session.exec(query.limit(limit))]


def _list_gap_entries(session: Session, gap: LedgerGap) -> list[EntrySnapshot]:
    query = ENTRIES_QUERY.where(col(LedgerEntry.id).between(gap.first_entry_id, gap.last_entry_id))
    return [EntrySnapshot(*row) for row in session.exec(query.order_by(col(LedgerEntry.id)))]


def _drain_gaps(uow: UnitOfWork) -> list[EntrySnapshot]:
    """Return the entries that have committed inside gaps, and remove their ids from the gaps."""
    late_entries = []
    for gap in uow.session.exec(select(LedgerGap)).all():
        if entries := _list_gap_entries(uow.session, gap):
            ids = [gap.first_entry_id - 1, *(entry.id for entry in entries), gap.last_entry_id + 1]
            uow.session.add_all(_build_gaps(ids, gap.created_at))
            late_entries += entries
        if entries or uow.now - gap.created_at > GAP_RETENTION:
            uow.session.delete(gap)
    return late_entries


def _build_gaps(sorted_ids: Sequence[int], created_at: datetime) -> Iterator[LedgerGap]:
    for previous_id, next_id in pairwise(sorted_ids):
        if next_id > previous_id + 1:
            yield LedgerGap(
                first_entry_id=previous_id + 1, last_entry_id=next_id - 1, created_at=created_at
            )


def _add_to_totals(session: Session, entries: Sequence[EntrySnapshot]) -> None:
    changes: AccountTotals = defaultdict(Decimal)
    for entry in entries:
        changes[entry.key] += entry.amount
    for total in session.exec(select(LedgerTotal).where(col(LedgerTotal.key).in_(list(changes)))):
        total.amount += changes.pop(total.key)
    session.add_all(LedgerTotal(key=key, amount=amount) for key, amount in changes.items())


def _add_to_daily_revenues(session: Session, entries: Sequence[EntrySnapshot]) -> None:
    changes: dict[tuple[date, AccountKey], Decimal] = defaultdict(Decimal)
    for entry in entries:
        if entry.account in REVENUE_ACCOUNTS:
            changes[get_lagos_date(entry.created_at), entry.key] += entry.amount
    for (day, key), change in changes.items():
        if revenue := session.get(DailyRevenue, (day, key)):
            revenue.amount += change
        else:
            session.add(DailyRevenue(day=day, key=key, amount=change))
