from fastapi import APIRouter

from canji.accounts.sessions.authentication import CurrentUser
from canji.core.assets import AssetCode
from canji.core.events import Topic
from canji.core.schemas import ApiModel
from canji.dependencies import AppDependencies
from canji.money.switches.models import RailSwitch
from canji.money.switches.service import load_pauses

router = APIRouter(tags=[Topic.PAUSES])


class PausesResponse(ApiModel):
    rails: list[RailSwitch]
    # Nothing can be paid or invested in these. The portfolio also reports them as not enabled.
    asset_codes: list[AssetCode]


@router.get("/pauses")
def get_pauses(_user: CurrentUser, dependencies: AppDependencies) -> PausesResponse:
    with dependencies.begin_read() as uow:
        pauses = load_pauses(uow)
    return PausesResponse(rails=list(pauses.rail_times), asset_codes=list(pauses.shortfall_times))
