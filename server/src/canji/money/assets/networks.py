"""A network is offered if it has a node and the disabled_networks setting does not list it."""

from canji.core.assets import AssetCode, Network
from canji.core.errors import ApiError, ErrorCode
from canji.core.networks import AssetNetwork
from canji.core.unit_of_work import UnitOfWork
from canji.money.assets.service import require_enabled_assets


def list_offered_networks(uow: UnitOfWork, asset_code: AssetCode) -> list[AssetNetwork]:
    assets = uow.settings.list_asset_networks()
    return [asset for asset in assets if asset.asset_code is asset_code and asset.enabled]


def get_offered_network(uow: UnitOfWork, asset_code: AssetCode, network: Network) -> AssetNetwork:
    """Raises validation_failed, asset_disabled and network_unavailable."""
    asset = uow.settings.get_asset_network(asset_code, network)
    require_enabled_assets(uow, asset_code)
    if not asset.enabled:
        raise build_unoffered_error(uow, asset)
    return asset


def build_unoffered_error(uow: UnitOfWork, asset: AssetNetwork) -> ApiError:
    return ApiError(
        ErrorCode.NETWORK_UNAVAILABLE,
        f"network={asset.network} is not offered",
        asset_code=asset.asset_code,
        networks=[other.network for other in list_offered_networks(uow, asset.asset_code)],
    )
