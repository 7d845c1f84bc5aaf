"""Unfreezing needs a decision on every unfinished payment, because a thief may have made it."""

from collections.abc import Mapping
from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlmodel import col, select

from canji.accounts.users.models import User, UserStatus
from canji.back_office.account_status.staff_changes import change_account_status
from canji.back_office.approvals.models import ApprovalRequest, ApprovalStatus
from canji.back_office.approvals.service import is_large_payout
from canji.back_office.audit.models import AuditAction
from canji.core.assets import AssetCode
from canji.core.errors import ApiError, ErrorCode
from canji.core.unit_of_work import UnitOfWork
from canji.money.operations.models import DispatchState, Operation
from canji.money.operations.service import reject_operation
from canji.money.prices.rates import load_price_snapshot
from canji.money.transactions.models import Transaction, TransactionStatus


class PaymentDecision(StrEnum):
    CANCEL_PAYMENT = auto()
    SEND_PAYMENT = auto()
    KEEP_HELD = auto()


@dataclass(frozen=True)
class PausedPayment:
    transaction: Transaction
    state: DispatchState

    @property
    def allowed_decisions(self) -> list[PaymentDecision]:
        """A payment that its provider may have cannot be cancelled."""
        is_held = self.state is DispatchState.HELD
        continuation = PaymentDecision.KEEP_HELD if is_held else PaymentDecision.SEND_PAYMENT
        if self.state is DispatchState.SUBMITTED or self.transaction.external_ref is not None:
            return [continuation]
        return [PaymentDecision.CANCEL_PAYMENT, continuation]


def list_paused_payments(uow: UnitOfWork, user_id: UUID) -> list[PausedPayment]:
    """A submitted payment is included, because unfreezing resubmits one that never arrived."""
    rows = uow.session.exec(
        select(Transaction, Operation)
        .join_from(Transaction, Operation)
        .where(Transaction.user_id == user_id, Transaction.status == TransactionStatus.PENDING)
        .order_by(col(Transaction.id))
    )
    return [PausedPayment(transaction, operation.state) for transaction, operation in rows]


def is_large_release(
    uow: UnitOfWork, user_id: UUID, decisions: Mapping[UUID, PaymentDecision]
) -> bool:
    """Whether the payments that decisions send are together a large payout."""
    sent_transactions = [
        payment.transaction
        for payment in list_paused_payments(uow, user_id)
        if decisions.get(payment.transaction.id) is PaymentDecision.SEND_PAYMENT
    ]
    rates = load_price_snapshot(uow).rates
    values_ngn = (
        rates.convert_amount(transaction.amount, transaction.asset_code, AssetCode.NGN)
        for transaction in sent_transactions
    )
    return is_large_payout(uow, sum(values_ngn, Decimal()), AssetCode.NGN)


def unfreeze_account(
    uow: UnitOfWork, user: User, decisions: Mapping[UUID, PaymentDecision]
) -> list[Transaction]:
    """Unfreeze the locked user and return the decided payments. decisions is keyed by their ids.

    Raises state_conflict if the account is not frozen, a contact change awaits approval or a
    payment lacks an allowed decision.
    """
    _require_no_waiting_contact_change(uow, user.id)
    change_account_status(uow, user, UserStatus.ACTIVE)
    payments = list_paused_payments(uow, user.id)
    for payment in payments:
        transaction_id = payment.transaction.id
        decision = decisions.get(transaction_id)
        if decision not in payment.allowed_decisions:
            message = f"decision={decision} is not allowed for transaction_id={transaction_id}"
            raise ApiError(ErrorCode.STATE_CONFLICT, message, reason="undecided_payment")
        if decision is PaymentDecision.CANCEL_PAYMENT:
            reject_operation(uow, transaction_id)
    return [payment.transaction for payment in payments]


def _require_no_waiting_contact_change(uow: UnitOfWork, user_id: UUID) -> None:
    """Until the change is approved, a thief may still receive the codes of a PIN reset."""
    query = select(ApprovalRequest.id).where(
        ApprovalRequest.status == ApprovalStatus.WAITING,
        ApprovalRequest.user_id == user_id,
        col(ApprovalRequest.action).in_([AuditAction.CORRECT_EMAIL, AuditAction.CORRECT_PHONE]),
    )
    if request_id := uow.session.exec(query).first():
        message = f"contact change request_id={request_id} has status=waiting"
        raise ApiError(ErrorCode.STATE_CONFLICT, message, reason="waiting_contact_change")
