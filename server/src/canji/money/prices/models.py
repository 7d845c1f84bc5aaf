from datetime import datetime
from decimal import Decimal

from sqlmodel import Field, SQLModel

from canji.core.columns import DecimalText


class Price(SQLModel, table=True):
    """The latest accepted price: USD per unit for a coin, units per USD for a fiat currency."""

    __tablename__ = "prices"

    code: str = Field(primary_key=True)
    value: Decimal = Field(sa_type=DecimalText)
    value_24h_ago: Decimal | None = Field(default=None, sa_type=DecimalText)
    # A large move that the next refresh has yet to repeat. Trading is paused while it is set.
    unconfirmed_value: Decimal | None = Field(default=None, sa_type=DecimalText)
    updated_at: datetime


class PriceSample(SQLModel, table=True):
    """The first accepted Price.value of a sampling interval."""

    __tablename__ = "price_samples"

    code: str = Field(primary_key=True)
    sampled_at: datetime = Field(primary_key=True, index=True)
    value: Decimal = Field(sa_type=DecimalText)
