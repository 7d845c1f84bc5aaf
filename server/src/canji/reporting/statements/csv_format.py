"""A statement as a spreadsheet. Every amount but the rate and the Naira value is in "Asset"."""

from dataclasses import dataclass, fields
from datetime import date
from decimal import Decimal
from operator import attrgetter
from uuid import UUID

from sqlmodel import Session

from canji.core.assets import AssetCode, get_decimals
from canji.core.display_text import sanitize_text
from canji.core.money import ZERO, format_decimal
from canji.core.spreadsheets import escape_formula, escape_identifier
from canji.money.transactions.details import (
    BillDetails,
    FundingDetails,
    RemittanceDetails,
    TradeDetails,
    TransactionDetails,
    TransferDetails,
    WithdrawalDetails,
)
from canji.reporting.documents.descriptions import (
    DESCRIPTION_BY_TYPE,
    calculate_unit_price,
    describe_type,
    get_narration,
)
from canji.reporting.statements import limits
from canji.reporting.statements.csv_buffer import CsvBuffer, format_csv_time, join_csv_buffers
from canji.reporting.statements.entries import (
    EntryTransaction,
    Posting,
    describe_order_entry,
    iterate_postings,
    load_scope,
)
from canji.reporting.statements.schemas import StatementRequest

NAIRA = AssetCode.NGN
NUMBER_FORMATS = {code: f".{get_decimals(code)}f" for code in AssetCode}
COLUMNS = (
    "Date (Lagos time)",
    "Asset",
    "Description",
    "Counterparty",
    "Reference",
    "Status",
    "Money in",
    "Money out",
    "Balance",
    "Fee",
    "Rate",
    "Rate unit",
    "Naira value",
    "Counterparty bank",
    "Counterparty account",
    "Narration",
)


@dataclass(slots=True)
class CsvRow:
    """The fields are in the order of COLUMNS."""

    time: str
    asset: str = ""
    description: str = ""
    counterparty: str = ""
    reference: str = ""
    status: str = ""
    money_in: str = ""
    money_out: str = ""
    balance: str = ""
    fee: str = ""
    rate: str = ""
    rate_unit: str = ""
    naira_value: str = ""
    bank: str = ""
    account: str = ""
    narration: str = ""


_get_cells = attrgetter(*(field.name for field in fields(CsvRow)))


def format_statement(session: Session, user_id: UUID, request: StatementRequest) -> bytes:
    """Return UTF-8. Raises what load_scope raises."""
    scope = load_scope(session, user_id, request, limits.MAX_CSV_ROW_COUNT)
    balances = dict(scope.opening_balances)
    buffers = {asset_code: CsvBuffer() for asset_code in balances}

    def write_balances(day: date, description: str) -> None:
        for code, balance in balances.items():
            row = CsvRow(str(day), code, description, balance=format(balance, NUMBER_FORMATS[code]))
            buffers[code].write_row(_get_cells(row))

    write_balances(request.from_date, "Opening balance")
    for posting in iterate_postings(session, scope):
        row = _describe_posting(posting)
        for asset_code, amount in posting.entries:
            balances[asset_code] += amount
            _set_amounts(row, posting, asset_code, amount, balances[asset_code])
            buffers[asset_code].write_row(_get_cells(row))
    write_balances(request.to_date, "Closing balance")
    return join_csv_buffers(COLUMNS, buffers.values())


def _describe_posting(posting: Posting) -> CsvRow:
    """Return the cells that the entries of posting share."""
    row = CsvRow(format_csv_time(posting.created_at))
    transaction = posting.transaction
    asset_code, amount = posting.entries[0]
    if transaction is None:
        row.description = describe_order_entry(amount)
    else:
        row.reference, row.status = transaction.reference, transaction.status.capitalize()
        if type(transaction.details) is TradeDetails and transaction.to_asset_code:
            _describe_trade(row, transaction, transaction.details.rate, transaction.to_asset_code)
            return row
        _describe_payment(row, transaction, amount)
    if asset_code is not NAIRA and posting.rates.can_convert(asset_code, NAIRA):
        row.rate = format(posting.rates.get_rate(asset_code, NAIRA), NUMBER_FORMATS[NAIRA])
        row.rate_unit = f"{NAIRA} per {asset_code}"
    return row


def _describe_trade(
    row: CsvRow, trade: EntryTransaction, rate: Decimal, to_asset: AssetCode
) -> None:
    price = calculate_unit_price(rate, trade.asset_code, to_asset)
    row.description = f"{DESCRIPTION_BY_TYPE[trade.type]}: {trade.asset_code} to {to_asset}"
    row.rate = format_decimal(price.amount)
    row.rate_unit = f"{price.price_asset} per {price.unit_asset}"


def _describe_payment(row: CsvRow, transaction: EntryTransaction, amount: Decimal) -> None:
    details = transaction.details
    description = describe_type(transaction.type, details)
    bank, account = _get_bank_and_account(details)
    row.description = (
        f"Reversal: {description}" if transaction.is_reversed_by(amount) else description
    )
    row.counterparty = escape_formula(sanitize_text(transaction.counterparty or ""))
    row.bank = escape_formula(bank or "")
    row.account = escape_identifier(account or "")
    row.narration = escape_identifier(get_narration(details) or "")


def _get_bank_and_account(details: TransactionDetails) -> tuple[str | None, str | None]:
    match details:
        case WithdrawalDetails():
            return details.bank_name, details.account_number
        case FundingDetails():
            return details.bank_name, details.sender_account_number
        case TransferDetails():
            return "Canji", None
        case RemittanceDetails():
            return "PayPal", None
        case BillDetails():
            return None, details.customer_ref
    return None, None


def _set_amounts(
    row: CsvRow, posting: Posting, asset_code: AssetCode, amount: Decimal, balance: Decimal
) -> None:
    number_format = NUMBER_FORMATS[asset_code]
    magnitude = format(abs(amount), number_format)
    row.asset = asset_code
    row.money_in, row.money_out = (magnitude, "") if amount > ZERO else ("", magnitude)
    row.balance = format(balance, number_format)
    transaction = posting.transaction
    if transaction and not transaction.is_reversed_by(amount):
        row.fee = format(transaction.get_fee(asset_code), number_format)
    if asset_code is NAIRA:
        row.naira_value = magnitude
    else:
        value = _find_naira_value(posting, asset_code, amount)
        row.naira_value = "" if value is None else format(value, NUMBER_FORMATS[NAIRA])


def _find_naira_value(posting: Posting, asset_code: AssetCode, amount: Decimal) -> Decimal | None:
    """Return the Naira that was paid or received, or else the market value, if it is known."""
    transaction = posting.transaction
    if transaction and transaction.asset_code is NAIRA:
        return transaction.amount
    if transaction and transaction.to_asset_code is NAIRA:
        return transaction.to_amount
    if posting.rates.can_convert(asset_code, NAIRA):
        return posting.rates.convert_amount(abs(amount), asset_code, NAIRA)
    return None
