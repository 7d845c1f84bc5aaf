from fastapi import APIRouter

from canji.accounts.sessions.authentication import CurrentUser
from canji.core.events import Topic
from canji.dependencies import AppDependencies
from canji.reporting.portfolio import service
from canji.reporting.portfolio.schemas import PortfolioResponse

router = APIRouter(tags=[Topic.PORTFOLIO])


@router.get("/portfolio")
async def get_portfolio(user: CurrentUser, dependencies: AppDependencies) -> PortfolioResponse:
    return await dependencies.run_bounded_read(lambda uow: service.get_portfolio(uow, user))
