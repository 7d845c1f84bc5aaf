import math
import sqlite3
import time

import psycopg
from sqlalchemy import Engine, event
from sqlalchemy.engine import ExceptionContext

FAILURE_RETENTION_SECONDS = 30
# An extended result code of SQLite has its primary code in the lowest byte.
PRIMARY_CODE_MASK = 0xFF


class StorageMonitor:
    """Remembers a write that failed on the disk. A full disk can still accept a smaller one."""

    def __init__(self, engine: Engine) -> None:
        self._failure_time = -math.inf
        event.listen(engine, "handle_error", self._record_error)

    @property
    def has_recent_failure(self) -> bool:
        return time.monotonic() - self._failure_time < FAILURE_RETENTION_SECONDS

    def _record_error(self, context: ExceptionContext) -> None:
        if _is_storage_failure(context.original_exception):
            self._failure_time = time.monotonic()


def _is_storage_failure(error: BaseException) -> bool:
    match error:
        case sqlite3.OperationalError(sqlite_errorcode=code):
            return code & PRIMARY_CODE_MASK in (sqlite3.SQLITE_FULL, sqlite3.SQLITE_IOERR)
        case _:
            return isinstance(error, psycopg.errors.DiskFull | psycopg.errors.IoError)
