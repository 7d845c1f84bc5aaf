from fastapi import APIRouter, status

from canji.accounts.sessions.authentication import CurrentUser
from canji.accounts.users.service import lock_user, require_active_user
from canji.dependencies import AppDependencies
from canji.money.nicknames import service
from canji.money.nicknames.schemas import NicknameRequest

router = APIRouter(tags=[*service.NICKNAME_TOPICS])


@router.put("/nicknames", status_code=status.HTTP_204_NO_CONTENT)
def set_nickname(body: NicknameRequest, user: CurrentUser, dependencies: AppDependencies) -> None:
    with dependencies.begin_write() as uow:
        require_active_user(lock_user(uow, user.id))
        service.set_nickname(uow, user.id, body.counterparty_id, body.nickname)
