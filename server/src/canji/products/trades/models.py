from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field, SQLModel

from canji.core.assets import AssetCode
from canji.core.columns import DecimalText, create_enum_type
from canji.core.identifiers import generate_id


class TradeType(StrEnum):
    BUY = auto()
    SELL = auto()
    SWAP = auto()


class QuoteStatus(StrEnum):
    OPEN = auto()
    USED = auto()
    EXPIRED = auto()


class Quote(SQLModel, table=True):
    __tablename__ = "quotes"
    __table_args__ = (Index("ix_quotes_unused", "is_used", "expires_at"),)

    id: UUID = Field(default_factory=generate_id, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id")
    type: TradeType = Field(sa_type=create_enum_type(TradeType))
    from_asset: AssetCode = Field(sa_type=create_enum_type(AssetCode))
    to_asset: AssetCode = Field(sa_type=create_enum_type(AssetCode))
    from_amount: Decimal = Field(sa_type=DecimalText)
    to_amount: Decimal = Field(sa_type=DecimalText)
    # rate is in mid-market units of to_asset per unit of from_asset.
    rate: Decimal = Field(sa_type=DecimalText)
    # fee_amount is in to_asset.
    fee_amount: Decimal = Field(sa_type=DecimalText)
    is_used: bool = False
    expires_at: datetime

    def get_status(self, now: datetime) -> QuoteStatus:
        if self.is_used:
            return QuoteStatus.USED
        return QuoteStatus.OPEN if now < self.expires_at else QuoteStatus.EXPIRED
