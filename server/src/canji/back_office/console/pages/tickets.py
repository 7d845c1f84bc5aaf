from collections.abc import Mapping

from fastapi import APIRouter, Response
from pydantic import Field

from canji.accounts.uploads.models import Upload
from canji.back_office.audit.models import AuditAction
from canji.back_office.audit.service import AuditSubject
from canji.back_office.console.actions import Action, RowDecision
from canji.back_office.console.context import CurrentPageContext
from canji.back_office.console.decisions import submit_decision
from canji.back_office.console.queue_page import render_queue
from canji.back_office.console.queues import TICKET_QUEUE
from canji.back_office.staff.roles import (
    SUPPORT_AND_COMPLIANCE,
)
from canji.back_office.support.models import MessageAuthor, SupportTicket
from canji.back_office.support.service import answer_ticket, close_ticket, list_messages
from canji.core.rows import get_unscoped_row
from canji.core.schemas import MessageText
from canji.core.unit_of_work import UnitOfWork

router = APIRouter(prefix="/tickets")


class TicketReply(RowDecision):
    # note is the reply to the customer, which is also the audit entry's note.
    note: MessageText = Field(alias="reply")
    message_count: int


@router.get("")
def render_tickets(context: CurrentPageContext) -> Response:
    return render_queue(context, TICKET_QUEUE, _load_details)


@router.post("")
def decide_ticket(context: CurrentPageContext) -> Response:
    return submit_decision(context, ACTIONS, render_tickets)


def _load_details(uow: UnitOfWork, ticket: SupportTicket) -> Mapping[str, object]:
    return {
        "thread": [
            (message, uow.session.get_one(Upload, message.upload_id) if message.upload_id else None)
            for message in list_messages(uow, ticket.id)
        ]
    }


def _apply_reply(uow: UnitOfWork, reply: TicketReply) -> AuditSubject:
    ticket = get_unscoped_row(uow, SupportTicket, reply.subject_id)
    answer_ticket(uow, ticket, body=reply.note, expected_message_count=reply.message_count)
    return AuditSubject(ticket.id, ticket.user_id, ticket.subject)


def _apply_closure(uow: UnitOfWork, closure: RowDecision) -> AuditSubject:
    ticket = get_unscoped_row(uow, SupportTicket, closure.subject_id)
    close_ticket(uow, ticket, closed_by=MessageAuthor.STAFF)
    return AuditSubject(ticket.id, ticket.user_id, ticket.subject)


ACTIONS = (
    Action(
        AuditAction.ANSWER_TICKET,
        TicketReply,
        _apply_reply,
        roles=SUPPORT_AND_COMPLIANCE,
        needs_approval=False,
    ),
    Action(
        AuditAction.CLOSE_TICKET,
        RowDecision,
        _apply_closure,
        roles=SUPPORT_AND_COMPLIANCE,
        needs_approval=False,
    ),
)
