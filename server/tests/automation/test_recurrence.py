from datetime import date

import pytest

from canji.automation.schedules.recurrence import ONE_DAY, Frequency, Recurrence


@pytest.mark.parametrize(
    ("frequency", "day_of_month", "expected_dates"),
    [
        ("daily", 30, ["2027-12-30", "2027-12-31", "2028-01-01"]),
        ("weekly", 22, ["2027-02-22", "2027-03-01", "2027-03-08"]),
        ("biweekly", 22, ["2027-02-22", "2027-03-08", "2027-03-22"]),
        ("monthly", 31, ["2027-01-31", "2027-02-28", "2027-03-31", "2027-04-30"]),
        ("monthly", 30, ["2027-12-30", "2028-01-30", "2028-02-29", "2028-03-30"]),
        ("monthly", 31, ["2027-02-28", "2027-03-31"]),
    ],
)
def test_occurrences_follow_the_start_date(frequency, day_of_month, expected_dates):
    start_date = date.fromisoformat(expected_dates[0])
    recurrence = Recurrence(Frequency(frequency), start_date, day_of_month)

    dates = [recurrence.get_first_date(date(2027, 1, 1))]
    while len(dates) < len(expected_dates):
        dates.append(recurrence.get_first_date(dates[-1] + ONE_DAY))

    assert [day.isoformat() for day in dates] == expected_dates
