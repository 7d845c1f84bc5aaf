import random
import re
from dataclasses import asdict, dataclass, replace
from datetime import datetime
from decimal import Decimal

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
    TokenKind,
)
from canji.integrations.provider import ProviderBalance, ProviderStatus
from dev.fakes.balance import FakeBalance
from dev.fakes.biller_catalogue import PROVIDERS, RENEWAL_PLANS, list_sample_plans
from dev.fakes.context import FakeContext
from dev.fakes.fees import FakeFees
from dev.fakes.rail import DEBITED_STATUSES, RailName
from dev.fakes.state_store import Collection

TARIFF_NGN_PER_KWH = Decimal(225)
# A meter whose number ends in this also gets two key-change tokens.
KEY_CHANGE_SUFFIX = "333"
DEFAULT_CUSTOMER_NAME = "Adaeze Okafor"
CUSTOMER_NAME_BY_LAST_DIGIT = {
    "3": "Musa Abdullahi",
    "5": "Fọláṣadé Adébáyọ̀",
    "9": "Oluwadamilare Chukwuemeka Abdulrahman Ogunbanjo-Nwachukwu Jr",
}


@dataclass(frozen=True, kw_only=True)
class StoredOrder(BillAccount):
    reference: str
    amount_ngn: Decimal
    plan_code: str | None
    # Both are absent from the records of an older dev server.
    created_at: datetime | None = None
    payer_phone: str | None = None


class FakeBiller:
    """Knows every meter and smartcard of 10 to 13 digits, except one that is all zeros."""

    def __init__(self, context: FakeContext) -> None:
        self._payment_rail = context.rails[RailName.BILLS]
        self._lookup_rail = context.rails[RailName.BILL_LOOKUP]
        self.balance = FakeBalance(context.store, "biller")
        self._payment_rail.status_listeners.append(self._update_balance)
        self.orders = Collection(context.store, "bill_orders", StoredOrder)
        self.fees = FakeFees(context.store, "bill")
        # price_overrides is keyed by plan code.
        self.price_overrides = Collection(context.store, "bill_plan_prices", Decimal)

    def list_providers(self, category: BillCategory) -> list[BillProvider]:
        self._lookup_rail.require_availability()
        return [provider for provider in PROVIDERS if provider.category is category]

    def list_plans(self, category: BillCategory, provider_code: str) -> list[BillPlan]:
        self._lookup_rail.require_availability()
        return list(map(self._apply_price_override, list_sample_plans(category, provider_code)))

    def find_customer(self, account: BillAccount) -> BillCustomer | None:
        self._lookup_rail.require_availability()
        if not re.fullmatch(r"(?!0+$)\d{10,13}", account.customer_ref):
            return None
        name = CUSTOMER_NAME_BY_LAST_DIGIT.get(account.customer_ref[-1], DEFAULT_CUSTOMER_NAME)
        renewal_plan = RENEWAL_PLANS.get(account.provider_code)
        return BillCustomer(name, renewal_plan and self._apply_price_override(renewal_plan))

    def submit_payment(self, order: BillOrder) -> BillResult:
        stored_order = StoredOrder(**asdict(order))
        self.orders.set_value(order.reference, stored_order)
        self.fees.assign_fee(order.reference)
        status = self._payment_rail.submit_operation(order.reference)
        return _build_result(stored_order, status, self.fees.get_fee(order.reference))

    def query_payment(self, reference: str, created_at: datetime) -> BillResult:
        status = self._payment_rail.query_operation(reference)
        order = self.orders.find_value(reference)
        if order is None:
            return BillResult(status)
        if order.created_at not in (None, created_at):
            return BillResult(ProviderStatus.NOT_FOUND)
        return _build_result(order, status, self.fees.get_fee(reference))

    def fetch_balance(self) -> ProviderBalance:
        self._payment_rail.require_reply()
        return ProviderBalance(self.balance.get_amount())

    def _apply_price_override(self, plan: BillPlan) -> BillPlan:
        return replace(plan, price_ngn=self.price_overrides.find_value(plan.code) or plan.price_ngn)

    def _update_balance(
        self, reference: str, previous_status: ProviderStatus, status: ProviderStatus
    ) -> None:
        if order := self.orders.find_value(reference):
            sign = (previous_status in DEBITED_STATUSES) - (status in DEBITED_STATUSES)
            self.balance.add_amount(sign * (order.amount_ngn + self.fees.get_fee(reference)))


def _build_result(order: StoredOrder, status: ProviderStatus, fee: Decimal) -> BillResult:
    # The generator is seeded, so that every query of one order gives the same tokens.
    generator = random.Random(order.reference)
    result = BillResult(
        status,
        external_ref=f"{generator.randrange(10**16):016}",
        provider_fee=fee if status in DEBITED_STATUSES else None,
    )
    if status is not ProviderStatus.SUCCEEDED or order.meter_type is not MeterType.PREPAID:
        return result

    key_change_count = 2 if order.customer_ref.endswith(KEY_CHANGE_SUFFIX) else 0
    kinds = [TokenKind.CREDIT] + [TokenKind.KEY_CHANGE] * key_change_count
    # Some distributors prefix their tokens like this.
    tokens = tuple(MeterToken(kind, f"Token : {generator.randrange(10**20):020}") for kind in kinds)
    return replace(result, tokens=tokens, units=f"{order.amount_ngn / TARIFF_NGN_PER_KWH:,.1f} kWh")
