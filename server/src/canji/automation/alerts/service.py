"""Price alerts. They move no money, so they need no PIN and fire on a frozen account too."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select

from canji.accounts.notifications.models import NotificationCategory
from canji.accounts.notifications.service import notify_user
from canji.accounts.users.models import User
from canji.accounts.users.ownership import lock_row
from canji.accounts.users.service import require_undeleted_user
from canji.automation.alerts.models import AlertStatus, PriceAlert
from canji.automation.instructions.service import enforce_open_limit
from canji.automation.triggers.schemas import TriggerFields, TriggerRequest
from canji.automation.triggers.service import describe_trigger, require_unmet_trigger
from canji.core.events import Topic
from canji.core.unit_of_work import UnitOfWork
from canji.money.prices.rates import load_price_snapshot


def list_open_alerts(uow: UnitOfWork, user_id: UUID) -> Sequence[PriceAlert]:
    """Return the alerts of user_id that can still fire, newest first."""
    return uow.session.exec(
        select(PriceAlert)
        .where(PriceAlert.user_id == user_id, col(PriceAlert.ended_at).is_(None))
        .order_by(col(PriceAlert.id).desc())
    ).all()


def create_alert(uow: UnitOfWork, user: User, trigger: TriggerRequest) -> PriceAlert:
    """Add an alert for the locked user, or return an equal open one, so that a retry is safe.

    Raises instruction_limit_reached, prices_stale and order_already_triggered.
    """
    require_undeleted_user(user)
    open_alerts = list_open_alerts(uow, user.id)
    for alert in open_alerts:
        if dict(TriggerFields.model_validate(alert)) == dict(trigger):
            return alert
    enforce_open_limit(len(open_alerts))
    require_unmet_trigger(load_price_snapshot(uow), trigger)

    alert = PriceAlert(
        **dict(trigger),
        trigger_sort_key=float(trigger.trigger_price),
        user_id=user.id,
        created_at=uow.now,
    )
    uow.insert_row(alert)
    uow.publish_topics(user.id, Topic.INSTRUCTIONS)
    return alert


def cancel_alert(uow: UnitOfWork, alert: PriceAlert) -> None:
    """Cancel an alert of a locked user, unless it has ended."""
    if alert.status is AlertStatus.OPEN:
        _end_alert(uow, alert, AlertStatus.CANCELLED)


def fire_alert(uow: UnitOfWork, alert_id: UUID) -> None:
    """Notify the user of a triggered alert, unless it has ended."""
    alert = lock_row(uow, PriceAlert, alert_id)
    if alert.status is not AlertStatus.OPEN:
        return
    _end_alert(uow, alert, AlertStatus.TRIGGERED)
    notify_user(
        uow,
        alert.user_id,
        category=NotificationCategory.PRICE_ALERT,
        resource_id=alert.id,
        title=describe_trigger(alert),
        body="That’s the price you were waiting for. Tap to trade.",
    )


def _end_alert(uow: UnitOfWork, alert: PriceAlert, status: AlertStatus) -> None:
    alert.status = status
    alert.ended_at = uow.now
    uow.publish_topics(alert.user_id, Topic.INSTRUCTIONS)
