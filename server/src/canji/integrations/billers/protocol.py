from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from typing import Protocol

from canji.integrations.provider import ProviderBalance, ProviderResult


class BillCategory(StrEnum):
    TV = "tv"
    ELECTRICITY = "electricity"
    AIRTIME = "airtime"
    DATA = "data"


class MeterType(StrEnum):
    PREPAID = "prepaid"
    POSTPAID = "postpaid"


class TokenKind(StrEnum):
    CREDIT = auto()
    # This token updates the meter's key. It must be entered before the credit token.
    KEY_CHANGE = auto()


@dataclass(frozen=True)
class BillProvider:
    category: BillCategory
    # code is unique within category.
    code: str
    name: str
    # For a mobile network, these are the national prefixes that it was allocated, such as "0803".
    phone_prefixes: tuple[str, ...] = ()


@dataclass(frozen=True)
class BillPlan:
    code: str
    name: str
    price_ngn: Decimal
    validity_days: int


@dataclass(frozen=True)
class BillCustomer:
    name: str
    # renewal_plan is the subscription that a smartcard has now, at its price for this customer.
    renewal_plan: BillPlan | None = None


@dataclass(frozen=True, kw_only=True)
class BillAccount:
    category: BillCategory
    provider_code: str
    # customer_ref is a meter, account or smartcard number, or an E.164 phone number.
    customer_ref: str
    # meter_type is set for electricity.
    meter_type: MeterType | None = None


@dataclass(frozen=True, kw_only=True)
class BillOrder(BillAccount):
    reference: str
    # created_at is the same on every attempt, because a provider's request id can include it.
    created_at: datetime
    payer_phone: str
    amount_ngn: Decimal
    plan_code: str | None = None


@dataclass(frozen=True)
class MeterToken:
    kind: TokenKind
    value: str


@dataclass(frozen=True)
class BillResult(ProviderResult):
    tokens: tuple[MeterToken, ...] = ()
    units: str | None = None


class Biller(Protocol):
    """Every method raises ProviderError."""

    def list_providers(self, category: BillCategory) -> list[BillProvider]: ...

    def list_plans(self, category: BillCategory, provider_code: str) -> list[BillPlan]:
        """Return the current plans of a TV or data provider."""

    def find_customer(self, account: BillAccount) -> BillCustomer | None:
        """Return the owner of a meter or smartcard, or None if the provider does not know it."""

    def submit_payment(self, order: BillOrder) -> BillResult:
        """Pay at most once per order.reference."""

    def query_payment(self, reference: str, created_at: datetime) -> BillResult: ...

    def fetch_balance(self) -> ProviderBalance:
        """Return the Naira that remains prepaid."""
