from fastapi import APIRouter

from canji.accounts.sessions.authentication import CurrentUser
from canji.core.events import Topic
from canji.dependencies import AppDependencies
from canji.money.switches.schemas import PausesResponse
from canji.money.switches.service import load_pauses

router = APIRouter(tags=[Topic.PAUSES])


@router.get("/pauses")
def get_pauses(_user: CurrentUser, dependencies: AppDependencies) -> PausesResponse:
    with dependencies.begin_read() as uow:
        pauses = load_pauses(uow)
    return PausesResponse(rails=list(pauses.rail_times), asset_codes=list(pauses.shortfall_times))
