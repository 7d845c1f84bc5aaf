"""Connections, sessions and their timeouts. Features open transactions through Dependencies."""

import sqlite3
from collections.abc import Callable, Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager, nullcontext
from typing import TypeVar

import anyio
import psycopg
from anyio.from_thread import start_blocking_portal
from sqlalchemy import exc, make_url
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel import Session
from sqlmodel.ext.asyncio.session import AsyncSession

from canji.core.errors import DatabaseBusyError
from canji.core.postgres import (
    BOUNDED_READ_POOL,
    READ_POOL,
    SNAPSHOT_POOL,
    WRITE_POOL,
    create_async_postgres_engine,
    create_postgres_engine,
)
from canji.core.sqlite import WriterLock, create_sqlite_engine
from canji.core.storage_monitor import StorageMonitor

IN_MEMORY_URL = "sqlite://"

# These are the threads of async callers. More would only compete for the GIL.
READER_THREAD_COUNT = 4
WRITER_THREAD_COUNT = 4

ResultT = TypeVar("ResultT")


class Database:
    """Opens sessions. A thread holds one at a time: an in-memory database has one connection.

    Each session raises DatabaseBusyError after a timeout.
    """

    def __init__(self, url: str) -> None:
        self.is_sqlite = make_url(url).get_backend_name() == "sqlite"
        self._async_engine: AsyncEngine | None = None
        if self.is_sqlite:
            self.engine = self.read_engine = self.snapshot_engine = create_sqlite_engine(url)
        else:
            self.engine = create_postgres_engine(url, WRITE_POOL)
            self.read_engine = create_postgres_engine(url, READ_POOL)
            self.snapshot_engine = create_postgres_engine(url, SNAPSHOT_POOL)
            self._async_engine = create_async_postgres_engine(url, BOUNDED_READ_POOL)
        self.storage_monitor = StorageMonitor(self.engine)
        self._acquire_writer_lock = WriterLock(url).acquire if self.is_sqlite else nullcontext
        # A queued call holds neither a thread nor a connection.
        self.read_executor = ThreadPoolExecutor(READER_THREAD_COUNT, "database-reader")
        self.write_executor = ThreadPoolExecutor(
            1 if self.is_sqlite else WRITER_THREAD_COUNT, "database-writer"
        )
        # The async pool alone would let a new caller overtake those that wait, until they time out.
        self._async_semaphore = anyio.Semaphore(BOUNDED_READ_POOL.size, fast_acquire=True)

    async def read_on_event_loop(self, function: Callable[[Session], ResultT]) -> ResultT:
        """Call function with a read session, without a thread. It must block only on its queries.

        On PostgreSQL the loop runs other tasks during each query. A SQLite reader waits for no
        writer and no network.
        """
        if self._async_engine is None:
            with self.open_read_session() as session:
                return function(session)
        with _translate_timeouts():
            async with self._async_semaphore:
                async_session = AsyncSession(self._async_engine, autoflush=False)
                return await async_session.run_sync(
                    lambda _: _read_with_reconnection(async_session.sync_session, function)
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
        if self._async_engine is not None:
            with start_blocking_portal() as portal:
                portal.call(self._async_engine.dispose)

    def close(self) -> None:
        self.read_executor.shutdown()
        self.write_executor.shutdown()
        self.close_connections()


def _read_with_reconnection(session: Session, function: Callable[[Session], ResultT]) -> ResultT:
    """Call function a second time if the server has closed the pooled connections."""
    try:
        with session:
            return function(session)
    except exc.DBAPIError as error:
        if not error.connection_invalidated:
            raise
    with session:
        return function(session)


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
