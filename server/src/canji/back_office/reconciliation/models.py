from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import JSON, Index
from sqlmodel import Field, SQLModel

from canji.core.assets import AssetCode
from canji.core.columns import DecimalText, create_enum_type
from canji.core.identifiers import generate_id
from canji.money.ledger.models import LedgerAccount


class ReconciliationReport(SQLModel, table=True):
    """The result of one Africa/Lagos day's ledger check."""

    __tablename__ = "reconciliation_reports"
    __table_args__ = (Index("ix_reconciliation_reports_history", "created_at", "id"),)

    id: UUID = Field(default_factory=generate_id, primary_key=True)
    day: date = Field(unique=True)
    violation_count: int
    # At most MAX_STORED_VIOLATION_COUNT violations are stored.
    violations: list[str] = Field(sa_type=JSON)
    created_at: datetime


class AccountTotal(SQLModel, table=True):
    """The sum of an account's entries in one asset. A user account is summed over all users."""

    __tablename__ = "reconciliation_totals"

    report_id: UUID = Field(foreign_key="reconciliation_reports.id", primary_key=True)
    asset_code: AssetCode = Field(sa_type=create_enum_type(AssetCode), primary_key=True)
    account: LedgerAccount = Field(sa_type=create_enum_type(LedgerAccount), primary_key=True)
    amount: Decimal = Field(sa_type=DecimalText)
