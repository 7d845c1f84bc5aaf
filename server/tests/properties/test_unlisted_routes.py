"""No signed webhook and no sign-in to the console gets a 500. openapi.json lists neither."""

import json
from decimal import Decimal
from functools import partial
from urllib.parse import urlencode

import pytest
import schemathesis
from hypothesis import given
from hypothesis import strategies as st
from schemathesis import GenerationMode

from canji.integrations.paypal.protocol import DisputeStatus
from dev.fakes.paypal_events import build_approval_event, build_dispute_event
from tests.properties.edge_values import EDGE_VALUES, JSON_EDGE_VALUES
from tests.properties.settings import create_settings
from tests.support.naira import request_withdrawal
from tests.support.remittances import get_handle
from tests.support.responses import get_error
from tests.support.staff import Staff
from tests.support.webhooks import post_rail_webhook

EXAMPLE_COUNT = 12
FIELD_VALUES = [
    *EDGE_VALUES,
    *JSON_EDGE_VALUES,
    "1e999999999",
    "NaN",
    "0.001",
    "0001-01-01T00:00:00+14:00",
    "9999-12-31T23:59:59Z",
]
UNREAD_PAYPAL_FIELDS = {"create_time", "seller_payable_breakdown"}


def infer_schema(value):
    """Most fields keep their valid value, so that the others reach the route's own code."""
    if isinstance(value, dict):
        properties = {name: infer_schema(item) for name, item in value.items()}
        return {
            "type": "object",
            "properties": properties,
            "required": list(value),
            "additionalProperties": False,
        }
    if isinstance(value, list):
        return {"type": "array", "items": infer_schema(value[-1]), "maxItems": 2}
    return {"anyOf": [{"const": value}, {"type": "string"}]}


def iterate_variants(value):
    """Yield value with each of FIELD_VALUES in each of its nested fields."""
    if isinstance(value, dict):
        for name, item in value.items():
            yield from (value | {name: variant} for variant in iterate_variants(item))
    elif isinstance(value, list):
        yield from ([variant] for variant in iterate_variants(value[-1]))
    else:
        yield from FIELD_VALUES


def generate_bodies(valid_body):
    request_body = {
        "required": True,
        "content": {"application/json": {"schema": infer_schema(valid_body)}},
    }
    paths = {"/": {"post": {"requestBody": request_body, "responses": {}}}}
    operation = schemathesis.openapi.from_dict({"openapi": "3.1.0", "paths": paths})["/"]["POST"]
    cases = st.one_of([operation.as_strategy(mode) for mode in GenerationMode])
    return cases.map(lambda case: case.body).filter(lambda body: isinstance(body, dict))


@pytest.fixture
def check_route(pytestconfig, disable_rate_limits):
    def send_all_bodies(post_body, valid_body):
        def check_body(body):
            response = post_body(body)
            # A provider retries after provider_unavailable, which an unknown capture id causes.
            assert response.status_code < 500 or get_error(response) == (
                503,
                "provider_unavailable",
            ), json.dumps(body)
            return response.status_code

        statuses = [check_body(body) for body in [*iterate_variants(valid_body), valid_body]]

        @create_settings(pytestconfig, EXAMPLE_COUNT)
        @given(generate_bodies(valid_body))
        def check_generated_bodies(body):
            check_body(body)

        check_generated_bodies()
        assert min(statuses) < 400

    return send_all_bodies


@pytest.fixture
def handle(create_customer):
    return get_handle(create_customer())


def select_fields(event, names=None):
    names = names or event["resource"].keys() - UNREAD_PAYPAL_FIELDS
    return {
        "event_type": str(event["event_type"]),
        "resource": {name: event["resource"][name] for name in sorted(names)},
    }


@pytest.mark.parametrize("path", ["/webhooks/payouts", "/webhooks/bills"])
def test_operation_webhook(check_route, client, environment, create_customer, path):
    reference = request_withdrawal(create_customer(NGN="80000")).json()["reference"]
    environment.run_due_jobs()

    check_route(partial(post_rail_webhook, client, path), {"reference": reference})


def test_deposit_webhook(check_route, client, environment, create_customer):
    deposit = environment.bank_rail.receive_deposit(create_customer().id, Decimal(500))

    check_route(partial(post_rail_webhook, client, "/webhooks/deposits"), {"depositId": deposit.id})


def test_paypal_approval(check_route, client, environment, paypal, handle):
    client.post(f"/pay/{handle}", data={"amount": "100"}, follow_redirects=False)
    [order] = paypal.gateway.orders.list_values()
    event = build_approval_event(order, environment.clock.get_time())

    check_route(paypal.post_event, select_fields(event, ["id"]))


def test_paypal_capture(check_route, paypal, handle):
    event = paypal.create_event(paypal.create_capture(handle))

    check_route(paypal.post_event, select_fields(event, ["id"]))


def test_paypal_refund(check_route, paypal, handle):
    event = paypal.create_event(paypal.send_payment(handle), "REFUNDED", "10")

    check_route(paypal.post_event, select_fields(event))


@pytest.mark.parametrize("status", [DisputeStatus.OPEN, DisputeStatus.LOST])
def test_paypal_dispute(check_route, environment, paypal, handle, status):
    dispute = paypal.gateway.set_dispute_status(paypal.send_payment(handle), status)
    event = build_dispute_event(dispute, environment.clock.get_time())

    check_route(paypal.post_event, select_fields(event))


def test_console_sign_in(check_route, client):
    staff = Staff(client)

    def post_form(fields):
        content = urlencode({"csrf_token": staff.get_csrf_token()} | fields, errors="surrogatepass")
        headers = {"Content-Type": "application/x-www-form-urlencoded"}
        return staff.browser.post("/admin/sign-in", content=content, headers=headers)

    login = staff.get_login()
    check_route(post_form, {name: login[name] for name in ("email", "password", "code")})
