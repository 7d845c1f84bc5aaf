import pytest

from tests.support.customer import Customer
from tests.support.dumps import load_postgres_dump, load_sqlite_dump
from tests.support.environment import migrate_url
from tests.support.postgres import create_temporary_database

# The customer of the dumps, with the token that their phone stored.
RELEASED_LOGIN = {
    "userId": "01a2f000-0001-7000-8000-91b72265b1f5",
    "email": "ada@example.com",
    "phone": "+2348031234567",
    "pin": "2580",
    "accessToken": (
        "eyJhbGciOiJIUzI1NiIsInR5cCI6IkpXVCJ9.eyJzdWIiOiIwMWEyZjAwMC0wMDAxLTcwMDAtODAwMC05MWI3MjI2"
        "NWIxZjUiLCJzaWQiOiIwMWEyZjAwMC0wMDAyLTcwMDAtODAwMC1jZDYxZDhmMTZhZGYifQ.fEPvQAxZAFncN6Gt_P"
        "elcrqEGuP4ZLq9GEnHKTlb6zY"
    ),
}


@pytest.fixture
def released_database_url(pytestconfig, tmp_path):
    """A database as release 1.0.0 left it, 10 minutes before START_TIME."""
    if server_url := pytestconfig.getoption("--postgres-url"):
        with create_temporary_database(server_url) as url:
            load_postgres_dump(url)
            yield url
    else:
        path = tmp_path / "released.sqlite3"
        load_sqlite_dump(path)
        yield f"sqlite:///{path}"


@pytest.fixture
def database_url(released_database_url):
    migrate_url(released_database_url)
    return released_database_url


@pytest.fixture
def customer(client):
    return Customer(client, RELEASED_LOGIN)
