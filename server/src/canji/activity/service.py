from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, select, union_all
from sqlmodel.sql.expression import SelectOfScalar

from canji.core.assets import AssetCode
from canji.core.pagination import Page, PageRequest, fetch_page, restrict_to_page
from canji.core.unit_of_work import UnitOfWork
from canji.transactions.models import Transaction, TransactionStatus, TransactionType
from canji.transactions.schemas import TransactionSummary
from canji.transactions.search import normalize_search_text

# A reference has no I, L or O, so these stand for the digits that they resemble.
DIGIT_BY_LETTER = str.maketrans("ILO", "110")


@dataclass(frozen=True)
class TransactionFilters:
    types: list[TransactionType] | None = None
    asset_code: AssetCode | None = None
    status: TransactionStatus | None = None
    search: str | None = None


def list_transactions(
    uow: UnitOfWork, *, user_id: UUID, filters: TransactionFilters, page: PageRequest
) -> Page[TransactionSummary]:
    """Return a page of transactions, newest first. A trade matches either of its assets."""
    query = select(Transaction).where(Transaction.user_id == user_id)
    if filters.status:
        query = query.where(Transaction.status == filters.status)
    if search_text := normalize_search_text(filters.search or ""):
        query = query.where(_create_search_condition(uow, user_id, search_text))
    return fetch_page(
        uow.session,
        _merge_queries(_split_query(query, filters), page),
        table=Transaction,
        page=page,
        build_item=TransactionSummary.model_validate,
    )


def _create_search_condition(
    uow: UnitOfWork, user_id: UUID, search_text: str
) -> ColumnElement[bool]:
    """Find a whole reference through its index, and any other text as a substring."""
    code = search_text.upper().translate(DIGIT_BY_LETTER)
    is_reference = col(Transaction.reference) == f"{code[:2]}-{code[2:6]}-{code[6:10]}-{code[10:]}"
    reference_query = select(Transaction.id).where(is_reference, Transaction.user_id == user_id)
    if uow.session.exec(reference_query).first():
        return is_reference
    return col(Transaction.search_text).contains(search_text, autoescape=True)


def _split_query(
    query: SelectOfScalar[Transaction], filters: TransactionFilters
) -> list[SelectOfScalar[Transaction]]:
    """Return a query per type and asset column. With OR or IN, no index is read in page order."""
    queries = [query]
    if filters.types:
        queries = [query.where(Transaction.type == value) for value in set(filters.types)]
    if filters.asset_code:
        queries = [
            type_query.where(column == filters.asset_code)
            for type_query in queries
            for column in (Transaction.asset_code, Transaction.to_asset_code)
        ]
    return queries


def _merge_queries(
    queries: list[SelectOfScalar[Transaction]], page: PageRequest
) -> SelectOfScalar[Transaction]:
    if len(queries) == 1:
        return queries[0]
    page_id_queries = [
        select(restrict_to_page(query, table=Transaction, page=page).subquery().c.id)
        for query in queries
    ]
    return select(Transaction).where(col(Transaction.id).in_(union_all(*page_id_queries)))
