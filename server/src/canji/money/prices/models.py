from datetime import date, datetime
from decimal import Decimal

from sqlalchemy import JSON
from sqlmodel import Field, SQLModel

from canji.core.columns import DecimalText

# PriceRanges has by asset and base currency, the low and the high, each with its time and price.
PriceRanges = dict[str, list[dict[str, str]]]


class Price(SQLModel, table=True):
    """The latest accepted price: USD per unit for a coin, units per USD for a fiat currency."""

    __tablename__ = "prices"

    code: str = Field(primary_key=True)
    value: Decimal = Field(sa_type=DecimalText)
    value_24h_ago: Decimal | None = Field(default=None, sa_type=DecimalText)
    # unconfirmed_value is a large move that the next refresh has yet to repeat. Trading is paused
    # while it is set.
    unconfirmed_value: Decimal | None = Field(default=None, sa_type=DecimalText)
    updated_at: datetime


class PriceRecord(SQLModel, table=True):
    """Every Price.value after one refresh. Records value past events, so none is ever deleted."""

    __tablename__ = "price_records"

    recorded_at: datetime = Field(primary_key=True)
    # The record applies until this time or the next record, whichever is earlier.
    expires_at: datetime
    # prices_json is a JSON object of decimal strings by code.
    prices_json: str


class DailyPriceRange(SQLModel, table=True):
    __tablename__ = "daily_price_ranges"

    day: date = Field(primary_key=True)
    ranges: PriceRanges = Field(sa_type=JSON)
