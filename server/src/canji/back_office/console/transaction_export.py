import csv
import io
from collections.abc import Iterable, Iterator, Sequence

from sqlalchemy import ColumnElement

from canji.accounts.users.models import User
from canji.back_office.console.rows import fetch_rows
from canji.core.clock import LAGOS_TIME_ZONE
from canji.core.money import format_decimal
from canji.core.pagination import PageRequest
from canji.core.rows import load_rows_by_id
from canji.core.spreadsheets import BYTE_ORDER_MARK, escape_formula, escape_identifier
from canji.dependencies import Dependencies
from canji.money.transactions.models import Transaction
from canji.money.transactions.search import find_destination

BATCH_SIZE = 500
COLUMNS = (
    "Date (Lagos time)",
    "Reference",
    "Customer id",
    "Customer",
    "Type",
    "Status",
    "Direction",
    "Asset",
    "Amount",
    "Received asset",
    "Received amount",
    "Fee (received asset)",
    "Counterparty",
    "Address or account",
    "Provider’s reference",
)


def generate_csv(
    dependencies: Dependencies, conditions: Sequence[ColumnElement[bool]]
) -> Iterator[str]:
    """Yield the transactions that meet conditions, newest first.

    Each batch is its own read, so a slow download holds no database connection.
    """
    yield BYTE_ORDER_MARK + _format_rows([COLUMNS])
    cursor: str | None = ""
    while cursor is not None:
        with dependencies.begin_read() as uow:
            page = fetch_rows(uow, Transaction, *conditions, page=PageRequest(cursor, BATCH_SIZE))
            customers = load_rows_by_id(uow, User, (row.user_id for row in page.items))
        yield _format_rows(_build_row(row, customers[row.user_id]) for row in page.items)
        cursor = page.next_cursor


def _build_row(transaction: Transaction, customer: User) -> Sequence[str]:
    to_amount = transaction.to_amount
    return (
        f"{transaction.created_at.astimezone(LAGOS_TIME_ZONE):%Y-%m-%d %H:%M:%S}",
        transaction.reference,
        str(customer.id),
        escape_formula(customer.email or customer.phone),
        transaction.type,
        transaction.status,
        "in" if transaction.is_credit else "out",
        transaction.asset_code,
        format_decimal(transaction.amount),
        transaction.to_asset_code or "",
        "" if to_amount is None else format_decimal(to_amount),
        "" if to_amount is None else format_decimal(transaction.fee),
        escape_identifier(transaction.counterparty or ""),
        escape_identifier(find_destination(transaction.details) or ""),
        escape_identifier(transaction.external_ref or ""),
    )


def _format_rows(rows: Iterable[Sequence[str]]) -> str:
    output = io.StringIO()
    csv.writer(output, quoting=csv.QUOTE_ALL).writerows(rows)
    return output.getvalue()
