"""The plans on offer, and the changes that staff make to them."""

from collections.abc import Sequence
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field
from sqlmodel import col, select

from canji.core.assets import FIAT_DECIMALS, AssetCode
from canji.core.events import Topic
from canji.core.money import round_up
from canji.core.rows import lock_unscoped_row
from canji.core.schemas import ApiModel, Label
from canji.core.unit_of_work import UnitOfWork
from canji.money.prices.rates import RateTable
from canji.products.investments.models import InvestmentPlan


class PlanTerms(ApiModel):
    """The fields that staff can set, with their bounds."""

    name: Label
    annual_rate_pct: Annotated[Decimal, Field(ge=5, le=25, decimal_places=2)]
    term_days: Annotated[int, Field(ge=1, le=3_650)]
    min_usd: Annotated[Decimal, Field(ge=10, le=1_000_000, decimal_places=FIAT_DECIMALS)]
    active: bool


def list_plans(uow: UnitOfWork) -> Sequence[InvestmentPlan]:
    """Return every plan, active or not, shortest term first."""
    query = select(InvestmentPlan).order_by(col(InvestmentPlan.term_days), col(InvestmentPlan.id))
    return uow.session.exec(query).all()


def create_plan(uow: UnitOfWork, terms: PlanTerms) -> InvestmentPlan:
    plan = InvestmentPlan(**terms.model_dump())
    uow.insert_row(plan)
    uow.publish_topics(None, Topic.INVESTMENTS)
    return plan


def update_plan(uow: UnitOfWork, plan_id: UUID, terms: PlanTerms) -> InvestmentPlan:
    """Change the terms of future purchases only. Raises not_found."""
    plan = lock_unscoped_row(uow, InvestmentPlan, plan_id)
    if PlanTerms.model_validate(plan).model_dump() != terms.model_dump():
        plan.sqlmodel_update(terms.model_dump())
        plan.version += 1
        uow.publish_topics(None, Topic.INVESTMENTS)
    return plan


def calculate_minimum(plan: InvestmentPlan, rates: RateTable, currency: AssetCode) -> Decimal:
    """Return the plan's minimum in currency. Raises prices_stale if currency has no price."""
    return round_up(rates.convert_amount(plan.min_usd, AssetCode.USD, currency), currency)
