from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field, SQLModel

from canji.core.columns import DecimalText, create_enum_type
from canji.core.identifiers import generate_id
from canji.core.money import ZERO
from canji.money.ledger.models import AccountKey, AccountKeyText


class MovementKind(StrEnum):
    # An opening balance is what a holding had beyond its ledger account, or lacked, when
    # reconciliation began.
    OPENING_BALANCE = auto()
    CAPITAL_IN = auto()
    CAPITAL_OUT = auto()
    # An exchange is a purchase or sale outside the platform.
    EXCHANGE = auto()
    # A transfer is between two holdings of one asset. What does not arrive is a provider charge.
    TRANSFER = auto()
    PROVIDER_CHARGE = auto()
    LOSS = auto()


class TreasuryMovement(SQLModel, table=True):
    """Money that entered, left or moved between holdings for no customer."""

    __tablename__ = "treasury_movements"
    __table_args__ = (Index("ix_treasury_movements_history", "created_at", "id"),)

    id: UUID = Field(default_factory=generate_id, primary_key=True)
    kind: MovementKind = Field(sa_type=create_enum_type(MovementKind), index=True)
    source: AccountKey | None = Field(default=None, sa_type=AccountKeyText)
    source_amount: Decimal = Field(default=ZERO, sa_type=DecimalText)
    destination: AccountKey | None = Field(default=None, sa_type=AccountKeyText)
    # destination_amount is zero or negative only for kind=opening_balance, or without a
    # destination.
    destination_amount: Decimal = Field(default=ZERO, sa_type=DecimalText)
    note: str
    # Until arrival_deadline, destination may lack destination_amount. It is None once a reading has
    # included it.
    arrival_deadline: datetime | None = Field(default=None, index=True)
    created_at: datetime = Field(default=None)


class HoldingReading(SQLModel, table=True):
    """The latest comparison of a provider's balance with its ledger account."""

    __tablename__ = "holding_readings"

    holding: AccountKey = Field(sa_type=AccountKeyText, primary_key=True)
    # is_current is False if the provider did not answer. The other fields then keep its previous
    # answer.
    is_current: bool = False
    read_at: datetime | None = None
    reported_amount: Decimal | None = Field(default=None, sa_type=DecimalText)
    # difference is what money in flight does not explain. It is negative for a shortfall.
    difference: Decimal = Field(default=ZERO, sa_type=DecimalText)
    matched_at: datetime | None = None
    # short_since is the first of the consecutive readings whose shortfall exceeded the pause
    # threshold.
    short_since: datetime | None = None
