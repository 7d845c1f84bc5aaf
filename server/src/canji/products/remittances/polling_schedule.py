"""When an order or a capture is next read from PayPal. The interval grows with its age."""

from datetime import datetime, timedelta

from canji.integrations.paypal.protocol import DisputeStatus
from canji.products.remittances.models import (
    UNCREDITED_STATUSES,
    RemittanceStatus,
    RemittanceTransfer,
)

MIN_ORDER_INTERVAL = timedelta(minutes=1)
MAX_ORDER_INTERVAL = timedelta(minutes=30)
# An order that PayPal still reports as unapproved at this age is abandoned.
MAX_ORDER_AGE = timedelta(days=3)

MIN_CAPTURE_INTERVAL = timedelta(minutes=15)
MAX_UNFINISHED_CAPTURE_INTERVAL = timedelta(hours=1)
MAX_CREDITED_CAPTURE_INTERVAL = timedelta(days=3)
DISPUTE_PERIOD = timedelta(days=180)


def get_order_poll_time(created_at: datetime, now: datetime) -> datetime:
    return now + _calculate_interval(now - created_at, MIN_ORDER_INTERVAL, MAX_ORDER_INTERVAL)


def get_transfer_poll_time(transfer: RemittanceTransfer, now: datetime) -> datetime | None:
    """Return None for an undisputed transfer that has failed or is older than DISPUTE_PERIOD."""
    age = now - transfer.created_at
    is_uncredited = transfer.status in UNCREDITED_STATUSES
    if is_uncredited or transfer.dispute_status is DisputeStatus.OPEN:
        return now + _calculate_interval(age, MIN_CAPTURE_INTERVAL, MAX_UNFINISHED_CAPTURE_INTERVAL)
    if transfer.status is RemittanceStatus.CREDITED and age < DISPUTE_PERIOD:
        return now + _calculate_interval(age, MIN_CAPTURE_INTERVAL, MAX_CREDITED_CAPTURE_INTERVAL)
    return None


def _calculate_interval(age: timedelta, minimum: timedelta, maximum: timedelta) -> timedelta:
    return min(max(age / 2, minimum), maximum)
