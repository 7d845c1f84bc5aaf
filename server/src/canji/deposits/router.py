from fastapi import APIRouter

from canji.addresses.schemas import CoinSelection
from canji.core.assets import AssetCode, get_network
from canji.core.events import Topic
from canji.dependencies import AppDependencies
from canji.deposits.addresses import assign_deposit_address
from canji.sessions.authentication import CurrentUser

router = APIRouter(tags=[Topic.ADDRESSES])


class DepositAddressResponse(CoinSelection):
    address: str
    # No supported network routes deposits by memo.
    memo: str | None = None


@router.get("/deposit-addresses/{asset_code}")
def get_deposit_address(
    asset_code: AssetCode, user: CurrentUser, dependencies: AppDependencies
) -> DepositAddressResponse:
    network = get_network(asset_code)
    dependencies.settings.require_enabled_assets(asset_code)
    address = assign_deposit_address(dependencies, user.id, network)
    return DepositAddressResponse(asset_code=asset_code, network=network, address=address)
