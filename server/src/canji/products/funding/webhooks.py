from fastapi import APIRouter, Depends, status

from canji.core.errors import ApiError, ErrorCode
from canji.core.schemas import ApiModel
from canji.dependencies import AppDependencies
from canji.integrations.banks.protocol import DepositId
from canji.products.funding.deposits import record_deposit
from canji.web.webhook_signature import verify_webhook_signature

router = APIRouter(dependencies=[Depends(verify_webhook_signature)])


class DepositEvent(ApiModel):
    deposit_id: DepositId


@router.post("/webhooks/deposits", status_code=status.HTTP_204_NO_CONTENT)
def receive_deposit_event(event: DepositEvent, dependencies: AppDependencies) -> None:
    """The amount and status come from a query, so a replayed event cannot change them."""
    deposit = dependencies.bank_rail.find_deposit(event.deposit_id)
    if deposit is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"deposit_id={event.deposit_id} does not exist")
    with dependencies.begin_write() as uow:
        record_deposit(uow, deposit)
