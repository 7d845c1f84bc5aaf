"""Each factory gives its customer one resource and returns the id."""

from uuid import uuid4

from tests.support import queue_items
from tests.support.automation import (
    create_cash_out_rule,
    create_schedule,
    place_order,
    request_alert,
)
from tests.support.coins import BITCOIN_ADDRESS, select_coin
from tests.support.customer import Customer
from tests.support.documents import share_receipt
from tests.support.investments import request_investment
from tests.support.loans import create_disbursed_loan, request_loan
from tests.support.naira import request_withdrawal, save_bank_account
from tests.support.payment_requests import answer_request, request_payment
from tests.support.trades import request_quote
from tests.support.uploads import upload_file


def get_first_id(customer, path):
    return customer.get(path).json()["items"][0]["id"]


def create_address(owner):
    body = {"label": "Ledger", "address": BITCOIN_ADDRESS, **select_coin("BTC")}
    return owner.post("/v1/address-book", body).json()["id"]


def create_payment(owner):
    idempotency_key = uuid4()
    request_withdrawal(owner, "1000", idempotency_key=idempotency_key)
    return idempotency_key


def create_received_request(owner):
    requester = Customer(owner.client, owner.client.post("/dev/users", json={}).json())
    return request_payment(requester, owner).json()["id"]


def create_block(owner):
    answer_request(owner, create_received_request(owner), "block")
    return get_first_id(owner, "/v1/blocked-requesters")


def create_shared_receipt(owner):
    response = share_receipt(owner, request_withdrawal(owner, "1000").json()["id"])
    return response.json()["verificationUrl"].split("/")[-1]


RESOURCE_FACTORIES = {
    "address": create_address,
    "alert": lambda owner: request_alert(owner).json()["id"],
    "bank_account": lambda owner: save_bank_account(owner).json()["id"],
    "block": create_block,
    "cash_out_rule": lambda owner: create_cash_out_rule(owner)["id"],
    "investment": lambda owner: request_investment(owner).json()["id"],
    "loan": create_disbursed_loan,
    "loan_application": lambda owner: request_loan(owner).json()["id"],
    "notification": lambda owner: get_first_id(owner, "/v1/notifications"),
    "order": lambda owner: place_order(owner, fromAmount="1000")["id"],
    "passkey": lambda owner: get_first_id(owner, "/v1/passkeys"),
    "payment": create_payment,
    "quote": lambda owner: request_quote(owner, "USD", fromAmount="10").json()["id"],
    "received_request": create_received_request,
    "remittance": lambda owner: get_first_id(owner, "/v1/remittances"),
    "request_link": lambda owner: request_payment(owner).json()["id"],
    "schedule": lambda owner: create_schedule(owner)["id"],
    "session": lambda owner: get_first_id(owner, "/v1/sessions"),
    "shared_receipt": create_shared_receipt,
    "ticket": lambda owner: queue_items.create_ticket(None, owner),
    "transaction": lambda owner: get_first_id(owner, "/v1/transactions"),
    "upload": lambda owner: upload_file(owner).json()["id"],
}
