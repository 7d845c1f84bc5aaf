from datetime import date
from functools import partial

from sqlmodel import select

from canji.core.pagination import PageRequest
from canji.money.transactions.models import Transaction
from canji.reporting.activity.service import TransactionFilters, list_transactions
from tests.support.sqlite import count_instructions, requires_sqlite
from tests.support.transactions import insert_older_copies

FILTERS = [
    TransactionFilters(),
    TransactionFilters(from_date=date(2000, 1, 1), to_date=date(2099, 12, 31)),
    TransactionFilters(asset_code="NGN"),
    TransactionFilters(asset_code="LTC"),
    TransactionFilters(types=frozenset({"fund", "withdraw"})),
    TransactionFilters(types=frozenset({"invest", "invest_payout"})),
    TransactionFilters(types=frozenset({"fund"}), asset_code="LTC"),
    TransactionFilters(types=frozenset({"bill"}), asset_code="NGN"),
    TransactionFilters(status="failed"),
    TransactionFilters(from_date=date(2026, 1, 1), to_date=date(2026, 1, 31)),
    TransactionFilters(search="cj 0000 0000 01"),
]


def measure_first_and_deep_pages(environment, user_id, row_count):
    def fetch_activity(filters, page):
        with environment.dependencies.begin_read() as uow:
            return list_transactions(uow, user_id=user_id, filters=filters, page=page)

    database = environment.dependencies.database
    deep_cursor = fetch_activity(FILTERS[0], PageRequest(limit=row_count - 30)).next_cursor
    return [
        count_instructions(database, partial(fetch_activity, filters, PageRequest(cursor)))
        for filters in FILTERS
        for cursor in (None, deep_cursor)
    ]


@requires_sqlite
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
