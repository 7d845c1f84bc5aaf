from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field

from canji.automation.triggers.models import PriceTrigger, create_trigger_index
from canji.core.columns import create_enum_type
from canji.core.identifiers import generate_id


class AlertStatus(StrEnum):
    OPEN = auto()
    TRIGGERED = auto()
    CANCELLED = auto()


class PriceAlert(PriceTrigger, table=True):
    __tablename__ = "price_alerts"
    __table_args__ = (
        create_trigger_index("price_alerts"),
        Index("ix_price_alerts_user", "user_id", "ended_at"),
    )

    id: UUID = Field(default_factory=generate_id, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id")
    status: AlertStatus = Field(default=AlertStatus.OPEN, sa_type=create_enum_type(AlertStatus))
    created_at: datetime
    # ended_at is None while status is open.
    ended_at: datetime | None = None
