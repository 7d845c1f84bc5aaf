from dataclasses import dataclass, field
from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Literal, Protocol, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from canji.core.money import ZERO
from canji.core.schemas import ApiModel, DecimalString, DisplayText
from canji.integrations.identity.protocol import IdNumberType
from canji.integrations.provider import ProviderBalance, ProviderResult, ProviderStatus

# A RailIdentifier is safe as a URL path segment.
RailIdentifier = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{1,100}$")]
DepositId = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-][A-Za-z0-9_|.:-]{0,99}$")]


class Bank(ApiModel):
    code: str
    name: str
    short_name: str
    supports_ussd: bool


class ResolvedAccount(ApiModel):
    bank_code: str
    # bank_name is the bank's short name.
    bank_name: str
    account_number: str
    account_name: DisplayText


class Payout(ApiModel):
    reference: str
    bank_code: str
    account_number: str
    account_name: str
    amount: DecimalString
    narration: str | None = None


class HolderIdentity(ApiModel):
    id_type: IdNumberType
    id_number: str = Field(repr=False)


class AccountHolder(ApiModel):
    # holder_name is the name that senders see.
    holder_name: str
    # Both are None until the customer has a legal name.
    first_name: str | None
    last_name: str | None
    email: str | None
    phone: str
    # identity is set only in the request in which the customer entered the number, which is never
    # stored.
    identity: HolderIdentity | None


class VirtualAccountStatus(StrEnum):
    ACTIVE = auto()
    PENDING = auto()
    IDENTITY_REQUIRED = auto()


class VirtualAccountDetails(ApiModel):
    bank_name: str
    account_number: str
    account_name: str


class VirtualAccountResult(ApiModel):
    status: VirtualAccountStatus
    account: VirtualAccountDetails | None = None

    @model_validator(mode="after")
    def validate_account(self) -> Self:
        if (self.status is VirtualAccountStatus.ACTIVE) != (self.account is not None):
            raise ValueError("account must be set exactly when status=active")
        return self


class UssdCharge(ApiModel):
    reference: str
    customer_id: UUID
    email: str | None
    bank_code: str
    amount: DecimalString
    expires_at: datetime


class IncomingDeposit(ApiModel):
    """A transfer into a virtual account, or the payment of a USSD charge."""

    id: DepositId
    status: Literal[ProviderStatus.PENDING, ProviderStatus.SUCCEEDED, ProviderStatus.FAILED]
    customer_id: UUID
    amount: Annotated[DecimalString, Field(gt=0)]
    # fee is the part of amount that the provider keeps. The customer is credited all of amount.
    fee: Annotated[DecimalString, Field(ge=0)] = ZERO
    ussd_reference: str | None = None
    sender_name: DisplayText | None = None
    sender_bank_name: str | None = None
    sender_bank_code: str | None = None
    sender_account_number: str | None = None
    narration: str | None = None
    session_id: str | None = None


@dataclass(frozen=True)
class DepositPage:
    deposits: list[IncomingDeposit]
    next_page_token: str | None
    # invalid_ids has the id of each entry that is not a valid deposit, or None if its id is invalid
    # too.
    invalid_ids: list[str | None] = field(default_factory=list)


class BankRail(Protocol):
    """Naira payments in and out. Every method raises ProviderError for an unknown outcome."""

    def list_banks(self) -> list[Bank]: ...

    def resolve_account(self, bank_code: str, account_number: str) -> ResolvedAccount | None:
        """Return the account and its holder, or None if the bank has no such account."""

    def submit_payout(self, payout: Payout) -> ProviderResult:
        """Pay at most once per payout.reference."""

    def query_payout(self, reference: str) -> ProviderResult: ...

    def assign_virtual_account(
        self, customer_id: UUID, holder: AccountHolder
    ) -> VirtualAccountResult:
        """Open or rename the account of customer_id. Its number never changes."""

    def create_ussd_charge(self, charge: UssdCharge) -> str:
        """Return the dial string that pays charge."""

    def find_deposit(self, deposit_id: str) -> IncomingDeposit | None: ...

    def list_deposits(self, start: datetime, end: datetime, page_token: str | None) -> DepositPage:
        """Return one page of the deposits created from start to end inclusive, in any order."""

    def fetch_balance(self) -> ProviderBalance:
        """Return the Naira in the platform's accounts."""
