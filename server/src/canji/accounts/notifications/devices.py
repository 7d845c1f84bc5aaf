from collections.abc import Collection
from uuid import UUID

from sqlmodel import col, delete

from canji.accounts.notifications.models import PushDevice
from canji.accounts.sessions.models import UserSession
from canji.core.errors import ApiError, ErrorCode
from canji.core.unit_of_work import UnitOfWork
from canji.integrations.push.protocol import PushPlatform


def register_device(
    uow: UnitOfWork,
    *,
    session_id: UUID,
    platform: PushPlatform,
    device_token: str,
    hides_amounts: bool,
) -> None:
    """Bind device_token to session_id alone. Raises unauthenticated for a revoked session."""
    if uow.session.get(UserSession, session_id, with_for_update=True) is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "session is revoked")
    # A phone that signed out while offline still has its previous user's session.
    delete_devices(uow, [device_token])
    uow.session.merge(
        PushDevice(
            session_id=session_id,
            platform=platform,
            device_token=device_token,
            hides_amounts=hides_amounts,
        )
    )


def delete_devices(uow: UnitOfWork, device_tokens: Collection[str]) -> None:
    uow.session.exec(delete(PushDevice).where(col(PushDevice.device_token).in_(device_tokens)))
