from contextlib import closing
from unittest.mock import Mock

import pytest

from canji.production import worker_database
from canji.production.worker_database import WorkerDatabase


@pytest.mark.parametrize(("write_seconds", "expected_seconds"), [(0.02, 0.02), (3, 0.25)])
def test_job_pauses_without_the_writer_lock(tmp_path, monkeypatch, write_seconds, expected_seconds):
    pauses = []

    def write_during_pause(seconds):
        with super(WorkerDatabase, database).open_write_session():
            pauses.append(seconds)

    clock = Mock(monotonic=Mock(side_effect=[0, write_seconds]), sleep=write_during_pause)
    monkeypatch.setattr(worker_database, "time", clock)

    database = WorkerDatabase(f"sqlite:///{tmp_path / 'canji.sqlite3'}")
    with closing(database), database.open_write_session():
        pass

    assert pauses == [expected_seconds]
