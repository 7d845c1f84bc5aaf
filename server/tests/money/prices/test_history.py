from datetime import timedelta
from decimal import Decimal

import pytest

from tests.support.prices import refresh_price


def test_history_uses_exchange_rate_of_each_sample(create_customer, environment):
    environment.price_feed.overrides.set_value("NGN", Decimal(1600))
    environment.advance_clock(timedelta(minutes=15))

    history = create_customer().get("/v1/prices/BTC/history", period="24h").json()

    assert history["points"] == [
        {"time": "2027-01-08T09:00:00Z", "price": "149420000"},
        {"time": "2027-01-08T09:15:00Z", "price": "154240000"},
    ]
    assert history["changePct"] == "3.2"


@pytest.mark.parametrize(("period", "expected_count"), [("24h", 9), ("7d", 2)])
def test_history_is_downsampled_by_period(create_customer, environment, period, expected_count):
    for _ in range(24):
        environment.advance_clock(timedelta(minutes=5))

    history = create_customer().get("/v1/prices/BTC/history", period=period).json()

    assert len(history["points"]) == expected_count


@pytest.mark.parametrize(
    ("period", "expected_count"), [("24h", 97), ("7d", 86), ("30d", 122), ("1y", 367)]
)
def test_clock_jump_leaves_no_gap(create_customer, environment, period, expected_count):
    environment.advance_clock(timedelta(days=400))

    history = create_customer().get("/v1/prices/BTC/history", period=period).json()

    assert len(history["points"]) == expected_count


@pytest.mark.parametrize("period", ["24h", "1y"])
def test_history_has_the_low_and_high_between_its_samples(create_customer, environment, period):
    for price in ("97000", "90000", "100000", "96400"):
        refresh_price(environment, "BTC", price)

    history = create_customer().get("/v1/prices/BTC/history", period=period).json()

    assert history["points"][-3:] == [
        {"time": "2027-01-08T09:02:00Z", "price": "139500000"},
        {"time": "2027-01-08T09:03:00Z", "price": "155000000"},
        {"time": "2027-01-08T09:04:00Z", "price": "149420000"},
    ]
