from bisect import insort
from datetime import UTC, datetime, timedelta
from typing import NamedTuple

from canji.core.assets import AssetCode, BaseCurrency
from canji.core.clock import DAYS_PER_YEAR
from canji.core.unit_of_work import UnitOfWork
from canji.money.prices.extremes import list_extreme_points
from canji.money.prices.rates import calculate_change_pct, load_price_snapshot
from canji.money.prices.records import load_rates_at
from canji.money.prices.schemas import ChartPeriod, PriceHistoryResponse, PricePoint

EPOCH = datetime.fromtimestamp(0, UTC)


class TimeAxis(NamedTuple):
    duration: timedelta
    interval: timedelta

    def list_sample_times(self, now: datetime) -> list[datetime]:
        """Return the start of the period that ends at now, then each multiple of interval in it.

        The multiples do not depend on now, so a line keeps its shape from one refresh to the next.
        """
        timestamps = [now - self.duration]
        timestamp = timestamps[0] - (timestamps[0] - EPOCH) % self.interval
        while (timestamp := timestamp + self.interval) < now:
            timestamps.append(timestamp)
        return timestamps


TIME_AXES = {
    ChartPeriod.DAY: TimeAxis(timedelta(hours=24), timedelta(minutes=15)),
    ChartPeriod.WEEK: TimeAxis(timedelta(days=7), timedelta(hours=2)),
    ChartPeriod.MONTH: TimeAxis(timedelta(days=30), timedelta(hours=6)),
    ChartPeriod.YEAR: TimeAxis(timedelta(days=DAYS_PER_YEAR), timedelta(days=1)),
}


def get_price_history(
    uow: UnitOfWork, *, asset_code: AssetCode, base_currency: BaseCurrency, period: ChartPeriod
) -> PriceHistoryResponse:
    """Return samples, the low, the high and the latest price, each at its own exchange rate."""
    timestamps = TIME_AXES[period].list_sample_times(uow.now)
    rates_by_time = dict(zip(timestamps, load_rates_at(uow, timestamps), strict=True))
    snapshot = load_price_snapshot(uow)
    if not snapshot.is_stale(asset_code, base_currency):
        rates_by_time[uow.now] = snapshot.rates

    points = [
        PricePoint(time=time, price=rates.get_rate(asset_code, base_currency))
        for time, rates in rates_by_time.items()
        if rates.can_convert(asset_code, base_currency)
    ]
    for extreme in list_extreme_points(uow, asset_code, base_currency, timestamps[0]):
        if all(point.price != extreme.price and point.time != extreme.time for point in points):
            insort(points, extreme, key=lambda point: point.time)
    change_pct = calculate_change_pct(points[0].price, points[-1].price) if points[1:] else None
    return PriceHistoryResponse(base_currency=base_currency, change_pct=change_pct, points=points)
