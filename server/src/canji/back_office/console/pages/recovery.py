from functools import partial
from uuid import UUID

from fastapi import APIRouter, Response

from canji.accounts.contact_changes.history import list_former_contacts
from canji.accounts.passkeys.devices import list_passkeys
from canji.accounts.sessions.service import list_sessions
from canji.accounts.users.models import User
from canji.back_office.account_status.recovery import SecurityMeasure
from canji.back_office.account_status.unfreezing import list_paused_payments
from canji.back_office.audit.models import AuditAction
from canji.back_office.audit.service import list_subject_records
from canji.back_office.console.context import CurrentPageContext
from canji.back_office.console.customer_actions import ACTIONS, IdentityCheck, describe_customer
from canji.back_office.console.decisions import submit_decision
from canji.back_office.console.freeze_actor import find_freeze_actor
from canji.back_office.console.layout import render_page
from canji.core.rows import get_unscoped_row

TEMPLATE_BY_TAB = {"contacts": "recovery/contacts.html", "unfreeze": "recovery/unfreeze.html"}

router = APIRouter(prefix="/customers/{user_id}/recovery")


@router.get("")
def render_recovery(user_id: UUID, context: CurrentPageContext) -> Response:
    """One tab for each step: secure the account, restore its contacts, unfreeze it."""
    with context.dependencies.begin_write() as uow:
        customer = get_unscoped_row(uow, User, user_id)
        context.record_action(uow, AuditAction.VIEW_CUSTOMER, describe_customer(customer))
    with context.dependencies.begin_read() as uow:
        return render_page(
            context,
            uow,
            TEMPLATE_BY_TAB.get(context.query.tab, "recovery/secure.html"),
            customer=customer,
            freeze_actor=find_freeze_actor(uow, customer),
            sessions=list_sessions(uow, user_id),
            passkeys=list_passkeys(uow, user_id),
            former_contacts=list_former_contacts(uow, user_id),
            paused_payments=list_paused_payments(uow, user_id),
            decisions=list_subject_records(uow, user_id),
            measures=list(SecurityMeasure),
            identity_checks=list(IdentityCheck),
        )


@router.post("")
def decide_recovery(user_id: UUID, context: CurrentPageContext) -> Response:
    return submit_decision(context, ACTIONS, partial(render_recovery, user_id))
