from decimal import Decimal
from typing import Protocol


class PriceFeed(Protocol):
    def fetch_prices(self) -> dict[str, Decimal]:
        """Return USD per unit for each coin and units per USD for each fiat currency.

        Raises ProviderError.
        """
