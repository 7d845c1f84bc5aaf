from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col, exists, select

from canji.accounts.notifications.devices import delete_devices
from canji.accounts.notifications.models import MutedCategory, Notification, PushDevice
from canji.accounts.notifications.service import build_ordered_update
from canji.accounts.sessions.models import UserSession
from canji.core.money import mask_amounts
from canji.core.shutdown import raise_if_shutting_down
from canji.core.unit_of_work import UnitOfWork
from canji.dependencies import Dependencies
from canji.integrations.push.protocol import PushMessage

BATCH_SIZE = 100
# A batch whose call failed, or whose worker crashed, is sent again when its lease ends.
LEASE_DURATION = timedelta(minutes=1)
MAX_PUSH_AGE = timedelta(hours=1)


def send_push_notifications(dependencies: Dependencies) -> None:
    """Push each due notification to its user's signed-in devices. Raises ProviderError."""
    while _send_batch(dependencies) == BATCH_SIZE:
        raise_if_shutting_down()


def _send_batch(dependencies: Dependencies) -> int:
    """Return the number of notifications handled."""
    with dependencies.begin_write() as uow:
        notification_ids = _lock_due_notifications(uow)
        messages = _list_messages(uow, notification_ids)
        _set_due_time(uow, notification_ids, uow.now + LEASE_DURATION if messages else None)
    if messages:
        invalid_device_tokens = dependencies.push_sender.send_messages(messages)
        with dependencies.begin_write() as uow:
            _set_due_time(uow, notification_ids, None)
            delete_devices(uow, invalid_device_tokens)
    return len(notification_ids)


def _lock_due_notifications(uow: UnitOfWork) -> Sequence[UUID]:
    return uow.session.exec(
        select(Notification.id)
        .where(col(Notification.push_due_at) <= uow.now)
        .order_by(col(Notification.push_due_at))
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    ).all()


def _set_due_time(
    uow: UnitOfWork, notification_ids: Sequence[UUID], due_at: datetime | None
) -> None:
    statement = build_ordered_update(col(Notification.id).in_(notification_ids))
    uow.session.exec(statement.values(push_due_at=due_at))


def _list_messages(uow: UnitOfWork, notification_ids: Sequence[UUID]) -> list[PushMessage]:
    is_muted = exists().where(
        col(MutedCategory.user_id) == Notification.user_id,
        col(MutedCategory.category) == Notification.category,
    )
    rows = uow.session.exec(
        select(Notification, PushDevice)
        .join_from(Notification, UserSession, col(UserSession.user_id) == Notification.user_id)
        .join(PushDevice)
        .where(
            col(Notification.id).in_(notification_ids),
            Notification.created_at > uow.now - MAX_PUSH_AGE,
            UserSession.expires_at > uow.now,
            ~is_muted,
        )
        .order_by(col(Notification.id))
    )
    return [_build_message(notification, device) for notification, device in rows]


def _build_message(notification: Notification, device: PushDevice) -> PushMessage:
    data = {"notificationId": str(notification.id), "category": notification.category.value}
    if notification.resource_id:
        data["resourceId"] = str(notification.resource_id)
    return PushMessage(
        reference=f"{notification.id}:{device.session_id}",
        platform=device.platform,
        device_token=device.device_token,
        title=mask_amounts(notification.title) if device.hides_amounts else notification.title,
        body=mask_amounts(notification.body) if device.hides_amounts else notification.body,
        data=data,
    )
