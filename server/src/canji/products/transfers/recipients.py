"""What one customer can learn about another."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, func, select

from canji.accounts.users.models import User, UserSnapshot
from canji.accounts.users.names import get_display_name
from canji.accounts.users.service import find_customer_by_phone
from canji.core.errors import ApiError, ErrorCode
from canji.core.unit_of_work import UnitOfWork
from canji.dependencies import Dependencies
from canji.money.nicknames.counterparty_ids import derive_person_id
from canji.money.nicknames.service import find_nickname
from canji.money.transactions.models import Transaction, TransactionStatus, TransactionType
from canji.products.transfers.models import RecentRecipient
from canji.products.transfers.schemas import RecipientResponse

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


def list_recent_recipients(
    uow: UnitOfWork, user_id: UUID, *, limit: int = MAX_RECENT_RECIPIENT_COUNT
) -> Sequence[User]:
    """Return the customers whom user_id last paid by phone number, most recent first."""
    return uow.session.exec(
        select(User)
        .join(RecentRecipient, col(RecentRecipient.recipient_id) == User.id)
        .where(RecentRecipient.user_id == user_id, col(User.deleted_at).is_(None))
        .order_by(col(RecentRecipient.last_paid_at).desc())
        .limit(limit)
    ).all()


def build_recipient_response(uow: UnitOfWork, viewer_id: UUID, user: User) -> RecipientResponse:
    """Return user as the customer viewer_id knows them."""
    counterparty_id = derive_person_id(viewer_id, user.id)
    count_query = select(func.count()).where(
        Transaction.counterparty_id == counterparty_id,
        Transaction.type == TransactionType.SEND,
        Transaction.status == TransactionStatus.COMPLETED,
    )
    return RecipientResponse(
        phone=user.phone,
        display_name=get_display_name(user),
        has_verified_name=user.legal_name is not None,
        counterparty_id=counterparty_id,
        nickname=find_nickname(uow, viewer_id, counterparty_id),
        payment_count=uow.session.exec(count_query).one(),
    )
