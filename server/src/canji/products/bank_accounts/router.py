from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status

from canji.accounts.sessions.authentication import CurrentUser
from canji.accounts.users.service import lock_user
from canji.core.events import Topic
from canji.core.pagination import Page
from canji.dependencies import AppDependencies
from canji.integrations.banks.protocol import Bank, ResolvedAccount
from canji.money.nicknames.service import load_nicknames, set_nickname
from canji.products.bank_accounts import service
from canji.products.bank_accounts.models import BankAccount
from canji.products.bank_accounts.schemas import (
    BankAccountLookup,
    BankAccountRequest,
    BankAccountResponse,
)

router = APIRouter()


@router.get("/banks", tags=[Topic.BANKS])
def list_banks(_user: CurrentUser, dependencies: AppDependencies) -> Page[Bank]:
    banks = dependencies.bank_rail.list_banks()
    return Page(items=sorted(banks, key=lambda bank: bank.short_name.casefold()))


@router.get("/bank-account-lookup", tags=[Topic.BANKS])
def resolve_bank_account(
    lookup: Annotated[BankAccountLookup, Query()], user: CurrentUser, dependencies: AppDependencies
) -> ResolvedAccount:
    return service.resolve_bank_account(
        dependencies,
        user_id=user.id,
        bank_code=lookup.bank_code,
        account_number=lookup.account_number,
    )


@router.get("/bank-accounts", tags=[Topic.BANK_ACCOUNTS])
def list_bank_accounts(
    user: CurrentUser, dependencies: AppDependencies
) -> Page[BankAccountResponse]:
    with dependencies.begin_read() as uow:
        accounts = service.list_bank_accounts(uow, user.id)
        nicknames = load_nicknames(uow, user.id)
    return Page(items=[_build_response(account, nicknames) for account in accounts])


@router.post("/bank-accounts", tags=[Topic.BANK_ACCOUNTS])
def save_bank_account(
    body: BankAccountRequest, user: CurrentUser, dependencies: AppDependencies
) -> BankAccountResponse:
    resolved_account = resolve_bank_account(body, user, dependencies)
    with dependencies.begin_write() as uow:
        account = service.save_bank_account(
            uow, lock_user(uow, user.id), resolved_account, is_default=body.is_default
        )
        if body.nickname:
            set_nickname(uow, user.id, account.counterparty_id, body.nickname)
        return _build_response(account, load_nicknames(uow, user.id))


@router.put("/bank-accounts/{bank_account_id}/default", tags=[Topic.BANK_ACCOUNTS])
def set_default_bank_account(
    bank_account_id: UUID, user: CurrentUser, dependencies: AppDependencies
) -> BankAccountResponse:
    with dependencies.begin_write() as uow:
        account = service.set_default_bank_account(
            uow, lock_user(uow, user.id), bank_account_id=bank_account_id
        )
        return _build_response(account, load_nicknames(uow, user.id))


@router.delete(
    "/bank-accounts/{bank_account_id}",
    status_code=status.HTTP_204_NO_CONTENT,
    tags=[Topic.BANK_ACCOUNTS],
)
def delete_bank_account(
    bank_account_id: UUID, user: CurrentUser, dependencies: AppDependencies
) -> None:
    with dependencies.begin_write() as uow:
        service.delete_bank_account(uow, lock_user(uow, user.id), bank_account_id=bank_account_id)


def _build_response(account: BankAccount, nicknames: dict[UUID | None, str]) -> BankAccountResponse:
    return BankAccountResponse(
        **account.model_dump(),
        counterparty_id=account.counterparty_id,
        nickname=nicknames.get(account.counterparty_id),
    )
