"""An asset is enabled unless staff paused it or the disabled_assets setting lists it.

Staff cannot override the setting, because an asset that it lists may have no node.
"""

from typing import NamedTuple
from uuid import UUID

from canji.core.assets import ASSETS, AssetCode, AssetKind, Network
from canji.core.columns import select_columns
from canji.core.errors import ApiError, ErrorCode
from canji.core.events import Topic
from canji.core.rows import get_unscoped_row
from canji.core.unit_of_work import UnitOfWork
from canji.money.assets.models import Asset


class AssetSnapshot(NamedTuple):
    code: AssetCode
    kind: AssetKind
    decimals: int
    network: Network | None
    enabled: bool


ASSETS_QUERY = select_columns(Asset, AssetSnapshot._fields)


def load_assets(uow: UnitOfWork) -> dict[AssetCode, AssetSnapshot]:
    """Return every asset in display order, with the disabled_assets setting applied."""
    rows = uow.session.exec(ASSETS_QUERY)
    assets = {asset.code: asset for asset in map(AssetSnapshot._make, rows)}
    for code in uow.settings.disabled_assets:
        assets[code] = assets[code]._replace(enabled=False)
    return {code: assets[code] for code in ASSETS}


def require_enabled_assets(uow: UnitOfWork, *asset_codes: AssetCode) -> None:
    """Raises asset_disabled."""
    assets = load_assets(uow)
    for asset_code in asset_codes:
        if not assets[asset_code].enabled:
            message = f"asset_code={asset_code} is disabled"
            raise ApiError(ErrorCode.ASSET_DISABLED, message, asset_code=asset_code)


def set_asset_enabled(uow: UnitOfWork, asset_id: UUID, *, enabled: bool) -> Asset:
    """Pause or resume an asset. Raises not_found, and state_conflict if that changes nothing."""
    asset = get_unscoped_row(uow, Asset, asset_id)
    uow.session.refresh(asset, with_for_update=True)
    if asset.enabled == enabled:
        raise ApiError(ErrorCode.STATE_CONFLICT, f"asset_code={asset.code} has enabled={enabled}")
    asset.enabled = enabled
    uow.publish_topics(None, Topic.PORTFOLIO, Topic.ADDRESSES)
    return asset
