from canji.core.unit_of_work import UnitOfWork
from canji.notifications.models import NotificationCategory
from canji.notifications.service import notify_user
from canji.remittances.models import RemittanceTransfer
from canji.users.models import User


def notify_recipient(
    uow: UnitOfWork, user: User, transfer: RemittanceTransfer, *, title: str, body: str
) -> None:
    """Send user a notification that opens transfer."""
    category = NotificationCategory.REMITTANCE
    notify_user(uow, user.id, category=category, resource_id=transfer.id, title=title, body=body)
