from fastapi import APIRouter

from canji.core.events import Topic
from canji.dependencies import AppDependencies
from canji.portfolio import service
from canji.portfolio.schemas import PortfolioResponse
from canji.sessions.authentication import CurrentUser

router = APIRouter(tags=[Topic.PORTFOLIO])


@router.get("/portfolio")
async def get_portfolio(user: CurrentUser, dependencies: AppDependencies) -> PortfolioResponse:
    return await dependencies.run_read(lambda uow: service.get_portfolio(uow, user))
