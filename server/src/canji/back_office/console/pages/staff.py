from fastapi import APIRouter, Response
from sqlmodel import col, select

from canji.back_office.audit.models import AuditAction
from canji.back_office.audit.service import (
    AuditSubject,
    describe_staff_member,
    list_subject_records,
)
from canji.back_office.console.actions import Action, RowDecision
from canji.back_office.console.context import CurrentPageContext
from canji.back_office.console.decisions import submit_decision
from canji.back_office.console.layout import render_page
from canji.back_office.staff.models import StaffMember
from canji.back_office.staff.roles import StaffRole
from canji.back_office.staff.service import change_staff_role, disable_staff_member, lock_all_staff
from canji.core.errors import ApiError, ErrorCode
from canji.core.rows import get_unscoped_row
from canji.core.unit_of_work import UnitOfWork

router = APIRouter(prefix="/staff")


class RoleChange(RowDecision):
    role: StaffRole


@router.get("")
def render_staff(context: CurrentPageContext) -> Response:
    """The side panel shows the selected staff member, or else the signed-in one."""
    selected_id = context.query.selected or context.staff_member.id
    query = select(StaffMember).order_by(col(StaffMember.is_active).desc(), col(StaffMember.name))
    with context.dependencies.begin_read() as uow:
        return render_page(
            context,
            uow,
            "staff.html",
            staff=uow.session.exec(query).all(),
            selected=get_unscoped_row(uow, StaffMember, selected_id),
            decisions=list_subject_records(uow, selected_id),
        )


@router.post("")
def decide_staff_member(context: CurrentPageContext) -> Response:
    return submit_decision(context, ACTIONS, render_staff)


def _apply_role_change(uow: UnitOfWork, change: RoleChange) -> AuditSubject:
    member = _lock_changeable_member(uow, change)
    if member.role is change.role:
        message = f"staff_member_id={member.id} already has role={change.role}"
        raise ApiError(ErrorCode.STATE_CONFLICT, message, field="role", reason="unchanged_role")
    description = f"{member.email} from {member.role} to {change.role}"
    change_staff_role(uow, email=member.email, role=change.role)
    return AuditSubject(member.id, None, description)


def _apply_disabling(uow: UnitOfWork, decision: RowDecision) -> AuditSubject:
    member = _lock_changeable_member(uow, decision)
    return describe_staff_member(disable_staff_member(uow, member.email))


def _lock_changeable_member(uow: UnitOfWork, decision: RowDecision) -> StaffMember:
    """Raises not_found, and state_conflict for a disabled member or the only active admin."""
    staff = lock_all_staff(uow).values()
    member = get_unscoped_row(uow, StaffMember, decision.subject_id)
    if not member.is_active:
        raise ApiError(ErrorCode.STATE_CONFLICT, f"staff_member_id={member.id} is disabled")
    admin_ids = [other.id for other in staff if other.is_active and other.role is StaffRole.ADMIN]
    if admin_ids == [member.id]:
        message = f"staff_member_id={member.id} is the only active admin"
        raise ApiError(ErrorCode.STATE_CONFLICT, message, reason="last_admin")
    return member


ACTIONS = (
    Action(
        AuditAction.CHANGE_ROLE,
        RoleChange,
        _apply_role_change,
        roles={StaffRole.ADMIN},
        needs_approval=True,
    ),
    Action(
        AuditAction.DISABLE_STAFF,
        RowDecision,
        _apply_disabling,
        roles={StaffRole.ADMIN},
        needs_approval=False,
    ),
)
