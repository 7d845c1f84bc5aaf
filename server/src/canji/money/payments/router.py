from uuid import UUID

from fastapi import APIRouter

from canji.accounts.sessions.authentication import CurrentUser
from canji.core.errors import ApiError, ErrorCode
from canji.dependencies import AppDependencies
from canji.money.payments.models import IdempotencyRecord
from canji.money.payments.schemas import PaymentResponse

router = APIRouter()


@router.get("/payments/{idempotency_key}")
def get_payment(
    idempotency_key: UUID, user: CurrentUser, dependencies: AppDependencies
) -> PaymentResponse:
    """Look up a money request whose reply was lost. After a 404 it can still arrive."""
    with dependencies.begin_read() as uow:
        record = uow.session.get(IdempotencyRecord, (user.id, idempotency_key))
    if record is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"idempotency_key={idempotency_key} has no record")
    return PaymentResponse.model_validate(record)
