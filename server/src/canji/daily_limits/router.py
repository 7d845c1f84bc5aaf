from fastapi import APIRouter

from canji.core.events import Topic
from canji.core.schemas import ApiModel, DecimalString
from canji.daily_limits import service
from canji.dependencies import AppDependencies
from canji.sessions.authentication import CurrentUser
from canji.withdrawals.service import MIN_WITHDRAWAL_NGN

router = APIRouter(tags=[Topic.TRANSACTIONS, Topic.PROFILE])


class DailyLimitResponse(ApiModel):
    limit_ngn: DecimalString
    remaining_ngn: DecimalString
    has_higher_tier: bool
    minimum_withdrawal_ngn: DecimalString


@router.get("/daily-limit")
def get_daily_limit(user: CurrentUser, dependencies: AppDependencies) -> DailyLimitResponse:
    with dependencies.begin_read() as uow:
        limit_ngn = service.get_daily_limit(uow, user)
        return DailyLimitResponse(
            limit_ngn=limit_ngn,
            remaining_ngn=service.get_remaining_daily_limit(uow, user),
            has_higher_tier=limit_ngn < max(uow.settings.daily_limits_ngn),
            minimum_withdrawal_ngn=MIN_WITHDRAWAL_NGN,
        )
