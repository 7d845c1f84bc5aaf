"""Creates and captures PayPal orders. Every public function raises ProviderError."""

from decimal import Decimal
from urllib.parse import urlencode

from sqlmodel import col, delete, update

from canji.accounts.users.models import User
from canji.core.identifiers import generate_reference
from canji.core.unit_of_work import UnitOfWork
from canji.dependencies import Dependencies
from canji.integrations.paypal.protocol import Order, OrderRequest
from canji.products.remittances.models import RemittanceOrder, RemittanceTransfer
from canji.products.remittances.polling_schedule import MAX_ORDER_AGE, get_order_poll_time
from canji.products.remittances.profiles import find_profile_by_handle, get_pay_url
from canji.products.remittances.service import record_capture


def create_order(
    dependencies: Dependencies, handle: str, amount_usd: Decimal, note: str = ""
) -> str:
    """Return the PayPal URL at which the sender approves the payment."""
    form_values = {"amount": f"{amount_usd:f}"} | ({"note": note} if note else {})
    pay_url = get_pay_url(dependencies.settings, handle)
    request = OrderRequest(
        amount_usd=amount_usd,
        custom_id=handle,
        invoice_id=generate_reference(),
        return_url=f"{pay_url}/return",
        cancel_url=f"{pay_url}/cancel?{urlencode(form_values)}",
    )
    order = dependencies.paypal_gateway.create_order(request)
    with dependencies.begin_write() as uow:
        poll_at = get_order_poll_time(uow.now, uow.now)
        uow.session.add(RemittanceOrder(paypal_ref=order.id, created_at=uow.now, poll_at=poll_at))
    return order.approval_url


def capture_order(dependencies: Dependencies, order_id: str) -> RemittanceTransfer | None:
    """Collect an approved order, unless its recipient is deleted. None if no money was taken."""
    order = dependencies.paypal_gateway.fetch_order(order_id)
    return _capture_fetched_order(dependencies, order_id, order) if order else None


def poll_order(dependencies: Dependencies, stored_order: RemittanceOrder) -> None:
    """Capture an order whose approval reached neither the return page nor the webhook."""
    order_id = stored_order.paypal_ref
    with dependencies.begin_write() as uow:
        statement = update(RemittanceOrder).where(col(RemittanceOrder.paypal_ref) == order_id)
        poll_at = get_order_poll_time(stored_order.created_at, uow.now)
        uow.session.exec(statement.values(poll_at=poll_at))

    order = dependencies.paypal_gateway.fetch_order(order_id)
    if order is not None and order.is_approved:
        _capture_fetched_order(dependencies, order_id, order)
    elif dependencies.clock.get_time() - stored_order.created_at >= MAX_ORDER_AGE:
        with dependencies.begin_write() as uow:
            _stop_polling(uow, order_id)


def _capture_fetched_order(
    dependencies: Dependencies, order_id: str, order: Order
) -> RemittanceTransfer | None:
    # For an order that is already captured, capture_order only reads the capture.
    should_capture = order.is_captured or not _is_recipient_deleted(dependencies, order)
    capture = dependencies.paypal_gateway.capture_order(order_id) if should_capture else None
    with dependencies.begin_write() as uow:
        # A declined order is not retried, because its sender is told that nothing was charged.
        if capture is not None or order.is_approved:
            _stop_polling(uow, order_id)
        return record_capture(uow, capture) if capture else None


def _is_recipient_deleted(dependencies: Dependencies, order: Order) -> bool:
    with dependencies.begin_read() as uow:
        profile = find_profile_by_handle(uow, order.custom_id or "")
        user = uow.session.get_one(User, profile.user_id) if profile else None
    return user is not None and user.deleted_at is not None


def _stop_polling(uow: UnitOfWork, order_id: str) -> None:
    uow.session.exec(delete(RemittanceOrder).where(col(RemittanceOrder.paypal_ref) == order_id))
