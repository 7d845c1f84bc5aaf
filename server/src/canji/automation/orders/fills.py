"""The two ways in which a job ends an order. Each checks the order again under its user's lock."""

from decimal import Decimal
from functools import partial
from uuid import UUID

from canji.accounts.users.models import User
from canji.accounts.users.ownership import lock_row
from canji.automation.instructions.models import BlockReason, EventType
from canji.automation.instructions.occurrences import BlockedOccurrenceError, run_occurrence
from canji.automation.instructions.reason_texts import REASON_TEXTS
from canji.automation.instructions.service import notify_instruction, record_event
from canji.automation.instructions.trades import create_naira_quote
from canji.automation.orders.models import Order, OrderStatus
from canji.automation.orders.service import end_order, release_funds
from canji.automation.triggers.service import describe_trigger, format_price, is_triggered
from canji.core.assets import ASSETS
from canji.core.money import format_amount
from canji.core.unit_of_work import UnitOfWork
from canji.money.prices.rates import load_price_snapshot
from canji.money.transactions.models import Transaction
from canji.products.trades.service import confirm_quote


def fill_order(uow: UnitOfWork, order_id: UUID) -> None:
    """Trade the whole order if the current price triggers it. A refused order stays open."""
    order = lock_row(uow, Order, order_id)
    if order.status is not OrderStatus.OPEN or order.expires_at <= uow.now:
        return
    snapshot = load_price_snapshot(uow)
    if not is_triggered(snapshot, order):
        return

    rate = snapshot.rates.get_rate(order.from_asset, order.to_asset)
    result = run_occurrence(uow, order, "fill", partial(_write_fill, order=order, rate=rate))
    if isinstance(result, UUID):
        order.transaction_id = result
        end_order(uow, order, OrderStatus.FILLED)
        record_event(uow, order, EventType.EXECUTED, transaction_id=result)
    elif result not in (BlockReason.PRICES_STALE, order.last_block_reason):
        order.last_block_reason = result
        record_event(uow, order, EventType.BLOCKED, reason=result)
        notify_instruction(
            uow,
            order,
            title="Your order is still open",
            body=f"{describe_trigger(order)}, but we couldn’t {order.type}. {REASON_TEXTS[result]}",
        )


def expire_order(uow: UnitOfWork, order_id: UUID) -> None:
    """Return the funds of an open order whose duration has passed."""
    order = lock_row(uow, Order, order_id)
    if order.status is not OrderStatus.OPEN or order.expires_at > uow.now:
        return

    release_funds(uow, order)
    end_order(uow, order, OrderStatus.EXPIRED)
    record_event(uow, order, EventType.EXPIRED)
    name = ASSETS[order.asset_code].name
    price = format_price(order.trigger_price, order.currency)
    amount = format_amount(order.from_amount, order.from_asset)
    notify_instruction(
        uow,
        order,
        title="Your order expired",
        body=f"We didn’t {order.type} {name} at {price}. {amount} is back in your wallet.",
    )


def _write_fill(uow: UnitOfWork, user: User, *, order: Order, rate: Decimal) -> Transaction:
    release_funds(uow, order)
    quote = create_naira_quote(
        uow,
        user,
        from_asset=order.from_asset,
        to_asset=order.to_asset,
        from_amount=order.from_amount,
    )
    # On PostgreSQL a refresh can commit after rate was read, with a price that misses the trigger.
    if quote.rate != rate:
        raise BlockedOccurrenceError(BlockReason.PRICES_STALE)
    title = f"Your order to {order.type} {ASSETS[order.asset_code].name} filled"
    return confirm_quote(uow, user, quote_id=quote.id, notification_title=title)
