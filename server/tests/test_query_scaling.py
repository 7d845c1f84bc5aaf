"""The benchmark's requests, measured in instructions and ORM objects on two sizes of database."""

import random
from contextlib import closing
from functools import partial
from typing import NamedTuple
from unittest.mock import Mock
from uuid import uuid4

from fastapi.testclient import TestClient
from sqlalchemy import event
from sqlalchemy.orm import Session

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

# These sum what is still open, such as pending sends and active investments, from plain rows.
SUMMING_REQUEST_NAMES = {
    "GET send-availability?{send_terms}",
    "admin/treasury",
    "admin/treasury/holdings/bank_settlement:NGN",
}


class RequestCost(NamedTuple):
    instruction_count: int
    orm_object_count: int


def measure_cost(database, action):
    record_load = Mock()
    event.listen(Session, "loaded_as_persistent", record_load)
    instruction_count = count_instructions(database, action)
    event.remove(Session, "loaded_as_persistent", record_load)
    return RequestCost(instruction_count, record_load.call_count)


def measure_costs_by_request(app, datasets, entry_count):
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
            request.name: measure_cost(dependencies.database, partial(send_request, request))
            for request in requests
        }


@requires_sqlite
def test_request_cost_does_not_grow_with_the_number_of_customers(shared_app, tmp_path):
    with closing(Datasets(tmp_path, None, random.Random(0))) as datasets:
        with datasets.open_seeded() as environment:
            seed_entry_count = count_rows(environment.dependencies, LedgerEntry)
        # With this many entries, each queue is longer than the console counts.
        small_entry_count = seed_entry_count * (MAX_EXACT_COUNT + 1)

        small_costs, large_costs = (
            measure_costs_by_request(shared_app, datasets, entry_count)
            for entry_count in (small_entry_count, 3 * small_entry_count)
        )

    growing_costs = {
        (name, field)
        for name in small_costs
        for field in RequestCost._fields
        if getattr(large_costs[name], field) > 1.1 * getattr(small_costs[name], field)
    }
    assert growing_costs == {(name, "instruction_count") for name in SUMMING_REQUEST_NAMES}
