"""The only code that changes a balance."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlmodel import insert, select

from canji.core.assets import AssetCode
from canji.core.errors import ApiError, ErrorCode
from canji.core.events import Topic
from canji.core.identifiers import generate_id
from canji.core.money import ZERO, round_down, validate_precision
from canji.core.unit_of_work import UnitOfWork
from canji.ledger.models import USER_ACCOUNTS, Balance, LedgerAccount, LedgerEntry


@dataclass(frozen=True)
class Movement:
    """One debit and its equal credit, so that a posting of movements always sums to zero."""

    asset_code: AssetCode
    amount: Decimal
    source: LedgerAccount
    destination: LedgerAccount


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
    for (account, asset_code), change in changes.items():
        if account in USER_ACCOUNTS:
            _update_balance(uow, user_id, account, asset_code, change)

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
        uow.session.connection().execute(insert(LedgerEntry), entries)


def list_balances(uow: UnitOfWork, user_id: UUID) -> Sequence[Balance]:
    """Return a balance for each asset that user_id has ever held."""
    return uow.session.exec(select(Balance).where(Balance.user_id == user_id)).all()


def get_available_amount(uow: UnitOfWork, user_id: UUID, asset_code: AssetCode) -> Decimal:
    balance = uow.session.get(Balance, (user_id, asset_code))
    return ZERO if balance is None else balance.available


def _sum_changes(movements: Sequence[Movement]) -> dict[tuple[LedgerAccount, AssetCode], Decimal]:
    changes: dict[tuple[LedgerAccount, AssetCode], Decimal] = defaultdict(Decimal)
    for movement in movements:
        if movement.amount < 0:
            raise ValueError(f"movement has negative amount={movement.amount}")
        amount = validate_precision(movement.amount, movement.asset_code)
        changes[movement.source, movement.asset_code] -= amount
        changes[movement.destination, movement.asset_code] += amount
    return {key: change for key, change in changes.items() if change != 0}


def _update_balance(
    uow: UnitOfWork,
    user_id: UUID | None,
    account: LedgerAccount,
    asset_code: AssetCode,
    change: Decimal,
) -> None:
    if user_id is None or user_id not in uow.locked_user_ids:
        raise RuntimeError(f"user_id={user_id} must be locked before posting to account={account}")

    balance = uow.session.get(Balance, (user_id, asset_code))
    if balance is None:
        zero = round_down(ZERO, asset_code)
        balance = Balance(user_id=user_id, asset_code=asset_code, available=zero, locked=zero)
        uow.insert_row(balance)

    if account is LedgerAccount.LOCKED:
        if balance.locked + change < 0:
            raise RuntimeError(f"change={change} exceeds locked={balance.locked} {asset_code}")
        balance.locked += change
    else:
        if balance.available + change < 0:
            raise ApiError(
                ErrorCode.INSUFFICIENT_FUNDS,
                f"amount={-change:f} exceeds available={balance.available:f} {asset_code}",
                asset_code=asset_code,
                limit=balance.available,
            )
        balance.available += change
    uow.publish_topics(user_id, Topic.PORTFOLIO)
