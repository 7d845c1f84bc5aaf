"""FastAPI dependencies that identify the caller.

They call each other directly, because FastAPI resolves a nested dependency on every request.
"""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from canji.accounts.sessions.service import AuthenticatedSession, authenticate_token, renew_session
from canji.accounts.users.models import UserSnapshot
from canji.core.errors import ApiError, ErrorCode
from canji.core.user_limiter import current_user_id
from canji.dependencies import get_dependencies

bearer_scheme = HTTPBearer(auto_error=False)
BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)]


async def get_current_session(
    request: Request, credentials: BearerCredentials
) -> AuthenticatedSession:
    if credentials is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "Authorization header has no bearer token")
    dependencies = await get_dependencies(request)
    session = await dependencies.run_bounded_read(
        lambda uow: authenticate_token(uow, credentials.credentials)
    )
    current_user_id.set(session.user.id)
    if session.is_renewal_due:
        await dependencies.run_write(lambda uow: renew_session(uow, session.id))
    return session


# CurrentSession accepts any signed-in caller, including one who has not finished onboarding.
CurrentSession = Annotated[AuthenticatedSession, Depends(get_current_session)]


async def get_onboarded_session(
    request: Request, credentials: BearerCredentials
) -> AuthenticatedSession:
    session = await get_current_session(request, credentials)
    if not (session.user.phone_verified and session.user.has_pin):
        raise ApiError(ErrorCode.ONBOARDING_INCOMPLETE, "route needs a verified phone and a PIN")
    return session


async def get_current_user(request: Request, credentials: BearerCredentials) -> UserSnapshot:
    return (await get_onboarded_session(request, credentials)).user


# Both need a caller with a verified phone and a PIN.
OnboardedSession = Annotated[AuthenticatedSession, Depends(get_onboarded_session)]
CurrentUser = Annotated[UserSnapshot, Depends(get_current_user)]
