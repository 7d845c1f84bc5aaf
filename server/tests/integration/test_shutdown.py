import signal

import pytest

from tests.integration.harness.deployment import run_deployment

pytestmark = pytest.mark.integration


def test_entries_stop_cleanly_on_sigterm(tmp_path):
    with run_deployment(tmp_path, "sqlite:///" + str(tmp_path / "canji.sqlite3")) as deployment:
        deployment.clients[0].get("/health").raise_for_status()
        processes = [deployment.beat, *deployment.workers, *deployment.apis]
        exit_codes = [process.terminate() for process in processes]

    # Uvicorn raises the signal again once it has shut down.
    assert exit_codes == [0, 0, -signal.SIGTERM]
    assert [process.name for process in processes if "Traceback" in process.read_log()] == []
    # SQLite deletes the write-ahead log when its last connection is closed.
    assert not (tmp_path / "canji.sqlite3-wal").exists()
