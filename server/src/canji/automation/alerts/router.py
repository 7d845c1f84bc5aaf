from uuid import UUID

from fastapi import APIRouter

from canji.accounts.sessions.authentication import CurrentUser
from canji.accounts.users.ownership import get_row
from canji.accounts.users.service import lock_user
from canji.automation.alerts import service
from canji.automation.alerts.models import PriceAlert
from canji.automation.alerts.schemas import PriceAlertResponse
from canji.automation.triggers.schemas import TriggerRequest
from canji.core.events import Topic
from canji.dependencies import AppDependencies

router = APIRouter(prefix="/price-alerts", tags=[Topic.INSTRUCTIONS])


@router.post("")
def create_price_alert(
    body: TriggerRequest, user: CurrentUser, dependencies: AppDependencies
) -> PriceAlertResponse:
    with dependencies.begin_write() as uow:
        alert = service.create_alert(uow, lock_user(uow, user.id), body)
        return PriceAlertResponse.model_validate(alert)


@router.get("/{alert_id}")
def get_price_alert(
    alert_id: UUID, user: CurrentUser, dependencies: AppDependencies
) -> PriceAlertResponse:
    with dependencies.begin_read() as uow:
        alert = get_row(uow, PriceAlert, alert_id, user_id=user.id)
        return PriceAlertResponse.model_validate(alert)


@router.delete("/{alert_id}")
def cancel_price_alert(
    alert_id: UUID, user: CurrentUser, dependencies: AppDependencies
) -> PriceAlertResponse:
    with dependencies.begin_write() as uow:
        lock_user(uow, user.id)
        alert = get_row(uow, PriceAlert, alert_id, user_id=user.id)
        service.cancel_alert(uow, alert)
        return PriceAlertResponse.model_validate(alert)
