import pytest
from sqlalchemy import NullPool, create_engine, text

from canji.reporting.performance.jobs import snapshot_positions
from tests.support.performance import get_performance_figures, get_position_figures
from tests.support.trades import execute_swap

pytestmark = pytest.mark.parametrize("release", ["1.1.0"])


@pytest.fixture
def unpriced_customer(request, released_database_url):
    """The customer, upgraded after the release had pruned the samples of their history."""
    with create_engine(released_database_url, poolclass=NullPool).begin() as connection:
        connection.execute(text("DELETE FROM price_samples"))
    return request.getfixturevalue("customer")


@pytest.mark.parametrize("has_job_run", [False, True])
def test_stored_events_are_valued_at_their_samples(customer, environment, has_job_run):
    if has_job_run:
        snapshot_positions(environment.dependencies)

    assert get_position_figures(customer) == ("149420000", "0.00", "-1705.54", "1705.53")


def test_position_with_an_unpriced_deposit_has_no_figures(unpriced_customer):
    assert get_position_figures(unpriced_customer) == (None, None, None, None)


def test_period_with_an_unpriced_deposit_has_no_gain(unpriced_customer):
    assert get_performance_figures(unpriced_customer)[:4] == (None, None, None, None)
    assert unpriced_customer.get("/v1/portfolio").json()["dailyChange"] is None


def test_selling_out_an_unpriced_position_restores_its_average(unpriced_customer):
    execute_swap(unpriced_customer, "25", "USDT", "NGN")

    execute_swap(unpriced_customer, "15500", "NGN", "USDT")

    figures = get_position_figures(unpriced_customer, "USDT")
    assert figures == ("1565.6567238037", "-155.01", None, "542.50")
