from fastapi import APIRouter

from canji.accounts.sessions.authentication import CurrentUser
from canji.coins.addresses.schemas import CoinSelection
from canji.coins.deposits.addresses import assign_deposit_address
from canji.core.assets import AssetCode, get_network
from canji.core.events import Topic
from canji.dependencies import AppDependencies
from canji.money.assets.service import require_enabled_assets
from canji.money.switches.service import require_open_rail

router = APIRouter(tags=[Topic.ADDRESSES])


class DepositAddressResponse(CoinSelection):
    address: str
    memo: str | None


@router.get("/deposit-addresses/{asset_code}")
def get_deposit_address(
    asset_code: AssetCode, user: CurrentUser, dependencies: AppDependencies
) -> DepositAddressResponse:
    network = get_network(asset_code)
    with dependencies.begin_read() as uow:
        require_enabled_assets(uow, asset_code)
        require_open_rail(uow, network)
    row = assign_deposit_address(dependencies, user.id, network)
    return DepositAddressResponse(
        asset_code=asset_code, network=network, address=row.get_address(), memo=row.memo
    )
