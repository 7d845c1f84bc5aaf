from typing import Literal

from fastapi import APIRouter, Response
from sqlmodel import select

from canji.admin.context import CurrentPageContext
from canji.admin.decisions import RowDecision, submit_decision
from canji.admin.layout import render_page
from canji.assets.models import Asset
from canji.assets.service import set_asset_enabled
from canji.audit.models import AuditAction
from canji.audit.service import AuditSubject, list_subject_records
from canji.core.assets import ASSETS
from canji.core.rows import get_row
from canji.core.unit_of_work import UnitOfWork

router = APIRouter(prefix="/assets")


class AssetDecision(RowDecision):
    action: Literal[AuditAction.PAUSE_ASSET, AuditAction.RESUME_ASSET]


@router.get("")
def render_assets(context: CurrentPageContext) -> Response:
    """The side panel shows the selected asset, or else the first one."""
    asset_id = context.query.selected
    with context.dependencies.begin_read() as uow:
        asset_by_code = {asset.code: asset for asset in uow.session.exec(select(Asset))}
        assets = [asset_by_code[code] for code in ASSETS]
        selected = get_row(uow, Asset, asset_id) if asset_id else assets[0]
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
    return submit_decision(context, AssetDecision, _apply_decision, render_assets)


def _apply_decision(uow: UnitOfWork, decision: AssetDecision) -> AuditSubject:
    enabled = decision.action is AuditAction.RESUME_ASSET
    asset = set_asset_enabled(uow, decision.subject_id, enabled=enabled)
    return AuditSubject(asset.id, None, ASSETS[asset.code].name)
