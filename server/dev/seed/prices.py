import random
from datetime import timedelta
from decimal import Context, Decimal

from sqlmodel import insert

from canji.core.assets import is_fiat
from canji.money.prices.history import SAMPLE_INTERVAL_MINUTES, get_sample_time
from canji.money.prices.models import PriceSample
from dev.environment import DevEnvironment
from dev.fakes.prices import FIXED_PRICES

SAMPLE_INTERVAL = timedelta(minutes=SAMPLE_INTERVAL_MINUTES)
SAMPLE_COUNT = timedelta(days=7) // SAMPLE_INTERVAL + 1


def seed_price_history(environment: DevEnvironment) -> None:
    """Store 7 days of samples: a repeatable random walk that ends at each fixed price."""
    end_time = get_sample_time(environment.clock.get_time())
    samples = [
        {"code": code, "sampled_at": end_time - SAMPLE_INTERVAL * index, "value": value}
        for code in FIXED_PRICES
        for index, value in enumerate(_generate_walk(code))
    ]
    with environment.dependencies.begin_write() as uow:
        uow.session.connection().execute(insert(PriceSample), samples)


def _generate_walk(code: str) -> list[Decimal]:
    """Return SAMPLE_COUNT values, newest first."""
    generator = random.Random(code)
    max_step_bps = 1 if is_fiat(code) or code == "USDT" else 35
    values = [FIXED_PRICES[code]]
    while len(values) < SAMPLE_COUNT:
        step = Decimal(generator.randint(-max_step_bps, max_step_bps)) / 10_000
        values.append(Context(prec=7).multiply(values[-1], 1 + step))
    return values
