"""Counts SQLite's virtual machine instructions, which unlike timings are deterministic."""

from datetime import timedelta
from uuid import uuid4

import pytest
from sqlmodel import insert, select

from canji.activity.service import TransactionFilters, list_transactions
from canji.core.pagination import PageRequest
from canji.transactions.models import Transaction

FILTERS = [
    TransactionFilters(),
    TransactionFilters(asset_code="NGN"),
    TransactionFilters(asset_code="LTC"),
    TransactionFilters(types=["fund", "withdraw"]),
    TransactionFilters(types=["invest", "invest_payout"]),
    TransactionFilters(status="failed"),
    TransactionFilters(search="cj 0000 0000 01"),
]


def insert_older_copies(environment, transaction, indexes):
    rows = [
        {
            **dict(transaction),
            "id": uuid4(),
            "reference": f"CJ-0000-{index // 100:04}-{index % 100:02}",
            "created_at": transaction.created_at - timedelta(minutes=index),
        }
        for index in indexes
    ]
    with environment.dependencies.begin_write() as uow:
        uow.session.connection().execute(insert(Transaction), rows)


def count_instructions(uow, user_id, filters, cursor):
    instructions = []
    connection = uow.session.connection().connection.driver_connection
    connection.set_progress_handler(lambda: instructions.append(None), 1)
    list_transactions(uow, user_id=user_id, filters=filters, page=PageRequest(cursor))
    connection.set_progress_handler(None, 1)
    return len(instructions)


def measure_first_and_deep_pages(environment, user_id, row_count):
    with environment.dependencies.begin_read() as uow:
        deep_cursor = list_transactions(
            uow, user_id=user_id, filters=FILTERS[0], page=PageRequest(limit=row_count - 30)
        ).next_cursor
        return [
            count_instructions(uow, user_id, filters, cursor)
            for filters in FILTERS
            for cursor in (None, deep_cursor)
        ]


@pytest.mark.skipif("config.getoption('--postgres-url')", reason="counts SQLite instructions")
def test_page_cost_does_not_grow_with_history(environment, create_customer):
    customer = create_customer(NGN="100")
    with environment.dependencies.begin_read() as uow:
        deposit = uow.session.exec(select(Transaction)).one()
    insert_older_copies(environment, deposit, range(1, 100))
    small_counts = measure_first_and_deep_pages(environment, customer.id, 100)

    insert_older_copies(environment, deposit, range(100, 3_000))
    large_counts = measure_first_and_deep_pages(environment, customer.id, 3_000)

    ratios = [large / small for large, small in zip(large_counts, small_counts, strict=True)]
    assert max(ratios) <= 1.5, ratios
