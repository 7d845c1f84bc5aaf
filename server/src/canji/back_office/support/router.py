from collections.abc import Iterator
from uuid import UUID

from fastapi import APIRouter, Depends
from sqlmodel import select

from canji.accounts.sessions.authentication import CurrentUser
from canji.accounts.users.ownership import get_row
from canji.back_office.support import service
from canji.back_office.support.answers import Answer, build_answers
from canji.back_office.support.models import MessageAuthor, SupportTicket
from canji.back_office.support.schemas import (
    SupportContactResponse,
    TicketMessageRequest,
    TicketRequest,
    TicketResponse,
    TicketSummary,
    load_ticket_response,
)
from canji.core.events import Topic
from canji.core.pagination import Page, RequestedPage, fetch_page
from canji.dependencies import AppDependencies
from canji.money.payments.request import IdempotencyKey

router = APIRouter(prefix="/support", tags=[Topic.SUPPORT])

MESSAGE_RATE_LIMIT = "30/hour"


def enforce_message_limit(user: CurrentUser, dependencies: AppDependencies) -> Iterator[None]:
    with dependencies.rate_limiter.count_attempt(
        MESSAGE_RATE_LIMIT, scope="support", key=str(user.id)
    ):
        yield


@router.get("/contact")
async def get_support_contact(dependencies: AppDependencies) -> SupportContactResponse:
    """Public, because a user who cannot sign in needs it."""
    settings = dependencies.settings
    return SupportContactResponse(
        email=settings.support_email,
        phone=settings.support_phone,
        whatsapp=settings.support_whatsapp,
    )


@router.get("/answers", tags=[Topic.IDENTITY])
async def list_answers(user: CurrentUser, dependencies: AppDependencies) -> Page[Answer]:
    return Page(items=build_answers(dependencies.settings, user.kyc_tier))


@router.get("/tickets")
def list_tickets(
    user: CurrentUser, dependencies: AppDependencies, page: RequestedPage
) -> Page[TicketSummary]:
    with dependencies.begin_read() as uow:
        return fetch_page(
            uow.session,
            select(SupportTicket).where(SupportTicket.user_id == user.id),
            table=SupportTicket,
            page=page,
            build_item=TicketSummary.model_validate,
        )


@router.post("/tickets", dependencies=[Depends(enforce_message_limit)])
def create_ticket(
    request: TicketRequest,
    user: CurrentUser,
    dependencies: AppDependencies,
    idempotency_key: IdempotencyKey,
) -> TicketResponse:
    """A repeat with the same Idempotency-Key and body returns the ticket of the first request."""
    fingerprint = request.compute_fingerprint(idempotency_key)
    with dependencies.begin_write() as uow:
        if ticket := service.find_ticket_by_fingerprint(uow, user.id, fingerprint):
            return load_ticket_response(uow, ticket)
        ticket = service.create_ticket(
            uow,
            user_id=user.id,
            subject=request.subject,
            body=request.body,
            transaction_id=request.transaction_id,
            upload_id=request.upload_id,
            fingerprint=fingerprint,
        )
        return load_ticket_response(uow, ticket)


@router.get("/tickets/{ticket_id}")
def get_ticket(ticket_id: UUID, user: CurrentUser, dependencies: AppDependencies) -> TicketResponse:
    with dependencies.begin_read() as uow:
        ticket = get_row(uow, SupportTicket, ticket_id, user_id=user.id)
        return load_ticket_response(uow, ticket)


@router.post("/tickets/{ticket_id}/messages", dependencies=[Depends(enforce_message_limit)])
def add_ticket_message(
    ticket_id: UUID,
    request: TicketMessageRequest,
    user: CurrentUser,
    dependencies: AppDependencies,
    idempotency_key: IdempotencyKey,
) -> TicketResponse:
    """A repeat with the same Idempotency-Key and body adds no second message."""
    fingerprint = request.compute_fingerprint(idempotency_key, ticket_id)
    with dependencies.begin_write() as uow:
        if ticket := service.find_ticket_by_fingerprint(uow, user.id, fingerprint):
            return load_ticket_response(uow, ticket)
        ticket = get_row(uow, SupportTicket, ticket_id, user_id=user.id)
        service.add_customer_message(
            uow, ticket, body=request.body, upload_id=request.upload_id, fingerprint=fingerprint
        )
        return load_ticket_response(uow, ticket)


@router.post("/tickets/{ticket_id}/close")
def close_ticket(
    ticket_id: UUID, user: CurrentUser, dependencies: AppDependencies
) -> TicketResponse:
    with dependencies.begin_write() as uow:
        ticket = get_row(uow, SupportTicket, ticket_id, user_id=user.id)
        service.close_ticket(uow, ticket, closed_by=MessageAuthor.CUSTOMER)
        return load_ticket_response(uow, ticket)
