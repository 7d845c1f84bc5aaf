from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field

from canji.automation.instructions.models import BlockReason, Instruction
from canji.automation.triggers.models import PriceTrigger, create_trigger_index
from canji.core.assets import AssetCode
from canji.core.columns import DecimalText, create_enum_type


class OrderType(StrEnum):
    BUY = auto()
    SELL = auto()

    def get_pair(self, asset_code: AssetCode) -> tuple[AssetCode, AssetCode]:
        """Return the asset that is paid and the asset that is received."""
        return (AssetCode.NGN, asset_code) if self is OrderType.BUY else (asset_code, AssetCode.NGN)


class OrderStatus(StrEnum):
    OPEN = auto()
    FILLED = auto()
    CANCELLED = auto()
    EXPIRED = auto()


class Order(PriceTrigger, Instruction, table=True):
    """A trade against Naira that waits for a price. from_amount is locked while it is open."""

    __tablename__ = "orders"
    __table_args__ = (
        create_trigger_index("orders"),
        Index("ix_orders_user", "user_id", "ended_at"),
        Index("ix_orders_expiry", "status", "expires_at"),
    )

    type: OrderType = Field(sa_type=create_enum_type(OrderType))
    status: OrderStatus = Field(default=OrderStatus.OPEN, sa_type=create_enum_type(OrderStatus))
    from_asset: AssetCode = Field(sa_type=create_enum_type(AssetCode))
    to_asset: AssetCode = Field(sa_type=create_enum_type(AssetCode))
    from_amount: Decimal = Field(sa_type=DecimalText)
    # initial_price is the price in currency when the terms were approved.
    initial_price: Decimal = Field(sa_type=DecimalText)
    expires_at: datetime
    # last_block_reason says why the latest fill was refused. The user is told of each new reason
    # once.
    last_block_reason: BlockReason | None = Field(
        default=None, sa_type=create_enum_type(BlockReason)
    )
    # transaction_id is set once filled.
    transaction_id: UUID | None = Field(default=None, foreign_key="transactions.id")
