from fastapi import APIRouter

from canji.accounts.sessions.authentication import CurrentUser
from canji.core.assets import AssetCode
from canji.core.events import Topic
from canji.dependencies import AppDependencies
from canji.money.prices import history
from canji.money.prices.schemas import ChartPeriod, PriceHistoryResponse

router = APIRouter(tags=[Topic.PRICES])


@router.get("/prices/{asset_code}/history")
def get_price_history(
    asset_code: AssetCode, period: ChartPeriod, user: CurrentUser, dependencies: AppDependencies
) -> PriceHistoryResponse:
    with dependencies.begin_read() as uow:
        return history.get_price_history(
            uow, asset_code=asset_code, base_currency=user.base_currency, period=period
        )
