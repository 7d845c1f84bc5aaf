"""The price list: each asset's mid-market, buying and selling price, and its last 24 hours."""

from collections.abc import Sequence
from datetime import timedelta
from decimal import Context

from fastapi import APIRouter

from canji.accounts.sessions.authentication import CurrentUser
from canji.core.assets import AssetCode, BaseCurrency, is_fiat
from canji.core.events import Topic
from canji.core.pagination import Page
from canji.core.schemas import ApiModel, DecimalString
from canji.dependencies import AppDependencies
from canji.money.assets.service import AssetSnapshot, load_assets
from canji.money.prices.history import TimeAxis
from canji.money.prices.rates import (
    RATE_CONTEXT,
    PriceSnapshot,
    RateTable,
    load_price_snapshot,
)
from canji.money.prices.records import load_rates_at
from canji.products.trades.pricing import NET_FRACTION

SPARKLINE_AXIS = TimeAxis(timedelta(hours=24), timedelta(hours=1))
SPARKLINE_CONTEXT = Context(prec=5)

router = APIRouter(tags=[Topic.PRICES])


class RateResponse(ApiModel):
    asset_code: AssetCode
    # currency is the base currency, or Naira for the dollar if that is the base currency.
    currency: BaseCurrency
    enabled: bool
    price: DecimalString
    # buy_price is what one unit costs or yields with the fee.
    buy_price: DecimalString
    sell_price: DecimalString
    daily_change_pct: DecimalString | None
    price_stale: bool
    # sparkline has hourly prices, oldest first, then the current one.
    sparkline: list[DecimalString]


@router.get("/rates")
def list_rates(user: CurrentUser, dependencies: AppDependencies) -> Page[RateResponse]:
    with dependencies.begin_read() as uow:
        assets = load_assets(uow)
        snapshot = load_price_snapshot(uow)
        past_rates = load_rates_at(uow, SPARKLINE_AXIS.list_sample_times(uow.now))
    items = [
        _build_rate(assets[code], currency, snapshot, past_rates)
        for code, currency in _list_pairs(user.base_currency)
        if snapshot.rates.can_convert(code, currency)
    ]
    return Page(items=items)


def _list_pairs(base_currency: BaseCurrency) -> list[tuple[AssetCode, BaseCurrency]]:
    """The dollar is first. Naira is listed unless the dollar's price already gives its rate."""
    coin_pairs = [(code, base_currency) for code in AssetCode if not is_fiat(code)]
    if base_currency in (BaseCurrency.NGN, BaseCurrency.USD):
        return [(AssetCode.USD, BaseCurrency.NGN), *coin_pairs]
    return [(AssetCode.USD, base_currency), (AssetCode.NGN, base_currency), *coin_pairs]


def _build_rate(
    asset: AssetSnapshot,
    currency: BaseCurrency,
    snapshot: PriceSnapshot,
    past_rates: Sequence[RateTable],
) -> RateResponse:
    code = asset.code
    price = snapshot.rates.get_rate(code, currency)
    return RateResponse(
        asset_code=code,
        currency=currency,
        enabled=asset.enabled,
        price=price,
        buy_price=RATE_CONTEXT.normalize(price / NET_FRACTION),
        sell_price=RATE_CONTEXT.normalize(price * NET_FRACTION),
        daily_change_pct=snapshot.find_daily_change_pct(code, currency),
        price_stale=snapshot.is_stale(code, currency),
        sparkline=[
            SPARKLINE_CONTEXT.normalize(rates.get_rate(code, currency))
            for rates in (*past_rates, snapshot.rates)
            if rates.can_convert(code, currency)
        ],
    )
