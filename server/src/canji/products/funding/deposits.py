"""Records the deposits that the bank rail reports, crediting each at most once."""

import re
from contextlib import suppress
from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlmodel import col, select

from canji.accounts.users.models import User
from canji.accounts.users.service import lock_user
from canji.core.assets import AssetCode
from canji.core.events import Topic
from canji.core.money import format_amount, round_to_nearest, validate_precision
from canji.core.rows import has_row
from canji.core.unit_of_work import UnitOfWork
from canji.integrations.banks.protocol import IncomingDeposit
from canji.integrations.provider import ProviderStatus
from canji.money.ledger.expenses import post_provider_charge
from canji.money.ledger.holdings import BANK_HOLDING
from canji.money.ledger.models import LedgerAccount
from canji.money.nicknames.counterparty_ids import derive_bank_account_id
from canji.money.suspense.models import SuspenseItem, SuspenseReason
from canji.money.suspense.service import post_suspense_item
from canji.money.transactions.counterparties import describe_counterparty
from canji.money.transactions.details import FundingDetails
from canji.money.transactions.models import (
    Transaction,
    TransactionStatus,
    TransactionType,
    get_details,
)
from canji.money.transactions.service import (
    complete_transaction,
    fail_credit,
    notify_transaction,
    record_completed_transaction,
    record_pending_transaction,
)
from canji.products.funding.models import BankDeposit
from canji.products.loans.collection import repay_overdue_loan

ACCOUNT_NUMBER_PATTERN = re.compile(r"[0-9]{10}")
NIP_SESSION_ID_PATTERN = re.compile(r"[0-9]{30}")


def record_deposit(uow: UnitOfWork, deposit: IncomingDeposit) -> None:
    """Bring the transaction of deposit up to date. A repeated or outdated report does nothing.

    Raises validation_failed for an amount with excess decimals.
    """
    is_customer = _lock_customer(uow, deposit.customer_id)
    if _is_in_suspense(uow, deposit):
        return
    if not is_customer:
        if deposit.status is ProviderStatus.SUCCEEDED:
            _post_to_suspense(uow, deposit)
        return

    transaction = _find_transaction(uow, deposit)
    if transaction is None:
        transaction = _claim_ussd_request(uow, deposit) or _create_transaction(uow, deposit)
        uow.session.add(BankDeposit(provider_id=deposit.id, transaction_id=transaction.id))

    match deposit.status, transaction.status:
        case ProviderStatus.SUCCEEDED, TransactionStatus.PENDING | TransactionStatus.FAILED:
            _complete_deposit(uow, transaction, deposit)
        case ProviderStatus.FAILED, TransactionStatus.PENDING:
            _fail_deposit(uow, transaction)


def _lock_customer(uow: UnitOfWork, user_id: UUID) -> bool:
    """Return False if user_id is unknown or an unverified registration, which can be deleted."""
    return uow.session.get(User, user_id) is not None and lock_user(uow, user_id).phone_verified


def _find_transaction(uow: UnitOfWork, deposit: IncomingDeposit) -> Transaction | None:
    if link := uow.session.get(BankDeposit, deposit.id):
        return uow.session.get_one(Transaction, link.transaction_id)
    if not NIP_SESSION_ID_PATTERN.fullmatch(deposit.session_id or ""):
        return None
    # A session id identifies one transfer even if a bridge changes the spelling of its ids.
    query = select(Transaction).where(
        Transaction.user_id == deposit.customer_id,
        Transaction.type == TransactionType.FUND,
        Transaction.external_ref == deposit.session_id,
    )
    return uow.session.exec(query).first()


def _is_in_suspense(uow: UnitOfWork, deposit: IncomingDeposit) -> bool:
    return has_row(uow, col(SuspenseItem.bank_deposit_id) == deposit.id)


def _post_to_suspense(uow: UnitOfWork, deposit: IncomingDeposit) -> None:
    item = SuspenseItem(
        reason=SuspenseReason.UNKNOWN_CUSTOMER,
        bank_deposit_id=deposit.id,
        sender_name=deposit.sender_name,
        asset_code=AssetCode.NGN,
        amount=validate_precision(deposit.amount, AssetCode.NGN),
        created_at=uow.now,
    )
    # With no user to lock, the unique index on bank_deposit_id decides between parallel reports.
    with suppress(IntegrityError), uow.session.begin_nested():
        post_suspense_item(uow, item, LedgerAccount.BANK_SETTLEMENT)
        _post_fee(uow, deposit, transaction_id=None)


def _post_fee(uow: UnitOfWork, deposit: IncomingDeposit, *, transaction_id: UUID | None) -> None:
    fee = round_to_nearest(deposit.fee, AssetCode.NGN)
    post_provider_charge(uow, BANK_HOLDING, fee, transaction_id=transaction_id)


def _claim_ussd_request(uow: UnitOfWork, deposit: IncomingDeposit) -> Transaction | None:
    """Return the request that deposit pays, unless an earlier deposit has claimed it."""
    if deposit.ussd_reference is None:
        return None
    request = uow.session.exec(
        select(Transaction)
        .outerjoin(BankDeposit)
        .where(
            Transaction.reference == deposit.ussd_reference,
            Transaction.user_id == deposit.customer_id,
            Transaction.type == TransactionType.FUND,
            col(BankDeposit.provider_id).is_(None),
        )
    ).first()
    if request is not None:
        # A dialled request no longer expires, and its receipt must not invite a second payment.
        bank_name = get_details(request, FundingDetails).bank_name
        request.details = FundingDetails(
            method="ussd", bank_name=bank_name, sender_name=deposit.sender_name
        )
        uow.publish_topics(request.user_id, Topic.TRANSACTIONS)
    return request


def _create_transaction(uow: UnitOfWork, deposit: IncomingDeposit) -> Transaction:
    transaction = Transaction(
        user_id=deposit.customer_id,
        type=TransactionType.FUND,
        asset_code=AssetCode.NGN,
        amount=deposit.amount,
        platform_account=LedgerAccount.BANK_SETTLEMENT,
        counterparty=deposit.sender_name,
        counterparty_id=_derive_sender_id(deposit),
        external_ref=deposit.session_id,
        details=FundingDetails(
            method="bank_transfer" if deposit.ussd_reference is None else "ussd",
            bank_name=deposit.sender_bank_name,
            sender_name=deposit.sender_name,
            sender_account_number=deposit.sender_account_number,
            narration=deposit.narration,
        ),
    )
    if deposit.status is ProviderStatus.SUCCEEDED:
        record_completed_transaction(uow, transaction)
        _handle_credit(uow, transaction, deposit)
    else:
        record_pending_transaction(uow, transaction)
    return transaction


def _derive_sender_id(deposit: IncomingDeposit) -> UUID | None:
    """Return None for a masked account number, which several senders can share."""
    bank_code, account_number = deposit.sender_bank_code, deposit.sender_account_number
    if bank_code and account_number and ACCOUNT_NUMBER_PATTERN.fullmatch(account_number):
        return derive_bank_account_id(deposit.customer_id, bank_code, account_number)
    return None


def _complete_deposit(uow: UnitOfWork, transaction: Transaction, deposit: IncomingDeposit) -> None:
    # A failed credit has posted nothing, so money that arrives late can reopen it.
    transaction.status = TransactionStatus.PENDING
    transaction.amount = validate_precision(deposit.amount, AssetCode.NGN)
    transaction.external_ref = deposit.session_id
    complete_transaction(uow, transaction)
    _handle_credit(uow, transaction, deposit)


def _handle_credit(uow: UnitOfWork, transaction: Transaction, deposit: IncomingDeposit) -> None:
    _post_fee(uow, deposit, transaction_id=transaction.id)
    amount = format_amount(transaction.amount, transaction.asset_code)
    body = (
        f"{amount} from {describe_counterparty(uow, transaction)} was added to your Naira balance."
    )
    notify_transaction(uow, transaction, title="Wallet funded", body=body)
    repay_overdue_loan(uow, transaction)


def _fail_deposit(uow: UnitOfWork, transaction: Transaction) -> None:
    fail_credit(uow, transaction)
    amount = format_amount(transaction.amount, transaction.asset_code)
    payer = describe_counterparty(uow, transaction)
    body = (
        f"The payment of {amount} from {payer} didn’t go through. Nothing was added to your wallet."
    )
    notify_transaction(uow, transaction, title="Funding didn’t arrive", body=body)
