"""The totals and rows of one asset in a PDF statement."""

from collections.abc import Iterator
from decimal import Decimal

from sqlmodel import Session, col, select

from canji.core.assets import ASSETS, AssetCode, is_fiat
from canji.core.clock import get_lagos_date
from canji.core.money import ZERO, format_amount, format_exact_amount
from canji.core.networks import NETWORKS
from canji.money.ledger.models import LedgerEntry
from canji.money.transactions.details import (
    BillDetails,
    ChainDetails,
    FundingDetails,
    RemittanceDetails,
    TradeDetails,
    TransferDetails,
    WithdrawalDetails,
)
from canji.money.transactions.models import Transaction, TransactionStatus
from canji.reporting.documents.descriptions import (
    ACCOUNT_LABEL_BY_BILL_CATEGORY,
    calculate_unit_price,
    describe_bill_product,
    describe_type,
    get_narration,
    join_parts,
    mask_account,
)
from canji.reporting.documents.schemas import list_fields
from canji.reporting.statements.entries import (
    Account,
    Entry,
    EntryTransaction,
    describe_order_entry,
    is_available_entry,
    iterate_entries,
)
from canji.reporting.statements.pdf_format import Section
from canji.reporting.statements.pdf_table import TableRow
from canji.reporting.statements.schemas import SectionSummary


def build_section(session: Session, account: Account) -> Section:
    asset_code = account.asset_code
    entries = list(iterate_entries(session, account))
    money_in = sum((entry.amount for entry in entries if entry.amount > 0), ZERO)
    money_out = -sum((entry.amount for entry in entries if entry.amount < 0), ZERO)
    totals = {
        "Opening balance": account.opening_balance,
        "Money in": money_in,
        "Money out": money_out,
        "Closing balance": account.opening_balance + money_in - money_out,
    }
    summary = SectionSummary(
        title=ASSETS[asset_code].name,
        totals=list_fields(
            {label: format_exact_amount(total, asset_code) for label, total in totals.items()}
        ),
        notes=list(_generate_notes(session, account, entries)),
    )
    rows = [_build_row(entry, asset_code) for entry in entries]
    return Section(summary, ("Money in", "Money out", "Balance"), rows)


def _generate_notes(session: Session, account: Account, entries: list[Entry]) -> Iterator[str]:
    pending = _list_pending_transactions(session, account)
    amounts_by_template = {
        "Pending out: {}, already taken from the closing balance.": [
            transaction.amount for transaction in pending if not transaction.is_credit
        ],
        "Pending in: {}, not yet in the closing balance.": [
            transaction.amount for transaction in pending if transaction.is_credit
        ],
        "Set aside for orders: {}, already taken from the closing balance.": [
            -amount for amount in _list_order_amounts(session, account)
        ],
        "Money in includes {} that came back from reversals and orders.": [
            entry.amount for entry in entries if _is_return(entry)
        ],
    }
    for template, amounts in amounts_by_template.items():
        if total := sum(amounts, ZERO):
            yield template.format(format_exact_amount(total, account.asset_code))


def _is_return(entry: Entry) -> bool:
    transaction = entry.transaction
    return entry.amount > 0 and (transaction is None or transaction.is_reversed_by(entry.amount))


def _list_pending_transactions(session: Session, account: Account) -> list[Transaction]:
    """Omits a USSD code that nobody has paid, which anyone can request for any amount."""
    transactions = session.exec(
        select(Transaction).where(
            Transaction.status == TransactionStatus.PENDING,
            Transaction.user_id == account.user_id,
            Transaction.asset_code == account.asset_code,
            Transaction.created_at < account.end_time,
        )
    )
    return [
        transaction
        for transaction in transactions
        if not (isinstance(transaction.details, FundingDetails) and transaction.details.dial_string)
    ]


def _list_order_amounts(session: Session, account: Account) -> list[Decimal]:
    query = select(col(LedgerEntry.amount)).where(
        is_available_entry(account.user_id, account.asset_code),
        col(LedgerEntry.transaction_id).is_(None),
        LedgerEntry.created_at < account.end_time,
    )
    return list(session.exec(query))


def _build_row(entry: Entry, asset_code: AssetCode) -> TableRow:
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
        return describe_order_entry(entry), ""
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
        title = f"Sold {format_exact_amount(trade.amount, trade.asset_code)}"
    else:
        title = f"Bought {format_exact_amount(trade.to_amount, trade.to_asset_code)}"
    fee = format_exact_amount(trade.get_trade_fee(details, price.price_asset), price.price_asset)
    return title, f"At {format_amount(price.amount, price.price_asset)} · fee {fee}"
