from uuid import UUID

from fastapi import APIRouter, status

from canji.accounts.sessions.authentication import CurrentUser
from canji.coins.address_book import service
from canji.coins.address_book.schemas import (
    AddressBookEntryRequest,
    AddressBookEntryResponse,
    AddressBookEntryUpdate,
)
from canji.core.events import Topic
from canji.core.pagination import Page
from canji.dependencies import AppDependencies

router = APIRouter(prefix="/address-book", tags=[Topic.ADDRESS_BOOK])


@router.get("")
def list_address_book_entries(
    user: CurrentUser, dependencies: AppDependencies
) -> Page[AddressBookEntryResponse]:
    with dependencies.begin_read() as uow:
        entries = service.list_entries(uow, user.id)
    return Page(items=[AddressBookEntryResponse.model_validate(entry) for entry in entries])


@router.post("")
def create_address_book_entry(
    body: AddressBookEntryRequest, user: CurrentUser, dependencies: AppDependencies
) -> AddressBookEntryResponse:
    with dependencies.begin_write() as uow:
        entry = service.create_entry(
            uow,
            user_id=user.id,
            label=body.label,
            asset_code=body.asset_code,
            network=body.network,
            address_text=body.address,
        )
    return AddressBookEntryResponse.model_validate(entry)


@router.patch("/{entry_id}")
def rename_address_book_entry(
    entry_id: UUID, body: AddressBookEntryUpdate, user: CurrentUser, dependencies: AppDependencies
) -> AddressBookEntryResponse:
    with dependencies.begin_write() as uow:
        entry = service.rename_entry(uow, user_id=user.id, entry_id=entry_id, label=body.label)
    return AddressBookEntryResponse.model_validate(entry)


@router.delete("/{entry_id}", status_code=status.HTTP_204_NO_CONTENT)
def delete_address_book_entry(
    entry_id: UUID, user: CurrentUser, dependencies: AppDependencies
) -> None:
    with dependencies.begin_write() as uow:
        service.delete_entry(uow, user_id=user.id, entry_id=entry_id)
