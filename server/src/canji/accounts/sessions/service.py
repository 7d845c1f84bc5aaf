"""An access token is a JWT that names a session row. Deleting the row revokes the token."""

from dataclasses import dataclass
from datetime import timedelta
from functools import cache, lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlmodel import bindparam, col, delete

from canji.accounts.sessions.models import UserSession
from canji.accounts.users.models import User, UserSnapshot
from canji.core.columns import select_undecoded_columns
from canji.core.errors import ApiError, ErrorCode
from canji.core.events import Topic
from canji.core.unit_of_work import UnitOfWork

SESSION_LIFETIME = timedelta(days=30)
JWT_ALGORITHM = "HS256"
DECODED_TOKEN_CACHE_SIZE = 10_000

USER_COLUMN_NAMES = list(UserSnapshot.model_fields)
SESSION_USER_QUERY = (
    select_undecoded_columns(User, USER_COLUMN_NAMES)
    .join_from(User, UserSession)
    .where(UserSession.id == bindparam("session_id"), UserSession.expires_at > bindparam("now"))
)


@dataclass(frozen=True)
class AuthenticatedSession:
    id: UUID
    # Use lock_user before deciding on or changing its fields.
    user: UserSnapshot


def create_session(uow: UnitOfWork, *, user_id: UUID, device_name: str) -> str:
    """Start a session and return its access token."""
    user_session = UserSession(
        user_id=user_id,
        device_name=device_name,
        created_at=uow.now,
        expires_at=uow.now + SESSION_LIFETIME,
    )
    uow.insert_row(user_session)
    uow.publish_topics(user_id, Topic.SESSIONS)
    claims = {"sub": str(user_id), "sid": str(user_session.id)}
    return jwt.encode(claims, _load_key(uow.settings.session_secret), JWT_ALGORITHM)


def authenticate_token(uow: UnitOfWork, access_token: str) -> AuthenticatedSession:
    """Raises unauthenticated for an invalid token or a revoked or expired session."""
    session_id = _decode_session_id(access_token, uow.settings.session_secret)
    parameters = {"session_id": session_id, "now": uow.now}
    row = uow.session.exec(SESSION_USER_QUERY, params=parameters).first()
    if row is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "session is revoked or expired")
    user = UserSnapshot(**dict(zip(USER_COLUMN_NAMES, row, strict=True)))
    return AuthenticatedSession(session_id, user)


def revoke_session(uow: UnitOfWork, *, user_id: UUID, session_id: UUID) -> None:
    """Revoke one session of user_id. Raises not_found."""
    result = uow.session.exec(
        delete(UserSession).where(
            col(UserSession.user_id) == user_id, col(UserSession.id) == session_id
        )
    )
    if result.rowcount == 0:
        raise ApiError(ErrorCode.NOT_FOUND, f"session_id={session_id} does not exist")
    uow.publish_topics(user_id, Topic.SESSIONS)


def revoke_sessions(
    uow: UnitOfWork, *, user_id: UUID, except_session_id: UUID | None = None
) -> None:
    """Revoke every session of user_id other than except_session_id."""
    uow.session.exec(
        delete(UserSession).where(
            col(UserSession.user_id) == user_id, col(UserSession.id) != except_session_id
        )
    )
    uow.publish_topics(user_id, Topic.SESSIONS)


@lru_cache(maxsize=DECODED_TOKEN_CACHE_SIZE)
def _decode_session_id(access_token: str, secret: SecretStr) -> UUID:
    """Raises unauthenticated. Safe to cache: only the session row expires or is revoked."""
    try:
        claims = jwt.decode(
            access_token, _load_key(secret), [JWT_ALGORITHM], options={"require": ["sid"]}
        )
    except jwt.InvalidTokenError as error:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "access token is invalid") from error
    return UUID(claims["sid"])


@cache
def _load_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), JWT_ALGORITHM)
