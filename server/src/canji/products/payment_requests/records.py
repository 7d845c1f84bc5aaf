"""Reads requests together with the rows that determine their status.

The status is derived on each read, so an expiry, a freeze, a deletion or a rejected transfer takes
effect with no job and no second write.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlmodel import col, or_, select

from canji.accounts.users.models import User, UserStatus
from canji.core.pagination import PageRequest, build_next_cursor, restrict_to_page
from canji.core.rows import build_not_found_error, get_unscoped_row, has_row, load_rows_by_id
from canji.core.unit_of_work import UnitOfWork
from canji.money.transactions.models import Transaction, TransactionStatus
from canji.products.payment_requests.models import (
    PaymentRequest,
    PaymentRequestStatus,
    RequesterBlock,
)
from canji.products.transfers.models import Transfer


@dataclass(frozen=True)
class RequestRecord:
    request: PaymentRequest
    requester: User
    # payer is the customer to whom the request is addressed. It is None for a link.
    payer: User | None
    debit: Transaction | None
    transfer: Transfer | None
    loaded_at: datetime

    @property
    def status(self) -> PaymentRequestStatus:
        # A released transfer is credited one commit before its debit completes.
        if self.transfer and self.transfer.credit_transaction_id:
            return PaymentRequestStatus.PAID
        if self.debit and self.debit.status is not TransactionStatus.REVERSED:
            return PaymentRequestStatus.PROCESSING
        if self.request.closed_status:
            return self.request.closed_status
        if self.request.expires_at <= self.loaded_at:
            return PaymentRequestStatus.EXPIRED
        if self.requester.deleted_at or (self.payer and self.payer.deleted_at):
            return PaymentRequestStatus.CANCELLED
        if self.requester.status is UserStatus.FROZEN:
            return PaymentRequestStatus.PAUSED
        return PaymentRequestStatus.OPEN


def get_visible_request(
    uow: UnitOfWork, request_id: UUID, viewer_id: UUID | None
) -> PaymentRequest:
    """Raises not_found, also for a request between two other users. None is a public viewer."""
    request = get_unscoped_row(uow, PaymentRequest, request_id)
    if request.payer_id is not None and viewer_id not in (request.user_id, request.payer_id):
        raise build_not_found_error(PaymentRequest, request_id)
    return request


def load_record(uow: UnitOfWork, request: PaymentRequest) -> RequestRecord:
    [record] = _load_records(uow, [request])
    return record


def list_records(
    uow: UnitOfWork, user_id: UUID, page: PageRequest
) -> tuple[list[RequestRecord], str | None]:
    """Return a page of the requests from and to user_id, newest first, and the next cursor."""
    query = select(PaymentRequest).where(
        or_(PaymentRequest.user_id == user_id, PaymentRequest.payer_id == user_id)
    )
    requests = uow.session.exec(restrict_to_page(query, table=PaymentRequest, page=page)).all()
    return _load_records(uow, requests[: page.limit]), build_next_cursor(requests, page)


def list_unexpired_records(
    uow: UnitOfWork, *, payer_id: UUID, requester_id: UUID | None = None
) -> list[RequestRecord]:
    """Return the unexpired requests to payer_id that neither user has closed, newest first."""
    query = select(PaymentRequest).where(
        PaymentRequest.payer_id == payer_id,
        PaymentRequest.expires_at > uow.now,
        col(PaymentRequest.closed_status).is_(None),
    )
    if requester_id is not None:
        query = query.where(PaymentRequest.user_id == requester_id)
    requests = uow.session.exec(query.order_by(col(PaymentRequest.expires_at).desc())).all()
    return _load_records(uow, requests)


def is_blocked(uow: UnitOfWork, *, payer_id: UUID, requester_id: UUID) -> bool:
    return has_row(
        uow,
        col(RequesterBlock.user_id) == payer_id,
        col(RequesterBlock.requester_id) == requester_id,
    )


def list_unpaid_records(
    uow: UnitOfWork, *, payer_id: UUID, requester_id: UUID
) -> list[RequestRecord]:
    records = list_unexpired_records(uow, payer_id=payer_id, requester_id=requester_id)
    return [record for record in records if record.status is not PaymentRequestStatus.PAID]


def _load_records(uow: UnitOfWork, requests: Sequence[PaymentRequest]) -> list[RequestRecord]:
    if not requests:
        return []
    user_ids = [user_id for request in requests for user_id in (request.user_id, request.payer_id)]
    transaction_ids = [request.transaction_id for request in requests]
    users = load_rows_by_id(uow, User, user_ids)
    debits = load_rows_by_id(uow, Transaction, transaction_ids)
    transfers = load_rows_by_id(uow, Transfer, transaction_ids)
    return [
        RequestRecord(
            request=request,
            requester=users[request.user_id],
            payer=users.get(request.payer_id),
            debit=debits.get(request.transaction_id),
            transfer=transfers.get(request.transaction_id),
            loaded_at=uow.now,
        )
        for request in requests
    ]
