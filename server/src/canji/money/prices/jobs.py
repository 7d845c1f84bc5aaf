from canji.dependencies import Dependencies
from canji.money.prices.service import store_prices


def refresh_prices(dependencies: Dependencies) -> None:
    """Store the feed's current prices. Raises ProviderError."""
    values = dependencies.price_feed.fetch_prices()
    with dependencies.begin_write() as uow:
        store_prices(uow, values)
