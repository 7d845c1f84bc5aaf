"""Resolves the text of a search box to the rows that it names, using only indexed lookups."""

from collections.abc import Sequence
from contextlib import suppress
from dataclasses import dataclass
from uuid import UUID

from sqlmodel import col, select

from canji.accounts.contact_changes.history import find_user_ids_by_former_contact
from canji.accounts.users.legal_names import find_user_ids_by_name
from canji.accounts.users.models import User
from canji.accounts.users.service import find_customer_by_email, find_customer_by_phone
from canji.core.contacts import normalize_email, normalize_phone
from canji.core.identifiers import parse_reference
from canji.core.unit_of_work import UnitOfWork
from canji.money.transactions.models import Transaction
from canji.products.loans.models import Loan
from canji.products.remittances.profiles import find_profile_by_handle

MAX_MATCHED_USER_COUNT = 100
# A prefix plus this suffix bounds the addresses that start with it, in every collation. A range
# uses the index on both databases, where LIKE does not.
EMAIL_RANGE_SUFFIX = "z" * 16


@dataclass(frozen=True)
class SearchMatch:
    text: str
    user_ids: Sequence[UUID]
    # transaction_id is set if text is a transaction's reference. user_ids then holds the
    # transaction's user.
    transaction_id: UUID | None = None


def resolve_search(uow: UnitOfWork, text: str) -> SearchMatch:
    """Match a reference, a receive handle, a phone number, a name or the start of an e-mail."""
    if reference_match := _resolve_reference(uow, text):
        return reference_match
    if profile := find_profile_by_handle(uow, text):
        return SearchMatch(text, [profile.user_id])

    user_ids = {
        *_find_user_ids_by_contact(uow, text),
        *find_former_holder_ids(uow, text),
        *find_user_ids_by_name(uow, text, limit=MAX_MATCHED_USER_COUNT),
    }
    return SearchMatch(text, list(user_ids))


def find_customer_by_contact(uow: UnitOfWork, text: str) -> User | None:
    """Return the customer whose whole phone number or e-mail address is text."""
    if phone := parse_phone(text):
        return find_customer_by_phone(uow, phone)
    return find_customer_by_email(uow, normalize_email(text))


def find_former_holder_ids(uow: UnitOfWork, text: str) -> Sequence[UUID]:
    """Return the customers who once had the whole phone number or e-mail address text."""
    value = parse_phone(text) or normalize_email(text)
    return find_user_ids_by_former_contact(uow, value, limit=MAX_MATCHED_USER_COUNT)


def _find_user_ids_by_contact(uow: UnitOfWork, text: str) -> Sequence[UUID]:
    if phone := parse_phone(text):
        condition = col(User.phone) == phone
    else:
        prefix = normalize_email(text)
        condition = col(User.email).between(prefix, prefix + EMAIL_RANGE_SUFFIX)
    query = select(User.id).where(condition, User.phone_verified)
    return uow.session.exec(query.limit(MAX_MATCHED_USER_COUNT)).all()


def parse_phone(text: str) -> str | None:
    # The parser skips surrounding text, so it could read the digits of an e-mail address.
    if "@" not in text:
        with suppress(ValueError):
            return normalize_phone(text)
    return None


def _resolve_reference(uow: UnitOfWork, text: str) -> SearchMatch | None:
    reference = parse_reference(text)
    if reference is None:
        return None
    query = select(Transaction).where(Transaction.reference == reference)
    if transaction := uow.session.exec(query).first():
        return SearchMatch(reference, [transaction.user_id], transaction.id)
    if loan := uow.session.exec(select(Loan).where(Loan.reference == reference)).first():
        return SearchMatch(reference, [loan.user_id])
    return None
