"""The one way in which the console changes anything: a form, a service call and an audit entry."""

from collections.abc import Callable, Iterable
from dataclasses import replace
from functools import partial
from typing import TypeVar

from fastapi import Response, status
from fastapi.responses import RedirectResponse
from pydantic import BaseModel, ValidationError

from canji.back_office.approvals.models import ApprovalRequest
from canji.back_office.approvals.service import create_approval_request
from canji.back_office.audit.models import AuditAction, AuditEntry
from canji.back_office.audit.service import AuditSubject
from canji.back_office.console.actions import Action, AnyAction, DecisionT
from canji.back_office.console.context import PageContext
from canji.back_office.console.labels import describe_field_error, get_request_label
from canji.core.errors import ApiError, ErrorCode
from canji.core.unit_of_work import UnitOfWork
from canji.integrations.provider import ProviderError

FormT = TypeVar("FormT", bound=BaseModel)
PageRenderer = Callable[[PageContext], Response]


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


def get_action(actions: Iterable[AnyAction], name: str | None) -> AnyAction:
    """Raises validation_failed."""
    for action in actions:
        if action.name == name:
            return action
    raise ApiError(ErrorCode.VALIDATION_FAILED, "action is not offered here", field="action")


def submit_decision(
    context: PageContext, actions: Iterable[AnyAction], render_current_page: PageRenderer
) -> Response:
    """Apply the submitted one of actions, or queue it for approval. Raises AccessDeniedError."""
    return respond_to_form(
        context, partial(_commit_decision, context, actions), render_current_page
    )


def respond_to_form(
    context: PageContext, commit_form: Callable[[], AuditEntry], render_current_page: PageRenderer
) -> Response:
    """Redirect to the result, or render the page again with the error and the typed text."""
    try:
        entry = commit_form()
    except ApiError as error:
        return render_current_page(replace(context, error=error))
    except ProviderError as error:
        api_error = ApiError(ErrorCode.PROVIDER_UNAVAILABLE, str(error))
        return render_current_page(replace(context, error=api_error))
    url = context.build_url(selected=None, recorded=entry.id)
    return RedirectResponse(url, status.HTTP_303_SEE_OTHER)


def describe_request(request: ApprovalRequest) -> AuditSubject:
    description = f"{get_request_label(request.action)}, {request.subject_description}"
    return AuditSubject(request.subject_id, request.user_id, description)


def _commit_decision(context: PageContext, actions: Iterable[AnyAction]) -> AuditEntry:
    action = get_action(actions, context.form.get("action"))
    context.require_roles(action.roles)
    decision = parse_form(action.form_type, context.form)
    if action.prepare_decision:
        action.prepare_decision(context.dependencies, decision)

    with context.dependencies.begin_write() as uow:
        if not _needs_approval(uow, action, decision):
            subject = action.apply_decision(uow, decision)
            return context.record_action(uow, action.name, subject, decision.note)
        request = create_approval_request(
            uow,
            requester_id=context.staff_member.id,
            action=action.name,
            form=context.form | {"note": decision.note},
            subject=_try_decision(uow, action, decision),
        )
        subject = describe_request(request)
        return context.record_action(uow, AuditAction.REQUEST_APPROVAL, subject, decision.note)


def _needs_approval(uow: UnitOfWork, action: Action[DecisionT], decision: DecisionT) -> bool:
    rule = action.needs_approval
    return rule(uow, decision) if callable(rule) else rule


def _try_decision(uow: UnitOfWork, action: Action[DecisionT], decision: DecisionT) -> AuditSubject:
    """Apply decision and roll it back, so that its requester sees any error at once."""
    # A separate UnitOfWork discards the trial's live events and job requests.
    trial_uow = UnitOfWork(uow.session, uow.settings, uow.now)
    with uow.session.begin_nested() as savepoint:
        subject = action.apply_decision(trial_uow, decision)
        savepoint.rollback()
    return subject
