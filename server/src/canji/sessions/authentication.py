"""FastAPI dependencies that identify the caller."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from canji.core.errors import ApiError, ErrorCode
from canji.dependencies import AppDependencies
from canji.sessions.service import AuthenticatedSession, authenticate_token
from canji.users.models import User

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_current_session(
    credentials: BearerCredentials, dependencies: AppDependencies
) -> AuthenticatedSession:
    if credentials is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "Authorization header has no bearer token")
    return await dependencies.run_read(lambda uow: authenticate_token(uow, credentials.credentials))


# Any signed-in caller, including one who has not finished onboarding.
CurrentSession = Annotated[AuthenticatedSession, Depends(get_current_session)]


async def get_current_user(current_session: CurrentSession) -> User:
    user = current_session.user
    if not (user.phone_verified and user.has_pin):
        raise ApiError(ErrorCode.ONBOARDING_INCOMPLETE, "route needs a verified phone and a PIN")
    return user


# A caller with a verified phone and a PIN.
CurrentUser = Annotated[User, Depends(get_current_user)]
