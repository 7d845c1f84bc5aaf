from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field, SQLModel

from canji.core.columns import DecimalText, create_enum_type
from canji.core.identifiers import generate_id
from canji.integrations.billers.protocol import BillCategory, MeterType


class BillPayment(SQLModel, table=True):
    __tablename__ = "bill_payments"
    __table_args__ = (Index("ix_bill_payments_user", "user_id", "created_at", "id"),)

    id: UUID = Field(default_factory=generate_id, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id")
    transaction_id: UUID = Field(foreign_key="transactions.id", unique=True)
    category: BillCategory = Field(sa_type=create_enum_type(BillCategory))
    provider_code: str
    customer_ref: str
    customer_name: str | None
    meter_type: MeterType | None = Field(sa_type=create_enum_type(MeterType))
    plan_code: str | None
    amount_ngn: Decimal = Field(sa_type=DecimalText)
    # token has a prepaid meter's tokens in the order of entry, separated by commas.
    token: str | None = None
    created_at: datetime
