"""A statement as a spreadsheet. Every amount but the rate and the Naira value is in "Asset"."""

import csv
import io
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass, fields
from datetime import date, datetime
from decimal import Decimal
from itertools import chain
from operator import attrgetter
from uuid import UUID

from sqlmodel import Session

from canji.core.assets import AssetCode, get_decimals
from canji.core.clock import LAGOS_TIME_ZONE
from canji.core.display_text import isolate_text
from canji.core.money import format_decimal, round_down
from canji.core.spreadsheets import BYTE_ORDER_MARK, escape_formula, escape_identifier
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
from canji.reporting.statements.entries import (
    Account,
    Entry,
    EntryTransaction,
    describe_order_entry,
    iterate_entries,
    list_accounts,
)
from canji.reporting.statements.schemas import StatementRequest

NAIRA = AssetCode.NGN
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
    asset: str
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
    """Raises what list_accounts raises."""
    accounts = list_accounts(session, user_id, request, limits.MAX_CSV_ROW_COUNT)
    rows = chain.from_iterable(_generate_rows(session, account, request) for account in accounts)
    return format_csv(COLUMNS, map(_get_cells, rows))


def format_csv(columns: Sequence[str], rows: Iterable[Sequence[str]]) -> bytes:
    """Return UTF-8 with a byte order mark."""
    output = io.BytesIO()
    with io.TextIOWrapper(output, encoding="utf-8", newline="") as text_output:
        text_output.write(BYTE_ORDER_MARK)
        csv.writer(text_output, quoting=csv.QUOTE_ALL).writerows(chain([columns], rows))
        text_output.flush()
        return output.getvalue()


def format_csv_time(timestamp: datetime) -> str:
    """Return "2027-01-08 09:38:00". strftime takes several times as long."""
    return timestamp.astimezone(LAGOS_TIME_ZONE).isoformat(" ")[:19]


def _generate_rows(
    session: Session, account: Account, request: StatementRequest
) -> Iterator[CsvRow]:
    asset_code, balance = account.asset_code, account.opening_balance
    number_format = f"z.{get_decimals(asset_code)}f"

    def build_balance_row(day: date, description: str) -> CsvRow:
        return CsvRow(str(day), asset_code, description, balance=format(balance, number_format))

    yield build_balance_row(request.from_date, "Opening balance")
    for entry in iterate_entries(session, account):
        row = CsvRow(format_csv_time(entry.created_at), asset_code)
        balance = entry.balance
        row.balance = format(balance, number_format)
        if entry.amount > 0:
            row.money_in = format(entry.amount, number_format)
        else:
            row.money_out = format(-entry.amount, number_format)
        _describe_entry(row, entry, asset_code)
        yield row
    yield build_balance_row(request.to_date, "Closing balance")


def _describe_entry(row: CsvRow, entry: Entry, asset_code: AssetCode) -> None:
    transaction = entry.transaction
    row.naira_value = _format_naira_value(entry, asset_code)
    if transaction is None:
        row.description = describe_order_entry(entry)
    else:
        row.reference, row.status = transaction.reference, transaction.status.capitalize()
        if type(transaction.details) is TradeDetails:
            _describe_trade(row, transaction, transaction.details, asset_code)
            return
        _describe_payment(row, transaction, entry.amount)
    if asset_code is not NAIRA and entry.rates.can_convert(asset_code, NAIRA):
        row.rate = format_decimal(round_down(entry.rates.get_rate(asset_code, NAIRA), NAIRA))
        row.rate_unit = f"{NAIRA} per {asset_code}"


def _describe_trade(
    row: CsvRow, trade: EntryTransaction, details: TradeDetails, asset_code: AssetCode
) -> None:
    from_asset, to_asset = trade.asset_code, trade.to_asset_code or asset_code
    price = calculate_unit_price(details.rate, from_asset, to_asset)
    row.description = f"{DESCRIPTION_BY_TYPE[trade.type]}: {from_asset} to {to_asset}"
    row.fee = format_decimal(trade.get_trade_fee(details, asset_code))
    row.rate = format_decimal(price.amount)
    row.rate_unit = f"{price.price_asset} per {price.unit_asset}"


def _describe_payment(row: CsvRow, transaction: EntryTransaction, amount: Decimal) -> None:
    details = transaction.details
    row.description = describe_type(transaction.type, details)
    if transaction.is_reversed_by(amount):
        row.description = f"Reversal: {row.description}"
    else:
        fee = details.paypal_fee if isinstance(details, RemittanceDetails) else transaction.fee
        row.fee = format_decimal(round_down(fee, transaction.asset_code))
    bank, account = _get_bank_and_account(details)
    row.counterparty = escape_formula(isolate_text(transaction.counterparty or ""))
    row.bank = escape_formula(isolate_text(bank or ""))
    row.account = escape_identifier(isolate_text(account or ""))
    row.narration = escape_identifier(isolate_text(get_narration(details) or ""))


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


def _format_naira_value(entry: Entry, asset_code: AssetCode) -> str:
    """Return the Naira that was paid or received, or else the market value, if it is known."""
    transaction = entry.transaction
    if asset_code is NAIRA:
        value = abs(entry.amount)
    elif transaction and transaction.asset_code is NAIRA:
        value = transaction.amount
    elif transaction and transaction.to_asset_code is NAIRA and transaction.to_amount:
        value = transaction.to_amount
    elif entry.rates.can_convert(asset_code, NAIRA):
        value = entry.rates.convert_amount(abs(entry.amount), asset_code, NAIRA)
    else:
        return ""
    return format_decimal(round_down(value, NAIRA))
