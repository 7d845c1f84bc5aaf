from uuid import UUID

from sqlmodel import select

from canji.accounts.users.ownership import get_row
from canji.accounts.users.service import lock_user
from canji.coins.address_book.models import AddressBookEntry
from canji.coins.deposits.destinations import resolve_destination
from canji.core.assets import AssetCode, Network
from canji.core.display_text import sanitize_text
from canji.core.errors import ApiError, ErrorCode
from canji.core.events import Topic
from canji.core.pagination import MAX_PAGE_SIZE
from canji.core.unit_of_work import UnitOfWork
from canji.money.nicknames.service import store_nickname

# The whole address book fits in one page.
MAX_ENTRY_COUNT = MAX_PAGE_SIZE


def list_entries(uow: UnitOfWork, user_id: UUID) -> list[AddressBookEntry]:
    """Return the entries of user_id, ordered by label."""
    entries = uow.session.exec(select(AddressBookEntry).where(AddressBookEntry.user_id == user_id))
    return sorted(entries, key=lambda entry: (entry.label.casefold(), entry.id))


def create_entry(
    uow: UnitOfWork,
    *,
    user_id: UUID,
    label: str,
    asset_code: AssetCode,
    network: Network,
    address_text: str,
) -> AddressBookEntry:
    """Raises address_invalid, own_address, already_exists and address_book_full."""
    lock_user(uow, user_id)
    address = resolve_destination(
        uow, user_id=user_id, asset_code=asset_code, network=network, text=address_text
    ).address
    entries = list_entries(uow, user_id)
    if (asset_code, network, address) in {
        (row.asset_code, row.network, row.address) for row in entries
    }:
        message = f"address={address} is saved for asset_code={asset_code} network={network}"
        raise ApiError(ErrorCode.ALREADY_EXISTS, message)
    if len(entries) >= MAX_ENTRY_COUNT:
        message = f"address book has max_entry_count={MAX_ENTRY_COUNT} entries"
        raise ApiError(ErrorCode.ADDRESS_BOOK_FULL, message)

    entry = AddressBookEntry(
        user_id=user_id,
        label=label,
        asset_code=asset_code,
        network=network,
        address=address,
        created_at=uow.now,
    )
    uow.insert_row(entry)
    _publish_label(uow, entry, label)
    return entry


def rename_entry(uow: UnitOfWork, *, user_id: UUID, entry_id: UUID, label: str) -> AddressBookEntry:
    """Raises not_found, also for another user's entry."""
    entry = _lock_entry(uow, user_id, entry_id)
    entry.label = label
    _publish_label(uow, entry, label)
    return entry


def delete_entry(uow: UnitOfWork, *, user_id: UUID, entry_id: UUID) -> None:
    """Raises not_found, also for another user's entry."""
    entry = _lock_entry(uow, user_id, entry_id)
    _publish_label(uow, entry, None)
    uow.session.delete(entry)


def _publish_label(uow: UnitOfWork, entry: AddressBookEntry, label: str | None) -> None:
    """Make label the nickname of the entry's address, so that its transactions show it."""
    store_nickname(uow, entry.user_id, entry.counterparty_id, label and sanitize_text(label))
    uow.publish_topics(entry.user_id, Topic.ADDRESS_BOOK)


def _lock_entry(uow: UnitOfWork, user_id: UUID, entry_id: UUID) -> AddressBookEntry:
    lock_user(uow, user_id)
    return get_row(uow, AddressBookEntry, entry_id, user_id=user_id)
