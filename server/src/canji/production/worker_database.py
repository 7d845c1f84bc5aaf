import time
from collections.abc import Iterator
from contextlib import contextmanager

from sqlmodel import Session

from canji.core.database import Database

MAX_PAUSE_SECONDS = 0.25


class WorkerDatabase(Database):
    """On SQLite, a job pauses after each write for as long as it held the only writer lock.

    A backlog therefore leaves at least half of the lock's time to requests and to other jobs.
    """

    @contextmanager
    def open_write_session(self) -> Iterator[Session]:
        with super().open_write_session() as session:
            start_time = time.monotonic()
            yield session
        if self.is_sqlite:
            time.sleep(min(time.monotonic() - start_time, MAX_PAUSE_SECONDS))
