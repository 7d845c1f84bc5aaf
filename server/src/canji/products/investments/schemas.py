from datetime import datetime, timedelta
from typing import Literal
from uuid import UUID

from canji.core.assets import AssetCode, BaseCurrency
from canji.core.schemas import ApiModel, DecimalString, Pin, PositiveAmount
from canji.core.settings import Settings
from canji.money.prices.rates import PriceSnapshot
from canji.products.investments.models import Investment, InvestmentPlan, InvestmentStatus
from canji.products.investments.plans import calculate_minimum

InvestmentCurrency = Literal["USD", "NGN"]


class InvestmentRequest(ApiModel):
    plan_id: UUID
    plan_version: int | None = None
    principal: PositiveAmount
    currency: InvestmentCurrency
    pin: Pin


class InvestmentWithdrawalRequest(ApiModel):
    pin: Pin


class InvestmentPlanResponse(ApiModel):
    id: UUID
    version: int
    name: str
    annual_rate_pct: DecimalString
    term_days: int
    return_payer: str
    risk_statement: str
    min_usd: DecimalString
    # min_ngn is null until the Naira has had a price.
    min_ngn: DecimalString | None
    active: bool
    # matures_at applies to an investment that starts now.
    matures_at: datetime


class InvestmentResponse(ApiModel):
    id: UUID
    plan_id: UUID
    plan_name: str
    annual_rate_pct: DecimalString
    term_days: int
    return_payer: str | None
    risk_statement: str | None
    principal: DecimalString
    currency: InvestmentCurrency
    status: InvestmentStatus
    elapsed_days: int
    accrued_interest: DecimalString
    # The amount paid out, once the investment has closed.
    accrued_value: DecimalString
    interest_at_maturity: DecimalString
    value_at_maturity: DecimalString
    transaction_id: UUID
    payout_transaction_id: UUID | None
    start_at: datetime
    matures_at: datetime
    closed_at: datetime | None


class InvestmentSummaryResponse(ApiModel):
    active_count: int
    # currency is the currency that all active investments share, or else the base currency.
    currency: BaseCurrency
    accrued_interest: DecimalString
    accrued_value: DecimalString


def build_plan_response(
    plan: InvestmentPlan, snapshot: PriceSnapshot, settings: Settings
) -> InvestmentPlanResponse:
    has_price = snapshot.rates.can_convert(AssetCode.USD, AssetCode.NGN)
    return InvestmentPlanResponse(
        **plan.model_dump(),
        return_payer=settings.investment_payer,
        risk_statement=settings.investment_risk,
        min_ngn=calculate_minimum(plan, snapshot.rates, AssetCode.NGN) if has_price else None,
        matures_at=snapshot.now + timedelta(days=plan.term_days),
    )


def build_investment_response(investment: Investment, now: datetime) -> InvestmentResponse:
    accrued_interest = investment.calculate_accrued_interest(now)
    interest_at_maturity = investment.calculate_interest(investment.term_days)
    return InvestmentResponse(
        **investment.model_dump(),
        elapsed_days=investment.count_elapsed_days(now),
        accrued_interest=accrued_interest,
        accrued_value=investment.principal + accrued_interest,
        interest_at_maturity=interest_at_maturity,
        value_at_maturity=investment.principal + interest_at_maturity,
        start_at=investment.created_at,
    )
