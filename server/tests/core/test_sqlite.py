import sqlite3
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing

import filelock
import pytest
from sqlalchemy import event

from canji.core import sqlite
from canji.core.database import Database
from canji.core.errors import DatabaseBusyError
from tests.integration.harness.processes import wait_until


@pytest.fixture
def path(tmp_path):
    return tmp_path / "canji.sqlite3"


def open_database(path):
    """Two of these share no lock in memory, like two processes."""
    return closing(Database(f"sqlite:///{path}"))


def can_write(database):
    try:
        with database.open_write_session():
            return True
    except DatabaseBusyError:
        return False


def has_waiting_writer(path):
    try:
        with filelock.FileLock(f"{path}-next-writer.lock", timeout=0):
            return False
    except filelock.Timeout:
        return True


def test_writer_excludes_other_processes_after_sqlite_releases_its_lock(path, monkeypatch):
    monkeypatch.setattr(sqlite, "BUSY_TIMEOUT_SECONDS", 0)
    results = []

    with open_database(path) as api, open_database(path) as worker:
        with api.open_write_session() as session:
            event.listen(session, "after_commit", lambda _: results.append(can_write(worker)))
        results.append(can_write(worker))

    assert results == [False, True]


def test_waiting_process_writes_before_the_next_write_of_a_busy_one(path):
    writer_names = []

    def record_write(database, name):
        with database.open_write_session():
            writer_names.append(name)

    with open_database(path) as api, open_database(path) as worker, ThreadPoolExecutor() as pool:
        with worker.open_write_session():
            pool.submit(record_write, api, "api")
            wait_until(lambda: has_waiting_writer(path), "the API to wait")
        record_write(worker, "worker")

    assert writer_names == ["api", "worker"]


def test_write_is_busy_while_another_program_holds_the_database(path, monkeypatch):
    monkeypatch.setattr(sqlite, "BUSY_TIMEOUT_SECONDS", 0)

    with open_database(path) as database, closing(sqlite3.connect(path)) as connection:
        assert can_write(database)
        connection.execute("BEGIN IMMEDIATE")

        assert not can_write(database)
