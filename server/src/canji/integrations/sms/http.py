from dataclasses import dataclass

from canji.core.schemas import ApiModel
from canji.integrations.gateway_client import GatewayClient


class SmsRequest(ApiModel):
    phone: str
    text: str


class SmsReply(ApiModel):
    """Any JSON object acknowledges the message."""


@dataclass(frozen=True)
class HttpSmsSender:
    client: GatewayClient

    def send_sms(self, *, phone: str, text: str) -> None:
        body = SmsRequest(phone=phone, text=text)
        self.client.send_request("POST", "/sms", reply_type=SmsReply, body=body)
