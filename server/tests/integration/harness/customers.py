"""What a customer does through the production API."""

import json
from itertools import count

from pydantic import SecretStr

from canji.web.webhook_signature import SIGNATURE_HEADER, compute_webhook_signature
from tests.integration.harness.processes import wait_until
from tests.integration.harness.settings import RAIL_WEBHOOK_SECRET
from tests.support.accounts import build_attempt, create_registration

subscriber_numbers = count(2_000_000)


def sign_up_customer(deployment, api_index=0):
    number = next(subscriber_numbers)
    customer = create_registration(
        deployment.clients[api_index], f"customer{number}@example.com", f"+234803{number}"
    )
    delivery = customer.request("PUT", "/v1/sign-up/phone-code").json()
    attempt = build_attempt(deployment.gateway_client, delivery, customer.phone)
    customer.post("/v1/sign-up/phone-verification", attempt).raise_for_status()
    customer.post("/v1/pin", {"newPin": customer.pin}).raise_for_status()
    return customer


def fund_naira(deployment, customer, amount):
    """Make the fake bank receive a transfer, and deliver its webhook."""
    deliver_deposit_webhook(customer.client, create_bank_deposit(deployment, customer, amount))


def create_bank_deposit(deployment, customer, amount):
    """Return the deposit's id."""
    transfer = {"userId": str(customer.id), "amount": amount, "senderName": "Chidi Okafor"}
    return deployment.gateway_client.post("/dev/bank-deposits", json=transfer).json()


def deliver_deposit_webhook(client, deposit_id):
    body = json.dumps({"depositId": deposit_id}).encode()
    headers = {
        "Content-Type": "application/json",
        SIGNATURE_HEADER: compute_webhook_signature(SecretStr(RAIL_WEBHOOK_SECRET), body),
    }
    return client.post("/webhooks/deposits", content=body, headers=headers).raise_for_status()


def request_withdrawal(customer, amount):
    """Save a bank account, withdraw to it and return the transaction."""
    bank_account = {"bankCode": "058", "accountNumber": "0123456789"}
    saved_account = customer.post("/v1/bank-accounts", bank_account).raise_for_status().json()
    body = {"bankAccountId": saved_account["id"], "amount": amount}
    return customer.post_payment("/v1/withdrawals", body).raise_for_status().json()


def wait_for_completion(customer, transaction):
    wait_until(
        lambda: customer.get_transaction(transaction["id"])["status"] == "completed",
        f"reference={transaction['reference']} to complete",
    )
