from datetime import datetime
from enum import StrEnum, auto

from sqlmodel import Field, SQLModel

from canji.core.assets import Network
from canji.integrations.billers.protocol import BillCategory


class ProductSwitch(StrEnum):
    WITHDRAWALS = auto()
    FUNDING = auto()
    LOANS = auto()


# A RailSwitch is what staff can pause, apart from an asset. No two of these enums share a value.
RailSwitch = ProductSwitch | BillCategory | Network
RAIL_SWITCHES: tuple[RailSwitch, ...] = (*ProductSwitch, *BillCategory, *Network)


class RailPause(SQLModel, table=True):
    """A row exists while its RailSwitch is paused, so a new switch needs no migration."""

    __tablename__ = "rail_pauses"

    switch: str = Field(primary_key=True)
    created_at: datetime
