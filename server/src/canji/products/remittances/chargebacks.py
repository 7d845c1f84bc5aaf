"""Ends or takes back a transfer that PayPal denied, refunded or reversed.

The transfer and its user must be locked.
"""

from decimal import Decimal

from canji.accounts.users.models import User, UserStatus
from canji.accounts.users.service import set_user_status
from canji.core.assets import AssetCode
from canji.core.events import Topic
from canji.core.money import format_amount
from canji.core.unit_of_work import UnitOfWork
from canji.money.ledger.models import LedgerAccount
from canji.money.ledger.service import Movement, get_available_amount, post_movements
from canji.money.suspense.models import SuspenseItem, SuspenseReason, SuspenseStatus
from canji.money.suspense.service import find_suspense_item, post_suspense_item
from canji.money.transactions.details import AdjustmentDetails
from canji.money.transactions.models import (
    Transaction,
    TransactionStatus,
    TransactionStep,
    TransactionType,
)
from canji.money.transactions.service import fail_credit, record_completed_transaction, record_step
from canji.products.remittances.buyback import buy_back_dollars
from canji.products.remittances.models import RemittanceStatus, RemittanceTransfer
from canji.products.remittances.notices import notify_recipient


def fail_transfer(uow: UnitOfWork, user: User | None, transfer: RemittanceTransfer) -> None:
    """End transfer, and take back whatever the user still has of it. user is None if unmatched."""
    was_credited = transfer.status is RemittanceStatus.CREDITED
    if transfer.status is RemittanceStatus.RECEIVED:
        fail_credit(uow, uow.session.get_one(Transaction, transfer.transaction_id))
    transfer.status = RemittanceStatus.FAILED
    transfer.held_until = None

    if user is None:
        return
    if was_credited:
        credit = uow.session.get_one(Transaction, transfer.transaction_id)
        _charge_back_amount(uow, user, transfer, credit.amount - transfer.charged_back_amount)
    else:
        body = f"The PayPal payment from {transfer.sender_text} didn’t reach your wallet."
        notify_recipient(uow, user, transfer, title="Payment didn’t go through", body=body)


def collect_refunds(uow: UnitOfWork, user: User, transfer: RemittanceTransfer) -> None:
    """Take back the partial refunds of a credited transfer that are not yet taken back."""
    credit = uow.session.get_one(Transaction, transfer.transaction_id)
    uncollected_amount = credit.amount - transfer.charged_back_amount - transfer.remaining_amount
    if uncollected_amount > 0:
        _charge_back_amount(uow, user, transfer, uncollected_amount)


def _charge_back_amount(
    uow: UnitOfWork, user: User, transfer: RemittanceTransfer, amount: Decimal
) -> None:
    credit = uow.session.get_one(Transaction, transfer.transaction_id)
    transfer.charged_back_amount += amount
    item = find_suspense_item(uow, credit.id, SuspenseReason.CREDIT_AFTER_DELETION)
    # An item with status=refunded needs nothing: staff have already posted this refund.
    if item is None or item.status is SuspenseStatus.FORFEITED:
        _debit_user(uow, user, transfer, credit, amount)
    elif item.status is SuspenseStatus.OPEN:
        _debit_suspense_item(uow, item, credit, amount)


def _debit_suspense_item(
    uow: UnitOfWork, item: SuspenseItem, credit: Transaction, amount: Decimal
) -> None:
    """Take amount from a credit that went to suspense because its account was deleted."""
    refund = Movement(AssetCode.USD, amount, LedgerAccount.SUSPENSE, credit.platform_account)
    post_movements(uow, [refund], user_id=None, transaction_id=credit.id)
    if amount == item.amount:
        item.status = SuspenseStatus.REFUNDED
    else:
        item.amount -= amount


def _debit_user(
    uow: UnitOfWork, user: User, transfer: RemittanceTransfer, credit: Transaction, amount: Decimal
) -> None:
    dollars_taken = min(amount, get_available_amount(uow, user.id, AssetCode.USD))
    converted_ngn = buy_back_dollars(uow, credit, amount)
    debit_amount = min(amount, get_available_amount(uow, user.id, AssetCode.USD))
    if amount == credit.amount:
        _reverse_credit(uow, credit, debit_amount)
    elif debit_amount > 0:
        _record_partial_debit(uow, credit, debit_amount)
    uow.publish_topics(user.id, Topic.LOANS)

    body = f"PayPal returned {format_amount(amount, AssetCode.USD)} to {transfer.sender_text}."
    body += _describe_sources(dollars_taken, converted_ngn)
    if shortfall := amount - debit_amount:
        _record_shortfall(uow, user, credit, shortfall)
        body += (
            f" Your wallet was {format_amount(shortfall, AssetCode.USD)} short, so your"
            " account is frozen. Contact support to settle it."
        )
    notify_recipient(uow, user, transfer, title="Payment taken back", body=body)


def _describe_sources(amount_usd: Decimal, amount_ngn: Decimal) -> str:
    """Return the sentence that names what left each balance, with a leading space."""
    actions = []
    if amount_usd:
        actions.append(f"took {format_amount(amount_usd, AssetCode.USD)} from your dollar balance")
    if amount_ngn:
        actions.append(f"converted {format_amount(amount_ngn, AssetCode.NGN)} to dollars")
    return f" We {' and '.join(actions)} to pay it." if actions else ""


def _reverse_credit(uow: UnitOfWork, credit: Transaction, debit_amount: Decimal) -> None:
    debit = Movement(AssetCode.USD, debit_amount, LedgerAccount.AVAILABLE, credit.platform_account)
    post_movements(uow, [debit], user_id=credit.user_id, transaction_id=credit.id)
    if shortfall := credit.amount - debit_amount:
        credit.details = credit.details.model_copy(update={"shortfall": shortfall})
    credit.status = TransactionStatus.REVERSED
    record_step(uow, credit, TransactionStep.REVERSED)


def _record_partial_debit(uow: UnitOfWork, credit: Transaction, debit_amount: Decimal) -> None:
    debit = Transaction(
        user_id=credit.user_id,
        type=TransactionType.SEND,
        asset_code=AssetCode.USD,
        amount=debit_amount,
        platform_account=credit.platform_account,
        counterparty=credit.counterparty,
        external_ref=credit.external_ref,
        details=AdjustmentDetails(reason="chargeback", original_transaction_id=credit.id),
    )
    record_completed_transaction(uow, debit)


def _record_shortfall(uow: UnitOfWork, user: User, credit: Transaction, shortfall: Decimal) -> None:
    item = SuspenseItem(
        reason=SuspenseReason.CHARGEBACK_SHORTFALL,
        user_id=user.id,
        transaction_id=credit.id,
        asset_code=AssetCode.USD,
        amount=-shortfall,
        created_at=uow.now,
    )
    post_suspense_item(uow, item, credit.platform_account)
    set_user_status(uow, user, UserStatus.FROZEN)
