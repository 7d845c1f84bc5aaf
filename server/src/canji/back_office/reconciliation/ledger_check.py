"""Proves the ledger's invariants by streaming its rows in index order."""

from collections import defaultdict
from collections.abc import Iterator
from decimal import Decimal
from itertools import groupby
from operator import itemgetter

from sqlalchemy import Executable, literal, select, union_all
from sqlmodel import Session, col

from canji.automation.orders.models import Order, OrderStatus
from canji.money.ledger.models import USER_ACCOUNTS, Balance, LedgerEntry
from canji.money.transactions.models import CREDIT_TYPES, Transaction, TransactionStatus

BATCH_SIZE = 2_000


def check_ledger(session: Session) -> list[str]:
    """Return a description of each violated invariant. session must be a snapshot.

    Postings sum to zero per asset, balances equal their entries, no balance is negative, and
    locked funds equal the pending debits, which include open orders.
    """
    return [*_check_postings(session), *_check_balances(session)]


def _check_postings(session: Session) -> Iterator[str]:
    entries = session.connection().execute(
        select(col(LedgerEntry.posting_id), col(LedgerEntry.asset_code), col(LedgerEntry.amount))
        .order_by(col(LedgerEntry.posting_id))
        .execution_options(yield_per=BATCH_SIZE)
    )
    for posting_id, posting_entries in groupby(entries, key=itemgetter(0)):
        totals: dict[str, Decimal] = defaultdict(Decimal)
        for _, asset_code, amount in posting_entries:
            totals[asset_code] += amount
        for code, total in totals.items():
            if total != 0:
                yield f"posting_id={posting_id} sums to {total:f} {code}"


def _check_balances(session: Session) -> Iterator[str]:
    for owner, totals in _stream_user_totals(session):
        for account in USER_ACCOUNTS:
            balance = totals[f"balance_{account}"]
            if balance != totals[account]:
                yield f"{owner} {account}={balance:f} differs from entries={totals[account]:f}"
            if balance < 0:
                yield f"{owner} {account}={balance:f} is negative"
        locked, pending_debits = totals["balance_locked"], totals["pending_debits"]
        if locked != pending_debits:
            yield f"{owner} locked={locked:f} differs from pending_debits={pending_debits:f}"


def _stream_user_totals(session: Session) -> Iterator[tuple[str, dict[str, Decimal]]]:
    """Yield, per user and asset, the totals of its entries, balance columns and pending debits."""
    entries = [
        select(
            col(LedgerEntry.user_id),
            col(LedgerEntry.asset_code),
            literal(account.value),
            col(LedgerEntry.amount),
        ).where(col(LedgerEntry.account) == account)
        for account in USER_ACCOUNTS
    ]
    pending_debits = select(
        col(Transaction.user_id),
        col(Transaction.asset_code),
        literal("pending_debits"),
        col(Transaction.amount),
    ).where(
        col(Transaction.status) == TransactionStatus.PENDING,
        col(Transaction.type).not_in(CREDIT_TYPES),
    )
    open_orders = select(
        col(Order.user_id), col(Order.from_asset), literal("pending_debits"), col(Order.from_amount)
    ).where(col(Order.status) == OrderStatus.OPEN)
    query: Executable = union_all(
        *entries,
        pending_debits,
        open_orders,
        select(
            col(Balance.user_id),
            col(Balance.asset_code),
            literal("balance_available"),
            col(Balance.available),
        ),
        select(
            col(Balance.user_id),
            col(Balance.asset_code),
            literal("balance_locked"),
            col(Balance.locked),
        ),
    ).order_by("user_id", "asset_code")

    rows = session.connection().execute(query.execution_options(yield_per=BATCH_SIZE))
    for (user_id, asset_code), user_rows in groupby(rows, key=itemgetter(0, 1)):
        totals: dict[str, Decimal] = defaultdict(Decimal)
        for _, _, total_name, amount in user_rows:
            totals[total_name] += amount
        yield f"user_id={user_id} asset_code={asset_code}", totals
