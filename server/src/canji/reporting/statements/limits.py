"""Bounds the work that one user's statements and gains reports can cause."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime, timedelta
from decimal import Decimal
from uuid import UUID

from canji.accounts.users.service import lock_user
from canji.core.errors import ApiError, ErrorCode
from canji.dependencies import Dependencies
from canji.reporting.statements.models import StatementLease

STATEMENT_RATE_LIMIT = "20/hour"
MAX_CSV_ROW_COUNT = 120_000
MAX_PDF_ROW_COUNT = 5_000
# The lease of a process that crashed blocks the user for this long.
LEASE_DURATION = timedelta(minutes=3)


def enforce_row_limit(row_count: int, max_row_count: int) -> None:
    """Raises statement_too_large."""
    if row_count > max_row_count:
        raise ApiError(
            ErrorCode.STATEMENT_TOO_LARGE,
            f"the period has more than max_row_count={max_row_count} rows",
            limit=Decimal(max_row_count),
        )


@contextmanager
def hold_statement_lease(dependencies: Dependencies, user_id: UUID) -> Iterator[None]:
    """Admit one statement of user_id at a time. Raises rate_limited and statement_in_progress."""
    with dependencies.rate_limiter.count_attempt(
        STATEMENT_RATE_LIMIT, scope="statements", key=str(user_id)
    ):
        expires_at = _acquire_lease(dependencies, user_id)
        try:
            yield
        finally:
            _release_lease(dependencies, user_id, expires_at)


def _acquire_lease(dependencies: Dependencies, user_id: UUID) -> datetime:
    with dependencies.begin_write() as uow:
        lock_user(uow, user_id)
        lease = uow.session.get(StatementLease, user_id)
        if lease and lease.expires_at > uow.now:
            message = f"user_id={user_id} has a statement lease until {lease.expires_at}"
            raise ApiError(ErrorCode.STATEMENT_IN_PROGRESS, message)
        expires_at = uow.now + LEASE_DURATION
        uow.session.merge(StatementLease(user_id=user_id, expires_at=expires_at))
    return expires_at


def _release_lease(dependencies: Dependencies, user_id: UUID, expires_at: datetime) -> None:
    with dependencies.begin_write() as uow:
        lock_user(uow, user_id)
        lease = uow.session.get(StatementLease, user_id)
        # Another expires_at means that this lease ran out and another request holds the new one.
        if lease and lease.expires_at == expires_at:
            uow.session.delete(lease)
