"""Each function puts one item in a queue of the admin console and returns its id."""

from datetime import timedelta

from sqlmodel import select

from canji.accounts.users.service import lock_user
from canji.money.suspense.models import SuspenseItem
from canji.products.remittances.models import RemittanceTransfer
from tests.support.loans import request_loan
from tests.support.naira import request_withdrawal
from tests.support.uploads import upload_file
from tests.support.users import freeze_user


def create_withdrawal(customer, amount="5000"):
    return request_withdrawal(customer, amount).raise_for_status().json()


def create_held_withdrawal(environment, customer):
    with environment.dependencies.begin_write() as uow:
        lock_user(uow, customer.id).pin_reset_at = uow.now
    return create_withdrawal(customer)["id"]


def create_unsent_withdrawal(environment, customer):
    transaction_id = create_withdrawal(customer)["id"]
    freeze_user(environment, customer.id)
    environment.advance_clock(timedelta(hours=1))
    return transaction_id


def create_loan_application(_environment, customer):
    return request_loan(customer).json()["id"]


def create_ticket(_environment, customer, **fields):
    body = {"subject": "Missing money", "body": "Where is it?", **fields}
    return customer.post("/v1/support/tickets", body).raise_for_status().json()["id"]


def create_document(_environment, customer):
    body = {"documentType": "passport", "uploadId": upload_file(customer).json()["id"]}
    return customer.post("/v1/identity/documents", body).raise_for_status().json()["id"]


def create_unmatched_remittance(environment, customer, **fields):
    body = {"reference": "for Ada", "amount": "100", **fields}
    capture_id = customer.client.post("/dev/paypal/payments", json=body).json()["captureId"]
    query = select(RemittanceTransfer.id).where(RemittanceTransfer.paypal_ref == capture_id)
    with environment.dependencies.begin_read() as uow:
        return uow.session.exec(query).one()


def create_held_remittance(environment, customer):
    return create_unmatched_remittance(
        environment, customer, userId=str(customer.id), amount="1500"
    )


def create_suspense_debt(environment, customer):
    """The bank pays a ₦5,000 withdrawal that it had reported as failed."""
    reference = create_withdrawal(customer)["reference"]
    environment.run_due_jobs()
    for outcome in ("reverse", "complete"):
        customer.client.post(f"/dev/payouts/{reference}/{outcome}").raise_for_status()
    return get_suspense_item_id(environment)


def get_suspense_item_id(environment):
    with environment.dependencies.begin_read() as uow:
        return uow.session.exec(select(SuspenseItem.id)).one()
