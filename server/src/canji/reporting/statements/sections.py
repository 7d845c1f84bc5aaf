"""The totals and pending amounts of each asset in a PDF statement."""

from collections.abc import Iterator
from decimal import Decimal

from sqlmodel import Session, col, select

from canji.core.assets import ASSETS, AssetCode
from canji.core.money import ZERO, format_exact_amount
from canji.money.ledger.models import LedgerEntry
from canji.money.transactions.details import (
    FundingDetails,
)
from canji.money.transactions.models import Transaction, TransactionStatus
from canji.reporting.documents.schemas import list_fields
from canji.reporting.statements.entries import (
    StatementScope,
    is_available_entry,
    iterate_postings,
)
from canji.reporting.statements.pdf_format import Section
from canji.reporting.statements.rows import Entry, build_row
from canji.reporting.statements.schemas import SectionSummary


def build_sections(session: Session, scope: StatementScope) -> list[Section]:
    balances = dict(scope.opening_balances)
    entries: dict[AssetCode, list[Entry]] = {code: [] for code in balances}
    for posting in iterate_postings(session, scope):
        for code, amount in posting.entries:
            balances[code] += amount
            entries[code].append(
                Entry(posting.created_at, amount, balances[code], posting.transaction)
            )
    return [_build_section(session, scope, code, entries[code]) for code in balances]


def _build_section(
    session: Session, scope: StatementScope, asset_code: AssetCode, entries: list[Entry]
) -> Section:
    opening_balance = scope.opening_balances[asset_code]
    money_in = sum((entry.amount for entry in entries if entry.amount > 0), ZERO)
    money_out = -sum((entry.amount for entry in entries if entry.amount < 0), ZERO)
    totals = {
        "Opening balance": opening_balance,
        "Money in": money_in,
        "Money out": money_out,
        "Closing balance": opening_balance + money_in - money_out,
    }
    summary = SectionSummary(
        title=ASSETS[asset_code].name,
        totals=list_fields(
            {label: format_exact_amount(total, asset_code) for label, total in totals.items()}
        ),
        notes=list(_generate_notes(session, scope, asset_code, entries)),
    )
    rows = [build_row(entry, asset_code) for entry in entries]
    return Section(summary, ("Money in", "Money out", "Balance"), rows)


def _generate_notes(
    session: Session, scope: StatementScope, asset_code: AssetCode, entries: list[Entry]
) -> Iterator[str]:
    pending = _list_pending_transactions(session, scope, asset_code)
    amounts_by_template = {
        "Pending out: {}, already taken from the closing balance.": [
            transaction.amount for transaction in pending if not transaction.is_credit
        ],
        "Pending in: {}, not yet in the closing balance.": [
            transaction.amount for transaction in pending if transaction.is_credit
        ],
        "Set aside for orders: {}, already taken from the closing balance.": [
            -amount for amount in _list_order_amounts(session, scope, asset_code)
        ],
        "Money in includes {} that came back from reversals and orders.": [
            entry.amount for entry in entries if _is_return(entry)
        ],
    }
    for template, amounts in amounts_by_template.items():
        if total := sum(amounts, ZERO):
            yield template.format(format_exact_amount(total, asset_code))


def _is_return(entry: Entry) -> bool:
    transaction = entry.transaction
    return entry.amount > 0 and (transaction is None or transaction.is_reversed_by(entry.amount))


def _list_pending_transactions(
    session: Session, scope: StatementScope, asset_code: AssetCode
) -> list[Transaction]:
    """Omits a USSD code that nobody has paid, which anyone can request for any amount."""
    transactions = session.exec(
        select(Transaction).where(
            Transaction.status == TransactionStatus.PENDING,
            Transaction.user_id == scope.user_id,
            Transaction.asset_code == asset_code,
            Transaction.created_at < scope.end_time,
        )
    )
    return [
        transaction
        for transaction in transactions
        if not (isinstance(transaction.details, FundingDetails) and transaction.details.dial_string)
    ]


def _list_order_amounts(
    session: Session, scope: StatementScope, asset_code: AssetCode
) -> list[Decimal]:
    query = select(col(LedgerEntry.amount)).where(
        is_available_entry(scope.user_id, [asset_code]),
        col(LedgerEntry.transaction_id).is_(None),
        LedgerEntry.created_at < scope.end_time,
    )
    return list(session.exec(query))
