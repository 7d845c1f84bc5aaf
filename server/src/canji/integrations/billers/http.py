from dataclasses import dataclass
from urllib.parse import urlencode

from canji.core.schemas import ApiModel, DecimalString, Label, PositiveAmount
from canji.integrations.billers.protocol import (
    BillAccount,
    BillCategory,
    BillOrder,
    BillPlan,
    BillProvider,
    BillResult,
    MeterToken,
    MeterType,
)
from canji.integrations.gateway_client import BalanceReply, GatewayClient
from canji.integrations.provider import ProviderBalance, ProviderStatus


class ProviderEntry(ApiModel):
    code: Label
    name: Label
    phone_prefixes: tuple[str, ...] = ()


class ProvidersReply(ApiModel):
    providers: list[ProviderEntry]


class PlanEntry(ApiModel):
    code: Label
    name: Label
    price_ngn: PositiveAmount
    validity_days: int


class PlansReply(ApiModel):
    plans: list[PlanEntry]


class AccountBody(ApiModel):
    category: BillCategory
    provider_code: str
    customer_ref: str
    meter_type: MeterType | None


class CustomerReply(ApiModel):
    customer_name: Label | None


class OrderBody(AccountBody):
    reference: str
    amount_ngn: DecimalString
    plan_code: str | None


class PaymentReply(ApiModel):
    status: ProviderStatus
    external_ref: str | None = None
    tokens: tuple[MeterToken, ...] = ()
    units: str | None = None


@dataclass(frozen=True)
class HttpBiller:
    client: GatewayClient

    def list_providers(self, category: BillCategory) -> list[BillProvider]:
        path = f"/bill-providers?category={category}"
        reply = self.client.send_request("GET", path, reply_type=ProvidersReply)
        return [BillProvider(category, **dict(entry)) for entry in reply.providers]

    def list_plans(self, category: BillCategory, provider_code: str) -> list[BillPlan]:
        query = urlencode({"category": category, "providerCode": provider_code})
        reply = self.client.send_request("GET", f"/bill-plans?{query}", reply_type=PlansReply)
        return [BillPlan(**dict(entry)) for entry in reply.plans]

    def find_customer_name(self, account: BillAccount) -> str | None:
        body = AccountBody.model_validate(account)
        return self.client.send_request(
            "POST", "/bill-customer-lookups", reply_type=CustomerReply, body=body
        ).customer_name

    def submit_payment(self, order: BillOrder) -> BillResult:
        body = OrderBody.model_validate(order)
        reply = self.client.send_request(
            "POST", "/bill-payments", reply_type=PaymentReply, body=body
        )
        return BillResult(**dict(reply))

    def query_payment(self, reference: str) -> BillResult:
        path = f"/bill-payments/{reference}"
        return BillResult(**dict(self.client.send_request("GET", path, reply_type=PaymentReply)))

    def fetch_balance(self) -> ProviderBalance:
        reply = self.client.send_request("GET", "/biller-balance", reply_type=BalanceReply)
        return ProviderBalance(reply.amount, reply.as_of)
