"""Turns one ledger entry into a table row of a PDF statement."""

from datetime import datetime
from decimal import Decimal
from typing import NamedTuple

from canji.core.assets import AssetCode, is_fiat
from canji.core.clock import get_lagos_date
from canji.core.money import format_amount, format_exact_amount
from canji.core.networks import NETWORKS
from canji.money.transactions.details import (
    BillDetails,
    ChainDetails,
    FundingDetails,
    RemittanceDetails,
    TradeDetails,
    TransferDetails,
    WithdrawalDetails,
)
from canji.money.transactions.models import TransactionStatus
from canji.reporting.documents.descriptions import (
    ACCOUNT_LABEL_BY_BILL_CATEGORY,
    calculate_unit_price,
    describe_bill_product,
    describe_type,
    get_narration,
    join_parts,
    mask_account,
)
from canji.reporting.statements.entries import (
    EntryTransaction,
    describe_order_entry,
)
from canji.reporting.statements.pdf_table import TableRow


class Entry(NamedTuple):
    created_at: datetime
    amount: Decimal
    balance: Decimal
    transaction: EntryTransaction | None


def build_row(entry: Entry, asset_code: AssetCode) -> TableRow:
    def format_number(amount: Decimal) -> str:
        return f"{amount:,.2f}" if is_fiat(asset_code) else f"{amount.normalize():,f}"

    amount = format_number(abs(entry.amount))
    money_in, money_out = (amount, "") if entry.amount > 0 else ("", amount)
    title, caption = _describe_entry(entry)
    amounts = (money_in, money_out, format_number(entry.balance))
    return TableRow(get_lagos_date(entry.created_at), title, caption, amounts)


def _describe_entry(entry: Entry) -> tuple[str, str]:
    transaction = entry.transaction
    if transaction is None:
        return describe_order_entry(entry.amount), ""
    title, terms = _describe_transaction(transaction)
    if transaction.is_reversed_by(entry.amount):
        title = f"Reversal: {title}"
    elif transaction.status is not TransactionStatus.COMPLETED:
        title = f"{title} ({transaction.status})"
    return title, join_parts(terms, get_narration(transaction.details), transaction.reference)


def _describe_transaction(transaction: EntryTransaction) -> tuple[str, str | None]:
    description = describe_type(transaction.type, transaction.details)

    def name_party(name: str | None) -> str:
        return f"{'From' if transaction.type.is_credit else 'To'} {name}" if name else description

    match details := transaction.details:
        case TradeDetails():
            return _describe_trade(transaction, details)
        case WithdrawalDetails():
            account = mask_account(details.bank_name, details.account_number)
            return name_party(details.account_name), account
        case FundingDetails():
            account = mask_account(details.bank_name, details.sender_account_number)
            return name_party(details.sender_name), account
        case TransferDetails():
            return name_party(transaction.counterparty), "Canji"
        case RemittanceDetails():
            fee = format_exact_amount(details.paypal_fee, transaction.asset_code)
            return name_party(transaction.counterparty), f"PayPal · fee {fee}"
        case ChainDetails():
            return f"{description} on {NETWORKS[details.network].name}", transaction.counterparty
        case BillDetails():
            account_label = ACCOUNT_LABEL_BY_BILL_CATEGORY[details.category]
            return describe_bill_product(details), mask_account(account_label, details.customer_ref)
    return description, transaction.counterparty


def _describe_trade(trade: EntryTransaction, details: TradeDetails) -> tuple[str, str]:
    if trade.to_asset_code is None or trade.to_amount is None:
        raise TypeError(f"reference={trade.reference} has no to_asset_code or to_amount")
    price = calculate_unit_price(details.rate, trade.asset_code, trade.to_asset_code)
    if price.unit_asset is trade.asset_code:
        title = f"Sold {format_amount(trade.amount, trade.asset_code)}"
    else:
        title = f"Bought {format_amount(trade.to_amount, trade.to_asset_code)}"
    fee = format_amount(trade.get_fee(price.price_asset), price.price_asset)
    return title, f"At {format_amount(price.amount, price.price_asset)} · fee {fee}"
