from datetime import timedelta
from decimal import Decimal

from canji.money.prices.jobs import refresh_prices


def refresh_price(environment, code, value, after_seconds=60):
    environment.price_feed.overrides.set_value(code, Decimal(value))
    environment.advance_clock(timedelta(seconds=after_seconds))


def store_price(environment, code, value):
    """Refresh the prices and run no other job."""
    environment.price_feed.overrides.set_value(code, Decimal(value))
    refresh_prices(environment.dependencies)
