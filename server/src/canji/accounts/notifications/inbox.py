from datetime import datetime
from uuid import UUID

from sqlmodel import col, false, func, select

from canji.accounts.notifications.models import Notification
from canji.accounts.notifications.schemas import NotificationResponse
from canji.accounts.notifications.service import build_ordered_update
from canji.accounts.users.ownership import get_row
from canji.core.events import Topic
from canji.core.pagination import Page, PageRequest, fetch_page
from canji.core.rows import has_row
from canji.core.unit_of_work import UnitOfWork

MAX_UNREAD_COUNT = 99

IS_UNREAD = col(Notification.is_read) == false()


def list_notifications(
    uow: UnitOfWork, user_id: UUID, page: PageRequest
) -> Page[NotificationResponse]:
    return fetch_page(
        uow.session,
        select(Notification).where(Notification.user_id == user_id),
        table=Notification,
        page=page,
        build_item=NotificationResponse.model_validate,
    )


def count_unread_notifications(uow: UnitOfWork, user_id: UUID) -> int:
    """Count up to MAX_UNREAD_COUNT, so that the cost does not grow with the inbox."""
    unread_ids = select(Notification.id).where(Notification.user_id == user_id, IS_UNREAD)
    return uow.session.exec(
        select(func.count()).select_from(unread_ids.limit(MAX_UNREAD_COUNT).subquery())
    ).one()


def has_notification_since(uow: UnitOfWork, user_id: UUID, start_time: datetime) -> bool:
    return has_row(
        uow, col(Notification.user_id) == user_id, col(Notification.created_at) >= start_time
    )


def mark_notification_read(uow: UnitOfWork, *, user_id: UUID, notification_id: UUID) -> None:
    """Raises not_found, also for another user's notification."""
    notification = get_row(uow, Notification, notification_id, user_id=user_id)
    notification.is_read = True
    uow.publish_topics(user_id, Topic.NOTIFICATIONS)


def mark_resource_notifications_read(uow: UnitOfWork, user_id: UUID, resource_id: UUID) -> None:
    statement = build_ordered_update(
        col(Notification.user_id) == user_id,
        col(Notification.resource_id) == resource_id,
        IS_UNREAD,
    )
    uow.session.exec(statement.values(is_read=True))
    uow.publish_topics(user_id, Topic.NOTIFICATIONS)


def mark_all_notifications_read(uow: UnitOfWork, user_id: UUID) -> None:
    statement = build_ordered_update(col(Notification.user_id) == user_id, IS_UNREAD)
    uow.session.exec(statement.values(is_read=True))
    uow.publish_topics(user_id, Topic.NOTIFICATIONS)
