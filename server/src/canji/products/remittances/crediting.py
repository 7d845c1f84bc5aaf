"""Holds, credits and converts a settled transfer. The transfer and its user must be locked."""

from datetime import timedelta
from decimal import Decimal
from functools import partial
from uuid import uuid5

from sqlmodel import col, select

from canji.accounts.users.models import User
from canji.core.assets import AssetCode
from canji.core.errors import ApiError
from canji.core.events import Topic
from canji.core.money import ZERO, format_amount
from canji.core.unit_of_work import UnitOfWork
from canji.money.ledger.models import LedgerAccount
from canji.money.limits.tiers import HOLD_THRESHOLDS_USD, HOLD_WINDOW_DAYS
from canji.money.payments.debits import DebitKey, apply_debit
from canji.money.transactions.details import RemittanceDetails
from canji.money.transactions.models import Transaction, TransactionType
from canji.money.transactions.service import (
    complete_transaction,
    record_completed_transaction,
    record_pending_transaction,
)
from canji.products.remittances.models import (
    RemittanceProfile,
    RemittanceStatus,
    RemittanceTransfer,
)
from canji.products.remittances.notices import notify_recipient
from canji.products.trades.models import TradeType
from canji.products.trades.service import confirm_quote, create_quote

HOLD_HOURS = 72


def receive_transfer(uow: UnitOfWork, user: User, transfer: RemittanceTransfer) -> None:
    """Credit transfer, or hold it if it is under review or takes the user over the threshold."""
    usd_amount = transfer.remaining_amount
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
    is_large = _sum_recent_transfers(uow, user) + usd_amount > HOLD_THRESHOLDS_USD[user.kyc_tier]
    transfer.received_at = uow.now
    if is_large or transfer.is_under_review:
        record_pending_transaction(uow, transaction)
        _hold_transfer(uow, user, transfer, transaction)
    else:
        record_completed_transaction(uow, transaction)
        _finish_credit(uow, user, transfer, transaction)


def deduct_refunds_from_hold(uow: UnitOfWork, user: User, transfer: RemittanceTransfer) -> None:
    """Reduce the pending credit of a held transfer, which has no ledger entries yet."""
    transaction = uow.session.get_one(Transaction, transfer.transaction_id)
    deduction = transaction.amount - transfer.remaining_amount
    if deduction == 0:
        return
    transaction.amount = transfer.remaining_amount
    transaction.details = RemittanceDetails.model_validate(transfer)
    uow.publish_topics(user.id, Topic.TRANSACTIONS)
    body = (
        f"PayPal returned {format_amount(deduction, AssetCode.USD)} to {transfer.sender_text}. "
        f"{format_amount(transaction.amount, AssetCode.USD)} is still on hold for you."
    )
    notify_recipient(uow, user, transfer, title="Part of a payment was returned", body=body)


def notify_review(uow: UnitOfWork, user: User, transfer: RemittanceTransfer) -> None:
    amount = format_amount(transfer.remaining_amount, AssetCode.USD)
    body = f"{amount} from {transfer.sender_text} stays on hold until the review ends."
    notify_recipient(uow, user, transfer, title="A PayPal payment is being reviewed", body=body)


def release_hold(uow: UnitOfWork, user: User, transfer: RemittanceTransfer) -> None:
    deduct_refunds_from_hold(uow, user, transfer)
    transaction = uow.session.get_one(Transaction, transfer.transaction_id)
    complete_transaction(uow, transaction)
    _finish_credit(uow, user, transfer, transaction)


def _sum_recent_transfers(uow: UnitOfWork, user: User) -> Decimal:
    """Refunded money does not count. A chargeback does, or it would restore the allowance."""
    transfers = uow.session.exec(
        select(RemittanceTransfer).where(
            RemittanceTransfer.user_id == user.id,
            col(RemittanceTransfer.received_at) > uow.now - timedelta(days=HOLD_WINDOW_DAYS),
        )
    )
    amounts = (
        transfer.usd_amount if transfer.charged_back_at else transfer.remaining_amount
        for transfer in transfers
    )
    return sum(filter(None, amounts), ZERO)


def _hold_transfer(
    uow: UnitOfWork, user: User, transfer: RemittanceTransfer, transaction: Transaction
) -> None:
    transfer.status = RemittanceStatus.RECEIVED
    transfer.transaction_id = transaction.id
    transfer.held_until = uow.now + timedelta(hours=HOLD_HOURS)
    if transfer.is_under_review:
        notify_review(uow, user, transfer)
        return
    amount = format_amount(transaction.amount, AssetCode.USD)
    body = f"{amount} from {transfer.sender_text} will be in your wallet within {HOLD_HOURS} hours."
    notify_recipient(uow, user, transfer, title="Money from abroad is on hold", body=body)


def _finish_credit(
    uow: UnitOfWork, user: User, transfer: RemittanceTransfer, transaction: Transaction
) -> None:
    transfer.status = RemittanceStatus.CREDITED
    transfer.transaction_id = transaction.id
    transfer.held_until = None

    body = (
        f"You got {format_amount(transaction.amount, AssetCode.USD)} from {transfer.sender_text}."
    )
    profile = uow.session.get(RemittanceProfile, user.id)
    if profile is not None and profile.convert_to_ngn:
        transfer.convert_to_ngn = True
        transfer.ngn_amount = _convert_to_ngn(uow, user, transfer, transaction.amount)
        if transfer.ngn_amount is None:
            body += " We couldn’t convert it to Naira, so it’s in your dollar balance."
        else:
            body += f" We converted it to {format_amount(transfer.ngn_amount, AssetCode.NGN)}."
    notify_recipient(uow, user, transfer, title="Money from abroad", body=body)


def _convert_to_ngn(
    uow: UnitOfWork, user: User, transfer: RemittanceTransfer, usd_amount: Decimal
) -> Decimal | None:
    """Swap usd_amount at an ordinary quote. Returns the Naira received, or None after an error."""
    key = DebitKey(
        user_id=user.id, idempotency_key=uuid5(transfer.id, "conversion"), fingerprint="conversion"
    )
    try:
        # The savepoint lets the credit commit without the swap.
        with uow.session.begin_nested():
            swap_id = apply_debit(uow, key, partial(_swap_to_ngn, usd_amount=usd_amount))
    except ApiError:
        return None
    return uow.session.get_one(Transaction, swap_id).to_amount


def _swap_to_ngn(uow: UnitOfWork, user: User, *, usd_amount: Decimal) -> Transaction:
    quote = create_quote(
        uow,
        user_id=user.id,
        trade_type=TradeType.SWAP,
        from_asset=AssetCode.USD,
        to_asset=AssetCode.NGN,
        from_amount=usd_amount,
    )
    return confirm_quote(uow, user, quote_id=quote.id)
