"""Reads that are not scoped to a customer. Only the console may use them."""

from sqlalchemy import ColumnElement
from sqlmodel import select

from canji.core.pagination import Page, PageRequest, RowT, fetch_page
from canji.core.unit_of_work import UnitOfWork


def fetch_rows(
    uow: UnitOfWork, table: type[RowT], *conditions: ColumnElement[bool], page: PageRequest
) -> "Page[RowT]":  # Quoted, because Pydantic cannot build a schema for a Protocol.
    """Raises validation_failed for a malformed cursor."""
    query = select(table).where(*conditions)
    return fetch_page(uow.session, query, table=table, page=page, build_item=lambda row: row)
