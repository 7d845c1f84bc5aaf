from datetime import datetime
from typing import Annotated, Literal, Protocol
from uuid import UUID

from pydantic import Field, StringConstraints

from canji.core.schemas import ApiModel, DecimalString
from canji.integrations.provider import ProviderBalance, ProviderResult, ProviderStatus

# Safe as a URL path segment.
RailIdentifier = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{1,100}$")]


class Bank(ApiModel):
    code: str
    name: str
    short_name: str
    supports_ussd: bool


class ResolvedAccount(ApiModel):
    bank_code: str
    # The bank's short name.
    bank_name: str
    account_number: str
    account_name: str


class Payout(ApiModel):
    reference: str
    bank_code: str
    account_number: str
    account_name: str
    amount: DecimalString


class VirtualAccountDetails(ApiModel):
    bank_name: str
    account_number: str
    account_name: str


class UssdCharge(ApiModel):
    reference: str
    customer_id: UUID
    bank_code: str
    amount: DecimalString
    expires_at: datetime


class IncomingDeposit(ApiModel):
    """A transfer into a virtual account, or the payment of a USSD charge."""

    id: RailIdentifier
    status: Literal[ProviderStatus.PENDING, ProviderStatus.SUCCEEDED, ProviderStatus.FAILED]
    customer_id: UUID
    amount: Annotated[DecimalString, Field(gt=0)]
    ussd_reference: str | None = None
    sender_name: str | None = None
    sender_bank_name: str | None = None
    session_id: str | None = None


class DepositChanges(ApiModel):
    deposits: list[IncomingDeposit]
    # The position after the last of deposits.
    cursor: str


class BankRail(Protocol):
    """Naira payments in and out. Every method raises ProviderError for an unknown outcome."""

    def list_banks(self) -> list[Bank]: ...

    def resolve_account(self, bank_code: str, account_number: str) -> ResolvedAccount | None:
        """Return the account and its holder, or None if the bank has no such account."""

    def submit_payout(self, payout: Payout) -> ProviderResult:
        """Pay at most once per payout.reference."""

    def query_payout(self, reference: str) -> ProviderResult: ...

    def assign_virtual_account(self, customer_id: UUID, holder_name: str) -> VirtualAccountDetails:
        """Open or rename the account of customer_id. Its number never changes."""

    def create_ussd_charge(self, charge: UssdCharge) -> str:
        """Return the dial string that pays charge."""

    def find_deposit(self, deposit_id: str) -> IncomingDeposit | None: ...

    def list_deposit_changes(self, cursor: str | None) -> DepositChanges:
        """Return one page of the deposits that arrived or changed after cursor, oldest first."""

    def fetch_balance(self) -> ProviderBalance:
        """Return the Naira in the platform's accounts."""
