from uuid import UUID

from fastapi import APIRouter

from canji.back_office.support.models import SupportTicket
from canji.back_office.support.schemas import TicketResponse, load_ticket_response
from canji.back_office.support.service import answer_ticket
from canji.core.rows import get_unscoped_row
from canji.core.schemas import ApiModel, MessageText
from dev.environment import AppEnvironment

router = APIRouter()


class StaffReply(ApiModel):
    body: MessageText


@router.post("/tickets/{ticket_id}/answer")
def simulate_staff_reply(
    ticket_id: UUID, reply: StaffReply, environment: AppEnvironment
) -> TicketResponse:
    with environment.dependencies.begin_write() as uow:
        ticket = get_unscoped_row(uow, SupportTicket, ticket_id)
        answer_ticket(uow, ticket, body=reply.body, expected_message_count=ticket.message_count)
        return load_ticket_response(uow, ticket)
