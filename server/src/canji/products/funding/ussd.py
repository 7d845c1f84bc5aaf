"""A USSD request is a pending `fund` transaction whose details hold the dial string."""

from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from sqlmodel import select

from canji.accounts.users.models import User
from canji.accounts.users.ownership import lock_row
from canji.accounts.users.service import lock_user
from canji.core.amount_bounds import enforce_maximum, enforce_minimum
from canji.core.assets import AssetCode
from canji.core.errors import ApiError, ErrorCode
from canji.core.identifiers import generate_reference
from canji.core.money import validate_precision
from canji.core.unit_of_work import UnitOfWork
from canji.dependencies import Dependencies
from canji.integrations.banks.protocol import Bank, BankRail, UssdCharge
from canji.money.ledger.models import LedgerAccount
from canji.money.transactions.details import FundingDetails
from canji.money.transactions.models import (
    Transaction,
    TransactionStatus,
    TransactionType,
    get_details,
)
from canji.money.transactions.service import fail_credit, record_pending_transaction

MIN_USSD_AMOUNT_NGN = Decimal("100.00")
MAX_USSD_AMOUNT_NGN = Decimal("1000000.00")
USSD_REQUEST_LIFETIME = timedelta(minutes=30)
# A repeat within this window is a retry. A later one gets a new code with the whole lifetime.
USSD_RETRY_WINDOW = timedelta(minutes=1)
USSD_REQUEST_RATE_LIMIT = "20/hour"

PENDING_FUNDING_QUERY = select(Transaction).where(
    Transaction.status == TransactionStatus.PENDING, Transaction.type == TransactionType.FUND
)


def create_ussd_request(
    dependencies: Dependencies, *, user_id: UUID, bank_code: str, amount: Decimal
) -> Transaction:
    """Create a request, or return an identical open one from the last USSD_RETRY_WINDOW.

    Raises validation_failed, below_minimum, above_maximum, rate_limited and ProviderError.
    """
    enforce_minimum(amount, MIN_USSD_AMOUNT_NGN, AssetCode.NGN)
    enforce_maximum(amount, MAX_USSD_AMOUNT_NGN, AssetCode.NGN)
    amount = validate_precision(amount, AssetCode.NGN)
    with dependencies.rate_limiter.count_attempt(
        USSD_REQUEST_RATE_LIMIT, scope="ussd_request", key=str(user_id)
    ):
        bank = _get_ussd_bank(dependencies.bank_rail, bank_code)
        return _find_or_create_request(dependencies, user_id, bank, amount)


def _find_or_create_request(
    dependencies: Dependencies, user_id: UUID, bank: Bank, amount: Decimal
) -> Transaction:
    with dependencies.begin_read() as uow:
        if open_request := _find_open_request(uow, user_id, bank, amount):
            return open_request
        email = uow.session.get_one(User, user_id).email

    charge = UssdCharge(
        reference=generate_reference(),
        customer_id=user_id,
        email=email,
        bank_code=bank.code,
        amount=amount,
        expires_at=dependencies.clock.get_time() + USSD_REQUEST_LIFETIME,
    )
    dial_string = dependencies.bank_rail.create_ussd_charge(charge)

    with dependencies.begin_write() as uow:
        lock_user(uow, user_id)
        # The loser of a race abandons its charge, whose dial string nobody has seen.
        if concurrent_request := _find_open_request(uow, user_id, bank, amount):
            return concurrent_request
        transaction = _build_transaction(charge, bank, dial_string)
        record_pending_transaction(uow, transaction)
        return transaction


def list_expired_request_ids(uow: UnitOfWork) -> list[UUID]:
    transactions = uow.session.exec(PENDING_FUNDING_QUERY)
    return [transaction.id for transaction in transactions if _has_expired(uow, transaction)]


def expire_ussd_request(uow: UnitOfWork, transaction_id: UUID) -> None:
    """Fail an expired request, unless it was dialled before the lock was taken."""
    transaction = lock_row(uow, Transaction, transaction_id)
    if transaction.status is TransactionStatus.PENDING and _has_expired(uow, transaction):
        fail_credit(uow, transaction)


def _get_ussd_bank(bank_rail: BankRail, bank_code: str) -> Bank:
    for bank in bank_rail.list_banks():
        if bank.code == bank_code and bank.supports_ussd:
            return bank
    message = f"bank_code={bank_code} does not support USSD"
    raise ApiError(ErrorCode.VALIDATION_FAILED, message, field="bankCode")


def _find_open_request(
    uow: UnitOfWork, user_id: UUID, bank: Bank, amount: Decimal
) -> Transaction | None:
    query = PENDING_FUNDING_QUERY.where(
        Transaction.user_id == user_id, Transaction.created_at > uow.now - USSD_RETRY_WINDOW
    )
    for request in uow.session.exec(query):
        details = get_details(request, FundingDetails)
        is_same_bank = details.dial_string is not None and details.bank_name == bank.short_name
        if is_same_bank and request.amount == amount:
            return request
    return None


def _has_expired(uow: UnitOfWork, transaction: Transaction) -> bool:
    expires_at = get_details(transaction, FundingDetails).expires_at
    return expires_at is not None and expires_at <= uow.now


def _build_transaction(charge: UssdCharge, bank: Bank, dial_string: str) -> Transaction:
    return Transaction(
        reference=charge.reference,
        user_id=charge.customer_id,
        type=TransactionType.FUND,
        asset_code=AssetCode.NGN,
        amount=charge.amount,
        platform_account=LedgerAccount.BANK_SETTLEMENT,
        counterparty=bank.short_name,
        is_user_initiated=True,
        details=FundingDetails(
            method="ussd",
            bank_name=bank.short_name,
            dial_string=dial_string,
            expires_at=charge.expires_at,
        ),
    )
