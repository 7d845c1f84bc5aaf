"""Stores what PayPal reports of a transfer's disputes. The transfer must be locked."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import select

from canji.core.unit_of_work import UnitOfWork
from canji.integrations.paypal.protocol import Dispute, DisputeStatus
from canji.money.ledger.holdings import PAYPAL_HOLDING
from canji.money.ledger.provider_charges import post_provider_charge
from canji.products.remittances.models import RemittanceDispute, RemittanceTransfer


def list_disputes(uow: UnitOfWork, transfer_id: UUID) -> Sequence[RemittanceDispute]:
    query = select(RemittanceDispute).where(RemittanceDispute.transfer_id == transfer_id)
    return uow.session.exec(query).all()


def record_dispute(uow: UnitOfWork, transfer: RemittanceTransfer, dispute: Dispute) -> None:
    """Apply dispute to transfer and post its fees, unless a later report is already stored."""
    stored_disputes = {stored.paypal_ref: stored for stored in list_disputes(uow, transfer.id)}
    previous = stored_disputes.get(dispute.id)
    if previous is not None and _is_outdated(dispute, previous):
        return

    stored_disputes[dispute.id] = _store_dispute(uow, transfer, dispute, previous)
    statuses = {stored.status for stored in stored_disputes.values()}
    transfer.dispute_status = next(status for status in DisputeStatus if status in statuses)

    # Fund movements belong to the whole dispute, so its fees are posted with its first capture.
    if dispute.fee_usd is not None and dispute.capture_ids[:1] == (transfer.paypal_ref,):
        fee_change = dispute.fee_usd - stored_disputes[dispute.id].fee_usd
        post_provider_charge(
            uow, PAYPAL_HOLDING, fee_change, transaction_id=transfer.transaction_id
        )
        stored_disputes[dispute.id].fee_usd = dispute.fee_usd

    is_sole_capture = dispute.capture_ids == (transfer.paypal_ref,)
    if dispute.status is DisputeStatus.LOST and dispute.settlement_usd and is_sole_capture:
        # PayPal also reports this money as a reversal, so it is a lower bound and not an addition.
        transfer.raise_refunded_amount(dispute.settlement_usd)


def _is_outdated(dispute: Dispute, stored: RemittanceDispute) -> bool:
    return stored.reported_at is not None and (
        dispute.updated_at is None or dispute.updated_at < stored.reported_at
    )


def _store_dispute(
    uow: UnitOfWork,
    transfer: RemittanceTransfer,
    dispute: Dispute,
    previous: RemittanceDispute | None,
) -> RemittanceDispute:
    current = RemittanceDispute(
        paypal_ref=dispute.id,
        transfer_id=transfer.id,
        user_id=transfer.user_id,
        status=dispute.status,
        reason=dispute.reason,
        currency=transfer.currency,
        amount=dispute.amount or transfer.gross_amount,
        response_due_at=dispute.response_due_at,
        reported_at=dispute.updated_at,
        created_at=uow.now,
    )
    if previous is None:
        uow.insert_row(current)
        return current
    return previous.sqlmodel_update(current.model_dump(exclude={"id", "created_at", "fee_usd"}))
