from dataclasses import dataclass
from datetime import date
from functools import lru_cache
from uuid import UUID

from pydantic_core import from_json
from sqlalchemy import ColumnElement
from sqlmodel import bindparam, col, select, union_all
from sqlmodel.sql.expression import Select

from canji.core.assets import AssetCode
from canji.core.clock import get_lagos_day_end, get_lagos_day_start
from canji.core.columns import ColumnQuery, ColumnValues, select_undecoded_columns
from canji.core.identifiers import parse_reference
from canji.core.pagination import Page, PageRequest, build_next_cursor, restrict_to_page
from canji.core.unit_of_work import UnitOfWork
from canji.money.nicknames.models import Nickname
from canji.money.nicknames.service import load_nicknames
from canji.money.transactions.models import (
    CREDIT_TYPES,
    Transaction,
    TransactionStatus,
    TransactionType,
)
from canji.money.transactions.schemas import TransactionSummary
from canji.reporting.activity.search import build_search_condition

SUMMARY_COLUMN_NAMES = [
    name for name in TransactionSummary.model_fields if name in Transaction.model_fields
]
NICKNAME_QUERY = select(Nickname.text).where(
    Nickname.user_id == Transaction.user_id,
    Nickname.counterparty_id == Transaction.counterparty_id,
)
SUMMARY_FIELD_NAMES = [*SUMMARY_COLUMN_NAMES, "nickname"]
SUMMARY_QUERY: ColumnQuery = Select(
    *select_undecoded_columns(Transaction, SUMMARY_COLUMN_NAMES).selected_columns,
    NICKNAME_QUERY.scalar_subquery(),
)


@dataclass(frozen=True)
class TransactionFilters:
    types: frozenset[TransactionType] = frozenset()
    asset_code: AssetCode | None = None
    status: TransactionStatus | None = None
    search: str | None = None
    exclude_dust: bool = False
    # Both are Africa/Lagos days, and both are included.
    from_date: date | None = None
    to_date: date | None = None

    @property
    def can_scan_history(self) -> bool:
        """Whether no index covers the filters, so that one page can read every transaction."""
        return bool(self.search or (self.status and (self.types or self.asset_code)))


def list_transactions(
    uow: UnitOfWork, *, user_id: UUID, filters: TransactionFilters, page: PageRequest
) -> Page[TransactionSummary]:
    """Return a page of transactions, newest first. A trade matches either of its assets."""
    if filters.search:
        query = _build_page_query(filters, page, _resolve_search(uow, user_id, filters.search))
    else:
        query = _get_cached_page_query(filters, page)
    rows = uow.session.exec(query, params={"user_id": user_id})
    summaries = [_build_summary(row) for row in rows]
    return Page(items=summaries[: page.limit], next_cursor=build_next_cursor(summaries, page))


def _resolve_search(uow: UnitOfWork, user_id: UUID, search: str) -> ColumnElement[bool]:
    """A whole reference is found through its index, and any other text by a scan."""
    if reference := _find_reference(uow, user_id, search):
        return col(Transaction.reference) == reference
    return build_search_condition(search, load_nicknames(uow, user_id))


def _find_reference(uow: UnitOfWork, user_id: UUID, search: str) -> str | None:
    reference = parse_reference(search)
    if reference is None:
        return None
    query = select(Transaction.reference).where(
        Transaction.reference == reference,
        Transaction.user_id == user_id,
    )
    return uow.session.exec(query).first()


@lru_cache
def _get_cached_page_query(filters: TransactionFilters, page: PageRequest) -> ColumnQuery:
    """All users request the same first pages, because user_id is a parameter."""
    return _build_page_query(filters, page)


def _build_page_query(
    filters: TransactionFilters, page: PageRequest, *conditions: ColumnElement[bool]
) -> ColumnQuery:
    query = SUMMARY_QUERY.where(Transaction.user_id == bindparam("user_id"), *conditions)
    if filters.status:
        query = query.where(Transaction.status == filters.status)
    if filters.exclude_dust:
        query = query.where(~col(Transaction.is_dust))
    if filters.from_date:
        query = query.where(Transaction.created_at >= get_lagos_day_start(filters.from_date))
    if filters.to_date:
        end_time = get_lagos_day_end(filters.to_date)
        # Given both upper bounds, SQLite would scan from end_time to the cursor.
        if not page.has_cursor_before(end_time):
            query = query.where(Transaction.created_at < end_time)
    query = _merge_queries(_split_query(query, filters), page)
    return restrict_to_page(query, table=Transaction, page=page)


def _split_query(query: ColumnQuery, filters: TransactionFilters) -> list[ColumnQuery]:
    """Return a query per type and asset column. With OR or IN, no index is read in page order."""
    queries = [query]
    if filters.types:
        queries = [query.where(Transaction.type == value) for value in filters.types]
    if filters.asset_code:
        queries = [
            type_query.where(column == filters.asset_code)
            for type_query in queries
            for column in (Transaction.asset_code, Transaction.to_asset_code)
        ]
    return queries


def _merge_queries(queries: list[ColumnQuery], page: PageRequest) -> ColumnQuery:
    if len(queries) == 1:
        return queries[0]
    page_id_queries = [
        select(restrict_to_page(query, table=Transaction, page=page).subquery().c.id)
        for query in queries
    ]
    is_on_any_page = col(Transaction.id).in_(union_all(*page_id_queries))
    return SUMMARY_QUERY.where(is_on_any_page)


def _build_summary(row: ColumnValues) -> TransactionSummary:
    fields = dict(zip(SUMMARY_FIELD_NAMES, row, strict=True))
    fields.update(details=from_json(fields["details"]), is_credit=fields["type"] in CREDIT_TYPES)
    return TransactionSummary.model_validate(fields)
