from canji.accounts.notifications.models import NotificationCategory
from canji.accounts.notifications.service import notify_user
from canji.accounts.users.models import FreezeInitiator, User, UserStatus
from canji.accounts.users.service import set_user_status
from canji.core.errors import ApiError, ErrorCode
from canji.core.unit_of_work import UnitOfWork

NOTICE_BY_STATUS = {
    UserStatus.FROZEN: (
        "Your account is frozen",
        "No money can leave your wallet for now. Contact support to find out more.",
    ),
    UserStatus.ACTIVE: ("Your account is active again", "You can make payments as usual."),
}


def change_account_status(uow: UnitOfWork, user: User, status: UserStatus) -> None:
    """Freeze or unfreeze the locked user for staff, and notify them.

    Raises state_conflict if the account is deleted or already has status.
    """
    if user.status is status or user.deleted_at is not None:
        message = f"user_id={user.id} is deleted or already has status={status}"
        raise ApiError(ErrorCode.STATE_CONFLICT, message)
    set_user_status(uow, user, status, initiator=FreezeInitiator.STAFF)
    title, body = NOTICE_BY_STATUS[status]
    notify_user(uow, user.id, category=NotificationCategory.SECURITY, title=title, body=body)
