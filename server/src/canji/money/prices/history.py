from collections import defaultdict
from datetime import datetime, timedelta
from decimal import Decimal

from sqlmodel import col, select

from canji.core.assets import AssetCode, BaseCurrency
from canji.core.unit_of_work import UnitOfWork
from canji.money.prices.models import PriceSample
from canji.money.prices.rates import RateTable, calculate_change_pct, load_price_snapshot
from canji.money.prices.schemas import ChartPeriod, PriceHistoryResponse, PricePoint

SAMPLE_INTERVAL_MINUTES = 15
CHART_INTERVAL_COUNT = 96
# Each duration divided by CHART_INTERVAL_COUNT is a multiple of the sample interval.
CHART_DURATIONS = {ChartPeriod.DAY: timedelta(hours=24), ChartPeriod.WEEK: timedelta(days=7)}


def get_sample_time(timestamp: datetime) -> datetime:
    """Return the start of the sampling interval that contains timestamp."""
    minute = timestamp.minute - timestamp.minute % SAMPLE_INTERVAL_MINUTES
    return timestamp.replace(minute=minute, second=0, microsecond=0)


def get_price_history(
    uow: UnitOfWork, *, asset_code: AssetCode, base_currency: BaseCurrency, period: ChartPeriod
) -> PriceHistoryResponse:
    """Return evenly spaced prices, each at the exchange rate of its time, then the latest one."""
    step = CHART_DURATIONS[period] / CHART_INTERVAL_COUNT
    start_time = get_sample_time(uow.now) - CHART_DURATIONS[period]
    sample_times = [start_time + step * index for index in range(CHART_INTERVAL_COUNT)]
    samples = uow.session.exec(
        select(PriceSample.sampled_at, PriceSample.code, col(PriceSample.value)).where(
            col(PriceSample.code).in_([asset_code.value, base_currency.value]),
            col(PriceSample.sampled_at).in_(sample_times),
        )
    )
    values_by_time: dict[datetime, dict[str, Decimal]] = defaultdict(dict)
    for sampled_at, code, value in samples:
        values_by_time[sampled_at][code] = value

    snapshot = load_price_snapshot(uow)
    if not snapshot.is_stale(asset_code, base_currency):
        values_by_time[uow.now] = dict(snapshot.rates.values)

    rates_by_time = {time: RateTable(values) for time, values in sorted(values_by_time.items())}
    points = [
        PricePoint(time=time, price=rates.get_rate(asset_code, base_currency))
        for time, rates in rates_by_time.items()
        if rates.can_convert(asset_code, base_currency)
    ]
    change_pct = calculate_change_pct(points[0].price, points[-1].price) if points[1:] else None
    return PriceHistoryResponse(base_currency=base_currency, change_pct=change_pct, points=points)
