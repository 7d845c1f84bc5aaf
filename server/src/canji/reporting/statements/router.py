from fastapi import APIRouter

from canji.accounts.sessions.authentication import CurrentUser
from canji.dependencies import AppDependencies
from canji.products.funding.virtual_accounts import prepare_virtual_account
from canji.reporting.documents.schemas import DocumentResponse
from canji.reporting.statements.csv_format import format_statement
from canji.reporting.statements.gains_report import format_gains_report, load_pdf_gains_report
from canji.reporting.statements.limits import hold_statement_lease
from canji.reporting.statements.schemas import (
    GainsReportRequest,
    StatementRequest,
    StatementResponse,
)
from canji.reporting.statements.service import issue_pdf, load_pdf_statement

router = APIRouter()


@router.post("/statements")
def create_statement(
    body: StatementRequest, user: CurrentUser, dependencies: AppDependencies
) -> StatementResponse:
    with hold_statement_lease(dependencies, user.id), dependencies.begin_snapshot() as uow:
        content = format_statement(uow.session, user.id, body)
    return StatementResponse(file_name=_build_file_name(body, "csv"), csv=content)


@router.post("/statements/pdf")
def create_pdf_statement(
    body: StatementRequest, user: CurrentUser, dependencies: AppDependencies
) -> DocumentResponse:
    with hold_statement_lease(dependencies, user.id):
        prepare_virtual_account(dependencies, user)
        with dependencies.begin_snapshot() as uow:
            statement = load_pdf_statement(uow, user, body)
        file_name = _build_file_name(body, "pdf")
        return issue_pdf(dependencies, statement, user_id=user.id, file_name=file_name)


@router.post("/gains-reports")
def create_gains_report(
    body: GainsReportRequest, user: CurrentUser, dependencies: AppDependencies
) -> StatementResponse:
    with hold_statement_lease(dependencies, user.id), dependencies.begin_snapshot() as uow:
        content = format_gains_report(uow, user.id, body.year)
    return StatementResponse(file_name=f"canji-gains-{body.year}.csv", csv=content)


@router.post("/gains-reports/pdf")
def create_pdf_gains_report(
    body: GainsReportRequest, user: CurrentUser, dependencies: AppDependencies
) -> DocumentResponse:
    with hold_statement_lease(dependencies, user.id):
        prepare_virtual_account(dependencies, user)
        with dependencies.begin_snapshot() as uow:
            report = load_pdf_gains_report(uow, user, body.year)
        file_name = f"canji-gains-{body.year}.pdf"
        return issue_pdf(dependencies, report, user_id=user.id, file_name=file_name)


def _build_file_name(body: StatementRequest, extension: str) -> str:
    return f"canji-statement-{body.from_date}-to-{body.to_date}.{extension}"
