"""Counts SQLite's virtual machine instructions, which unlike timings are deterministic."""

import itertools

import pytest
from sqlalchemy import event

requires_sqlite = pytest.mark.skipif(
    "config.getoption('--postgres-url')", reason="tests behaviour particular to SQLite"
)


def count_instructions(database, action):
    """Return how many instructions the connections of database run during action."""
    counter = itertools.count()

    def increment_count():
        next(counter)

    def attach_counter(connection, *_arguments):
        connection.set_progress_handler(increment_count, 1)

    event.listen(database.engine, "checkout", attach_counter)
    action()
    event.remove(database.engine, "checkout", attach_counter)
    return next(counter)
