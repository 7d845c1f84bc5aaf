from fastapi import APIRouter

from canji.core.events import Topic
from canji.dependencies import AppDependencies
from canji.portfolio import service
from canji.portfolio.schemas import PortfolioResponse
from canji.sessions.authentication import CurrentUser

router = APIRouter(tags=[Topic.PORTFOLIO])


@router.get("/portfolio")
def get_portfolio(user: CurrentUser, dependencies: AppDependencies) -> PortfolioResponse:
    with dependencies.begin_read() as uow:
        return service.get_portfolio(uow, user)
