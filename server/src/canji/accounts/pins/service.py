"""PIN checks. Every check shares one attempt counter per user."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import TypeVar

from sqlmodel import func, select

from canji.accounts.notifications.models import NotificationCategory
from canji.accounts.notifications.service import notify_user
from canji.accounts.pins.hashing import matches_pin_hash
from canji.accounts.pins.models import PinLockout
from canji.accounts.sessions.service import revoke_sessions
from canji.accounts.users.models import User, UserSnapshot
from canji.accounts.users.service import lock_user, require_undeleted_user
from canji.core.errors import ApiError, ErrorCode
from canji.core.events import Topic
from canji.core.unit_of_work import UnitOfWork
from canji.dependencies import Dependencies

MAX_FAILED_ATTEMPT_COUNT = 5
LOCKOUT_MINUTES = 30
REVOKING_LOCKOUT_COUNT = 3
LOCKOUT_COUNT_WINDOW = timedelta(days=30)

ResultT = TypeVar("ResultT")


@dataclass(frozen=True)
class PinAttempt:
    """The result of the hash comparison, which is too slow to run under the user's lock."""

    # matched_pin_hash is None if the PIN was wrong. Keeping the hash detects a PIN change since the
    # comparison.
    matched_pin_hash: str | None


async def verify_pin(dependencies: Dependencies, user: UserSnapshot, pin: str) -> PinAttempt:
    """Compare pin with the hash. Only record_pin_attempt may reveal the result.

    Raises pin_locked and pin_reset_required before it hashes.
    """
    require_usable_pin(user, dependencies.clock.get_time())
    is_match = await matches_pin_hash(dependencies, user, pin)
    return PinAttempt(user.pin_hash if is_match else None)


def require_usable_pin(user: UserSnapshot, now: datetime) -> None:
    """Raises pin_reset_required, pin_locked, or unauthenticated for a deleted account."""
    require_undeleted_user(user)
    if user.pin_reset_required:
        raise ApiError(ErrorCode.PIN_RESET_REQUIRED, f"user_id={user.id} must reset the PIN")
    if user.pin_locked_until is not None and now < user.pin_locked_until:
        raise ApiError(
            ErrorCode.PIN_LOCKED,
            f"PIN is locked until locked_until={user.pin_locked_until.isoformat()}",
            locked_until=user.pin_locked_until,
        )


def record_pin_attempt(uow: UnitOfWork, user: User, attempt: PinAttempt) -> ApiError | None:
    """Count attempt for the locked user. Raises pin_locked.

    Returns pin_incorrect instead of raising it, because the caller must commit the count first.
    """
    require_usable_pin(user, uow.now)
    if attempt.matched_pin_hash is not None and attempt.matched_pin_hash == user.pin_hash:
        # Assigning even an equal value would make every payment flush the user.
        if user.failed_pin_attempt_count or user.pin_locked_until:
            user.failed_pin_attempt_count = 0
            user.pin_locked_until = None
        return None

    user.failed_pin_attempt_count += 1
    attempts_left = MAX_FAILED_ATTEMPT_COUNT - user.failed_pin_attempt_count
    message = f"PIN is incorrect: attempts_left={attempts_left}"
    if attempts_left > 0:
        return ApiError(ErrorCode.PIN_INCORRECT, message, attempts_left=attempts_left)

    user.failed_pin_attempt_count = 0
    user.pin_locked_until = uow.now + timedelta(minutes=LOCKOUT_MINUTES)
    _record_lockout(uow, user)
    return ApiError(
        ErrorCode.PIN_INCORRECT, message, attempts_left=0, locked_until=user.pin_locked_until
    )


async def execute_with_pin(
    dependencies: Dependencies,
    user: UserSnapshot,
    pin: str,
    write_change: Callable[[UnitOfWork, User], ResultT],
) -> ResultT:
    """Check pin, then call write_change with the locked user. Debits use execute_debit instead.

    Raises pin_incorrect and pin_locked.
    """
    attempt = await verify_pin(dependencies, user, pin)

    def write_if_authorized(uow: UnitOfWork) -> ResultT | ApiError:
        locked_user = lock_user(uow, user.id)
        return record_pin_attempt(uow, locked_user, attempt) or write_change(uow, locked_user)

    result = await dependencies.run_write(write_if_authorized)
    if isinstance(result, ApiError):
        raise result
    return result


def _record_lockout(uow: UnitOfWork, user: User) -> None:
    uow.insert_row(PinLockout(user_id=user.id, created_at=uow.now))
    uow.publish_topics(user.id, Topic.PROFILE)
    notify_user(
        uow,
        user.id,
        category=NotificationCategory.SECURITY,
        title="Your PIN is locked",
        body=(
            f"The wrong PIN was entered {MAX_FAILED_ATTEMPT_COUNT} times, so payments are paused "
            f"for {LOCKOUT_MINUTES} minutes. If this wasn’t you, freeze your account in Settings."
        ),
    )
    lockout_count = uow.session.exec(
        select(func.count()).where(
            PinLockout.user_id == user.id, PinLockout.created_at > uow.now - LOCKOUT_COUNT_WINDOW
        )
    ).one()
    if lockout_count >= REVOKING_LOCKOUT_COUNT:
        revoke_sessions(uow, user_id=user.id)
