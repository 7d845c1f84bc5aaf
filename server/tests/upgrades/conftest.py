import pytest

from canji.accounts.users.service import find_customer_by_phone
from dev.customers import create_access_token
from tests.support.customer import Customer
from tests.support.dumps import RELEASES, load_postgres_dump, load_sqlite_dump
from tests.support.environment import migrate_url
from tests.support.postgres import create_temporary_database

# This is the customer of the dumps, with the token that their phone stored.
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


@pytest.fixture(params=RELEASES)
def release(request):
    return request.param


@pytest.fixture
def released_database_url(pytestconfig, tmp_path, release):
    """A database as release left it, about 10 minutes before START_TIME."""
    if server_url := pytestconfig.getoption("--postgres-url"):
        with create_temporary_database(server_url) as url:
            load_postgres_dump(url, release)
            yield url
    else:
        path = tmp_path / "released.sqlite3"
        load_sqlite_dump(path, release)
        yield f"sqlite:///{path}"


@pytest.fixture
def database_url(released_database_url):
    migrate_url(released_database_url)
    return released_database_url


@pytest.fixture
def customer(client):
    return Customer(client, RELEASED_LOGIN)


@pytest.fixture
def second_customer(client, environment):
    """The customer whom the 1.1.0 dump adds."""
    with environment.dependencies.begin_read() as uow:
        user = find_customer_by_phone(uow, "+2348037654321")
    login = {"userId": str(user.id), "email": user.email, "phone": user.phone, "pin": "2580"}
    return Customer(client, {**login, "accessToken": create_access_token(environment, user.id)})
