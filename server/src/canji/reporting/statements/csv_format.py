import csv
import io
from collections.abc import Iterator
from decimal import Decimal

from canji.core.clock import LAGOS_TIME_ZONE
from canji.core.money import format_decimal, round_down
from canji.core.spreadsheets import BYTE_ORDER_MARK, escape_formula
from canji.money.ledger.models import LedgerEntry
from canji.money.transactions.details import AdjustmentDetails
from canji.money.transactions.models import Transaction, TransactionType
from canji.reporting.statements.service import AssetStatement, Statement

TIME_COLUMN = "Date (Lagos time)"
COLUMNS = (
    TIME_COLUMN,
    "Asset",
    "Description",
    "Counterparty",
    "Reference",
    "Status",
    "Money in",
    "Money out",
    "Balance",
)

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


def format_statement(statement: Statement) -> str:
    output = io.StringIO()
    writer = csv.DictWriter(output, COLUMNS, quoting=csv.QUOTE_ALL)
    writer.writeheader()
    for asset in statement.assets:
        writer.writerows(_generate_rows(statement, asset))
    return BYTE_ORDER_MARK + output.getvalue()


def _generate_rows(statement: Statement, asset: AssetStatement) -> Iterator[dict[str, str]]:
    def format_number(amount: Decimal) -> str:
        return format_decimal(round_down(amount, asset.asset_code))

    def create_row(time: str, description: str, balance: Decimal) -> dict[str, str]:
        return {
            TIME_COLUMN: time,
            "Asset": asset.asset_code,
            "Description": description,
            "Balance": format_number(balance),
        }

    balance = asset.opening_balance
    yield create_row(str(statement.from_date), "Opening balance", balance)
    for entry, transaction in asset.entries:
        balance += entry.amount
        time = f"{entry.created_at.astimezone(LAGOS_TIME_ZONE):%Y-%m-%d %H:%M:%S}"
        row = create_row(time, _describe_entry(entry, transaction), balance)
        row["Money in" if entry.amount > 0 else "Money out"] = format_number(abs(entry.amount))
        if transaction:
            row["Counterparty"] = escape_formula(transaction.counterparty or "")
            row["Reference"] = transaction.reference
            row["Status"] = transaction.status.capitalize()
        yield row
    yield create_row(str(statement.to_date), "Closing balance", balance)


def _describe_entry(entry: LedgerEntry, transaction: Transaction | None) -> str:
    if transaction is None:
        return "Set aside for an order" if entry.amount < 0 else "Released from an order"
    if isinstance(transaction.details, AdjustmentDetails):
        return DESCRIPTION_BY_ADJUSTMENT_REASON[transaction.details.reason]
    description = DESCRIPTION_BY_TYPE[transaction.type]
    if transaction.to_asset_code:
        return f"{description}: {transaction.asset_code} to {transaction.to_asset_code}"
    is_reversal = (entry.amount > 0) != transaction.is_credit
    return f"Reversal: {description}" if is_reversal else description
