"""What one customer can learn about another."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select

from canji.accounts.users.models import User, UserSnapshot
from canji.accounts.users.service import find_customer_by_phone
from canji.core.errors import ApiError, ErrorCode
from canji.core.unit_of_work import UnitOfWork
from canji.dependencies import Dependencies
from canji.products.transfers.models import RecentRecipient

LOOKUP_RATE_LIMIT = "60/hour"
MAX_RECENT_RECIPIENT_COUNT = 10


def resolve_recipient(dependencies: Dependencies, sender: UserSnapshot, phone: str) -> User:
    """Return the customer with the E.164 number phone.

    A number that sender has never paid counts toward a rate limit, which slows the enumeration of
    customers. Raises own_phone, rate_limited and recipient_not_found.
    """
    if phone == sender.phone:
        raise ApiError(ErrorCode.OWN_PHONE, f"phone belongs to user_id={sender.id}")
    with dependencies.begin_read() as uow:
        recipient = find_customer_by_phone(uow, phone)
        if recipient and uow.session.get(RecentRecipient, (sender.id, recipient.id)):
            return recipient
    dependencies.rate_limiter.enforce_limit(
        LOOKUP_RATE_LIMIT, scope="recipient_lookup", key=str(sender.id)
    )
    if recipient is None:
        raise ApiError(ErrorCode.RECIPIENT_NOT_FOUND, "phone belongs to no customer")
    return recipient


def list_recent_recipients(uow: UnitOfWork, user_id: UUID) -> Sequence[User]:
    """Return the customers whom user_id last paid by phone number, most recent first."""
    return uow.session.exec(
        select(User)
        .join(RecentRecipient, col(RecentRecipient.recipient_id) == User.id)
        .where(RecentRecipient.user_id == user_id, col(User.deleted_at).is_(None))
        .order_by(col(RecentRecipient.last_paid_at).desc())
        .limit(MAX_RECENT_RECIPIENT_COUNT)
    ).all()
