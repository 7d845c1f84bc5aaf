"""Connections, sessions and their timeouts. Features open transactions through Dependencies."""

import sqlite3
from collections.abc import Iterator, Mapping
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager, nullcontext

import psycopg
from sqlalchemy import Engine, event, exc, make_url
from sqlalchemy.engine.interfaces import IsolationLevel
from sqlmodel import Session, create_engine

from canji.core.errors import DatabaseBusyError
from canji.core.sqlite import WriterLock, create_sqlite_engine
from canji.core.storage_monitor import StorageMonitor

IN_MEMORY_URL = "sqlite://"

# These are the threads of async callers. More would only compete for the GIL.
BOUNDED_READER_THREAD_COUNT = 2
READER_THREAD_COUNT = 4
WRITER_THREAD_COUNT = 4

# Each kind of session has its own pool on PostgreSQL, so that no kind can starve another.
READ_POOL_SIZE = 8
WRITE_POOL_SIZE = 8
SNAPSHOT_POOL_SIZE = 4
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


class Database:
    """Opens sessions. A thread holds one at a time: an in-memory database has one connection.

    Each session raises DatabaseBusyError after a timeout.
    """

    def __init__(self, url: str) -> None:
        self.is_sqlite = make_url(url).get_backend_name() == "sqlite"
        if self.is_sqlite:
            self.engine = self.read_engine = self.snapshot_engine = create_sqlite_engine(url)
        else:
            self.engine = _create_server_engine(
                url, "READ COMMITTED", WRITE_POOL_SIZE, WRITE_TIMEOUTS
            )
            self.read_engine = _create_server_engine(
                url, "AUTOCOMMIT", READ_POOL_SIZE, READ_PARAMETERS
            )
            self.snapshot_engine = _create_server_engine(
                url, "REPEATABLE READ", SNAPSHOT_POOL_SIZE, SNAPSHOT_PARAMETERS
            )
        self.storage_monitor = StorageMonitor(self.engine)
        self._acquire_writer_lock = WriterLock(url).acquire if self.is_sqlite else nullcontext
        # A queued call holds neither a thread nor a connection.
        self.read_executor = ThreadPoolExecutor(READER_THREAD_COUNT, "database-reader")
        self.write_executor = ThreadPoolExecutor(
            1 if self.is_sqlite else WRITER_THREAD_COUNT, "database-writer"
        )
        self.bounded_read_executor = ThreadPoolExecutor(
            BOUNDED_READER_THREAD_COUNT, "database-bounded-reader"
        )

    @contextmanager
    def open_read_session(self) -> Iterator[Session]:
        """Yield a session in which each query sees the latest committed state."""
        with _translate_timeouts(), Session(self.read_engine, autoflush=False) as session:
            yield session

    @contextmanager
    def open_snapshot_session(self) -> Iterator[Session]:
        """Yield a read session whose queries all see the same committed state."""
        with _translate_timeouts(), Session(self.snapshot_engine, autoflush=False) as session:
            if self.is_sqlite:
                session.connection().exec_driver_sql("BEGIN")
            yield session

    @contextmanager
    def open_write_session(self) -> Iterator[Session]:
        """Yield a session that commits on exit and rolls back on an exception."""
        with (
            _translate_timeouts(),
            self._acquire_writer_lock(),
            Session(self.engine, expire_on_commit=False) as session,
        ):
            if self.is_sqlite:
                session.connection().exec_driver_sql("BEGIN IMMEDIATE")
            yield session
            session.commit()

    def close_connections(self) -> None:
        for engine in {self.engine, self.read_engine, self.snapshot_engine}:
            engine.dispose()

    def close(self) -> None:
        self.bounded_read_executor.shutdown()
        self.read_executor.shutdown()
        self.write_executor.shutdown()
        self.close_connections()


def _create_server_engine(
    url: str, isolation_level: IsolationLevel, pool_size: int, parameters: Mapping[str, str]
) -> Engine:
    engine = create_engine(
        url,
        isolation_level=isolation_level,
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        # The ping replaces the connections that a restart of the server has closed.
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )

    @event.listens_for(engine, "connect")
    def set_parameters(connection: psycopg.Connection, _record: object) -> None:
        for name, value in parameters.items():
            connection.execute("SELECT set_config(%s, %s, false)", (name, value))
        connection.commit()

    return engine


@contextmanager
def _translate_timeouts() -> Iterator[None]:
    """A lost connection is not translated, because its commit can have succeeded."""
    try:
        yield
    except exc.TimeoutError as error:
        raise DatabaseBusyError("every pooled connection is in use") from error
    except exc.OperationalError as error:
        match error.orig:
            case (
                psycopg.errors.LockNotAvailable()
                | psycopg.errors.QueryCanceled()
                | sqlite3.OperationalError(sqlite_errorcode=sqlite3.SQLITE_BUSY)
            ):
                raise DatabaseBusyError(str(error.orig)) from error
        raise
