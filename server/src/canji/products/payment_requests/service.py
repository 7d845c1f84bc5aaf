"""Every change of a request holds the lock of its requester."""

from uuid import UUID

from canji.accounts.users.models import User
from canji.accounts.users.names import get_display_name
from canji.accounts.users.ownership import get_row, lock_row
from canji.accounts.users.service import lock_user
from canji.core.errors import ApiError, ErrorCode
from canji.core.events import Topic
from canji.core.money import format_amount
from canji.core.rows import build_not_found_error, get_unscoped_row
from canji.core.unit_of_work import UnitOfWork
from canji.money.transactions.models import Transaction
from canji.products.payment_requests.models import (
    PaymentRequest,
    PaymentRequestStatus,
    RequesterBlock,
)
from canji.products.payment_requests.notices import (
    describe_person,
    notify_about_request,
    publish_resolution,
)
from canji.products.payment_requests.records import (
    RequestRecord,
    get_visible_request,
    is_blocked,
    list_unpaid_records,
    load_record,
)
from canji.products.transfers.service import create_transfer

CLOSABLE_STATUSES = (PaymentRequestStatus.OPEN, PaymentRequestStatus.PAUSED)


def get_requester_id(uow: UnitOfWork, request_id: UUID, *, payer_id: UUID) -> UUID:
    """Return whom payer_id would pay. Raises not_found and own_request."""
    request = get_visible_request(uow, request_id, payer_id)
    if request.user_id == payer_id:
        raise ApiError(ErrorCode.OWN_REQUEST, f"request_id={request_id} belongs to the payer")
    return request.user_id


def pay_request(uow: UnitOfWork, payer: User, *, request_id: UUID) -> Transaction:
    """Pay a request that get_requester_id accepted. Both users must be locked.

    Raises request_closed and whatever create_transfer raises.
    """
    record = _lock_record(uow, request_id)
    _require_status(record, PaymentRequestStatus.OPEN)
    request = record.request
    debit = create_transfer(
        uow,
        payer,
        recipient_id=request.user_id,
        asset_code=request.asset_code,
        amount=request.amount,
        note=request.note,
        shares_phone=request.payer_id is not None,
    )
    request.transaction_id = debit.id
    publish_resolution(uow, request)
    return debit


def cancel_request(uow: UnitOfWork, request_id: UUID, *, requester_id: UUID) -> RequestRecord:
    """A repeated call changes nothing. Raises not_found and request_closed."""
    get_row(uow, PaymentRequest, request_id, user_id=requester_id)
    record = _lock_record(uow, request_id)
    _require_status(record, *CLOSABLE_STATUSES, PaymentRequestStatus.CANCELLED)
    _close_request(uow, record.request, PaymentRequestStatus.CANCELLED)
    return record


def decline_request(uow: UnitOfWork, request_id: UUID, *, payer_id: UUID) -> RequestRecord:
    """A repeated call changes nothing. Raises not_found and request_closed."""
    record = _lock_received_record(uow, request_id, payer_id)
    if record.status is PaymentRequestStatus.DECLINED:
        return record
    _require_status(record, *CLOSABLE_STATUSES)
    request = record.request
    _close_request(uow, request, PaymentRequestStatus.DECLINED)
    payer = uow.session.get_one(User, payer_id)
    payer_name = describe_person(uow, payer, viewer_id=request.user_id)
    amount = format_amount(request.amount, request.asset_code)
    body = f"{payer_name} declined your request for {amount}."
    notify_about_request(uow, request.user_id, request, title="Request declined", body=body)
    return record


def block_requester(uow: UnitOfWork, request_id: UUID, *, payer_id: UUID) -> RequestRecord:
    """Block the requester and decline their unpaid requests with no notice. Raises not_found."""
    record = _lock_received_record(uow, request_id, payer_id)
    requester_id = record.requester.id
    if not is_blocked(uow, payer_id=payer_id, requester_id=requester_id):
        block = RequesterBlock(
            user_id=payer_id,
            requester_id=requester_id,
            display_name=get_display_name(record.requester),
            phone=record.request.requester_phone or record.requester.phone,
            created_at=uow.now,
        )
        uow.insert_row(block)
    # A request with a held transfer is closed too, so that a rejection does not reopen it.
    for other_record in list_unpaid_records(uow, payer_id=payer_id, requester_id=requester_id):
        _close_request(uow, other_record.request, PaymentRequestStatus.DECLINED)
    uow.publish_topics(payer_id, Topic.PAYMENT_REQUESTS)
    return record


def unblock_requester(uow: UnitOfWork, block_id: UUID, *, user_id: UUID) -> None:
    """Raises not_found."""
    lock_user(uow, user_id)
    uow.session.delete(get_row(uow, RequesterBlock, block_id, user_id=user_id))
    uow.publish_topics(user_id, Topic.PAYMENT_REQUESTS)


def _lock_record(uow: UnitOfWork, request_id: UUID) -> RequestRecord:
    return load_record(uow, lock_row(uow, PaymentRequest, request_id))


def _lock_received_record(uow: UnitOfWork, request_id: UUID, payer_id: UUID) -> RequestRecord:
    if get_unscoped_row(uow, PaymentRequest, request_id).payer_id != payer_id:
        raise build_not_found_error(PaymentRequest, request_id)
    return _lock_record(uow, request_id)


def _require_status(record: RequestRecord, *statuses: PaymentRequestStatus) -> None:
    if record.status not in statuses:
        message = f"request_id={record.request.id} has status={record.status}"
        raise ApiError(ErrorCode.REQUEST_CLOSED, message, reason=record.status)


def _close_request(uow: UnitOfWork, request: PaymentRequest, status: PaymentRequestStatus) -> None:
    request.closed_status = status
    publish_resolution(uow, request)
