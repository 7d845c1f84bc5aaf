"""Issues PDF statements, each with a page that verifies it."""

from datetime import date
from hashlib import sha256
from uuid import UUID

from canji.accounts.users.models import UserSnapshot
from canji.core.clock import format_day, get_lagos_date
from canji.core.contacts import format_phone
from canji.core.errors import ApiError, ErrorCode
from canji.core.settings import Settings
from canji.core.unit_of_work import UnitOfWork
from canji.dependencies import Dependencies
from canji.products.funding.models import VirtualAccount
from canji.reporting.documents.descriptions import (
    format_long_date,
    format_long_timestamp,
    join_parts,
)
from canji.reporting.documents.links import generate_token
from canji.reporting.documents.schemas import DocumentResponse, build_document_response
from canji.reporting.statements import limits
from canji.reporting.statements.entries import load_scope
from canji.reporting.statements.models import IssuedStatement
from canji.reporting.statements.pdf_format import PdfStatement, Section, draw_statement
from canji.reporting.statements.schemas import StatementRequest, StatementSummary
from canji.reporting.statements.sections import build_sections


def load_pdf_statement(
    uow: UnitOfWork, user: UserSnapshot, request: StatementRequest
) -> PdfStatement:
    """uow must be a snapshot. Raises statement_too_large and validation_failed."""
    scope = load_scope(uow.session, user.id, request, limits.MAX_PDF_ROW_COUNT)
    return build_pdf_statement(
        uow,
        user,
        title="Account statement",
        from_date=request.from_date,
        to_date=request.to_date,
        sections=build_sections(uow.session, scope),
    )


def build_pdf_statement(
    uow: UnitOfWork,
    user: UserSnapshot,
    *,
    title: str,
    from_date: date,
    to_date: date,
    sections: list[Section],
) -> PdfStatement:
    """The printed period ends today at the latest. Raises validation_failed if it starts later."""
    today = get_lagos_date(uow.now)
    if from_date > today:
        raise ApiError(ErrorCode.VALIDATION_FAILED, f"from_date={from_date} is after today={today}")
    to_date = min(to_date, today)
    shows_years = from_date.year != to_date.year
    first_day = format_long_date(from_date) if shows_years else format_day(from_date)
    last_day = format_long_date(to_date)
    account = uow.session.get(VirtualAccount, user.id)
    summary = StatementSummary(
        title=title,
        period=last_day if from_date == to_date else f"{first_day} to {last_day}",
        issue_time=format_long_timestamp(uow.now),
        holder_name=user.legal_name or "Name not verified",
        account=join_parts(account.bank_name, account.account_number) if account else None,
        sections=[section.summary for section in sections],
    )
    tenure = f"Customer since {format_long_date(get_lagos_date(user.created_at))}"
    return PdfStatement(
        summary=summary,
        holder_lines=list(filter(None, [summary.account, format_phone(user.phone), tenure])),
        sections=sections,
        shows_years=shows_years,
        operator=describe_operator(uow.settings),
    )


def issue_pdf(
    dependencies: Dependencies, statement: PdfStatement, *, user_id: UUID, file_name: str
) -> DocumentResponse:
    """Draw statement outside any transaction, then store what its verification page shows."""
    token = generate_token()
    url = dependencies.settings.build_public_url(f"/verify/{token}")
    content = draw_statement(statement, url)
    with dependencies.begin_write() as uow:
        uow.session.add(
            IssuedStatement(
                token=token,
                user_id=user_id,
                summary_json=statement.summary.model_dump_json(),
                file_sha256=sha256(content).hexdigest(),
                created_at=uow.now,
            )
        )
    return build_document_response(
        content, file_name=file_name, mime_type="application/pdf", verification_url=url
    )


def get_issued_statement(uow: UnitOfWork, token: str) -> IssuedStatement:
    """Raises not_found."""
    statement = uow.session.get(IssuedStatement, token)
    if statement is None:
        raise ApiError(ErrorCode.NOT_FOUND, "token matches no issued statement")
    return statement


def describe_operator(settings: Settings) -> str:
    return join_parts(
        settings.operator_legal_name,
        settings.operator_address,
        settings.operator_licence,
        settings.support_email,
    )
