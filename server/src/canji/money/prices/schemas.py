from datetime import datetime
from enum import StrEnum

from canji.core.assets import BaseCurrency
from canji.core.schemas import ApiModel, DecimalString


class ChartPeriod(StrEnum):
    DAY = "24h"
    WEEK = "7d"
    MONTH = "30d"
    YEAR = "1y"


class PricePoint(ApiModel):
    time: datetime
    price: DecimalString


class PriceHistoryResponse(ApiModel):
    base_currency: BaseCurrency
    change_pct: DecimalString | None
    points: list[PricePoint]
