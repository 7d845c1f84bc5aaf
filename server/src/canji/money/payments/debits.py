"""The one path of every debit, from a request or from a job."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from canji.accounts.users.models import User
from canji.accounts.users.service import lock_users, require_active_user, require_undeleted_user
from canji.core.errors import ApiError, ErrorCode
from canji.core.unit_of_work import UnitOfWork
from canji.money.payments.models import IdempotencyRecord, ResourceType


class Resource(Protocol):
    id: UUID


# A DebitWriter moves the locked user's money and returns the resource that it created.
DebitWriter = Callable[[UnitOfWork, User], Resource]
# An Authorizer raises ApiError unless the request's credential is valid for the locked user.
Authorizer = Callable[[UnitOfWork, User], object]


@dataclass(frozen=True, kw_only=True)
class DebitKey:
    user_id: UUID
    # A job derives its key with uuid5, so that every attempt has the same one.
    idempotency_key: UUID
    # fingerprint identifies what is paid. One idempotency_key cannot have two fingerprints.
    fingerprint: str


def apply_debit(
    uow: UnitOfWork,
    key: DebitKey,
    write_debit: DebitWriter,
    *,
    resource_type: ResourceType = ResourceType.TRANSACTION,
    authorize_user: Authorizer | None = None,
    recipient_id: UUID | None = None,
    allow_frozen: bool = False,
) -> UUID:
    """Lock the user, call write_debit at most once per key, and return the id of its resource.

    A job passes no authorize_user. recipient_id is a second user to lock. An error does not
    consume the key. Raises idempotency_key_reused, unauthenticated, account_frozen and whatever
    authorize_user and write_debit raise.
    """
    user_ids = [key.user_id, recipient_id] if recipient_id else [key.user_id]
    user = lock_users(uow, user_ids)[key.user_id]
    if resource_id := find_resource_id(uow, key):
        return resource_id
    require_undeleted_user(user)
    if authorize_user:
        authorize_user(uow, user)
    if not allow_frozen:
        require_active_user(user)

    uow.idempotency_key_by_user_id[user.id] = key.idempotency_key
    try:
        resource = write_debit(uow, user)
    finally:
        del uow.idempotency_key_by_user_id[key.user_id]
    uow.insert_row(
        IdempotencyRecord(
            user_id=key.user_id,
            idempotency_key=key.idempotency_key,
            fingerprint=key.fingerprint,
            resource_type=resource_type,
            resource_id=resource.id,
            created_at=uow.now,
        )
    )
    return resource.id


def find_resource_id(uow: UnitOfWork, key: DebitKey) -> UUID | None:
    """Return the id of the resource that key has created. Raises idempotency_key_reused."""
    record = uow.session.get(IdempotencyRecord, (key.user_id, key.idempotency_key))
    if record is None:
        return None
    if record.fingerprint != key.fingerprint:
        raise ApiError(
            ErrorCode.IDEMPOTENCY_KEY_REUSED,
            f"idempotency_key={key.idempotency_key} belongs to a different request",
        )
    return record.resource_id
