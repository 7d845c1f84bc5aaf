from functools import partial

from fastapi import APIRouter, status

from canji.accounts.notifications.models import NotificationCategory
from canji.accounts.notifications.service import notify_user
from canji.accounts.pins.service import execute_with_pin
from canji.accounts.sessions.authentication import CurrentUser
from canji.accounts.users.models import UserStatus
from canji.accounts.users.schemas import UserResponse
from canji.accounts.users.service import lock_user, set_user_status
from canji.back_office.account_status import deletion
from canji.back_office.account_status.schemas import AccountDeletionRequest, DeletionCheckResponse
from canji.core.events import Topic
from canji.dependencies import AppDependencies

router = APIRouter()


@router.post("/me/freeze", tags=[Topic.PROFILE, Topic.LOANS])
def freeze_account(user: CurrentUser, dependencies: AppDependencies) -> UserResponse:
    """Needs no PIN, so that it works during a lockout. Only staff can unfreeze."""
    with dependencies.begin_write() as uow:
        locked_user = lock_user(uow, user.id)
        if locked_user.status is UserStatus.ACTIVE:
            set_user_status(uow, locked_user, UserStatus.FROZEN)
            notify_user(
                uow,
                user.id,
                category=NotificationCategory.SECURITY,
                title="You froze your account",
                body="No money can leave your wallet. Contact support to unfreeze it.",
            )
        return UserResponse.model_validate(locked_user)


@router.get(
    "/me/deletion-check", tags=[Topic.PROFILE, Topic.TRANSACTIONS, Topic.LOANS, Topic.REMITTANCES]
)
def check_account_deletion(
    user: CurrentUser, dependencies: AppDependencies
) -> DeletionCheckResponse:
    with dependencies.begin_read() as uow:
        return deletion.check_deletion(uow, user)


@router.delete("/me", status_code=status.HTTP_204_NO_CONTENT, tags=[Topic.TRANSACTIONS])
async def delete_account(
    body: AccountDeletionRequest, user: CurrentUser, dependencies: AppDependencies
) -> None:
    write_deletion = partial(deletion.delete_account, forfeited_balances=body.forfeited_balances)
    await execute_with_pin(dependencies, user, body.pin, write_deletion)
