from fastapi import APIRouter, Response
from sqlmodel import select

from canji.back_office.audit.models import AuditAction
from canji.back_office.audit.service import AuditSubject, list_subject_records
from canji.back_office.console.actions import Action, RowDecision
from canji.back_office.console.context import CurrentPageContext
from canji.back_office.console.decisions import submit_decision
from canji.back_office.console.layout import render_page
from canji.back_office.staff.roles import FINANCE_AND_COMPLIANCE, StaffRole
from canji.core.assets import ASSETS
from canji.core.rows import get_unscoped_row
from canji.core.unit_of_work import UnitOfWork
from canji.money.assets.models import Asset
from canji.money.assets.service import set_asset_enabled

router = APIRouter(prefix="/assets")


@router.get("")
def render_assets(context: CurrentPageContext) -> Response:
    """The side panel shows the selected asset, or else the first one."""
    asset_id = context.query.selected
    with context.dependencies.begin_read() as uow:
        asset_by_code = {asset.code: asset for asset in uow.session.exec(select(Asset))}
        assets = [asset_by_code[code] for code in ASSETS]
        selected = get_unscoped_row(uow, Asset, asset_id) if asset_id else assets[0]
        return render_page(
            context,
            uow,
            "assets.html",
            assets=assets,
            selected=selected,
            disabled_codes=uow.settings.disabled_assets,
            decisions=list_subject_records(uow, selected.id),
        )


@router.post("")
def decide_asset(context: CurrentPageContext) -> Response:
    return submit_decision(context, ACTIONS, render_assets)


def _apply_decision(uow: UnitOfWork, decision: RowDecision) -> AuditSubject:
    enabled = decision.action is AuditAction.RESUME_ASSET
    asset = set_asset_enabled(uow, decision.subject_id, enabled=enabled)
    return AuditSubject(asset.id, None, ASSETS[asset.code].name)


ACTIONS = (
    Action(
        AuditAction.PAUSE_ASSET,
        RowDecision,
        _apply_decision,
        roles=FINANCE_AND_COMPLIANCE,
        needs_approval=False,
    ),
    Action(
        AuditAction.RESUME_ASSET,
        RowDecision,
        _apply_decision,
        roles={StaffRole.FINANCE},
        needs_approval=False,
    ),
)
