from typing import Annotated

from fastapi import APIRouter
from pydantic import Field

from canji.back_office.treasury.jobs import refresh_inventory
from canji.back_office.treasury.summary import AssetSummary, summarize_assets
from canji.coins.deposits.jobs import scan_deposits
from canji.core.assets import AssetCode, Network
from canji.core.errors import ApiError, ErrorCode
from canji.core.money import round_down, validate_precision
from canji.core.pagination import Page
from canji.core.schemas import ApiModel, DecimalString
from canji.money.ledger.totals import load_totals
from dev.environment import AppEnvironment
from dev.treasury import compare_holdings, get_fake_balance, list_asset_holdings, set_inventory

router = APIRouter()

MAX_AMOUNT = 10**15


class TreasuryItem(ApiModel):
    asset_code: AssetCode
    # held and discrepancy are None if a provider of the asset did not answer.
    held: DecimalString | None
    owed: DecimalString
    inventory: DecimalString
    discrepancy: DecimalString | None


class InventoryUpdate(ApiModel):
    amount: Annotated[DecimalString, Field(ge=0, lt=MAX_AMOUNT)]


class HoldingAdjustment(ApiModel):
    amount: Annotated[DecimalString, Field(gt=-MAX_AMOUNT, lt=MAX_AMOUNT)]
    network: Network | None = None


@router.get("/treasury")
def read_treasury(environment: AppEnvironment) -> Page[TreasuryItem]:
    """Read the providers now. This does not count as a reading, so it pauses nothing."""
    refresh_inventory(environment.dependencies)
    comparisons = compare_holdings(environment.dependencies)
    differences = {holding: item.difference for holding, item in comparisons.items()}
    with environment.dependencies.begin_snapshot() as uow:
        summaries = summarize_assets(uow, load_totals(uow.session), differences)
    return Page(items=[_build_item(summary) for summary in summaries])


@router.put("/inventory/{asset_code}")
def update_inventory(
    asset_code: AssetCode, body: InventoryUpdate, environment: AppEnvironment
) -> InventoryUpdate:
    set_inventory(environment, asset_code, validate_precision(body.amount, asset_code))
    return body


@router.post("/holdings/{asset_code}/adjust")
def adjust_holding(
    asset_code: AssetCode, body: HoldingAdjustment, environment: AppEnvironment
) -> HoldingAdjustment:
    """Change what the fake holds, and tell the ledger nothing."""
    holdings = [
        key for key in list_asset_holdings(asset_code) if body.network in (None, key.network)
    ]
    if not holdings:
        message = f"asset_code={asset_code} is not on network={body.network}"
        raise ApiError(ErrorCode.VALIDATION_FAILED, message, field="network")
    get_fake_balance(environment, holdings[0]).add_amount(
        validate_precision(body.amount, asset_code)
    )
    if holdings[0].network:
        scan_deposits(environment.dependencies, holdings[0].network)
    return body


def _build_item(summary: AssetSummary) -> TreasuryItem:
    code = summary.asset_code
    is_known = len(summary.differences) == len(list_asset_holdings(code))
    return TreasuryItem(
        asset_code=code,
        held=round_down(summary.held, code) if is_known else None,
        owed=round_down(summary.owed, code),
        inventory=round_down(summary.position.inventory, code),
        discrepancy=round_down(summary.discrepancy, code) if is_known else None,
    )
