from dataclasses import dataclass, field
from datetime import datetime
from urllib.parse import urlencode

from pydantic import Field

from canji.core.schemas import ApiModel, DecimalString, Label, PositiveAmount
from canji.integrations.billers.protocol import (
    BillAccount,
    BillCategory,
    BillCustomer,
    BillOrder,
    BillPlan,
    BillProvider,
    BillResult,
    MeterToken,
    MeterType,
)
from canji.integrations.catalogue_cache import CatalogueCache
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
    renewal_plan: PlanEntry | None = None


class OrderBody(AccountBody):
    reference: str
    created_at: datetime
    payer_phone: str
    amount_ngn: DecimalString
    plan_code: str | None


class PaymentReply(ApiModel):
    status: ProviderStatus
    external_ref: str | None = None
    provider_fee: DecimalString | None = Field(default=None, alias="fee")
    tokens: tuple[MeterToken, ...] = ()
    units: str | None = None


@dataclass(frozen=True)
class HttpBiller:
    client: GatewayClient
    # Payments have their own concurrency limit, so that hung lookups cannot use it up.
    payment_client: GatewayClient
    # Plans are not cached, because a payment debits the listed price.
    cache: CatalogueCache[ProviderEntry] = field(default_factory=CatalogueCache)

    def list_providers(self, category: BillCategory) -> list[BillProvider]:
        path = f"/bill-providers?category={category}"
        entries = self.cache.list_items(
            category,
            lambda: self.client.send_request("GET", path, reply_type=ProvidersReply).providers,
        )
        return [BillProvider(category, **dict(entry)) for entry in entries]

    def list_plans(self, category: BillCategory, provider_code: str) -> list[BillPlan]:
        query = urlencode({"category": category, "providerCode": provider_code})
        reply = self.client.send_request("GET", f"/bill-plans?{query}", reply_type=PlansReply)
        return [BillPlan(**dict(entry)) for entry in reply.plans]

    def find_customer(self, account: BillAccount) -> BillCustomer | None:
        body = AccountBody.model_validate(account)
        reply = self.client.send_request(
            "POST", "/bill-customer-lookups", reply_type=CustomerReply, body=body
        )
        if reply.customer_name is None:
            return None
        renewal_plan = BillPlan(**dict(reply.renewal_plan)) if reply.renewal_plan else None
        return BillCustomer(reply.customer_name, renewal_plan)

    def submit_payment(self, order: BillOrder) -> BillResult:
        body = OrderBody.model_validate(order)
        reply = self.payment_client.send_request(
            "POST", "/bill-payments", reply_type=PaymentReply, body=body
        )
        return BillResult(**dict(reply))

    def query_payment(self, reference: str, created_at: datetime) -> BillResult:
        path = f"/bill-payments/{reference}?{urlencode({'createdAt': created_at.isoformat()})}"
        reply = self.payment_client.send_request("GET", path, reply_type=PaymentReply)
        return BillResult(**dict(reply))

    def fetch_balance(self) -> ProviderBalance:
        reply = self.client.send_request("GET", "/biller-balance", reply_type=BalanceReply)
        return ProviderBalance(reply.amount, reply.as_of)
