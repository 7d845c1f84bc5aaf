from datetime import datetime
from uuid import UUID

from sqlalchemy import JSON, BigInteger
from sqlmodel import Field, SQLModel

from canji.core.assets import AssetCode
from canji.core.columns import create_enum_type


class PositionSnapshot(SQLModel, table=True):
    """A position after one ledger entry. It is derived, and saves replaying the entries."""

    __tablename__ = "position_snapshots"

    user_id: UUID = Field(foreign_key="users.id", primary_key=True)
    asset_code: AssetCode = Field(sa_type=create_enum_type(AssetCode), primary_key=True)
    # effective_at is the entry's time, raised where necessary so that a user's snapshots sort in
    # entry order.
    effective_at: datetime = Field(primary_key=True)
    entry_id: int = Field(sa_type=BigInteger, primary_key=True)
    # positions has the result of Position.format_text for each base currency.
    positions: dict[str, str] = Field(sa_type=JSON)
