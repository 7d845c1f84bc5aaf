from fastapi import APIRouter

from canji.accounts.sessions.authentication import CurrentUser
from canji.core.assets import AssetCode
from canji.core.events import Topic
from canji.dependencies import AppDependencies
from canji.money.prices.schemas import ChartPeriod
from canji.reporting.performance import service
from canji.reporting.performance.schemas import PerformanceResponse, PositionResponse

router = APIRouter(tags=[Topic.PORTFOLIO])


@router.get("/performance")
def get_performance(
    period: ChartPeriod, user: CurrentUser, dependencies: AppDependencies
) -> PerformanceResponse:
    with dependencies.begin_read() as uow:
        return service.get_performance(uow, user, period)


@router.get("/positions/{asset_code}")
def get_position(
    asset_code: AssetCode, user: CurrentUser, dependencies: AppDependencies
) -> PositionResponse:
    with dependencies.begin_read() as uow:
        return service.get_position(uow, user, asset_code)
