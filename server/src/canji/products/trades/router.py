from functools import partial
from uuid import UUID

from fastapi import APIRouter

from canji.accounts.passkeys.assertions import create_request_options, verify_session_assertion
from canji.accounts.passkeys.schemas import PasskeyRequestOptions
from canji.accounts.sessions.authentication import CurrentUser
from canji.accounts.users.ownership import get_row
from canji.core.events import Topic
from canji.core.unit_of_work import UnitOfWork
from canji.dependencies import AppDependencies
from canji.money.payments.debits import Authorizer
from canji.money.payments.pipeline import TRANSACTION_OUTPUT, execute_debit
from canji.money.payments.request import CurrentDebit
from canji.money.transactions.schemas import TransactionResponse
from canji.products.trades import service
from canji.products.trades.models import Quote
from canji.products.trades.schemas import (
    QuoteConfirmation,
    QuoteRequest,
    QuoteResponse,
    build_quote_response,
)
from canji.web.user_limits import limit_user_requests

router = APIRouter(tags=[Topic.QUOTES])


@router.post("/quotes")
async def create_quote(
    body: QuoteRequest, user: CurrentUser, dependencies: AppDependencies
) -> QuoteResponse:
    def write_quote(uow: UnitOfWork) -> QuoteResponse:
        quote = service.create_quote(
            uow,
            user_id=user.id,
            trade_type=body.type,
            from_asset=body.from_asset,
            to_asset=body.to_asset,
            from_amount=body.from_amount,
            to_amount=body.to_amount,
        )
        return build_quote_response(quote, uow.now)

    rate = dependencies.settings.quote_rate_limit
    async with limit_user_requests(dependencies, user.id, scope="quotes", rate=rate):
        return await dependencies.run_write(write_quote)


@router.get("/quotes/{quote_id}")
def get_quote(quote_id: UUID, user: CurrentUser, dependencies: AppDependencies) -> QuoteResponse:
    """Return a quote. Once its status is expired, no request can use it."""
    with dependencies.begin_read() as uow:
        return build_quote_response(get_row(uow, Quote, quote_id, user_id=user.id), uow.now)


@router.post("/quotes/{quote_id}/passkey-options")
def create_quote_passkey_options(
    quote_id: UUID, user: CurrentUser, dependencies: AppDependencies
) -> PasskeyRequestOptions:
    with dependencies.begin_write() as uow:
        quote = service.get_open_quote(uow, user_id=user.id, quote_id=quote_id)
        return create_request_options(uow, user_id=user.id, purpose=_get_purpose(quote.id))


@router.post("/quotes/{quote_id}/confirm")
async def confirm_quote(
    quote_id: UUID, body: QuoteConfirmation, debit: CurrentDebit
) -> TransactionResponse:
    return await execute_debit(
        debit,
        body,
        credential=_bind_credential(body, quote_id, debit.session_id),
        write_debit=partial(service.confirm_quote, quote_id=quote_id),
        output=TRANSACTION_OUTPUT,
    )


def _get_purpose(quote_id: UUID) -> str:
    return f"quote:{quote_id}"


def _bind_credential(body: QuoteConfirmation, quote_id: UUID, session_id: UUID) -> str | Authorizer:
    credential = body.get_credential()
    if isinstance(credential, str):
        return credential
    purpose = _get_purpose(quote_id)
    return lambda uow, user: verify_session_assertion(
        uow, credential, user_id=user.id, session_id=session_id, purpose=purpose
    )
