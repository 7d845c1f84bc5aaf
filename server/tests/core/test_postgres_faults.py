import asyncio
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack, contextmanager
from functools import partial
from uuid import uuid4

import pytest
from alembic.runtime.migration import MigrationContext
from sqlalchemy import NullPool, create_engine, exc
from sqlmodel import delete, func, select, text

from canji.accounts.users.models import User
from canji.core import user_limiter
from canji.core.errors import DatabaseBusyError
from canji.core.postgres import READ_PARAMETERS, READ_POOL, WRITE_POOL, WRITE_TIMEOUTS
from canji.money.prices.models import Price
from dev.schema import migrate_database
from tests.integration.harness.processes import wait_until
from tests.support.automation import BITCOIN_BUY, create_schedule, set_lagos_time
from tests.support.trades import create_confirm_path, execute_swap, request_quote

pytestmark = pytest.mark.skipif(
    "not config.getoption('--postgres-url')", reason="tests behaviour particular to PostgreSQL"
)

BUSY_ERROR = {
    "code": "provider_unavailable",
    "message": "the database is busy; repeat the request",
    "details": {"reason": "database_busy", "retryAfterSeconds": 2},
}
OTHER_CONNECTIONS = (
    "pg_stat_activity WHERE datname = current_database() AND pid != pg_backend_pid()"
)


@pytest.fixture
def customer(create_customer):
    return create_customer(BTC="1", NGN="50000")


@pytest.fixture
def operator_engine(database_url):
    return create_engine(database_url, poolclass=NullPool)


@pytest.fixture
def set_parameter(environment, monkeypatch):
    def reconnect_with_value(parameters, name, value):
        monkeypatch.setitem(parameters, name, value)
        environment.dependencies.database.close_connections()

    return reconnect_with_value


@pytest.fixture(params=["run_read", "run_bounded_read"])
def run_any_read(request, environment):
    return getattr(environment.dependencies, request.param)


@contextmanager
def hold_user_lock(engine, customer):
    with engine.begin() as connection:
        connection.execute(select(User.id).where(User.id == customer.id).with_for_update())
        yield


def count_blocked_connections(engine):
    query = text(f"SELECT count(*) FROM {OTHER_CONNECTIONS} AND wait_event_type = 'Lock'")
    with engine.connect() as connection:
        return connection.scalar(query)


def terminate_other_connections(engine):
    query = text(f"SELECT pg_terminate_backend(pid, 60000) FROM {OTHER_CONNECTIONS}")
    with engine.connect() as connection:
        connection.execute(query)


def count_users(uow):
    return uow.session.exec(select(func.count()).select_from(User)).one()


def read_timeouts(connection):
    return [connection.scalar(text(f"SHOW {name}")) for name in WRITE_TIMEOUTS]


def change_base_currency(customer):
    return customer.request("PATCH", "/v1/me", json={"baseCurrency": "USD"})


@pytest.mark.parametrize(
    "prepare_request",
    [
        lambda customer: partial(customer.post_payment, create_confirm_path(customer)),
        lambda customer: partial(change_base_currency, customer),
    ],
    ids=["async route", "sync route"],
)
def test_locked_user_does_not_block_another(
    operator_engine, set_parameter, customer, create_customer, prepare_request, monkeypatch
):
    other_customer = create_customer(BTC="1")
    requests = [prepare_request(customer) for _ in range(8)]
    set_parameter(WRITE_TIMEOUTS, "lock_timeout", "60s")
    set_parameter(WRITE_TIMEOUTS, "statement_timeout", "60s")
    monkeypatch.setattr(user_limiter, "MAX_WRITE_WAIT_SECONDS", 60)

    with ThreadPoolExecutor(8) as executor, hold_user_lock(operator_engine, customer):
        futures = [executor.submit(send_request) for send_request in requests]
        wait_until(lambda: count_blocked_connections(operator_engine) >= 2, "blocked requests")

        assert execute_swap(other_customer).status_code == 200
        assert customer.get_available("BTC") == "1.00000000"
        assert count_blocked_connections(operator_engine) == 2

    assert [future.result().status_code for future in futures] == [200] * 8


def test_locked_user_can_repeat_a_payment_with_its_key(operator_engine, set_parameter, customer):
    set_parameter(WRITE_TIMEOUTS, "lock_timeout", "1ms")
    confirm = partial(customer.post_payment, create_confirm_path(customer), idempotency_key=uuid4())

    with hold_user_lock(operator_engine, customer):
        response = confirm()

    assert (response.status_code, response.json()) == (503, BUSY_ERROR)
    assert confirm().status_code == 200
    assert customer.get_available("BTC") == "0.99000000"


@pytest.mark.parametrize(
    "send_request", [partial(request_quote, fromAmount="0.01"), change_base_currency]
)
def test_request_times_out_in_its_users_queue(customer, send_request, monkeypatch):
    monkeypatch.setattr(user_limiter, "MAX_WRITES_PER_USER", 0)
    monkeypatch.setattr(user_limiter, "MAX_WRITE_WAIT_SECONDS", 0)

    assert send_request(customer).json()["code"] == "rate_limited"


def test_job_pays_a_locked_user_on_its_next_run(
    environment, operator_engine, set_parameter, customer
):
    create_schedule(customer, BITCOIN_BUY)
    set_parameter(WRITE_TIMEOUTS, "lock_timeout", "1ms")
    with hold_user_lock(operator_engine, customer):
        set_lagos_time(environment, "2027-01-09 09:00")
        environment.run_due_jobs()
    assert customer.list_transactions(type="buy") == []

    set_lagos_time(environment, "2027-01-09 09:10")
    environment.run_due_jobs()

    assert len(customer.list_transactions(type="buy")) == 1


@pytest.mark.parametrize(
    ("engine_name", "pool"), [("engine", WRITE_POOL), ("read_engine", READ_POOL)]
)
def test_portfolio_loads_while_another_pool_is_exhausted(environment, customer, engine_name, pool):
    engine = getattr(environment.dependencies.database, engine_name)
    with ExitStack() as stack:
        for _ in range(pool.size):
            stack.enter_context(engine.connect())

        assert customer.get("/v1/portfolio").status_code == 200


def test_first_requests_succeed_after_the_server_closes_every_connection(operator_engine, customer):
    terminate_other_connections(operator_engine)

    assert execute_swap(customer).status_code == 200


async def test_read_succeeds_after_the_server_closes_a_full_pool(operator_engine, run_any_read):
    await asyncio.gather(*(run_any_read(count_users) for _ in range(8)))

    terminate_other_connections(operator_engine)

    assert await run_any_read(count_users) == 0


async def test_slow_read_is_cancelled(run_any_read, set_parameter):
    set_parameter(READ_PARAMETERS, "statement_timeout", "100ms")

    with pytest.raises(DatabaseBusyError):
        await run_any_read(lambda uow: uow.session.exec(text("SELECT pg_sleep(60)")))


async def test_read_cannot_write(run_any_read):
    with pytest.raises(exc.InternalError, match="read-only"):
        await run_any_read(lambda uow: uow.session.exec(delete(Price)))


async def test_waiting_bounded_read_does_not_block_the_event_loop(environment, operator_engine):
    run_bounded_read = environment.dependencies.run_bounded_read
    with operator_engine.begin() as connection:
        connection.execute(text("LOCK TABLE users"))
        task = asyncio.create_task(run_bounded_read(count_users))
        await asyncio.to_thread(
            wait_until, lambda: count_blocked_connections(operator_engine), "a blocked read"
        )

    assert await task == 0


async def test_new_bounded_read_does_not_overtake_waiting_ones(environment):
    client_indexes = []

    def record_client(client_index, uow):
        count_users(uow)
        client_indexes.append(client_index)

    async def read_repeatedly(client_index):
        for _ in range(10):
            await environment.dependencies.run_bounded_read(partial(record_client, client_index))

    await asyncio.gather(*map(read_repeatedly, range(10)))

    assert 9 in client_indexes[:12]


def test_snapshot_has_no_timeouts(environment):
    with environment.dependencies.begin_snapshot() as uow:
        assert read_timeouts(uow.session) == ["0", "0", "0"]


def test_migration_suspends_the_write_timeouts(environment, monkeypatch):
    timeouts = []
    monkeypatch.setattr(
        MigrationContext,
        "run_migrations",
        lambda context: timeouts.append(read_timeouts(context.connection)),
    )

    migrate_database(environment.dependencies.database)
    with environment.dependencies.begin_write() as uow:
        timeouts.append(read_timeouts(uow.session))

    assert timeouts == [["0", "0", "0"], ["2s", "10s", "30s"]]
