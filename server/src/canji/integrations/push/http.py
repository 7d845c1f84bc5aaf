from collections.abc import Sequence
from dataclasses import dataclass

from canji.core.schemas import ApiModel
from canji.integrations.gateway_client import GatewayClient
from canji.integrations.push.protocol import PushMessage


class PushBatch(ApiModel):
    messages: Sequence[PushMessage]


class PushReply(ApiModel):
    invalid_device_tokens: set[str]


@dataclass(frozen=True)
class HttpPushSender:
    client: GatewayClient

    def send_messages(self, messages: Sequence[PushMessage]) -> set[str]:
        reply = self.client.send_request(
            "POST", "/push-messages", body=PushBatch(messages=messages), reply_type=PushReply
        )
        return reply.invalid_device_tokens
