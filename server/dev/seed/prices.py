"""A year of prices: a repeatable random walk that ends at each fixed price."""

import math
import random
from bisect import bisect_left
from collections import defaultdict
from datetime import date, timedelta
from decimal import Context, Decimal
from functools import cache
from itertools import pairwise
from typing import NamedTuple

from canji.core.clock import get_lagos_date
from canji.money.prices.extremes import extend_ranges
from canji.money.prices.models import DailyPriceRange, PriceRanges
from dev.environment import DevEnvironment
from dev.fakes.prices import FIXED_PRICES
from dev.price_records import insert_price_records

# An older day has one price, so it has no extremes of its own.
INTRADAY_HISTORY = timedelta(days=30)
# The newest record is first. Each range is as dense as the chart that shows it.
RECORD_AGES = [
    *(timedelta(minutes=minutes) for minutes in range(0, 24 * 60, 15)),
    *(timedelta(hours=hours) for hours in range(24, 7 * 24, 2)),
    *(timedelta(hours=hours) for hours in range(7 * 24, 30 * 24, 6)),
    *(timedelta(days=days) for days in range(30, 367)),
]
PRICE_CONTEXT = Context(prec=7)
# The walks of this seed trigger none of the seeded orders and alerts.
RANDOM_SEED = 78


class WalkParameters(NamedTuple):
    """Both are changes of the price's logarithm."""

    daily_volatility: float
    annual_drift: float


COIN_WALK = WalkParameters(0.016, 0.4)
WALK_PARAMETERS = {
    **dict.fromkeys(["BTC", "ETH", "DASH", "LTC"], COIN_WALK),
    **dict.fromkeys(["NGN", "GHS", "KES"], WalkParameters(0.002, 0.08)),
    **dict.fromkeys(["GBP", "EUR"], WalkParameters(0.002, 0)),
    "USDT": WalkParameters(0.00003, 0),
}


@cache
def generate_price_history() -> dict[timedelta, dict[str, Decimal]]:
    """Return the prices by their age, newest first."""
    walks = {code: _generate_walk(code) for code in FIXED_PRICES}
    return {
        age: {code: values[index] for code, values in walks.items()}
        for index, age in enumerate(RECORD_AGES)
    }


def seed_price_history(environment: DevEnvironment) -> None:
    now = environment.clock.get_time()
    history = generate_price_history()
    past_prices = {now - age: values for age, values in history.items() if age}
    insert_price_records(environment.dependencies, past_prices)

    ranges_by_day: dict[date, PriceRanges] = defaultdict(dict)
    for time, values in past_prices.items():
        if now - time <= INTRADAY_HISTORY:
            day = get_lagos_date(time)
            ranges_by_day[day] = extend_ranges(ranges_by_day[day], time, values)
    with environment.dependencies.begin_write() as uow:
        uow.session.add_all(
            DailyPriceRange(day=day, ranges=ranges) for day, ranges in ranges_by_day.items()
        )


def set_feed_prices(environment: DevEnvironment, age: timedelta) -> None:
    """Make the feed report the prices of that age, so that a seeded trade lies on its chart."""
    record_age = RECORD_AGES[bisect_left(RECORD_AGES, age)]
    environment.price_feed.default_prices = generate_price_history()[record_age]


def _generate_walk(code: str) -> list[Decimal]:
    generator = random.Random(f"{code}{RANDOM_SEED}")
    daily_volatility, annual_drift = WALK_PARAMETERS[code]
    values = [FIXED_PRICES[code]]
    for age, next_age in pairwise(RECORD_AGES):
        days = (next_age - age) / timedelta(days=1)
        change = generator.gauss(annual_drift * days / 365, daily_volatility * math.sqrt(days))
        values.append(PRICE_CONTEXT.divide(values[-1], Decimal(math.exp(change))))
    return values
