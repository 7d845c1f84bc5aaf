from decimal import Decimal

from sqlmodel import Field, SQLModel

from canji.core.assets import AssetCode
from canji.core.columns import DecimalText, create_enum_type


class InventoryBase(SQLModel, table=True):
    """One row per asset. Its inventory is amount plus its InventoryChange rows."""

    __tablename__ = "inventory_bases"

    asset_code: AssetCode = Field(sa_type=create_enum_type(AssetCode), primary_key=True)
    # amount is None until the refresh_inventory job first runs. Until then nothing can be sold.
    amount: Decimal | None = Field(sa_type=DecimalText)
