"""Saved bank accounts. The functions that write take a locked user."""

from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlmodel import col, select

from canji.accounts.users.models import User
from canji.accounts.users.ownership import get_row
from canji.accounts.users.service import require_active_user
from canji.core.errors import ApiError, ErrorCode
from canji.core.events import Topic
from canji.core.unit_of_work import UnitOfWork
from canji.dependencies import Dependencies
from canji.integrations.banks.protocol import ResolvedAccount
from canji.products.bank_accounts.models import BankAccount

MAX_BANK_ACCOUNT_COUNT = 20
# LOOKUP_RATE_LIMIT stops one user from harvesting account holders' names.
LOOKUP_RATE_LIMIT = "60/hour"


def resolve_bank_account(
    dependencies: Dependencies, *, user_id: UUID, bank_code: str, account_number: str
) -> ResolvedAccount:
    """Ask the bank for the holder. Raises rate_limited, bank_account_not_found, ProviderError."""
    with dependencies.rate_limiter.count_attempt(
        LOOKUP_RATE_LIMIT, scope="bank_account_lookup", key=str(user_id)
    ):
        account = dependencies.bank_rail.resolve_account(bank_code, account_number)
    if account is None:
        raise ApiError(
            ErrorCode.BANK_ACCOUNT_NOT_FOUND,
            f"accountNumber does not exist at bank_code={bank_code}",
            field="accountNumber",
        )
    return account


def list_bank_accounts(uow: UnitOfWork, user_id: UUID) -> Sequence[BankAccount]:
    """Return the default account first, then the others, newest first."""
    return uow.session.exec(
        select(BankAccount)
        .where(BankAccount.user_id == user_id)
        .order_by(col(BankAccount.is_default).desc(), col(BankAccount.id).desc())
    ).all()


def save_bank_account(
    uow: UnitOfWork, user: User, resolved_account: ResolvedAccount, *, is_default: bool
) -> BankAccount:
    """Save resolved_account, or refresh its saved copy. A user's first account is the default.

    Raises account_frozen and above_maximum.
    """
    require_active_user(user)
    saved_accounts = {
        (account.bank_code, account.account_number): account
        for account in list_bank_accounts(uow, user.id)
    }
    account = saved_accounts.get((resolved_account.bank_code, resolved_account.account_number))
    if account is not None:
        account.sqlmodel_update(resolved_account.model_dump())
    elif len(saved_accounts) < MAX_BANK_ACCOUNT_COUNT:
        account = BankAccount(user_id=user.id, created_at=uow.now, **resolved_account.model_dump())
        uow.insert_row(account)
    else:
        raise ApiError(
            ErrorCode.ABOVE_MAXIMUM,
            f"user already has max_bank_account_count={MAX_BANK_ACCOUNT_COUNT}",
            limit=Decimal(MAX_BANK_ACCOUNT_COUNT),
        )

    if is_default or not saved_accounts:
        _mark_default(uow, account)
    uow.publish_topics(user.id, Topic.BANK_ACCOUNTS)
    return account


def set_default_bank_account(uow: UnitOfWork, user: User, *, bank_account_id: UUID) -> BankAccount:
    """Raises account_frozen and not_found."""
    require_active_user(user)
    account = get_row(uow, BankAccount, bank_account_id, user_id=user.id)
    _mark_default(uow, account)
    uow.publish_topics(user.id, Topic.BANK_ACCOUNTS)
    return account


def delete_bank_account(uow: UnitOfWork, user: User, *, bank_account_id: UUID) -> None:
    """The newest remaining account replaces a deleted default. Raises account_frozen, not_found.

    A pending withdrawal is unaffected, because its details hold a copy of the account.
    """
    require_active_user(user)
    uow.session.delete(get_row(uow, BankAccount, bank_account_id, user_id=user.id))
    if remaining_accounts := list_bank_accounts(uow, user.id):
        remaining_accounts[0].is_default = True
    uow.publish_topics(user.id, Topic.BANK_ACCOUNTS)


def _mark_default(uow: UnitOfWork, default_account: BankAccount) -> None:
    for account in list_bank_accounts(uow, default_account.user_id):
        account.is_default = account.id == default_account.id
