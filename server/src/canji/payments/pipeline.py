"""The debit pipeline: idempotency, authorization, locking and one commit."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import partial
from typing import Generic, Protocol, TypeVar
from uuid import UUID

from sqlmodel import bindparam

from canji.core.columns import select_columns
from canji.core.errors import ApiError, ErrorCode
from canji.core.schemas import ApiModel
from canji.core.unit_of_work import UnitOfWork
from canji.payments.models import IdempotencyRecord, ResourceType
from canji.payments.request import DebitRequest
from canji.pins.service import PinAttempt, record_pin_attempt, require_usable_pin, verify_pin
from canji.transactions.schemas import load_transaction_response
from canji.users.models import User
from canji.users.service import lock_users, require_active_user

RECORD_QUERY = select_columns(IdempotencyRecord, ["fingerprint", "resource_id"]).where(
    IdempotencyRecord.user_id == bindparam("user_id"),
    IdempotencyRecord.idempotency_key == bindparam("key"),
)

ResponseT = TypeVar("ResponseT", bound=ApiModel)

# Raises passkey_invalid unless the request's assertion authorizes it for the locked user.
PasskeyVerifier = Callable[[UnitOfWork, User], object]


class Resource(Protocol):
    id: UUID


@dataclass(frozen=True)
class DebitOutput(Generic[ResponseT]):
    """The resource that a money route creates, and how to load its current state by id."""

    resource_type: ResourceType
    load_response: Callable[[UnitOfWork, UUID], ResponseT]


TRANSACTION_OUTPUT = DebitOutput(ResourceType.TRANSACTION, load_transaction_response)


async def execute_debit(
    request: DebitRequest,
    body: ApiModel,
    *,
    credential: str | PasskeyVerifier,
    write_debit: Callable[[UnitOfWork, User], Resource],
    output: DebitOutput[ResponseT],
    recipient_id: UUID | None = None,
    allow_frozen: bool = False,
) -> ResponseT:
    """Call write_debit at most once per idempotency key, with the user locked and authorized.

    credential is the PIN or a passkey verifier. recipient_id is a second user to lock.
    A refusal does not consume the key. Raises idempotency_key_reused, pin_locked, pin_incorrect,
    passkey_invalid, account_frozen and whatever write_debit raises.
    """
    if previous_response := await find_previous_response(request, body, output):
        return previous_response

    authorization = (
        await verify_pin(request.dependencies.secret_hasher, request.user, credential)
        if isinstance(credential, str)
        else credential
    )

    def write_once(uow: UnitOfWork) -> ResponseT | ApiError:
        user_ids = [request.user.id, recipient_id] if recipient_id else [request.user.id]
        user = lock_users(uow, user_ids)[request.user.id]
        if concurrent_response := _load_previous_response(uow, request, body, output):
            return concurrent_response
        if pin_error := _authorize_user(uow, user, authorization):
            return pin_error
        if not allow_frozen:
            require_active_user(user)

        uow.idempotency_key_by_user_id[user.id] = request.idempotency_key
        resource = write_debit(uow, user)
        record = {
            "user_id": user.id,
            "idempotency_key": request.idempotency_key,
            "fingerprint": request.compute_fingerprint(body),
            "resource_type": output.resource_type,
            "resource_id": resource.id,
            "created_at": uow.now,
        }
        uow.insert_columns(IdempotencyRecord, record)
        return output.load_response(uow, resource.id)

    result = await request.dependencies.run_write(write_once)
    if isinstance(result, ApiError):
        raise result
    return result


async def find_previous_response(
    request: DebitRequest, body: ApiModel, output: DebitOutput[ResponseT]
) -> ResponseT | None:
    """Return the current state of what this key already created. Raises idempotency_key_reused.

    A route calls this first if it does anything that can fail before execute_debit.
    """
    return await request.dependencies.run_read(
        partial(_load_previous_response, request=request, body=body, output=output)
    )


def _load_previous_response(
    uow: UnitOfWork, request: DebitRequest, body: ApiModel, output: DebitOutput[ResponseT]
) -> ResponseT | None:
    records = uow.fetch_columns(RECORD_QUERY, user_id=request.user.id, key=request.idempotency_key)
    if not records:
        return None
    fingerprint, resource_id = records[0]
    if fingerprint != request.compute_fingerprint(body):
        raise ApiError(
            ErrorCode.IDEMPOTENCY_KEY_REUSED,
            f"idempotency_key={request.idempotency_key} belongs to a different request",
        )
    return output.load_response(uow, resource_id)


def _authorize_user(
    uow: UnitOfWork, user: User, authorization: PinAttempt | PasskeyVerifier
) -> ApiError | None:
    if isinstance(authorization, PinAttempt):
        return record_pin_attempt(uow, user, authorization)
    require_usable_pin(uow, user)
    authorization(uow, user)
    return None
