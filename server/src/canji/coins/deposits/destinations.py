from dataclasses import dataclass
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from canji.accounts.users.models import User
from canji.coins.addresses.errors import InvalidAddressError, InvalidAddressReason
from canji.coins.addresses.parser import list_matching_networks, parse_payment_target
from canji.coins.deposits.addresses import find_deposit_address
from canji.core.assets import AssetCode, Network
from canji.core.errors import ApiError, ErrorCode
from canji.core.unit_of_work import UnitOfWork
from canji.money.assets.networks import build_unoffered_error


@dataclass(frozen=True)
class Destination:
    network: Network
    address: str
    requested_amount: Decimal | None
    # recipient_id is set if address is another customer's deposit address.
    recipient_id: UUID | None


class DetectedNetworks(NamedTuple):
    # network is None if the text fits several networks, even if only one of them is offered.
    network: Network | None
    offered_networks: list[Network]


def detect_networks(uow: UnitOfWork, asset_code: AssetCode, text: str) -> DetectedNetworks:
    """Return the networks that text fits. Raises address_invalid and network_unavailable."""
    assets = list_matching_networks(text, asset_code, uow.settings)
    offered_networks = [asset.network for asset in assets if asset.enabled]
    if not offered_networks:
        raise build_unoffered_error(uow, assets[0])
    return DetectedNetworks(assets[0].network if len(assets) == 1 else None, offered_networks)


def resolve_destination(
    uow: UnitOfWork, *, user_id: UUID, asset_code: AssetCode, network: Network, text: str
) -> Destination:
    """Parse text as an address that user_id can pay. Raises address_invalid and own_address."""
    asset = uow.settings.get_asset_network(asset_code, network)
    target = parse_payment_target(text, asset, uow.settings)
    deposit_address = find_deposit_address(uow, network, target.address)
    if deposit_address is None:
        return Destination(network, target.address, target.amount, recipient_id=None)
    if deposit_address.user_id == user_id:
        raise ApiError(ErrorCode.OWN_ADDRESS, f"address is a deposit address of user_id={user_id}")
    if uow.session.get_one(User, deposit_address.user_id).deleted_at is not None:
        raise InvalidAddressError(InvalidAddressReason.CLOSED_ACCOUNT)
    return Destination(network, target.address, target.amount, deposit_address.user_id)
