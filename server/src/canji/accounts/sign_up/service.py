"""A registration is a user whose phone is unverified. It reserves no phone or e-mail."""

from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlmodel import col, delete, not_, or_, select

from canji.accounts.contact_changes.service import require_available_email, require_available_phone
from canji.accounts.one_time_codes.models import OneTimeCode
from canji.accounts.one_time_codes.service import has_expired, revoke_codes
from canji.accounts.users.models import User
from canji.accounts.users.service import lock_user
from canji.core.errors import ApiError, ErrorCode
from canji.core.unit_of_work import UnitOfWork


def create_registration(uow: UnitOfWork, *, email: str, phone: str) -> User:
    """A taken phone or e-mail is revealed only after the phone code is accepted."""
    user = User(email=email, phone=phone, created_at=uow.now)
    uow.insert_row(user)
    return user


def lock_registration(uow: UnitOfWork, user_id: UUID) -> User:
    """Raises state_conflict if the phone of user_id is already verified."""
    user = lock_user(uow, user_id)
    if user.phone_verified:
        raise ApiError(ErrorCode.STATE_CONFLICT, f"user_id={user_id} has phone_verified=true")
    return user


def change_contacts(uow: UnitOfWork, user: User, *, email: str, phone: str) -> None:
    """Correct a locked registration."""
    if phone != user.phone:
        revoke_codes(uow, user)
    user.email = email
    user.phone = phone


def find_unexpired_code(uow: UnitOfWork, user: User) -> OneTimeCode | None:
    """Return the phone code of a registration, which has at most one open code."""
    code = uow.session.exec(
        select(OneTimeCode).where(OneTimeCode.user_id == user.id, not_(OneTimeCode.is_closed))
    ).first()
    return None if code is None or has_expired(code, uow.now) else code


def complete_registration(uow: UnitOfWork, user: User) -> None:
    """Verify the phone of a locked registration, and delete those that compete with it.

    Raises phone_taken and email_taken, or state_conflict if a parallel request took either.
    """
    require_available_phone(uow, user.phone)
    if user.email is not None:
        require_available_email(uow, user.email)
    user.phone_verified = True
    try:
        uow.session.flush()
    except IntegrityError as error:
        message = "phone or email was taken by a parallel request"
        raise ApiError(ErrorCode.STATE_CONFLICT, message) from error

    # A locked competitor may be waiting on the unique index, so waiting for it would deadlock.
    competitor_ids = (
        select(User.id)
        .where(not_(User.phone_verified), or_(User.phone == user.phone, User.email == user.email))
        .with_for_update(skip_locked=True)
    )
    uow.session.exec(delete(User).where(col(User.id).in_(competitor_ids)))
