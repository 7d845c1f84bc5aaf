from collections.abc import Sequence
from decimal import Decimal

from sqlmodel import col

from canji.accounts.sessions.service import revoke_sessions
from canji.accounts.users.models import User, UserSnapshot, UserStatus
from canji.accounts.users.service import require_active_user
from canji.automation.instructions.service import list_open_instructions
from canji.automation.orders.models import Order
from canji.automation.overview.service import (
    count_recurring_instructions,
    stop_instructions_for_deletion,
)
from canji.back_office.account_status.schemas import (
    DeletionBlocker,
    DeletionCheckResponse,
    ForfeitedBalance,
    RemainingBalance,
)
from canji.core.assets import AssetCode
from canji.core.errors import ApiError, ErrorCode
from canji.core.rows import has_row
from canji.core.unit_of_work import UnitOfWork
from canji.money.ledger.models import LedgerAccount
from canji.money.ledger.service import list_balances
from canji.money.prices.rates import load_price_snapshot
from canji.money.suspense.models import SuspenseItem, SuspenseStatus
from canji.money.transactions.details import AdjustmentDetails
from canji.money.transactions.models import Transaction, TransactionStatus, TransactionType
from canji.money.transactions.service import record_completed_transaction
from canji.products.investments.service import has_active_investment
from canji.products.loans.service import find_active_loan
from canji.products.remittances.models import (
    UNCREDITED_STATUSES,
    RemittanceTransfer,
)

FORFEIT_LIMIT_NGN = Decimal("1000.00")


def check_deletion(uow: UnitOfWork, user: UserSnapshot) -> DeletionCheckResponse:
    """Return what prevents the deletion of user. Locked funds always have a blocker."""
    balances = [
        RemainingBalance(asset_code=balance.asset_code, amount=balance.available)
        for balance in list_balances(uow, user.id)
        if balance.available > 0
    ]
    return DeletionCheckResponse(
        blockers=_list_blockers(uow, user),
        balances=balances,
        can_forfeit=_is_forfeitable(uow, balances),
        forfeit_limit_ngn=FORFEIT_LIMIT_NGN,
        recurring_instruction_count=count_recurring_instructions(uow, user.id),
    )


def delete_account(
    uow: UnitOfWork, user: User, *, forfeited_balances: Sequence[ForfeitedBalance]
) -> None:
    """Close the account of the locked user and keep its records.

    Raises account_frozen and account_not_empty.
    """
    require_active_user(user)
    check = check_deletion(uow, user)
    if check.blockers:
        raise ApiError(ErrorCode.ACCOUNT_NOT_EMPTY, f"blockers={','.join(check.blockers)}")

    amounts = {balance.asset_code: balance.amount for balance in check.balances}
    forfeited_amounts = {balance.asset_code: balance.amount for balance in forfeited_balances}
    if amounts != forfeited_amounts or not check.can_forfeit:
        raise ApiError(
            ErrorCode.ACCOUNT_NOT_EMPTY,
            f"balances must equal forfeitedBalances and be under limit_ngn={FORFEIT_LIMIT_NGN}",
        )

    for asset_code, amount in amounts.items():
        forfeit = Transaction(
            user_id=user.id,
            type=TransactionType.SEND,
            asset_code=asset_code,
            amount=amount,
            platform_account=LedgerAccount.FORFEITS,
            details=AdjustmentDetails(reason="forfeit"),
        )
        record_completed_transaction(uow, forfeit)
    stop_instructions_for_deletion(uow, user)
    user.deleted_at = uow.now
    revoke_sessions(uow, user_id=user.id)


def _list_blockers(uow: UnitOfWork, user: UserSnapshot) -> list[DeletionBlocker]:
    is_present_by_blocker = {
        DeletionBlocker.FROZEN: user.status is UserStatus.FROZEN,
        DeletionBlocker.ACTIVE_LOAN: find_active_loan(uow, user.id) is not None,
        DeletionBlocker.ACTIVE_INVESTMENT: has_active_investment(uow, user.id),
        DeletionBlocker.OPEN_ORDER: bool(list_open_instructions(uow, Order, user.id)),
        DeletionBlocker.PENDING_TRANSACTION: has_row(
            uow,
            col(Transaction.user_id) == user.id,
            col(Transaction.status) == TransactionStatus.PENDING,
        ),
        DeletionBlocker.PENDING_REMITTANCE: has_row(
            uow,
            col(RemittanceTransfer.user_id) == user.id,
            col(RemittanceTransfer.status).in_(UNCREDITED_STATUSES),
        ),
        DeletionBlocker.OPEN_SUSPENSE_ITEM: has_row(
            uow,
            col(SuspenseItem.user_id) == user.id,
            col(SuspenseItem.status) == SuspenseStatus.OPEN,
        ),
    }
    return [blocker for blocker, is_present in is_present_by_blocker.items() if is_present]


def _is_forfeitable(uow: UnitOfWork, balances: Sequence[RemainingBalance]) -> bool:
    snapshot = load_price_snapshot(uow)
    if any(snapshot.is_stale(balance.asset_code, AssetCode.NGN) for balance in balances):
        return False
    value_ngn = sum(
        snapshot.rates.convert_amount(balance.amount, balance.asset_code, AssetCode.NGN)
        for balance in balances
    )
    return value_ngn < FORFEIT_LIMIT_NGN
