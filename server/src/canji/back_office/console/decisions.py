"""The one way in which the console changes anything: a form, a service call and an audit entry."""

from collections.abc import Callable
from dataclasses import replace
from typing import TypeVar
from uuid import UUID

from fastapi import Response, status
from fastapi.responses import RedirectResponse
from pydantic import BaseModel, ValidationError

from canji.back_office.audit.models import AuditAction
from canji.back_office.audit.service import AuditSubject, record_audit_entry
from canji.back_office.console.context import PageContext
from canji.back_office.console.labels import describe_field_error
from canji.core.errors import ApiError, ErrorCode
from canji.core.schemas import Label
from canji.core.unit_of_work import UnitOfWork


class Decision(BaseModel):
    """The fields of every decision form. A page narrows action to those that it offers."""

    action: AuditAction
    note: Label


class RowDecision(Decision):
    """A decision about an existing row."""

    subject_id: UUID


FormT = TypeVar("FormT", bound=BaseModel)
DecisionT = TypeVar("DecisionT", bound=Decision)


def parse_form(form_type: type[FormT], form: dict[str, str]) -> FormT:
    """Raises validation_failed for the first invalid field."""
    try:
        return form_type.model_validate(form)
    except ValidationError as error:
        first_error = error.errors()[0]
        raise ApiError(
            ErrorCode.VALIDATION_FAILED,
            describe_field_error(first_error),
            field=str(first_error["loc"][0]),
        ) from error


def submit_decision(
    context: PageContext,
    decision_type: type[DecisionT],
    apply_decision: Callable[[UnitOfWork, DecisionT], AuditSubject],
    render_current_page: Callable[[PageContext], Response],
) -> Response:
    """Apply the submitted decision and write its audit entry, in one commit.

    An error writes neither, and renders the page again with its cause and the typed text.
    """
    try:
        decision = parse_form(decision_type, context.form)
        with context.dependencies.begin_write() as uow:
            entry = record_audit_entry(
                uow,
                staff_member_id=context.staff_member.id,
                action=decision.action,
                subject=apply_decision(uow, decision),
                note=decision.note,
            )
    except ApiError as error:
        return render_current_page(replace(context, error=error))
    url = context.build_url(selected=None, recorded=entry.id)
    return RedirectResponse(url, status.HTTP_303_SEE_OTHER)
