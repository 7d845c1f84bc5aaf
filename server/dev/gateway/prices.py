from fastapi import APIRouter

from canji.integrations.prices.http import PricesReply
from dev.environment import AppEnvironment

router = APIRouter()


@router.get("/prices")
def get_prices(environment: AppEnvironment) -> PricesReply:
    return PricesReply(prices={**environment.price_feed.fetch_prices()})
