from canji.notifications.models import NotificationCategory
from canji.notifications.service import notify_user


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
