from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel

from canji.core.assets import AssetCode, AssetKind, Network
from canji.core.columns import create_enum_type


class Asset(SQLModel, table=True):
    """A migration inserts one row per AssetDefinition. Only its pauses change afterwards."""

    __tablename__ = "assets"

    id: UUID = Field(primary_key=True)
    code: AssetCode = Field(sa_type=create_enum_type(AssetCode), unique=True)
    kind: AssetKind = Field(sa_type=create_enum_type(AssetKind))
    decimals: int
    network: Network | None = Field(sa_type=create_enum_type(Network))
    # enabled is switched by staff. The disabled_assets setting overrides True.
    enabled: bool
    # shortfall_paused_at is set while reconciliation has paused the asset, which also overrides
    # enabled.
    shortfall_paused_at: datetime | None = None
