from sqlmodel import select

from canji.accounts.notifications.models import NotificationCategory
from canji.accounts.notifications.service import notify_user
from canji.accounts.passkeys.assertions import build_unregistered_passkey_error, verify_assertion
from canji.accounts.passkeys.devices import record_passkey_use
from canji.accounts.passkeys.models import Passkey
from canji.accounts.passkeys.schemas import PasskeyAssertion
from canji.accounts.sessions.service import encode_access_token, insert_session
from canji.accounts.sign_in.schemas import SignInResponse
from canji.accounts.users.models import User
from canji.accounts.users.service import lock_user
from canji.core.errors import ApiError, ErrorCode
from canji.core.unit_of_work import UnitOfWork

PASSKEY_PURPOSE = "sign-in"


def sign_in_passkey_owner(
    uow: UnitOfWork, assertion: PasskeyAssertion, *, device_name: str
) -> SignInResponse:
    """Sign in the owner of the passkey that signed assertion. Raises passkey_invalid."""
    query = select(Passkey.user_id).where(Passkey.credential_id == assertion.id)
    user_id = uow.session.exec(query).first()
    user = lock_user(uow, user_id) if user_id else None
    if user is None or user.deleted_at is not None:
        raise build_unregistered_passkey_error()
    passkey = verify_assertion(uow, assertion, user_id=None, purpose=PASSKEY_PURPOSE)
    return sign_in_user(uow, user, device_name=device_name, passkey=passkey)


def sign_in_user(
    uow: UnitOfWork, user: User, *, device_name: str, passkey: Passkey | None = None
) -> SignInResponse:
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
    user_session = insert_session(uow, user_id=user.id, device_name=device_name)
    if passkey is not None:
        record_passkey_use(uow, passkey, user_session.id)
    return SignInResponse(access_token=encode_access_token(uow, user_session))
