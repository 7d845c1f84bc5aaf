from fastapi import APIRouter

from canji.accounts.sessions.authentication import CurrentSession
from canji.accounts.users.schemas import UserResponse, build_user_response
from canji.accounts.users.service import lock_user
from canji.core.assets import BaseCurrency
from canji.core.events import Topic
from canji.core.schemas import ApiModel
from canji.dependencies import AppDependencies

router = APIRouter(tags=[Topic.PROFILE])


class ProfileUpdate(ApiModel):
    base_currency: BaseCurrency


@router.get("/me")
async def get_profile(
    current_session: CurrentSession, dependencies: AppDependencies
) -> UserResponse:
    return build_user_response(current_session.user, dependencies.clock.get_time())


@router.patch("/me", tags=[Topic.PORTFOLIO, Topic.PRICES, Topic.INVESTMENTS])
def update_profile(
    body: ProfileUpdate, current_session: CurrentSession, dependencies: AppDependencies
) -> UserResponse:
    with dependencies.begin_write() as uow:
        user = lock_user(uow, current_session.user.id)
        user.base_currency = body.base_currency
        user.base_currency_chosen = True
        uow.publish_topics(user.id, Topic.PROFILE, Topic.PORTFOLIO, Topic.PRICES)
        return build_user_response(user, uow.now)
