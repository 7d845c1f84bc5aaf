"""Moves a transfer between its states. They only advance, so events can repeat or reorder.

Each function locks the transfer and then its user, because an unmatched transfer has no user to
lock. Do not call one with a user already locked.
"""

from collections.abc import Iterable
from contextlib import suppress
from decimal import Decimal
from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlmodel import col, select

from canji.accounts.users.models import User
from canji.accounts.users.service import lock_user
from canji.core.assets import AssetCode
from canji.core.errors import ApiError, ErrorCode
from canji.core.events import Topic
from canji.core.money import ZERO
from canji.core.unit_of_work import UnitOfWork
from canji.integrations.paypal.protocol import (
    Capture,
    CaptureStatus,
    Dispute,
    DisputeStatus,
    Refund,
)
from canji.money.ledger.expenses import post_provider_charge
from canji.money.ledger.holdings import PAYPAL_HOLDING
from canji.products.remittances.chargebacks import collect_refunds, fail_transfer
from canji.products.remittances.crediting import (
    deduct_refunds_from_hold,
    notify_review,
    receive_transfer,
    release_hold,
)
from canji.products.remittances.disputes import record_dispute
from canji.products.remittances.models import (
    PendingReason,
    RemittanceRefund,
    RemittanceStatus,
    RemittanceTransfer,
)
from canji.products.remittances.polling_schedule import get_transfer_poll_time
from canji.products.remittances.profiles import find_profile_by_handle

DEFAULT_SENDER_NAME = "PayPal sender"
DENIED_STATUSES = (CaptureStatus.DECLINED, CaptureStatus.FAILED)
SETTLED_STATUSES = (CaptureStatus.COMPLETED, CaptureStatus.PARTIALLY_REFUNDED)


def record_capture(
    uow: UnitOfWork,
    capture: Capture,
    refund: Refund | None = None,
    *,
    disputes: Iterable[Dispute] = (),
) -> RemittanceTransfer:
    """Apply PayPal's state of a capture, its refunds and its disputes, each at most once."""
    transfer = _lock_or_create_transfer(uow, capture)
    user = _lock_recipient(uow, transfer)
    was_on_timed_hold = (
        transfer.status is RemittanceStatus.RECEIVED and not transfer.is_under_review
    )
    previous_refunded_amount = transfer.refunded_amount

    _record_status(uow, transfer, capture)
    _record_refunds(uow, transfer, filter(None, [*capture.refunds, refund]))
    for dispute in disputes:
        record_dispute(uow, transfer, dispute)
    _post_unreturned_fee(uow, transfer, capture, previous_refunded_amount)

    is_denied = capture.status in DENIED_STATUSES
    _advance_transfer(uow, user, transfer, is_denied=is_denied)
    is_reversal = refund is not None and refund.is_reversal
    is_chargeback = is_denied or is_reversal or transfer.dispute_status is DisputeStatus.LOST
    if is_chargeback and transfer.charged_back_amount and transfer.charged_back_at is None:
        transfer.charged_back_at = uow.now
    if user and was_on_timed_hold and transfer.held_until and transfer.is_under_review:
        notify_review(uow, user, transfer)
    transfer.poll_at = get_transfer_poll_time(transfer, uow.now)
    return transfer


def match_remittance(uow: UnitOfWork, *, transfer_id: UUID, user_id: UUID) -> RemittanceTransfer:
    """Give an unmatched payment to user_id. It is then credited or held like any other.

    Call refresh_transfer first. Raises not_found, and state_conflict unless the transfer is
    pending, unmatched and not blocked by PayPal.
    """
    transfer = lock_transfer(uow, transfer_id)
    if transfer.pending_reason is not PendingReason.UNMATCHED:
        raise ApiError(ErrorCode.STATE_CONFLICT, f"transfer_id={transfer_id} is not unmatched")
    _require_releasable(transfer)
    user = lock_user(uow, user_id)
    if not user.phone_verified or user.deleted_at is not None:
        raise ApiError(ErrorCode.NOT_FOUND, f"user_id={user_id} is not a customer")
    transfer.user_id = user.id
    _advance_transfer(uow, _lock_recipient(uow, transfer), transfer, is_denied=False)
    return transfer


def release_remittance(uow: UnitOfWork, *, transfer_id: UUID) -> RemittanceTransfer:
    """Credit a held transfer. Call refresh_transfer first.

    Raises not_found, and state_conflict unless the transfer is held and not blocked by PayPal.
    """
    transfer = lock_transfer(uow, transfer_id)
    user = _lock_recipient(uow, transfer)
    if user is None or transfer.status is not RemittanceStatus.RECEIVED:
        message = f"transfer_id={transfer_id} has status={transfer.status}"
        raise ApiError(ErrorCode.STATE_CONFLICT, message)
    _require_releasable(transfer)
    release_hold(uow, user, transfer)
    return transfer


def lock_transfer(uow: UnitOfWork, transfer_id: UUID) -> RemittanceTransfer:
    """Lock and reread a transfer. Raises not_found."""
    transfer = uow.session.get(
        RemittanceTransfer, transfer_id, populate_existing=True, with_for_update={"key_share": True}
    )
    if transfer is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"transfer_id={transfer_id} does not exist")
    return transfer


def _require_releasable(transfer: RemittanceTransfer) -> None:
    if transfer.is_release_blocked:
        raise ApiError(
            ErrorCode.STATE_CONFLICT,
            f"transfer_id={transfer.id} has dispute_status={transfer.dispute_status} "
            f"and is_withheld={transfer.is_withheld}",
            reason="blocked_by_paypal",
        )


def _record_status(uow: UnitOfWork, transfer: RemittanceTransfer, capture: Capture) -> None:
    is_settled_usd = capture.status in SETTLED_STATUSES and capture.currency == AssetCode.USD
    if is_settled_usd and transfer.usd_amount is None:
        transfer.usd_amount = capture.net_amount
        transfer.settled_at = uow.now
    transfer.is_withheld = (
        capture.status is CaptureStatus.PENDING and transfer.usd_amount is not None
    )
    if capture.status is CaptureStatus.REFUNDED:
        transfer.raise_refunded_amount(transfer.gross_amount)


def _advance_transfer(
    uow: UnitOfWork, user: User | None, transfer: RemittanceTransfer, *, is_denied: bool
) -> None:
    if transfer.status is RemittanceStatus.FAILED:
        return
    if is_denied or transfer.is_fully_refunded:
        fail_transfer(uow, user, transfer)
    elif user is not None and transfer.usd_amount is not None:
        if transfer.status is RemittanceStatus.PENDING:
            receive_transfer(uow, user, transfer)
        elif transfer.status is RemittanceStatus.RECEIVED:
            deduct_refunds_from_hold(uow, user, transfer)
        elif transfer.status is RemittanceStatus.CREDITED:
            collect_refunds(uow, user, transfer)


def _record_refunds(
    uow: UnitOfWork, transfer: RemittanceTransfer, refunds: Iterable[Refund]
) -> None:
    for refund in refunds:
        if uow.session.get(RemittanceRefund, refund.id) is None:
            uow.insert_row(
                RemittanceRefund(
                    paypal_ref=refund.id,
                    transfer_id=transfer.id,
                    amount=refund.amount,
                    created_at=uow.now,
                )
            )
    query = select(col(RemittanceRefund.amount)).where(RemittanceRefund.transfer_id == transfer.id)
    transfer.raise_refunded_amount(sum(uow.session.exec(query), ZERO))


def _post_unreturned_fee(
    uow: UnitOfWork,
    transfer: RemittanceTransfer,
    capture: Capture,
    previous_refunded_amount: Decimal,
) -> None:
    """PayPal keeps its fee, so the platform pays the part of the refunds above the net amount."""
    net_amount = transfer.usd_amount or capture.net_amount
    if capture.currency == AssetCode.USD and net_amount is not None:
        fee = max(transfer.refunded_amount - max(previous_refunded_amount, net_amount), ZERO)
        post_provider_charge(uow, PAYPAL_HOLDING, fee, transaction_id=transfer.transaction_id)


def _lock_or_create_transfer(uow: UnitOfWork, capture: Capture) -> RemittanceTransfer:
    query = (
        select(RemittanceTransfer)
        .where(RemittanceTransfer.paypal_ref == capture.id)
        .with_for_update(key_share=True)
    )
    if existing_transfer := uow.session.exec(query).first():
        return existing_transfer

    profile = find_profile_by_handle(uow, capture.custom_id or "")
    transfer = RemittanceTransfer(
        user_id=profile.user_id if profile else None,
        paypal_ref=capture.id,
        custom_id=capture.custom_id,
        sender_name=capture.payer_name or DEFAULT_SENDER_NAME,
        currency=capture.currency,
        gross_amount=capture.gross_amount,
        created_at=uow.now,
    )
    # On PostgreSQL, a parallel delivery can insert the same paypal_ref first.
    with suppress(IntegrityError), uow.session.begin_nested():
        uow.insert_row(transfer)
    return uow.session.exec(query).one()


def _lock_recipient(uow: UnitOfWork, transfer: RemittanceTransfer) -> User | None:
    if transfer.user_id is None:
        return None
    uow.publish_topics(transfer.user_id, Topic.REMITTANCES)
    return lock_user(uow, transfer.user_id)
