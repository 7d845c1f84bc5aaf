"""What staff do to take an account back from a thief. Each function takes a locked user."""

from collections.abc import Collection
from enum import StrEnum, auto

from canji.accounts.contact_changes.models import ContactKind
from canji.accounts.contact_changes.service import change_email, change_phone
from canji.accounts.notifications.models import NotificationCategory
from canji.accounts.notifications.service import notify_user
from canji.accounts.one_time_codes.service import revoke_codes
from canji.accounts.passkeys.removal import remove_all_passkeys
from canji.accounts.sessions.service import revoke_sessions
from canji.accounts.users.models import FreezeInitiator, User, UserStatus
from canji.accounts.users.service import revoke_standing_authorizations, set_user_status
from canji.core.errors import ApiError, ErrorCode
from canji.core.unit_of_work import UnitOfWork


class SecurityMeasure(StrEnum):
    FREEZE = auto()
    END_SESSIONS = auto()
    REMOVE_PASSKEYS = auto()
    REQUIRE_NEW_PIN = auto()


NOTICE_BY_MEASURE = {
    SecurityMeasure.FREEZE: "Your account is frozen.",
    SecurityMeasure.END_SESSIONS: "We signed out all your devices.",
    SecurityMeasure.REMOVE_PASSKEYS: "We removed your passkeys.",
    SecurityMeasure.REQUIRE_NEW_PIN: "You’ll need to reset your PIN.",
}


def secure_account(uow: UnitOfWork, user: User, measures: Collection[SecurityMeasure]) -> None:
    """Apply measures together, so that a thief cannot act between them. Raises state_conflict."""
    _require_customer(user)
    if SecurityMeasure.FREEZE in measures:
        set_user_status(uow, user, UserStatus.FROZEN, initiator=FreezeInitiator.STAFF)
    if SecurityMeasure.END_SESSIONS in measures:
        revoke_sessions(uow, user_id=user.id)
    if SecurityMeasure.REMOVE_PASSKEYS in measures:
        remove_all_passkeys(uow, user)
    if SecurityMeasure.REQUIRE_NEW_PIN in measures:
        user.pin_reset_required = True
    revoke_codes(uow, user)
    revoke_standing_authorizations(uow, user)
    notify_user(
        uow,
        user.id,
        category=NotificationCategory.SECURITY,
        title="We secured your account",
        body=" ".join(NOTICE_BY_MEASURE[measure] for measure in measures),
    )


def replace_contact(uow: UnitOfWork, user: User, kind: ContactKind, value: str) -> None:
    """Raises email_taken, phone_taken and state_conflict. A freeze does not prevent it.

    An address is left unverified, so that signing in with a mistyped one also needs an SMS code.
    """
    _require_customer(user)
    match kind:
        case ContactKind.EMAIL:
            change_email(uow, user, value)
        case ContactKind.PHONE:
            change_phone(uow, user, value)
    revoke_standing_authorizations(uow, user)


def _require_customer(user: User) -> None:
    if user.deleted_at is not None or not user.phone_verified:
        message = f"user_id={user.id} is deleted or has phone_verified=false"
        raise ApiError(ErrorCode.STATE_CONFLICT, message)
