from dataclasses import dataclass

from canji.core.schemas import ApiModel, Label
from canji.integrations.gateway_client import GatewayClient
from canji.integrations.identity.protocol import IdentityClaim


class IdentityCheckReply(ApiModel):
    registered_name: Label | None


@dataclass(frozen=True)
class HttpIdentityVerifier:
    client: GatewayClient

    def verify_identity(self, claim: IdentityClaim) -> str | None:
        reply = self.client.send_request(
            "POST", "/identity-checks", body=claim, reply_type=IdentityCheckReply
        )
        return reply.registered_name
