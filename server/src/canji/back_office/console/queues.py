"""Which rows each queue lists. Every tab has one status, so it reads one range of an index."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any, Generic
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, select
from sqlmodel.sql.expression import SelectOfScalar

from canji.back_office.approvals.models import ApprovalRequest, ApprovalStatus
from canji.back_office.console.search import SearchMatch
from canji.back_office.support.models import SupportTicket, TicketStatus
from canji.core.pagination import RowT
from canji.core.unit_of_work import UnitOfWork
from canji.integrations.paypal.protocol import DisputeStatus
from canji.money.identity.models import IdentityDocument, IdentityDocumentStatus
from canji.money.operations.models import DispatchState, HoldStatus, Operation, RiskHold
from canji.money.suspense.models import SuspenseItem, SuspenseStatus
from canji.money.transactions.models import Transaction
from canji.products.loans.models import Loan, LoanStatus
from canji.products.remittances.models import (
    RemittanceDispute,
    RemittanceStatus,
    RemittanceTransfer,
)

# Counting stops here, so that the sidebar costs the same however long a queue is.
MAX_EXACT_COUNT = 99


@dataclass(frozen=True)
class Tab:
    name: str
    condition: ColumnElement[bool]
    # Rows that wait for staff are counted and listed oldest first. Others are listed newest first.
    is_waiting: bool = False


@dataclass(frozen=True)
class Queue(Generic[RowT]):
    name: str
    table: type[RowT]
    tabs: tuple[Tab, ...]
    match_search: Callable[[SearchMatch], ColumnElement[bool]]
    # A row that has only a transaction belongs to that transaction's customer.
    get_user_id: Callable[[RowT], UUID | None] = lambda _row: None
    get_transaction_id: Callable[[RowT], UUID | None] = lambda _row: None
    timestamp_column: str = "created_at"
    minimum_age: timedelta | None = None


@dataclass(frozen=True)
class Backlog:
    # tab_counts is keyed by tab name. MAX_EXACT_COUNT + 1 stands for any larger number.
    tab_counts: dict[str, int]
    oldest_timestamp: datetime | None

    @property
    def total_count(self) -> int:
        return sum(self.tab_counts.values())


def _select_transaction_ids(match: SearchMatch) -> SelectOfScalar[UUID]:
    query = select(Transaction.id).where(col(Transaction.user_id).in_(match.user_ids))
    return query.where(Transaction.id == match.transaction_id) if match.transaction_id else query


APPROVAL_STATUS = col(ApprovalRequest.status)
APPROVAL_QUEUE = Queue(
    "approvals",
    ApprovalRequest,
    tabs=(
        Tab("waiting", APPROVAL_STATUS == ApprovalStatus.WAITING, is_waiting=True),
        Tab("approved", APPROVAL_STATUS == ApprovalStatus.APPROVED),
        Tab("declined", APPROVAL_STATUS == ApprovalStatus.DECLINED),
    ),
    match_search=lambda match: col(ApprovalRequest.user_id).in_(match.user_ids),
    get_user_id=lambda request: request.user_id,
)

FLAGGED_QUEUE = Queue(
    "flagged",
    RiskHold,
    tabs=(
        Tab("waiting", col(RiskHold.status) == HoldStatus.WAITING, is_waiting=True),
        Tab("released", col(RiskHold.status) == HoldStatus.RELEASED),
        Tab("rejected", col(RiskHold.status) == HoldStatus.REJECTED),
    ),
    match_search=lambda match: col(RiskHold.id).in_(_select_transaction_ids(match)),
    get_transaction_id=lambda hold: hold.id,
)

LOAN_QUEUE = Queue(
    "loans",
    Loan,
    tabs=(
        Tab("waiting", col(Loan.status) == LoanStatus.APPLIED, is_waiting=True),
        Tab("active", col(Loan.status) == LoanStatus.DISBURSED),
        Tab("overdue", col(Loan.status) == LoanStatus.OVERDUE),
        Tab("repaid", col(Loan.status) == LoanStatus.REPAID),
        Tab("rejected", col(Loan.status) == LoanStatus.REJECTED),
        Tab("cancelled", col(Loan.status) == LoanStatus.CANCELLED),
    ),
    match_search=lambda match: col(Loan.user_id).in_(match.user_ids),
    get_user_id=lambda loan: loan.user_id,
)

IS_PENDING_REMITTANCE = col(RemittanceTransfer.status) == RemittanceStatus.PENDING
IS_UNMATCHED_REMITTANCE = col(RemittanceTransfer.user_id).is_(None)
REMITTANCE_QUEUE = Queue(
    "remittances",
    RemittanceTransfer,
    tabs=(
        Tab("unmatched", IS_PENDING_REMITTANCE & IS_UNMATCHED_REMITTANCE, is_waiting=True),
        Tab("held", col(RemittanceTransfer.status) == RemittanceStatus.RECEIVED, is_waiting=True),
        Tab("with_paypal", IS_PENDING_REMITTANCE & ~IS_UNMATCHED_REMITTANCE),
        Tab("credited", col(RemittanceTransfer.status) == RemittanceStatus.CREDITED),
        Tab("failed", col(RemittanceTransfer.status) == RemittanceStatus.FAILED),
    ),
    match_search=lambda match: (
        col(RemittanceTransfer.user_id).in_(match.user_ids)
        if match.user_ids
        else col(RemittanceTransfer.paypal_ref) == match.text.upper()
    ),
    get_user_id=lambda transfer: transfer.user_id,
)

DISPUTE_QUEUE = Queue(
    "disputes",
    RemittanceDispute,
    tabs=tuple(
        Tab(
            status, col(RemittanceDispute.status) == status, is_waiting=status is DisputeStatus.OPEN
        )
        for status in DisputeStatus
    ),
    match_search=lambda match: (
        col(RemittanceDispute.user_id).in_(match.user_ids)
        if match.user_ids
        else col(RemittanceDispute.paypal_ref) == match.text.upper()
    ),
    get_user_id=lambda dispute: dispute.user_id,
)

TICKET_QUEUE = Queue(
    "tickets",
    SupportTicket,
    tabs=(
        Tab("open", col(SupportTicket.status) == TicketStatus.OPEN, is_waiting=True),
        Tab("answered", col(SupportTicket.status) == TicketStatus.ANSWERED),
        Tab("closed", col(SupportTicket.status) == TicketStatus.CLOSED),
    ),
    match_search=lambda match: col(SupportTicket.user_id).in_(match.user_ids),
    get_user_id=lambda ticket: ticket.user_id,
    get_transaction_id=lambda ticket: ticket.transaction_id,
    timestamp_column="opened_at",
)

DOCUMENT_STATUS = col(IdentityDocument.status)
DOCUMENT_QUEUE = Queue(
    "documents",
    IdentityDocument,
    tabs=(
        Tab("waiting", DOCUMENT_STATUS == IdentityDocumentStatus.PENDING, is_waiting=True),
        Tab("approved", DOCUMENT_STATUS == IdentityDocumentStatus.APPROVED),
        Tab("rejected", DOCUMENT_STATUS == IdentityDocumentStatus.REJECTED),
    ),
    match_search=lambda match: col(IdentityDocument.user_id).in_(match.user_ids),
    get_user_id=lambda document: document.user_id,
)

PENDING_QUEUE = Queue(
    "pending",
    Operation,
    tabs=(
        Tab("with_provider", col(Operation.state) == DispatchState.SUBMITTED, is_waiting=True),
        Tab("not_sent", col(Operation.state) == DispatchState.QUEUED, is_waiting=True),
    ),
    match_search=lambda match: col(Operation.id).in_(_select_transaction_ids(match)),
    get_transaction_id=lambda operation: operation.id,
    minimum_age=timedelta(hours=1),
)

SUSPENSE_QUEUE = Queue(
    "suspense",
    SuspenseItem,
    tabs=tuple(
        Tab(status, col(SuspenseItem.status) == status, is_waiting=status is SuspenseStatus.OPEN)
        for status in SuspenseStatus
    ),
    match_search=lambda match: col(SuspenseItem.user_id).in_(match.user_ids),
    get_user_id=lambda item: item.user_id,
    get_transaction_id=lambda item: item.transaction_id,
)

# The order is that of the sidebar. The row type is Any, because each queue has its own.
QUEUES: tuple[Queue[Any], ...] = (
    APPROVAL_QUEUE,
    FLAGGED_QUEUE,
    LOAN_QUEUE,
    REMITTANCE_QUEUE,
    DISPUTE_QUEUE,
    TICKET_QUEUE,
    DOCUMENT_QUEUE,
    PENDING_QUEUE,
    SUSPENSE_QUEUE,
)


def list_tab_conditions(uow: UnitOfWork, queue: Queue[RowT], tab: Tab) -> list[ColumnElement[bool]]:
    if queue.minimum_age is None:
        return [tab.condition]
    return [tab.condition, col(queue.table.created_at) <= uow.now - queue.minimum_age]


def measure_backlog(uow: UnitOfWork, queue: Queue[RowT]) -> Backlog:
    column = col(getattr(queue.table, queue.timestamp_column))
    query = select(column).order_by(column).limit(MAX_EXACT_COUNT + 1)
    timestamps = {
        tab.name: uow.session.exec(query.where(*list_tab_conditions(uow, queue, tab))).all()
        for tab in queue.tabs
        if tab.is_waiting
    }
    return Backlog(
        tab_counts={name: len(values) for name, values in timestamps.items()},
        oldest_timestamp=min((values[0] for values in timestamps.values() if values), default=None),
    )
