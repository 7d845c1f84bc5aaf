from collections.abc import Iterable
from typing import Protocol, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, exists
from sqlmodel import col, select

from canji.core.errors import ApiError, ErrorCode
from canji.core.unit_of_work import UnitOfWork


class IdentifiedRow(Protocol):
    id: UUID


RowT = TypeVar("RowT")
IdentifiedRowT = TypeVar("IdentifiedRowT", bound=IdentifiedRow)


def get_unscoped_row(uow: UnitOfWork, table: type[RowT], row_id: UUID) -> RowT:
    """Return a row whoever owns it. A customer's request uses get_row. Raises not_found."""
    row = uow.session.get(table, row_id)
    if row is None:
        raise build_not_found_error(table, row_id)
    return row


def lock_unscoped_row(uow: UnitOfWork, table: type[RowT], row_id: UUID) -> RowT:
    """Lock and reread a row that no user's lock covers. Raises not_found."""
    row = get_unscoped_row(uow, table, row_id)
    uow.session.refresh(row, with_for_update=True)
    return row


def load_rows_by_id(
    uow: UnitOfWork, table: type[IdentifiedRowT], row_ids: Iterable[UUID | None]
) -> dict[UUID | None, IdentifiedRowT]:
    """Load the rows of row_ids in one query. None matches no row, so a nullable key can be used."""
    rows = uow.session.exec(select(table).where(col(table.id).in_(set(row_ids) - {None})))
    return {row.id: row for row in rows}


def has_row(uow: UnitOfWork, *conditions: ColumnElement[bool]) -> bool:
    return uow.session.exec(select(exists().where(*conditions))).one()


def build_not_found_error(table: type, row_id: UUID) -> ApiError:
    return ApiError(ErrorCode.NOT_FOUND, f"{table.__name__} id={row_id} does not exist")
