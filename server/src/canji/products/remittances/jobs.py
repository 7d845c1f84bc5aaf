"""Ends holds, and polls PayPal, which stops redelivering an event after three days."""

from sqlmodel import col, select

from canji.dependencies import Dependencies
from canji.integrations.provider import isolate_provider_failure
from canji.products.remittances.models import RemittanceOrder, RemittanceTransfer
from canji.products.remittances.orders import poll_order
from canji.products.remittances.polling_schedule import MIN_CAPTURE_INTERVAL
from canji.products.remittances.refresh import refresh_transfer
from canji.products.remittances.service import lock_transfer, release_remittance

# POLL_BATCH_SIZE bounds the requests of one run, which PayPal limits by rate.
POLL_BATCH_SIZE = 100


def release_held_remittances(dependencies: Dependencies) -> None:
    """Credit each transfer whose hold has ended, if PayPal reports it settled and undisputed."""
    held_until = col(RemittanceTransfer.held_until)
    with dependencies.begin_read() as uow:
        query = select(RemittanceTransfer).where(held_until <= uow.now).order_by(held_until)
        transfer_ids = [held.id for held in uow.session.exec(query) if not held.is_under_review]

    for transfer_id in transfer_ids:
        with isolate_provider_failure(f"transfer_id={transfer_id}"):
            refresh_transfer(dependencies, transfer_id)
            with dependencies.begin_write() as uow:
                transfer = lock_transfer(uow, transfer_id)
                # Staff, a reversal or another worker can end the hold first.
                if transfer.held_until is not None and not transfer.is_under_review:
                    release_remittance(uow, transfer_id=transfer_id)


def poll_paypal_orders(dependencies: Dependencies) -> None:
    poll_at = col(RemittanceOrder.poll_at)
    with dependencies.begin_read() as uow:
        query = select(RemittanceOrder).where(poll_at <= uow.now).order_by(poll_at)
        orders = uow.session.exec(query.limit(POLL_BATCH_SIZE)).all()

    for order in orders:
        with isolate_provider_failure(f"order_id={order.paypal_ref}"):
            poll_order(dependencies, order)


def poll_paypal_captures(dependencies: Dependencies) -> None:
    poll_at = col(RemittanceTransfer.poll_at)
    with dependencies.begin_read() as uow:
        query = select(RemittanceTransfer.id).where(poll_at <= uow.now).order_by(poll_at)
        transfer_ids = uow.session.exec(query.limit(POLL_BATCH_SIZE)).all()

    for transfer_id in transfer_ids:
        with isolate_provider_failure(f"transfer_id={transfer_id}"):
            # The retry time is stored first, so that failing captures cannot fill every batch.
            with dependencies.begin_write() as uow:
                lock_transfer(uow, transfer_id).poll_at = uow.now + MIN_CAPTURE_INTERVAL
            refresh_transfer(dependencies, transfer_id)
