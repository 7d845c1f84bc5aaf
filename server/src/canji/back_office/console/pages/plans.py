from fastapi import APIRouter, Response

from canji.back_office.audit.models import AuditAction
from canji.back_office.audit.service import AuditSubject, list_subject_records
from canji.back_office.console.actions import Action, Decision, RowDecision
from canji.back_office.console.context import CurrentPageContext
from canji.back_office.console.decisions import submit_decision
from canji.back_office.console.layout import render_page
from canji.back_office.staff.roles import StaffRole
from canji.core.assets import AssetCode
from canji.core.errors import ApiError, ErrorCode
from canji.core.money import format_amount
from canji.core.rows import get_unscoped_row, lock_unscoped_row
from canji.core.unit_of_work import UnitOfWork
from canji.products.investments.models import InvestmentPlan
from canji.products.investments.plans import (
    PlanTerms,
    create_plan,
    list_plans,
    update_plan,
)

router = APIRouter(prefix="/plans")


class PlanCreation(Decision, PlanTerms):
    def get_terms(self) -> PlanTerms:
        return PlanTerms.model_validate(self.model_dump())


class PlanUpdate(RowDecision, PlanCreation):
    # version is the version that the form was filled from.
    version: int


@router.get("")
def render_plans(context: CurrentPageContext) -> Response:
    """The side panel edits the selected plan, or creates one if none is selected."""
    plan_id = context.query.selected
    with context.dependencies.begin_read() as uow:
        return render_page(
            context,
            uow,
            "plans.html",
            plans=list_plans(uow),
            selected=get_unscoped_row(uow, InvestmentPlan, plan_id) if plan_id else None,
            decisions=list_subject_records(uow, plan_id) if plan_id else [],
        )


@router.post("")
def save_plan(context: CurrentPageContext) -> Response:
    return submit_decision(context, ACTIONS, render_plans)


def _apply_creation(uow: UnitOfWork, creation: PlanCreation) -> AuditSubject:
    return _describe_plan(create_plan(uow, creation.get_terms()))


def _apply_update(uow: UnitOfWork, update: PlanUpdate) -> AuditSubject:
    plan = lock_unscoped_row(uow, InvestmentPlan, update.subject_id)
    if plan.version != update.version:
        raise ApiError(ErrorCode.STATE_CONFLICT, f"plan_id={plan.id} has version={plan.version}")
    return _describe_plan(update_plan(uow, plan.id, update.get_terms()))


def _describe_plan(plan: InvestmentPlan) -> AuditSubject:
    """Include every term, so that the audit log is also the plan's history."""
    minimum = format_amount(plan.min_usd, AssetCode.USD)
    terms = f"{plan.annual_rate_pct:f}% a year, {plan.term_days} days, from {minimum}"
    return AuditSubject(plan.id, None, f"{plan.name}: {terms}{'' if plan.active else ', hidden'}")


ACTIONS = (
    Action(
        AuditAction.CREATE_PLAN,
        PlanCreation,
        _apply_creation,
        roles={StaffRole.FINANCE},
        needs_approval=False,
    ),
    Action(
        AuditAction.UPDATE_PLAN,
        PlanUpdate,
        _apply_update,
        roles={StaffRole.FINANCE},
        needs_approval=False,
    ),
)
