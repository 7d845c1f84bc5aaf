from fastapi import APIRouter, Response

from canji.accounts.users.models import User
from canji.back_office.approvals.service import is_large_payout
from canji.back_office.audit.models import AuditAction
from canji.back_office.audit.service import AuditSubject
from canji.back_office.console.actions import Action, RowDecision
from canji.back_office.console.context import CurrentPageContext
from canji.back_office.console.customer_confirmation import (
    CustomerDecision,
    find_candidate,
    submit_customer_decision,
)
from canji.back_office.console.formatting import format_paypal_amount
from canji.back_office.console.queue_page import render_queue
from canji.back_office.console.queues import REMITTANCE_QUEUE
from canji.back_office.staff.roles import FINANCE_AND_COMPLIANCE, StaffRole
from canji.core.assets import AssetCode
from canji.core.rows import get_unscoped_row
from canji.core.unit_of_work import UnitOfWork
from canji.dependencies import Dependencies
from canji.products.remittances.disputes import list_disputes
from canji.products.remittances.models import RemittanceTransfer
from canji.products.remittances.refresh import refresh_transfer
from canji.products.remittances.service import match_remittance, release_remittance

router = APIRouter(prefix="/remittances")


@router.get("")
def render_remittances(context: CurrentPageContext) -> Response:
    candidate = find_candidate(context)
    return render_queue(
        context,
        REMITTANCE_QUEUE,
        lambda uow, transfer: {"candidate": candidate, "disputes": list_disputes(uow, transfer.id)},
    )


@router.post("")
def decide_remittance(context: CurrentPageContext) -> Response:
    return submit_customer_decision(context, ACTIONS, render_remittances)


def _refresh_subject(dependencies: Dependencies, decision: RowDecision) -> None:
    refresh_transfer(dependencies, decision.subject_id)


def _apply_match(uow: UnitOfWork, match: CustomerDecision) -> AuditSubject:
    transfer = match_remittance(uow, transfer_id=match.subject_id, user_id=match.customer_id)
    return _describe_transfer(uow, transfer)


def _apply_release(uow: UnitOfWork, release: RowDecision) -> AuditSubject:
    return _describe_transfer(uow, release_remittance(uow, transfer_id=release.subject_id))


def _describe_transfer(uow: UnitOfWork, transfer: RemittanceTransfer) -> AuditSubject:
    amount = format_paypal_amount(transfer.gross_amount, transfer.currency)
    customer = uow.session.get_one(User, transfer.user_id)
    description = f"{amount} from {transfer.sender_name} to {customer.legal_name or customer.phone}"
    return AuditSubject(transfer.id, transfer.user_id, description)


def _is_large_transfer(uow: UnitOfWork, decision: RowDecision) -> bool:
    transfer = get_unscoped_row(uow, RemittanceTransfer, decision.subject_id)
    # No other currency is ever credited.
    is_usd = transfer.currency == AssetCode.USD
    return is_usd and is_large_payout(
        uow, transfer.usd_amount or transfer.gross_amount, AssetCode.USD
    )


ACTIONS = (
    Action(
        AuditAction.MATCH_REMITTANCE,
        CustomerDecision,
        _apply_match,
        roles=FINANCE_AND_COMPLIANCE,
        needs_approval=_is_large_transfer,
        prepare_decision=_refresh_subject,
    ),
    Action(
        AuditAction.RELEASE_REMITTANCE,
        RowDecision,
        _apply_release,
        roles={StaffRole.COMPLIANCE},
        needs_approval=_is_large_transfer,
        prepare_decision=_refresh_subject,
    ),
)
