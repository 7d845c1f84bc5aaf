"""Storage and send limits of one-time codes."""

import math
from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlmodel import col, select, update

from canji.accounts.one_time_codes.models import CodePurpose, OneTimeCode
from canji.accounts.one_time_codes.schemas import CodeDelivery
from canji.accounts.users.models import User
from canji.accounts.users.service import lock_user
from canji.core.errors import ApiError, ErrorCode
from canji.core.unit_of_work import UnitOfWork

CODE_LIFETIME_MINUTES = 10
RESEND_INTERVAL = timedelta(seconds=30)
MAX_SEND_COUNT = 5
# An older code counts towards no limit and cannot be resent, so its row can be deleted.
SEND_COUNT_WINDOW = timedelta(hours=1)


def create_code(
    uow: UnitOfWork, *, purpose: CodePurpose, user_id: UUID | None, destination: str, code_hash: str
) -> OneTimeCode:
    """Store a code. Raises rate_limited."""
    latest_codes = uow.session.exec(
        select(OneTimeCode)
        .where(OneTimeCode.destination == destination)
        .order_by(col(OneTimeCode.sequence_number).desc())
        .limit(MAX_SEND_COUNT)
    ).all()
    code = OneTimeCode(
        purpose=purpose,
        user_id=user_id,
        destination=destination,
        sequence_number=latest_codes[0].sequence_number + 1 if latest_codes else 1,
        code_hash=code_hash,
        created_at=uow.now,
    )
    delay = _compute_earliest_send_time(code, latest_codes) - uow.now
    if delay > timedelta():
        raise _build_rate_limit_error(delay)
    try:
        uow.insert_row(code)
    except IntegrityError as error:
        raise _build_rate_limit_error(RESEND_INTERVAL) from error
    return code


def get_open_code(uow: UnitOfWork, code_id: UUID) -> OneTimeCode:
    """Return a code that can be resent, though it may have expired. Raises code_expired."""
    code = uow.session.get(OneTimeCode, code_id)
    if code is None or code.is_closed or uow.now >= code.created_at + SEND_COUNT_WINDOW:
        raise ApiError(ErrorCode.CODE_EXPIRED, "code_id is unknown, closed or too old")
    return code


def lock_open_code(uow: UnitOfWork, code_id: UUID) -> tuple[OneTimeCode, User | None]:
    """Lock the user of code_id, then lock and reread the code. Raises code_expired."""
    user_id = get_open_code(uow, code_id).user_id
    user = lock_user(uow, user_id) if user_id else None
    uow.session.get(OneTimeCode, code_id, with_for_update=True, populate_existing=True)
    return get_open_code(uow, code_id), user


def has_expired(code: OneTimeCode, now: datetime) -> bool:
    return now >= code.created_at + timedelta(minutes=CODE_LIFETIME_MINUTES)


def revoke_codes(uow: UnitOfWork, user: User) -> None:
    """Close every code of the locked user."""
    uow.session.exec(
        update(OneTimeCode).where(col(OneTimeCode.user_id) == user.id).values(is_closed=True)
    )


def build_code_delivery(code: OneTimeCode, now: datetime) -> CodeDelivery:
    resend_delay = code.created_at + RESEND_INTERVAL - now
    return CodeDelivery(
        code_id=code.id,
        resend_in_seconds=max(0, math.ceil(resend_delay.total_seconds())),
        has_failed=code.has_delivery_failed,
    )


def _compute_earliest_send_time(code: OneTimeCode, latest_codes: Sequence[OneTimeCode]) -> datetime:
    send_times = [
        earlier_code.created_at + RESEND_INTERVAL
        for earlier_code in latest_codes
        if (earlier_code.purpose, earlier_code.user_id) == (code.purpose, code.user_id)
    ]
    if len(latest_codes) == MAX_SEND_COUNT:
        send_times.append(latest_codes[-1].created_at + SEND_COUNT_WINDOW)
    return max(send_times, default=code.created_at)


def _build_rate_limit_error(delay: timedelta) -> ApiError:
    seconds = math.ceil(delay.total_seconds())
    message = f"destination can receive another code after retry_after_seconds={seconds}"
    return ApiError(ErrorCode.RATE_LIMITED, message, retry_after_seconds=seconds)
