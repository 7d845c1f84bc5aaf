from contextlib import suppress
from datetime import datetime, timedelta

from sqlalchemy.exc import IntegrityError
from sqlmodel import func, select

from canji.accounts.users.models import User
from canji.core.failure_isolation import isolate_failure
from canji.core.unit_of_work import UnitOfWork
from canji.dependencies import Dependencies
from canji.products.funding.deposit_feed import record_window, requery_unresolved_deposits
from canji.products.funding.models import DEPOSIT_CURSOR_ID, BankDepositCursor
from canji.products.funding.ussd import expire_ussd_request, list_expired_request_ids
from canji.products.funding.virtual_accounts import list_due_user_ids, poll_pending_account

# A provider lists a deposit some time after the creation time that it gives it.
POLL_OVERLAP = timedelta(minutes=10)
RECHECK_WINDOW_DURATION = timedelta(days=3)
MAX_WINDOW_DURATION = timedelta(days=7)


def expire_ussd_requests(dependencies: Dependencies) -> None:
    with dependencies.begin_read() as uow:
        transaction_ids = list_expired_request_ids(uow)
    for transaction_id in transaction_ids:
        with isolate_failure(f"transaction_id={transaction_id}"), dependencies.begin_write() as uow:
            expire_ussd_request(uow, transaction_id)


def poll_virtual_accounts(dependencies: Dependencies) -> None:
    with dependencies.begin_read() as uow:
        user_ids = list_due_user_ids(uow)
    for user_id in user_ids:
        with isolate_failure(f"user_id={user_id}"):
            poll_pending_account(dependencies, user_id)


def poll_bank_deposits(dependencies: Dependencies) -> None:
    """Record the deposits since the last poll, then the unresolved ones. Raises ProviderError."""
    with dependencies.begin_read() as uow:
        start, now = _load_polled_time(uow) - POLL_OVERLAP, uow.now
    is_complete = True
    while start < now:
        end = min(start + MAX_WINDOW_DURATION, now)
        is_complete &= record_window(dependencies, start, end)
        if is_complete:
            # Parallel first polls can both insert the row.
            with suppress(IntegrityError), dependencies.begin_write() as uow:
                uow.session.merge(BankDepositCursor(value=end.isoformat()))
        start = end
    requery_unresolved_deposits(dependencies)


def recheck_bank_deposits(dependencies: Dependencies) -> None:
    """Record the deposits that were listed later than POLL_OVERLAP. Raises ProviderError."""
    now = dependencies.clock.get_time()
    record_window(dependencies, now - RECHECK_WINDOW_DURATION, now)


def _load_polled_time(uow: UnitOfWork) -> datetime:
    """Without a cursor, return the time of the first sign-up, which no deposit can precede."""
    if cursor := uow.session.get(BankDepositCursor, DEPOSIT_CURSOR_ID):
        return min(datetime.fromisoformat(cursor.value), uow.now)
    return uow.session.exec(select(func.min(User.created_at))).one() or uow.now
