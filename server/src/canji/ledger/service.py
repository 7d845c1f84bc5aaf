"""The only code that changes a balance.

Its statements run on the connection, so they neither flush the session nor load ORM objects.
"""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlmodel import bindparam, col, update

from canji.core.assets import AssetCode
from canji.core.columns import select_columns
from canji.core.errors import ApiError, ErrorCode
from canji.core.events import Topic
from canji.core.identifiers import generate_id
from canji.core.money import ZERO, round_down, validate_precision
from canji.core.unit_of_work import UnitOfWork
from canji.ledger.models import USER_ACCOUNTS, Balance, LedgerAccount, LedgerEntry

AccountChanges = dict[tuple[LedgerAccount, AssetCode], Decimal]


@dataclass(frozen=True)
class Movement:
    """One debit and its equal credit, so that a posting of movements always sums to zero."""

    asset_code: AssetCode
    amount: Decimal
    source: LedgerAccount
    destination: LedgerAccount


class BalanceRow(NamedTuple):
    asset_code: AssetCode
    available: Decimal
    locked: Decimal


BALANCES_QUERY = select_columns(Balance, BalanceRow._fields).where(
    Balance.user_id == bindparam("user_id")
)
BALANCE_UPDATE = update(Balance).where(
    col(Balance.user_id) == bindparam("owner_id"), col(Balance.asset_code) == bindparam("code")
)


def post_movements(
    uow: UnitOfWork,
    movements: Sequence[Movement],
    *,
    user_id: UUID | None,
    transaction_id: UUID | None,
) -> None:
    """Write movements as one posting. AVAILABLE and LOCKED are the accounts of user_id.

    user_id must be locked, and is None for a posting between platform accounts.
    Raises insufficient_funds, and validation_failed for excess decimals.
    """
    changes = _sum_changes(movements)
    user_changes = {
        (account, asset_code): change
        for (account, asset_code), change in changes.items()
        if account in USER_ACCOUNTS
    }
    if user_changes:
        _update_balances(uow, user_id, user_changes)

    posting_id = generate_id()
    entries = [
        {
            "posting_id": posting_id,
            "transaction_id": transaction_id,
            "user_id": user_id if account in USER_ACCOUNTS else None,
            "account": account,
            "asset_code": asset_code,
            "amount": change,
            "created_at": uow.now,
        }
        for (account, asset_code), change in changes.items()
    ]
    if entries:
        uow.insert_columns(LedgerEntry, *entries)


def list_balances(uow: UnitOfWork, user_id: UUID) -> list[BalanceRow]:
    """Return a balance for each asset that user_id has ever held."""
    return [BalanceRow(*row) for row in uow.fetch_columns(BALANCES_QUERY, user_id=user_id)]


def get_available_amount(uow: UnitOfWork, user_id: UUID, asset_code: AssetCode) -> Decimal:
    balances = list_balances(uow, user_id)
    return next((row.available for row in balances if row.asset_code == asset_code), ZERO)


def _sum_changes(movements: Sequence[Movement]) -> AccountChanges:
    changes: AccountChanges = defaultdict(Decimal)
    for movement in movements:
        if movement.amount < 0:
            raise ValueError(f"movement has negative amount={movement.amount}")
        amount = validate_precision(movement.amount, movement.asset_code)
        changes[movement.source, movement.asset_code] -= amount
        changes[movement.destination, movement.asset_code] += amount
    return {key: change for key, change in changes.items() if change != 0}


def _update_balances(uow: UnitOfWork, user_id: UUID | None, changes: AccountChanges) -> None:
    if user_id is None or user_id not in uow.locked_user_ids:
        raise RuntimeError(f"user_id={user_id} must be locked before posting to its accounts")

    balances = {balance.asset_code: balance for balance in list_balances(uow, user_id)}
    for (account, asset_code), change in changes.items():
        balance = balances.get(asset_code) or _insert_empty_balance(uow, user_id, asset_code)
        balances[asset_code] = _apply_change(balance, account, change)

    changed_codes = {asset_code for _, asset_code in changes}
    updates = [
        {"owner_id": user_id, "code": asset_code, "available": available, "locked": locked}
        for asset_code, available, locked in balances.values()
        if asset_code in changed_codes
    ]
    uow.session.connection().execute(BALANCE_UPDATE, updates)
    uow.publish_topics(user_id, Topic.PORTFOLIO)


def _insert_empty_balance(uow: UnitOfWork, user_id: UUID, asset_code: AssetCode) -> BalanceRow:
    zero = round_down(ZERO, asset_code)
    balance = BalanceRow(asset_code, available=zero, locked=zero)
    uow.insert_columns(Balance, {"user_id": user_id, **balance._asdict()})
    return balance


def _apply_change(balance: BalanceRow, account: LedgerAccount, change: Decimal) -> BalanceRow:
    asset_code, available, locked = balance
    if account is LedgerAccount.LOCKED:
        if locked + change < 0:
            raise RuntimeError(f"change={change} exceeds locked={locked} {asset_code}")
        return BalanceRow(asset_code, available, locked + change)
    if available + change < 0:
        raise ApiError(
            ErrorCode.INSUFFICIENT_FUNDS,
            f"amount={-change:f} exceeds available={available:f} {asset_code}",
            asset_code=asset_code,
            limit=available,
        )
    return BalanceRow(asset_code, available + change, locked)
