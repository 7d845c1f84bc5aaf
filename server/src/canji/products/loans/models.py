from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index, text
from sqlmodel import Field, SQLModel

from canji.core.assets import AssetCode
from canji.core.columns import DecimalText, create_enum_type
from canji.core.identifiers import generate_id, generate_reference
from canji.core.money import round_down

# IS_ACTIVE_LOAN is equivalent to a status of applied, approved, disbursed or overdue.
IS_ACTIVE_LOAN = text("closed_at IS NULL")


class LoanStatus(StrEnum):
    APPLIED = auto()
    # This status is never committed, because an approval disburses in the same transaction.
    APPROVED = auto()
    REJECTED = auto()
    CANCELLED = auto()
    DISBURSED = auto()
    REPAID = auto()
    OVERDUE = auto()


class Loan(SQLModel, table=True):
    __tablename__ = "loans"
    __table_args__ = (
        Index("ix_loans_user", "user_id", "created_at", "id"),
        Index("ix_loans_status", "status", "created_at", "id"),
        Index(
            "uq_loans_active_user",
            "user_id",
            unique=True,
            sqlite_where=IS_ACTIVE_LOAN,
            postgresql_where=IS_ACTIVE_LOAN,
        ),
    )

    id: UUID = Field(default_factory=generate_id, primary_key=True)
    reference: str = Field(default_factory=lambda: generate_reference(), unique=True)
    user_id: UUID = Field(foreign_key="users.id")
    principal_ngn: Decimal = Field(sa_type=DecimalText)
    # rate_pct is flat, for the whole tenor.
    rate_pct: Decimal = Field(sa_type=DecimalText)
    tenor_days: int
    status: LoanStatus = Field(default=LoanStatus.APPLIED, sa_type=create_enum_type(LoanStatus))
    outstanding: Decimal = Field(default=Decimal("0.00"), sa_type=DecimalText)
    rejection_reason: str | None = None

    created_at: datetime
    disbursed_at: datetime | None = None
    due_at: datetime | None = None
    # closed_at is the time of the rejection, the cancellation or the last repayment.
    closed_at: datetime | None = None
    # next_notice_at is when the job next sends a reminder or marks the loan overdue.
    next_notice_at: datetime | None = Field(default=None, index=True)

    @property
    def interest_ngn(self) -> Decimal:
        return round_down(self.principal_ngn * self.rate_pct / 100, AssetCode.NGN)

    @property
    def total_ngn(self) -> Decimal:
        return self.principal_ngn + self.interest_ngn

    @property
    def is_repaid_late(self) -> bool:
        return self.closed_at is not None and self.is_past_due(self.closed_at)

    def is_past_due(self, timestamp: datetime) -> bool:
        return self.due_at is not None and self.due_at <= timestamp

    def get_due_time(self) -> datetime:
        """Raises ValueError before the disbursement."""
        if self.due_at is None:
            raise ValueError(f"loan_id={self.id} with status={self.status} has no due_at")
        return self.due_at


class LoanRepayment(SQLModel, table=True):
    __tablename__ = "loan_repayments"

    loan_id: UUID = Field(foreign_key="loans.id", primary_key=True)
    transaction_id: UUID = Field(foreign_key="transactions.id", primary_key=True)
