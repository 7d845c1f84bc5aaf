from decimal import Decimal
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field

from canji.automation.instructions.models import Instruction
from canji.core.assets import AssetCode
from canji.core.columns import DecimalText, create_enum_type


class CashOutRule(Instruction, table=True):
    """Sells each chain deposit of asset_code and pays the bank. A user has one open per asset."""

    __tablename__ = "cash_out_rules"
    __table_args__ = (Index("ix_cash_out_rules_user", "user_id", "ended_at"),)

    asset_code: AssetCode = Field(sa_type=create_enum_type(AssetCode))
    # minimum_rate_ngn is the lowest mid-market price, in Naira, at which a deposit is sold.
    minimum_rate_ngn: Decimal | None = Field(sa_type=DecimalText)
    # bank_account_id is not a foreign key, because the user can delete the account. The columns
    # below outlive it.
    bank_account_id: UUID
    bank_code: str
    bank_name: str
    account_number: str
    account_name: str
