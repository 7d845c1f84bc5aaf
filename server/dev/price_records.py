import math
from collections.abc import Mapping
from datetime import datetime, timedelta
from decimal import Decimal

from sqlmodel import insert

from canji.dependencies import Dependencies
from canji.integrations.provider import ProviderError
from canji.money.prices.models import PriceRecord
from canji.money.prices.records import build_price_record

FIRST_RECORD_DELAY = timedelta(minutes=15)
# The fake's prices stay constant during a jump, so each record only has to outlast this interval.
RECORD_INTERVAL = timedelta(hours=20)


def insert_price_records(
    dependencies: Dependencies, values_by_time: Mapping[datetime, Mapping[str, Decimal]]
) -> None:
    rows = [dict(build_price_record(time, values)) for time, values in values_by_time.items()]
    with dependencies.begin_write() as uow:
        uow.session.exec(insert(PriceRecord), params=rows)


def record_skipped_prices(dependencies: Dependencies, duration: timedelta) -> None:
    """Record what the feed would report during the next duration, which the clock will skip."""
    if duration <= FIRST_RECORD_DELAY:
        return
    try:
        prices = dependencies.price_feed.fetch_prices()
    except ProviderError:
        return
    values = {code: value for code, value in prices.items() if value > 0}
    first_time = dependencies.clock.get_time() + FIRST_RECORD_DELAY
    record_count = math.ceil((duration - FIRST_RECORD_DELAY) / RECORD_INTERVAL)
    timestamps = (first_time + RECORD_INTERVAL * index for index in range(record_count))
    insert_price_records(dependencies, dict.fromkeys(timestamps, values))
