"""Registers the jobs of schedule.py as Celery tasks."""

from contextlib import suppress

from celery import Celery
from redis import Redis
from redis.exceptions import LockError

from canji.core.assets import Network
from canji.core.job_queue import JobName, get_dispatch_job_name
from canji.dependencies import Dependencies
from canji.money.operations.dispatcher import LEASE_DURATION
from canji.production.job_coalescer import JobCoalescer
from canji.schedule import run_job

SIGNING_JOB_NAMES = {get_dispatch_job_name(network) for network in Network}
SIGNING_LOCK_PREFIX = "canji:signing-lock"
SIGNING_LOCK_WAIT_SECONDS = 10


def register_tasks(app: Celery, dependencies: Dependencies, redis: Redis) -> None:
    coalescer = JobCoalescer(lambda name: _run_job(dependencies, redis, name))
    for name in JobName:
        _register_task(app, coalescer, name)


def _register_task(app: Celery, coalescer: JobCoalescer, name: JobName) -> None:
    @app.task(name=name.value, shared=False)
    def request_run() -> None:
        coalescer.request_run(name)


def _run_job(dependencies: Dependencies, redis: Redis, name: JobName) -> None:
    if name not in SIGNING_JOB_NAMES:
        run_job(dependencies, name)
        return

    # Workers that sign at once pick the same nonce or input. That is safe, but the loser waits for
    # finality before it signs again, so a lock serializes them. It may expire or stay taken.
    lock = redis.lock(
        f"{SIGNING_LOCK_PREFIX}:{name}",
        timeout=LEASE_DURATION.total_seconds(),
        blocking_timeout=SIGNING_LOCK_WAIT_SECONDS,
    )
    with suppress(LockError), lock:
        run_job(dependencies, name)
