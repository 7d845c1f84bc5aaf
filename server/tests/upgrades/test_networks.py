"""What release 1.1.0 stored while each asset had one network."""

import pytest
from sqlalchemy import NullPool, create_engine, text

from tests.support.coins import get_deposit_address
from tests.support.environment import migrate_url

pytestmark = pytest.mark.parametrize("release", ["1.1.0"])

# The dump has a pending deposit of 2 LTC and a final one of 25 USDT.
PENDING_ID = "(SELECT id FROM transactions WHERE asset_code = 'LTC' AND status = 'pending')"
FINAL_ID = "(SELECT id FROM transactions WHERE type = 'receive' AND amount = '25.000000')"
CREDITED_PEG_OUT_STATEMENTS = [
    f"UPDATE deposits SET key = 'LTC:hogex:1' WHERE transaction_id = {PENDING_ID}",
    "UPDATE deposits SET key = 'LTC:pegout:None', deposit_address_id = (SELECT deposit_address_id "
    f"FROM deposits WHERE key = 'LTC:hogex:1') WHERE transaction_id = {FINAL_ID}",
    f"UPDATE transactions SET amount = '2.00000000' WHERE id = {FINAL_ID}",
]
SIXTH_CONFIRMATION_STATEMENT = (
    f"""UPDATE transactions SET details = '{{"confirmation_count": 6}}' WHERE id = {PENDING_ID}"""
)


@pytest.fixture
def upgrade_and_query(released_database_url):
    def fetch_rows(query, preceding_statements=()):
        engine = create_engine(released_database_url, poolclass=NullPool)
        with engine.begin() as connection:
            for statement in preceding_statements:
                connection.exec_driver_sql(statement)
        migrate_url(released_database_url)
        with engine.connect() as connection:
            return sorted(connection.execute(text(query)))

    return fetch_rows


def test_unfinished_sends_get_the_network_of_their_asset(upgrade_and_query):
    query = (
        "SELECT asset_code, network FROM operations JOIN transactions USING (id) "
        "WHERE state <> 'finished' AND network IS NOT NULL"
    )

    assert upgrade_and_query(query) == [
        ("BTC", "bitcoin"),
        ("ETH", "ethereum"),
        ("USDT", "ethereum"),
    ]


def test_sweeps_get_the_network_of_their_address(upgrade_and_query):
    query = (
        "SELECT DISTINCT asset_code, sweeps.network FROM sweeps JOIN deposit_addresses USING (id)"
    )

    assert upgrade_and_query(query) == [("BTC", "bitcoin"), ("ETH", "ethereum")]


def test_stored_usdt_address_serves_ethereum_and_bsc(customer):
    [deposit] = customer.list_transactions(type="receive", assetCode="USDT")

    addresses = [
        get_deposit_address(customer, "USDT", **query) for query in ({}, {"network": "bsc"})
    ]

    assert addresses == [deposit["details"]["address"]] * 2


def test_saved_usdt_address_is_on_ethereum(second_customer):
    entries = second_customer.get("/v1/address-book").json()["items"]

    assert [entry["network"] for entry in entries if entry["assetCode"] == "USDT"] == ["ethereum"]


@pytest.mark.parametrize(
    ("statements", "expected"),
    [
        (
            [f"UPDATE deposits SET key = 'LTC:pegout:None' WHERE transaction_id = {PENDING_ID}"],
            ("dropped", "failed"),
        ),
        ([*CREDITED_PEG_OUT_STATEMENTS, SIXTH_CONFIRMATION_STATEMENT], ("final", "failed")),
        (CREDITED_PEG_OUT_STATEMENTS, ("pending", "pending")),
    ],
    ids=[
        "entry without an output",
        "output of a credited peg-out",
        "later deposit of equal amount",
    ],
)
def test_pending_duplicate_of_a_peg_out_is_failed(upgrade_and_query, statements, expected):
    query = (
        "SELECT state, status FROM deposits JOIN transactions ON transactions.id = transaction_id "
        "WHERE asset_code = 'LTC'"
    )

    assert upgrade_and_query(query, statements) == [expected]
