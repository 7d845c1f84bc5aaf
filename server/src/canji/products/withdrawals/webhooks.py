from fastapi import APIRouter, Depends, status

from canji.core.schemas import ApiModel
from canji.dependencies import AppDependencies
from canji.integrations.banks.protocol import RailIdentifier
from canji.money.operations.dispatcher import refresh_operation
from canji.products.withdrawals.handler import PayoutHandler
from canji.web.webhook_signature import verify_webhook_signature

router = APIRouter(dependencies=[Depends(verify_webhook_signature)])


class PayoutEvent(ApiModel):
    reference: RailIdentifier


@router.post("/webhooks/payouts", status_code=status.HTTP_204_NO_CONTENT)
def receive_payout_event(event: PayoutEvent, dependencies: AppDependencies) -> None:
    refresh_operation(dependencies, PayoutHandler(dependencies.bank_rail), event.reference)
