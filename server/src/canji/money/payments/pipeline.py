"""Authorizes a money request with its PIN or passkey, and passes it to apply_debit."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Generic, TypeVar
from uuid import UUID

from canji.accounts.pins.service import record_pin_attempt, require_usable_pin, verify_pin
from canji.accounts.users.models import User
from canji.core.errors import ApiError, ErrorCode
from canji.core.schemas import ApiModel
from canji.core.unit_of_work import UnitOfWork
from canji.money.payments.debits import Authorizer, DebitWriter, apply_debit, find_resource_id
from canji.money.payments.models import ResourceType
from canji.money.payments.request import DebitRequest
from canji.money.transactions.schemas import load_transaction_response

ResponseT = TypeVar("ResponseT", bound=ApiModel)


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
    credential: str | Authorizer,
    write_debit: DebitWriter,
    output: DebitOutput[ResponseT],
    recipient_id: UUID | None = None,
    allow_frozen: bool = False,
) -> ResponseT:
    """Check credential, which is the PIN or a passkey verifier, and commit apply_debit.

    Raises pin_locked, pin_incorrect, passkey_invalid and whatever apply_debit raises.
    """
    if previous_response := await find_previous_response(request, body, output):
        return previous_response
    authorize_user = await _create_authorizer(request, credential)

    def write_if_authorized(uow: UnitOfWork) -> ResponseT | ApiError:
        uow.requesting_user_id = request.user.id
        try:
            resource_id = apply_debit(
                uow,
                request.build_key(body),
                write_debit,
                resource_type=output.resource_type,
                authorize_user=authorize_user,
                recipient_id=recipient_id,
                allow_frozen=allow_frozen,
            )
        except ApiError as error:
            if error.code is not ErrorCode.PIN_INCORRECT:
                raise
            # Returning the error lets the count of wrong PINs commit.
            return error
        return output.load_response(uow, resource_id)

    result = await request.dependencies.run_write(write_if_authorized)
    if isinstance(result, ApiError):
        raise result
    return result


async def find_previous_response(
    request: DebitRequest, body: ApiModel, output: DebitOutput[ResponseT]
) -> ResponseT | None:
    """Return the current state of what this key already created. Raises idempotency_key_reused.

    A route calls this first if it does anything that can fail before execute_debit.
    """

    def load_response(uow: UnitOfWork) -> ResponseT | None:
        resource_id = find_resource_id(uow, request.build_key(body))
        return output.load_response(uow, resource_id) if resource_id else None

    return await request.dependencies.run_bounded_read(load_response)


async def _create_authorizer(request: DebitRequest, credential: str | Authorizer) -> Authorizer:
    if isinstance(credential, str):
        attempt = await verify_pin(request.dependencies, request.user, credential)

        def authorize_with_pin(uow: UnitOfWork, user: User) -> None:
            if pin_error := record_pin_attempt(uow, user, attempt):
                raise pin_error

        return authorize_with_pin

    def authorize_with_passkey(uow: UnitOfWork, user: User) -> None:
        require_usable_pin(user, uow.now)
        credential(uow, user)

    return authorize_with_passkey
