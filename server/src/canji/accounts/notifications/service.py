from uuid import UUID

from sqlalchemy import ColumnElement, TextClause, Update
from sqlmodel import col, select, update

from canji.accounts.notifications.models import Notification, NotificationCategory
from canji.core.events import Topic
from canji.core.job_queue import JobName
from canji.core.unit_of_work import UnitOfWork


def notify_user(
    uow: UnitOfWork,
    user_id: UUID,
    *,
    category: NotificationCategory,
    title: str,
    body: str,
    resource_id: UUID | None = None,
    is_read: bool = False,
) -> None:
    """Add a notification to the inbox of user_id, and push it after the commit.

    is_read is for the completion of the user's own action, which adds nothing to the unread count.
    """
    notification = Notification(
        user_id=user_id,
        category=category,
        resource_id=resource_id,
        title=title,
        body=body,
        is_read=is_read,
        push_due_at=uow.now,
        created_at=uow.now,
    )
    uow.session.add(notification)
    uow.publish_topics(user_id, Topic.NOTIFICATIONS)
    uow.enqueue_job(JobName.SEND_PUSH_NOTIFICATIONS)


def build_ordered_update(*conditions: ColumnElement[bool] | TextClause) -> Update:
    """Return an update that locks its rows in id order, so that two of them cannot deadlock."""
    row_id = col(Notification.id)
    locked_ids = select(row_id).where(*conditions).order_by(row_id).with_for_update()
    return update(Notification).where(row_id.in_(locked_ids))
