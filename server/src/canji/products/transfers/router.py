from functools import partial

from fastapi import APIRouter
from fastapi.concurrency import run_in_threadpool

from canji.accounts.sessions.authentication import CurrentUser
from canji.core.events import Topic
from canji.core.pagination import Page
from canji.dependencies import AppDependencies
from canji.money.payments.pipeline import TRANSACTION_OUTPUT, execute_debit, find_previous_response
from canji.money.payments.request import CurrentDebit
from canji.money.transactions.schemas import TransactionResponse
from canji.products.transfers import recipients, service
from canji.products.transfers.schemas import (
    RecipientLookupRequest,
    RecipientResponse,
    TransferRequest,
)

router = APIRouter()


@router.post("/recipients/lookup")
def look_up_recipient(
    body: RecipientLookupRequest, user: CurrentUser, dependencies: AppDependencies
) -> RecipientResponse:
    """Changes nothing. It is a POST to keep the phone number out of access logs."""
    recipient = recipients.resolve_recipient(dependencies, user, body.phone)
    with dependencies.begin_read() as uow:
        return recipients.build_recipient_response(uow, user.id, recipient)


@router.get("/recipients", tags=[Topic.TRANSACTIONS])
def list_recent_recipients(
    user: CurrentUser, dependencies: AppDependencies
) -> Page[RecipientResponse]:
    with dependencies.begin_read() as uow:
        recent_recipients = recipients.list_recent_recipients(uow, user.id)
        return Page(
            items=[
                recipients.build_recipient_response(uow, user.id, row) for row in recent_recipients
            ]
        )


@router.post("/transfers", tags=[Topic.TRANSACTIONS])
async def create_transfer(body: TransferRequest, debit: CurrentDebit) -> TransactionResponse:
    if previous_response := await find_previous_response(debit, body, TRANSACTION_OUTPUT):
        return previous_response
    recipient = await run_in_threadpool(
        recipients.resolve_recipient, debit.dependencies, debit.user, body.recipient_phone
    )
    return await execute_debit(
        debit,
        body,
        credential=body.pin,
        write_debit=partial(
            service.create_transfer,
            recipient_id=recipient.id,
            asset_code=body.asset_code,
            amount=body.amount,
            note=body.note,
        ),
        output=TRANSACTION_OUTPUT,
        recipient_id=recipient.id,
    )
