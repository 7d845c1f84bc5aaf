from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from canji.core.assets import AssetCode, Network
from canji.core.schemas import ApiModel
from canji.integrations.banks.protocol import ResolvedAccount
from canji.products.bills.schemas import RecentBillResponse


class BankDestination(ResolvedAccount):
    kind: Literal["bank_account"] = "bank_account"


class PersonDestination(ApiModel):
    kind: Literal["person"] = "person"
    phone: str
    # display_name is None for a customer without a verified name.
    display_name: str | None


class AddressDestination(ApiModel):
    kind: Literal["address"] = "address"
    asset_code: AssetCode
    network: Network
    address: str


class BillDestination(RecentBillResponse):
    kind: Literal["bill"] = "bill"


PayeeDestination = BankDestination | PersonDestination | AddressDestination | BillDestination


class Payee(ApiModel):
    counterparty_id: UUID
    nickname: str | None
    # This counts the user's latest payments to the payee. It is 0 for a payee that is only saved.
    recent_payment_count: int
    destination: Annotated[PayeeDestination, Field(discriminator="kind")]
