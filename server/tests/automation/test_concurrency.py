"""Each occurrence pays once or not at all, whatever runs beside it and wherever a worker stops."""

from contextlib import contextmanager, suppress
from functools import partial
from itertools import count

import pytest
from sqlalchemy import event

from canji.automation.cash_outs.jobs import run_cash_outs
from canji.automation.orders.jobs import fill_orders
from canji.automation.schedules.jobs import run_schedules
from tests.support.automation import (
    BITCOIN_BUY,
    build_transfer,
    create_cash_out_rule,
    create_schedule,
    edit_schedule,
    get_instruction,
    list_events,
    place_order,
    set_lagos_time,
)
from tests.support.concurrency import run_in_parallel
from tests.support.naira import get_naira_balance
from tests.support.prices import store_price
from tests.support.users import deposit_funds

JOB_CASES = [
    (place_order, fill_orders, ["buy"]),
    (create_schedule, run_schedules, ["buy"]),
    (create_cash_out_rule, run_cash_outs, ["withdraw", "sell"]),
]


class WorkerKilled(BaseException):
    """Passes every `except Exception`, so the job gets no chance to record anything."""


@pytest.fixture(autouse=True)
def assert_no_item_failed(caplog):
    """A job logs and suppresses an item's exception, such as a deadlock."""
    yield
    assert [record for record in caplog.get_records("call") if record.exc_info] == []


@contextmanager
def kill_at_statement(environment, statement_index):
    engine = environment.dependencies.database.engine
    indexes = count()

    def raise_at_index(*_arguments):
        if next(indexes) == statement_index:
            raise WorkerKilled

    event.listen(engine, "before_execute", raise_at_index)
    with suppress(WorkerKilled):
        yield
    event.remove(engine, "before_execute", raise_at_index)


def make_instructions_due(environment, customer):
    set_lagos_time(environment, "2027-01-09 09:00")
    store_price(environment, "BTC", "90000")
    deposit_funds(customer, "USDT", "100")


def list_debit_types(customer):
    return [item["type"] for item in customer.list_transactions() if not item["isCredit"]]


@pytest.mark.parametrize(("create_instruction", "job", "expected_types"), JOB_CASES)
def test_parallel_workers_pay_once(environment, customer, create_instruction, job, expected_types):
    instruction = create_instruction(customer)
    make_instructions_due(environment, customer)

    run_in_parallel([partial(job, environment.dependencies)] * 4)

    assert list_debit_types(customer) == expected_types
    assert list_events(customer, instruction) == [("executed", None)]


@pytest.mark.parametrize(("create_instruction", "job", "expected_types"), JOB_CASES)
def test_worker_killed_at_each_statement_pays_once(
    environment, customer, create_instruction, job, expected_types
):
    instruction = create_instruction(customer)
    make_instructions_due(environment, customer)

    for statement_index in count():
        with kill_at_statement(environment, statement_index):
            job(environment.dependencies)
            break
    job(environment.dependencies)

    assert statement_index > 20
    assert list_debit_types(customer) == expected_types
    assert list_events(customer, instruction) == [("executed", None)]


def test_cancel_racing_a_fill_has_one_winner(environment, customer):
    orders = [place_order(customer, fromAmount="10000") for _ in range(6)]
    store_price(environment, "BTC", "90000")
    cancellations = [
        partial(customer.request, "DELETE", f"/v1/orders/{order['id']}") for order in orders
    ]

    *responses, _, _ = run_in_parallel(
        [*cancellations, *[partial(fill_orders, environment.dependencies)] * 2]
    )

    statuses = [get_instruction(customer, order)["status"] for order in orders]
    assert statuses == ["cancelled" if response.is_success else "filled" for response in responses]
    remaining_amount = 250_000 - 10_000 * statuses.count("filled")
    assert get_naira_balance(customer) == (f"{remaining_amount}.00", "0.00")


def test_edit_racing_a_run_pays_once_for_the_day(environment, customer):
    schedule = create_schedule(customer)
    make_instructions_due(environment, customer)
    run_job = partial(run_schedules, environment.dependencies)
    payment = BITCOIN_BUY | {"amountNgn": "5000"}

    run_in_parallel([run_job, partial(edit_schedule, customer, schedule, payment)])
    run_job()

    assert list_debit_types(customer) == ["buy"]


def test_opposite_transfers_do_not_deadlock(environment, customer, create_customer):
    other_customer = create_customer(NGN="50000")
    for _ in range(3):
        create_schedule(customer, build_transfer(other_customer, "2000"))
        create_schedule(other_customer, build_transfer(customer, "1000"))
    set_lagos_time(environment, "2027-01-09 09:00")

    run_in_parallel([partial(run_schedules, environment.dependencies)] * 4)

    assert other_customer.get_available("NGN") == "53000.00"
