"""Holds, credits and converts a settled transfer. The transfer and its user must be locked."""

from datetime import timedelta
from decimal import Decimal

from sqlmodel import col, select

from canji.core.assets import AssetCode
from canji.core.errors import ApiError
from canji.core.money import ZERO, format_amount
from canji.core.unit_of_work import UnitOfWork
from canji.ledger.models import LedgerAccount
from canji.remittances.chargebacks import collect_refunds
from canji.remittances.models import RemittanceProfile, RemittanceStatus, RemittanceTransfer
from canji.remittances.notices import notify_recipient
from canji.trades.models import TradeType
from canji.trades.service import confirm_quote, create_quote
from canji.transactions.details import RemittanceDetails
from canji.transactions.models import Transaction, TransactionType
from canji.transactions.service import (
    complete_transaction,
    record_completed_transaction,
    record_pending_transaction,
)
from canji.users.models import User, UserStatus
from canji.users.tier_limits import HOLD_THRESHOLDS_USD

HOLD_HOURS = 72
HOLD_WINDOW_DAYS = 30


def receive_transfer(
    uow: UnitOfWork, user: User, transfer: RemittanceTransfer, usd_amount: Decimal
) -> None:
    """Credit usd_amount, or hold it if it takes the user's recent total over the threshold."""
    transaction = Transaction(
        user_id=user.id,
        type=TransactionType.REMITTANCE,
        asset_code=AssetCode.USD,
        amount=usd_amount,
        platform_account=LedgerAccount.PAYPAL_SETTLEMENT,
        counterparty=transfer.sender_name,
        external_ref=transfer.paypal_ref,
        details=RemittanceDetails.model_validate(transfer),
    )
    is_held = _sum_recent_transfers(uow, user) + usd_amount > HOLD_THRESHOLDS_USD[user.kyc_tier]
    transfer.received_at = uow.now
    if is_held:
        record_pending_transaction(uow, transaction)
        _hold_transfer(uow, user, transfer, transaction)
    else:
        record_completed_transaction(uow, transaction)
        _finish_credit(uow, user, transfer, transaction)


def release_hold(uow: UnitOfWork, user: User, transfer: RemittanceTransfer) -> None:
    transaction = uow.session.get_one(Transaction, transfer.transaction_id)
    complete_transaction(uow, transaction)
    _finish_credit(uow, user, transfer, transaction)


def _sum_recent_transfers(uow: UnitOfWork, user: User) -> Decimal:
    usd_amounts = uow.session.exec(
        select(col(RemittanceTransfer.usd_amount)).where(
            RemittanceTransfer.user_id == user.id,
            col(RemittanceTransfer.received_at) > uow.now - timedelta(days=HOLD_WINDOW_DAYS),
        )
    )
    return sum(filter(None, usd_amounts), ZERO)


def _hold_transfer(
    uow: UnitOfWork, user: User, transfer: RemittanceTransfer, transaction: Transaction
) -> None:
    transfer.status = RemittanceStatus.RECEIVED
    transfer.transaction_id = transaction.id
    transfer.held_until = uow.now + timedelta(hours=HOLD_HOURS)
    amount = format_amount(transaction.amount, AssetCode.USD)
    body = f"{amount} from {transfer.sender_name} will be yours to use within {HOLD_HOURS} hours."
    notify_recipient(uow, user, transfer, title="Money from abroad is on hold", body=body)


def _finish_credit(
    uow: UnitOfWork, user: User, transfer: RemittanceTransfer, transaction: Transaction
) -> None:
    transfer.status = RemittanceStatus.CREDITED
    transfer.transaction_id = transaction.id
    transfer.held_until = None
    collect_refunds(uow, user, transfer)

    body = (
        f"You got {format_amount(transaction.amount, AssetCode.USD)} from {transfer.sender_name}."
    )
    profile = uow.session.get(RemittanceProfile, user.id)
    if profile is not None and profile.convert_to_ngn:
        transfer.convert_to_ngn = True
        remaining_amount = transaction.amount - transfer.charged_back_amount
        transfer.ngn_amount = _convert_to_ngn(uow, user, remaining_amount)
        if transfer.ngn_amount is None:
            body += " We couldn’t convert it to Naira, so it’s in your dollar balance."
        else:
            body += f" We converted it to {format_amount(transfer.ngn_amount, AssetCode.NGN)}."
    notify_recipient(uow, user, transfer, title="Money from abroad", body=body)


def _convert_to_ngn(uow: UnitOfWork, user: User, usd_amount: Decimal) -> Decimal | None:
    """Swap usd_amount at an ordinary quote. Returns the Naira received, or None if refused."""
    if user.status is not UserStatus.ACTIVE or user.deleted_at is not None:
        return None
    try:
        quote = create_quote(
            uow,
            user_id=user.id,
            trade_type=TradeType.SWAP,
            from_asset=AssetCode.USD,
            to_asset=AssetCode.NGN,
            from_amount=usd_amount,
        )
    except ApiError:
        # A refused quote has written nothing, so the credit can still commit.
        return None
    return confirm_quote(uow, user, quote_id=quote.id).to_amount
