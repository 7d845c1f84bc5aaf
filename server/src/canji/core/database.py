import sqlite3
import threading
from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import AbstractContextManager, contextmanager, nullcontext

from sqlalchemy import Engine, QueuePool, event, make_url
from sqlmodel import Session, create_engine

IN_MEMORY_URL = "sqlite://"
POOL_SIZE = 8
SQLITE_BUSY_TIMEOUT_SECONDS = 30
UNLIMITED_OVERFLOW = -1


class Database:
    """Opens sessions. A thread holds one at a time: an in-memory database has one connection."""

    def __init__(self, url: str) -> None:
        self.is_sqlite = make_url(url).get_backend_name() == "sqlite"
        self.engine = _create_sqlite_engine(url) if self.is_sqlite else _create_server_engine(url)
        # SQLite's busy handler polls, so writers in one process queue on a lock instead.
        self._writer_lock: AbstractContextManager[object] = (
            threading.Lock() if self.is_sqlite else nullcontext()
        )
        # For async callers. A queued call holds neither a thread nor a connection.
        self.read_executor = ThreadPoolExecutor(POOL_SIZE, "database-reader")
        self.write_executor = ThreadPoolExecutor(
            1 if self.is_sqlite else POOL_SIZE, "database-writer"
        )

    @contextmanager
    def open_read_session(self) -> Iterator[Session]:
        """Yield a session that never commits."""
        with Session(self.engine, autoflush=False) as session:
            yield session

    @contextmanager
    def open_snapshot_session(self) -> Iterator[Session]:
        """Yield a read session whose queries all see the same committed state."""
        with self.open_read_session() as session:
            if self.is_sqlite:
                session.connection().exec_driver_sql("BEGIN")
            else:
                session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
            yield session

    @contextmanager
    def open_write_session(self) -> Iterator[Session]:
        """Yield a session that commits on exit and rolls back on an exception."""
        with self._writer_lock, Session(self.engine, expire_on_commit=False) as session:
            if self.is_sqlite:
                session.connection().exec_driver_sql("BEGIN IMMEDIATE")
            yield session
            session.commit()

    def close_connections(self) -> None:
        self.engine.dispose()

    def close(self) -> None:
        self.read_executor.shutdown()
        self.write_executor.shutdown()
        self.close_connections()


def _create_server_engine(url: str) -> Engine:
    return create_engine(url, pool_size=POOL_SIZE, max_overflow=0, hide_parameters=True)


def _create_sqlite_engine(url: str) -> Engine:
    engine = create_engine(
        url,
        poolclass=QueuePool,
        pool_size=1 if url == IN_MEMORY_URL else POOL_SIZE,
        # The event loop reads SQLite itself, so it must not have to wait for a connection.
        max_overflow=0 if url == IN_MEMORY_URL else UNLIMITED_OVERFLOW,
        # A commit empties the page cache of every other connection.
        pool_use_lifo=True,
        hide_parameters=True,
        connect_args={"check_same_thread": False, "timeout": SQLITE_BUSY_TIMEOUT_SECONDS},
    )
    event.listen(engine, "connect", _configure_sqlite_connection)
    return engine


def _configure_sqlite_connection(connection: sqlite3.Connection, _record: object) -> None:
    connection.execute("PRAGMA journal_mode=WAL")
    connection.execute("PRAGMA synchronous=FULL")
    connection.execute("PRAGMA foreign_keys=ON")
