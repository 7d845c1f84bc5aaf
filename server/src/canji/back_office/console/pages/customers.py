from functools import partial
from uuid import UUID

from fastapi import APIRouter, Response
from sqlmodel import col

from canji.accounts.contact_changes.service import correct_unverified_email, detach_unverified_email
from canji.accounts.users.models import User, UserStatus
from canji.accounts.users.ownership import get_row
from canji.accounts.users.service import lock_user
from canji.back_office.account_status.staff_changes import change_account_status
from canji.back_office.audit.models import AuditAction
from canji.back_office.audit.service import AuditSubject, list_subject_records
from canji.back_office.console.actions import Action, RowDecision
from canji.back_office.console.context import CurrentPageContext
from canji.back_office.console.decisions import submit_decision
from canji.back_office.console.layout import render_page
from canji.back_office.console.rows import fetch_rows
from canji.back_office.console.search import resolve_search
from canji.back_office.staff.roles import (
    ALL_ROLES,
    SUPPORT_AND_COMPLIANCE,
    StaffRole,
)
from canji.core.contacts import Email
from canji.core.pagination import PageRequest
from canji.core.rows import get_unscoped_row
from canji.core.unit_of_work import UnitOfWork
from canji.money.ledger.service import list_balances
from canji.money.transactions.models import Transaction
from canji.money.transactions.schemas import load_transaction_response

router = APIRouter(prefix="/customers")


class EmailCorrection(RowDecision):
    email: Email


@router.get("")
def render_customers(context: CurrentPageContext) -> Response:
    """List the matches of the search, or else every customer, newest first."""
    search = context.query.search
    with context.dependencies.begin_read() as uow:
        if search:
            condition = col(User.id).in_(resolve_search(uow, search).user_ids)
        else:
            condition = col(User.phone_verified).is_(True)
        page = fetch_rows(uow, User, condition, page=PageRequest(context.query.cursor))
        return render_page(context, uow, "customers.html", page=page)


@router.get("/{user_id}")
def render_customer(user_id: UUID, context: CurrentPageContext) -> Response:
    """The side panel shows the selected transaction, or else the account."""
    transaction_id = context.query.selected
    history_page = PageRequest(context.query.cursor)
    with context.dependencies.begin_write() as uow:
        customer = get_unscoped_row(uow, User, user_id)
        context.record_action(uow, AuditAction.VIEW_CUSTOMER, _describe_customer(customer))
    with context.dependencies.begin_read() as uow:
        balances = list_balances(uow, user_id)
        transaction = None
        if transaction_id:
            get_row(uow, Transaction, transaction_id, user_id=user_id)
            transaction = load_transaction_response(uow, transaction_id)
        return render_page(
            context,
            uow,
            "customer.html",
            customer=customer,
            balances={row.asset_code: row for row in balances if row.available or row.locked},
            page=fetch_rows(
                uow, Transaction, col(Transaction.user_id) == user_id, page=history_page
            ),
            transaction=transaction,
            decisions=list_subject_records(uow, transaction_id or user_id),
        )


@router.post("/{user_id}")
def decide_customer(user_id: UUID, context: CurrentPageContext) -> Response:
    return submit_decision(context, ACTIONS, partial(render_customer, user_id))


def _describe_customer(user: User) -> AuditSubject:
    return AuditSubject(user.id, user.id, user.email or user.phone)


def _apply_decision(uow: UnitOfWork, decision: RowDecision) -> AuditSubject:
    user = lock_user(uow, decision.subject_id)
    # Built first, so that the audit log keeps a detached address.
    subject = _describe_customer(user)
    match decision.action:
        case AuditAction.FREEZE_CUSTOMER:
            change_account_status(uow, user, UserStatus.FROZEN)
        case AuditAction.UNFREEZE_CUSTOMER:
            change_account_status(uow, user, UserStatus.ACTIVE)
        case AuditAction.DETACH_EMAIL:
            detach_unverified_email(uow, user)
    return subject


def _apply_correction(uow: UnitOfWork, correction: EmailCorrection) -> AuditSubject:
    user = lock_user(uow, correction.subject_id)
    subject = AuditSubject(user.id, user.id, f"{user.email or 'none'} to {correction.email}")
    correct_unverified_email(uow, user, correction.email)
    return subject


ACTIONS = (
    Action(
        AuditAction.FREEZE_CUSTOMER,
        RowDecision,
        _apply_decision,
        roles=ALL_ROLES,
        needs_approval=False,
    ),
    Action(
        AuditAction.UNFREEZE_CUSTOMER,
        RowDecision,
        _apply_decision,
        roles={StaffRole.COMPLIANCE},
        needs_approval=False,
    ),
    Action(
        AuditAction.DETACH_EMAIL,
        RowDecision,
        _apply_decision,
        roles=SUPPORT_AND_COMPLIANCE,
        needs_approval=True,
    ),
    Action(
        AuditAction.CORRECT_EMAIL,
        EmailCorrection,
        _apply_correction,
        roles=SUPPORT_AND_COMPLIANCE,
        needs_approval=True,
    ),
)
