"""An access token is a JWT that names a session row. Deleting the row revokes the token."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from functools import cache, lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlmodel import bindparam, col, delete, select
from sqlmodel.sql.expression import Select

from canji.accounts.sessions.models import UserSession
from canji.accounts.users.models import User, UserSnapshot
from canji.core.columns import ColumnQuery, select_undecoded_columns
from canji.core.errors import ApiError, ErrorCode
from canji.core.events import Topic
from canji.core.unit_of_work import UnitOfWork

SESSION_IDLE_TIMEOUT = timedelta(days=30)
MAX_SESSION_LIFETIME = timedelta(days=180)
# A session's use is written at most this often, so that authentication is otherwise a read.
LAST_USE_RESOLUTION = timedelta(hours=1)
JWT_ALGORITHM = "HS256"
DECODED_TOKEN_CACHE_SIZE = 10_000

USER_COLUMN_NAMES = list(UserSnapshot.model_fields)
USER_COLUMNS = select_undecoded_columns(User, USER_COLUMN_NAMES).selected_columns
SESSION_USER_QUERY: ColumnQuery = (
    Select(*USER_COLUMNS, col(UserSession.last_used_at))
    .join_from(User, UserSession)
    .where(UserSession.id == bindparam("session_id"), UserSession.expires_at > bindparam("now"))
)


@dataclass(frozen=True)
class AuthenticatedSession:
    id: UUID
    # Use lock_user before deciding on or changing its fields.
    user: UserSnapshot
    is_renewal_due: bool


def create_session(uow: UnitOfWork, *, user_id: UUID, device_name: str) -> str:
    """Start a session and return its access token."""
    return encode_access_token(uow, insert_session(uow, user_id=user_id, device_name=device_name))


def insert_session(uow: UnitOfWork, *, user_id: UUID, device_name: str) -> UserSession:
    user_session = UserSession(
        user_id=user_id,
        device_name=device_name,
        created_at=uow.now,
        last_used_at=uow.now,
        expires_at=uow.now + SESSION_IDLE_TIMEOUT,
    )
    uow.insert_row(user_session)
    uow.publish_topics(user_id, Topic.SESSIONS)
    return user_session


def encode_access_token(uow: UnitOfWork, user_session: UserSession) -> str:
    claims = {"sub": str(user_session.user_id), "sid": str(user_session.id)}
    return jwt.encode(claims, _load_key(uow.settings.session_secret), JWT_ALGORITHM)


def authenticate_token(uow: UnitOfWork, access_token: str) -> AuthenticatedSession:
    """Raises unauthenticated for an invalid token or a revoked or expired session."""
    session_id = _decode_session_id(access_token, uow.settings.session_secret)
    parameters = {"session_id": session_id, "now": uow.now}
    row = uow.session.exec(SESSION_USER_QUERY, params=parameters).first()
    if row is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "session is revoked or expired")
    *user_values, last_used_at = row
    user = UserSnapshot(**dict(zip(USER_COLUMN_NAMES, user_values, strict=True)))
    is_renewal_due = uow.now - last_used_at >= LAST_USE_RESOLUTION
    return AuthenticatedSession(session_id, user, is_renewal_due)


def list_sessions(uow: UnitOfWork, user_id: UUID) -> Sequence[UserSession]:
    """Return the unexpired sessions of user_id, newest first."""
    return uow.session.exec(
        select(UserSession)
        .where(UserSession.user_id == user_id, UserSession.expires_at > uow.now)
        .order_by(col(UserSession.id).desc())
    ).all()


def lock_session(uow: UnitOfWork, session_id: UUID) -> UserSession:
    """Raises unauthenticated if the session was revoked during the request."""
    user_session = uow.session.get(UserSession, session_id, with_for_update=True)
    if user_session is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, f"session_id={session_id} is revoked")
    return user_session


def renew_session(uow: UnitOfWork, session_id: UUID) -> None:
    """Record a use of the session and postpone its expiry. Raises unauthenticated."""
    user_session = lock_session(uow, session_id)
    user_session.last_used_at = uow.now
    user_session.expires_at = min(
        uow.now + SESSION_IDLE_TIMEOUT, user_session.created_at + MAX_SESSION_LIFETIME
    )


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
