"""How receipts and statements word a transaction. Neither shows a nickname, which is private."""

from datetime import date, datetime
from decimal import Decimal
from typing import NamedTuple

from canji.core.assets import AssetCode
from canji.core.clock import format_day, format_time_of_day, get_lagos_date
from canji.core.display_text import mask_number
from canji.core.money import round_down, round_to_nearest
from canji.money.transactions.details import (
    AdjustmentDetails,
    BillDetails,
    FundingDetails,
    TransactionDetails,
    TransferDetails,
    WithdrawalDetails,
)
from canji.money.transactions.models import TransactionType

ONE_PERCENT = Decimal("0.01")
DESCRIPTION_BY_TYPE = {
    TransactionType.FUND: "Funding",
    TransactionType.WITHDRAW: "Withdrawal",
    TransactionType.BUY: "Buy",
    TransactionType.SELL: "Sell",
    TransactionType.SWAP: "Swap",
    TransactionType.SEND: "Sent",
    TransactionType.RECEIVE: "Received",
    TransactionType.REMITTANCE: "Money from abroad",
    TransactionType.BILL: "Bill payment",
    TransactionType.INVEST: "Investment",
    TransactionType.INVEST_PAYOUT: "Investment payout",
    TransactionType.LOAN_DISBURSE: "Loan",
    TransactionType.LOAN_REPAY: "Loan repayment",
}
DESCRIPTION_BY_ADJUSTMENT_REASON = {
    "chargeback": "Taken back by PayPal",
    "forfeit": "Balance given up",
    "recovery": "Balance correction",
}
ACCOUNT_LABEL_BY_BILL_CATEGORY = {
    "airtime": "Phone",
    "data": "Phone",
    "electricity": "Meter",
    "tv": "Smartcard",
}


class UnitPrice(NamedTuple):
    """One unit_asset costs amount of price_asset."""

    amount: Decimal
    price_asset: AssetCode
    unit_asset: AssetCode


def calculate_unit_price(rate: Decimal, from_asset: AssetCode, to_asset: AssetCode) -> UnitPrice:
    """State a trade's rate as the price of its more valuable asset, as the app does."""
    if rate >= 1:
        return UnitPrice(round_to_nearest(rate, to_asset), to_asset, from_asset)
    return UnitPrice(round_to_nearest(1 / rate, from_asset), from_asset, to_asset)


def calculate_source_fee(from_amount: Decimal, from_asset: AssetCode, fee_pct: Decimal) -> Decimal:
    """Return a trade's fee in the asset that was paid. It is the same share of both sides."""
    return round_down(from_amount * fee_pct * ONE_PERCENT, from_asset)


def describe_type(transaction_type: TransactionType, details: TransactionDetails) -> str:
    if type(details) is AdjustmentDetails:
        return DESCRIPTION_BY_ADJUSTMENT_REASON[details.reason]
    return DESCRIPTION_BY_TYPE[transaction_type]


def describe_bill_product(details: BillDetails) -> str:
    """Return "MTN airtime", "DStv Confam" or "Ikeja Electric"."""
    product = "airtime" if details.category == "airtime" else details.plan_name
    return f"{details.provider_name} {product}" if product else details.provider_name


def get_narration(details: TransactionDetails) -> str | None:
    match details:
        case WithdrawalDetails() | FundingDetails():
            return details.narration
        case TransferDetails():
            return details.note
    return None


def mask_account(name: str | None, number: str | None) -> str:
    """Return "GTBank ··4321", or whichever part is known."""
    return " ".join(filter(None, [name, number and mask_number(number)]))


def join_parts(*parts: str | None) -> str:
    return " · ".join(filter(None, parts))


def format_long_date(day: date) -> str:
    return f"{format_day(day)} {day.year}"


def format_long_timestamp(timestamp: datetime) -> str:
    """Return the Africa/Lagos time of timestamp, such as "8 January 2027, 9:38 am"."""
    return f"{format_long_date(get_lagos_date(timestamp))}, {format_time_of_day(timestamp)}"
