from datetime import timedelta
from decimal import Decimal
from functools import cache

from canji.accounts.users.models import UserSnapshot
from canji.core.assets import ASSETS, BaseCurrency
from canji.core.money import ZERO, round_down
from canji.core.networks import ASSET_NETWORKS
from canji.core.unit_of_work import UnitOfWork
from canji.money.assets.service import AssetSnapshot, load_assets
from canji.money.ledger.service import BalanceSnapshot
from canji.money.prices.rates import (
    PriceSnapshot,
    RateTable,
    calculate_change_pct,
    load_price_snapshot,
)
from canji.reporting.performance.changes import has_more_entries
from canji.reporting.performance.gains import (
    find_asset_totals,
    sum_asset_totals,
    sum_balance_values,
)
from canji.reporting.performance.history import (
    WalletHistory,
    WalletState,
    load_stored_history,
    replay_changes,
)
from canji.reporting.portfolio.schemas import AssetResponse, BalanceResponse, PortfolioResponse

# This read must stay short even after an upgrade, when a whole history awaits its snapshots.
MAX_REPLAYED_ENTRY_COUNT = 500


def get_portfolio(uow: UnitOfWork, user: UserSnapshot) -> PortfolioResponse:
    """Return every asset's balance, available plus locked, valued in the base currency."""
    base_currency = user.base_currency
    snapshot = load_price_snapshot(uow)
    start_time = uow.now - timedelta(hours=24)
    history = load_stored_history(uow, user.id, base_currency, [start_time])
    holdings = [row for row in history.balances if row.available or row.locked]
    holding_by_code = {holding.asset_code: holding for holding in holdings}
    balances = [
        _build_balance(asset, holding_by_code.get(code), snapshot, base_currency)
        for code, asset in load_assets(uow).items()
    ]

    daily_gain, daily_gain_pct = _find_gain(uow, user, history, snapshot.rates)
    return PortfolioResponse(
        base_currency=base_currency,
        total_value=sum_balance_values(holdings, snapshot.rates, base_currency),
        daily_change=daily_gain,
        daily_change_pct=daily_gain_pct,
        prices_stale=any(
            balance.price_stale
            for balance in balances
            if balance.enabled or balance.asset_code in holding_by_code
        ),
        balances=balances,
    )


def _find_gain(
    uow: UnitOfWork, user: UserSnapshot, history: WalletHistory, rates: RateTable
) -> tuple[Decimal, Decimal] | tuple[None, None]:
    """Return the gain, and its percentage of the start value plus the money in."""
    if history.changed_since and has_more_entries(
        uow, user.id, start_time=history.changed_since, count=MAX_REPLAYED_ENTRY_COUNT
    ):
        return None, None
    base_currency = user.base_currency
    replay_changes(uow, history, user.id, base_currency)
    [start] = history.past_states.values()
    end = WalletState(history.current_positions, rates)
    asset_totals = find_asset_totals(start, end, base_currency)
    if asset_totals is None:
        return None, None
    totals = sum_asset_totals(asset_totals.values(), base_currency)
    capital = totals.start_value + totals.inflow
    if not capital:
        return None, None
    return totals.gain, calculate_change_pct(capital, capital + totals.gain)


def _build_balance(
    asset: AssetSnapshot,
    holding: BalanceSnapshot | None,
    snapshot: PriceSnapshot,
    base_currency: BaseCurrency,
) -> BalanceResponse:
    code = asset.code
    price = base_value = None
    if snapshot.rates.can_convert(code, base_currency):
        price = snapshot.rates.get_rate(code, base_currency)
        base_value = sum_balance_values([holding] if holding else [], snapshot.rates, base_currency)

    zero = round_down(ZERO, code)
    return BalanceResponse(
        asset_code=code,
        asset=_build_asset_response(asset),
        enabled=asset.enabled,
        available=holding.available if holding else zero,
        locked=holding.locked if holding else zero,
        base_value=base_value,
        price=price,
        daily_change_pct=snapshot.find_daily_change_pct(code, base_currency),
        price_stale=snapshot.is_stale(code, base_currency),
    )


@cache
def _build_asset_response(asset: AssetSnapshot) -> AssetResponse:
    default = ASSET_NETWORKS[asset.code, asset.network] if asset.network else None
    return AssetResponse(
        name=ASSETS[asset.code].name,
        kind=asset.kind,
        decimals=asset.decimals,
        network=asset.network,
        minimum_send=default.minimum_send if default else None,
        deposit_confirmations=default.deposit_confirmations if default else None,
    )
