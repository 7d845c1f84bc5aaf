from decimal import Decimal

import pytest

from canji.integrations.prices.http import HttpPriceFeed
from canji.integrations.provider import ProviderError
from dev.fakes.rail import RailMode, RailName


@pytest.fixture
def price_feed(select_adapter, environment):
    return select_adapter(environment.price_feed, HttpPriceFeed)


def test_fetch_prices_keeps_every_digit(price_feed, environment):
    environment.price_feed.overrides.set_value("BTC", Decimal("96400.123456789012345678"))

    assert price_feed.fetch_prices()["BTC"] == Decimal("96400.123456789012345678")


def test_fetch_prices_raises_provider_error_in_outage(price_feed, environment):
    environment.rails[RailName.PRICES].set_mode(RailMode.FAIL)

    with pytest.raises(ProviderError):
        price_feed.fetch_prices()
