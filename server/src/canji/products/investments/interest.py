"""The accrual rule on plain values, so that a total over all customers needs no ORM objects."""

from datetime import datetime
from decimal import Decimal

from canji.core.assets import AssetCode
from canji.core.clock import DAYS_PER_YEAR
from canji.core.money import round_down


def count_accrual_days(start_time: datetime, end_time: datetime, term_days: int) -> int:
    """Return the whole days from start_time to end_time, capped at term_days."""
    return max(0, min((end_time - start_time).days, term_days))


def calculate_simple_interest(
    principal: Decimal, currency: AssetCode, annual_rate_pct: Decimal, day_count: int
) -> Decimal:
    """Return the interest of day_count days, rounded down once."""
    return round_down(principal * annual_rate_pct * day_count / (100 * DAYS_PER_YEAR), currency)
