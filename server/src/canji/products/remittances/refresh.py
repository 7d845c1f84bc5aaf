from uuid import UUID

from canji.core.rows import get_unscoped_row
from canji.dependencies import Dependencies
from canji.products.remittances.disputes import list_disputes
from canji.products.remittances.models import RemittanceTransfer
from canji.products.remittances.service import record_capture


def refresh_transfer(dependencies: Dependencies, transfer_id: UUID) -> None:
    """Read a transfer's capture, refunds and disputes from PayPal, and apply them.

    Raises not_found and ProviderError.
    """
    with dependencies.begin_read() as uow:
        capture_id = get_unscoped_row(uow, RemittanceTransfer, transfer_id).paypal_ref
        dispute_ids = {dispute.paypal_ref for dispute in list_disputes(uow, transfer_id)}

    gateway = dependencies.paypal_gateway
    # PayPal's list covers only 180 days, so stored disputes are read as well.
    dispute_ids.update(gateway.list_dispute_ids(capture_id))
    disputes = [gateway.fetch_dispute(dispute_id) for dispute_id in sorted(dispute_ids)]
    capture = gateway.fetch_capture(capture_id)
    with dependencies.begin_write() as uow:
        record_capture(uow, capture, disputes=disputes)
