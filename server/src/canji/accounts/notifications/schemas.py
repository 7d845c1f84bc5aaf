from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from canji.accounts.notifications.models import NotificationCategory
from canji.core.schemas import ApiModel
from canji.integrations.push.protocol import PushPlatform


class NotificationResponse(ApiModel):
    id: UUID
    category: NotificationCategory
    resource_id: UUID | None
    title: str
    body: str
    is_read: bool
    created_at: datetime


class UnreadCountResponse(ApiModel):
    unread_count: int


class NotificationPreferenceRequest(ApiModel):
    is_push_enabled: bool


class NotificationPreference(NotificationPreferenceRequest):
    category: NotificationCategory
    is_required: bool


class PushDeviceRequest(ApiModel):
    platform: PushPlatform
    device_token: Annotated[str, StringConstraints(max_length=1024, pattern=r"^[!-~]+$")]
    hides_amounts: bool | None = None
