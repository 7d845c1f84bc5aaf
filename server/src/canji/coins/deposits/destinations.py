from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from canji.accounts.users.models import User
from canji.coins.addresses.errors import InvalidAddressError, InvalidAddressReason
from canji.coins.addresses.parser import parse_payment_target
from canji.coins.deposits.addresses import find_deposit_address
from canji.core.assets import AssetCode, get_network
from canji.core.errors import ApiError, ErrorCode
from canji.core.unit_of_work import UnitOfWork


@dataclass(frozen=True)
class Destination:
    address: str
    requested_amount: Decimal | None
    # Set if address is another customer's deposit address.
    recipient_id: UUID | None


def resolve_destination(
    uow: UnitOfWork, *, user_id: UUID, asset_code: AssetCode, text: str
) -> Destination:
    """Parse text as an address that user_id can pay. Raises address_invalid and own_address."""
    target = parse_payment_target(text, asset_code, uow.settings)
    deposit_address = find_deposit_address(uow, get_network(asset_code), target.address)
    if deposit_address is None:
        return Destination(target.address, target.amount, recipient_id=None)
    if deposit_address.user_id == user_id:
        raise ApiError(ErrorCode.OWN_ADDRESS, f"address is a deposit address of user_id={user_id}")
    if uow.session.get_one(User, deposit_address.user_id).deleted_at is not None:
        raise InvalidAddressError(InvalidAddressReason.CLOSED_ACCOUNT)
    return Destination(target.address, target.amount, deposit_address.user_id)
