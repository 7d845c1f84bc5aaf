import re
from collections.abc import Iterable
from decimal import Decimal

from fastapi import APIRouter, Response

from canji.back_office.console.context import CurrentPageContext
from canji.back_office.console.decisions import submit_decision
from canji.back_office.console.layout import render_page
from canji.back_office.console.pages import treasury_movements
from canji.back_office.treasury.earnings import list_revenue_days, load_loan_book
from canji.back_office.treasury.entries import list_entries_since_match
from canji.back_office.treasury.network_health import list_network_health
from canji.back_office.treasury.summary import summarize_assets
from canji.back_office.treasury.verdict import load_verdict
from canji.core.assets import AssetCode
from canji.core.errors import ApiError, ErrorCode
from canji.core.money import ZERO
from canji.money.ledger.models import LedgerAccount
from canji.money.ledger.totals import load_totals
from canji.money.prices.rates import RateTable, load_price_snapshot

router = APIRouter(prefix="/treasury")


@router.get("")
def render_treasury(context: CurrentPageContext) -> Response:
    with context.dependencies.begin_snapshot() as uow:
        verdict = load_verdict(uow, context.dependencies.chain_gateway.networks)
        totals = load_totals(uow.session)
        differences = {status.holding: status.reading.difference for status in verdict.statuses}
        summaries = summarize_assets(uow, totals, differences)
        rates = load_price_snapshot(uow).rates
        return render_page(
            context,
            uow,
            "treasury/summary.html",
            verdict=verdict,
            totals=totals,
            cold_holdings=[
                key for key in totals if key.account is LedgerAccount.COLD_STORAGE and totals[key]
            ],
            summaries=summaries,
            held_ngn=_sum_values(rates, ((item.held, item.asset_code) for item in summaries)),
            owed_ngn=_sum_values(rates, ((item.owed, item.asset_code) for item in summaries)),
            network_health=list_network_health(
                uow,
                context.dependencies.chain_gateway.networks,
                owed_amounts={item.asset_code: item.owed for item in summaries},
                rates=rates,
            ),
            loan_book=load_loan_book(uow),
            revenue_days=list_revenue_days(uow, rates),
        )


@router.get("/holdings/{holding_key}")
def render_holding(holding_key: str, context: CurrentPageContext) -> Response:
    """One provider's balance, with its entries since it last matched the ledger."""
    with context.dependencies.begin_snapshot() as uow:
        verdict = load_verdict(uow, context.dependencies.chain_gateway.networks)
        status = next((item for item in verdict.statuses if str(item.holding) == holding_key), None)
        if status is None:
            raise ApiError(ErrorCode.NOT_FOUND, f"holding_key={holding_key} does not exist")
        before_id = _parse_entry_id(context.query.cursor)
        return render_page(
            context,
            uow,
            "treasury/holding.html",
            verdict=verdict,
            status=status,
            ledger_amount=-load_totals(uow.session)[status.holding],
            page=list_entries_since_match(uow, status.reading, before_id=before_id),
        )


@router.post("/holdings/{holding_key}")
def record_opening_balance(holding_key: str, context: CurrentPageContext) -> Response:
    return submit_decision(
        context, treasury_movements.ACTIONS, lambda context: render_holding(holding_key, context)
    )


def _sum_values(rates: RateTable, amounts: Iterable[tuple[Decimal, AssetCode]]) -> Decimal | None:
    """Return the total in Naira, or None if an amount that is not zero has no price."""
    total = ZERO
    for amount, asset_code in amounts:
        if rates.can_convert(asset_code, AssetCode.NGN):
            total += rates.convert_amount(amount, asset_code, AssetCode.NGN)
        elif amount:
            return None
    return total


def _parse_entry_id(cursor: str) -> int | None:
    if not re.fullmatch("[0-9]{0,18}", cursor):
        raise ApiError(ErrorCode.VALIDATION_FAILED, "cursor is malformed", field="cursor")
    return int(cursor) if cursor else None
