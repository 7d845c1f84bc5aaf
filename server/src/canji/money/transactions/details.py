"""What a receipt shows for each kind of transaction.

Details are stored with the transaction, so a list needs one query and a receipt does not change
when a saved bank account or a plan does. A new field needs a default for the stored rows.
"""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import Dialect, Text, TypeDecorator

from canji.core.assets import AssetCode, Network
from canji.core.money import ZERO
from canji.core.schemas import ApiModel, DecimalString, DisplayText


class TradeDetails(ApiModel):
    kind: Literal["trade"] = "trade"
    rate: DecimalString
    fee_pct: DecimalString


class SaleTerms(ApiModel):
    """The terms of the trade that paid for a cash-out."""

    rate: DecimalString
    fee_pct: DecimalString
    fee_ngn: DecimalString


class WithdrawalDetails(ApiModel):
    kind: Literal["withdrawal"] = "withdrawal"
    bank_code: str
    bank_name: str
    account_number: str
    account_name: DisplayText
    narration: DisplayText | None = None
    # For a cash-out, both describe what was sold to pay for the withdrawal.
    sold_asset_code: AssetCode | None = None
    sold_amount: DecimalString | None = None
    # sale_terms is also None for a cash-out from before release 2.0.0.
    sale_terms: SaleTerms | None = None
    # is_delayed is set once the bank has left the payout unconfirmed for longer than usual.
    is_delayed: bool = False


class FundingDetails(ApiModel):
    kind: Literal["funding"] = "funding"
    method: Literal["bank_transfer", "ussd"]
    bank_name: DisplayText | None = None
    sender_name: DisplayText | None = None
    # Some banks mask part of the number.
    sender_account_number: DisplayText | None = None
    narration: DisplayText | None = None
    # dial_string is set for a USSD request until the bank reports a payment of it.
    dial_string: str | None = None
    expires_at: datetime | None = None


class ChainDetails(ApiModel):
    kind: Literal["chain"] = "chain"
    network: Network
    address: str
    # is_delayed is set once the network has left a send unconfirmed for longer than usual.
    is_delayed: bool = False
    confirmation_count: int | None = None
    required_confirmation_count: int | None = None
    # is_frozen is set for a deposit that failed because the token's issuer has blacklisted address.
    is_frozen: bool = False


class TransferDetails(ApiModel):
    kind: Literal["transfer"] = "transfer"
    note: DisplayText | None = None
    # address is set if the sender paid the recipient's deposit address.
    address: str | None = None
    # network is the one that the sender chose for address. It is also None for a transfer from
    # before release 2.0.0.
    network: Network | None = None


class BillToken(ApiModel):
    label: str
    value: str


class BillDetails(ApiModel):
    kind: Literal["bill"] = "bill"
    category: Literal["tv", "electricity", "airtime", "data"]
    provider_name: str
    customer_ref: str
    customer_name: DisplayText | None = None
    meter_type: Literal["prepaid", "postpaid"] | None = None
    plan_name: str | None = None
    tokens: tuple[BillToken, ...] = ()
    units: str | None = None
    # is_delayed is set once the provider has left the payment unconfirmed for longer than usual.
    is_delayed: bool = False


class RemittanceDetails(ApiModel):
    kind: Literal["remittance"] = "remittance"
    gross_amount: DecimalString
    paypal_fee: DecimalString
    # refunded_amount is what PayPal returned to the sender before the credit. The transaction's
    # amount excludes it.
    refunded_amount: DecimalString = ZERO
    # For a reversal that the balance did not cover, shortfall is the part of amount that was not
    # debited.
    shortfall: DecimalString | None = None


class InvestmentDetails(ApiModel):
    kind: Literal["investment"] = "investment"
    investment_id: UUID
    plan_name: str
    annual_rate_pct: DecimalString
    matures_at: datetime
    # This is the amount expected at maturity for type=invest, and the amount paid otherwise.
    interest: DecimalString


class LoanDetails(ApiModel):
    kind: Literal["loan"] = "loan"
    loan_id: UUID
    outstanding_after: DecimalString
    due_at: datetime
    is_automatic: bool = False


class AdjustmentDetails(ApiModel):
    kind: Literal["adjustment"] = "adjustment"
    reason: Literal["forfeit", "chargeback", "recovery"]
    # original_transaction_id names the transaction that a chargeback or a recovery corrects.
    original_transaction_id: UUID | None = None


TransactionDetails = Annotated[
    TradeDetails
    | WithdrawalDetails
    | FundingDetails
    | ChainDetails
    | TransferDetails
    | BillDetails
    | RemittanceDetails
    | InvestmentDetails
    | LoanDetails
    | AdjustmentDetails,
    Field(discriminator="kind"),
]

DETAILS_ADAPTER: TypeAdapter[TransactionDetails] = TypeAdapter(TransactionDetails)


class DetailsJson(TypeDecorator[TransactionDetails]):
    impl = Text
    cache_ok = True

    def process_bind_param(self, value: TransactionDetails | None, dialect: Dialect) -> str | None:
        return None if value is None else value.model_dump_json()

    def process_result_value(
        self, value: str | None, dialect: Dialect
    ) -> TransactionDetails | None:
        return None if value is None else DETAILS_ADAPTER.validate_json(value)
