import gc
import shutil
from contextlib import ExitStack, closing
from pathlib import Path

import pytest
from fastapi.testclient import TestClient

from canji.core.database import IN_MEMORY_URL, Database
from canji.money.prices.jobs import refresh_prices
from dev.app import create_dev_app
from dev.treasury import add_capital_to_fakes
from tests.support.customer import Customer
from tests.support.environment import create_test_environment, migrate_url, record_test_capital
from tests.support.ledger import list_ledger_violations
from tests.support.postgres import create_temporary_database, read_all_rows, restore_rows
from tests.support.remittances import PayPalDriver
from tests.support.staff import create_signed_in_staff


def pytest_addoption(parser):
    parser.addoption("--postgres-url", help="run on this PostgreSQL server instead of SQLite")
    parser.addoption(
        "--example-factor", type=int, default=1, help="multiply the number of generated examples"
    )


def pytest_collection_finish():
    # A full collection would otherwise scan every imported module, for about a second each time.
    gc.freeze()


@pytest.fixture(scope="session")
def sqlite_template_path(tmp_path_factory):
    path = tmp_path_factory.mktemp("template") / "canji.sqlite3"
    migrate_url(f"sqlite:///{path}")
    record_test_capital(f"sqlite:///{path}")
    return path


@pytest.fixture(scope="session")
def postgres_database_url(pytestconfig):
    with create_temporary_database(pytestconfig.getoption("--postgres-url")) as url:
        migrate_url(url)
        record_test_capital(url)
        yield url


@pytest.fixture(scope="session")
def postgres_initial_rows(postgres_database_url):
    """The rows that the migrations and record_test_capital insert."""
    return read_all_rows(postgres_database_url)


@pytest.fixture(scope="session")
def shared_database_url(request, tmp_path_factory):
    """SQLite uses a file, because in-memory mode hides races."""
    if request.config.getoption("--postgres-url"):
        return request.getfixturevalue("postgres_database_url")
    return f"sqlite:///{tmp_path_factory.mktemp('database') / 'canji.sqlite3'}"


@pytest.fixture(scope="session")
def shared_database(shared_database_url):
    """Tests share one engine, because a new one compiles every statement again."""
    with closing(Database(shared_database_url)) as database:
        yield database


@pytest.fixture
def reset_database(request, shared_database, shared_database_url):
    """Call for the URL of a newly migrated database with ample inventory."""

    def restore_initial_state():
        if shared_database.is_sqlite:
            path = Path(shared_database.engine.url.database)
            for stale_path in path.parent.iterdir():
                stale_path.unlink()
            shutil.copy(request.getfixturevalue("sqlite_template_path"), path)
        else:
            restore_rows(shared_database.engine, request.getfixturevalue("postgres_initial_rows"))
        return shared_database_url

    return restore_initial_state


@pytest.fixture
def database_url(reset_database):
    return reset_database()


@pytest.fixture
def unchecked_environment(database_url, shared_database, shared_database_url):
    with ExitStack() as stack:
        if database_url == shared_database_url:
            database = shared_database
            stack.callback(database.close_connections)
        else:
            record_test_capital(database_url)
            database = stack.enter_context(closing(Database(database_url)))
        environment = create_test_environment(database_url, database)
        stack.callback(environment.store.close)
        add_capital_to_fakes(environment)
        refresh_prices(environment.dependencies)
        yield environment


@pytest.fixture
def environment(unchecked_environment):
    """The fakes on a frozen clock. Jobs run only on request; the ledger is checked afterwards."""
    yield unchecked_environment
    assert list_ledger_violations(unchecked_environment.dependencies.database) == []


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


@pytest.fixture
def customer(create_customer):
    """A tier 0 customer with an empty wallet. A module that needs funds overrides this."""
    return create_customer()


@pytest.fixture
def staff(client):
    return create_signed_in_staff(client)


@pytest.fixture
def paypal(client, environment):
    return PayPalDriver(client, environment)
