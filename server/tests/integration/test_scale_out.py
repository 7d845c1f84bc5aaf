"""Two API processes and two workers on PostgreSQL."""

import json
from contextlib import closing

import pytest

from canji.core.database import Database
from tests.integration.harness.customers import (
    fund_naira,
    request_withdrawal,
    sign_up_customer,
    wait_for_completion,
)
from tests.integration.harness.deployment import run_deployment
from tests.integration.harness.processes import TIMEOUT_SECONDS, wait_until
from tests.support.ledger import list_ledger_violations
from tests.support.postgres import create_temporary_database

pytestmark = pytest.mark.integration

# Only the worker's commit notifies, and a catch-up event names more topics.
SETTLEMENT_EVENT = {"topics": ["Notifications", "Portfolio", "Transactions"]}


@pytest.fixture(scope="module")
def deployment(pytestconfig, tmp_path_factory):
    directory = tmp_path_factory.mktemp("deployment")
    with create_temporary_database(pytestconfig.getoption("--postgres-url")) as database_url:
        with run_deployment(directory, database_url, process_count=2) as deployment:
            yield deployment
        with closing(Database(database_url)) as database:
            assert list_ledger_violations(database) == []


@pytest.fixture
def customer(deployment):
    customer = sign_up_customer(deployment)
    fund_naira(deployment, customer, "10000")
    return customer


def wait_for_event(socket, is_expected):
    wait_until(lambda: is_expected(json.loads(socket.recv(TIMEOUT_SECONDS))), "a live event")


@pytest.mark.parametrize("stopped_worker_index", [0, 1])
def test_payout_settled_by_either_worker_reaches_both_apis(
    deployment, customer, stopped_worker_index
):
    with (
        deployment.workers[stopped_worker_index].simulate_crash(),
        deployment.open_live_socket(customer, api_index=0) as first_socket,
        deployment.open_live_socket(customer, api_index=1) as second_socket,
    ):
        withdrawal = request_withdrawal(customer, "4000")

        for socket in (first_socket, second_socket):
            wait_for_event(socket, lambda event: event == SETTLEMENT_EVENT)

    assert customer.get_transaction(withdrawal["id"])["status"] == "completed"


def test_payout_accepted_without_redis_settles_after_its_restart(deployment, customer):
    with deployment.redis.simulate_crash():
        withdrawal = request_withdrawal(customer, "4000")

    wait_for_completion(customer, withdrawal)

    assert customer.get_available("NGN") == "6000.00"


def test_payout_accepted_while_redis_hangs_settles_afterwards(deployment, customer):
    with deployment.redis.simulate_hang():
        withdrawal = request_withdrawal(customer, "4000")

    wait_for_completion(customer, withdrawal)

    assert customer.get_available("NGN") == "6000.00"


def test_open_socket_is_told_to_reload_after_redis_restart(deployment, customer):
    with deployment.open_live_socket(customer, api_index=1) as socket:
        request_withdrawal(customer, "4000")
        wait_for_event(socket, lambda event: event == SETTLEMENT_EVENT)

        with deployment.redis.simulate_crash():
            fund_naira(deployment, customer, "500")

        wait_for_event(socket, lambda event: "Transactions" in event["topics"])
