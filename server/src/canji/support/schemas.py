from datetime import datetime
from uuid import UUID

from canji.core.schemas import MAX_LABEL_LENGTH, MAX_MESSAGE_LENGTH, ApiModel, Label, MessageText
from canji.core.unit_of_work import UnitOfWork
from canji.support.models import MessageAuthor, SupportTicket, TicketStatus
from canji.support.service import list_messages
from canji.transactions.models import Transaction
from canji.transactions.schemas import TransactionSummary


class SupportContactResponse(ApiModel):
    email: str
    max_subject_length: int = MAX_LABEL_LENGTH
    max_message_length: int = MAX_MESSAGE_LENGTH


class TicketMessageRequest(ApiModel):
    body: MessageText


class TicketRequest(TicketMessageRequest):
    subject: Label
    transaction_id: UUID | None = None


class TicketSummary(ApiModel):
    id: UUID
    subject: str
    body: str
    status: TicketStatus
    created_at: datetime
    updated_at: datetime


class TicketMessageResponse(ApiModel):
    sequence_number: int
    author: MessageAuthor
    body: str
    created_at: datetime


class TicketResponse(TicketSummary):
    transaction: TransactionSummary | None
    messages: list[TicketMessageResponse]


def load_ticket_response(uow: UnitOfWork, ticket: SupportTicket) -> TicketResponse:
    transaction = ticket.transaction_id and uow.session.get(Transaction, ticket.transaction_id)
    return TicketResponse.model_validate(
        {
            **dict(TicketSummary.model_validate(ticket)),
            "transaction": transaction,
            "messages": list_messages(uow, ticket.id),
        }
    )
