from functools import partial
from uuid import UUID

from fastapi import APIRouter, Response
from sqlmodel import col

from canji.accounts.consents.service import list_consents
from canji.accounts.users.models import User
from canji.accounts.users.ownership import get_row
from canji.back_office.account_status.unfreezing import list_paused_payments
from canji.back_office.audit.models import AuditAction
from canji.back_office.audit.service import list_subject_records
from canji.back_office.console.context import CurrentPageContext
from canji.back_office.console.customer_actions import ACTIONS, describe_customer
from canji.back_office.console.customer_instructions import list_instruction_summaries
from canji.back_office.console.decisions import submit_decision
from canji.back_office.console.freeze_actor import find_freeze_actor
from canji.back_office.console.layout import render_page
from canji.back_office.console.rows import fetch_rows
from canji.back_office.console.search import find_former_holder_ids, resolve_search
from canji.core.pagination import PageRequest
from canji.core.rows import get_unscoped_row
from canji.money.ledger.service import list_balances
from canji.money.transactions.models import Transaction
from canji.money.transactions.schemas import load_transaction_response

router = APIRouter(prefix="/customers")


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
        return render_page(
            context,
            uow,
            "customers.html",
            page=page,
            former_holder_ids=find_former_holder_ids(uow, search),
        )


@router.get("/{user_id}")
def render_customer(user_id: UUID, context: CurrentPageContext) -> Response:
    """The side panel shows the selected transaction, or else the account."""
    transaction_id = context.query.selected
    history_page = PageRequest(context.query.cursor)
    with context.dependencies.begin_write() as uow:
        customer = get_unscoped_row(uow, User, user_id)
        context.record_action(uow, AuditAction.VIEW_CUSTOMER, describe_customer(customer))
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
            instructions=list_instruction_summaries(uow, customer),
            balances={row.asset_code: row for row in balances if row.available or row.locked},
            page=fetch_rows(
                uow, Transaction, col(Transaction.user_id) == user_id, page=history_page
            ),
            transaction=transaction,
            consents=list_consents(uow, user_id),
            freeze_actor=find_freeze_actor(uow, customer),
            paused_payments=list_paused_payments(uow, user_id),
            decisions=list_subject_records(uow, transaction_id or user_id),
        )


@router.post("/{user_id}")
def decide_customer(user_id: UUID, context: CurrentPageContext) -> Response:
    return submit_decision(context, ACTIONS, partial(render_customer, user_id))
