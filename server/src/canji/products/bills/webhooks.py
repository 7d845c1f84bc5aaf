from fastapi import APIRouter, Depends, status

from canji.core.schemas import ApiModel, Label
from canji.dependencies import AppDependencies
from canji.money.operations.dispatcher import refresh_operation
from canji.products.bills.handler import BillHandler
from canji.web.webhook_signature import verify_webhook_signature

router = APIRouter(dependencies=[Depends(verify_webhook_signature)])


class BillEvent(ApiModel):
    reference: Label


@router.post("/webhooks/bills", status_code=status.HTTP_204_NO_CONTENT)
def receive_bill_event(event: BillEvent, dependencies: AppDependencies) -> None:
    refresh_operation(dependencies, BillHandler(dependencies), event.reference)
