"""Lists the operations that are due, a page at a time."""

from collections.abc import Collection, Iterator
from uuid import UUID

from sqlmodel import col, select, tuple_

from canji.core.assets import Network
from canji.core.unit_of_work import UnitOfWork
from canji.dependencies import Dependencies
from canji.money.operations.models import DispatchState, Operation, Rail
from canji.money.switches.service import load_pauses
from canji.money.transactions.models import Transaction

PAGE_SIZE = 100


def iterate_due_operation_ids(
    dependencies: Dependencies, rail: Rail, network: Network | None
) -> Iterator[UUID]:
    """Omit the unsubmitted operations of a pause. They stay due, and so keep their order."""
    sort_key = col(Operation.due_at), col(Operation.id)
    page_query = query = (
        select(*sort_key)
        .where(Operation.rail == rail, Operation.network == network)
        .where(col(Operation.due_at) <= dependencies.clock.get_time())
        .order_by(*sort_key)
        .limit(PAGE_SIZE)
    )
    while True:
        with dependencies.begin_read() as uow:
            rows = uow.session.exec(page_query).all()
            operation_ids = [operation_id for _due_at, operation_id in rows]
            paused_ids = _find_paused_ids(uow, operation_ids)
        yield from (item for item in operation_ids if item not in paused_ids)
        if len(rows) < PAGE_SIZE:
            return
        page_query = query.where(tuple_(*sort_key) > tuple(rows[-1]))


def _find_paused_ids(uow: UnitOfWork, operation_ids: Collection[UUID]) -> set[UUID]:
    if not operation_ids:
        return set()
    pauses = load_pauses(uow)
    if not (pauses.rail_times or pauses.shortfall_times):
        return set()
    transactions = uow.session.exec(
        select(Transaction)
        .join(Operation)
        .where(col(Operation.id).in_(operation_ids), Operation.state == DispatchState.QUEUED)
    )
    return {item.id for item in transactions if pauses.is_payment_paused(item)}
