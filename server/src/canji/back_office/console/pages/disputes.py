from fastapi import APIRouter, Response

from canji.back_office.console.context import CurrentPageContext
from canji.back_office.console.queue_page import render_queue
from canji.back_office.console.queues import DISPUTE_QUEUE
from canji.core.unit_of_work import UnitOfWork
from canji.products.remittances.models import RemittanceDispute, RemittanceTransfer

router = APIRouter(prefix="/disputes")


@router.get("")
def render_disputes(context: CurrentPageContext) -> Response:
    return render_queue(context, DISPUTE_QUEUE, _load_details)


def _load_details(uow: UnitOfWork, dispute: RemittanceDispute) -> dict[str, object]:
    return {"transfer": uow.session.get_one(RemittanceTransfer, dispute.transfer_id)}
