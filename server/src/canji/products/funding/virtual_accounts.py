import logging
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlmodel import col, select

from canji.accounts.notifications.models import NotificationCategory
from canji.accounts.notifications.service import notify_user
from canji.accounts.users.models import UserSnapshot
from canji.accounts.users.service import lock_user
from canji.core.events import Topic
from canji.core.unit_of_work import UnitOfWork
from canji.dependencies import Dependencies
from canji.integrations.banks.protocol import (
    HolderIdentity,
    VirtualAccountDetails,
    VirtualAccountResult,
    VirtualAccountStatus,
)
from canji.integrations.provider import ProviderError
from canji.money.identity.account_holders import build_account_holder
from canji.money.switches.models import ProductSwitch
from canji.money.switches.service import is_rail_paused
from canji.products.funding.models import PendingVirtualAccount, VirtualAccount

logger = logging.getLogger(__name__)

POLL_BATCH_SIZE = 100
MAX_POLL_INTERVAL = timedelta(hours=1)
# Each status that ends a wait has the title and body of its notification.
NOTIFICATIONS = {
    VirtualAccountStatus.ACTIVE: (
        "Your account number is ready",
        "Open Fund to see it and add Naira by bank transfer.",
    ),
    VirtualAccountStatus.IDENTITY_REQUIRED: (
        "Your account number needs one more step",
        "Our partner bank needs your BVN or NIN. Open Fund to give it.",
    ),
}


def ensure_virtual_account(
    dependencies: Dependencies, user: UserSnapshot, identity: HolderIdentity | None = None
) -> VirtualAccountResult:
    """Return the account of user, opened on first use and renamed once they have a legal name.

    A stored account stays active whatever the bank replies. Without one, raises ProviderError.
    """
    holder = build_account_holder(user, identity)
    with dependencies.begin_read() as uow:
        account = uow.session.get(VirtualAccount, user.id)
    if account is not None and account.holder_name == holder.holder_name:
        return _build_result(account)

    try:
        result = dependencies.bank_rail.assign_virtual_account(user.id, holder)
    except ProviderError as error:
        if account is None:
            raise
        logger.warning("Virtual account not renamed: user_id=%s error=%s", user.id, error)
        return _build_result(account)
    if result.account is None and account is not None:
        return _build_result(account)

    with dependencies.begin_write() as uow:
        lock_user(uow, user.id)
        _track_opening(uow, user.id, result.status)
        if details := result.account:
            uow.session.merge(
                VirtualAccount(user_id=user.id, holder_name=holder.holder_name, **dict(details))
            )
    return result


def prepare_virtual_account(dependencies: Dependencies, user: UserSnapshot) -> None:
    """Call ensure_virtual_account unless funding is paused. An outage is only logged."""
    with dependencies.begin_read() as uow:
        if is_rail_paused(uow, ProductSwitch.FUNDING):
            return
    try:
        ensure_virtual_account(dependencies, user)
    except ProviderError as error:
        logger.warning("Virtual account not opened: user_id=%s error=%s", user.id, error)


def find_payable_account(uow: UnitOfWork, user_id: UUID) -> VirtualAccountDetails | None:
    """Return the stored account of user_id, or None if there is none or funding is paused."""
    account = uow.session.get(VirtualAccount, user_id)
    if account is None or is_rail_paused(uow, ProductSwitch.FUNDING):
        return None
    return _build_result(account).account


def list_due_user_ids(uow: UnitOfWork) -> Sequence[UUID]:
    """Return the users whose pending account is due to be polled, longest due first."""
    due_at = col(PendingVirtualAccount.poll_due_at)
    query = select(PendingVirtualAccount.user_id).where(due_at <= uow.now).order_by(due_at)
    return uow.session.exec(query.limit(POLL_BATCH_SIZE)).all()


def poll_pending_account(dependencies: Dependencies, user_id: UUID) -> None:
    """Ask the bank again, at an interval that grows with the wait. Raises ProviderError."""
    with dependencies.begin_write() as uow:
        user = lock_user(uow, user_id)
        pending_account = uow.session.get(PendingVirtualAccount, user_id)
        if pending_account is None:
            return
        if user.deleted_at is not None:
            uow.session.delete(pending_account)
            return
        interval = min((uow.now - pending_account.created_at) / 4, MAX_POLL_INTERVAL)
        pending_account.poll_due_at = uow.now + interval
    ensure_virtual_account(dependencies, user)


def _track_opening(uow: UnitOfWork, user_id: UUID, status: VirtualAccountStatus) -> None:
    """Start or end the wait of the locked user_id. Its end is notified once."""
    pending_account = uow.session.get(PendingVirtualAccount, user_id)
    if status is VirtualAccountStatus.PENDING:
        # A parallel request may have stored the account since the bank's reply.
        if pending_account is None and uow.session.get(VirtualAccount, user_id) is None:
            uow.session.add(
                PendingVirtualAccount(user_id=user_id, created_at=uow.now, poll_due_at=uow.now)
            )
    elif pending_account is not None:
        uow.session.delete(pending_account)
        title, body = NOTIFICATIONS[status]
        notify_user(uow, user_id, category=NotificationCategory.TRANSACTION, title=title, body=body)
        uow.publish_topics(user_id, Topic.FUNDING)


def _build_result(account: VirtualAccount) -> VirtualAccountResult:
    details = VirtualAccountDetails.model_validate(account)
    return VirtualAccountResult(status=VirtualAccountStatus.ACTIVE, account=details)
