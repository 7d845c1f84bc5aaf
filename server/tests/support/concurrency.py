from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Barrier, Event
from unittest.mock import patch

from sqlalchemy import event

from canji.dependencies import Dependencies


@contextmanager
def watch_lock_requests(database):
    """Yield an Event that is set when a transaction is about to wait for a user's lock."""
    is_requested = Event()
    watch_requests = _watch_write_transactions if database.is_sqlite else _watch_row_locks
    with watch_requests(database, is_requested):
        yield is_requested


def _watch_write_transactions(_database, is_requested):
    """On SQLite, a write transaction is the lock."""
    begin_write = Dependencies.begin_write

    def signal_then_begin_write(dependencies):
        is_requested.set()
        return begin_write(dependencies)

    return patch.object(Dependencies, "begin_write", signal_then_begin_write)


@contextmanager
def _watch_row_locks(database, is_requested):
    def signal_row_lock(statement, **_arguments):
        if "FOR NO KEY UPDATE" in statement:
            is_requested.set()

    event.listen(database.engine, "before_cursor_execute", signal_row_lock, named=True)
    try:
        yield
    finally:
        event.remove(database.engine, "before_cursor_execute", signal_row_lock)


def run_in_parallel(functions):
    """Start functions together, each on its own thread, and return their results in order."""
    barrier = Barrier(len(functions))

    def call_after_barrier(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(call_after_barrier, functions))
