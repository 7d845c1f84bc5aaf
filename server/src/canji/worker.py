"""The production worker: `celery --app canji.worker worker`. Only it loads the signing key."""

import logging
from contextlib import ExitStack

from celery import Celery, signals
from redis import Redis

from canji.core.job_queue import JobName
from canji.core.settings import load_settings
from canji.production.background_sender import REDIS_TIMEOUT_SECONDS
from canji.production.celery_app import create_celery_app
from canji.production.chains import load_signing_keys
from canji.production.settings import WorkerSettings
from canji.production.tasks import register_tasks
from canji.production.wiring import create_dependencies

logger = logging.getLogger(__name__)


def create_worker_app() -> Celery:
    settings = load_settings(WorkerSettings)
    app = create_celery_app(settings.get_redis_url())
    app.conf.update(
        # Jobs wait on the network, and threads share one connection pool and SQLite writer lock.
        worker_pool="threads",
        # One thread for each job, and one that accepts requests while all of them run.
        worker_concurrency=len(JobName) + 1,
        worker_enable_remote_control=False,
        worker_cancel_long_running_tasks_on_connection_loss=True,
    )
    resources = ExitStack()
    dependencies = create_dependencies(
        settings, celery_app=app, chain_keys=load_signing_keys(settings), resources=resources
    )
    redis = Redis.from_url(settings.get_redis_url(), socket_timeout=REDIS_TIMEOUT_SECONDS)
    register_tasks(app, dependencies, resources.enter_context(redis))

    def enqueue_every_job(**_arguments: object) -> None:
        """Beat waits a whole interval before a job's first run, and trading needs prices now."""
        logger.info("Worker ready")
        for name in JobName:
            dependencies.job_queue.enqueue_job(name)

    signals.worker_ready.connect(enqueue_every_job, weak=False)
    signals.worker_shutdown.connect(lambda **_arguments: resources.close(), weak=False)
    return app


app = create_worker_app()
