"""The only code that changes a balance."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlmodel import bindparam, select

from canji.core.assets import AssetCode, LedgerAssetCode, Network
from canji.core.columns import select_columns
from canji.core.errors import ApiError, ErrorCode
from canji.core.events import Topic
from canji.core.identifiers import generate_id
from canji.core.money import ZERO, round_down, validate_precision
from canji.core.unit_of_work import UnitOfWork
from canji.money.ledger.models import (
    INVENTORY_ACCOUNTS,
    USER_ACCOUNTS,
    AccountKey,
    Balance,
    InventoryChange,
    LedgerAccount,
    LedgerEntry,
)

AccountChanges = dict[AccountKey, Decimal]


@dataclass(frozen=True)
class Movement:
    """One debit and its equal credit, so that a posting of movements always sums to zero."""

    asset_code: LedgerAssetCode
    amount: Decimal
    source: LedgerAccount
    destination: LedgerAccount
    # network is required if source or destination is CHAIN_SETTLEMENT.
    network: Network | None = None

    def build_key(self, account: LedgerAccount) -> AccountKey:
        if account is not LedgerAccount.CHAIN_SETTLEMENT:
            return AccountKey(account, self.asset_code)
        if self.network is None:
            raise ValueError(f"movement of asset_code={self.asset_code} has no network")
        return AccountKey(account, self.asset_code, self.network)


class BalanceSnapshot(NamedTuple):
    asset_code: AssetCode
    available: Decimal
    locked: Decimal


BALANCES_QUERY = select_columns(Balance, BalanceSnapshot._fields).where(
    Balance.user_id == bindparam("user_id")
)


def build_signed_movement(
    asset_code: LedgerAssetCode,
    amount: Decimal,
    source: LedgerAccount,
    destination: LedgerAccount,
    network: Network | None,
) -> Movement:
    """A negative amount moves from destination to source."""
    if amount < 0:
        source, destination = destination, source
    return Movement(asset_code, abs(amount), source, destination, network)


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
    user_changes = {key: change for key, change in changes.items() if key.account in USER_ACCOUNTS}
    if user_changes:
        _update_balances(uow, user_id, user_changes)

    posting_id = generate_id()
    uow.session.add_all(
        LedgerEntry(
            posting_id=posting_id,
            transaction_id=transaction_id,
            user_id=user_id if account in USER_ACCOUNTS else None,
            account=account,
            asset_code=asset_code,
            network=network,
            amount=change,
            created_at=uow.now,
        )
        for (account, asset_code, network), change in changes.items()
    )
    _record_inventory_changes(uow, changes)


def list_balances(uow: UnitOfWork, user_id: UUID) -> list[BalanceSnapshot]:
    """Return a balance for each asset that user_id has ever held."""
    rows = uow.session.exec(BALANCES_QUERY, params={"user_id": user_id})
    return [BalanceSnapshot(*row) for row in rows]


def get_available_amount(uow: UnitOfWork, user_id: UUID, asset_code: AssetCode) -> Decimal:
    balances = list_balances(uow, user_id)
    return next((row.available for row in balances if row.asset_code == asset_code), ZERO)


def _sum_changes(movements: Sequence[Movement]) -> AccountChanges:
    changes: AccountChanges = defaultdict(Decimal)
    for movement in movements:
        if movement.amount < 0:
            raise ValueError(f"movement has negative amount={movement.amount}")
        amount = validate_precision(movement.amount, movement.asset_code)
        changes[movement.build_key(movement.source)] -= amount
        changes[movement.build_key(movement.destination)] += amount
    return {key: change for key, change in changes.items() if change != 0}


def _record_inventory_changes(uow: UnitOfWork, changes: AccountChanges) -> None:
    amounts: dict[AssetCode, Decimal] = defaultdict(Decimal)
    for (account, asset_code, _), change in changes.items():
        if account in INVENTORY_ACCOUNTS and isinstance(asset_code, AssetCode):
            amounts[asset_code] += change
    uow.session.add_all(
        InventoryChange(asset_code=code, amount=amount)
        for code, amount in amounts.items()
        if amount
    )


def _update_balances(uow: UnitOfWork, user_id: UUID | None, changes: AccountChanges) -> None:
    if user_id is None or user_id not in uow.locked_user_ids:
        raise RuntimeError(f"user_id={user_id} must be locked before posting to its accounts")

    # The session can hold a balance that it read before the user was locked.
    query = (
        select(Balance).where(Balance.user_id == user_id).execution_options(populate_existing=True)
    )
    balances = {balance.asset_code: balance for balance in uow.session.exec(query)}
    for key, change in changes.items():
        asset_code = AssetCode(key.asset_code)
        if asset_code not in balances:
            balances[asset_code] = _add_empty_balance(uow, user_id, asset_code)
        balance = balances[asset_code]
        _apply_change(balance, key.account, change)
        balance.changed_since = min(balance.changed_since or uow.now, uow.now)
    uow.publish_topics(user_id, Topic.PORTFOLIO)


def _add_empty_balance(uow: UnitOfWork, user_id: UUID, asset_code: AssetCode) -> Balance:
    zero = round_down(ZERO, asset_code)
    balance = Balance(user_id=user_id, asset_code=asset_code, available=zero, locked=zero)
    uow.session.add(balance)
    return balance


def _apply_change(balance: Balance, account: LedgerAccount, change: Decimal) -> None:
    if account is LedgerAccount.LOCKED:
        if balance.locked + change < 0:
            raise RuntimeError(
                f"change={change} exceeds locked={balance.locked} {balance.asset_code}"
            )
        balance.locked += change
        return
    if balance.available + change < 0:
        raise ApiError(
            ErrorCode.INSUFFICIENT_FUNDS,
            f"amount={-change:f} exceeds available={balance.available:f} {balance.asset_code}",
            asset_code=balance.asset_code,
            limit=balance.available,
        )
    balance.available += change
