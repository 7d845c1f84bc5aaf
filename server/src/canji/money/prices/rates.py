"""Conversion between currencies at stored prices."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Context, Decimal
from typing import NamedTuple

from canji.core.assets import CurrencyCode, is_fiat
from canji.core.columns import select_columns
from canji.core.errors import ApiError, ErrorCode
from canji.core.unit_of_work import UnitOfWork
from canji.money.prices.models import Price

STALE_PRICE_AGE = timedelta(minutes=5)
MAX_TRADABLE_PRICE_AGE = timedelta(seconds=120)
# RATE_CONTEXT rounds a rate to its significant digits.
RATE_CONTEXT = Context(prec=18)
ONE = Decimal(1)


class StoredPrice(NamedTuple):
    code: str
    value: Decimal
    value_24h_ago: Decimal | None
    unconfirmed_value: Decimal | None
    updated_at: datetime


PRICES_QUERY = select_columns(Price, StoredPrice._fields)


def list_required_codes(source: CurrencyCode, target: CurrencyCode) -> list[CurrencyCode]:
    """Return the codes whose prices a conversion from source to target depends on."""
    return [] if source == target else [code for code in (source, target) if code != "USD"]


class RateTable:
    def __init__(self, values: Mapping[str, Decimal]) -> None:
        """values holds prices by code, in the convention of Price.value."""
        self.values = values
        # Each code maps to a number of dollars and the number of units that it buys.
        self._usd_ratios = {
            code: (ONE, value) if is_fiat(code) else (value, ONE) for code, value in values.items()
        }
        self._usd_ratios["USD"] = (ONE, ONE)

    def can_convert(self, source: CurrencyCode, target: CurrencyCode) -> bool:
        return source == target or (source in self._usd_ratios and target in self._usd_ratios)

    def convert_amount(
        self, amount: Decimal, source: CurrencyCode, target: CurrencyCode
    ) -> Decimal:
        """Return the unrounded mid-market value. Raises prices_stale for a missing price."""
        if source == target:
            return amount
        if not self.can_convert(source, target):
            raise ApiError(ErrorCode.PRICES_STALE, f"no price for source={source} target={target}")
        source_usd, source_units = self._usd_ratios[source]
        target_usd, target_units = self._usd_ratios[target]
        # Dividing once, last, keeps a terminating result exact.
        return amount * source_usd * target_units / (source_units * target_usd)

    def get_rate(self, source: CurrencyCode, target: CurrencyCode) -> Decimal:
        """Return units of target per unit of source. Raises prices_stale for a missing price."""
        rate = self.convert_amount(ONE, source, target)
        return RATE_CONTEXT.normalize(rate)


@dataclass(frozen=True)
class PriceSnapshot:
    prices: Mapping[str, StoredPrice]
    rates: RateTable
    rates_24h_ago: RateTable
    now: datetime

    def is_stale(self, source: CurrencyCode, target: CurrencyCode) -> bool:
        return any(
            code not in self.prices or self.now - self.prices[code].updated_at > STALE_PRICE_AGE
            for code in list_required_codes(source, target)
        )

    def find_daily_change_pct(self, source: CurrencyCode, target: CurrencyCode) -> Decimal | None:
        if not self.rates_24h_ago.can_convert(source, target):
            return None
        previous_rate = self.rates_24h_ago.get_rate(source, target)
        return calculate_change_pct(previous_rate, self.rates.get_rate(source, target))

    def require_confirmed_prices(self, source: CurrencyCode, target: CurrencyCode) -> None:
        """Raises prices_stale if a price is missing or has an unconfirmed large move."""
        for code in list_required_codes(source, target):
            if code not in self.prices or self.prices[code].unconfirmed_value is not None:
                raise ApiError(ErrorCode.PRICES_STALE, f"code={code} has no confirmed price")

    def require_tradable_prices(self, source: CurrencyCode, target: CurrencyCode) -> None:
        """Raises prices_stale unless both prices are confirmed and recent enough to quote."""
        self.require_confirmed_prices(source, target)
        for code in list_required_codes(source, target):
            age = self.now - self.prices[code].updated_at
            if age > MAX_TRADABLE_PRICE_AGE:
                raise ApiError(ErrorCode.PRICES_STALE, f"price of code={code} has age={age}")


def load_price_snapshot(uow: UnitOfWork) -> PriceSnapshot:
    prices = [StoredPrice(*row) for row in uow.session.exec(PRICES_QUERY)]
    return PriceSnapshot(
        prices={price.code: price for price in prices},
        rates=RateTable({price.code: price.value for price in prices}),
        rates_24h_ago=RateTable(
            {price.code: price.value_24h_ago for price in prices if price.value_24h_ago}
        ),
        now=uow.now,
    )


def calculate_change_pct(previous: Decimal, current: Decimal) -> Decimal:
    """Return the change from a non-zero previous to current, in percent with one decimal."""
    return ((current - previous) * 100 / previous).quantize(Decimal("0.1"))
