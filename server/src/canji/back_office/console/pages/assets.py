"""The Assets and rails page."""

from uuid import NAMESPACE_URL, UUID, uuid5

from fastapi import APIRouter, Response
from sqlmodel import select

from canji.back_office.audit.models import AuditAction
from canji.back_office.audit.service import AuditSubject, list_subject_records
from canji.back_office.console.actions import Action, RowDecision
from canji.back_office.console.context import CurrentPageContext, PageContext
from canji.back_office.console.decisions import submit_decision
from canji.back_office.console.labels import get_label
from canji.back_office.console.layout import render_page
from canji.back_office.staff.roles import FINANCE_AND_COMPLIANCE, StaffRole
from canji.core.assets import ASSETS, Network
from canji.core.rows import build_not_found_error, get_unscoped_row
from canji.core.unit_of_work import UnitOfWork
from canji.integrations.billers.protocol import BillCategory
from canji.money.assets.models import Asset
from canji.money.assets.service import resume_asset_after_shortfall, set_asset_enabled
from canji.money.switches.models import RAIL_SWITCHES, ProductSwitch, RailPause, RailSwitch
from canji.money.switches.service import load_pauses, pause_rail, resume_rail

router = APIRouter(prefix="/assets")

# An open switch has no row, so forms and the audit log identify it by a derived id.
SWITCH_BY_ID = {uuid5(NAMESPACE_URL, f"canji:switch:{switch}"): switch for switch in RAIL_SWITCHES}


@router.get("")
def render_assets(context: CurrentPageContext) -> Response:
    """The side panel shows the selected asset or rail, or else the first of the tab."""
    if context.query.tab == "rails" or context.query.selected in SWITCH_BY_ID:
        return _render_rails(context)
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
            asset_networks=[item for item in uow.settings.list_asset_networks() if item.enabled],
            selected=selected,
            disabled_codes=uow.settings.disabled_assets,
            pause_times=load_pauses(uow).rail_times,
            decisions=list_subject_records(uow, selected.id),
        )


@router.post("")
def decide_pause(context: CurrentPageContext) -> Response:
    return submit_decision(context, ACTIONS, render_assets)


def _render_rails(context: PageContext) -> Response:
    selected_id = context.query.selected or next(iter(SWITCH_BY_ID))
    with context.dependencies.begin_read() as uow:
        return render_page(
            context,
            uow,
            "rails.html",
            switches=SWITCH_BY_ID,
            kinds={switch: _get_switch_kind(switch) for switch in RAIL_SWITCHES},
            selected=_get_switch(selected_id),
            selected_id=selected_id,
            pause_times=load_pauses(uow).rail_times,
            decisions=list_subject_records(uow, selected_id),
        )


def _get_switch(switch_id: UUID) -> RailSwitch:
    if switch_id not in SWITCH_BY_ID:
        raise build_not_found_error(RailPause, switch_id)
    return SWITCH_BY_ID[switch_id]


def _get_switch_kind(switch: RailSwitch) -> str:
    match switch:
        case ProductSwitch():
            return "product"
        case BillCategory():
            return "bills"
        case Network():
            return "network"


def _apply_asset_decision(uow: UnitOfWork, decision: RowDecision) -> AuditSubject:
    enabled = decision.action is AuditAction.RESUME_ASSET
    return _describe_asset(set_asset_enabled(uow, decision.subject_id, enabled=enabled))


def _apply_shortfall_resolution(uow: UnitOfWork, decision: RowDecision) -> AuditSubject:
    asset_code = get_unscoped_row(uow, Asset, decision.subject_id).code
    return _describe_asset(resume_asset_after_shortfall(uow, asset_code))


def _describe_asset(asset: Asset) -> AuditSubject:
    return AuditSubject(asset.id, None, ASSETS[asset.code].name)


def _apply_rail_decision(uow: UnitOfWork, decision: RowDecision) -> AuditSubject:
    switch = _get_switch(decision.subject_id)
    if decision.action is AuditAction.PAUSE_RAIL:
        pause_rail(uow, switch)
    else:
        resume_rail(uow, switch)
    return AuditSubject(decision.subject_id, None, get_label(switch))


ACTIONS = (
    Action(
        AuditAction.PAUSE_ASSET,
        RowDecision,
        _apply_asset_decision,
        roles=FINANCE_AND_COMPLIANCE,
        needs_approval=False,
    ),
    Action(
        AuditAction.RESUME_ASSET,
        RowDecision,
        _apply_asset_decision,
        roles={StaffRole.FINANCE},
        needs_approval=False,
    ),
    Action(
        AuditAction.RESOLVE_SHORTFALL,
        RowDecision,
        _apply_shortfall_resolution,
        roles={StaffRole.FINANCE},
        needs_approval=False,
    ),
    Action(
        AuditAction.PAUSE_RAIL,
        RowDecision,
        _apply_rail_decision,
        roles=FINANCE_AND_COMPLIANCE,
        needs_approval=False,
    ),
    Action(
        AuditAction.RESUME_RAIL,
        RowDecision,
        _apply_rail_decision,
        roles={StaffRole.FINANCE},
        needs_approval=False,
    ),
)
