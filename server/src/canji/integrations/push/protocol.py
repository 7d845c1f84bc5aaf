from collections.abc import Sequence
from enum import StrEnum, auto
from typing import Protocol

from canji.core.schemas import ApiModel


class PushPlatform(StrEnum):
    ANDROID = auto()
    IOS = auto()


class PushMessage(ApiModel):
    # reference is the same on every attempt to deliver one notification to one device.
    reference: str
    platform: PushPlatform
    # device_token is the native FCM or APNs token.
    device_token: str
    title: str
    body: str
    data: dict[str, str]


class PushSender(Protocol):
    def send_messages(self, messages: Sequence[PushMessage]) -> set[str]:
        """Queue messages and return the device tokens that are invalid. Raises ProviderError."""
