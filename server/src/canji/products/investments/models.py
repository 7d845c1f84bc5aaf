from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field, SQLModel

from canji.core.assets import AssetCode
from canji.core.columns import DecimalText, create_enum_type
from canji.core.identifiers import generate_id
from canji.products.investments.interest import calculate_simple_interest, count_accrual_days


class InvestmentPlan(SQLModel, table=True):
    __tablename__ = "investment_plans"

    id: UUID = Field(default_factory=generate_id, primary_key=True)
    name: str
    annual_rate_pct: Decimal = Field(sa_type=DecimalText)
    term_days: int
    min_usd: Decimal = Field(sa_type=DecimalText)
    active: bool
    # version is incremented by each change, so that a purchase can name the terms that the user
    # reviewed.
    version: int = 1


class InvestmentStatus(StrEnum):
    ACTIVE = auto()
    MATURED = auto()
    WITHDRAWN = auto()


class Investment(SQLModel, table=True):
    __tablename__ = "investments"
    __table_args__ = (
        Index("ix_investments_user", "user_id", "created_at", "id"),
        Index("ix_investments_user_status", "user_id", "status", "created_at", "id"),
        Index("ix_investments_maturity", "status", "matures_at"),
    )

    id: UUID = Field(default_factory=generate_id, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id")
    principal: Decimal = Field(sa_type=DecimalText)
    currency: AssetCode = Field(sa_type=create_enum_type(AssetCode))
    status: InvestmentStatus = Field(
        default=InvestmentStatus.ACTIVE, sa_type=create_enum_type(InvestmentStatus)
    )

    # These are the plan's terms at the time of purchase.
    plan_id: UUID = Field(foreign_key="investment_plans.id")
    plan_name: str
    annual_rate_pct: Decimal = Field(sa_type=DecimalText)
    term_days: int
    # Both are the operator's disclosure at the time of purchase, or None for a purchase before
    # 2.0.0.
    return_payer: str | None = None
    risk_statement: str | None = None

    transaction_id: UUID = Field(default=None, foreign_key="transactions.id")
    payout_transaction_id: UUID | None = Field(default=None, foreign_key="transactions.id")

    # created_at is the start of the term.
    created_at: datetime
    matures_at: datetime
    closed_at: datetime | None = None

    def count_elapsed_days(self, now: datetime) -> int:
        """Return the whole days from the start to now or to closed_at, capped at the term."""
        return count_accrual_days(self.created_at, self.closed_at or now, self.term_days)

    def calculate_interest(self, day_count: int) -> Decimal:
        """Return the simple interest of day_count days, rounded down once."""
        return calculate_simple_interest(
            self.principal, self.currency, self.annual_rate_pct, day_count
        )

    def calculate_accrued_interest(self, now: datetime) -> Decimal:
        """Return the interest earned so far. An early withdrawal forfeits all of it."""
        is_forfeited = self.status is InvestmentStatus.WITHDRAWN
        return self.calculate_interest(0 if is_forfeited else self.count_elapsed_days(now))
