"""The page of a queue: its tabs, one page of rows and the selected row's side panel."""

from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from typing import Generic

from fastapi import Response

from canji.accounts.users.models import User
from canji.back_office.audit.service import list_subject_records
from canji.back_office.console.context import PageContext
from canji.back_office.console.layout import render_page
from canji.back_office.console.queues import Queue, Tab, list_tab_conditions, measure_backlog
from canji.back_office.console.rows import fetch_rows
from canji.back_office.console.search import resolve_search
from canji.core.errors import ApiError, ErrorCode
from canji.core.pagination import Page, PageRequest, RowT
from canji.core.rows import get_unscoped_row, load_rows_by_id
from canji.core.unit_of_work import UnitOfWork
from canji.money.transactions.models import Transaction


@dataclass(frozen=True)
class QueueItem(Generic[RowT]):
    row: RowT
    customer: User | None
    transaction: Transaction | None


def render_queue(
    context: PageContext,
    queue: Queue[RowT],
    load_details: Callable[[UnitOfWork, RowT], Mapping[str, object]] | None = None,
) -> Response:
    """Render the template named after queue. Raises not_found for an unknown tab or selection.

    load_details runs only for the row in the side panel.
    """
    with context.dependencies.begin_read() as uow:
        tab = _get_tab(queue, context.query.tab or _get_default_tab_name(uow, queue))
        page = _fetch_tab(context, uow, queue, tab)
        if context.query.selected:
            selected_row: RowT | None = get_unscoped_row(uow, queue.table, context.query.selected)
        else:
            selected_row = next(iter(page.items), None)

        panel_values: dict[str, object] = {"selected": None}
        if selected_row is not None:
            panel_values = {
                "selected": _load_items(uow, queue, [selected_row])[0],
                "decisions": list_subject_records(uow, selected_row.id),
                **(load_details(uow, selected_row) if load_details else {}),
            }
        return render_page(
            context,
            uow,
            f"queues/{queue.name}.html",
            queue=queue,
            tab=tab,
            items=_load_items(uow, queue, page.items),
            next_cursor=page.next_cursor,
            **panel_values,
        )


def _load_items(uow: UnitOfWork, queue: Queue[RowT], rows: Sequence[RowT]) -> list[QueueItem[RowT]]:
    """Add the customer and the transaction to each of rows, with one query per table."""
    transactions_by_id = load_rows_by_id(uow, Transaction, map(queue.get_transaction_id, rows))
    transactions = [transactions_by_id.get(queue.get_transaction_id(row)) for row in rows]
    user_ids = [
        transaction.user_id if transaction else queue.get_user_id(row)
        for row, transaction in zip(rows, transactions, strict=True)
    ]
    customers_by_id = load_rows_by_id(uow, User, user_ids)
    return [
        QueueItem(row, customers_by_id.get(user_id), transaction)
        for row, user_id, transaction in zip(rows, user_ids, transactions, strict=True)
    ]


def _get_default_tab_name(uow: UnitOfWork, queue: Queue[RowT]) -> str:
    """Return the first tab in which something waits, or else the first tab."""
    tab_counts = measure_backlog(uow, queue).tab_counts
    return next((name for name, count in tab_counts.items() if count), queue.tabs[0].name)


def _get_tab(queue: Queue[RowT], name: str) -> Tab:
    for tab in queue.tabs:
        if tab.name == name:
            return tab
    raise ApiError(ErrorCode.NOT_FOUND, f"queue={queue.name} has no tab={name}")


def _fetch_tab(context: PageContext, uow: UnitOfWork, queue: Queue[RowT], tab: Tab) -> "Page[RowT]":
    conditions = list_tab_conditions(uow, queue, tab)
    if context.query.search:
        # IS TRUE hides the tab's index from the planner. SQLite would otherwise prefer it to the
        # customer's index, and scan the whole tab to avoid sorting a few rows.
        conditions = [condition.is_(True) for condition in conditions]
        conditions.append(queue.match_search(resolve_search(uow, context.query.search)))
    page = PageRequest(
        cursor=context.query.cursor,
        is_oldest_first=tab.is_waiting,
        timestamp_column=queue.timestamp_column,
    )
    return fetch_rows(uow, queue.table, *conditions, page=page)
