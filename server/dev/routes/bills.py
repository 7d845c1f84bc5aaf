from fastapi import APIRouter

from canji.core.schemas import ApiModel, PositiveAmount
from dev.environment import AppEnvironment

router = APIRouter()


class PlanPriceUpdate(ApiModel):
    price_ngn: PositiveAmount


@router.put("/bill-plans/{plan_code}")
def update_plan_price(plan_code: str, body: PlanPriceUpdate, environment: AppEnvironment) -> None:
    """Set the price that the fake biller reports for a plan."""
    environment.biller.price_overrides.set_value(plan_code, body.price_ngn)
