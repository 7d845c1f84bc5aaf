from uuid import UUID

from fastapi import APIRouter

from canji.core.rows import get_row
from canji.core.schemas import ApiModel, MessageText
from canji.support.models import SupportTicket
from canji.support.schemas import TicketResponse, load_ticket_response
from canji.support.service import answer_ticket
from dev.environment import AppEnvironment

router = APIRouter()


class StaffReply(ApiModel):
    body: MessageText


@router.post("/tickets/{ticket_id}/answer")
def simulate_staff_reply(
    ticket_id: UUID, reply: StaffReply, environment: AppEnvironment
) -> TicketResponse:
    with environment.dependencies.begin_write() as uow:
        ticket = get_row(uow, SupportTicket, ticket_id)
        answer_ticket(uow, ticket, body=reply.body, expected_message_count=ticket.message_count)
        return load_ticket_response(uow, ticket)
