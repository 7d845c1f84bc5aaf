"""The public page that a PDF's QR code opens."""

from pathlib import Path

from fastapi import APIRouter, Request, Response

from canji.dependencies import AppDependencies
from canji.reporting.documents.links import DocumentToken
from canji.reporting.statements.schemas import StatementSummary
from canji.reporting.statements.service import describe_operator, get_issued_statement
from canji.web.client_address import CLIENT_ADDRESS_LIMIT
from canji.web.public_pages import PageRenderer, PublicPageRoute

router = APIRouter(route_class=PublicPageRoute, dependencies=[CLIENT_ADDRESS_LIMIT])
render_page = PageRenderer(Path(__file__).parent / "templates").render_page


@router.get("/verify/{token}")
def render_statement_page(
    token: DocumentToken, request: Request, dependencies: AppDependencies
) -> Response:
    with dependencies.begin_read() as uow:
        statement = get_issued_statement(uow, token)
    return render_page(
        request,
        "statement.html",
        summary=StatementSummary.model_validate_json(statement.summary_json),
        file_sha256=statement.file_sha256,
        operator=describe_operator(dependencies.settings),
    )
