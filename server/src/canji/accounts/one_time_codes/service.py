"""Storage of one-time codes."""

import math
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlmodel import col, func, select, update

from canji.accounts.one_time_codes.models import CodePurpose, OneTimeCode
from canji.accounts.one_time_codes.schemas import CodeDelivery
from canji.accounts.one_time_codes.send_limits import RESEND_INTERVAL, find_earliest_send_time
from canji.accounts.users.models import User
from canji.accounts.users.service import lock_user
from canji.core.errors import ApiError, ErrorCode
from canji.core.unit_of_work import UnitOfWork

CODE_LIFETIME_MINUTES = 10
MAX_RESEND_AGE = timedelta(hours=1)


def create_code(
    uow: UnitOfWork, *, purpose: CodePurpose, user_id: UUID | None, destination: str, code_hash: str
) -> OneTimeCode:
    """Store a code. Raises rate_limited."""
    # The number is read before the limits, so that a parallel request is either counted or takes
    # this number.
    last_sequence_number = uow.session.exec(
        select(func.max(OneTimeCode.sequence_number)).where(OneTimeCode.destination == destination)
    ).one()
    code = OneTimeCode(
        purpose=purpose,
        user_id=user_id,
        destination=destination,
        sequence_number=(last_sequence_number or 0) + 1,
        code_hash=code_hash,
        created_at=uow.now,
    )
    delay = find_earliest_send_time(uow, code) - uow.now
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
    if code is None or code.is_closed or uow.now >= code.created_at + MAX_RESEND_AGE:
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
    def count_seconds_left(duration: timedelta) -> int:
        return max(0, math.ceil((code.created_at + duration - now).total_seconds()))

    return CodeDelivery(
        code_id=code.id,
        resend_in_seconds=count_seconds_left(RESEND_INTERVAL),
        expires_in_seconds=count_seconds_left(timedelta(minutes=CODE_LIFETIME_MINUTES)),
        has_failed=code.has_delivery_failed,
    )


def _build_rate_limit_error(delay: timedelta) -> ApiError:
    seconds = math.ceil(delay.total_seconds())
    message = f"another code can be sent after retry_after_seconds={seconds}"
    return ApiError(ErrorCode.RATE_LIMITED, message, retry_after_seconds=seconds)
