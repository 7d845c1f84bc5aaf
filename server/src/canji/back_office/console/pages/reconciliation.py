from fastapi import APIRouter, Response

from canji.back_office.console.context import CurrentPageContext
from canji.back_office.console.layout import render_page
from canji.back_office.console.rows import fetch_rows
from canji.back_office.reconciliation.models import ReconciliationReport
from canji.back_office.reconciliation.service import find_latest_report, list_asset_positions
from canji.core.pagination import PageRequest
from canji.core.rows import get_unscoped_row

router = APIRouter(prefix="/reconciliation")

LISTED_REPORT_COUNT = 14


@router.get("")
def render_reconciliation(context: CurrentPageContext) -> Response:
    report_id = context.query.selected
    page_request = PageRequest(context.query.cursor, LISTED_REPORT_COUNT)
    with context.dependencies.begin_read() as uow:
        report = (
            get_unscoped_row(uow, ReconciliationReport, report_id)
            if report_id
            else find_latest_report(uow)
        )
        return render_page(
            context,
            uow,
            "reconciliation.html",
            page=fetch_rows(uow, ReconciliationReport, page=page_request),
            report=report,
            positions=list_asset_positions(uow, report.id) if report else [],
        )
