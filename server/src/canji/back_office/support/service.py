"""Tickets and their threads. Every change first locks the ticket's user."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select

from canji.accounts.notifications.deleted_accounts import notify_deleted_user
from canji.accounts.notifications.models import NotificationCategory
from canji.accounts.notifications.service import notify_user
from canji.accounts.uploads.service import attach_upload
from canji.accounts.users.models import User
from canji.accounts.users.ownership import get_row
from canji.accounts.users.service import lock_user
from canji.back_office.support.models import (
    MessageAuthor,
    SupportTicket,
    TicketMessage,
    TicketStatus,
)
from canji.core.errors import ApiError, ErrorCode
from canji.core.events import Topic
from canji.core.unit_of_work import UnitOfWork
from canji.money.transactions.models import Transaction


def list_messages(uow: UnitOfWork, ticket_id: UUID) -> Sequence[TicketMessage]:
    """Return the thread of ticket_id, oldest first."""
    return uow.session.exec(
        select(TicketMessage)
        .where(TicketMessage.ticket_id == ticket_id)
        .order_by(col(TicketMessage.sequence_number))
    ).all()


def find_ticket_by_fingerprint(
    uow: UnitOfWork, user_id: UUID, fingerprint: str
) -> SupportTicket | None:
    """Return the ticket to which an earlier request with fingerprint added its message."""
    # The lock makes a retry wait until the original request has committed.
    lock_user(uow, user_id)
    return uow.session.exec(
        select(SupportTicket)
        .join(TicketMessage)
        .where(TicketMessage.request_fingerprint == fingerprint, SupportTicket.user_id == user_id)
    ).first()


def create_ticket(
    uow: UnitOfWork,
    *,
    user_id: UUID,
    subject: str,
    body: str,
    transaction_id: UUID | None = None,
    upload_id: UUID | None = None,
    fingerprint: str | None = None,
) -> SupportTicket:
    """Open a ticket. Raises not_found for a transaction or upload that is not the user's."""
    if transaction_id is not None:
        get_row(uow, Transaction, transaction_id, user_id=user_id)
    ticket = SupportTicket(
        user_id=user_id,
        subject=subject,
        body=body,
        transaction_id=transaction_id,
        created_at=uow.now,
        opened_at=uow.now,
        updated_at=uow.now,
    )
    uow.insert_row(ticket)
    _append_message(uow, ticket, MessageAuthor.CUSTOMER, body, upload_id, fingerprint)
    return ticket


def add_customer_message(
    uow: UnitOfWork,
    ticket: SupportTicket,
    *,
    body: str,
    upload_id: UUID | None = None,
    fingerprint: str | None = None,
) -> None:
    """Add a message and put ticket in the staff queue.

    Raises state_conflict for a closed ticket, and not_found for an upload that is not the user's.
    """
    _lock_unclosed_ticket(uow, ticket)
    if ticket.status is TicketStatus.ANSWERED:
        ticket.status = TicketStatus.OPEN
        ticket.opened_at = uow.now
    _append_message(uow, ticket, MessageAuthor.CUSTOMER, body, upload_id, fingerprint)


def answer_ticket(
    uow: UnitOfWork, ticket: SupportTicket, *, body: str, expected_message_count: int
) -> None:
    """Add a staff reply and notify the customer.

    expected_message_count is ticket.message_count as the staff member saw it. Raises
    state_conflict if the thread has grown since, or if ticket is closed.
    """
    _lock_unclosed_ticket(uow, ticket)
    if ticket.message_count != expected_message_count:
        raise ApiError(
            ErrorCode.STATE_CONFLICT,
            f"message_count={ticket.message_count} differs from "
            f"expected_message_count={expected_message_count}",
        )
    ticket.status = TicketStatus.ANSWERED
    _append_message(uow, ticket, MessageAuthor.STAFF, body)
    user = uow.session.get_one(User, ticket.user_id)
    if user.deleted_at is None:
        _notify_customer(uow, ticket, title="Support replied")
    else:
        text = f"About “{ticket.subject}”:\n\n{body}"
        notify_deleted_user(uow, user, subject="Canji support has replied", text=text)


def close_ticket(uow: UnitOfWork, ticket: SupportTicket, *, closed_by: MessageAuthor) -> None:
    """Close ticket, and notify the customer if staff did. Raises state_conflict if it is closed."""
    _lock_unclosed_ticket(uow, ticket)
    ticket.status = TicketStatus.CLOSED
    _record_update(uow, ticket)
    if closed_by is MessageAuthor.STAFF:
        _notify_customer(uow, ticket, title="Your support request was closed")


def _lock_unclosed_ticket(uow: UnitOfWork, ticket: SupportTicket) -> None:
    lock_user(uow, ticket.user_id)
    uow.session.refresh(ticket)
    if ticket.status is TicketStatus.CLOSED:
        raise ApiError(ErrorCode.STATE_CONFLICT, f"ticket_id={ticket.id} has status=closed")


def _append_message(
    uow: UnitOfWork,
    ticket: SupportTicket,
    author: MessageAuthor,
    body: str,
    upload_id: UUID | None = None,
    fingerprint: str | None = None,
) -> None:
    if upload_id is not None:
        attach_upload(uow, user_id=ticket.user_id, upload_id=upload_id)
    uow.session.add(
        TicketMessage(
            ticket_id=ticket.id,
            sequence_number=ticket.message_count,
            author=author,
            body=body,
            upload_id=upload_id,
            request_fingerprint=fingerprint,
            created_at=uow.now,
        )
    )
    ticket.message_count += 1
    _record_update(uow, ticket)


def _record_update(uow: UnitOfWork, ticket: SupportTicket) -> None:
    ticket.updated_at = uow.now
    uow.publish_topics(ticket.user_id, Topic.SUPPORT)


def _notify_customer(uow: UnitOfWork, ticket: SupportTicket, *, title: str) -> None:
    notify_user(
        uow,
        ticket.user_id,
        category=NotificationCategory.SUPPORT,
        resource_id=ticket.id,
        title=title,
        body=ticket.subject,
    )
