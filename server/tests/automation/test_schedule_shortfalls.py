from tests.support.automation import (
    BITCOIN_BUY,
    create_schedule,
    get_overview,
    list_notices,
    run_jobs_at,
)
from tests.support.loans import create_disbursed_loan

LARGE_BUY = BITCOIN_BUY | {"amountNgn": "300000"}


def test_one_warning_a_day_ahead_gives_the_total_shortfall(environment, customer):
    for amount in ("200000", "57500"):
        create_schedule(customer, BITCOIN_BUY | {"amountNgn": amount}, startDate="2027-01-10")

    run_jobs_at(environment, "2027-01-09 08:50")
    early_notices = list_notices(customer)
    run_jobs_at(environment, "2027-01-09 09:00")
    run_jobs_at(environment, "2027-01-09 15:00")

    assert early_notices == []
    assert list_notices(customer) == [
        ("Your balance won’t cover your repeats", "Add ₦7,500.00 before 9 am on 10 January.")
    ]


def test_overview_dates_the_shortfall_by_the_first_uncovered_occurrence(customer):
    for day, amount in ((9, "200000"), (25, "57500"), (28, "1000")):
        payment = BITCOIN_BUY | {"amountNgn": amount}
        create_schedule(customer, payment, frequency="monthly", startDate=f"2027-01-{day:02}")

    assert get_overview(customer)["shortfalls"] == [
        {
            "assetCode": "NGN",
            "amount": "8500.00",
            "runDate": "2027-01-25",
            "includesOverdueLoan": False,
        }
    ]


def test_shortfall_counts_each_weekly_occurrence_before_a_monthly_one(customer):
    create_schedule(customer, frequency="weekly")
    create_schedule(customer, LARGE_BUY, frequency="monthly", startDate="2027-01-25")

    assert get_overview(customer)["shortfalls"][0]["amount"] == "110000.00"


def test_shortfall_of_a_waiting_occurrence_excludes_next_month(environment, customer):
    for payment in (BITCOIN_BUY, LARGE_BUY):
        create_schedule(customer, payment, frequency="monthly")

    run_jobs_at(environment, "2027-01-09 09:00")

    assert get_overview(customer)["shortfalls"][0]["amount"] == "70000.00"


def test_shortfall_includes_an_overdue_loan(environment, customer):
    create_disbursed_loan(customer, "20000", tenor_days=14)
    create_schedule(customer, LARGE_BUY, frequency="monthly", startDate="2027-01-25")

    run_jobs_at(environment, "2027-01-24 09:00")

    assert list_notices(customer)[0][1] == (
        "Add ₦50,400.00 before 9 am on 25 January. That includes your overdue loan."
    )
