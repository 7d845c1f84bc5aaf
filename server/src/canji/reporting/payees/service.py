"""Everyone whom a user has lately paid or has saved, in one list."""

from collections import Counter
from uuid import UUID

from sqlmodel import col, select

from canji.accounts.users.names import get_display_name
from canji.coins.address_book.service import list_entries
from canji.core.assets import get_default_network
from canji.core.unit_of_work import UnitOfWork
from canji.money.nicknames.counterparty_ids import derive_bill_account_id, derive_person_id
from canji.money.nicknames.service import load_nicknames
from canji.money.operations.risk import OUTGOING_TYPES
from canji.money.transactions.details import (
    ChainDetails,
    TransferDetails,
    WithdrawalDetails,
)
from canji.money.transactions.models import Transaction, TransactionStatus
from canji.products.bank_accounts.service import list_bank_accounts
from canji.products.bills.service import list_recent_bills
from canji.products.transfers.recipients import list_recent_recipients
from canji.reporting.payees.schemas import (
    AddressDestination,
    BankDestination,
    BillDestination,
    Payee,
    PayeeDestination,
    PersonDestination,
)

# This many of the latest payments of each type are searched for payees.
RECENT_PAYMENT_COUNT = 100
MAX_PERSON_COUNT = 200


def list_payees(uow: UnitOfWork, user_id: UUID) -> list[Payee]:
    """Return the paid payees, most recent first, and then the other known ones."""
    known_destinations = _load_known_destinations(uow, user_id)
    paid_destinations: dict[UUID, PayeeDestination] = {}
    payments = _list_recent_payments(uow, user_id)
    for payment in payments:
        counterparty_id = payment.counterparty_id
        if counterparty_id is None or counterparty_id in paid_destinations:
            continue
        if destination := known_destinations.get(counterparty_id) or _find_destination(payment):
            paid_destinations[counterparty_id] = destination

    nicknames = load_nicknames(uow, user_id)
    payment_counts = Counter(payment.counterparty_id for payment in payments)
    return [
        Payee(
            counterparty_id=counterparty_id,
            nickname=nicknames.get(counterparty_id),
            recent_payment_count=payment_counts[counterparty_id],
            destination=destination,
        )
        for counterparty_id, destination in (paid_destinations | known_destinations).items()
    ]


def _list_recent_payments(uow: UnitOfWork, user_id: UUID) -> list[Transaction]:
    """Use one query per type, so that each reads an index in order."""
    query = (
        select(Transaction)
        .where(Transaction.user_id == user_id)
        .order_by(col(Transaction.created_at).desc(), col(Transaction.id).desc())
        .limit(RECENT_PAYMENT_COUNT)
    )
    payments = [
        payment
        for payment_type in OUTGOING_TYPES
        for payment in uow.session.exec(query.where(Transaction.type == payment_type))
        if payment.status is not TransactionStatus.REVERSED
    ]
    return sorted(payments, key=lambda payment: (payment.created_at, payment.id), reverse=True)


def _load_known_destinations(uow: UnitOfWork, user_id: UUID) -> dict[UUID, PayeeDestination]:
    destinations: dict[UUID, PayeeDestination] = {}
    for account in list_bank_accounts(uow, user_id):
        destinations[account.counterparty_id] = BankDestination.model_validate(account)
    for entry in list_entries(uow, user_id):
        destinations[entry.counterparty_id] = AddressDestination.model_validate(entry)
    for person in list_recent_recipients(uow, user_id, limit=MAX_PERSON_COUNT):
        destinations[derive_person_id(user_id, person.id)] = PersonDestination(
            phone=person.phone, display_name=person.legal_name and get_display_name(person)
        )
    for bill in list_recent_bills(uow, user_id):
        counterparty_id = derive_bill_account_id(user_id, bill.category, bill.customer_ref)
        destinations.setdefault(counterparty_id, BillDestination(**dict(bill)))
    return destinations


def _find_destination(payment: Transaction) -> PayeeDestination | None:
    """Return an unsaved account or address. Details hold no phone number or biller's code."""
    match payment.details:
        case WithdrawalDetails() as details:
            return BankDestination(**details.model_dump(exclude={"kind"}))
        case ChainDetails() | TransferDetails() as details if details.address:
            return AddressDestination(
                asset_code=payment.asset_code,
                network=details.network or get_default_network(payment.asset_code),
                address=details.address,
            )
        case _:
            return None
