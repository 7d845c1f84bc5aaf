import pytest

from tests.support.accounts import list_messages
from tests.support.automation import (
    BITCOIN_BUY,
    build_transfer,
    build_withdrawal,
    create_schedule,
    edit_schedule,
    get_instruction,
    list_events,
    request_schedule,
    run_jobs_at,
)
from tests.support.bills import TV, post_bill
from tests.support.coins import get_deposit_address, send_coins
from tests.support.naira import request_withdrawal
from tests.support.responses import get_error
from tests.support.trades import request_quote


def change_schedule(customer, schedule, action, body=None):
    return customer.post(f"/v1/schedules/{schedule['id']}/{action}", body)


def list_buy_amounts(customer):
    return [trade["amount"] for trade in reversed(customer.list_transactions(type="buy"))]


def get_repeatable_payment(customer, response):
    path = f"/v1/transactions/{response.json()['id']}/repeatable-payment"
    return customer.get(path).json()["payment"]


@pytest.mark.parametrize(
    ("fields", "expected_time"),
    [
        ({"frequency": "monthly", "startDate": "2027-01-28"}, "2027-01-28T08:00:00Z"),
        ({"frequency": "weekly", "startDate": "2027-01-08"}, "2027-01-15T08:00:00Z"),
    ],
)
def test_first_run_is_the_first_9_am_in_lagos_still_to_come(customer, fields, expected_time):
    schedule = create_schedule(customer, **fields)

    assert (schedule["status"], schedule["nextRunAt"]) == ("active", expected_time)


@pytest.mark.parametrize(
    ("fields", "expected_error"),
    [
        ({"startDate": "2027-01-07"}, (422, "validation_failed")),
        ({"startDate": "9999-12-31"}, (422, "validation_failed")),
        ({"payment": BITCOIN_BUY | {"assetCode": "NGN"}}, (422, "validation_failed")),
        ({"payment": BITCOIN_BUY | {"amountNgn": "99"}}, (422, "below_minimum")),
        ({"payment": BITCOIN_BUY | {"amountNgn": "77500100"}}, (422, "above_maximum")),
        ({"payment": TV | {"kind": "bill", "expectedPriceNgn": "1"}}, (409, "plan_changed")),
        ({"pin": "9999"}, (403, "pin_incorrect")),
    ],
)
def test_invalid_schedule_is_refused(customer, fields, expected_error):
    assert get_error(request_schedule(customer, **fields)) == expected_error


@pytest.mark.parametrize(
    ("amount", "expected_code"), [("999", "below_minimum"), ("500001", "daily_limit_exceeded")]
)
def test_withdrawal_that_could_never_run_is_refused(customer, amount, expected_code):
    response = request_schedule(customer, build_withdrawal(customer, amount))

    assert get_error(response) == (422, expected_code)


def test_only_a_schedule_that_pays_out_is_emailed(environment, client, customer):
    create_schedule(customer)
    schedule = create_schedule(customer, build_withdrawal(customer))
    edit_schedule(customer, schedule, build_withdrawal(customer, "30000"), frequency="weekly")

    environment.run_due_jobs()

    edit_message, creation_message = list_messages(client, customer.email)
    assert "pay ₦20,000.00 to Adaeze Okafor (GTBank ··6789) every day" in creation_message["text"]
    assert "pay ₦30,000.00 to Adaeze Okafor (GTBank ··6789) every week" in edit_message["text"]


def test_skip_passes_over_one_occurrence_however_often_it_is_sent(environment, customer):
    schedule = create_schedule(customer)

    responses = [
        change_schedule(customer, schedule, "skip", {"runDate": "2027-01-09"}) for _ in range(2)
    ]
    run_jobs_at(environment, "2027-01-09 09:00")
    run_jobs_at(environment, "2027-01-10 09:00")

    assert [response.status_code for response in responses] == [200, 409]
    assert list_events(customer, schedule) == [("skipped", None), ("executed", None)]


def test_resuming_does_not_make_up_for_the_pause(environment, customer):
    schedule = create_schedule(customer)
    change_schedule(customer, schedule, "pause")
    run_jobs_at(environment, "2027-01-11 10:00")

    resumed_schedule = change_schedule(customer, schedule, "resume").json()
    run_jobs_at(environment, "2027-01-11 11:00")

    assert resumed_schedule["nextRunDate"] == "2027-01-12"
    assert list_events(customer, schedule) == [("paused", None), ("resumed", None)]


def test_stopped_schedule_never_runs_again(environment, customer):
    schedule = create_schedule(customer)

    stopped_schedule = customer.request("DELETE", f"/v1/schedules/{schedule['id']}").json()
    resume_response = change_schedule(customer, schedule, "resume")
    run_jobs_at(environment, "2027-01-09 09:00")

    assert (stopped_schedule["status"], stopped_schedule["nextRunAt"]) == ("stopped", None)
    assert get_error(resume_response) == (409, "state_conflict")
    assert list_buy_amounts(customer) == []


def test_edit_after_a_run_does_not_pay_twice_for_that_day(environment, customer):
    schedule = create_schedule(customer)
    run_jobs_at(environment, "2027-01-09 09:00")

    edit_schedule(customer, schedule, BITCOIN_BUY | {"amountNgn": "5000"}).raise_for_status()
    run_jobs_at(environment, "2027-01-09 12:00")
    run_jobs_at(environment, "2027-01-10 09:00")

    assert list_buy_amounts(customer) == ["20000.00", "5000.00"]


def test_edit_pays_a_waiting_occurrence_on_the_new_terms(environment, customer):
    schedule = create_schedule(customer, BITCOIN_BUY | {"amountNgn": "300000"})
    run_jobs_at(environment, "2027-01-09 09:00")

    edit_schedule(customer, schedule).raise_for_status()
    environment.run_due_jobs()

    assert list_buy_amounts(customer) == ["20000.00"]


def test_edit_leaves_a_paused_schedule_paused(customer):
    schedule = create_schedule(customer)
    change_schedule(customer, schedule, "pause")

    edit_schedule(customer, schedule, frequency="weekly").raise_for_status()

    assert get_instruction(customer, schedule)["status"] == "paused"


def test_receipt_gives_the_payment_that_a_schedule_would_store(customer, create_customer):
    transfer = build_transfer(create_customer()) | {"note": "Upkeep"}
    quote = request_quote(customer, "NGN", "BTC", "buy", fromAmount="20000").json()
    cases = [
        (customer.post_payment(f"/v1/quotes/{quote['id']}/confirm"), BITCOIN_BUY),
        (request_withdrawal(customer, "20000"), build_withdrawal(customer)),
        (post_bill(customer, TV), TV | {"kind": "bill"}),
        (customer.post_payment("/v1/transfers", transfer), transfer),
    ]

    assert [get_repeatable_payment(customer, response) for response, _ in cases] == [
        create_schedule(customer, payment)["payment"] for _, payment in cases
    ]


def test_receipt_does_not_reveal_the_owner_of_a_deposit_address(customer, create_customer):
    response = send_coins(customer, "0.001", "BTC", get_deposit_address(create_customer()))

    assert get_repeatable_payment(customer, response) is None
