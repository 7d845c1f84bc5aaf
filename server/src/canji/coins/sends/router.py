from functools import partial
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from canji.accounts.sessions.authentication import CurrentUser
from canji.coins.address_book.known_addresses import match_known_addresses
from canji.coins.addresses.formats import contains_checksum
from canji.coins.deposits.addresses import find_deposit_address
from canji.coins.deposits.destinations import Destination, detect_networks, resolve_destination
from canji.coins.sends import availability, service
from canji.coins.sends.schemas import (
    AddressParseRequest,
    ParsedAddressResponse,
    SendAvailabilityQuery,
    SendAvailabilityResponse,
    SendRequest,
)
from canji.core.events import Topic
from canji.core.unit_of_work import UnitOfWork
from canji.dependencies import AppDependencies
from canji.money.assets.networks import get_offered_network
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
        text = body.address_or_uri
        network, networks = (
            (body.network, [body.network])
            if body.network
            else detect_networks(uow, body.asset_code, text)
        )
        # The networks that one text fits share their addresses, so any of them resolves it.
        destination = resolve_destination(
            uow, user_id=user.id, asset_code=body.asset_code, network=networks[0], text=text
        )
        match = match_known_addresses(
            uow,
            user_id=user.id,
            asset_code=body.asset_code,
            network=network,
            address=destination.address,
        )
    return ParsedAddressResponse(
        network=network,
        networks=networks,
        address=destination.address,
        amount=destination.requested_amount,
        counts_toward_daily_limit=destination.recipient_id is not None,
        has_checksum=contains_checksum(body.address_or_uri, destination.address),
        is_known=match.is_known,
        was_paid=match.was_paid,
        saved_label=match.saved_label,
        lookalike_address=match.lookalike_address,
        lookalike_label=match.lookalike_label,
    )


@router.get("/send-availability", tags=[Topic.ADDRESSES, Topic.TRANSACTIONS])
def get_send_availability(
    query: Annotated[SendAvailabilityQuery, Query()],
    _user: CurrentUser,
    dependencies: AppDependencies,
) -> SendAvailabilityResponse:
    """Tell whether the network's hot wallet can pay amount now, and if not, which others can."""
    with dependencies.begin_read() as uow:
        asset = get_offered_network(uow, query.asset_code, query.network)
        is_transfer = bool(
            query.address and find_deposit_address(uow, query.network, query.address)
        )
        result = availability.get_send_availability(
            uow, asset, query.amount, is_transfer=is_transfer
        )
    return SendAvailabilityResponse.model_validate(result)


@router.post("/sends", tags=[Topic.TRANSACTIONS])
async def create_send(body: SendRequest, debit: CurrentDebit) -> TransactionResponse:
    if previous_response := await find_previous_response(debit, body, TRANSACTION_OUTPUT):
        return previous_response
    destination = await debit.dependencies.run_read(
        partial(_resolve_payable_destination, user_id=debit.user.id, body=body)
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


def _resolve_payable_destination(
    uow: UnitOfWork, *, user_id: UUID, body: SendRequest
) -> Destination:
    asset = get_offered_network(uow, body.asset_code, body.network)
    destination = resolve_destination(
        uow, user_id=user_id, asset_code=body.asset_code, network=body.network, text=body.address
    )
    is_transfer = destination.recipient_id is not None
    availability.require_payable_network(uow, asset, body.amount, is_transfer=is_transfer)
    return destination
