from unittest.mock import AsyncMock, patch

import pytest

from canji.web import user_limits
from tests.support.concurrency import run_in_parallel
from tests.support.responses import count_statuses, get_error
from tests.support.trades import request_quote


def send_quote(customer):
    return request_quote(customer, fromAmount="0.01")


def send_search(customer):
    return customer.get("/v1/transactions", search="rent")


@pytest.fixture
def customer(create_customer):
    return create_customer(BTC="0.01")


@pytest.mark.parametrize(
    ("setting_name", "send_request"),
    [("quote_rate_limit", send_quote), ("search_rate_limit", send_search)],
)
def test_rate_limit_applies_to_each_user(
    environment, customer, create_customer, setting_name, send_request
):
    setattr(environment.dependencies.settings, setting_name, "2/hour")

    errors = [get_error(send_request(customer)) for _ in range(3)]

    assert errors == [(200, None), (200, None), (429, "rate_limited")]
    assert send_request(create_customer(BTC="0.01")).status_code == 200
    assert customer.get("/v1/transactions").status_code == 200


@pytest.mark.parametrize("send_request", [send_quote, send_search])
def test_parallel_requests_wait_instead_of_being_refused(customer, send_request):
    assert count_statuses(run_in_parallel([lambda: send_request(customer)] * 8)) == {200: 8}


def test_only_errors_that_ask_the_user_to_wait_are_throttled(environment, customer):
    environment.dependencies.settings.search_rate_limit = "1/hour"

    with patch.object(user_limits, "anyio", AsyncMock()) as anyio:
        statuses = [send_search(customer).status_code for _ in range(3)]
        statuses.append(customer.post("/v1/pin/verification", {"pin": "9999"}).status_code)

    assert (statuses, anyio.sleep.await_count) == ([200, 429, 429, 403], 2)
