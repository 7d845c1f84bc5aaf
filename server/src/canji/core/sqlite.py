import sqlite3
import threading
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager

import filelock
from sqlalchemy import Engine, QueuePool, event, make_url
from sqlmodel import create_engine

from canji.core.errors import DatabaseBusyError

POOL_SIZE = 8
UNLIMITED_OVERFLOW = -1
BUSY_TIMEOUT_SECONDS = 30
LOCK_POLL_INTERVAL_SECONDS = 0.001


class WriterLock:
    """Admits one writer of a database at a time, across threads and processes.

    SQLite releases its own lock before the checkpoint that follows a commit. Up to version 3.51.2,
    a commit during another connection's checkpoint can corrupt the file:
    https://sqlite.org/wal.html#walresetbug
    """

    def __init__(self, url: str) -> None:
        self._path = make_url(url).database
        # A file lock polls, so the threads of one process queue here instead.
        self._thread_lock = threading.Lock()
        self._writer_file_lock = _create_file_lock(f"{self._path}-writer.lock")
        self._next_writer_file_lock = _create_file_lock(f"{self._path}-next-writer.lock")

    @contextmanager
    def acquire(self) -> Iterator[None]:
        """Raises DatabaseBusyError."""
        with ExitStack() as stack:
            if not self._thread_lock.acquire(timeout=BUSY_TIMEOUT_SECONDS):
                raise DatabaseBusyError("another thread holds the writer lock")
            stack.callback(self._thread_lock.release)
            if self._path:
                self._acquire_file_lock()
                stack.callback(self._writer_file_lock.release)
            yield

    def _acquire_file_lock(self) -> None:
        try:
            # Without this outer lock, a process that writes in a loop starves one that polls.
            with self._next_writer_file_lock:
                self._writer_file_lock.acquire()
        except filelock.Timeout as error:
            raise DatabaseBusyError("another process holds the writer lock") from error


def create_sqlite_engine(url: str) -> Engine:
    is_in_memory = not make_url(url).database
    engine = create_engine(
        url,
        poolclass=QueuePool,
        pool_size=1 if is_in_memory else POOL_SIZE,
        # The event loop reads SQLite itself, so it must not have to wait for a connection.
        max_overflow=0 if is_in_memory else UNLIMITED_OVERFLOW,
        # A commit empties the page cache of every other connection.
        pool_use_lifo=True,
        hide_parameters=True,
        connect_args={"check_same_thread": False, "timeout": BUSY_TIMEOUT_SECONDS},
    )
    event.listen(engine, "connect", _configure_connection)
    return engine


def _configure_connection(connection: sqlite3.Connection, _record: object) -> None:
    connection.execute("PRAGMA journal_mode=WAL")
    connection.execute("PRAGMA synchronous=FULL")
    connection.execute("PRAGMA foreign_keys=ON")


def _create_file_lock(path: str) -> filelock.BaseFileLock:
    return filelock.FileLock(
        path, timeout=BUSY_TIMEOUT_SECONDS, poll_interval=LOCK_POLL_INTERVAL_SECONDS
    )
