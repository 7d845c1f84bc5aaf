from canji.automation.alerts.models import PriceAlert
from canji.automation.alerts.service import fire_alert
from canji.automation.triggers.service import list_triggered_rows
from canji.core.failure_isolation import isolate_failure
from canji.dependencies import Dependencies


def fire_price_alerts(dependencies: Dependencies) -> None:
    with dependencies.begin_read() as uow:
        alert_ids = [alert.id for alert in list_triggered_rows(uow, PriceAlert)]

    for alert_id in alert_ids:
        with isolate_failure(f"alert_id={alert_id}"), dependencies.begin_write() as uow:
            fire_alert(uow, alert_id)
