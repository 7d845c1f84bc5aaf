"""Each resource with an id returns 404 to another user."""

import re
from uuid import uuid4

import pytest

from tests.support.authenticator import add_passkey
from tests.support.automation import BUY_ORDER, DAILY_SCHEDULE
from tests.support.resources import RESOURCE_FACTORIES
from tests.support.responses import get_error
from tests.support.routes import fill_route, list_routes

# RESOURCE_ID stands for the resource's id in a request body.
RESOURCE_ID = object()

# Each case has the kind of resource, a route that names one, and the request body less the PIN.
CASES = [
    ("address", "DELETE /v1/address-book/{entry_id}", {}),
    ("address", "PATCH /v1/address-book/{entry_id}", {"label": "Mine"}),
    ("alert", "DELETE /v1/price-alerts/{alert_id}", {}),
    ("alert", "GET /v1/price-alerts/{alert_id}", {}),
    ("bank_account", "POST /v1/cash-out-rules", {"bankAccountId": RESOURCE_ID, "assetCode": "BTC"}),
    ("bank_account", "DELETE /v1/bank-accounts/{bank_account_id}", {}),
    ("bank_account", "POST /v1/withdrawals", {"bankAccountId": RESOURCE_ID, "amount": "1000"}),
    ("bank_account", "PUT /v1/bank-accounts/{bank_account_id}/default", {}),
    ("block", "DELETE /v1/blocked-requesters/{block_id}", {}),
    ("cash_out_rule", "DELETE /v1/cash-out-rules/{rule_id}", {}),
    ("cash_out_rule", "GET /v1/instructions/{instruction_id}", {}),
    ("investment", "GET /v1/investments/{investment_id}", {}),
    ("investment", "POST /v1/investments/{investment_id}/withdraw", {}),
    ("loan", "GET /v1/loan-repayments?loanId={loan_id}", {}),
    ("loan", "GET /v1/loans/{loan_id}", {}),
    ("loan", "POST /v1/loan-repayments", {"loanId": RESOURCE_ID, "amount": "1000"}),
    ("loan_application", "POST /v1/loans/{loan_id}/cancel", {}),
    ("notification", "POST /v1/notifications/{notification_id}/read", {}),
    ("order", "DELETE /v1/orders/{order_id}", {}),
    ("order", "GET /v1/instructions/{instruction_id}/events", {}),
    ("order", "GET /v1/orders/{order_id}", {}),
    ("order", "POST /v1/orders/{order_id}/edit", BUY_ORDER | {"fromAmount": "2000"}),
    ("passkey", "DELETE /v1/passkeys/{passkey_id}", {}),
    ("payment", "GET /v1/payments/{idempotency_key}", {}),
    ("quote", "GET /v1/quotes/{quote_id}", {}),
    ("quote", "POST /v1/quotes/{quote_id}/confirm", {}),
    ("quote", "POST /v1/quotes/{quote_id}/passkey-options", {}),
    ("received_request", "GET /v1/payment-requests/{request_id}", {}),
    ("received_request", "POST /v1/payment-requests/{request_id}/block", {}),
    ("received_request", "POST /v1/payment-requests/{request_id}/decline", {}),
    ("received_request", "POST /v1/payment-requests/{request_id}/pay", {}),
    ("remittance", "GET /v1/remittances/{transfer_id}", {}),
    ("request_link", "DELETE /v1/payment-requests/{request_id}", {}),
    ("schedule", "DELETE /v1/schedules/{schedule_id}", {}),
    ("schedule", "GET /v1/schedules/{schedule_id}", {}),
    ("schedule", "POST /v1/schedules/{schedule_id}/edit", DAILY_SCHEDULE),
    ("schedule", "POST /v1/schedules/{schedule_id}/pause", {}),
    ("schedule", "POST /v1/schedules/{schedule_id}/resume", {}),
    ("schedule", "POST /v1/schedules/{schedule_id}/skip", {"runDate": "2027-01-09"}),
    ("session", "DELETE /v1/sessions/{session_id}", {}),
    ("ticket", "GET /v1/support/tickets/{ticket_id}", {}),
    ("ticket", "POST /v1/support/tickets/{ticket_id}/close", {}),
    ("ticket", "POST /v1/support/tickets/{ticket_id}/messages", {"body": "Hello"}),
    ("transaction", "GET /v1/transactions/{transaction_id}", {}),
    ("transaction", "POST /v1/transactions/{transaction_id}/shared-receipt", {}),
    ("transaction", "GET /v1/transactions/{transaction_id}/repeatable-payment", {}),
    (
        "transaction",
        "POST /v1/support/tickets",
        {"subject": "Help", "body": "Hello", "transactionId": RESOURCE_ID},
    ),
    ("upload", "GET /v1/uploads/{upload_id}", {}),
    (
        "upload",
        "POST /v1/identity/documents",
        {"documentType": "passport", "uploadId": RESOURCE_ID},
    ),
    (
        "upload",
        "POST /v1/support/tickets",
        {"subject": "Help", "body": "Hello", "uploadId": RESOURCE_ID},
    ),
]


def send_request(customer, route, body, resource_id):
    fields = {name: resource_id if value is RESOURCE_ID else value for name, value in body.items()}
    headers = {"Idempotency-Key": str(uuid4())}
    return customer.request(
        *fill_route(route, resource_id), headers, json={"pin": customer.pin, **fields}
    )


def test_every_route_with_an_id_in_its_path_has_a_case(client):
    routes = {
        route
        for route in list_routes(client.app.routes)
        if re.search(r" /v1/.*{\w+_(id|key)}", route)
    }

    assert routes == {route for _, route, _ in CASES if "/{" in route}


@pytest.mark.parametrize(("kind", "route", "body"), CASES)
def test_resource_is_found_only_by_its_owner(create_customer, kind, route, body):
    owner, other_user = (create_customer(kyc_tier=1, NGN="5000", USD="500") for _ in range(2))
    add_passkey(owner)
    add_passkey(other_user)
    resource_id = RESOURCE_FACTORIES[kind](owner)

    other_response = send_request(other_user, route, body, resource_id)
    owner_response = send_request(owner, route, body, resource_id)

    assert get_error(other_response) == (404, "not_found")
    assert owner_response.is_success
