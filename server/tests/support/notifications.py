from uuid import UUID

from sqlmodel import select

from canji.accounts.notifications.models import Notification, NotificationCategory
from canji.accounts.notifications.service import notify_user


def send_notification(environment, customer, title="Paid", category="transaction", **fields):
    with environment.dependencies.begin_write() as uow:
        notify_user(
            uow,
            customer.id,
            category=NotificationCategory(category),
            title=title,
            body="₦1,000.00 has arrived.",
            **fields,
        )


def list_notifications(customer):
    return customer.get("/v1/notifications").json()["items"]


def list_notification_titles(environment, transaction):
    return _list_column_values(environment, transaction, Notification.title)


def list_notification_bodies(environment, transaction):
    return _list_column_values(environment, transaction, Notification.body)


def _list_column_values(environment, transaction, column):
    query = select(column).where(Notification.resource_id == UUID(transaction["id"]))
    with environment.dependencies.begin_read() as uow:
        return uow.session.exec(query.order_by(Notification.id)).all()
