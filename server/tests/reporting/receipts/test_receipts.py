import io
from functools import partial
from uuid import UUID

import pytest
from PIL import Image
from sqlmodel import select

from canji.accounts.users.ownership import lock_row
from canji.money.transactions.models import Transaction, TransactionStep
from canji.money.transactions.service import complete_transaction, record_step, reverse_debit
from canji.reporting.receipts.models import SharedReceipt
from canji.reporting.receipts.service import publish_receipt
from tests.support.bills import ELECTRICITY, pay_bill
from tests.support.documents import (
    decode_qr_codes,
    open_verification_page,
    read_content,
    read_verification_page,
    share_receipt,
)
from tests.support.naira import request_withdrawal
from tests.support.remittances import PayPalDriver, get_handle
from tests.support.responses import get_error
from tests.support.trades import execute_swap
from tests.support.transactions import record_pending_withdrawal
from tests.support.users import set_legal_name


def publish_page(environment, customer, transaction_id):
    """Like share_receipt, without the time that drawing takes."""
    with environment.dependencies.begin_write() as uow:
        return publish_receipt(uow, user_id=customer.id, transaction_id=UUID(str(transaction_id)))


def get_status_label(reader, receipt):
    token = receipt.verification_url.split("/")[-1]
    return reader.get(f"/v1/shared-receipts/{token}").json()["status"]["label"]


def apply_changes(environment, transaction_id, *changes):
    with environment.dependencies.begin_write() as uow:
        transaction = lock_row(uow, Transaction, UUID(str(transaction_id)))
        for apply_change in changes:
            apply_change(uow, transaction)


def test_qr_code_opens_the_page_even_after_a_chat_app_compresses_it(
    client, environment, create_customer
):
    customer = create_customer(NGN="50000")
    set_legal_name(environment, customer, "Adaeze Okafor")
    withdrawal = record_pending_withdrawal(environment, customer, "45000", name="Ngozi Okafor")

    response = share_receipt(customer, withdrawal.id)
    jpeg = io.BytesIO()
    Image.open(io.BytesIO(read_content(response))).reduce(2).save(jpeg, "JPEG", quality=50)
    page = read_verification_page(client, response)

    assert decode_qr_codes(Image.open(jpeg)) == [response.json()["verificationUrl"]]
    assert "Pending ₦45,000.00" in page
    assert (
        "Date 8 January 2027, 10:00 am From Adaeze Okafor To Ngozi Okafor "
        f"Account Fidelity Bank ··6789 Reference {withdrawal.reference}"
    ) in page


@pytest.mark.parametrize(
    ("changes", "expected_label"),
    [
        ([partial(record_step, step=TransactionStep.HELD)], "Pending"),
        ([complete_transaction], "Paid"),
        ([complete_transaction, reverse_debit], "Reversed"),
        ([reverse_debit, partial(record_step, step=TransactionStep.PAID_AFTER_REVERSAL)], "Paid"),
    ],
)
def test_status_follows_the_payment(environment, create_customer, changes, expected_label):
    customer = create_customer(NGN="5000")
    withdrawal = record_pending_withdrawal(environment, customer)
    receipt = publish_page(environment, customer, withdrawal.id)

    apply_changes(environment, withdrawal.id, *changes)

    assert get_status_label(create_customer(), receipt) == expected_label


def test_partial_chargeback_shows_on_a_remittance(client, environment, create_customer):
    customer, paypal = create_customer(), PayPalDriver(client, environment)
    capture_id = paypal.send_payment(get_handle(customer))
    receipt = publish_page(environment, customer, customer.list_transactions()[0]["id"])

    paypal.send_event(capture_id, "REFUNDED", "30")

    assert (receipt.status.label, get_status_label(customer, receipt)) == (
        "Received",
        "Partly reversed",
    )


def test_page_is_created_by_the_first_share_only(environment, create_customer):
    customer = create_customer(NGN="5000")
    withdrawal = record_pending_withdrawal(environment, customer)

    for _ in range(2):
        publish_page(environment, customer, withdrawal.id)

    with environment.dependencies.begin_read() as uow:
        assert uow.session.exec(select(SharedReceipt.transaction_id)).all() == [withdrawal.id]


def test_page_omits_a_name_that_was_verified_after_sharing(client, environment, create_customer):
    customer = create_customer(NGN="5000")
    response = share_receipt(customer, record_pending_withdrawal(environment, customer).id)

    set_legal_name(environment, customer, "Adaeze Okafor")

    assert f"From +234 ··· {customer.phone[-4:]} To" in read_verification_page(client, response)


def test_page_keeps_a_narration_as_text(client, create_customer):
    customer = create_customer(NGN="5000")
    withdrawal = request_withdrawal(customer, "1000", narration="<b>Rent\u202e 12").json()

    page = open_verification_page(client, share_receipt(customer, withdrawal["id"]))

    assert "<bdi>&lt;b&gt;Rent 12</bdi>" in page.text


def test_page_is_neither_indexed_nor_cached(client, create_customer):
    customer = create_customer(NGN="5000")
    withdrawal = request_withdrawal(customer, "1000").json()

    page = open_verification_page(client, share_receipt(customer, withdrawal["id"]))

    assert (page.headers["X-Robots-Tag"], page.headers["Cache-Control"]) == ("noindex", "no-store")


def test_electricity_token_is_only_on_the_image_of_a_paid_bill(environment, create_customer):
    customer = create_customer(NGN="50000")
    bill = pay_bill(environment, customer, ELECTRICITY)

    receipt = publish_page(environment, customer, bill["id"])
    apply_changes(environment, bill["id"], reverse_debit)

    assert receipt.token_fields[0].value.replace(" ", "") == bill["details"]["tokens"][0]["value"]
    assert [field.label for field in receipt.content.fields] == [
        "From",
        "To",
        "Customer",
        "Account",
        "Reference",
    ]
    assert publish_page(environment, customer, bill["id"]).token_fields == []


def test_trade_cannot_pass_for_a_payment(environment, create_customer):
    customer = create_customer(NGN="100000")
    trade = execute_swap(customer, "100000", "NGN", "BTC").json()

    receipt = publish_page(environment, customer, trade["id"])

    assert receipt.status.label == "Exchanged"
    assert [(field.label, field.value) for field in receipt.content.fields[1:4]] == [
        ("Exchanged for", "0.00066256 BTC"),
        ("Rate", "1 BTC = ₦149,420,000.00"),
        ("Fee", "₦1,000.00"),
    ]


def test_only_the_exact_amount_has_more_than_eight_decimals(environment, create_customer):
    customer = create_customer(ETH="0.019919999999999999")
    trade = execute_swap(customer, "0.019919999999999999", "ETH", "NGN").json()

    content = publish_page(environment, customer, trade["id"]).content

    values = {field.label: field.value for field in content.fields}
    assert content.amount == "0.01991999 ETH"
    assert values["Exact amount"] == "0.019919999999999999 ETH"


def test_money_that_has_not_arrived_has_no_receipt(create_customer):
    customer = create_customer()
    funding = customer.post("/v1/ussd-requests", {"amount": "9000", "bankCode": "058"}).json()

    assert get_error(share_receipt(customer, funding["id"])) == (409, "state_conflict")
