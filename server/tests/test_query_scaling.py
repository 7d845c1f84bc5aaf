"""The benchmark's requests, measured in instructions on two sizes of database."""

import random
from functools import partial
from uuid import uuid4

from fastapi.testclient import TestClient

from benchmarks.customer_copies import count_ledger_entries
from benchmarks.datasets import (
    create_scaled_database,
    create_seed_database,
    get_customer_id,
    open_environment,
)
from benchmarks.latency import create_request_headers
from benchmarks.timed_requests import list_console_requests, list_customer_requests
from canji.back_office.console.authentication import COOKIE_NAME
from canji.back_office.console.queues import MAX_EXACT_COUNT
from canji.money.prices.jobs import refresh_prices
from dev.logins import REGULAR_CUSTOMER
from tests.support.instructions import count_instructions, requires_sqlite


def count_instructions_by_request(app, database_path):
    with open_environment(database_path) as environment:
        dependencies = app.state.dependencies = environment.dependencies
        refresh_prices(dependencies)
        with dependencies.begin_write() as uow:
            user_id = get_customer_id(uow, REGULAR_CUSTOMER)
            requests = [*list_customer_requests(uow, user_id), *list_console_requests(uow, user_id)]
            client = TestClient(app, headers=create_request_headers(uow, user_id, COOKIE_NAME))

        def send_request(request):
            headers = {"Idempotency-Key": str(uuid4())}
            response = client.request(
                request.method, request.path, json=request.body, headers=headers
            )
            response.raise_for_status()

        return {
            request.name: count_instructions(dependencies.database, partial(send_request, request))
            for request in requests
        }


@requires_sqlite
def test_request_cost_does_not_grow_with_the_number_of_customers(shared_app, tmp_path):
    seed_path = tmp_path / "canji.sqlite3"
    create_seed_database(seed_path, random.Random(0))

    with open_environment(seed_path) as environment, environment.dependencies.begin_read() as uow:
        # With this many entries, each queue is longer than the console counts.
        small_entry_count = count_ledger_entries(uow) * (MAX_EXACT_COUNT + 1)

    small_counts, large_counts = (
        count_instructions_by_request(shared_app, create_scaled_database(seed_path, entry_count))
        for entry_count in (small_entry_count, 3 * small_entry_count)
    )

    ratios = {name: large_counts[name] / count for name, count in small_counts.items()}
    assert {name: ratio for name, ratio in ratios.items() if ratio > 1.1} == {}
