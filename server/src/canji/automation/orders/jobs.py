from sqlmodel import col, or_, select

from canji.automation.instructions.models import BlockReason
from canji.automation.orders.fills import expire_order, fill_order
from canji.automation.orders.models import Order, OrderStatus
from canji.automation.triggers.service import list_triggered_rows
from canji.core.failure_isolation import isolate_failure
from canji.dependencies import Dependencies

# Only the user's approval ends these reasons, and it clears Order.last_block_reason.
AUTHORIZATION_REASONS = (BlockReason.ACCOUNT_FROZEN, BlockReason.APPROVAL_REQUIRED)


def fill_orders(dependencies: Dependencies) -> None:
    """Fill the triggered orders. The oldest goes first, in case inventory runs out."""
    reason = col(Order.last_block_reason)
    can_fill = or_(reason.is_(None), reason.not_in(AUTHORIZATION_REASONS))
    with dependencies.begin_read() as uow:
        order_ids = sorted(order.id for order in list_triggered_rows(uow, Order, can_fill))

    for order_id in order_ids:
        with isolate_failure(f"order_id={order_id}"), dependencies.begin_write() as uow:
            fill_order(uow, order_id)


def expire_orders(dependencies: Dependencies) -> None:
    with dependencies.begin_read() as uow:
        order_ids = uow.session.exec(
            select(Order.id).where(Order.status == OrderStatus.OPEN, Order.expires_at <= uow.now)
        ).all()

    for order_id in order_ids:
        with isolate_failure(f"order_id={order_id}"), dependencies.begin_write() as uow:
            expire_order(uow, order_id)
