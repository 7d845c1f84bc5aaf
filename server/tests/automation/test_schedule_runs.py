from decimal import Decimal

import pytest

from canji.accounts.users.service import lock_user
from dev.fakes.rail import RailMode, RailName
from tests.support.automation import (
    BITCOIN_BUY,
    build_transfer,
    build_withdrawal,
    create_schedule,
    edit_schedule,
    get_instruction,
    list_events,
    list_notices,
    run_jobs_at,
)
from tests.support.bills import AIRTIME, ELECTRICITY, TV
from tests.support.naira import list_payout_references
from tests.support.nicknames import set_nickname
from tests.support.users import delete_account, deposit_funds, renew_session

LARGE_BUY = BITCOIN_BUY | {"amountNgn": "300000"}
TV_BILL = TV | {"kind": "bill"}


def set_tv_price(environment, price):
    environment.biller.price_overrides.set_value(TV["planCode"], Decimal(price))


def list_debits(customer):
    transactions = reversed(customer.list_transactions())
    return [(item["type"], item["amount"]) for item in transactions if not item["isCredit"]]


def test_payday_runs_in_the_order_of_creation(environment, customer, create_customer):
    recipient = create_customer()
    bills = [bill | {"kind": "bill"} for bill in (AIRTIME, ELECTRICITY, TV)]
    for payment in (BITCOIN_BUY, *bills, build_withdrawal(customer), build_transfer(recipient)):
        create_schedule(customer, payment, frequency="monthly")

    run_jobs_at(environment, "2027-01-09 08:59")
    early_debits = list_debits(customer)
    run_jobs_at(environment, "2027-01-09 09:00")

    assert early_debits == []
    assert list_debits(customer) == [
        ("buy", "20000.00"),
        ("bill", "500.00"),
        ("bill", "10000.00"),
        ("bill", "8500.00"),
        ("withdraw", "20000.00"),
        ("send", "5000.00"),
    ]
    assert customer.list_transactions(status="pending") == []
    assert recipient.get_available("NGN") == "5000.00"


def test_receipt_of_each_kind_names_the_schedule_that_makes_its_payment(
    environment, customer, create_customer
):
    bill = ELECTRICITY | {"kind": "bill"}
    payments = (BITCOIN_BUY, bill, build_withdrawal(customer), build_transfer(create_customer()))
    schedule_ids = [create_schedule(customer, payment)["id"] for payment in payments]

    run_jobs_at(environment, "2027-01-09 09:00")

    assert {
        customer.get(f"/v1/transactions/{item['id']}/repeatable-payment").json()["scheduleId"]
        for item in customer.list_transactions()[:4]
    } == set(schedule_ids)


def test_31st_returns_after_a_short_month(environment, customer):
    create_schedule(customer, frequency="monthly", startDate="2027-01-31")

    for day in ("01-31", "02-28", "03-28", "03-31"):
        run_jobs_at(environment, f"2027-{day} 09:00")

    renew_session(environment, customer)
    trades = reversed(customer.list_transactions(type="buy"))
    assert [trade["createdAt"][5:10] for trade in trades] == ["01-31", "02-28", "03-31"]


def test_failure_notice_uses_the_nickname_of_the_payee(environment, customer):
    schedule = create_schedule(customer, build_withdrawal(customer, "300000"))
    set_nickname(customer, schedule, "Mum").raise_for_status()

    run_jobs_at(environment, "2027-01-09 09:00")

    assert list_notices(customer)[-1][1].startswith("We didn’t pay ₦300,000.00 to Mum.")


def test_occurrence_is_retried_until_funds_arrive_that_day(environment, customer):
    schedule = create_schedule(customer, LARGE_BUY, frequency="weekly")
    run_jobs_at(environment, "2027-01-09 09:00")
    run_jobs_at(environment, "2027-01-09 12:00")

    deposit_funds(customer, "NGN", "50000")
    run_jobs_at(environment, "2027-01-09 23:59")

    assert list_events(customer, schedule) == [
        ("blocked", "insufficient_funds"),
        ("executed", None),
    ]


def test_unfunded_occurrence_is_skipped_at_midnight(environment, customer):
    create_schedule(customer, LARGE_BUY, frequency="weekly")
    run_jobs_at(environment, "2027-01-09 09:00")

    deposit_funds(customer, "NGN", "50000")
    run_jobs_at(environment, "2027-01-10 00:00")

    cause = "We didn’t buy ₦300,000.00 of Bitcoin. Your balance didn’t cover it."
    assert list_debits(customer) == []
    assert list_notices(customer) == [
        ("A repeat is waiting", f"{cause} We’ll keep trying today."),
        ("A repeat was skipped", f"{cause} The next one is on 16 January."),
    ]


@pytest.mark.parametrize(
    ("frequency", "restart_time", "expected_types"),
    [
        ("weekly", "2027-01-10 08:59", ["executed"]),
        ("weekly", "2027-01-10 09:00", ["skipped"]),
        ("daily", "2027-01-12 10:00", ["skipped", "skipped", "skipped", "executed"]),
    ],
)
def test_only_an_occurrence_under_24_hours_old_runs_after_downtime(
    environment, customer, frequency, restart_time, expected_types
):
    schedule = create_schedule(customer, frequency=frequency)

    run_jobs_at(environment, restart_time)

    assert [event_type for event_type, _ in list_events(customer, schedule)] == expected_types


def test_reversed_run_is_not_retried(environment, customer):
    schedule = create_schedule(customer, build_withdrawal(customer))
    environment.rails[RailName.PAYOUTS].set_mode(RailMode.FAIL)

    run_jobs_at(environment, "2027-01-09 09:00")
    run_jobs_at(environment, "2027-01-09 12:00")

    latest_event = customer.get(f"/v1/instructions/{schedule['id']}/events").json()["items"][0]
    assert latest_event["transaction"]["status"] == "reversed"
    assert len(list_payout_references(environment)) == 1


def test_run_counts_toward_the_daily_limit(environment, create_customer):
    customer = create_customer(NGN="100000")
    schedules = [create_schedule(customer, build_withdrawal(customer, "30000")) for _ in range(2)]

    run_jobs_at(environment, "2027-01-09 09:00")

    assert [list_events(customer, schedule) for schedule in schedules] == [
        [("executed", None)],
        [("blocked", "daily_limit_exceeded")],
    ]


def test_bill_whose_price_fell_is_paid_at_the_lower_price(environment, customer):
    create_schedule(customer, TV_BILL)
    set_tv_price(environment, "8000")

    run_jobs_at(environment, "2027-01-09 09:00")

    assert list_debits(customer) == [("bill", "8000.00")]


def test_bill_whose_price_rose_waits_for_approval(environment, customer):
    schedule = create_schedule(customer, TV_BILL, frequency="monthly")
    set_tv_price(environment, "9000")
    run_jobs_at(environment, "2027-01-09 09:00")
    run_jobs_at(environment, "2027-01-12 09:00")
    waiting_schedule = get_instruction(customer, schedule)

    payment = TV_BILL | {"expectedPriceNgn": "9000"}
    edit_schedule(customer, schedule, payment, frequency="monthly").raise_for_status()
    environment.run_due_jobs()

    assert waiting_schedule["blockReason"] == "price_increased"
    assert list_debits(customer) == [("bill", "9000.00")]
    assert get_instruction(customer, schedule)["nextRunDate"] == "2027-02-09"


def test_renewal_is_paid_at_the_smartcards_own_price(environment, customer):
    plan = customer.get("/v1/bill-customer", **TV).json()["renewalPlan"]
    create_schedule(customer, TV_BILL | {"planCode": plan["code"]})

    run_jobs_at(environment, "2027-01-09 09:00")

    assert list_debits(customer) == [("bill", plan["priceNgn"])]


def test_silent_biller_delays_only_bills_that_need_a_price(environment, customer):
    create_schedule(customer, TV_BILL)
    create_schedule(customer)
    environment.rails[RailName.BILL_LOOKUP].set_mode(RailMode.TIMEOUT)
    run_jobs_at(environment, "2027-01-09 09:00")

    environment.rails[RailName.BILL_LOOKUP].set_mode(RailMode.SUCCEED)
    run_jobs_at(environment, "2027-01-09 09:05")

    assert list_debits(customer) == [("buy", "20000.00"), ("bill", "8500.00")]


def test_schedule_stops_when_its_bank_account_is_removed(environment, customer):
    payment = build_withdrawal(customer)
    schedule = create_schedule(customer, payment)
    customer.request("DELETE", f"/v1/bank-accounts/{payment['bankAccountId']}")
    advance_reason = get_instruction(customer, schedule)["blockReason"]

    run_jobs_at(environment, "2027-01-09 09:00")

    assert advance_reason == "bank_account_removed"
    assert list_events(customer, schedule) == [("stopped", "bank_account_removed")]


def test_schedule_stops_when_its_recipient_leaves(environment, customer, create_customer):
    recipient = create_customer()
    schedule = create_schedule(customer, build_transfer(recipient))
    delete_account(recipient).raise_for_status()

    run_jobs_at(environment, "2027-01-09 09:00")

    assert list_events(customer, schedule) == [("stopped", "recipient_not_found")]


def test_transfer_follows_the_customer_when_their_number_is_reissued(
    environment, customer, create_customer
):
    recipient, new_owner = create_customer(), create_customer()
    schedule = create_schedule(customer, build_transfer(recipient))
    for user_id, phone in ((recipient.id, "+2348099999999"), (new_owner.id, recipient.phone)):
        with environment.dependencies.begin_write() as uow:
            lock_user(uow, user_id).phone = phone

    edit_schedule(customer, schedule, build_transfer(recipient, "7000")).raise_for_status()
    run_jobs_at(environment, "2027-01-09 09:00")

    assert (recipient.get_available("NGN"), new_owner.get_available("NGN")) == ("7000.00", "0.00")
