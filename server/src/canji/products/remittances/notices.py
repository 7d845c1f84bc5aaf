from canji.accounts.notifications.models import NotificationCategory
from canji.accounts.notifications.service import notify_user
from canji.accounts.users.models import User
from canji.core.unit_of_work import UnitOfWork
from canji.products.remittances.models import RemittanceTransfer


def notify_recipient(
    uow: UnitOfWork, user: User, transfer: RemittanceTransfer, *, title: str, body: str
) -> None:
    """Send user a notification that opens transfer."""
    category = NotificationCategory.REMITTANCE
    notify_user(uow, user.id, category=category, resource_id=transfer.id, title=title, body=body)
