from datetime import datetime
from uuid import UUID

from canji.core.schemas import ApiModel


class SessionResponse(ApiModel):
    id: UUID
    device_name: str
    is_current: bool
    created_at: datetime
    last_used_at: datetime
