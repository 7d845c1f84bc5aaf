"""Derives snapshots from the ledger, outside the transactions that move money."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlmodel import bindparam, col, insert, select

from canji.accounts.users.service import lock_user
from canji.core.assets import AssetCode, BaseCurrency
from canji.core.unit_of_work import UnitOfWork
from canji.money.ledger.models import Balance
from canji.reporting.performance.changes import HoldingChange, iterate_changes
from canji.reporting.performance.history import select_latest_snapshot
from canji.reporting.performance.models import PositionSnapshot
from canji.reporting.performance.positions import EMPTY_POSITION, Position, apply_change


class SnapshotRow(NamedTuple):
    asset_code: AssetCode
    effective_at: datetime
    entry_id: int
    positions: dict[str, str]


LATEST_SNAPSHOTS_QUERY = select(
    col(Balance.asset_code),
    select_latest_snapshot(col(PositionSnapshot.effective_at)),
    select_latest_snapshot(col(PositionSnapshot.entry_id)),
    select_latest_snapshot(col(PositionSnapshot.positions)),
).where(Balance.user_id == bindparam("user_id"))


@dataclass(frozen=True)
class Backlog:
    """One user's last snapshot of each asset, and the changes that follow them."""

    snapshots: list[SnapshotRow]
    changes: list[HoldingChange]

    @property
    def last_entry_id(self) -> int:
        return _get_last_entry_id(self.snapshots)

    def derive_snapshots(self) -> Iterator[SnapshotRow]:
        positions = {
            (snapshot.asset_code, currency): Position.parse_text(text)
            for snapshot in self.snapshots
            for currency, text in snapshot.positions.items()
        }
        effective_at = max((snapshot.effective_at for snapshot in self.snapshots), default=None)
        for change in self.changes:
            texts: dict[str, str] = {}
            for currency in BaseCurrency:
                key = change.asset_code, currency
                positions[key] = apply_change(positions.get(key, EMPTY_POSITION), change, currency)
                texts[currency] = positions[key].format_text()
            effective_at = max(effective_at or change.created_at, change.created_at)
            yield SnapshotRow(change.asset_code, effective_at, change.entry_id, texts)


def list_changed_user_ids(uow: UnitOfWork) -> list[UUID]:
    query = select(Balance.user_id).where(col(Balance.changed_since).is_not(None))
    return list(dict.fromkeys(uow.session.exec(query.order_by(col(Balance.changed_since)))))


def load_backlog(uow: UnitOfWork, user_id: UUID) -> Backlog:
    """uow must be a database snapshot."""
    snapshots = _list_latest_snapshots(uow, user_id)
    balances = _list_changed_balances(uow, user_id)
    return Backlog(snapshots, _list_changes(uow, balances, _get_last_entry_id(snapshots)))


def append_snapshots(
    uow: UnitOfWork, user_id: UUID, snapshots: Sequence[SnapshotRow], *, after_entry_id: int
) -> bool:
    """Insert snapshots. Returns False, and inserts none, if another worker has got there first."""
    lock_user(uow, user_id)
    if _get_last_entry_id(_list_latest_snapshots(uow, user_id)) != after_entry_id:
        return False
    if rows := [{"user_id": user_id, **snapshot._asdict()} for snapshot in snapshots]:
        uow.session.exec(insert(PositionSnapshot), params=rows)
    return True


def advance_change_times(uow: UnitOfWork, user_id: UUID, *, last_entry_id: int) -> None:
    """Move the locked user's Balance.changed_since past the snapshots up to last_entry_id."""
    balances = _list_changed_balances(uow, user_id)
    changes = _list_changes(uow, balances, last_entry_id)
    for balance in balances:
        balance.changed_since = min((change.created_at for change in changes), default=None)


def _list_latest_snapshots(uow: UnitOfWork, user_id: UUID) -> list[SnapshotRow]:
    rows = uow.session.exec(LATEST_SNAPSHOTS_QUERY, params={"user_id": user_id})
    return [snapshot for row in rows if (snapshot := SnapshotRow(*row)).entry_id]


def _get_last_entry_id(snapshots: Sequence[SnapshotRow]) -> int:
    """A user's entries commit in id order, because each is inserted under the user's lock."""
    return max((snapshot.entry_id for snapshot in snapshots), default=0)


def _list_changed_balances(uow: UnitOfWork, user_id: UUID) -> Sequence[Balance]:
    balances = uow.session.exec(select(Balance).where(Balance.user_id == user_id))
    return [balance for balance in balances if balance.changed_since]


def _list_changes(
    uow: UnitOfWork, balances: Sequence[Balance], after_entry_id: int
) -> list[HoldingChange]:
    if not balances:
        return []
    start_time = min(balance.changed_since for balance in balances if balance.changed_since)
    user_id = balances[0].user_id
    return list(iterate_changes(uow, user_id, start_time=start_time, after_entry_id=after_entry_id))
