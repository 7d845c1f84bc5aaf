from uuid import UUID

from sqlalchemy.exc import IntegrityError

from canji.accounts.contact_changes.history import archive_email, archive_phone
from canji.accounts.notifications.models import NotificationCategory
from canji.accounts.notifications.service import notify_user
from canji.accounts.one_time_codes.issuer import CodeIssuer
from canji.accounts.one_time_codes.models import CodePurpose, OneTimeCode
from canji.accounts.one_time_codes.schemas import CodeDelivery
from canji.accounts.one_time_codes.service import revoke_codes
from canji.accounts.users.models import User
from canji.accounts.users.service import (
    find_customer_by_email,
    find_customer_by_phone,
    lock_user,
    require_active_user,
)
from canji.core.errors import ApiError, ErrorCode
from canji.core.events import Topic
from canji.core.unit_of_work import UnitOfWork


def require_available_email(uow: UnitOfWork, email: str) -> None:
    """Raises email_taken."""
    if find_customer_by_email(uow, email):
        raise _build_email_taken_error()


def require_available_phone(uow: UnitOfWork, phone: str) -> None:
    """Raises phone_taken."""
    if find_customer_by_phone(uow, phone):
        raise _build_phone_taken_error()


def require_changeable_contacts(uow: UnitOfWork, user: User) -> None:
    """Raises account_frozen and contact_change_locked. Neither applies to a change by staff."""
    require_active_user(user)
    locked_until = user.contacts_locked_until
    if locked_until is not None and uow.now < locked_until:
        message = f"a PIN reset locks the contacts: locked_until={locked_until.isoformat()}"
        raise ApiError(ErrorCode.CONTACT_CHANGE_LOCKED, message, locked_until=locked_until)


def authorize_phone_change(uow: UnitOfWork, user: User, phone: str) -> str:
    """Return the e-mail address that must confirm the change of user's number to phone.

    Raises account_frozen, contact_change_locked, email_unverified and own_phone.
    """
    require_changeable_contacts(uow, user)
    if user.email is None or not user.email_verified:
        raise ApiError(ErrorCode.EMAIL_UNVERIFIED, f"user_id={user.id} has email_verified=false")
    if phone == user.phone:
        raise ApiError(ErrorCode.OWN_PHONE, "phone equals the current number", field="phone")
    return user.email


async def send_code_to_own_email(
    issuer: CodeIssuer, user_id: UUID, purpose: CodePurpose
) -> CodeDelivery:
    """Raises rate_limited, or state_conflict if the address of user_id was detached."""

    def store_code(uow: UnitOfWork) -> OneTimeCode:
        email = lock_user(uow, user_id).email
        if email is None:
            raise ApiError(ErrorCode.STATE_CONFLICT, f"user_id={user_id} has no email")
        return issuer.store_code(uow, purpose, user_id=user_id, destination=email)

    return await issuer.deliver_code(await issuer.dependencies.run_write(store_code))


def set_verified_email(uow: UnitOfWork, user: User, email: str) -> None:
    """Give the locked user the address at which they received a code.

    For a new address, raises account_frozen, contact_change_locked and email_taken.
    """
    if email != user.email:
        require_changeable_contacts(uow, user)
        change_email(uow, user, email)
    user.email_verified = True
    uow.publish_topics(user.id, Topic.PROFILE)


def detach_unverified_email(uow: UnitOfWork, user: User) -> None:
    """Free the address of the locked user for its real owner.

    Raises state_conflict if the address is verified or already detached.
    """
    if user.email is None or user.email_verified:
        raise ApiError(ErrorCode.STATE_CONFLICT, f"user_id={user.id} has no unverified email")
    archive_email(uow, user)
    user.email = None
    revoke_codes(uow, user)
    uow.publish_topics(user.id, Topic.PROFILE)
    notify_user(
        uow,
        user.id,
        category=NotificationCategory.SECURITY,
        title="Add your e-mail address",
        body=(
            "The address on your account belongs to someone else, so we removed it. "
            "Add your own in Settings so that you can always sign in."
        ),
    )


def change_email(uow: UnitOfWork, user: User, email: str) -> None:
    """Give the locked user an unverified address. Raises email_taken."""
    require_available_email(uow, email)
    archive_email(uow, user)
    user.email = email
    user.email_verified = False
    user.email_changed_at = uow.now
    try:
        uow.session.flush()
    except IntegrityError as error:
        raise _build_email_taken_error() from error
    _finish_change(uow, user, contact_name="e-mail", value=email)


def change_phone(uow: UnitOfWork, user: User, phone: str) -> None:
    """Replace the number of the locked user. Raises phone_taken."""
    require_available_phone(uow, phone)
    archive_phone(uow, user)
    user.phone = phone
    user.phone_changed_at = uow.now
    try:
        uow.session.flush()
    except IntegrityError as error:
        raise _build_phone_taken_error() from error
    _finish_change(uow, user, contact_name="phone number", value=phone)


def _finish_change(uow: UnitOfWork, user: User, *, contact_name: str, value: str) -> None:
    revoke_codes(uow, user)
    uow.publish_topics(user.id, Topic.PROFILE)
    notify_user(
        uow,
        user.id,
        category=NotificationCategory.SECURITY,
        title=f"Your {contact_name} was changed",
        body=f"It is now {value}. If this wasn’t you, freeze your account in Settings.",
    )


def _build_phone_taken_error() -> ApiError:
    return ApiError(ErrorCode.PHONE_TAKEN, "phone belongs to another user", field="phone")


def _build_email_taken_error() -> ApiError:
    return ApiError(ErrorCode.EMAIL_TAKEN, "email belongs to another user", field="email")
