import pytest
from alembic import command
from alembic.config import Config

from dev import customers
from dev.schema import SERVER_DIRECTORY, migrate_database
from tests.support.identity import request_verification

REVISION_BEFORE_NAME_INDEX = "0007"


@pytest.fixture(autouse=True)
def create_named_customers(environment):
    for email, legal_name in [
        ("first@example.com", "Olúwadámilọ́lá Adébáyọ̀-Okonkwo"),
        ("second@example.com", "Sa’adu Ɗanjuma Okonkwo"),
    ]:
        customers.create_customer(environment, kyc_tier=1, email=email, legal_name=legal_name)


@pytest.mark.parametrize(
    ("search", "expected_emails"),
    [
        ("oluwadamilola", ["first@example.com"]),
        ("OKONKWO, Olúwadámilọ́lá", ["first@example.com"]),
        ("danjuma sa'adu", ["second@example.com"]),
        ("okonkwo", ["second@example.com", "first@example.com"]),
        ("oluwadamilola danjuma", []),
    ],
)
def test_search_matches_every_word_of_legal_name(staff, search, expected_emails):
    assert staff.list_row_titles("/customers", search=search) == expected_emails


def test_search_finds_newly_verified_customer(staff, create_customer):
    customer = create_customer()

    request_verification(customer, legalName="Ngozi Eze")

    assert staff.list_row_titles("/customers", search="eze") == [customer.email]


@pytest.mark.parametrize(
    ("search", "expected_email"),
    [("adebayo", "first@example.com"), ("saadu danjuma", "second@example.com")],
)
def test_migration_indexes_existing_names(environment, staff, search, expected_email):
    database = environment.dependencies.database
    config = Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database": database})
    command.downgrade(config, REVISION_BEFORE_NAME_INDEX)

    migrate_database(database)

    assert staff.list_row_titles("/customers", search=search) == [expected_email]
