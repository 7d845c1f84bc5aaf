"""Which devices hold each passkey. A synced passkey is known on a device only once used there."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select

from canji.accounts.passkeys.models import Passkey, PasskeyUse
from canji.accounts.passkeys.schemas import PasskeyResponse
from canji.accounts.sessions.models import UserSession
from canji.accounts.sessions.service import list_sessions, lock_session
from canji.core.events import Topic
from canji.core.rows import has_row
from canji.core.unit_of_work import UnitOfWork


def record_passkey_use(uow: UnitOfWork, passkey: Passkey, session_id: UUID) -> None:
    """Raises unauthenticated if the session was revoked during the request."""
    device_name = lock_session(uow, session_id).device_name
    if not has_row(
        uow, col(PasskeyUse.passkey_id) == passkey.id, col(PasskeyUse.session_id) == session_id
    ):
        uow.insert_row(
            PasskeyUse(passkey_id=passkey.id, session_id=session_id, device_name=device_name)
        )
        uow.publish_topics(passkey.user_id, Topic.PASSKEYS)


def list_passkeys(uow: UnitOfWork, user_id: UUID) -> Sequence[Passkey]:
    """Return the passkeys of user_id, newest first."""
    query = select(Passkey).where(Passkey.user_id == user_id).order_by(col(Passkey.id).desc())
    return uow.session.exec(query).all()


def load_passkey_responses(
    uow: UnitOfWork, user_id: UUID, *, current_session_id: UUID
) -> list[PasskeyResponse]:
    sessions = list_sessions(uow, user_id)
    uses_by_passkey_id = defaultdict(list)
    for use in uow.session.exec(select(PasskeyUse).join(Passkey).where(Passkey.user_id == user_id)):
        uses_by_passkey_id[use.passkey_id].append(use)

    def build_response(passkey: Passkey) -> PasskeyResponse:
        uses = uses_by_passkey_id[passkey.id]
        return PasskeyResponse(
            id=passkey.id,
            device_name=passkey.device_name,
            created_at=passkey.created_at,
            last_used_at=passkey.last_used_at,
            other_device_names=sorted({use.device_name for use in uses} - {passkey.device_name}),
            session_ids=[session.id for session in sessions if _is_used_on_device(uses, session)],
            is_on_other_device=any(use.session_id != current_session_id for use in uses),
        )

    return [build_response(passkey) for passkey in list_passkeys(uow, user_id)]


def _is_used_on_device(uses: Sequence[PasskeyUse], session: UserSession) -> bool:
    """An ended session with the same device name is taken to be an earlier one on that device."""
    return any(
        use.session_id in (session.id, None) and use.device_name == session.device_name
        for use in uses
    )
