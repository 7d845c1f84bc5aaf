from functools import partial
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from canji.accounts.sessions.authentication import CurrentUser
from canji.accounts.users.ownership import get_row
from canji.core.assets import AssetCode
from canji.core.events import Topic
from canji.core.pagination import Page, RequestedPage
from canji.core.schemas import MAX_LABEL_LENGTH, CalendarDate
from canji.dependencies import AppDependencies
from canji.money.transactions.models import Transaction, TransactionStatus, TransactionType
from canji.money.transactions.schemas import (
    TransactionResponse,
    TransactionSummary,
    load_transaction_response,
)
from canji.reporting.activity import service
from canji.reporting.activity.inbox import InboxEntry, list_inbox_entries
from canji.reporting.activity.takings import TakingsResponse, load_takings
from canji.web.user_limits import limit_user_requests

router = APIRouter(tags=[Topic.TRANSACTIONS])


@router.get("/transactions")
async def list_transactions(
    user: CurrentUser,
    dependencies: AppDependencies,
    page: RequestedPage,
    types: Annotated[list[TransactionType] | None, Query(alias="type")] = None,
    asset_code: Annotated[AssetCode | None, Query(alias="assetCode")] = None,
    status: TransactionStatus | None = None,
    search: Annotated[str | None, Query(max_length=MAX_LABEL_LENGTH)] = None,
    exclude_dust: Annotated[bool, Query(alias="excludeDust")] = False,
    from_date: Annotated[CalendarDate | None, Query(alias="fromDate")] = None,
    to_date: Annotated[CalendarDate | None, Query(alias="toDate")] = None,
) -> Page[TransactionSummary]:
    filters = service.TransactionFilters(
        types=frozenset(types or ()),
        asset_code=asset_code,
        status=status,
        search=search,
        exclude_dust=exclude_dust,
        from_date=from_date,
        to_date=to_date,
    )
    load_page = partial(service.list_transactions, user_id=user.id, filters=filters, page=page)
    if not filters.can_scan_history:
        return await dependencies.run_bounded_read(load_page)
    rate = dependencies.settings.search_rate_limit
    async with limit_user_requests(dependencies, user.id, scope="searches", rate=rate):
        return await dependencies.run_read(load_page)


@router.get("/transactions/{transaction_id}")
def get_transaction(
    transaction_id: UUID, user: CurrentUser, dependencies: AppDependencies
) -> TransactionResponse:
    with dependencies.begin_read() as uow:
        transaction = get_row(uow, Transaction, transaction_id, user_id=user.id)
        return load_transaction_response(uow, transaction.id)


@router.get("/takings")
def get_takings(user: CurrentUser, dependencies: AppDependencies) -> TakingsResponse:
    with dependencies.begin_read() as uow:
        return load_takings(uow, user.id)


@router.get("/notifications", tags=[Topic.NOTIFICATIONS])
async def list_notifications(
    user: CurrentUser, dependencies: AppDependencies, page: RequestedPage
) -> Page[InboxEntry]:
    return await dependencies.run_read(lambda uow: list_inbox_entries(uow, user.id, page))
