"""Places, edits and ends orders. The functions that write need the user locked."""

from datetime import timedelta
from uuid import UUID

from canji.accounts.users.models import User
from canji.accounts.users.ownership import get_row
from canji.automation.instructions.models import EventType, TermColumns
from canji.automation.instructions.service import (
    enforce_open_limit,
    list_open_instructions,
    record_event,
    require_open_instruction,
)
from canji.automation.instructions.trades import validate_trade_value
from canji.automation.orders.models import Order, OrderStatus, OrderType
from canji.automation.orders.schemas import OrderPreview, OrderRequest, OrderTerms
from canji.automation.triggers.service import require_unmet_trigger
from canji.core.assets import AssetCode
from canji.core.money import validate_precision
from canji.core.unit_of_work import UnitOfWork
from canji.money.assets.service import require_enabled_assets
from canji.money.ledger.models import LedgerAccount
from canji.money.ledger.service import Movement, post_movements
from canji.money.prices.rates import RATE_CONTEXT, load_price_snapshot
from canji.products.trades.pricing import SPREAD_PCT, calculate_proceeds


def preview_order(uow: UnitOfWork, terms: OrderTerms) -> OrderPreview:
    """Validate terms and price their fill. Another currency converts to Naira at today's rate.

    Raises validation_failed, asset_disabled, prices_stale, order_already_triggered, below_minimum
    and above_maximum.
    """
    from_asset, to_asset = terms.type.get_pair(terms.asset_code)
    from_amount = validate_precision(terms.from_amount, from_asset)
    require_enabled_assets(uow, from_asset, to_asset)
    snapshot = load_price_snapshot(uow)
    require_unmet_trigger(snapshot, terms)

    rates = snapshot.rates
    price_ngn = rates.convert_amount(terms.trigger_price, terms.currency, AssetCode.NGN)
    is_buy = terms.type is OrderType.BUY
    validate_trade_value(from_amount if is_buy else from_amount * price_ngn, rates)
    rate = RATE_CONTEXT.normalize(1 / price_ngn if is_buy else price_ngn)
    proceeds = calculate_proceeds(from_amount, rate, to_asset)
    return OrderPreview(
        to_amount=proceeds.to_amount,
        fee_amount=proceeds.fee_amount,
        fee_pct=SPREAD_PCT,
        current_price=rates.get_rate(terms.asset_code, terms.currency),
    )


def place_order(uow: UnitOfWork, user: User, *, request: OrderRequest) -> Order:
    """Open an order and lock its funds.

    Raises instruction_limit_reached, insufficient_funds and whatever preview_order raises.
    """
    enforce_open_limit(len(list_open_instructions(uow, Order, user.id)))
    order = Order(**_build_columns(uow, user, request), user_id=user.id, created_at=uow.now)
    uow.insert_row(order)
    _lock_funds(uow, order)
    record_event(uow, order, EventType.CREATED)
    return order


def edit_order(uow: UnitOfWork, user: User, *, order_id: UUID, request: OrderRequest) -> Order:
    """Replace the terms of an open order. Its duration starts again.

    Raises not_found, state_conflict, insufficient_funds and whatever preview_order raises.
    """
    order = get_row(uow, Order, order_id, user_id=user.id)
    require_open_instruction(order)
    release_funds(uow, order)
    order.sqlmodel_update(_build_columns(uow, user, request))
    order.last_block_reason = None
    _lock_funds(uow, order)
    record_event(uow, order, EventType.EDITED)
    return order


def cancel_order(uow: UnitOfWork, order: Order) -> None:
    """Return the funds of an open order. Raises state_conflict if it has filled or expired."""
    if order.status is OrderStatus.CANCELLED:
        return
    require_open_instruction(order)
    release_funds(uow, order)
    end_order(uow, order, OrderStatus.CANCELLED)
    record_event(uow, order, EventType.STOPPED)


def end_order(uow: UnitOfWork, order: Order, status: OrderStatus) -> None:
    order.status = status
    order.ended_at = uow.now


def release_funds(uow: UnitOfWork, order: Order) -> None:
    _move_funds(uow, order, LedgerAccount.LOCKED, LedgerAccount.AVAILABLE)


def _lock_funds(uow: UnitOfWork, order: Order) -> None:
    _move_funds(uow, order, LedgerAccount.AVAILABLE, LedgerAccount.LOCKED)


def _move_funds(
    uow: UnitOfWork, order: Order, source: LedgerAccount, destination: LedgerAccount
) -> None:
    """These are the only postings to a user's accounts that have no transaction."""
    movement = Movement(order.from_asset, order.from_amount, source, destination)
    post_movements(uow, [movement], user_id=order.user_id, transaction_id=None)


def _build_columns(uow: UnitOfWork, user: User, request: OrderRequest) -> TermColumns:
    preview = preview_order(uow, request)
    from_asset, to_asset = request.type.get_pair(request.asset_code)
    return {
        **request.model_dump(include=set(OrderTerms.model_fields)),
        "from_asset": from_asset,
        "to_asset": to_asset,
        "from_amount": validate_precision(request.from_amount, from_asset),
        "trigger_sort_key": float(request.trigger_price),
        "initial_price": preview.current_price,
        "expires_at": uow.now + timedelta(days=request.duration_days),
        "authorization_version": user.authorization_version,
    }
