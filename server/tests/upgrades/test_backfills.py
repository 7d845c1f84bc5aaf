import pytest
from sqlalchemy import NullPool, create_engine, text
from sqlmodel import select

from canji.back_office.staff.models import StaffMember
from canji.coins.deposits.models import DepositAddress
from canji.money.ledger.models import LedgerEntry
from tests.support.environment import START_TIME, migrate_url

# The dumps' requests have this key prefix, followed by their sequence number.
KEY_PREFIX = "00000000-0000-4000-8000-0000000000"


def test_transactions_get_the_key_of_their_request_or_else_their_id(customer):
    request_keys = [
        (transaction["type"], transaction["idempotencyKey"].removeprefix(KEY_PREFIX))
        for transaction in reversed(customer.list_transactions(limit=100))
        if transaction["idempotencyKey"] != transaction["id"]
    ]

    assert request_keys == [
        ("swap", "01"),
        ("sell", "02"),
        ("withdraw", "02"),
        ("send", "03"),
        ("bill", "04"),
        ("invest", "05"),
        ("loan_repay", "07"),
        ("send", "08"),
        ("withdraw", "09"),
        ("send", "10"),
        ("bill", "11"),
    ]


@pytest.mark.parametrize("release", ["1.0.0"])
def test_deposit_addresses_get_the_native_asset_of_their_network(environment):
    query = select(DepositAddress.network, DepositAddress.asset_code).order_by(DepositAddress.id)

    with environment.dependencies.begin_read() as uow:
        rows = uow.session.exec(query).all()

    assert rows == [("bitcoin", "BTC"), ("ethereum", "ETH"), ("litecoin", "LTC")]


@pytest.mark.parametrize("release", ["1.0.0"])
@pytest.mark.parametrize(
    ("legal_name", "expected_words"),
    [
        ("Olúwadámilọ́lá Adébáyọ̀-Okonkwo", {"oluwadamilola", "adebayo", "okonkwo"}),
        ("Sa’adu Ɗanjuma", {"saadu", "danjuma"}),
    ],
)
def test_stored_legal_names_are_indexed(released_database_url, legal_name, expected_words):
    engine = create_engine(released_database_url, poolclass=NullPool)
    with engine.begin() as connection:
        connection.execute(text("UPDATE users SET legal_name = :name"), {"name": legal_name})

    migrate_url(released_database_url)

    with engine.connect() as connection:
        assert set(connection.scalars(text("SELECT word FROM legal_name_words"))) == expected_words


@pytest.mark.parametrize("release", ["1.1.0"])
def test_only_chain_settlement_entries_get_the_network_of_their_asset(environment):
    with environment.dependencies.begin_read() as uow:
        entries = uow.session.exec(select(LedgerEntry).where(LedgerEntry.created_at < START_TIME))
        keys = {(entry.account, entry.asset_code, entry.network) for entry in entries}

    assert {key for key in keys if key[0] == "chain_settlement" or key[2]} == {
        ("chain_settlement", "BTC", "bitcoin"),
        ("chain_settlement", "ETH", "ethereum"),
        ("chain_settlement", "USDT", "ethereum"),
    }


def test_existing_staff_become_admins(environment):
    with environment.dependencies.begin_read() as uow:
        assert set(uow.session.exec(select(StaffMember.role))) == {"admin"}
