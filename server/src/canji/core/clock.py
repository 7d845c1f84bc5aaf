from datetime import UTC, date, datetime, time, timedelta
from typing import Protocol
from zoneinfo import ZoneInfo

LAGOS_TIME_ZONE = ZoneInfo("Africa/Lagos")
DAYS_PER_YEAR = 365


class Clock(Protocol):
    def get_time(self) -> datetime:
        """Return the current time as an aware UTC datetime."""


class SystemClock:
    def get_time(self) -> datetime:
        return datetime.now(UTC)


def get_lagos_date(timestamp: datetime) -> date:
    """Return the Africa/Lagos calendar day that contains timestamp."""
    return timestamp.astimezone(LAGOS_TIME_ZONE).date()


def get_lagos_day_start(day: date) -> datetime:
    """Return the UTC time at which day starts in Africa/Lagos."""
    return datetime.combine(day, time.min, LAGOS_TIME_ZONE).astimezone(UTC)


def get_lagos_day_end(day: date) -> datetime:
    """Return the UTC time at which the day after day starts in Africa/Lagos."""
    return get_lagos_day_start(day + timedelta(days=1))


def format_day(day: date) -> str:
    """Return day without its year, such as "8 January"."""
    return f"{day.day} {day:%B}"


def format_time_of_day(timestamp: datetime) -> str:
    """Return the Africa/Lagos time of timestamp, such as "9:05 am"."""
    return f"{timestamp.astimezone(LAGOS_TIME_ZONE):%I:%M %p}".removeprefix("0").lower()
