from collections.abc import Sequence
from decimal import Decimal
from functools import cache

from canji.accounts.users.models import UserSnapshot
from canji.core.assets import ASSETS, BaseCurrency
from canji.core.money import ZERO, round_down
from canji.core.networks import ASSET_NETWORKS
from canji.core.unit_of_work import UnitOfWork
from canji.money.assets.service import AssetSnapshot, load_assets
from canji.money.ledger.service import BalanceSnapshot, list_balances
from canji.money.prices.rates import (
    PriceSnapshot,
    RateTable,
    calculate_change_pct,
    load_price_snapshot,
)
from canji.reporting.portfolio.schemas import AssetResponse, BalanceResponse, PortfolioResponse


def get_portfolio(uow: UnitOfWork, user: UserSnapshot) -> PortfolioResponse:
    """Return every asset's balance, available plus locked, valued in the base currency."""
    base_currency = user.base_currency
    snapshot = load_price_snapshot(uow)
    holdings = [row for row in list_balances(uow, user.id) if row.available or row.locked]
    holding_by_code = {holding.asset_code: holding for holding in holdings}
    balances = [
        _build_balance(asset, holding_by_code.get(code), snapshot, base_currency)
        for code, asset in load_assets(uow).items()
    ]

    total_value = _sum_values(holdings, snapshot.rates, base_currency)
    previous_value = _sum_values(holdings, snapshot.rates_24h_ago, base_currency)
    has_change = previous_value > 0 and all(
        snapshot.rates_24h_ago.can_convert(code, base_currency) for code in holding_by_code
    )
    return PortfolioResponse(
        base_currency=base_currency,
        total_value=total_value,
        daily_change=total_value - previous_value if has_change else None,
        daily_change_pct=calculate_change_pct(previous_value, total_value) if has_change else None,
        prices_stale=any(
            balance.price_stale
            for balance in balances
            if balance.enabled or balance.asset_code in holding_by_code
        ),
        balances=balances,
    )


def _sum_values(
    holdings: Sequence[BalanceSnapshot], rates: RateTable, base_currency: BaseCurrency
) -> Decimal:
    values = (
        rates.convert_amount(holding.available + holding.locked, holding.asset_code, base_currency)
        for holding in holdings
        if rates.can_convert(holding.asset_code, base_currency)
    )
    return round_down(sum(values, ZERO), base_currency)


def _build_balance(
    asset: AssetSnapshot,
    holding: BalanceSnapshot | None,
    snapshot: PriceSnapshot,
    base_currency: BaseCurrency,
) -> BalanceResponse:
    code = asset.code
    price = base_value = daily_change_pct = None
    if snapshot.rates.can_convert(code, base_currency):
        price = snapshot.rates.get_rate(code, base_currency)
        base_value = _sum_values([holding] if holding else [], snapshot.rates, base_currency)
        if snapshot.rates_24h_ago.can_convert(code, base_currency):
            previous_price = snapshot.rates_24h_ago.get_rate(code, base_currency)
            daily_change_pct = calculate_change_pct(previous_price, price)

    zero = round_down(ZERO, code)
    return BalanceResponse(
        asset_code=code,
        asset=_build_asset_response(asset),
        enabled=asset.enabled,
        available=holding.available if holding else zero,
        locked=holding.locked if holding else zero,
        base_value=base_value,
        price=price,
        daily_change_pct=daily_change_pct,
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
