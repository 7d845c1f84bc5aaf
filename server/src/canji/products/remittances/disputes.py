"""Stores what PayPal reports of a transfer's disputes. The transfer must be locked."""

from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlmodel import select

from canji.core.assets import AssetCode
from canji.core.money import ZERO
from canji.core.unit_of_work import UnitOfWork
from canji.integrations.paypal.protocol import Dispute, DisputeStatus
from canji.money.ledger.expenses import post_provider_charge
from canji.money.ledger.holdings import PAYPAL_HOLDING
from canji.money.suspense.models import SuspenseItem, SuspenseReason
from canji.money.suspense.service import post_suspense_item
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

    if dispute.settlement_usd is not None and dispute.capture_ids == (transfer.paypal_ref,):
        settlement_usd = max(dispute.settlement_usd, ZERO)
        _record_settlement(uow, transfer, stored_disputes[dispute.id], settlement_usd)


def _record_settlement(
    uow: UnitOfWork, transfer: RemittanceTransfer, dispute: RemittanceDispute, amount_usd: Decimal
) -> None:
    if dispute.status is DisputeStatus.LOST:
        # PayPal also reports this money as a reversal, so it is a lower bound and not an addition.
        transfer.raise_refunded_amount(amount_usd)
        dispute.settlement_usd = max(dispute.settlement_usd, amount_usd)
    elif dispute.status is DisputeStatus.WON and amount_usd < dispute.settlement_usd:
        _record_won_appeal(uow, transfer, dispute.settlement_usd - amount_usd)
        dispute.settlement_usd = amount_usd


def _record_won_appeal(
    uow: UnitOfWork, transfer: RemittanceTransfer, returned_usd: Decimal
) -> None:
    """Staff pay the user, because the chargeback can have left a debt that was written off."""
    if transfer.transaction_id is None or transfer.usd_amount is None:
        return
    if transfer.dispute_status is DisputeStatus.WON:
        transfer.charged_back_at = None
    # The platform paid the part of the settlement above the net amount.
    fee_usd = min(max(transfer.refunded_amount - transfer.usd_amount, ZERO), returned_usd)
    post_provider_charge(uow, PAYPAL_HOLDING, -fee_usd, transaction_id=transfer.transaction_id)
    if returned_usd > fee_usd:
        item = SuspenseItem(
            reason=SuspenseReason.WON_APPEAL,
            user_id=transfer.user_id,
            transaction_id=transfer.transaction_id,
            asset_code=AssetCode.USD,
            amount=returned_usd - fee_usd,
            created_at=uow.now,
        )
        post_suspense_item(uow, item, PAYPAL_HOLDING.account)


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
    kept_fields = {"id", "created_at", "fee_usd", "settlement_usd"}
    return previous.sqlmodel_update(current.model_dump(exclude=kept_fields))
