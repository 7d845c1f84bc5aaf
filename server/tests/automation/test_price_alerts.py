from functools import partial
from uuid import UUID, uuid4

import pytest
from sqlmodel import insert

from canji.automation.alerts.jobs import fire_price_alerts
from canji.automation.alerts.models import PriceAlert
from tests.support.automation import get_overview, list_notices, request_alert
from tests.support.prices import refresh_price
from tests.support.responses import get_error
from tests.support.sqlite import count_instructions, requires_sqlite


def list_alert_titles(customer):
    return [title for title, _ in list_notices(customer, "price_alert")]


@pytest.mark.parametrize(
    ("fields", "code", "price", "expected_title"),
    [
        ({}, "BTC", "91580", "Bitcoin fell to ₦141,949,000"),
        (
            {"assetCode": "USD", "condition": "at_or_above", "triggerPrice": "1600.5"},
            "NGN",
            "1610",
            "US Dollar rose to ₦1,600.50",
        ),
        (
            {"assetCode": "USDT", "currency": "USD", "triggerPrice": "0.995"},
            "USDT",
            "0.99",
            "Tether fell to $0.995",
        ),
    ],
)
def test_alert_fires_once(environment, customer, fields, code, price, expected_title):
    request_alert(customer, **fields)

    refresh_price(environment, code, price)
    refresh_price(environment, code, price)

    assert list_alert_titles(customer) == [expected_title]
    assert get_overview(customer)["priceAlerts"] == []


def test_each_market_and_direction_is_checked(environment, customer):
    request_alert(customer, triggerPrice="100000000")
    request_alert(customer, condition="at_or_above", triggerPrice="150000000")
    request_alert(customer, condition="at_or_above", triggerPrice="97000", currency="USD")
    request_alert(customer, assetCode="LTC", triggerPrice="100", currency="USD")

    refresh_price(environment, "BTC", "98000")
    refresh_price(environment, "LTC", "99")

    assert list_alert_titles(customer) == [
        "Bitcoin rose to ₦150,000,000",
        "Bitcoin rose to $97,000",
        "Litecoin fell to $100",
    ]


def test_repeated_request_creates_one_alert(customer):
    first_alert = request_alert(customer).json()

    assert request_alert(customer, triggerPrice="141949000.00").json()["id"] == first_alert["id"]


def test_alert_that_is_already_met_is_refused(customer):
    response = request_alert(customer, triggerPrice="150000000")

    assert get_error(response) == (422, "order_already_triggered")


def test_cancelled_alert_does_not_fire(environment, customer):
    alert = request_alert(customer).json()
    customer.request("DELETE", f"/v1/price-alerts/{alert['id']}")

    refresh_price(environment, "BTC", "90000")

    assert list_alert_titles(customer) == []


@requires_sqlite
def test_search_for_triggered_rows_reads_no_untriggered_row(environment, customer):
    alert_id = UUID(request_alert(customer).json()["id"])
    dependencies = environment.dependencies
    run_job = partial(fire_price_alerts, dependencies)

    instruction_counts = []
    for copy_count in (10, 1_000):
        with dependencies.begin_write() as uow:
            alert = uow.session.get_one(PriceAlert, alert_id)
            copies = [dict(alert, id=uuid4()) for _ in range(copy_count)]
            uow.session.connection().execute(insert(PriceAlert), copies)
        instruction_counts.append(count_instructions(dependencies.database, run_job))

    assert instruction_counts[1] <= instruction_counts[0] * 1.1
