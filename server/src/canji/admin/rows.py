"""Reads that are not scoped to a customer. Only the console may use them."""

from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import select

from canji.core.errors import ApiError, ErrorCode
from canji.core.pagination import Page, PageRequest, RowT, fetch_page
from canji.core.unit_of_work import UnitOfWork


def get_row(uow: UnitOfWork, table: type[RowT], row_id: UUID) -> RowT:
    """Raises not_found."""
    row = uow.session.get(table, row_id)
    if row is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"{table.__name__} id={row_id} does not exist")
    return row


def fetch_rows(
    uow: UnitOfWork, table: type[RowT], *conditions: ColumnElement[bool], page: PageRequest
) -> "Page[RowT]":  # Quoted, because Pydantic cannot build a schema for a Protocol.
    """Raises validation_failed for a malformed cursor."""
    query = select(table).where(*conditions)
    return fetch_page(uow.session, query, table=table, page=page, build_item=lambda row: row)
