"""Each function takes a locked user. A freeze does not prevent a removal."""

from collections.abc import Collection
from uuid import UUID

from sqlmodel import col, delete

from canji.accounts.passkeys.devices import list_passkeys, load_passkey_responses
from canji.accounts.passkeys.models import Passkey, PasskeyChallenge
from canji.accounts.passkeys.registration import notify_passkey_change
from canji.accounts.sessions.service import revoke_session
from canji.accounts.users.models import User
from canji.accounts.users.ownership import get_row
from canji.accounts.users.service import revoke_standing_authorizations
from canji.core.errors import ApiError, ErrorCode
from canji.core.events import Topic
from canji.core.unit_of_work import UnitOfWork


def remove_passkeys(uow: UnitOfWork, user: User, *, passkey_ids: Collection[UUID]) -> None:
    """Raises not_found, and last_sign_in_method if no passkey or verified e-mail would remain."""
    passkeys = [
        get_row(uow, Passkey, passkey_id, user_id=user.id) for passkey_id in set(passkey_ids)
    ]
    if not user.email_verified and len(passkeys) == len(list_passkeys(uow, user.id)):
        message = f"user_id={user.id} has no other passkey and email_verified=false"
        raise ApiError(ErrorCode.LAST_SIGN_IN_METHOD, message)
    for passkey in passkeys:
        uow.session.delete(passkey)
        notify_passkey_change(uow, passkey, "removed")


def remove_lost_passkeys(
    uow: UnitOfWork, user: User, *, passkey_ids: Collection[UUID], current_session_id: UUID
) -> None:
    """Like remove_passkeys, but also end the other sessions on devices that hold one of them.

    A lost device can have signed in again since it was signed out.
    """
    session_ids = {
        session_id
        for passkey in load_passkey_responses(uow, user.id, current_session_id=current_session_id)
        if passkey.id in passkey_ids
        for session_id in passkey.session_ids
    }
    for session_id in session_ids - {current_session_id}:
        revoke_session(uow, user_id=user.id, session_id=session_id)
    remove_passkeys(uow, user, passkey_ids=passkey_ids)
    revoke_standing_authorizations(uow, user)


def remove_all_passkeys(uow: UnitOfWork, user: User) -> None:
    """Delete every passkey, and every challenge that would permit a new one."""
    uow.session.exec(delete(Passkey).where(col(Passkey.user_id) == user.id))
    uow.session.exec(delete(PasskeyChallenge).where(col(PasskeyChallenge.user_id) == user.id))
    uow.publish_topics(user.id, Topic.PASSKEYS)
