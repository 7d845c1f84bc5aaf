from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status
from sqlmodel import select

from canji.accounts.sessions import service
from canji.accounts.sessions.authentication import CurrentSession
from canji.accounts.sessions.models import UserSession
from canji.accounts.sessions.schemas import SessionResponse
from canji.accounts.users.service import lock_user, revoke_standing_authorizations
from canji.core.events import Topic
from canji.core.pagination import Page, RequestedPage, fetch_page
from canji.dependencies import AppDependencies

router = APIRouter(prefix="/sessions", tags=[Topic.SESSIONS])

# Whoever has a lost device may have set up a standing instruction with it.
IsLost = Annotated[bool, Query(alias="isLost")]


@router.get("")
def list_sessions(
    current_session: CurrentSession, page: RequestedPage, dependencies: AppDependencies
) -> Page[SessionResponse]:
    def build_item(row: UserSession) -> SessionResponse:
        return SessionResponse(
            id=row.id,
            device_name=row.device_name,
            is_current=row.id == current_session.id,
            created_at=row.created_at,
            last_used_at=row.last_used_at,
        )

    with dependencies.begin_read() as uow:
        query = select(UserSession).where(
            UserSession.user_id == current_session.user.id, UserSession.expires_at > uow.now
        )
        return fetch_page(uow.session, query, table=UserSession, page=page, build_item=build_item)


@router.delete("/current", status_code=status.HTTP_204_NO_CONTENT)
def revoke_current_session(current_session: CurrentSession, dependencies: AppDependencies) -> None:
    with dependencies.begin_write() as uow:
        service.revoke_session(uow, user_id=current_session.user.id, session_id=current_session.id)


@router.delete("/others", status_code=status.HTTP_204_NO_CONTENT)
def revoke_other_sessions(
    current_session: CurrentSession, dependencies: AppDependencies, *, is_lost: IsLost = False
) -> None:
    with dependencies.begin_write() as uow:
        user = lock_user(uow, current_session.user.id)
        service.revoke_sessions(uow, user_id=user.id, except_session_id=current_session.id)
        if is_lost:
            revoke_standing_authorizations(uow, user)


@router.delete("/{session_id}", status_code=status.HTTP_204_NO_CONTENT)
def revoke_session(
    session_id: UUID,
    current_session: CurrentSession,
    dependencies: AppDependencies,
    *,
    is_lost: IsLost = False,
) -> None:
    with dependencies.begin_write() as uow:
        user = lock_user(uow, current_session.user.id)
        service.revoke_session(uow, user_id=user.id, session_id=session_id)
        if is_lost:
            revoke_standing_authorizations(uow, user)
