"""Runs the production job functions in this process, in place of Celery."""

import logging
import threading
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime

from canji.core.job_queue import JobName
from canji.dependencies import Dependencies
from canji.schedule import JOBS, run_job

logger = logging.getLogger(__name__)

POLL_INTERVAL_SECONDS = 0.25


class JobRunner:
    def __init__(self) -> None:
        self._lock = threading.Lock()
        self._enqueued_names: set[JobName] = set()
        self._due_times: dict[JobName, datetime] = {}

    def enqueue_job(self, name: JobName) -> None:
        self._enqueued_names.add(name)

    def run_due_jobs(self, dependencies: Dependencies) -> None:
        """Run each job that is enqueued or whose interval has passed, and those they enqueue."""
        with self._lock:
            now = dependencies.clock.get_time()
            while due_names := [name for name in JOBS if self._is_due(name, now)]:
                for name in due_names:
                    self._enqueued_names.discard(name)
                    self._due_times[name] = now + JOBS[name].interval
                    run_job(dependencies, name)

    @contextmanager
    def run_in_background(self, dependencies: Dependencies) -> Iterator[None]:
        stop_requested = threading.Event()

        def poll_jobs() -> None:
            while not stop_requested.wait(POLL_INTERVAL_SECONDS):
                try:
                    self.run_due_jobs(dependencies)
                except Exception:
                    logger.exception("Job failed")

        thread = threading.Thread(target=poll_jobs, name="jobs")
        thread.start()
        try:
            yield
        finally:
            stop_requested.set()
            thread.join()

    def _is_due(self, name: JobName, now: datetime) -> bool:
        return name in self._enqueued_names or self._due_times.get(name, now) <= now
