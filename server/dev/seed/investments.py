from decimal import Decimal
from functools import partial
from uuid import UUID

from canji.accounts.users.service import lock_user
from canji.core.assets import AssetCode
from canji.products.investments.plans import list_plans
from canji.products.investments.service import create_investment
from dev.environment import DevEnvironment
from dev.seed.steps import SeedStep


def list_steps(environment: DevEnvironment, user_id: UUID) -> list[SeedStep]:
    """One investment that has matured, and two that are active."""

    def buy_plan(plan_name: str, principal: str, currency: AssetCode) -> None:
        with environment.dependencies.begin_write() as uow:
            create_investment(
                uow,
                lock_user(uow, user_id),
                plan_id=next(plan.id for plan in list_plans(uow) if plan.name == plan_name),
                principal=Decimal(principal),
                currency=currency,
            )

    return [
        SeedStep(57.3, partial(buy_plan, "Starter", "50000", AssetCode.NGN)),
        SeedStep(45.2, partial(buy_plan, "Steady", "60", AssetCode.USD)),
        SeedStep(24.1, partial(buy_plan, "Builder", "55000", AssetCode.NGN)),
    ]
