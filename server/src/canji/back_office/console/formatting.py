"""Template filters. Times are shown in Africa/Lagos."""

from datetime import date, datetime, timedelta
from decimal import ROUND_DOWN, Decimal

from canji.core.assets import AssetCode
from canji.core.clock import format_time_of_day, get_lagos_date
from canji.core.money import format_amount


def format_short_date(day: date) -> str:
    return f"{day.day} {day:%b %Y}"


def format_date(timestamp: datetime) -> str:
    return format_short_date(get_lagos_date(timestamp))


def format_timestamp(timestamp: datetime, now: datetime | None = None) -> str:
    """Return "12 Aug 2026, 9:23 am", less the year or the date if it equals that of now."""
    time_text = format_time_of_day(timestamp)
    date_text = format_date(timestamp)
    if now is not None:
        if date_text == format_date(now):
            return time_text
        date_text = date_text.removesuffix(f" {get_lagos_date(now).year}")
    return f"{date_text}, {time_text}"


def format_duration(duration: timedelta) -> str:
    """Return duration in its largest useful unit: "42 min", "30 h" or "3 days"."""
    if duration < timedelta(hours=1):
        return f"{max(duration // timedelta(minutes=1), 1)} min"
    if duration < timedelta(days=2):
        return f"{duration // timedelta(hours=1)} h"
    return f"{duration.days} days"


def format_abbreviated_naira(amount: Decimal) -> str:
    """Return "₦477.1m" or "₦3.42bn", rounded toward zero. Below a million, drop only the kobo."""
    sign, magnitude = "−" if amount <= -1 else "", abs(amount)
    for unit, suffix in ((10**9, "bn"), (10**6, "m")):
        if magnitude >= unit:
            step = Decimal("0.01" if magnitude < 100 * unit else "0.1")
            return f"{sign}₦{(magnitude / unit).quantize(step, ROUND_DOWN).normalize():,f}{suffix}"
    return f"{sign}₦{int(magnitude):,}"


def format_paypal_amount(amount: Decimal, currency: str) -> str:
    """Format an amount whose currency can be one that no wallet holds."""
    if currency == AssetCode.USD:
        return format_amount(amount, AssetCode.USD)
    return f"{amount:,f} {currency}"
