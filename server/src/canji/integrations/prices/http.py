from dataclasses import dataclass
from decimal import Decimal

from canji.core.schemas import ApiModel, DecimalString
from canji.integrations.gateway_client import GatewayClient


class PricesReply(ApiModel):
    prices: dict[str, DecimalString | None]


@dataclass(frozen=True)
class HttpPriceFeed:
    client: GatewayClient

    def fetch_prices(self) -> dict[str, Decimal]:
        reply = self.client.send_request("GET", "/prices", reply_type=PricesReply)
        return {code: value for code, value in reply.prices.items() if value is not None}
