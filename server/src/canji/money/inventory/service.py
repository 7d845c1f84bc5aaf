"""What the platform can still sell or lend of each asset.

A posting records its change without a lock. Only a caller that must not take the inventory below
zero locks it: after its users, after its posting, and for one asset, so no two callers deadlock.
"""

from collections.abc import Mapping, Sequence
from decimal import Decimal

from sqlalchemy import Executable, bindparam, delete, union_all
from sqlmodel import col, func, select

from canji.core.assets import AssetCode
from canji.core.errors import ApiError, ErrorCode
from canji.core.money import ZERO, round_down
from canji.core.unit_of_work import UnitOfWork
from canji.money.inventory.models import InventoryBase
from canji.money.ledger.models import InventoryChange

# MAX_CHANGE_ROW_COUNT bounds the rows that a quote reads.
MAX_CHANGE_ROW_COUNT = 32

BASE_QUERY = select(col(InventoryBase.amount)).where(
    col(InventoryBase.asset_code) == bindparam("code")
)
LOCK_QUERY = BASE_QUERY.with_for_update(key_share=True)
IS_CHANGE_OF_ASSET = col(InventoryChange.asset_code) == bindparam("code")
CHANGES_QUERY = select(col(InventoryChange.amount)).where(IS_CHANGE_OF_ASSET)
AMOUNTS_QUERY: Executable = union_all(BASE_QUERY, CHANGES_QUERY)
DELETE_CHANGES = (
    delete(InventoryChange).where(IS_CHANGE_OF_ASSET).returning(col(InventoryChange.amount))
)


def get_inventory(uow: UnitOfWork, asset_code: AssetCode) -> Decimal:
    """Return the inventory without locking it. It is negative if more is owed than is held."""
    return _sum_amounts(_list_amounts(uow, asset_code)) or ZERO


def lock_inventory(uow: UnitOfWork, asset_code: AssetCode, posted_amount: Decimal) -> Decimal:
    """Lock the inventory until the commit, and return it as it was before the caller's posting.

    That posting took posted_amount from it.
    """
    uow.session.exec(LOCK_QUERY, params={"code": asset_code})
    amounts = _list_amounts(uow, asset_code)
    if len(amounts) > MAX_CHANGE_ROW_COUNT:
        _merge_changes(uow, asset_code)
    inventory = _sum_amounts(amounts)
    return ZERO if inventory is None else inventory + posted_amount


def enforce_inventory(uow: UnitOfWork, asset_code: AssetCode, posted_amount: Decimal) -> None:
    """Raises liquidity_unavailable if the caller's posting took the inventory below zero."""
    inventory = lock_inventory(uow, asset_code, posted_amount)
    if posted_amount > inventory:
        raise build_liquidity_error(asset_code, posted_amount, inventory)


def withhold_inventory(uow: UnitOfWork, asset_code: AssetCode, amount: Decimal) -> None:
    """Deduct amount now. It returns with the first store_bases whose inventory includes it."""
    uow.session.add(InventoryChange(asset_code=asset_code, amount=-amount))


def build_liquidity_error(asset_code: AssetCode, amount: Decimal, inventory: Decimal) -> ApiError:
    limit = round_down(max(inventory, ZERO), asset_code)
    return ApiError(
        ErrorCode.LIQUIDITY_UNAVAILABLE,
        f"amount={amount:f} exceeds inventory={limit:f} {asset_code}",
        asset_code=asset_code,
        limit=limit,
    )


def calculate_bases(
    uow: UnitOfWork, inventories: Mapping[AssetCode, Decimal]
) -> dict[AssetCode, Decimal]:
    """Return each InventoryBase.amount that gives inventories in the snapshot uow."""
    bases = dict(inventories)
    query = select(col(InventoryChange.asset_code), col(InventoryChange.amount))
    for asset_code, amount in uow.session.exec(query):
        bases[asset_code] -= amount
    return bases


def store_bases(uow: UnitOfWork, amounts: Mapping[AssetCode, Decimal]) -> None:
    """Store a result of calculate_bases. Postings since its snapshot do not invalidate it."""
    query = select(InventoryBase).order_by(col(InventoryBase.asset_code)).with_for_update()
    for base in uow.session.exec(query):
        base.amount = amounts[base.asset_code]
    code_column = col(InventoryChange.asset_code)
    unmerged_codes = select(code_column).group_by(code_column).having(func.count() > 1)
    for asset_code in uow.session.exec(unmerged_codes).all():
        _merge_changes(uow, asset_code)


def _list_amounts(uow: UnitOfWork, asset_code: AssetCode) -> Sequence[Decimal | None]:
    return uow.session.scalars(AMOUNTS_QUERY, {"code": asset_code}).all()


def _sum_amounts(amounts: Sequence[Decimal | None]) -> Decimal | None:
    known_amounts = [amount for amount in amounts if amount is not None]
    return sum(known_amounts, ZERO) if len(known_amounts) == len(amounts) else None


def _merge_changes(uow: UnitOfWork, asset_code: AssetCode) -> None:
    """Replace the rows of a locked inventory with their sum."""
    amounts = uow.session.scalars(DELETE_CHANGES, {"code": asset_code})
    uow.insert_row(InventoryChange(asset_code=asset_code, amount=sum(amounts, ZERO)))
