"""Creation, change and reset of a PIN. Each function takes a locked user."""

from uuid import UUID

from canji.accounts.notifications.models import NotificationCategory
from canji.accounts.notifications.service import notify_user
from canji.accounts.one_time_codes.service import revoke_codes
from canji.accounts.pins.hashing import hash_pin
from canji.accounts.sessions.service import revoke_sessions
from canji.accounts.users.models import User, UserSnapshot
from canji.accounts.users.service import require_active_user, revoke_standing_authorizations
from canji.core.errors import ApiError, ErrorCode
from canji.core.events import Topic
from canji.core.unit_of_work import UnitOfWork
from canji.dependencies import Dependencies

# 0 is at both ends, because it precedes 1 in counting and follows 9 on a keypad.
DIGIT_SEQUENCE = "01234567890"


def require_strong_pin(pin: str) -> None:
    """Raises pin_too_simple for one repeated digit or an ascending or descending sequence."""
    if len(set(pin)) == 1 or pin in DIGIT_SEQUENCE or pin[::-1] in DIGIT_SEQUENCE:
        message = "new_pin is a repeated digit or a sequence"
        raise ApiError(ErrorCode.PIN_TOO_SIMPLE, message, field="newPin")


def build_unchanged_pin_error() -> ApiError:
    return ApiError(ErrorCode.PIN_UNCHANGED, "new_pin equals the current PIN", field="newPin")


async def hash_new_pin(dependencies: Dependencies, user: UserSnapshot, pin: str) -> str:
    """Raises pin_too_simple."""
    require_strong_pin(pin)
    return await hash_pin(dependencies, user, pin)


def create_pin(uow: UnitOfWork, user: User, *, pin_hash: str) -> None:
    """Raises account_frozen, onboarding_incomplete, and state_conflict if there is a PIN."""
    require_active_user(user)
    if not user.phone_verified:
        raise ApiError(ErrorCode.ONBOARDING_INCOMPLETE, "a PIN needs phone_verified=true")
    if user.has_pin:
        raise ApiError(ErrorCode.STATE_CONFLICT, f"user_id={user.id} already has a PIN")
    user.pin_hash = pin_hash
    uow.publish_topics(user.id, Topic.PROFILE)


def change_pin(uow: UnitOfWork, user: User, *, pin_hash: str) -> None:
    """Replace the PIN, and revoke whatever the previous one authorized. Raises account_frozen."""
    require_active_user(user)
    user.pin_hash = pin_hash
    user.failed_pin_attempt_count = 0
    revoke_codes(uow, user)
    revoke_standing_authorizations(uow, user)
    notify_user(
        uow,
        user.id,
        category=NotificationCategory.SECURITY,
        title="Your PIN was changed",
        body="If this wasn’t you, freeze your account in Settings and contact support.",
    )


def reset_pin(uow: UnitOfWork, user: User, *, pin_hash: str, session_id: UUID) -> None:
    """Replace a forgotten PIN and revoke every session but session_id. A lockout continues."""
    change_pin(uow, user, pin_hash=pin_hash)
    user.pin_reset_at = uow.now
    user.pin_reset_required = False
    uow.publish_topics(user.id, Topic.PROFILE)
    revoke_sessions(uow, user_id=user.id, except_session_id=session_id)
