from uuid import UUID

from canji.core.schemas import ApiModel
from canji.money.payments.models import ResourceType


class PaymentResponse(ApiModel):
    resource_type: ResourceType
    resource_id: UUID
