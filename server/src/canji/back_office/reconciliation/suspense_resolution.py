"""Clears suspense items. Each resolution moves the item's whole amount out of SUSPENSE."""

from uuid import UUID

from canji.accounts.users.ownership import lock_row
from canji.core.assets import AssetCode
from canji.core.errors import ApiError, ErrorCode
from canji.core.money import ZERO, format_amount
from canji.core.unit_of_work import UnitOfWork
from canji.money.ledger.models import LedgerAccount
from canji.money.ledger.service import Movement, post_movements
from canji.money.suspense.models import SuspenseItem, SuspenseReason, SuspenseStatus
from canji.money.transactions.details import AdjustmentDetails, RemittanceDetails
from canji.money.transactions.models import Transaction, TransactionType
from canji.money.transactions.service import notify_transaction, record_completed_transaction
from canji.products.remittances.buyback import buy_back_dollars

DEBT_RESOLUTIONS = (SuspenseStatus.RECOVERED, SuspenseStatus.WRITTEN_OFF)
CREDIT_RESOLUTIONS = (SuspenseStatus.REFUNDED, SuspenseStatus.FORFEITED)
FIAT_SETTLEMENT_ACCOUNTS = {
    AssetCode.NGN: LedgerAccount.BANK_SETTLEMENT,
    AssetCode.USD: LedgerAccount.PAYPAL_SETTLEMENT,
}


def resolve_suspense_item(
    uow: UnitOfWork, item_id: UUID, resolution: SuspenseStatus
) -> SuspenseItem:
    """Post resolution and close the item.

    Raises not_found, insufficient_funds for a recovery, and state_conflict if the item is resolved
    or resolution does not suit it.
    """
    item = lock_row(uow, SuspenseItem, item_id)
    if item.status is not SuspenseStatus.OPEN or resolution not in _list_resolutions(item):
        raise ApiError(
            ErrorCode.STATE_CONFLICT,
            f"resolution={resolution} does not apply to item_id={item_id} "
            f"with amount={item.amount:f} status={item.status}",
        )

    match resolution:
        case SuspenseStatus.RECOVERED:
            _debit_user(uow, item)
        case SuspenseStatus.WRITTEN_OFF:
            _post_amount(uow, item, LedgerAccount.WRITE_OFFS, LedgerAccount.SUSPENSE)
        case SuspenseStatus.REFUNDED if item.reason is SuspenseReason.WON_APPEAL:
            _credit_user(uow, item)
        case SuspenseStatus.REFUNDED:
            account = FIAT_SETTLEMENT_ACCOUNTS.get(item.asset_code, LedgerAccount.CHAIN_SETTLEMENT)
            _post_amount(uow, item, LedgerAccount.SUSPENSE, account)
        case SuspenseStatus.FORFEITED:
            _post_amount(uow, item, LedgerAccount.SUSPENSE, LedgerAccount.FORFEITS)
    item.status = resolution
    return item


def _list_resolutions(item: SuspenseItem) -> tuple[SuspenseStatus, ...]:
    if item.reason is SuspenseReason.BLACKLISTED_ADDRESS:
        # A forfeit would add coins that cannot be moved to the inventory.
        return (SuspenseStatus.REFUNDED,)
    return DEBT_RESOLUTIONS if item.amount < 0 else CREDIT_RESOLUTIONS


def _debit_user(uow: UnitOfWork, item: SuspenseItem) -> None:
    original = uow.session.get_one(Transaction, item.transaction_id)
    if item.reason is SuspenseReason.CHARGEBACK_SHORTFALL:
        # The frozen user can add Naira, but cannot swap it.
        buy_back_dollars(uow, original, -item.amount)
    recovery = Transaction(
        user_id=original.user_id,
        type=TransactionType.SEND,
        asset_code=item.asset_code,
        amount=-item.amount,
        platform_account=LedgerAccount.SUSPENSE,
        external_ref=original.reference,
        details=AdjustmentDetails(reason="recovery", original_transaction_id=original.id),
    )
    record_completed_transaction(uow, recovery)
    amount = format_amount(recovery.amount, recovery.asset_code)
    notify_transaction(
        uow,
        recovery,
        title="Balance corrected",
        body=f"We took {amount} from your wallet to settle {original.reference}.",
    )


def _credit_user(uow: UnitOfWork, item: SuspenseItem) -> None:
    original = uow.session.get_one(Transaction, item.transaction_id)
    credit = Transaction(
        user_id=original.user_id,
        type=TransactionType.REMITTANCE,
        asset_code=item.asset_code,
        amount=item.amount,
        platform_account=LedgerAccount.SUSPENSE,
        counterparty=original.counterparty,
        external_ref=original.external_ref,
        details=RemittanceDetails(gross_amount=item.amount, paypal_fee=ZERO),
    )
    record_completed_transaction(uow, credit)
    amount = format_amount(credit.amount, credit.asset_code)
    notify_transaction(
        uow,
        credit,
        title="PayPal returned a disputed payment",
        body=f"We won the appeal. {amount} from {credit.counterparty} is in your wallet.",
    )


def _post_amount(
    uow: UnitOfWork, item: SuspenseItem, source: LedgerAccount, destination: LedgerAccount
) -> None:
    transaction = uow.session.get(Transaction, item.transaction_id) if item.transaction_id else None
    network = transaction.network if transaction else None
    movement = Movement(item.asset_code, abs(item.amount), source, destination, network)
    post_movements(uow, [movement], user_id=None, transaction_id=item.transaction_id)
