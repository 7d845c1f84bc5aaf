import pytest
from sqlmodel import select

from canji.accounts.users.models import UserStatus
from canji.accounts.users.service import lock_user
from canji.automation.alerts.models import PriceAlert
from canji.automation.cash_outs.models import CashOutRule
from canji.automation.schedules.models import Schedule
from tests.support.accounts import lock_pin
from tests.support.automation import (
    create_cash_out_rule,
    create_schedule,
    get_overview,
    list_events,
    place_order,
    request_alert,
    run_jobs_at,
    set_lagos_time,
)
from tests.support.environment import START_TIME
from tests.support.prices import store_price
from tests.support.responses import get_error
from tests.support.users import delete_account, deposit_funds, freeze_user

NEW_PIN = "7391"


@pytest.fixture
def instructions(customer):
    return [place_order(customer), create_schedule(customer), create_cash_out_rule(customer)]


def trigger_instructions(environment, customer):
    store_price(environment, "BTC", "90000")
    deposit_funds(customer, "USDT", "100")
    run_jobs_at(environment, "2027-01-09 09:00")


def change_pin(customer):
    body = {"pin": customer.pin, "newPin": NEW_PIN}
    customer.request("PUT", "/v1/pin", json=body).raise_for_status()
    customer.pin = NEW_PIN


def approve_instructions(customer, instructions, **fields):
    body = {"instructionIds": [instruction["id"] for instruction in instructions], **fields}
    return customer.post_payment("/v1/instructions/approval", body)


def list_latest_events(customer, instructions):
    return [list_events(customer, instruction)[-1] for instruction in instructions]


def test_nothing_runs_while_the_account_is_frozen(environment, customer, instructions):
    freeze_user(environment, customer.id)

    trigger_instructions(environment, customer)

    assert {reason for _, reason in list_latest_events(customer, instructions)} == {
        "account_frozen"
    }
    assert get_error(approve_instructions(customer, instructions)) == (403, "account_frozen")


def test_unfreezing_does_not_restart_instructions(environment, customer, instructions):
    freeze_user(environment, customer.id)
    with environment.dependencies.begin_write() as uow:
        lock_user(uow, customer.id).status = UserStatus.ACTIVE

    trigger_instructions(environment, customer)

    assert list_latest_events(customer, instructions) == [
        ("blocked", "approval_required"),
        ("blocked", "approval_required"),
        ("skipped", "approval_required"),
    ]


def test_instructions_wait_until_a_pin_lockout_ends(environment, customer, instructions):
    set_lagos_time(environment, "2027-01-09 08:50")
    lock_pin(customer)
    trigger_instructions(environment, customer)
    early_trades = customer.list_transactions(type=["buy", "sell"])

    run_jobs_at(environment, "2027-01-09 09:20")

    assert early_trades == []
    assert list_latest_events(customer, instructions) == [("executed", None)] * 3


def test_one_pin_approves_the_reviewed_instructions_after_a_pin_change(
    environment, customer, instructions
):
    change_pin(customer)
    trigger_instructions(environment, customer)
    waiting_count = get_overview(customer)["unapprovedCount"]

    approve_instructions(customer, instructions[:2]).raise_for_status()
    environment.run_due_jobs()

    assert (waiting_count, get_overview(customer)["unapprovedCount"]) == (3, 1)
    assert list_latest_events(customer, instructions[:2]) == [("executed", None)] * 2


def test_wrong_pin_approves_nothing(customer, instructions):
    change_pin(customer)

    response = approve_instructions(customer, instructions, pin="9999")

    assert get_error(response) == (403, "pin_incorrect")
    assert get_overview(customer)["unapprovedCount"] == 3


def test_another_customer_cannot_approve(customer, create_customer, instructions):
    change_pin(customer)

    approve_instructions(create_customer(), instructions)

    assert get_overview(customer)["unapprovedCount"] == 3


def test_frozen_customer_can_stop_everything_without_a_pin(environment, customer, instructions):
    freeze_user(environment, customer.id)

    for path, instruction in zip(
        ("orders", "schedules", "cash-out-rules"), instructions, strict=True
    ):
        customer.request("DELETE", f"/v1/{path}/{instruction['id']}")

    ended_instructions = customer.get("/v1/ended-instructions").json()["items"]
    assert [item["kind"] for item in ended_instructions] == ["cash_out_rule", "schedule", "order"]


def test_open_order_prevents_account_deletion(create_customer):
    customer = create_customer(NGN="500")
    place_order(customer, fromAmount="500")

    assert customer.get("/v1/me/deletion-check").json()["blockers"] == ["open_order"]
    assert get_error(delete_account(customer)) == (409, "account_not_empty")


def test_account_deletion_ends_every_other_instruction(environment, create_customer):
    customer = create_customer()
    create_schedule(customer)
    create_cash_out_rule(customer)
    request_alert(customer)
    check = customer.get("/v1/me/deletion-check").json()

    delete_account(customer).raise_for_status()

    with environment.dependencies.begin_read() as uow:
        end_times = [
            uow.session.exec(select(table.ended_at)).one()
            for table in (Schedule, CashOutRule, PriceAlert)
        ]
    assert check["recurringInstructionCount"] == 2
    assert end_times == [START_TIME] * 3
