from canji.core.failure_isolation import isolate_failure
from canji.dependencies import Dependencies
from canji.integrations.banks.protocol import IncomingDeposit
from canji.products.funding.deposits import record_deposit
from canji.products.funding.models import DEPOSIT_CURSOR_ID, BankDepositCursor
from canji.products.funding.ussd import expire_ussd_request, list_expired_request_ids


def expire_ussd_requests(dependencies: Dependencies) -> None:
    with dependencies.begin_read() as uow:
        transaction_ids = list_expired_request_ids(uow)
    for transaction_id in transaction_ids:
        with isolate_failure(f"transaction_id={transaction_id}"), dependencies.begin_write() as uow:
            expire_ussd_request(uow, transaction_id)


def poll_bank_deposits(dependencies: Dependencies) -> None:
    """Record the deposits whose webhook was lost.

    The stored cursor never passes a deposit that failed to record, so the next run retries it.
    """
    with dependencies.begin_read() as uow:
        stored_cursor = uow.session.get(BankDepositCursor, DEPOSIT_CURSOR_ID)
    cursor = None if stored_cursor is None else stored_cursor.value
    is_fully_recorded = True

    while (changes := dependencies.bank_rail.list_deposit_changes(cursor)).deposits:
        for deposit in changes.deposits:
            is_fully_recorded &= _try_record_deposit(dependencies, deposit)
        cursor = changes.cursor
        if is_fully_recorded:
            with dependencies.begin_write() as uow:
                uow.session.merge(BankDepositCursor(value=cursor))


def _try_record_deposit(dependencies: Dependencies, deposit: IncomingDeposit) -> bool:
    with isolate_failure(f"deposit_id={deposit.id}"):
        with dependencies.begin_write() as uow:
            record_deposit(uow, deposit)
        return True
    return False
