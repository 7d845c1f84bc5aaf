from decimal import Decimal

from dev.fakes.context import FakeContext
from dev.fakes.rail import RailName
from dev.fakes.state_store import Collection

FIXED_PRICES = {
    "BTC": Decimal("96400"),
    "ETH": Decimal("3420"),
    "DASH": Decimal("38.20"),
    "LTC": Decimal("104"),
    "USDT": Decimal("1"),
    "NGN": Decimal("1550"),
    "GBP": Decimal("0.79"),
    "EUR": Decimal("0.92"),
    "GHS": Decimal("15.40"),
    "KES": Decimal("129"),
}


class FakePriceFeed:
    def __init__(self, context: FakeContext) -> None:
        self._rail = context.rails[RailName.PRICES]
        self.default_prices = FIXED_PRICES
        self.overrides = Collection(context.store, "price_overrides", Decimal)

    def fetch_prices(self) -> dict[str, Decimal]:
        self._rail.require_availability()
        return {code: self._get_price(code) for code in FIXED_PRICES}

    def _get_price(self, code: str) -> Decimal:
        override = self.overrides.find_value(code)
        return self.default_prices[code] if override is None else override
