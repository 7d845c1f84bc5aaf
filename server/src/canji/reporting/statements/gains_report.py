"""A year's realized gains in Naira, as a spreadsheet or a PDF."""

from collections.abc import Iterable
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlmodel import col, func, select

from canji.accounts.users.models import UserSnapshot
from canji.core.assets import ASSETS, AssetCode, BaseCurrency
from canji.core.clock import get_lagos_date, get_lagos_day_start
from canji.core.money import ZERO, format_decimal, format_exact_amount
from canji.core.unit_of_work import UnitOfWork
from canji.money.transactions.models import Transaction
from canji.reporting.documents.schemas import list_fields
from canji.reporting.performance.disposals import Disposal, iterate_disposals
from canji.reporting.statements import limits
from canji.reporting.statements.csv_buffer import CsvBuffer, format_csv_time, join_csv_buffers
from canji.reporting.statements.pdf_format import PdfStatement, Section
from canji.reporting.statements.pdf_table import TableRow
from canji.reporting.statements.schemas import SectionSummary
from canji.reporting.statements.service import build_pdf_statement

CURRENCY = BaseCurrency.NGN
COLUMNS = (
    "Date (Lagos time)",
    "Asset",
    "Reference",
    "Quantity",
    "Proceeds (NGN)",
    "Cost (NGN)",
    "Gain (NGN)",
)
METHOD_NOTE = "Covers sales and swaps. Cost is the weighted average, and fees reduce the gain."


def format_gains_report(uow: UnitOfWork, user_id: UUID, year: int) -> bytes:
    """Return a UTF-8 CSV. uow must be a snapshot. Raises statement_too_large."""
    buffer = CsvBuffer()
    for disposal in _load_disposals(uow, user_id, year, limits.MAX_CSV_ROW_COUNT):
        amounts = (disposal.quantity, disposal.proceeds, disposal.cost, disposal.gain)
        cells = ["" if amount is None else format_decimal(amount) for amount in amounts]
        time = format_csv_time(disposal.occurred_at)
        buffer.write_row([time, disposal.asset_code, disposal.reference, *cells])
    return join_csv_buffers(COLUMNS, [buffer])


def load_pdf_gains_report(uow: UnitOfWork, user: UserSnapshot, year: int) -> PdfStatement:
    """uow must be a snapshot. Raises statement_too_large and validation_failed."""
    disposals = list(_load_disposals(uow, user.id, year, limits.MAX_PDF_ROW_COUNT))
    rows = [_build_row(disposal) for disposal in disposals]
    return build_pdf_statement(
        uow,
        user,
        title="Gains report",
        from_date=date(year, 1, 1),
        to_date=date(year, 12, 31),
        sections=[Section(_summarize_disposals(disposals), ("Proceeds", "Cost", "Gain"), rows)],
    )


def _load_disposals(
    uow: UnitOfWork, user_id: UUID, year: int, max_row_count: int
) -> Iterable[Disposal]:
    sales = select(col(Transaction.id)).where(
        Transaction.user_id == user_id,
        Transaction.created_at >= get_lagos_day_start(date(year, 1, 1)),
        Transaction.created_at < get_lagos_day_start(date(year + 1, 1, 1)),
        Transaction.asset_code != AssetCode.NGN,
        col(Transaction.to_asset_code).is_not(None),
    )
    count_query = select(func.count()).select_from(sales.limit(max_row_count + 1).subquery())
    limits.enforce_row_limit(uow.session.exec(count_query).one(), max_row_count)
    return iterate_disposals(uow, user_id=user_id, base_currency=CURRENCY, year=year)


def _summarize_disposals(disposals: list[Disposal]) -> SectionSummary:
    valued = [disposal for disposal in disposals if disposal.gain is not None]
    totals: dict[str, str | None] = {
        "Sales and swaps": f"{len(disposals):,}",
        "Proceeds": _format_total(disposal.proceeds for disposal in valued),
        "Cost": _format_total(disposal.cost for disposal in valued),
        "Gain or loss": _format_total(disposal.gain for disposal in valued),
    }
    notes = [METHOD_NOTE]
    for code, asset in ASSETS.items():
        if gains := [disposal.gain for disposal in valued if disposal.asset_code is code]:
            notes.append(f"Gain or loss on {asset.name}: {_format_total(gains)}")
    if unvalued_count := len(disposals) - len(valued):
        notes.append(f"Left out of the totals, because a price is unknown: {unvalued_count:,}")
    return SectionSummary(title="Realised gains in Naira", totals=list_fields(totals), notes=notes)


def _format_total(amounts: Iterable[Decimal | None]) -> str:
    return format_exact_amount(sum(filter(None, amounts), ZERO), CURRENCY)


def _build_row(disposal: Disposal) -> TableRow:
    def format_number(amount: Decimal | None) -> str:
        return "Unknown" if amount is None else f"{amount:z,.2f}".replace("-", "−")

    return TableRow(
        get_lagos_date(disposal.occurred_at),
        f"Sold {format_exact_amount(disposal.quantity, disposal.asset_code)}",
        disposal.reference,
        (
            format_number(disposal.proceeds),
            format_number(disposal.cost),
            format_number(disposal.gain),
        ),
    )
