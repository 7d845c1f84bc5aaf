import threading
from collections.abc import Callable

from canji.core.job_queue import JobName


class JobCoalescer:
    """Runs each job on at most one thread, so that a slow provider cannot occupy the whole pool.

    Requests that arrive during a run return at once and cause one more run.
    """

    def __init__(self, run_job: Callable[[JobName], None]) -> None:
        self._run_job = run_job
        self._requested_names: set[JobName] = set()
        self._locks = {name: threading.Lock() for name in JobName}

    def request_run(self, name: JobName) -> None:
        self._requested_names.add(name)
        # The request is checked again after the release, so none is lost between runs.
        while name in self._requested_names and self._locks[name].acquire(blocking=False):
            try:
                self._requested_names.discard(name)
                self._run_job(name)
            finally:
                self._locks[name].release()
