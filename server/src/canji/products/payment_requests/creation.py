"""Creates requests, within limits that stop a requester from flooding other users."""

from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from sqlmodel import func, select

from canji.accounts.users.models import User
from canji.accounts.users.service import lock_user, require_active_user, require_undeleted_user
from canji.core.assets import AssetCode
from canji.core.clock import get_lagos_date, get_lagos_day_start
from canji.core.errors import ApiError, ErrorCode
from canji.core.money import format_amount, validate_precision
from canji.core.unit_of_work import UnitOfWork
from canji.money.assets.service import require_enabled_assets
from canji.products.payment_requests.models import (
    PaymentRequest,
)
from canji.products.payment_requests.notices import (
    describe_person,
    notify_about_request,
    publish_change,
)
from canji.products.payment_requests.records import (
    is_blocked,
    list_unpaid_records,
)

REQUEST_LIFETIME = timedelta(days=7)
MAX_DAILY_REQUEST_COUNT = 20
MAX_OPEN_REQUEST_COUNT_PER_PAYER = 3


def create_request(
    uow: UnitOfWork,
    requester_id: UUID,
    *,
    payer: User | None,
    asset_code: AssetCode,
    amount: Decimal,
    note: str | None = None,
    idempotency_key: UUID | None = None,
) -> PaymentRequest:
    """Create a request to payer, or a link. A known idempotency_key returns its request.

    Raises account_frozen, asset_disabled, idempotency_key_reused, request_limit_reached,
    requests_not_accepted and validation_failed.
    """
    requester = lock_user(uow, requester_id)
    request = PaymentRequest(
        user_id=requester_id,
        payer_id=payer.id if payer else None,
        requester_phone=requester.phone if payer else None,
        payer_phone=payer.phone if payer else None,
        asset_code=asset_code,
        amount=validate_precision(amount, asset_code),
        note=note,
        idempotency_key=idempotency_key,
        created_at=uow.now,
        expires_at=uow.now + REQUEST_LIFETIME,
    )
    if previous_request := _find_previous_request(uow, request):
        return previous_request
    require_undeleted_user(requester)
    require_active_user(requester)
    require_enabled_assets(uow, asset_code)
    _enforce_daily_count(uow, requester_id)
    if payer:
        _require_accepting_payer(uow, payer_id=payer.id, requester_id=requester_id)
        name = describe_person(uow, requester, viewer_id=payer.id)
        # The note is omitted, so that a stranger cannot put their own words in a push from Canji.
        body = f"{name} asks for {format_amount(amount, asset_code)}."
        notify_about_request(uow, payer.id, request, title="Payment request", body=body)
    uow.insert_row(request)
    publish_change(uow, request)
    return request


def _find_previous_request(uow: UnitOfWork, request: PaymentRequest) -> PaymentRequest | None:
    if request.idempotency_key is None:
        return None
    previous_request = uow.session.exec(
        select(PaymentRequest).where(
            PaymentRequest.user_id == request.user_id,
            PaymentRequest.idempotency_key == request.idempotency_key,
        )
    ).first()
    if previous_request and _get_terms(previous_request) != _get_terms(request):
        message = f"idempotency_key={request.idempotency_key} belongs to a different request"
        raise ApiError(ErrorCode.IDEMPOTENCY_KEY_REUSED, message)
    return previous_request


def _get_terms(request: PaymentRequest) -> tuple[object, ...]:
    return request.payer_id, request.asset_code, request.amount, request.note


def _enforce_daily_count(uow: UnitOfWork, requester_id: UUID) -> None:
    request_count = uow.session.exec(
        select(func.count()).where(
            PaymentRequest.user_id == requester_id,
            PaymentRequest.created_at >= get_lagos_day_start(get_lagos_date(uow.now)),
        )
    ).one()
    _enforce_count(request_count, limit=MAX_DAILY_REQUEST_COUNT, reason="daily")


def _require_accepting_payer(uow: UnitOfWork, *, payer_id: UUID, requester_id: UUID) -> None:
    if is_blocked(uow, payer_id=payer_id, requester_id=requester_id):
        message = f"payer accepts no requests from user_id={requester_id}"
        raise ApiError(ErrorCode.REQUESTS_NOT_ACCEPTED, message)
    unpaid_count = len(list_unpaid_records(uow, payer_id=payer_id, requester_id=requester_id))
    _enforce_count(unpaid_count, limit=MAX_OPEN_REQUEST_COUNT_PER_PAYER, reason="payer")


def _enforce_count(request_count: int, *, limit: int, reason: str) -> None:
    if request_count >= limit:
        message = f"request_count={request_count} has reached limit={limit} for reason={reason}"
        raise ApiError(
            ErrorCode.REQUEST_LIMIT_REACHED, message, limit=Decimal(limit), reason=reason
        )
