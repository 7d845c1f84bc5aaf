"""A transfer is a debit to TRANSFER_CLEARING and an equal credit from it."""

from decimal import Decimal
from uuid import UUID

from canji.accounts.users.models import User
from canji.accounts.users.names import get_display_name
from canji.core.assets import AssetCode, Network
from canji.core.errors import ApiError, ErrorCode
from canji.core.money import format_amount, round_up, validate_precision
from canji.core.unit_of_work import UnitOfWork
from canji.money.assets.service import require_enabled_assets
from canji.money.ledger.models import LedgerAccount
from canji.money.limits.daily import enforce_daily_limit
from canji.money.nicknames.counterparty_ids import derive_address_id, derive_person_id
from canji.money.operations.models import Rail
from canji.money.operations.risk import find_risk_reason
from canji.money.operations.service import start_operation
from canji.money.prices.rates import load_price_snapshot
from canji.money.transactions.counterparties import describe_counterparty, shorten_address
from canji.money.transactions.details import TransferDetails
from canji.money.transactions.models import Transaction, TransactionType, get_details
from canji.money.transactions.service import notify_transaction, record_completed_transaction
from canji.products.transfers.models import RecentRecipient, Transfer

ANONYMOUS_SENDER_NAME = "another wallet"


def create_transfer(
    uow: UnitOfWork,
    sender: User,
    *,
    recipient_id: UUID,
    asset_code: AssetCode,
    amount: Decimal,
    note: str | None = None,
    deposit_address: str | None = None,
    network: Network | None = None,
    shares_phone: bool = True,
) -> Transaction:
    """Pay recipient_id now, or hold the debit for review. Both users must be locked.

    deposit_address and network are set if sender paid that address. An address is pseudonymous, so
    neither user then learns who the other is. shares_phone is False if sender must not learn the
    recipient's number from their recent recipients. Raises asset_disabled, recipient_not_found,
    validation_failed, daily_limit_exceeded and insufficient_funds.
    """
    require_enabled_assets(uow, asset_code)
    recipient = uow.session.get_one(User, recipient_id)
    if recipient.deleted_at is not None:
        raise ApiError(ErrorCode.RECIPIENT_NOT_FOUND, "recipient has deleted the account")
    value_ngn = _calculate_naira_value(uow, validate_precision(amount, asset_code), asset_code)
    enforce_daily_limit(uow, sender, value_ngn)

    if deposit_address is None:
        sender_name, recipient_name = get_display_name(sender), get_display_name(recipient)
        counterparty_id: UUID | None = derive_person_id(sender.id, recipient_id)
        if shares_phone:
            uow.session.merge(
                RecentRecipient(user_id=sender.id, recipient_id=recipient_id, last_paid_at=uow.now)
            )
    else:
        sender_name = ANONYMOUS_SENDER_NAME
        recipient_name = shorten_address(deposit_address)
        counterparty_id = (
            derive_address_id(sender.id, asset_code, network, deposit_address) if network else None
        )
    debit = Transaction(
        user_id=sender.id,
        type=TransactionType.SEND,
        asset_code=asset_code,
        amount=amount,
        platform_account=LedgerAccount.TRANSFER_CLEARING,
        counterparty=recipient_name,
        counterparty_id=counterparty_id,
        details=TransferDetails(note=note, address=deposit_address, network=network),
        limit_value_ngn=value_ngn,
    )
    transfer = Transfer(id=debit.id, recipient_id=recipient_id, sender_name=sender_name)
    _record_transfer(uow, sender, debit, transfer)
    return debit


def credit_recipient(uow: UnitOfWork, debit: Transaction, transfer: Transfer) -> None:
    """Record the receive transaction of the locked recipient and notify them."""
    is_anonymous = get_details(debit, TransferDetails).address is not None
    sender_id = None if is_anonymous else derive_person_id(transfer.recipient_id, debit.user_id)
    credit = Transaction(
        user_id=transfer.recipient_id,
        type=TransactionType.RECEIVE,
        asset_code=debit.asset_code,
        amount=debit.amount,
        platform_account=LedgerAccount.TRANSFER_CLEARING,
        counterparty=transfer.sender_name,
        counterparty_id=sender_id,
        details=debit.details,
    )
    record_completed_transaction(uow, credit)
    transfer.credit_transaction_id = credit.id
    amount = format_amount(credit.amount, credit.asset_code)
    notify_transaction(
        uow,
        credit,
        title="Money received",
        body=f"{amount} from {describe_counterparty(uow, credit)} is now in your wallet.",
    )


def notify_sender(uow: UnitOfWork, debit: Transaction) -> None:
    """Tell the sender of a transfer that completed outside their own request."""
    amount = format_amount(debit.amount, debit.asset_code)
    body = f"{describe_counterparty(uow, debit)} has received your {amount}."
    notify_transaction(uow, debit, title="Money sent", body=body)


def _record_transfer(uow: UnitOfWork, sender: User, debit: Transaction, transfer: Transfer) -> None:
    if find_risk_reason(uow, sender, debit) is None:
        record_completed_transaction(uow, debit)
        credit_recipient(uow, debit, transfer)
    else:
        start_operation(uow, sender, debit, Rail.TRANSFERS)
    uow.insert_row(transfer)


def _calculate_naira_value(uow: UnitOfWork, amount: Decimal, asset_code: AssetCode) -> Decimal:
    value = load_price_snapshot(uow).rates.convert_amount(amount, asset_code, AssetCode.NGN)
    return round_up(value, AssetCode.NGN)
