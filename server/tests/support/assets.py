from sqlmodel import select

from canji.money.assets.models import Asset
from canji.money.assets.service import set_asset_enabled


def get_asset_id(environment, asset_code):
    with environment.dependencies.begin_read() as uow:
        return uow.session.exec(select(Asset.id).where(Asset.code == asset_code)).one()


def pause_asset(environment, asset_code):
    asset_id = get_asset_id(environment, asset_code)
    with environment.dependencies.begin_write() as uow:
        set_asset_enabled(uow, asset_id, enabled=False)


def set_pause(client, target, *, paused=True):
    """target is a rail switch, or the code of an asset with a shortfall."""
    client.put(f"/dev/pauses/{target}", json={"paused": paused}).raise_for_status()
