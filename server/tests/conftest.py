import shutil
from contextlib import closing

import pytest
from fastapi.testclient import TestClient

from canji.core.database import IN_MEMORY_URL
from canji.prices.jobs import refresh_prices
from canji.reconciliation.ledger_check import check_ledger
from dev.app import create_dev_app
from tests.support.customer import Customer
from tests.support.environment import create_test_environment, migrate_url
from tests.support.postgres import create_temporary_database, read_all_rows, restore_rows


def pytest_addoption(parser):
    parser.addoption("--postgres-url", help="run on this PostgreSQL server instead of SQLite")
    parser.addoption(
        "--example-factor", type=int, default=1, help="multiply the number of generated examples"
    )


@pytest.fixture(scope="session")
def sqlite_template_path(tmp_path_factory):
    path = tmp_path_factory.mktemp("template") / "canji.sqlite3"
    migrate_url(f"sqlite:///{path}")
    return path


@pytest.fixture(scope="session")
def postgres_database_url(pytestconfig):
    with create_temporary_database(pytestconfig.getoption("--postgres-url")) as url:
        migrate_url(url)
        yield url


@pytest.fixture(scope="session")
def postgres_initial_rows(postgres_database_url):
    """The rows that the migrations insert."""
    return read_all_rows(postgres_database_url)


@pytest.fixture
def reset_database(request, tmp_path):
    """Call for the URL of a newly migrated database.

    SQLite uses a file, because in-memory mode hides races.
    """
    if not request.config.getoption("--postgres-url"):
        template_path = request.getfixturevalue("sqlite_template_path")
        return lambda: f"sqlite:///{shutil.copy(template_path, tmp_path)}"

    url = request.getfixturevalue("postgres_database_url")
    initial_rows = request.getfixturevalue("postgres_initial_rows")

    def reset_postgres_database():
        restore_rows(url, initial_rows)
        return url

    return reset_postgres_database


@pytest.fixture
def database_url(reset_database):
    return reset_database()


@pytest.fixture
def unchecked_environment(database_url):
    with closing(create_test_environment(database_url)) as environment:
        refresh_prices(environment.dependencies)
        yield environment


@pytest.fixture
def environment(unchecked_environment):
    """The fakes on a frozen clock. Jobs run only on request; the ledger is checked afterwards."""
    yield unchecked_environment
    assert check_ledger(unchecked_environment.dependencies.database) == []


@pytest.fixture(scope="session")
def shared_app():
    """Building the routes is slow, so tests share one app and replace its state."""
    with closing(create_test_environment(IN_MEMORY_URL)) as environment:
        yield create_dev_app(environment)


@pytest.fixture
def client(shared_app, environment):
    shared_app.state.environment = environment
    shared_app.state.dependencies = environment.dependencies
    with TestClient(shared_app) as client:
        yield client


@pytest.fixture
def create_customer(client):
    """Call as create_customer(kyc_tier=1, NGN="5000", BTC="0.01")."""

    def create_with_balances(kyc_tier=0, **balances):
        response = client.post("/dev/users", json={"kycTier": kyc_tier, "balances": balances})
        return Customer(client, response.raise_for_status().json())

    return create_with_balances
