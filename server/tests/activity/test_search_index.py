from functools import partial

import pytest
from alembic import command
from sqlmodel import select, text

from canji.activity.search_index import MAX_CANDIDATE_COUNT, MIN_INDEXED_HISTORY_LENGTH
from canji.transactions.models import Transaction
from canji.transactions.service import lock_transaction
from dev.schema import create_alembic_config
from tests.support.instructions import count_instructions, requires_sqlite
from tests.support.transactions import insert_older_copies, record_pending_withdrawal

MERGE_SEGMENTS = "INSERT INTO search_index (search_index) VALUES ('optimize')"


@pytest.fixture
def customer(create_customer):
    return create_customer(NGN="10000")


@pytest.fixture
def copy_deposit(environment, customer):
    """Call with a range of minutes before the customer's only transaction."""
    with environment.dependencies.begin_read() as uow:
        return partial(
            insert_older_copies, environment, uow.session.exec(select(Transaction)).one()
        )


def search_names(customer, search):
    return [item["counterparty"] for item in customer.list_transactions(search=search)]


def count_search_instructions(environment, customer, **filters):
    # Merged first, because the number of the index's segments rises and falls with each write.
    with environment.dependencies.begin_write() as uow:
        uow.session.connection().execute(text(MERGE_SEGMENTS))
    database = environment.dependencies.database
    return count_instructions(database, partial(customer.list_transactions, **filters))


@pytest.mark.parametrize("length_offset", [-1, 0, 1])
def test_search_finds_transactions_around_indexing_threshold(
    environment, customer, copy_deposit, length_offset
):
    record_pending_withdrawal(environment, customer, name="Ada Obi")
    copy_deposit(range(MIN_INDEXED_HISTORY_LENGTH + length_offset - 3))
    record_pending_withdrawal(environment, customer, name="Emeka Obi")

    assert search_names(customer, "obi") == ["Emeka Obi", "Ada Obi"]


@pytest.mark.parametrize(
    ("name", "search"),
    [
        ("Ọláolúwa Adébáyọ̀", "OLAOLUWA ade"),
        ("Ɗanjuma Ɓello", "ɗanjuma ɓ"),
        ('"Mama" Put (NOT) *', '"mama" put (not) *'),
        ("Suya 🌶🌶 Spot", "a🌶🌶"),
        ("+2348031234567", "0803 123 4567"),
    ],
)
def test_indexed_search_finds_any_characters(environment, customer, copy_deposit, name, search):
    copy_deposit(range(MIN_INDEXED_HISTORY_LENGTH))
    record_pending_withdrawal(environment, customer, name=name)

    assert search_names(customer, search) == [name]


def test_indexed_search_finds_first_and_last_characters(customer, copy_deposit):
    copy_deposit(range(1, MIN_INDEXED_HISTORY_LENGTH))
    copy_deposit([0], counterparty="Musa", search_text="musa")

    assert search_names(customer, "musa") == ["Musa"]


def test_indexed_search_follows_changed_text(environment, customer, copy_deposit):
    copy_deposit(range(MIN_INDEXED_HISTORY_LENGTH - 2))
    withdrawal = record_pending_withdrawal(environment, customer, external_ref="old-session")

    with environment.dependencies.begin_write() as uow:
        lock_transaction(uow, withdrawal.id).external_ref = "new-session"

    assert search_names(customer, "new-session") == ["Ada Obi"]
    assert search_names(customer, "old-session") == []


@pytest.mark.parametrize("match_count", [MAX_CANDIDATE_COUNT, MAX_CANDIDATE_COUNT + 1])
def test_search_pages_are_newest_first_for_rare_and_frequent_text(
    customer, copy_deposit, match_count
):
    copy_deposit(range(match_count), search_text="musa")
    copy_deposit(range(match_count, MIN_INDEXED_HISTORY_LENGTH))
    cursor = customer.get("/v1/transactions", search="musa", limit=2).json()["nextCursor"]

    items = customer.list_transactions(search="musa", limit=2, cursor=cursor)

    assert [item["reference"] for item in items] == ["CJ-0000-0000-02", "CJ-0000-0000-03"]


@requires_sqlite
def test_migration_indexes_stored_history(environment, customer, copy_deposit):
    config = create_alembic_config(environment.dependencies.database)
    command.downgrade(config, "0008")
    copy_deposit([0], counterparty="Musa", search_text="musa")
    copy_deposit(range(2, MIN_INDEXED_HISTORY_LENGTH))

    command.upgrade(config, "head")

    assert search_names(customer, "musa") == ["Musa"]


@requires_sqlite
@pytest.mark.parametrize("search", ["unmatched", "musa", "naira"])
@pytest.mark.parametrize(
    "filters", [{}, {"status": "completed"}, {"type": ["fund", "bill"], "assetCode": "NGN"}]
)
def test_search_cost_does_not_grow_with_history(
    environment, customer, copy_deposit, search, filters
):
    copy_deposit([5_000], search_text="musa")
    copy_deposit(range(1_000))
    small_count = count_search_instructions(environment, customer, search=search, **filters)

    copy_deposit(range(1_000, 2_500))

    large_count = count_search_instructions(environment, customer, search=search, **filters)
    assert large_count / small_count <= 1.2
