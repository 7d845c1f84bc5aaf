"""Attributes a user's swaps of dollars to the transfers that brought those dollars."""

from decimal import Decimal

from sqlmodel import col, select

from canji.core.assets import AssetCode
from canji.core.money import ZERO
from canji.core.unit_of_work import UnitOfWork
from canji.money.ledger.service import get_available_amount
from canji.money.transactions.models import Transaction
from canji.products.remittances.models import RemittanceStatus, RemittanceTransfer


def calculate_convertible_amount(uow: UnitOfWork, transfer: RemittanceTransfer) -> Decimal:
    """Return the dollars of transfer that its user has not swapped and still holds.

    A swap names no transfer. It is attributed to an earlier transfer of exactly its amount if there
    is one, and otherwise to the newest earlier transfers.
    """
    is_credited = transfer.status is RemittanceStatus.CREDITED
    if transfer.user_id is None or not is_credited or transfer.ngn_amount is not None:
        return ZERO
    credit_rows = uow.session.exec(
        select(RemittanceTransfer, Transaction.updated_at)
        .join(Transaction)
        .where(
            RemittanceTransfer.user_id == transfer.user_id,
            RemittanceTransfer.status == RemittanceStatus.CREDITED,
        )
        .order_by(col(Transaction.updated_at).desc(), col(Transaction.id).desc())
    ).all()
    swaps = uow.session.exec(
        select(col(Transaction.amount), Transaction.created_at)
        .where(
            Transaction.user_id == transfer.user_id,
            Transaction.asset_code == AssetCode.USD,
            col(Transaction.to_asset_code).is_not(None),
        )
        .order_by(col(Transaction.created_at), col(Transaction.id))
    )

    amount_by_id = {credited.id: credited.remaining_amount for credited, _ in credit_rows}
    for swap_amount, swapped_at in swaps:
        earlier_ids = [credited.id for credited, time in credit_rows if time <= swapped_at]
        exact_ids = [row_id for row_id in earlier_ids if amount_by_id[row_id] == swap_amount]
        unattributed_amount = swap_amount
        for transfer_id in exact_ids or earlier_ids:
            share = min(unattributed_amount, amount_by_id[transfer_id])
            amount_by_id[transfer_id] -= share
            unattributed_amount -= share
    return min(
        amount_by_id[transfer.id], get_available_amount(uow, transfer.user_id, AssetCode.USD)
    )
