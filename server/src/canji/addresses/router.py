from fastapi import APIRouter

from canji.address_book.service import match_saved_addresses
from canji.addresses.schemas import AddressParseRequest, ParsedAddressResponse
from canji.addresses.service import resolve_destination
from canji.core.events import Topic
from canji.dependencies import AppDependencies
from canji.sessions.authentication import CurrentUser

router = APIRouter(tags=[Topic.ADDRESS_BOOK])


@router.post("/addresses/parse")
def parse_address(
    body: AddressParseRequest, user: CurrentUser, dependencies: AppDependencies
) -> ParsedAddressResponse:
    """Validate an address or payment URI as a destination. Changes nothing."""
    with dependencies.begin_read() as uow:
        destination = resolve_destination(
            uow, user_id=user.id, asset_code=body.asset_code, text=body.address_or_uri
        )
        match = match_saved_addresses(uow, user_id=user.id, address=destination.address)
    return ParsedAddressResponse(
        address=destination.address,
        amount=destination.requested_amount,
        saved_label=match.saved_label,
        lookalike_label=match.lookalike_label,
    )
