"""The benchmark's requests, measured in instructions on two sizes of database."""

import random
from contextlib import closing
from functools import partial
from uuid import uuid4

from fastapi.testclient import TestClient

from benchmarks.bulk_inserts import count_rows
from benchmarks.datasets import Datasets, get_regular_customer_id
from benchmarks.timed_requests import (
    create_request_headers,
    list_console_requests,
    list_customer_requests,
)
from canji.back_office.console.authentication import COOKIE_NAME
from canji.back_office.console.queues import MAX_EXACT_COUNT
from canji.money.ledger.models import LedgerEntry
from tests.support.sqlite import count_instructions, requires_sqlite

# These sum what is still open, such as pending sends and active investments.
SUMMING_REQUEST_NAMES = {
    "GET send-availability?{send_terms}",
    "admin/treasury",
    "admin/treasury/holdings/bank_settlement:NGN",
}


def count_instructions_by_request(app, datasets, entry_count):
    with datasets.open_seeded(entry_count) as environment:
        dependencies = app.state.dependencies = environment.dependencies
        user_id = get_regular_customer_id(dependencies)
        with dependencies.begin_write() as uow:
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
    with closing(Datasets(tmp_path, None, random.Random(0))) as datasets:
        with datasets.open_seeded() as environment:
            seed_entry_count = count_rows(environment.dependencies, LedgerEntry)
        # With this many entries, each queue is longer than the console counts.
        small_entry_count = seed_entry_count * (MAX_EXACT_COUNT + 1)

        small_counts, large_counts = (
            count_instructions_by_request(shared_app, datasets, entry_count)
            for entry_count in (small_entry_count, 3 * small_entry_count)
        )

    ratios = {name: large_counts[name] / count for name, count in small_counts.items()}
    assert {name for name, ratio in ratios.items() if ratio > 1.1} == SUMMING_REQUEST_NAMES
