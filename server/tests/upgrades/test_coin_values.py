from decimal import Decimal

import pytest
from sqlalchemy import NullPool, create_engine, text

from tests.support.environment import migrate_url

pytestmark = pytest.mark.parametrize("release", ["1.1.0"])


def query_after_upgrade(database_url, *, update, query):
    engine = create_engine(database_url, poolclass=NullPool)
    with engine.begin() as connection:
        connection.execute(text(update))
    migrate_url(database_url)
    with engine.connect() as connection:
        return connection.scalars(text(query)).all()


def test_stored_sends_are_valued_at_the_price_of_their_time(released_database_url):
    values = query_after_upgrade(
        released_database_url,
        update="UPDATE prices SET value = '9000' WHERE code = 'ETH'",
        query="SELECT send_value_usd FROM transactions WHERE send_value_usd IS NOT NULL",
    )

    assert sorted(map(Decimal, values)) == [Decimal("96.4"), 100, 1710]


def test_stored_deposits_under_100_naira_become_dust(released_database_url):
    amounts = query_after_upgrade(
        released_database_url,
        update="UPDATE transactions SET amount = '0.00000001' WHERE asset_code = 'LTC'",
        query="SELECT DISTINCT amount FROM transactions WHERE is_dust",
    )

    assert amounts == ["0.00000001"]
