"""1,000 operations while the API and the worker are killed 20 times and Redis restarts."""

import random
from collections import Counter
from concurrent.futures import ThreadPoolExecutor

import pytest

from canji.money.ledger.holdings import BANK_HOLDING, BILLER_HOLDING
from canji.money.ledger.totals import load_totals
from tests.integration.harness.deployment import run_deployment
from tests.integration.harness.processes import wait_until
from tests.integration.harness.reconciler import collect_lowest_differences, open_reconciler
from tests.integration.harness.workload import (
    AMOUNTS_BY_TYPE,
    OPENING_BALANCE_NGN,
    create_funded_customer,
    create_operations,
    execute_operation,
)
from tests.support.ledger import list_ledger_violations
from tests.support.treasury import list_paused_assets

pytestmark = pytest.mark.integration

CUSTOMER_COUNT = 50
CLIENT_THREAD_COUNT = 8
# Each batch kills one process: the worker in even batches, the API in odd ones.
BATCH_COUNT = 20
REDIS_RESTART_BATCH_INDEXES = (5, 12, 19)
PAYOUT_FAILURE_BATCH_INDEXES = range(6, 11)


@pytest.fixture
def deployment(tmp_path, database_url):
    # Every customer signs up from the loopback address.
    extra_settings = {"CLIENT_ADDRESS_RATE_LIMIT": "1000/minute"}
    with run_deployment(tmp_path, database_url, extra_settings=extra_settings) as deployment:
        yield deployment


@pytest.fixture
def reconciler(deployment):
    with open_reconciler(deployment) as environment:
        yield environment


def restart_process(process):
    process.kill()
    process.start()


def run_batch(deployment, batch_index, operations):
    """Execute operations, and inject the batch's faults while half of them are unanswered."""
    [api], [worker] = deployment.apis, deployment.workers
    process = api if batch_index % 2 else worker
    if process is worker:
        # A worker that is still starting has no operation to lose.
        wait_until(lambda: worker.read_log().count("Worker ready") > batch_index // 2, "the worker")
    payout_mode = "fail" if batch_index in PAYOUT_FAILURE_BATCH_INDEXES else "succeed"
    deployment.set_rail_mode("payouts", payout_mode)

    with ThreadPoolExecutor(CLIENT_THREAD_COUNT) as executor:
        futures = [executor.submit(execute_operation, deployment, item) for item in operations]
        futures[len(futures) // 2].result()
        restart_process(process)
        if batch_index in REDIS_RESTART_BATCH_INDEXES:
            restart_process(deployment.redis)
        for future in futures:
            future.result()


def wait_for_final_transactions(customer):
    wait_until(lambda: not customer.list_transactions(status="pending"), "no pending transaction")
    return customer.list_transactions(limit=100)


def assert_each_operation_exists_once(transactions):
    expected_items = [
        ("fund", OPENING_BALANCE_NGN),
        *(("receive", amount) for amount in AMOUNTS_BY_TYPE["send"]),
        *((name, amount) for name, amounts in AMOUNTS_BY_TYPE.items() for amount in amounts),
    ]
    actual_items = [(item["type"], item["amount"]) for item in transactions]
    assert Counter(actual_items) == Counter(expected_items)


def get_statuses_by_reference(transactions, transaction_type):
    return {
        item["reference"]: item["status"]
        for item in transactions
        if item["type"] == transaction_type
    }


def fetch_payout_statuses(deployment):
    """Return the transaction status that each payout in the bank's own record implies."""
    implied_statuses = {"succeeded": "completed", "failed": "reversed"}
    client = deployment.gateway_client
    return {
        reference: implied_statuses[client.get(f"/payouts/{reference}").json()["status"]]
        for reference in deployment.list_rail_references("payouts")
    }


def assert_providers_hold_ledger_amounts(dependencies):
    with dependencies.begin_snapshot() as uow:
        totals = load_totals(uow.session)
    assert dependencies.bank_rail.fetch_balance().amount == -totals[BANK_HOLDING]
    assert dependencies.biller.fetch_balance().amount == -totals[BILLER_HOLDING]


def test_acknowledged_operations_settle_once_despite_crashes(deployment, reconciler):
    customers = [create_funded_customer(deployment) for _ in range(CUSTOMER_COUNT)]
    operations = [
        operation
        for index, customer in enumerate(customers)
        for operation in create_operations(customer, recipient=customers[index - 1])
    ]
    random.Random(0).shuffle(operations)

    with collect_lowest_differences(reconciler.dependencies) as differences:
        for batch_index in range(BATCH_COUNT):
            run_batch(deployment, batch_index, operations[batch_index::BATCH_COUNT])
        histories = [wait_for_final_transactions(customer) for customer in customers]

    assert len(operations) == 1_000
    for history in histories:
        assert_each_operation_exists_once(history)
    transactions = [item for history in histories for item in history]
    payout_statuses = get_statuses_by_reference(transactions, "withdraw")
    assert payout_statuses == fetch_payout_statuses(deployment)
    assert set(payout_statuses.values()) == {"completed", "reversed"}
    bill_statuses = get_statuses_by_reference(transactions, "bill")
    assert bill_statuses == dict.fromkeys(deployment.list_rail_references("bills"), "completed")
    assert list_ledger_violations(reconciler.dependencies.database) == []
    assert (min(differences), list_paused_assets(reconciler)) == (0, [])
    assert_providers_hold_ledger_amounts(reconciler.dependencies)
