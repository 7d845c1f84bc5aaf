"""The connection pools of a PostgreSQL database."""

from collections.abc import Mapping
from contextlib import closing
from dataclasses import dataclass

from sqlalchemy import Engine, event
from sqlalchemy.engine.interfaces import DBAPIConnection, IsolationLevel
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlmodel import create_engine

POOL_TIMEOUT_SECONDS = 10
CONNECT_TIMEOUT_SECONDS = 5

READ_PARAMETERS = {"default_transaction_read_only": "on", "statement_timeout": "10s"}
WRITE_TIMEOUTS = {
    "lock_timeout": "2s",
    "statement_timeout": "10s",
    # This timeout releases the locks of a process that stopped inside a transaction.
    "idle_in_transaction_session_timeout": "30s",
}
# The ledger check and exports can take minutes, so a snapshot has no timeout.
SNAPSHOT_PARAMETERS = {"default_transaction_read_only": "on"}


@dataclass(frozen=True)
class PoolSettings:
    isolation_level: IsolationLevel
    size: int
    # parameters are set on each new connection.
    parameters: Mapping[str, str]


# Each kind of session has its own pool, so that no kind can starve another.
WRITE_POOL = PoolSettings("READ COMMITTED", size=8, parameters=WRITE_TIMEOUTS)
READ_POOL = PoolSettings("AUTOCOMMIT", size=8, parameters=READ_PARAMETERS)
BOUNDED_READ_POOL = PoolSettings("AUTOCOMMIT", size=4, parameters=READ_PARAMETERS)
SNAPSHOT_POOL = PoolSettings("REPEATABLE READ", size=4, parameters=SNAPSHOT_PARAMETERS)


def create_postgres_engine(url: str, pool: PoolSettings) -> Engine:
    # The ping replaces the connections that a restart of the server has closed.
    engine = create_engine(url, pool_pre_ping=True, **_build_engine_options(pool))
    _set_parameters_on_connect(engine, pool.parameters)
    return engine


def create_async_postgres_engine(url: str, pool: PoolSettings) -> AsyncEngine:
    """This pool has no ping, which would double a short read's round trips. Its caller retries."""
    engine = create_async_engine(url, **_build_engine_options(pool))
    _set_parameters_on_connect(engine.sync_engine, pool.parameters)
    return engine


def _build_engine_options(pool: PoolSettings) -> dict[str, object]:
    return {
        "isolation_level": pool.isolation_level,
        "skip_autocommit_rollback": True,
        "pool_size": pool.size,
        "max_overflow": 0,
        "pool_timeout": POOL_TIMEOUT_SECONDS,
        "hide_parameters": True,
        "connect_args": {"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    }


def _set_parameters_on_connect(engine: Engine, parameters: Mapping[str, str]) -> None:
    @event.listens_for(engine, "connect")
    def set_parameters(connection: DBAPIConnection, _record: object) -> None:
        with closing(connection.cursor()) as cursor:
            for name, value in parameters.items():
                cursor.execute("SELECT set_config(%s, %s, false)", (name, value))
        connection.commit()
