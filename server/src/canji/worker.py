"""The production worker: `celery --app canji.worker worker`. Only it loads the signing key."""

import logging
import os
import threading
from contextlib import ExitStack

from celery import Celery, signals
from redis import Redis

from canji.core.job_queue import JobName
from canji.core.settings import load_settings
from canji.core.shutdown import shutdown_requested
from canji.production.background_sender import REDIS_TIMEOUT_SECONDS
from canji.production.celery_app import create_celery_app
from canji.production.chains import load_signing_keys
from canji.production.settings import WorkerSettings
from canji.production.tasks import register_tasks
from canji.production.wiring import create_dependencies
from canji.production.worker_database import WorkerDatabase

logger = logging.getLogger(__name__)

# SHUTDOWN_TIMEOUT_SECONDS is longer than one call to a bank or biller, so that its result is still
# recorded.
SHUTDOWN_TIMEOUT_SECONDS = 13


def create_worker_app() -> Celery:
    settings = load_settings(WorkerSettings)
    app = create_celery_app(settings.get_redis_url())
    app.conf.update(
        # Jobs wait on the network, and threads share one connection pool and SQLite writer lock.
        worker_pool="threads",
        # Each job has a thread, and one more accepts requests while all of them run.
        worker_concurrency=len(JobName) + 1,
        worker_enable_remote_control=False,
        worker_cancel_long_running_tasks_on_connection_loss=True,
    )
    resources = ExitStack()
    dependencies = create_dependencies(
        settings,
        database=WorkerDatabase(settings.database_url),
        celery_app=app,
        chain_keys=load_signing_keys(settings),
        resources=resources,
    )
    redis = Redis.from_url(settings.get_redis_url(), socket_timeout=REDIS_TIMEOUT_SECONDS)
    register_tasks(app, dependencies, resources.enter_context(redis))

    def enqueue_every_job(**_arguments: object) -> None:
        """Beat waits a whole interval before a job's first run, and trading needs prices now."""
        logger.info("Worker ready")
        for name in JobName:
            dependencies.job_queue.enqueue_job(name)

    signals.worker_ready.connect(enqueue_every_job, weak=False)
    signals.worker_shutting_down.connect(_begin_shutdown)
    signals.worker_shutdown.connect(lambda **_arguments: resources.close(), weak=False)
    return app


def _begin_shutdown(**_arguments: object) -> None:
    shutdown_requested.set()
    timer = threading.Timer(SHUTDOWN_TIMEOUT_SECONDS, _abort_jobs)
    timer.daemon = True
    timer.start()


def _abort_jobs() -> None:
    """A thread cannot be cancelled, and every job recovers from a crash."""
    logger.warning("Jobs aborted: timeout_seconds=%d", SHUTDOWN_TIMEOUT_SECONDS)
    os._exit(0)


app = create_worker_app()
