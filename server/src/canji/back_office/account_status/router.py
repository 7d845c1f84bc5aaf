from functools import partial

from fastapi import APIRouter, status

from canji.accounts.notifications.models import NotificationCategory
from canji.accounts.notifications.service import notify_user
from canji.accounts.pins.service import execute_with_pin
from canji.accounts.sessions.authentication import CurrentUser, OnboardedSession
from canji.accounts.sessions.service import revoke_sessions
from canji.accounts.users.models import FreezeInitiator, UserStatus
from canji.accounts.users.schemas import UserResponse, build_user_response
from canji.accounts.users.service import lock_user, set_user_status
from canji.back_office.account_status import deletion
from canji.back_office.account_status.schemas import AccountDeletionRequest, DeletionCheckResponse
from canji.core.events import Topic
from canji.dependencies import AppDependencies

router = APIRouter()


@router.post("/me/freeze", tags=[Topic.PROFILE, Topic.LOANS, Topic.SESSIONS])
def freeze_account(session: OnboardedSession, dependencies: AppDependencies) -> UserResponse:
    """Also ends the other sessions. It needs no PIN, so that it works during a lockout."""
    with dependencies.begin_write() as uow:
        user = lock_user(uow, session.user.id)
        revoke_sessions(uow, user_id=user.id, except_session_id=session.id)
        if user.status is UserStatus.ACTIVE:
            set_user_status(uow, user, UserStatus.FROZEN, initiator=FreezeInitiator.CUSTOMER)
            notify_user(
                uow,
                user.id,
                category=NotificationCategory.SECURITY,
                title="You froze your account",
                body="No money can leave your wallet. Contact support to unfreeze it.",
            )
        return build_user_response(user, uow.now)


@router.get(
    "/me/deletion-check",
    tags=[Topic.PROFILE, Topic.TRANSACTIONS, Topic.LOANS, Topic.REMITTANCES, Topic.INSTRUCTIONS],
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
