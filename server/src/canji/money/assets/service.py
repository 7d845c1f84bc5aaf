"""An asset is enabled unless staff, a shortfall or the disabled_assets setting paused it.

Each stops its trades, transfers and new sends. A shortfall also stops its investments and every
outgoing payment.

Staff cannot override the setting, because an asset that it lists may have no node.
"""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.sql.expression import Select

from canji.core.assets import ASSETS, AssetCode, AssetKind, Network
from canji.core.columns import ColumnQuery
from canji.core.errors import ApiError, ErrorCode
from canji.core.events import Topic
from canji.core.rows import lock_unscoped_row
from canji.core.unit_of_work import UnitOfWork
from canji.money.assets.models import Asset


class AssetSnapshot(NamedTuple):
    code: AssetCode
    kind: AssetKind
    decimals: int
    network: Network | None
    enabled: bool


IS_ENABLED = col(Asset.enabled) & col(Asset.shortfall_paused_at).is_(None)
ASSETS_QUERY: ColumnQuery = Select(
    col(Asset.code), col(Asset.kind), col(Asset.decimals), col(Asset.network), IS_ENABLED
)
SHORTFALL_TOPICS = (Topic.PAUSES, Topic.PORTFOLIO, Topic.ADDRESSES)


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
            raise _build_disabled_error(asset_code)


def set_asset_enabled(uow: UnitOfWork, asset_id: UUID, *, enabled: bool) -> Asset:
    """Pause or resume an asset. Raises not_found, and state_conflict if that changes nothing."""
    asset = lock_unscoped_row(uow, Asset, asset_id)
    if asset.enabled == enabled:
        raise ApiError(ErrorCode.STATE_CONFLICT, f"asset_code={asset.code} has enabled={enabled}")
    asset.enabled = enabled
    uow.publish_topics(None, Topic.PORTFOLIO, Topic.ADDRESSES)
    return asset


def load_shortfall_times(uow: UnitOfWork) -> dict[AssetCode, datetime]:
    """Return when each asset that is paused for a shortfall was paused."""
    rows = uow.session.exec(select(col(Asset.code), col(Asset.shortfall_paused_at)))
    return {code: paused_at for code, paused_at in rows if paused_at is not None}


def require_no_shortfall(uow: UnitOfWork, asset_code: AssetCode) -> None:
    """Raises asset_disabled."""
    if asset_code in load_shortfall_times(uow):
        raise _build_disabled_error(asset_code)


def pause_asset_for_shortfall(uow: UnitOfWork, asset_code: AssetCode) -> bool:
    """Return False if the asset was already paused for a shortfall."""
    asset = _lock_asset(uow, asset_code)
    if asset.shortfall_paused_at is not None:
        return False
    asset.shortfall_paused_at = uow.now
    uow.publish_topics(None, *SHORTFALL_TOPICS)
    return True


def resume_asset_after_shortfall(uow: UnitOfWork, asset_code: AssetCode) -> Asset:
    """Leaves a pause by staff in force. Raises state_conflict unless a shortfall paused it."""
    asset = _lock_asset(uow, asset_code)
    if asset.shortfall_paused_at is None:
        raise ApiError(ErrorCode.STATE_CONFLICT, f"asset_code={asset_code} has no shortfall pause")
    asset.shortfall_paused_at = None
    uow.publish_topics(None, *SHORTFALL_TOPICS)
    return asset


def _lock_asset(uow: UnitOfWork, asset_code: AssetCode) -> Asset:
    query = select(Asset).where(Asset.code == asset_code).with_for_update()
    return uow.session.exec(query.execution_options(populate_existing=True)).one()


def _build_disabled_error(asset_code: AssetCode) -> ApiError:
    message = f"asset_code={asset_code} is disabled"
    return ApiError(ErrorCode.ASSET_DISABLED, message, asset_code=asset_code)
