"""Posts the operator's own movements of money."""

from datetime import timedelta
from decimal import Decimal

from sqlmodel import col, select

from canji.back_office.treasury.models import MovementKind, TreasuryMovement
from canji.core.assets import AssetCode, get_decimals
from canji.core.errors import ApiError, ErrorCode
from canji.core.money import format_exact_amount, round_down
from canji.core.unit_of_work import UnitOfWork
from canji.money.inventory.service import enforce_inventory, withhold_inventory
from canji.money.ledger.models import AccountKey, LedgerAccount
from canji.money.ledger.service import Movement, build_signed_movement, post_movements
from canji.money.ledger.totals import load_totals, lock_checkpoint

# ARRIVAL_TIMEOUT is how long the destination of an exchange or a transfer may lack its amount.
ARRIVAL_TIMEOUT = timedelta(hours=6)

COUNTER_ACCOUNTS = {
    MovementKind.OPENING_BALANCE: LedgerAccount.CAPITAL,
    MovementKind.CAPITAL_IN: LedgerAccount.CAPITAL,
    MovementKind.CAPITAL_OUT: LedgerAccount.CAPITAL,
    MovementKind.EXCHANGE: LedgerAccount.TRADING,
    MovementKind.TRANSFER: LedgerAccount.PROVIDER_CHARGES,
    MovementKind.PROVIDER_CHARGE: LedgerAccount.PROVIDER_CHARGES,
    MovementKind.LOSS: LedgerAccount.WRITE_OFFS,
}
INFLOW_KINDS = (MovementKind.OPENING_BALANCE, MovementKind.CAPITAL_IN)
OUTFLOW_KINDS = (MovementKind.CAPITAL_OUT, MovementKind.PROVIDER_CHARGE, MovementKind.LOSS)
# These must leave enough to pay every customer. A charge or a loss has happened regardless.
DISCRETIONARY_KINDS = (MovementKind.CAPITAL_OUT, MovementKind.EXCHANGE)


def record_movement(uow: UnitOfWork, movement: TreasuryMovement) -> None:
    """Insert and post movement. Raises validation_failed and liquidity_unavailable."""
    _validate_sides(movement)
    # The lock also serializes movements, so two cannot spend one amount or open one holding.
    lock_checkpoint(uow)
    _validate_against_ledger(uow, movement)

    source, destination = movement.source, movement.destination
    movement.created_at = uow.now
    if source and destination and destination.account is not LedgerAccount.COLD_STORAGE:
        movement.arrival_deadline = uow.now + ARRIVAL_TIMEOUT
    uow.insert_row(movement)
    changes = ((source, -movement.source_amount), (destination, movement.destination_amount))
    legs = [_build_leg(movement.kind, holding, change) for holding, change in changes if holding]
    post_movements(uow, legs, user_id=None, transaction_id=None)
    _update_inventories(uow, movement)


def list_opened_holdings(uow: UnitOfWork) -> set[AccountKey | None]:
    query = select(col(TreasuryMovement.destination))
    return set(uow.session.exec(query.where(TreasuryMovement.kind == MovementKind.OPENING_BALANCE)))


def _update_inventories(uow: UnitOfWork, movement: TreasuryMovement) -> None:
    """Raises liquidity_unavailable."""
    source, destination = movement.source, movement.destination
    is_exchange = movement.kind is MovementKind.EXCHANGE
    if is_exchange and destination and isinstance(destination.asset_code, AssetCode):
        withhold_inventory(uow, destination.asset_code, movement.destination_amount)
    if movement.kind in DISCRETIONARY_KINDS and source and isinstance(source.asset_code, AssetCode):
        enforce_inventory(uow, source.asset_code, movement.source_amount)


def _build_leg(kind: MovementKind, holding: AccountKey, change: Decimal) -> Movement:
    """A holding's account falls when the holding grows."""
    return build_signed_movement(
        holding.asset_code, change, holding.account, COUNTER_ACCOUNTS[kind], holding.network
    )


def _validate_sides(movement: TreasuryMovement) -> None:
    kind, source, destination = movement.kind, movement.source, movement.destination
    if (source is None) != (kind in INFLOW_KINDS):
        raise _build_error("source", "Choose where the money leaves.")
    if (destination is None) != (kind in OUTFLOW_KINDS):
        raise _build_error("destination", "Choose where the money arrives.")
    if source:
        _validate_amount(kind, "source_amount", source, movement.source_amount)
    if destination:
        _validate_amount(kind, "destination_amount", destination, movement.destination_amount)
    if source is None or destination is None:
        return

    is_same_asset = source.asset_code == destination.asset_code
    if kind is MovementKind.EXCHANGE and is_same_asset:
        raise _build_error("destination", "A purchase or sale needs two different assets.")
    if kind is MovementKind.TRANSFER and (source == destination or not is_same_asset):
        raise _build_error("destination", f"Choose another place that holds {source.asset_code}.")
    if kind is MovementKind.TRANSFER and movement.destination_amount > movement.source_amount:
        raise _build_error("destination_amount", "More can’t arrive than was sent.")


def _validate_amount(kind: MovementKind, field: str, holding: AccountKey, amount: Decimal) -> None:
    if amount <= 0 and kind is not MovementKind.OPENING_BALANCE:
        raise _build_error(field, "Enter an amount above zero.")
    if round_down(amount, holding.asset_code) != amount:
        decimal_count = get_decimals(holding.asset_code)
        raise _build_error(field, f"{holding.asset_code} has at most {decimal_count} decimals.")


def _validate_against_ledger(uow: UnitOfWork, movement: TreasuryMovement) -> None:
    is_opening = movement.kind is MovementKind.OPENING_BALANCE
    if is_opening and movement.destination in list_opened_holdings(uow):
        raise _build_error("destination", "Its opening balance is already recorded.")
    if source := movement.source:
        held_amount = -load_totals(uow.session)[source]
        if movement.source_amount > held_amount:
            held_text = format_exact_amount(held_amount, source.asset_code)
            raise _build_error("source_amount", f"The ledger has only {held_text} there.")


def _build_error(field: str, message: str) -> ApiError:
    """The console shows message beside field."""
    return ApiError(ErrorCode.VALIDATION_FAILED, message, field=field)
