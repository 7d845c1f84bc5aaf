from fastapi import APIRouter

from canji.accounts.sessions.authentication import CurrentUser
from canji.coins.deposits.addresses import assign_deposit_address, require_unfrozen_address
from canji.coins.deposits.schemas import AssetNetworkResponse, DepositAddressResponse
from canji.core.assets import AssetCode, Network, get_default_network
from canji.core.events import Topic
from canji.core.networks import NETWORKS
from canji.core.pagination import Page
from canji.dependencies import AppDependencies
from canji.money.assets.networks import get_offered_network
from canji.money.assets.service import load_assets
from canji.money.switches.service import load_pauses, require_open_rail

router = APIRouter(tags=[Topic.ADDRESSES])


@router.get("/networks")
def list_networks(_user: CurrentUser, dependencies: AppDependencies) -> Page[AssetNetworkResponse]:
    """List each coin on each network that this deployment offers, in display order."""
    with dependencies.begin_read() as uow:
        assets = load_assets(uow)
        paused_rails = load_pauses(uow).rail_times
    items = [
        AssetNetworkResponse(
            asset_code=asset.asset_code,
            network=asset.network,
            name=NETWORKS[asset.network].name,
            token_standard=asset.token_standard,
            contract_address=asset.contract,
            decimals=asset.decimals,
            minimum_send=asset.minimum_send,
            deposit_confirmations=asset.deposit_confirmations,
            arrival_minutes=NETWORKS[asset.network].arrival_minutes,
            enabled=assets[asset.asset_code].enabled and asset.network not in paused_rails,
        )
        for asset in dependencies.settings.list_asset_networks()
        if asset.enabled
    ]
    return Page(items=items)


@router.get("/deposit-addresses/{asset_code}")
def get_deposit_address(
    asset_code: AssetCode,
    user: CurrentUser,
    dependencies: AppDependencies,
    network: Network | None = None,
) -> DepositAddressResponse:
    """Without network, USDT is on Ethereum."""
    with dependencies.begin_read() as uow:
        asset = get_offered_network(uow, asset_code, network or get_default_network(asset_code))
        require_open_rail(uow, asset.network)
        require_unfrozen_address(uow, user.id, asset)
    row = assign_deposit_address(dependencies, user.id, asset.network)
    return DepositAddressResponse(
        asset_code=asset_code, network=asset.network, address=row.get_address(), memo=row.memo
    )
