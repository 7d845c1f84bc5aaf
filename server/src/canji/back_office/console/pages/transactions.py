from dataclasses import replace
from uuid import UUID

from fastapi import APIRouter, Response
from fastapi.responses import StreamingResponse

from canji.accounts.users.models import User
from canji.back_office.audit.models import AuditAction
from canji.back_office.audit.service import AuditSubject, list_subject_records
from canji.back_office.console.context import CurrentPageContext, PageContext
from canji.back_office.console.decisions import parse_form
from canji.back_office.console.labels import format_identifier
from canji.back_office.console.layout import render_page
from canji.back_office.console.rows import fetch_rows
from canji.back_office.console.transaction_export import generate_csv
from canji.back_office.console.transaction_filters import TransactionFilters, list_filter_conditions
from canji.back_office.staff.roles import FINANCE_AND_COMPLIANCE, has_access
from canji.core.clock import get_lagos_date
from canji.core.errors import ApiError, ErrorCode
from canji.core.pagination import PageRequest
from canji.core.rows import get_unscoped_row, load_rows_by_id
from canji.core.unit_of_work import UnitOfWork
from canji.money.transactions.models import Transaction, TransactionStatus, TransactionType
from canji.money.transactions.schemas import load_transaction_response

router = APIRouter(prefix="/transactions")

EXPORT_ROLES = FINANCE_AND_COMPLIANCE


@router.get("")
def render_transactions(context: CurrentPageContext) -> Response:
    context = replace(context, form=_get_filter_fields(context))
    with context.dependencies.begin_read() as uow:
        try:
            conditions = list_filter_conditions(uow, _parse_filters(context.form))
        except ApiError as error:
            context, rows, next_cursor = replace(context, error=error), [], None
        else:
            page = fetch_rows(uow, Transaction, *conditions, page=PageRequest(context.query.cursor))
            rows, next_cursor = page.items, page.next_cursor
        return render_page(
            context,
            uow,
            "transactions.html",
            rows=rows,
            next_cursor=next_cursor,
            customers=load_rows_by_id(uow, User, (row.user_id for row in rows)),
            types=list(TransactionType),
            statuses=list(TransactionStatus),
            can_export=has_access(context.staff_member.role, EXPORT_ROLES),
            **_load_panel_values(uow, context.query.selected),
        )


@router.get("/export")
def export_transactions(context: CurrentPageContext) -> Response:
    context.require_roles(EXPORT_ROLES)
    filters = _parse_filters(_get_filter_fields(context))
    with context.dependencies.begin_read() as uow:
        conditions = list_filter_conditions(uow, filters)
    subject = AuditSubject(context.staff_member.id, None, _describe_filters(filters))
    context.record_access(AuditAction.EXPORT_TRANSACTIONS, subject)
    file_name = f"canji-transactions-{get_lagos_date(uow.now)}.csv"
    return StreamingResponse(
        generate_csv(context.dependencies, conditions),
        media_type="text/csv",
        headers={"Content-Disposition": f'attachment; filename="{file_name}"'},
    )


def _get_filter_fields(context: PageContext) -> dict[str, str]:
    fields = context.query.model_dump(include=set(TransactionFilters.model_fields))
    return {name: text for name, value in fields.items() if (text := str(value).strip())}


def _parse_filters(fields: dict[str, str]) -> TransactionFilters:
    """Raises validation_failed."""
    filters = parse_form(TransactionFilters, fields)
    if filters.from_date and filters.to_date and filters.from_date > filters.to_date:
        raise ApiError(
            ErrorCode.VALIDATION_FAILED, "This is before the first day.", field="to_date"
        )
    if filters.maximum_ngn is not None and filters.maximum_ngn < (filters.minimum_ngn or 0):
        raise ApiError(
            ErrorCode.VALIDATION_FAILED, "This is below the minimum.", field="maximum_ngn"
        )
    return filters


def _describe_filters(filters: TransactionFilters) -> str:
    values = filters.model_dump(exclude_defaults=True)
    terms = [
        f"{format_identifier(name.removesuffix('_ngn'))}: {value}" for name, value in values.items()
    ]
    return ", ".join(terms) or "All transactions"


def _load_panel_values(uow: UnitOfWork, transaction_id: UUID | None) -> dict[str, object]:
    if transaction_id is None:
        return {"transaction": None}
    user_id = get_unscoped_row(uow, Transaction, transaction_id).user_id
    return {
        "transaction": load_transaction_response(uow, transaction_id),
        "customer": uow.session.get_one(User, user_id),
        "decisions": list_subject_records(uow, transaction_id),
    }
