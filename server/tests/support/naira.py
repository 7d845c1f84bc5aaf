from datetime import timedelta
from decimal import Decimal

from canji.products.withdrawals.jobs import dispatch_withdrawals
from tests.support.webhooks import post_rail_webhook


def save_bank_account(customer, account_number="0123456789", bank_code="058", **fields):
    body = {"bankCode": bank_code, "accountNumber": account_number, **fields}
    return customer.post("/v1/bank-accounts", body)


def request_withdrawal(customer, amount="30000", *, idempotency_key=None, **fields):
    body = {"bankAccountId": save_bank_account(customer).json()["id"], "amount": amount, **fields}
    return customer.post_payment("/v1/withdrawals", body, idempotency_key=idempotency_key)


def get_naira_balance(customer):
    """Return the available and locked amounts."""
    balance = customer.get_balance("NGN")
    return balance["available"], balance["locked"]


def list_steps(customer, transaction):
    return [event["step"] for event in customer.get_transaction(transaction["id"])["timeline"]]


def list_payout_references(environment):
    return [payout.reference for payout in environment.bank_rail.payouts.list_values()]


def run_payout_job(environment, *, after_seconds=0):
    environment.clock.advance_time(timedelta(seconds=after_seconds))
    dispatch_withdrawals(environment.dependencies)


def post_payout_webhook(client, withdrawal):
    return post_rail_webhook(client, "/webhooks/payouts", {"reference": withdrawal["reference"]})


def receive_bank_transfer(customer, amount="4500", **fields):
    """Credit a settled transfer from Musa Bello and return its transaction."""
    body = {"userId": str(customer.id), "amount": amount, "senderName": "Musa Bello", **fields}
    customer.client.post("/dev/bank-transfers", json=body | {"isSettled": True}).raise_for_status()
    return customer.list_transactions()[0]


def receive_deposit(environment, customer, amount="5000", **options):
    return environment.bank_rail.receive_deposit(customer.id, Decimal(amount), **options)


def request_ussd_code(customer, amount="5000", bank_code="058"):
    return customer.post("/v1/ussd-requests", {"bankCode": bank_code, "amount": amount})
