"""The numbers of the lending rules."""

from datetime import UTC, datetime, time, timedelta
from decimal import Decimal

from canji.core.clock import DAYS_PER_YEAR, LAGOS_TIME_ZONE, get_lagos_date
from canji.money.limits.tiers import MAX_LOAN_LIMITS_NGN

RATE_PCT_BY_TENOR_DAYS = {14: Decimal(2), 30: Decimal(3), 60: Decimal(4), 90: Decimal(5)}
DEFAULT_TENOR_DAYS = 30
MIN_PRINCIPAL_NGN = Decimal("5000.00")
INITIAL_LIMIT_NGN = Decimal("50000.00")
LIMIT_INCREASE_NGN = Decimal("25000.00")
# INELIGIBILITY_PERIOD is how long a late repayment or a chargeback blocks new loans.
INELIGIBILITY_PERIOD = timedelta(days=90)
REMINDER_LEAD_TIMES = (timedelta(days=3), timedelta(days=1))
REMINDER_TIME_OF_DAY = time(9)


def calculate_limit(kyc_tier: int, on_time_count: int) -> Decimal:
    return min(
        INITIAL_LIMIT_NGN + LIMIT_INCREASE_NGN * on_time_count, MAX_LOAN_LIMITS_NGN[kyc_tier]
    )


def calculate_yearly_rate_pct(rate_pct: Decimal, tenor_days: int) -> Decimal:
    """Return the flat rate scaled to a year, without compounding, to one decimal."""
    return (rate_pct * DAYS_PER_YEAR / tenor_days).quantize(Decimal("0.1"))


def calculate_due_time(approved_at: datetime, tenor_days: int) -> datetime:
    """Return the last instant of the Lagos day on which the tenor ends."""
    return _set_lagos_time(approved_at + timedelta(days=tenor_days), time.max)


def get_next_notice_time(due_at: datetime, now: datetime) -> datetime:
    """Return the time of the first reminder after now, or due_at if none is left."""
    reminder_times = (
        _set_lagos_time(due_at - lead_time, REMINDER_TIME_OF_DAY)
        for lead_time in REMINDER_LEAD_TIMES
    )
    return min((timestamp for timestamp in reminder_times if timestamp > now), default=due_at)


def _set_lagos_time(timestamp: datetime, time_of_day: time) -> datetime:
    return datetime.combine(get_lagos_date(timestamp), time_of_day, LAGOS_TIME_ZONE).astimezone(UTC)
