"""Deletes rows that nothing reads any more. Records of money are never pruned."""

from datetime import timedelta
from typing import TypeVar

from sqlalchemy import ColumnElement
from sqlalchemy.orm import Mapped
from sqlmodel import SQLModel, and_, col, delete, exists, false, select

from canji.accounts.one_time_codes.models import OneTimeCode
from canji.accounts.passkeys.models import PasskeyChallenge
from canji.accounts.sessions.models import UserSession
from canji.accounts.sessions.service import SESSION_IDLE_TIMEOUT
from canji.accounts.uploads.models import Upload
from canji.accounts.users.models import IS_REGISTRATION, User
from canji.core.failure_isolation import isolate_failure
from canji.core.shutdown import raise_if_shutting_down
from canji.dependencies import Dependencies
from canji.products.trades.models import Quote

# While a row is kept, a late request is told that its quote or code expired, not that it is
# unknown.
EXPIRED_ROW_RETENTION = timedelta(days=1)
# SQLite has one writer, so payments wait for each batch.
BATCH_SIZE = 100
# Each can hold 5 MB.
UPLOAD_BATCH_SIZE = 2

KeyT = TypeVar("KeyT")


def prune_expired_rows(dependencies: Dependencies) -> None:
    now = dependencies.clock.get_time()
    cutoff = now - EXPIRED_ROW_RETENTION
    is_abandoned_quote = and_(Quote.is_used == false(), Quote.expires_at < cutoff)
    is_old_code = col(OneTimeCode.created_at) < cutoff
    is_old_challenge = col(PasskeyChallenge.expires_at) < cutoff
    is_abandoned_upload = and_(Upload.is_attached == false(), Upload.created_at < cutoff)
    is_expired_session = col(UserSession.expires_at) < cutoff
    is_abandoned_registration = and_(
        IS_REGISTRATION,
        col(User.created_at) < now - SESSION_IDLE_TIMEOUT,
        ~exists().where(col(UserSession.user_id) == User.id),
    )

    _delete_rows(dependencies, Quote, col(Quote.id), is_abandoned_quote)
    _delete_rows(dependencies, OneTimeCode, col(OneTimeCode.id), is_old_code)
    _delete_rows(dependencies, PasskeyChallenge, col(PasskeyChallenge.challenge), is_old_challenge)
    _delete_rows(dependencies, Upload, col(Upload.id), is_abandoned_upload)
    _delete_rows(dependencies, UserSession, col(UserSession.id), is_expired_session)
    _delete_rows(dependencies, User, col(User.id), is_abandoned_registration)


def _delete_rows(
    dependencies: Dependencies,
    model: type[SQLModel],
    batch_key: Mapped[KeyT],
    condition: ColumnElement[bool],
) -> None:
    batch_size = UPLOAD_BATCH_SIZE if model is Upload else BATCH_SIZE
    batch = select(batch_key).where(condition).limit(batch_size)
    # PostgreSQL rechecks only the outer condition on a row that changed while it awaited its lock.
    statement = delete(model).where(batch_key.in_(batch), condition)
    deleted_count = batch_size
    with isolate_failure(f"table={model.__tablename__}"):
        while deleted_count >= batch_size:
            raise_if_shutting_down()
            with dependencies.begin_write() as uow:
                deleted_count = uow.session.exec(statement).rowcount
