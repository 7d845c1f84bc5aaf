from datetime import date, datetime
from uuid import UUID

from canji.core.clock import get_lagos_date
from canji.core.schemas import ApiModel, DecimalString, Pin, PositiveAmount
from canji.products.loans.eligibility import IneligibilityReason
from canji.products.loans.models import Loan, LoanStatus
from canji.products.loans.terms import (
    RATE_PCT_BY_TENOR_DAYS,
    calculate_due_time,
    calculate_yearly_rate_pct,
)


class LoanRequest(ApiModel):
    principal_ngn: PositiveAmount
    tenor_days: int
    pin: Pin


class LoanRepaymentRequest(ApiModel):
    loan_id: UUID
    amount: PositiveAmount
    pin: Pin


class LoanResponse(ApiModel):
    id: UUID
    reference: str
    status: LoanStatus
    principal_ngn: DecimalString
    rate_pct: DecimalString
    yearly_rate_pct: DecimalString
    tenor_days: int
    interest_ngn: DecimalString
    total_ngn: DecimalString
    outstanding: DecimalString
    is_repaid_late: bool
    rejection_reason: str | None
    created_at: datetime
    disbursed_at: datetime | None
    due_at: datetime | None
    closed_at: datetime | None


class LoanTermResponse(ApiModel):
    tenor_days: int
    rate_pct: DecimalString
    yearly_rate_pct: DecimalString
    # Both apply to a loan that is approved now. due_date is the Lagos date of due_at.
    due_at: datetime
    due_date: date


class LoanEligibilityResponse(ApiModel):
    """The user can apply if both activeLoan and ineligibilityReason are null."""

    active_loan: LoanResponse | None
    ineligibility_reason: IneligibilityReason | None
    eligible_at: datetime | None
    minimum_ngn: DecimalString
    limit_ngn: DecimalString
    initial_limit_ngn: DecimalString
    terms: list[LoanTermResponse]
    default_tenor_days: int
    # ineligibility_days is how long a late repayment blocks new loans.
    ineligibility_days: int


def build_loan_response(loan: Loan) -> LoanResponse:
    return LoanResponse(
        **loan.model_dump(),
        yearly_rate_pct=calculate_yearly_rate_pct(loan.rate_pct, loan.tenor_days),
        interest_ngn=loan.interest_ngn,
        total_ngn=loan.total_ngn,
        is_repaid_late=loan.is_repaid_late,
    )


def build_term_responses(now: datetime) -> list[LoanTermResponse]:
    return [
        LoanTermResponse(
            tenor_days=tenor_days,
            rate_pct=rate_pct,
            yearly_rate_pct=calculate_yearly_rate_pct(rate_pct, tenor_days),
            due_at=calculate_due_time(now, tenor_days),
            due_date=get_lagos_date(calculate_due_time(now, tenor_days)),
        )
        for tenor_days, rate_pct in RATE_PCT_BY_TENOR_DAYS.items()
    ]
