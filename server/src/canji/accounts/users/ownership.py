"""Reads and locks the rows that belong to a user."""

from typing import Protocol, TypeVar
from uuid import UUID

from canji.accounts.users.service import lock_user
from canji.core.rows import build_not_found_error, get_unscoped_row
from canji.core.unit_of_work import UnitOfWork


class OwnedRow(Protocol):
    @property
    def user_id(self) -> UUID | None: ...


RowT = TypeVar("RowT", bound=OwnedRow)


def get_row(uow: UnitOfWork, table: type[RowT], row_id: UUID, *, user_id: UUID) -> RowT:
    """Raises not_found, also for another user's row."""
    row = get_unscoped_row(uow, table, row_id)
    if row.user_id != user_id:
        raise build_not_found_error(table, row_id)
    return row


def lock_row(uow: UnitOfWork, table: type[RowT], row_id: UUID) -> RowT:
    """Lock the row's user, or the row itself if it has none, then reread it. Raises not_found."""
    row = get_unscoped_row(uow, table, row_id)
    if row.user_id is not None:
        lock_user(uow, row.user_id)
    uow.session.refresh(row, with_for_update=row.user_id is None)
    return row
