"""The two steps of a decision that picks a customer by typed text.

One wrong digit can name another customer, so typed text never decides anything. The first
submission only finds the customer, whom the page then shows. The second carries their id.
"""

from collections.abc import Iterable
from dataclasses import replace
from uuid import UUID

from fastapi import Response

from canji.accounts.users.models import User
from canji.back_office.console.actions import AnyAction, RowDecision
from canji.back_office.console.context import PageContext
from canji.back_office.console.decisions import PageRenderer, get_action, submit_decision
from canji.back_office.console.search import find_customer_by_contact
from canji.core.errors import ApiError, ErrorCode


class CustomerDecision(RowDecision):
    customer_id: UUID


def find_candidate(context: PageContext) -> User | None:
    """Return the customer whom the form's contact names, for the customer_confirmation macro."""
    contact = context.form.get("contact", "").strip()
    # PostgreSQL rejects a NUL in a parameter.
    if not contact or "\x00" in contact:
        return None
    with context.dependencies.begin_read() as uow:
        return find_customer_by_contact(uow, contact)


def submit_customer_decision(
    context: PageContext, actions: Iterable[AnyAction], render_current_page: PageRenderer
) -> Response:
    """Like submit_decision, but a form with a contact and no customer_id only renders the page."""
    if "contact" not in context.form or "customer_id" in context.form:
        return submit_decision(context, actions, render_current_page)
    context.require_roles(get_action(actions, context.form.get("action")).roles)
    if find_candidate(context) is None:
        error = ApiError(
            ErrorCode.RECIPIENT_NOT_FOUND, "contact names no customer", field="contact"
        )
        context = replace(context, error=error)
    return render_current_page(context)
