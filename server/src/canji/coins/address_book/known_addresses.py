"""Compares an address with those that a user has saved or paid."""

from collections.abc import Iterable
from dataclasses import dataclass
from functools import partial
from uuid import UUID

from rapidfuzz.distance import Levenshtein, Postfix, Prefix
from sqlmodel import col, select

from canji.coins.address_book.service import list_entries
from canji.core.assets import AssetCode, Network, is_fiat
from canji.core.unit_of_work import UnitOfWork
from canji.money.transactions.details import ChainDetails, TransferDetails
from canji.money.transactions.models import Transaction, TransactionStatus, TransactionType

# Address poisoning imitates the characters that wallets show at each end of a shortened address.
MIN_COMMON_SUFFIX_LENGTH = 4
MIN_COMMON_AFFIX_LENGTH = 8
# Two swapped characters are two edits.
MAX_EDIT_DISTANCE = 4


@dataclass(frozen=True)
class AddressMatch:
    # is_known says whether the address is saved, for any asset, or was paid.
    is_known: bool
    was_paid: bool
    saved_label: str | None
    lookalike_address: str | None
    lookalike_label: str | None


def match_known_addresses(
    uow: UnitOfWork, *, user_id: UUID, asset_code: AssetCode, network: Network | None, address: str
) -> AddressMatch:
    """Compare a canonical address with the known ones. A known address has no look-alike.

    If network is given, saved_label and was_paid count only that network.
    """
    entries = list_entries(uow, user_id)
    asset_labels = {
        row.address: row.label
        for row in entries
        if row.asset_code is asset_code and network in (None, row.network)
    }
    all_labels = {row.address: row.label for row in entries} | asset_labels
    payees = _load_payees(uow, user_id)
    paid_addresses = {paid_address for paid_address, _ in payees}
    known_addresses = [*all_labels, *sorted(paid_addresses)]

    paid_networks = {
        paid_network for paid_address, paid_network in payees if paid_address == address
    }
    is_known = address in known_addresses
    lookalike_address = None if is_known else _find_lookalike(address, known_addresses)
    return AddressMatch(
        is_known=is_known,
        was_paid=bool(paid_networks & {network, None} if network else paid_networks),
        saved_label=asset_labels.get(address),
        lookalike_address=lookalike_address,
        lookalike_label=all_labels.get(lookalike_address) if lookalike_address else None,
    )


def _load_payees(uow: UnitOfWork, user_id: UUID) -> set[tuple[str, Network | None]]:
    """A payment to another customer's address used no network."""
    query = select(col(Transaction.details)).where(
        Transaction.user_id == user_id,
        Transaction.type == TransactionType.SEND,
        col(Transaction.asset_code).in_([code for code in AssetCode if not is_fiat(code)]),
        Transaction.status == TransactionStatus.COMPLETED,
    )
    return {
        (details.address, details.network if isinstance(details, ChainDetails) else None)
        for details in uow.session.exec(query.distinct())
        if isinstance(details, ChainDetails | TransferDetails) and details.address
    }


def _find_lookalike(address: str, known_addresses: Iterable[str]) -> str | None:
    # EIP-55 gives the same hex digits another letter case in another address.
    matches = [known for known in known_addresses if _is_similar(address.lower(), known.lower())]
    get_distance = partial(Levenshtein.distance, address, processor=str.lower)
    return min(matches, key=get_distance, default=None)


def _is_similar(first: str, second: str) -> bool:
    suffix_length = Postfix.similarity(first, second)
    affix_length = Prefix.similarity(first, second) + suffix_length
    if suffix_length >= MIN_COMMON_SUFFIX_LENGTH and affix_length >= MIN_COMMON_AFFIX_LENGTH:
        return True
    return Levenshtein.distance(first, second) <= MAX_EDIT_DISTANCE
