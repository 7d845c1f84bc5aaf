"""Money operations whose client, like the app, repeats a request until the API replies."""

from contextlib import suppress
from dataclasses import dataclass
from functools import partial
from uuid import uuid4

import httpx

from tests.integration.harness.customers import (
    create_bank_deposit,
    deliver_deposit_webhook,
    fund_naira,
    sign_up_customer,
)
from tests.integration.harness.processes import wait_until
from tests.support.bills import AIRTIME
from tests.support.customer import Customer
from tests.support.investments import get_plan
from tests.support.naira import save_bank_account
from tests.support.responses import get_error
from tests.support.trades import request_quote

OPENING_BALANCE_NGN = "500000.00"
# These are one customer's operations by transaction type. An amount identifies its operation, and
# only 10 are outgoing payments, because the 11th within an hour would be held for review.
AMOUNTS_BY_TYPE = {
    "withdraw": ["1001.00", "1002.00", "1003.00", "1004.00", "1005.00", "1006.00"],
    "bill": ["501.00", "502.00"],
    "send": ["701.00", "702.00"],
    "swap": ["2001.00", "2002.00", "2003.00", "2004.00", "2005.00"],
    "fund": ["3001.00", "3002.00", "3003.00"],
    "invest": ["20001.00", "20002.00"],
}


@dataclass(frozen=True)
class Operation:
    customer: Customer
    type: str
    amount: str
    bank_account_id: str
    recipient: Customer


def create_funded_customer(deployment):
    customer = sign_up_customer(deployment)
    fund_naira(deployment, customer, OPENING_BALANCE_NGN)
    return customer


def create_operations(customer, recipient):
    bank_account_id = save_bank_account(customer).raise_for_status().json()["id"]
    return [
        Operation(customer, transaction_type, amount, bank_account_id, recipient)
        for transaction_type, amounts in AMOUNTS_BY_TYPE.items()
        for amount in amounts
    ]


def execute_operation(deployment, operation):
    """Return once the API has acknowledged operation. Raises HTTPStatusError for an error."""
    customer, amount = operation.customer, operation.amount
    if operation.type == "fund":
        deposit_id = create_bank_deposit(deployment, customer, amount)
        _retry_request(partial(deliver_deposit_webhook, customer.client, deposit_id))
        return

    response = _submit_payment(operation)
    # A quote can expire while the API restarts.
    while get_error(response) == (409, "quote_expired"):
        response = _submit_payment(operation)
    response.raise_for_status()


def _submit_payment(operation):
    path, body = _retry_request(partial(_prepare_payment, operation))
    return _retry_request(
        partial(operation.customer.post_payment, path, body, idempotency_key=uuid4())
    )


def _prepare_payment(operation):
    """Return the path and body of the money POST."""
    customer, amount = operation.customer, operation.amount
    match operation.type:
        case "withdraw":
            return "/v1/withdrawals", {"bankAccountId": operation.bank_account_id, "amount": amount}
        case "bill":
            return "/v1/bill-payments", {**AIRTIME, "amountNgn": amount}
        case "send":
            phone = operation.recipient.phone
            return "/v1/transfers", {"recipientPhone": phone, "assetCode": "NGN", "amount": amount}
        case "swap":
            quote = wait_until(partial(_request_dollar_quote, customer, amount), "current prices")
            return f"/v1/quotes/{quote['id']}/confirm", {}
        case "invest":
            plan_id = get_plan(customer, "Starter")["id"]
            return "/v1/investments", {"planId": plan_id, "principal": amount, "currency": "NGN"}


def _request_dollar_quote(customer, amount):
    """Return None while prices are stale, which they become if the worker keeps being killed."""
    response = request_quote(customer, "NGN", "USD", fromAmount=amount)
    if get_error(response) == (503, "prices_stale"):
        return None
    assert response.is_success, response.text
    return response.json()


def _retry_request(send_request):
    """Return the result of the first call of send_request that does not lose its connection."""

    def attempt_request():
        with suppress(httpx.TransportError):
            return send_request()

    return wait_until(attempt_request, "a reply from the API")
