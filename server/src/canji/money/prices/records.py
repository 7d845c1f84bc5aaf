"""The prices that applied at a past time."""

import json
from collections.abc import Mapping, Sequence
from datetime import datetime, timedelta
from decimal import Decimal
from functools import lru_cache

from sqlalchemy import (
    ColumnElement,
    Dialect,
    SQLColumnExpression,
    String,
    TypeDecorator,
    type_coerce,
)
from sqlmodel import case, col, select
from sqlmodel.sql.expression import Select

from canji.core.money import format_decimal
from canji.core.timestamp_lists import bind_timestamps, build_timestamp_table
from canji.core.unit_of_work import UnitOfWork
from canji.money.prices.models import PriceRecord
from canji.money.prices.rates import RateTable

# While the feed is down, an event has the last accepted price, which is what the wallet shows.
MAX_VALUATION_PRICE_AGE = timedelta(hours=24)


class RateTableJson(TypeDecorator[RateTable]):
    """Decodes PriceRecord.prices_json. Null becomes a table without prices."""

    impl = String
    cache_ok = True

    def process_result_value(self, value: str | None, dialect: Dialect) -> RateTable:
        return _parse_rates(value or "{}")


def build_price_record(recorded_at: datetime, values: Mapping[str, Decimal]) -> PriceRecord:
    texts = {code: format_decimal(value) for code, value in values.items()}
    return PriceRecord(
        recorded_at=recorded_at,
        expires_at=recorded_at + MAX_VALUATION_PRICE_AGE,
        prices_json=json.dumps(texts, separators=(",", ":")),
    )


def select_rates_at(timestamp: SQLColumnExpression[datetime]) -> ColumnElement[RateTable]:
    """Return a column of the rates at timestamp. It costs one index lookup per row.

    Check can_convert before each conversion, because a time can lack some or all prices.
    """
    prices_json = (
        select(case((col(PriceRecord.expires_at) > timestamp, col(PriceRecord.prices_json))))
        .where(col(PriceRecord.recorded_at) <= timestamp)
        .order_by(col(PriceRecord.recorded_at).desc())
        .limit(1)
        .correlate_except(PriceRecord)
        .scalar_subquery()
    )
    return type_coerce(prices_json, RateTableJson())


def load_rates_at(uow: UnitOfWork, timestamps: Sequence[datetime]) -> list[RateTable]:
    """Return the rates at each of timestamps, of which SQLite allows up to 500."""
    rows = uow.session.exec(_build_rates_query(len(timestamps)), params=bind_timestamps(timestamps))
    rates_by_timestamp = dict(rows.all())
    return [rates_by_timestamp[timestamp] for timestamp in timestamps]


@lru_cache(maxsize=32)
def _build_rates_query(timestamp_count: int) -> Select[datetime, RateTable]:
    timestamp = build_timestamp_table(timestamp_count).c.value
    return select(timestamp, select_rates_at(timestamp))


@lru_cache(maxsize=2048)
def _parse_rates(prices_json: str) -> RateTable:
    return RateTable({code: Decimal(text) for code, text in json.loads(prices_json).items()})
