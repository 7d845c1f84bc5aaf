"""Decides when the provider is next asked about an operation."""

from datetime import datetime, timedelta

from canji.money.operations.models import Operation, Rail

# The last delay repeats.
RETRY_DELAYS = [timedelta(seconds=seconds) for seconds in (5, 30, 120, 600, 3_600)]
# A node sends no webhook, so a send that it reports as pending is polled instead of backed off.
CHAIN_POLL_INTERVAL = timedelta(seconds=30)
# These are the rails whose provider can change a final result.
RECHECKED_RAILS = (Rail.PAYOUTS, Rail.BILLS)
# Each age is measured from the transaction's last status change.
RECHECK_AGES = [timedelta(hours=hours) for hours in (1, 24, 72)]


def schedule_retry(operation: Operation, now: datetime, *, is_reported_pending: bool) -> None:
    if operation.rail is Rail.CHAINS and is_reported_pending:
        delay = min(_get_retry_delay(operation.attempt_count), CHAIN_POLL_INTERVAL)
        operation.backoff_start_attempt = operation.attempt_count
    else:
        delay = _get_retry_delay(operation.attempt_count - operation.backoff_start_attempt)
    operation.due_at = now + delay


def schedule_recheck(operation: Operation, now: datetime, *, finished_at: datetime) -> None:
    if operation.rail in RECHECKED_RAILS:
        recheck_times = (finished_at + age for age in RECHECK_AGES)
        operation.recheck_at = next((time for time in recheck_times if time > now), None)


def _get_retry_delay(attempt_count: int) -> timedelta:
    return RETRY_DELAYS[min(attempt_count, len(RETRY_DELAYS)) - 1]
