"""The calendar of a schedule. Dates are Africa/Lagos days."""

import calendar
import math
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from enum import StrEnum, auto

from canji.core.clock import get_lagos_date, get_lagos_day_start

RUN_TIME_OF_DAY = timedelta(hours=9)
ONE_DAY = timedelta(days=1)


class Frequency(StrEnum):
    DAILY = auto()
    WEEKLY = auto()
    BIWEEKLY = auto()
    MONTHLY = auto()


INTERVAL_DAYS = {Frequency.DAILY: 1, Frequency.WEEKLY: 7, Frequency.BIWEEKLY: 14}


@dataclass(frozen=True)
class Recurrence:
    frequency: Frequency
    start_date: date
    # A month with fewer days uses its last day.
    day_of_month: int

    def get_first_date(self, earliest_date: date) -> date:
        """Return the first occurrence on or after earliest_date."""
        earliest_date = max(earliest_date, self.start_date)
        if self.frequency is not Frequency.MONTHLY:
            interval = timedelta(days=INTERVAL_DAYS[self.frequency])
            interval_count = math.ceil((earliest_date - self.start_date) / interval)
            return self.start_date + interval * interval_count

        run_date = _replace_day(earliest_date, self.day_of_month)
        if run_date >= earliest_date:
            return run_date
        return _replace_day(_replace_day(earliest_date, 31) + ONE_DAY, self.day_of_month)


def get_run_time(run_date: date) -> datetime:
    return get_lagos_day_start(run_date) + RUN_TIME_OF_DAY


def get_first_future_date(now: datetime) -> date:
    """Return the first day whose run time is after now."""
    return get_lagos_date(now - RUN_TIME_OF_DAY) + ONE_DAY


def _replace_day(day: date, day_of_month: int) -> date:
    _, day_count = calendar.monthrange(day.year, day.month)
    return day.replace(day=min(day_of_month, day_count))
