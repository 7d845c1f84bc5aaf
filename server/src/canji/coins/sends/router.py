from functools import partial

from fastapi import APIRouter

from canji.accounts.sessions.authentication import CurrentUser
from canji.coins.address_book.known_addresses import match_known_addresses
from canji.coins.addresses.formats import contains_checksum
from canji.coins.deposits.destinations import resolve_destination
from canji.coins.sends import service
from canji.coins.sends.schemas import AddressParseRequest, ParsedAddressResponse, SendRequest
from canji.core.events import Topic
from canji.dependencies import AppDependencies
from canji.money.payments.pipeline import TRANSACTION_OUTPUT, execute_debit, find_previous_response
from canji.money.payments.request import CurrentDebit
from canji.money.transactions.schemas import TransactionResponse

router = APIRouter()


@router.post("/addresses/parse", tags=[Topic.ADDRESS_BOOK, Topic.TRANSACTIONS])
def parse_address(
    body: AddressParseRequest, user: CurrentUser, dependencies: AppDependencies
) -> ParsedAddressResponse:
    """Validate an address or payment URI as a destination. Changes nothing."""
    with dependencies.begin_read() as uow:
        destination = resolve_destination(
            uow, user_id=user.id, asset_code=body.asset_code, text=body.address_or_uri
        )
        match = match_known_addresses(
            uow, user_id=user.id, asset_code=body.asset_code, address=destination.address
        )
    return ParsedAddressResponse(
        address=destination.address,
        amount=destination.requested_amount,
        has_checksum=contains_checksum(body.address_or_uri, destination.address),
        is_known=match.is_known,
        was_paid=match.was_paid,
        saved_label=match.saved_label,
        lookalike_address=match.lookalike_address,
        lookalike_label=match.lookalike_label,
    )


@router.post("/sends", tags=[Topic.TRANSACTIONS])
async def create_send(body: SendRequest, debit: CurrentDebit) -> TransactionResponse:
    if previous_response := await find_previous_response(debit, body, TRANSACTION_OUTPUT):
        return previous_response
    destination = await debit.dependencies.run_read(
        lambda uow: resolve_destination(
            uow, user_id=debit.user.id, asset_code=body.asset_code, text=body.address
        )
    )
    return await execute_debit(
        debit,
        body,
        credential=body.pin,
        write_debit=partial(
            service.create_send,
            asset_code=body.asset_code,
            amount=body.amount,
            destination=destination,
        ),
        output=TRANSACTION_OUTPUT,
        recipient_id=destination.recipient_id,
    )
