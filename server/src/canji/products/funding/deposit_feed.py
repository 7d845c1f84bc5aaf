"""Reads deposits from the bank rail by time window and by id, in case a webhook was lost."""

import logging
from collections.abc import Iterator
from contextlib import suppress
from datetime import datetime

from sqlalchemy.exc import IntegrityError
from sqlmodel import col, delete, select

from canji.core.failure_isolation import isolate_failure
from canji.dependencies import Dependencies
from canji.integrations.banks.protocol import BankRail, DepositPage, IncomingDeposit
from canji.integrations.provider import ProviderStatus
from canji.money.transactions.models import Transaction, TransactionStatus
from canji.products.funding.deposits import record_deposit
from canji.products.funding.models import BankDeposit, UnresolvedDeposit

logger = logging.getLogger(__name__)


def record_window(dependencies: Dependencies, start: datetime, end: datetime) -> bool:
    """Record the deposits created from start to end, or store them as unresolved.

    Returns False if an entry had no valid id, so that only its window can find it again. Raises
    ProviderError.
    """
    is_complete = True
    for page in _iterate_pages(dependencies.bank_rail, start, end):
        for deposit in _exclude_credited(dependencies, page.deposits):
            if not _resolve_deposit(dependencies, deposit):
                _store_unresolved_id(dependencies, deposit.id)
        for deposit_id in page.invalid_ids:
            logger.error("Invalid deposit: deposit_id=%s start=%s end=%s", deposit_id, start, end)
            if deposit_id is None:
                is_complete = False
            else:
                _store_unresolved_id(dependencies, deposit_id)
    return is_complete


def requery_unresolved_deposits(dependencies: Dependencies) -> None:
    with dependencies.begin_read() as uow:
        deposit_ids = uow.session.exec(select(UnresolvedDeposit.provider_id)).all()
    for deposit_id in deposit_ids:
        with isolate_failure(f"deposit_id={deposit_id}"):
            deposit = dependencies.bank_rail.find_deposit(deposit_id)
            if deposit is not None and _resolve_deposit(dependencies, deposit):
                is_resolved = col(UnresolvedDeposit.provider_id) == deposit_id
                with dependencies.begin_write() as uow:
                    uow.session.exec(delete(UnresolvedDeposit).where(is_resolved))


def _iterate_pages(bank_rail: BankRail, start: datetime, end: datetime) -> Iterator[DepositPage]:
    page = bank_rail.list_deposits(start, end, None)
    yield page
    while page.next_page_token:
        page = bank_rail.list_deposits(start, end, page.next_page_token)
        yield page


def _exclude_credited(
    dependencies: Dependencies, deposits: list[IncomingDeposit]
) -> list[IncomingDeposit]:
    """Windows overlap, so most listed deposits are credited and need no lock on their user."""
    query = (
        select(BankDeposit.provider_id, Transaction.status)
        .join_from(BankDeposit, Transaction)
        .where(col(BankDeposit.provider_id).in_([deposit.id for deposit in deposits]))
    )
    with dependencies.begin_read() as uow:
        status_by_id = dict(uow.session.exec(query).all())
    return [item for item in deposits if status_by_id.get(item.id) != TransactionStatus.COMPLETED]


def _resolve_deposit(dependencies: Dependencies, deposit: IncomingDeposit) -> bool:
    """Record deposit. Returns False if that failed or deposit is still pending."""
    with isolate_failure(f"deposit_id={deposit.id}"):
        with dependencies.begin_write() as uow:
            record_deposit(uow, deposit)
        return deposit.status is not ProviderStatus.PENDING
    return False


def _store_unresolved_id(dependencies: Dependencies, deposit_id: str) -> None:
    # A parallel poll can insert the same id.
    with suppress(IntegrityError), dependencies.begin_write() as uow:
        uow.session.merge(UnresolvedDeposit(provider_id=deposit_id))
