"""Every amount is in the base currency, and is null if it needs a price that was never stored."""

from collections.abc import Sequence
from datetime import datetime

from canji.core.assets import AssetCode, BaseCurrency
from canji.core.schemas import ApiModel, DecimalString
from canji.money.prices.schemas import ChartPeriod


class PositionResponse(ApiModel):
    base_currency: BaseCurrency
    # average_cost is per unit, with fees. It is also null when nothing is held.
    average_cost: DecimalString | None
    unrealized_gain: DecimalString | None
    unrealized_gain_pct: DecimalString | None
    realized_gain: DecimalString | None
    fees_paid: DecimalString | None
    # has_history is False if the user has never held the asset.
    has_history: bool


class GainPoint(ApiModel):
    time: datetime
    # gain counts from the start of the period.
    gain: DecimalString


class AssetGainResponse(ApiModel):
    asset_code: AssetCode
    value: DecimalString
    gain: DecimalString


class PerformanceResponse(ApiModel):
    """start_value + inflow - outflow + gain = end_value, and gain = price_gain - fees."""

    base_currency: BaseCurrency
    period: ChartPeriod
    start_time: datetime
    start_value: DecimalString | None = None
    inflow: DecimalString | None = None
    outflow: DecimalString | None = None
    price_gain: DecimalString | None = None
    fees: DecimalString | None = None
    gain: DecimalString | None = None
    end_value: DecimalString
    points: Sequence[GainPoint] = ()
    # assets has the assets that are held or that gained or lost, by value. Their gains sum to gain.
    assets: Sequence[AssetGainResponse] = ()
