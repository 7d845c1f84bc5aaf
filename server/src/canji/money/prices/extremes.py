"""The lowest and highest price of each day, which a chart's samples would miss."""

from collections.abc import Mapping
from datetime import datetime
from decimal import Decimal
from itertools import product

from sqlmodel import col, select

from canji.core.assets import AssetCode, BaseCurrency
from canji.core.clock import get_lagos_date
from canji.core.unit_of_work import UnitOfWork
from canji.money.prices.models import DailyPriceRange, PriceRanges
from canji.money.prices.rates import RateTable
from canji.money.prices.schemas import PricePoint


def extend_ranges(
    ranges: PriceRanges, timestamp: datetime, values: Mapping[str, Decimal]
) -> PriceRanges:
    """Return a copy of ranges that covers the prices in values."""
    rates, extended_ranges = RateTable(values), dict(ranges)
    for code, currency in product(AssetCode, BaseCurrency):
        if rates.can_convert(code, currency):
            price, key = rates.get_rate(code, currency), _build_key(code, currency)
            point = {"time": timestamp.isoformat(), "price": f"{price:f}"}
            low, high = ranges.get(key, [point, point])
            extended_ranges[key] = [
                point if price < Decimal(low["price"]) else low,
                point if price > Decimal(high["price"]) else high,
            ]
    return extended_ranges


def record_extremes(uow: UnitOfWork, values: Mapping[str, Decimal]) -> None:
    day = get_lagos_date(uow.now)
    row = uow.session.get(DailyPriceRange, day) or DailyPriceRange(day=day, ranges={})
    row.ranges = extend_ranges(row.ranges, uow.now, values)
    uow.session.add(row)


def list_extreme_points(
    uow: UnitOfWork, code: AssetCode, currency: BaseCurrency, start_time: datetime
) -> list[PricePoint]:
    """Return the lowest and the highest of the daily extremes since start_time, if any."""
    query = select(col(DailyPriceRange.ranges)[_build_key(code, currency)]).where(
        DailyPriceRange.day >= get_lagos_date(start_time)
    )
    daily_points = (
        PricePoint.model_validate(point)
        for price_range in uow.session.exec(query.order_by(col(DailyPriceRange.day)))
        for point in price_range or []
    )
    points = sorted(
        (point for point in daily_points if start_time <= point.time <= uow.now),
        key=lambda point: point.price,
    )
    return points[:1] + points[-1:]


def _build_key(code: AssetCode, currency: BaseCurrency) -> str:
    return f"{code}_{currency}"
