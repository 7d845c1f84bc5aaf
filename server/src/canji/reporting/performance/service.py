from collections.abc import Mapping
from datetime import datetime
from decimal import Context, Decimal
from functools import partial

from canji.accounts.users.models import UserSnapshot
from canji.core.assets import AssetCode, BaseCurrency
from canji.core.money import ZERO, round_down
from canji.core.unit_of_work import UnitOfWork
from canji.money.prices.history import TIME_AXES
from canji.money.prices.rates import calculate_change_pct, load_price_snapshot
from canji.money.prices.schemas import ChartPeriod
from canji.reporting.performance.gains import (
    PeriodTotals,
    find_asset_totals,
    find_value,
    round_gain,
    split_gain,
    sum_asset_totals,
    sum_balance_values,
)
from canji.reporting.performance.history import WalletState, load_wallet_history
from canji.reporting.performance.positions import EMPTY_POSITION
from canji.reporting.performance.schemas import (
    AssetGainResponse,
    GainPoint,
    PerformanceResponse,
    PositionResponse,
)

# The stored average is rounded at each purchase, so its last digits are rounding error.
AVERAGE_COST_CONTEXT = Context(prec=14)


def get_position(uow: UnitOfWork, user: UserSnapshot, asset_code: AssetCode) -> PositionResponse:
    currency = user.base_currency
    history = load_wallet_history(uow, user.id, currency, [uow.now])
    position = history.current_positions.get(asset_code, EMPTY_POSITION)
    value = find_value(position.quantity, asset_code, load_price_snapshot(uow).rates, currency)
    cost = position.find_cost(position.quantity) if position.quantity else ZERO
    unrealized_gain = None if value is None or cost is None else round_gain(value - cost, currency)
    realized_gain, totals = position.realized_gain, position.totals
    return PositionResponse(
        base_currency=currency,
        average_cost=position.average_cost
        and AVERAGE_COST_CONTEXT.normalize(position.average_cost),
        unrealized_gain=unrealized_gain,
        unrealized_gain_pct=calculate_change_pct(cost, value) if value and cost else None,
        realized_gain=None if realized_gain is None else round_gain(realized_gain, currency),
        fees_paid=None if totals.unpriced_trade_count else round_down(totals.fees, currency),
        has_history=position != EMPTY_POSITION,
    )


def get_performance(
    uow: UnitOfWork, user: UserSnapshot, period: ChartPeriod
) -> PerformanceResponse:
    currency = user.base_currency
    timestamps = TIME_AXES[period].list_sample_times(uow.now)
    history = load_wallet_history(uow, user.id, currency, timestamps)
    start = history.past_states[timestamps[0]]
    end = WalletState(history.current_positions, load_price_snapshot(uow).rates)
    build_response = partial(
        PerformanceResponse, base_currency=currency, period=period, start_time=timestamps[0]
    )

    asset_totals = find_asset_totals(start, end, currency)
    if asset_totals is None:
        return build_response(end_value=sum_balance_values(history.balances, end.rates, currency))
    totals = sum_asset_totals(asset_totals.values(), currency)
    return build_response(
        start_value=totals.start_value,
        inflow=totals.inflow,
        outflow=totals.outflow,
        price_gain=totals.gain + totals.fees,
        fees=totals.fees,
        gain=totals.gain,
        end_value=totals.end_value,
        points=_list_points(start, {**history.past_states, uow.now: end}, currency),
        assets=_list_assets(totals.gain, asset_totals, currency),
    )


def _list_points(
    start: WalletState, states: Mapping[datetime, WalletState], currency: BaseCurrency
) -> list[GainPoint]:
    return [
        GainPoint(time=time, gain=sum_asset_totals(asset_totals.values(), currency).gain)
        for time, state in states.items()
        if (asset_totals := find_asset_totals(start, state, currency)) is not None
    ]


def _list_assets(
    gain: Decimal, asset_totals: Mapping[AssetCode, PeriodTotals], currency: BaseCurrency
) -> list[AssetGainResponse]:
    gains = split_gain(gain, asset_totals, currency)
    assets = [
        AssetGainResponse(
            asset_code=code, value=round_down(totals.end_value, currency), gain=gains[code]
        )
        for code, totals in asset_totals.items()
        if totals.end_value or gains[code]
    ]
    return sorted(assets, key=lambda asset: (-asset.value, asset.asset_code))
