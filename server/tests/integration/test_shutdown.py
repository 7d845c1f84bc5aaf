import signal
from contextlib import closing, suppress

import pytest
from filelock import FileLock, Timeout
from redis import Redis

from canji.core.database import Database
from tests.integration.harness.customers import (
    fund_naira,
    request_withdrawal,
    sign_up_customer,
    wait_for_completion,
)
from tests.integration.harness.deployment import run_deployment
from tests.integration.harness.processes import wait_until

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


def test_worker_aborts_a_job_that_outlasts_the_shutdown_timeout(tmp_path):
    database_url = "sqlite:///" + str(tmp_path / "canji.sqlite3")
    with (
        run_deployment(tmp_path, database_url) as deployment,
        closing(Database(database_url)) as database,
    ):
        [worker] = deployment.workers
        waiter_lock = FileLock(tmp_path / "canji.sqlite3-next-writer.lock", blocking=False)

        def is_job_waiting():
            with suppress(Timeout), waiter_lock:
                return False
            return True

        with database.open_write_session():
            wait_until(is_job_waiting, "a job to wait for the writer lock")

            assert worker.terminate() == 0

    assert "Jobs aborted" in worker.read_log()


def test_worker_sends_no_acknowledgement_and_outlives_redis(tmp_path):
    with run_deployment(tmp_path, "sqlite:///" + str(tmp_path / "canji.sqlite3")) as deployment:
        customer = sign_up_customer(deployment)
        fund_naira(deployment, customer, "5000")
        with deployment.redis.simulate_crash():
            withdrawal = request_withdrawal(customer, "1000")

        wait_for_completion(customer, withdrawal)

        with Redis(port=deployment.redis.port) as redis:
            assert "cmdstat_zrem" not in redis.info("commandstats")
