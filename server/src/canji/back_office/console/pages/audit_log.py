from fastapi import APIRouter, Response
from sqlalchemy import ColumnElement
from sqlmodel import col

from canji.back_office.audit.models import AuditEntry
from canji.back_office.audit.service import IS_DECISION, list_audit_records
from canji.back_office.console.context import CurrentPageContext
from canji.back_office.console.layout import render_page
from canji.back_office.console.search import resolve_search
from canji.back_office.staff.service import find_staff_member
from canji.core.pagination import PageRequest
from canji.core.unit_of_work import UnitOfWork

router = APIRouter(prefix="/audit-log")


@router.get("")
def render_audit_log(context: CurrentPageContext) -> Response:
    search = context.query.search
    with context.dependencies.begin_read() as uow:
        conditions = [~IS_DECISION if context.query.tab == "access" else IS_DECISION]
        if search:
            conditions.append(_match_search(uow, search))
        page = list_audit_records(uow, *conditions, page=PageRequest(context.query.cursor))
        return render_page(context, uow, "audit_log.html", page=page)


def _match_search(uow: UnitOfWork, text: str) -> ColumnElement[bool]:
    if staff_member := find_staff_member(uow, text.lower()):
        return col(AuditEntry.staff_member_id) == staff_member.id
    match = resolve_search(uow, text)
    if match.transaction_id:
        return col(AuditEntry.subject_id) == match.transaction_id
    return col(AuditEntry.user_id).in_(match.user_ids)
