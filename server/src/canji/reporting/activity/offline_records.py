"""What the app stores at launch, so that it opens without a connection."""

from uuid import UUID

from fastapi import APIRouter
from sqlmodel import col, select

from canji.accounts.sessions.authentication import CurrentUser
from canji.core.events import Topic
from canji.core.pagination import PageRequest
from canji.core.schemas import ApiModel
from canji.core.unit_of_work import UnitOfWork
from canji.dependencies import AppDependencies
from canji.integrations.banks.protocol import VirtualAccountDetails
from canji.money.transactions.models import Transaction
from canji.money.transactions.schemas import TransactionSummary, build_summaries
from canji.products.bills.models import BillPayment
from canji.products.funding.virtual_accounts import find_payable_account
from canji.reporting.activity.service import TransactionFilters, list_transactions

router = APIRouter(tags=[Topic.FUNDING])

TOKEN_PURCHASE_COUNT = 5


class OfflineRecordsResponse(ApiModel):
    # virtual_account is None until the account has been opened, and while funding is paused.
    virtual_account: VirtualAccountDetails | None
    # transactions has the first page of Activity, and the latest purchases of an electricity token.
    transactions: list[TransactionSummary]


@router.get("/offline-records")
def get_offline_records(user: CurrentUser, dependencies: AppDependencies) -> OfflineRecordsResponse:
    """It has no Transactions tag, because the app stores later changes from its other queries."""
    with dependencies.begin_read() as uow:
        return _load_offline_records(uow, user.id)


def _load_offline_records(uow: UnitOfWork, user_id: UUID) -> OfflineRecordsResponse:
    page = list_transactions(uow, user_id=user_id, filters=TransactionFilters(), page=PageRequest())
    token_purchases = uow.session.exec(
        select(Transaction)
        .join(BillPayment, col(BillPayment.transaction_id) == Transaction.id)
        .where(BillPayment.user_id == user_id, col(BillPayment.token).is_not(None))
        .order_by(col(BillPayment.created_at).desc(), col(BillPayment.id).desc())
        .limit(TOKEN_PURCHASE_COUNT)
    )
    page_ids = {summary.id for summary in page.items}
    older_purchases = [purchase for purchase in token_purchases if purchase.id not in page_ids]
    return OfflineRecordsResponse(
        virtual_account=find_payable_account(uow, user_id),
        transactions=[*page.items, *build_summaries(uow, user_id, older_purchases)],
    )
