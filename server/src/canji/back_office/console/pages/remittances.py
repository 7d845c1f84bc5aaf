from fastapi import APIRouter, Response

from canji.back_office.approvals.service import is_large_payout
from canji.back_office.audit.models import AuditAction
from canji.back_office.audit.service import AuditSubject
from canji.back_office.console.actions import Action, RowDecision
from canji.back_office.console.context import CurrentPageContext
from canji.back_office.console.decisions import submit_decision
from canji.back_office.console.formatting import format_paypal_amount
from canji.back_office.console.queue_page import render_queue
from canji.back_office.console.queues import REMITTANCE_QUEUE
from canji.back_office.console.search import find_customer_by_contact
from canji.back_office.staff.roles import FINANCE_AND_COMPLIANCE, StaffRole
from canji.core.assets import AssetCode
from canji.core.errors import ApiError, ErrorCode
from canji.core.rows import get_unscoped_row
from canji.core.schemas import Label
from canji.core.unit_of_work import UnitOfWork
from canji.products.remittances.models import RemittanceTransfer
from canji.products.remittances.service import match_remittance, release_remittance

router = APIRouter(prefix="/remittances")


class RemittanceMatch(RowDecision):
    contact: Label


@router.get("")
def render_remittances(context: CurrentPageContext) -> Response:
    return render_queue(context, REMITTANCE_QUEUE)


@router.post("")
def decide_remittance(context: CurrentPageContext) -> Response:
    return submit_decision(context, ACTIONS, render_remittances)


def _apply_match(uow: UnitOfWork, match: RemittanceMatch) -> AuditSubject:
    customer = find_customer_by_contact(uow, match.contact)
    if customer is None:
        raise ApiError(ErrorCode.RECIPIENT_NOT_FOUND, "contact names no customer", field="contact")
    transfer = match_remittance(uow, transfer_id=match.subject_id, user_id=customer.id)
    return _describe_transfer(transfer)


def _apply_release(uow: UnitOfWork, release: RowDecision) -> AuditSubject:
    return _describe_transfer(release_remittance(uow, transfer_id=release.subject_id))


def _describe_transfer(transfer: RemittanceTransfer) -> AuditSubject:
    amount = format_paypal_amount(transfer.gross_amount, transfer.currency)
    return AuditSubject(transfer.id, transfer.user_id, f"{amount} from {transfer.sender_name}")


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
        RemittanceMatch,
        _apply_match,
        roles=FINANCE_AND_COMPLIANCE,
        needs_approval=_is_large_transfer,
    ),
    Action(
        AuditAction.RELEASE_REMITTANCE,
        RowDecision,
        _apply_release,
        roles={StaffRole.COMPLIANCE},
        needs_approval=_is_large_transfer,
    ),
)
