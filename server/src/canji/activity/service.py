from dataclasses import dataclass
from uuid import UUID

from sqlmodel import col, or_, select

from canji.core.assets import AssetCode
from canji.core.pagination import Page, PageRequest, fetch_page
from canji.core.unit_of_work import UnitOfWork
from canji.transactions.models import Transaction, TransactionStatus, TransactionType
from canji.transactions.schemas import TransactionSummary


@dataclass(frozen=True)
class TransactionFilters:
    types: list[TransactionType] | None = None
    asset_code: AssetCode | None = None
    status: TransactionStatus | None = None


def list_transactions(
    uow: UnitOfWork, *, user_id: UUID, filters: TransactionFilters, page: PageRequest
) -> Page[TransactionSummary]:
    """Return a page of transactions, newest first. A trade matches either of its assets."""
    query = select(Transaction).where(Transaction.user_id == user_id)
    if filters.types:
        query = query.where(col(Transaction.type).in_(filters.types))
    if filters.status:
        query = query.where(Transaction.status == filters.status)
    if filters.asset_code:
        query = query.where(
            or_(
                Transaction.asset_code == filters.asset_code,
                Transaction.to_asset_code == filters.asset_code,
            )
        )
    return fetch_page(
        uow.session,
        query,
        table=Transaction,
        page=page,
        build_item=TransactionSummary.model_validate,
    )
