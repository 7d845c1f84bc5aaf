"""Keyset pagination over (timestamp, id), by default newest first by created_at."""

import base64
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Annotated, Any, Generic, Protocol, TypeVar
from uuid import UUID

from fastapi import Depends, Query
from sqlalchemy import Select
from sqlmodel import Session, asc, col, desc, tuple_
from sqlmodel.sql.expression import SelectOfScalar

from canji.core.errors import ApiError, ErrorCode
from canji.core.schemas import ApiModel

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100


class PagedRow(Protocol):
    id: UUID
    created_at: datetime


ItemT = TypeVar("ItemT")
RowT = TypeVar("RowT", bound=PagedRow)
# The column types are Any, because paging does not depend on what a query selects.
QueryT = TypeVar("QueryT", bound=Select[*tuple[Any, ...]])


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = None


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE
    is_oldest_first: bool = False
    timestamp_column: str = "created_at"

    def has_cursor_before(self, timestamp: datetime) -> bool:
        """Raises validation_failed for a malformed cursor."""
        return bool(self.cursor and _decode_cursor(self.cursor)[0] < timestamp)


async def get_page_request(
    cursor: Annotated[str | None, Query(max_length=200)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor, limit)


RequestedPage = Annotated[PageRequest, Depends(get_page_request)]


def restrict_to_page(query: QueryT, *, table: type[RowT], page: PageRequest) -> QueryT:
    """Limit query to page plus one row. Raises validation_failed for a malformed cursor."""
    timestamp, row_id = col(getattr(table, page.timestamp_column)), col(table.id)
    if page.cursor:
        key, cursor_key = tuple_(timestamp, row_id), _decode_cursor(page.cursor)
        query = query.where(key > cursor_key if page.is_oldest_first else key < cursor_key)
    direction = asc if page.is_oldest_first else desc
    return query.order_by(direction(timestamp), direction(row_id)).limit(page.limit + 1)


def fetch_page(
    session: Session,
    query: SelectOfScalar[RowT],
    *,
    table: type[RowT],
    page: PageRequest,
    build_item: Callable[[RowT], ItemT],
) -> Page[ItemT]:
    """Run one page of query. Raises validation_failed for a malformed cursor."""
    rows = session.exec(restrict_to_page(query, table=table, page=page)).all()
    items = [build_item(row) for row in rows[: page.limit]]
    return Page(items=items, next_cursor=build_next_cursor(rows, page))


def build_next_cursor(rows: Sequence[PagedRow], page: PageRequest) -> str | None:
    """Return the cursor after page. rows is the result of a query from restrict_to_page."""
    return _encode_cursor(rows[page.limit - 1], page) if len(rows) > page.limit else None


def _encode_cursor(row: PagedRow, page: PageRequest) -> str:
    timestamp: datetime = getattr(row, page.timestamp_column)
    return base64.urlsafe_b64encode(f"{timestamp.isoformat()} {row.id}".encode()).decode()


def _decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        timestamp, row_id = base64.urlsafe_b64decode(cursor).decode().split(" ")
        return datetime.fromisoformat(timestamp).astimezone(UTC), UUID(row_id)
    except (ValueError, OverflowError) as error:
        raise ApiError(
            ErrorCode.VALIDATION_FAILED, "cursor is malformed", field="cursor"
        ) from error
