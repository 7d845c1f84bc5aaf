from canji.core.assets import AssetCode
from canji.core.schemas import ApiModel
from canji.money.switches.models import RailSwitch


class PausesResponse(ApiModel):
    rails: list[RailSwitch]
    # Nothing can be paid or invested in these. The portfolio also reports them as not enabled.
    asset_codes: list[AssetCode]
