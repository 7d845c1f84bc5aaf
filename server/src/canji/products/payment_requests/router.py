from functools import partial
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header, status
from sqlmodel import select

from canji.accounts.sessions.authentication import CurrentUser
from canji.core.assets import AssetCode
from canji.core.events import Topic
from canji.core.pagination import Page, RequestedPage, fetch_page
from canji.dependencies import AppDependencies
from canji.money.payments.pipeline import TRANSACTION_OUTPUT, execute_debit
from canji.money.payments.request import CurrentDebit
from canji.money.transactions.schemas import TransactionResponse
from canji.products.funding.virtual_accounts import prepare_virtual_account
from canji.products.payment_requests import records, service
from canji.products.payment_requests.creation import create_request
from canji.products.payment_requests.models import PaymentRequestStatus, RequesterBlock
from canji.products.payment_requests.responses import build_response, build_summaries
from canji.products.payment_requests.schemas import (
    PaymentRequestConfirmation,
    PaymentRequestResponse,
    PaymentRequestSummary,
    PaymentRequestTerms,
    RequesterBlockResponse,
)
from canji.products.transfers.recipients import resolve_recipient

router = APIRouter(tags=[Topic.PAYMENT_REQUESTS])


@router.post("/payment-requests")
def create_payment_request(
    body: PaymentRequestTerms,
    user: CurrentUser,
    dependencies: AppDependencies,
    idempotency_key: Annotated[UUID | None, Header(alias="Idempotency-Key")] = None,
) -> PaymentRequestResponse:
    payer = resolve_recipient(dependencies, user, body.payer_phone) if body.payer_phone else None
    with dependencies.begin_write() as uow:
        request = create_request(
            uow,
            user.id,
            payer=payer,
            asset_code=body.asset_code,
            amount=body.amount,
            note=body.note,
            idempotency_key=idempotency_key,
        )
        response = build_response(uow, records.load_record(uow, request), user.id)
    if payer is None and body.asset_code is AssetCode.NGN:
        # The link's page only reads the account, so that no visitor causes a call to the bank.
        prepare_virtual_account(dependencies, user)
    return response


@router.get("/payment-requests", tags=[Topic.TRANSACTIONS])
def list_payment_requests(
    user: CurrentUser, dependencies: AppDependencies, page: RequestedPage
) -> Page[PaymentRequestSummary]:
    with dependencies.begin_read() as uow:
        page_records, next_cursor = records.list_records(uow, user.id, page)
        items = build_summaries(uow, page_records, user.id)
    return Page(items=items, next_cursor=next_cursor)


@router.get("/payable-requests", tags=[Topic.TRANSACTIONS])
def list_payable_requests(
    user: CurrentUser, dependencies: AppDependencies
) -> Page[PaymentRequestSummary]:
    """The open requests that are addressed to the caller."""
    with dependencies.begin_read() as uow:
        open_records = [
            record
            for record in records.list_unexpired_records(uow, payer_id=user.id)
            if record.status is PaymentRequestStatus.OPEN
        ]
        return Page(items=build_summaries(uow, open_records, user.id))


@router.get("/payment-requests/{request_id}", tags=[Topic.TRANSACTIONS])
def get_payment_request(
    request_id: UUID, user: CurrentUser, dependencies: AppDependencies
) -> PaymentRequestResponse:
    with dependencies.begin_read() as uow:
        request = records.get_visible_request(uow, request_id, user.id)
        return build_response(uow, records.load_record(uow, request), user.id)


@router.delete("/payment-requests/{request_id}")
def cancel_payment_request(
    request_id: UUID, user: CurrentUser, dependencies: AppDependencies
) -> PaymentRequestResponse:
    with dependencies.begin_write() as uow:
        record = service.cancel_request(uow, request_id, requester_id=user.id)
        return build_response(uow, record, user.id)


@router.post("/payment-requests/{request_id}/pay", tags=[Topic.TRANSACTIONS])
async def pay_payment_request(
    request_id: UUID, body: PaymentRequestConfirmation, debit: CurrentDebit
) -> TransactionResponse:
    requester_id = await debit.dependencies.run_read(
        lambda uow: service.get_requester_id(uow, request_id, payer_id=debit.user.id)
    )
    return await execute_debit(
        debit,
        body,
        credential=body.pin,
        write_debit=partial(service.pay_request, request_id=request_id),
        output=TRANSACTION_OUTPUT,
        recipient_id=requester_id,
    )


@router.post("/payment-requests/{request_id}/decline")
def decline_payment_request(
    request_id: UUID, user: CurrentUser, dependencies: AppDependencies
) -> PaymentRequestResponse:
    with dependencies.begin_write() as uow:
        record = service.decline_request(uow, request_id, payer_id=user.id)
        return build_response(uow, record, user.id)


@router.post("/payment-requests/{request_id}/block")
def block_requester(
    request_id: UUID, user: CurrentUser, dependencies: AppDependencies
) -> PaymentRequestResponse:
    with dependencies.begin_write() as uow:
        record = service.block_requester(uow, request_id, payer_id=user.id)
        return build_response(uow, record, user.id)


@router.get("/blocked-requesters")
def list_blocked_requesters(
    user: CurrentUser, dependencies: AppDependencies, page: RequestedPage
) -> Page[RequesterBlockResponse]:
    with dependencies.begin_read() as uow:
        return fetch_page(
            uow.session,
            select(RequesterBlock).where(RequesterBlock.user_id == user.id),
            table=RequesterBlock,
            page=page,
            build_item=RequesterBlockResponse.model_validate,
        )


@router.delete("/blocked-requesters/{block_id}", status_code=status.HTTP_204_NO_CONTENT)
def unblock_requester(block_id: UUID, user: CurrentUser, dependencies: AppDependencies) -> None:
    with dependencies.begin_write() as uow:
        service.unblock_requester(uow, block_id, user_id=user.id)
