"""No request of a signed-in customer gets a 5xx, or a reply that openapi.json does not describe."""

from collections import defaultdict
from uuid import uuid4

import pytest
import schemathesis
from hypothesis import given
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import (
    content_type_conformance,
    not_a_server_error,
    response_schema_conformance,
    status_code_conformance,
)

from dev.schema import SERVER_DIRECTORY
from tests.properties.edge_values import EDGE_VALUES, JSON_EDGE_VALUES
from tests.properties.settings import create_settings
from tests.properties.valid_requests import create_valid_values, get_operation_id, list_fields
from tests.support.accounts import create_registration
from tests.support.authenticator import add_passkey

SCHEMA = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
EXAMPLE_COUNT = 8

# These need a one-time code, a signature, a file or an account in another state.
REJECTED_OPERATION_IDS = {
    "createPin",
    "createUpload",
    "deleteAccount",
    "openVirtualAccount",
    "registerPasskey",
    "removeLostPasskeys",
    "resendCode",
    "resetPin",
    "sendNewPhoneCode",
    "signInWithEmailCode",
    "signInWithPasskey",
    "signInWithSmsCode",
    "startPinResetWithEmailCode",
    "startPinResetWithPasskey",
    "verifyEmail",
    "verifyNewPhone",
    "verifyPhone",
}
SIGN_UP_OPERATION_IDS = {"cancelSignUp", "changeSignUpContacts", "ensurePhoneCode", "verifyPhone"}


@pytest.fixture
def customer(operation, client, create_customer):
    operation_id = get_operation_id(operation)
    if operation_id in SIGN_UP_OPERATION_IDS:
        return create_registration(client)
    kyc_tier = 0 if operation_id == "verifyIdentity" else 1
    customer = create_customer(kyc_tier, NGN="500000", USD="900", BTC="0.1")
    add_passkey(customer)
    return customer


def send_case(customer, case):
    """Call the app in this process and check the response. Raises FailureGroup."""
    headers = {"Authorization": f"Bearer {customer.access_token}"}
    return case.call_and_validate(app=customer.client.app, headers=headers, checks=CHECKS)


def build_case(operation, values):
    containers = defaultdict(dict)
    for (location, name), value in values.items():
        containers[location][name] = value
    return operation.Case(headers={"Idempotency-Key": str(uuid4())}, **containers)


def list_edge_cases(operation, valid_values):
    """Return the valid request with each edge value in each field, then the request itself."""
    variants = [
        {(location, name): value}
        for location, name in list_fields(operation)
        for value in EDGE_VALUES + (JSON_EDGE_VALUES if location == "body" else [])
    ]
    return [build_case(operation, valid_values | variant) for variant in [*variants, {}]]


@st.composite
def generate_case(draw, operation, valid_values):
    """Most fields get their valid value, so that the generated ones reach the route's own code."""
    case = draw(st.one_of([operation.as_strategy(mode) for mode in GenerationMode]))
    for (location, name), value in valid_values.items():
        container = getattr(case, location)
        if isinstance(container, dict) and draw(st.sampled_from([True, True, True, False])):
            container[name] = value
    return case


@pytest.mark.usefixtures("disable_rate_limits")
@pytest.mark.parametrize("operation", OPERATIONS, ids=get_operation_id)
def test_responses_conform_to_schema(operation, customer, create_customer, pytestconfig):
    valid_values = create_valid_values(operation, customer, create_customer)

    @create_settings(pytestconfig, EXAMPLE_COUNT)
    @given(generate_case(operation, valid_values))
    def send_generated_cases(case):
        send_case(customer, case)

    responses = [send_case(customer, case) for case in list_edge_cases(operation, valid_values)]
    send_generated_cases()

    is_any_accepted = any(response.status_code < 300 for response in responses)
    assert is_any_accepted or get_operation_id(operation) in REJECTED_OPERATION_IDS, (
        f"valid_requests.py lacks a value for this operation: response={responses[-1].text}"
    )
