from datetime import timedelta
from decimal import Decimal


def refresh_price(environment, code, value, after_seconds=60):
    environment.price_feed.overrides.set_value(code, Decimal(value))
    environment.advance_clock(timedelta(seconds=after_seconds))
