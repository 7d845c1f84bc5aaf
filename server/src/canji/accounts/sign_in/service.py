from sqlmodel import select

from canji.accounts.notifications.models import NotificationCategory
from canji.accounts.notifications.service import notify_user
from canji.accounts.passkeys.assertions import verify_assertion
from canji.accounts.passkeys.models import Passkey
from canji.accounts.passkeys.schemas import PasskeyAssertion
from canji.accounts.sessions.service import create_session
from canji.accounts.sign_in.schemas import SignInResponse
from canji.accounts.users.models import User
from canji.accounts.users.service import lock_user
from canji.core.errors import ApiError, ErrorCode
from canji.core.unit_of_work import UnitOfWork

PASSKEY_PURPOSE = "sign-in"


def authenticate_passkey(uow: UnitOfWork, assertion: PasskeyAssertion) -> User:
    """Return the locked owner of the passkey that signed assertion. Raises passkey_invalid."""
    query = select(Passkey.user_id).where(Passkey.credential_id == assertion.id)
    user_id = uow.session.exec(query).first()
    user = lock_user(uow, user_id) if user_id else None
    if user is None or user.deleted_at is not None:
        raise ApiError(ErrorCode.PASSKEY_INVALID, "credential id is not registered")
    verify_assertion(uow, assertion, user_id=None, purpose=PASSKEY_PURPOSE)
    return user


def sign_in_user(uow: UnitOfWork, user: User, *, device_name: str) -> SignInResponse:
    """Start a session for the locked, authenticated user. Raises not_found if it is deleted."""
    if user.deleted_at is not None:
        raise ApiError(ErrorCode.NOT_FOUND, f"user_id={user.id} is deleted")
    notify_user(
        uow,
        user.id,
        category=NotificationCategory.SECURITY,
        title="New sign-in",
        body=(
            f"Your account was opened on {device_name}. "
            "If this wasn’t you, sign that device out in Settings."
        ),
    )
    return SignInResponse(
        access_token=create_session(uow, user_id=user.id, device_name=device_name)
    )
