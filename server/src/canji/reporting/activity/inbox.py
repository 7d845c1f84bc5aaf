"""Lists notifications with the transactions that they concern."""

from uuid import UUID

from sqlmodel import col, select

from canji.accounts.notifications.inbox import list_notifications
from canji.accounts.notifications.schemas import NotificationResponse
from canji.core.pagination import Page, PageRequest
from canji.core.unit_of_work import UnitOfWork
from canji.money.transactions.models import Transaction
from canji.money.transactions.schemas import TransactionSummary, build_summaries


class InboxEntry(NotificationResponse):
    # transaction is set if resource_id names a transaction.
    transaction: TransactionSummary | None


def list_inbox_entries(uow: UnitOfWork, user_id: UUID, page: PageRequest) -> Page[InboxEntry]:
    notifications = list_notifications(uow, user_id, page)
    resource_ids = {item.resource_id for item in notifications.items if item.resource_id}
    query = select(Transaction).where(col(Transaction.id).in_(resource_ids))
    transactions = uow.session.exec(query).all()
    summaries: dict[UUID | None, TransactionSummary] = {
        summary.id: summary for summary in build_summaries(uow, user_id, transactions)
    }
    entries = [
        InboxEntry(**dict(item), transaction=summaries.get(item.resource_id))
        for item in notifications.items
    ]
    return Page(items=entries, next_cursor=notifications.next_cursor)
