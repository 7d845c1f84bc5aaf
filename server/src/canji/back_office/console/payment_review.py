"""What staff see of an outgoing payment that is held or still pending."""

from collections.abc import Mapping

from sqlmodel import col, select

from canji.accounts.users.legal_names import split_name_words
from canji.accounts.users.models import User
from canji.back_office.audit.service import AuditSubject
from canji.core.money import format_exact_amount
from canji.core.pagination import PagedRow
from canji.core.unit_of_work import UnitOfWork
from canji.money.transactions.details import BillDetails, ChainDetails, WithdrawalDetails
from canji.money.transactions.models import Transaction, TransactionStatus
from canji.money.transactions.schemas import load_transaction_response

# COMPARED_PAYMENT_COUNT bounds the work for a customer with a long history.
COMPARED_PAYMENT_COUNT = 100


def load_payment_details(uow: UnitOfWork, row: PagedRow) -> Mapping[str, object]:
    transaction = uow.session.get_one(Transaction, row.id)
    customer = uow.session.get_one(User, transaction.user_id)
    receipt = load_transaction_response(uow, transaction.id)
    return {
        "events": receipt.timeline,
        "explorer_url": receipt.explorer_url,
        "is_own_account": _is_own_bank_account(customer, transaction),
        "earlier_payment_count": _count_earlier_payments(uow, transaction),
    }


def describe_payment(transaction: Transaction) -> AuditSubject:
    amount = format_exact_amount(transaction.amount, transaction.asset_code)
    return AuditSubject(transaction.id, transaction.user_id, f"{amount}, {transaction.reference}")


def _is_own_bank_account(customer: User, transaction: Transaction) -> bool | None:
    """Whether the account name has every word of the legal name. None if either is unknown."""
    if customer.legal_name is None or not isinstance(transaction.details, WithdrawalDetails):
        return None
    account_words = split_name_words(transaction.details.account_name)
    return split_name_words(customer.legal_name) <= account_words


def _count_earlier_payments(uow: UnitOfWork, transaction: Transaction) -> int:
    earlier_payments = uow.session.exec(
        select(Transaction)
        .where(
            Transaction.user_id == transaction.user_id,
            Transaction.type == transaction.type,
            Transaction.created_at < transaction.created_at,
        )
        .order_by(col(Transaction.created_at).desc())
        .limit(COMPARED_PAYMENT_COUNT)
    )
    destination = _get_destination(transaction)
    return sum(
        payment.status is TransactionStatus.COMPLETED and _get_destination(payment) == destination
        for payment in earlier_payments
    )


def _get_destination(transaction: Transaction) -> str | None:
    match transaction.details:
        case WithdrawalDetails(bank_code=bank_code, account_number=account_number):
            return f"{bank_code} {account_number}"
        case BillDetails(provider_name=provider_name, customer_ref=customer_ref):
            return f"{provider_name} {customer_ref}"
        case ChainDetails(network=network, address=address):
            return f"{network} {address}"
        case _:
            return transaction.counterparty
