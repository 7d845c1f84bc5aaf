import hashlib
from datetime import datetime
from uuid import UUID

from canji.accounts.uploads.models import Upload
from canji.accounts.uploads.schemas import UploadResponse
from canji.back_office.support.models import (
    MessageAuthor,
    SupportTicket,
    TicketMessage,
    TicketStatus,
)
from canji.back_office.support.service import list_messages
from canji.core.schemas import MAX_LABEL_LENGTH, MAX_MESSAGE_LENGTH, ApiModel, Label, MessageText
from canji.core.unit_of_work import UnitOfWork
from canji.money.transactions.models import Transaction
from canji.money.transactions.schemas import TransactionSummary


class SupportContactResponse(ApiModel):
    email: str
    # Both are E.164, or null if the operator has set none.
    phone: str | None
    whatsapp: str | None
    max_subject_length: int = MAX_LABEL_LENGTH
    max_message_length: int = MAX_MESSAGE_LENGTH


class TicketMessageRequest(ApiModel):
    body: MessageText
    upload_id: UUID | None = None

    def compute_fingerprint(self, idempotency_key: UUID, ticket_id: UUID | None = None) -> str:
        """Identify a retry. The fields are included, so an edited draft is a new message."""
        text = f"{idempotency_key} {ticket_id} {self.model_dump_json()}"
        return hashlib.sha256(text.encode()).hexdigest()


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
    attachment: UploadResponse | None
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
            "messages": [_load_message(uow, message) for message in list_messages(uow, ticket.id)],
        }
    )


def _load_message(uow: UnitOfWork, message: TicketMessage) -> TicketMessageResponse:
    attachment = message.upload_id and uow.session.get(Upload, message.upload_id)
    return TicketMessageResponse.model_validate({**dict(message), "attachment": attachment})
