from datetime import datetime
from uuid import UUID

from canji.automation.alerts.models import AlertStatus
from canji.automation.triggers.schemas import TriggerFields


class PriceAlertResponse(TriggerFields):
    id: UUID
    status: AlertStatus
    created_at: datetime
