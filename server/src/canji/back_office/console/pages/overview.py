from fastapi import APIRouter, Response

from canji.back_office.audit.service import IS_DECISION, list_audit_records
from canji.back_office.console.context import CurrentPageContext
from canji.back_office.console.layout import render_page
from canji.back_office.reconciliation.service import find_latest_report
from canji.back_office.treasury.verdict import load_verdict
from canji.core.pagination import PageRequest

router = APIRouter()

RECENT_DECISION_COUNT = 5


@router.get("/")
def render_overview(context: CurrentPageContext) -> Response:
    with context.dependencies.begin_read() as uow:
        page = PageRequest(limit=RECENT_DECISION_COUNT)
        records = list_audit_records(uow, IS_DECISION, page=page).items
        report = find_latest_report(uow)
        verdict = load_verdict(uow, context.dependencies.chain_gateway.networks)
        return render_page(
            context, uow, "overview.html", verdict=verdict, report=report, records=records
        )
