from collections.abc import Sequence
from dataclasses import dataclass

from pydantic import JsonValue

from canji.core.schemas import ApiModel
from canji.integrations.gateway_client import GatewayClient
from canji.integrations.push.payloads import build_payload
from canji.integrations.push.protocol import PushMessage


class GatewayPushMessage(PushMessage):
    payload: dict[str, JsonValue]


class PushBatch(ApiModel):
    messages: Sequence[GatewayPushMessage]


class PushReply(ApiModel):
    invalid_device_tokens: set[str]


@dataclass(frozen=True)
class HttpPushSender:
    client: GatewayClient

    def send_messages(self, messages: Sequence[PushMessage]) -> set[str]:
        batch = PushBatch(
            messages=[
                GatewayPushMessage(**message.model_dump(), payload=build_payload(message))
                for message in messages
            ]
        )
        reply = self.client.send_request("POST", "/push-messages", body=batch, reply_type=PushReply)
        return reply.invalid_device_tokens
