from decimal import Decimal
from enum import StrEnum, auto

from sqlalchemy import Double, Index, text
from sqlmodel import Field, SQLModel

from canji.core.assets import AssetCode, BaseCurrency
from canji.core.columns import DecimalText, create_enum_type

IS_OPEN = text("ended_at IS NULL")


class PriceCondition(StrEnum):
    AT_OR_BELOW = auto()
    AT_OR_ABOVE = auto()

    def is_met(self, price: Decimal, trigger_price: Decimal) -> bool:
        if self is PriceCondition.AT_OR_BELOW:
            return price <= trigger_price
        return price >= trigger_price


class PriceTrigger(SQLModel):
    """The columns that orders and price alerts share."""

    asset_code: AssetCode = Field(sa_type=create_enum_type(AssetCode))
    currency: BaseCurrency = Field(sa_type=create_enum_type(BaseCurrency))
    condition: PriceCondition = Field(sa_type=create_enum_type(PriceCondition))
    # trigger_price is in mid-market units of currency per unit of asset_code.
    trigger_price: Decimal = Field(sa_type=DecimalText)
    # trigger_sort_key is trigger_price in a form that an index can order. Rounding to a float never
    # reverses an order, so a range of this column misses no trigger. The exact comparison uses
    # trigger_price.
    trigger_sort_key: float = Field(sa_type=Double)


def create_trigger_index(table_name: str) -> Index:
    return Index(
        f"ix_{table_name}_trigger",
        "asset_code",
        "currency",
        "condition",
        "trigger_sort_key",
        sqlite_where=IS_OPEN,
        postgresql_where=IS_OPEN,
    )
