from contextlib import closing
from hashlib import sha256

import pypdfium2

from tests.support.automation import place_order
from tests.support.documents import (
    decode_qr_codes,
    read_content,
    read_pdf_pages,
    read_verification_page,
    request_pdf,
)
from tests.support.naira import request_withdrawal
from tests.support.responses import get_error
from tests.support.trades import execute_swap
from tests.support.transactions import record_pending_withdrawal
from tests.support.users import set_legal_name


def test_statement_names_its_holder_operator_and_totals(environment, create_customer):
    customer = create_customer(NGN="5000", USDT="500")
    set_legal_name(environment, customer, "Ɗanjuma Ṣọlá")
    reference = execute_swap(customer, "500", "USDT").json()["reference"]

    [page] = read_pdf_pages(request_pdf(customer, "2027-01-01", "2027-01-31", asset_code="NGN"))

    account = customer.get("/v1/virtual-account").json()
    assert "1 January to 8 January 2027" in page
    assert f"Ɗanjuma Ṣọlá {account['bankName']} · {account['accountNumber']}" in page
    assert (
        "Opening balance ₦0.00 Money in ₦772,250.00 Money out ₦0.00 Closing balance ₦772,250.00"
        in page
    )
    assert f"Sold 500 USDT At ₦1,550.00 · fee ₦7,750.00 · {reference} 767,250.00 772,250.00" in page
    assert "Sample Operator Ltd · 1 Sample Street, Lagos · Sample licence" in page


def test_statement_of_one_day_names_that_day_once(create_customer):
    [page] = read_pdf_pages(request_pdf(create_customer(NGN="5000"), "2027-01-08", "2027-01-08"))

    assert "Account statement 8 January 2027" in page


def test_qr_code_opens_the_figures_as_they_were_issued(client, create_customer):
    customer = create_customer(NGN="5000")
    response = request_pdf(customer)
    request_withdrawal(customer, "1000")

    with closing(pypdfium2.PdfDocument(read_content(response))) as document:
        urls = decode_qr_codes(document[0].render(scale=2).to_pil())
    page = read_verification_page(client, response)

    assert urls == [response.json()["verificationUrl"]]
    assert "Holder Name not verified" in page
    assert "Closing balance ₦5,000.00" in page
    assert sha256(read_content(response)).hexdigest() in page


def test_statement_states_pending_amounts_but_no_unpaid_ussd_code(create_customer):
    customer = create_customer(NGN="50000")
    request_withdrawal(customer, "1000")
    place_order(customer, fromAmount="20000")
    customer.post("/v1/ussd-requests", {"amount": "9000", "bankCode": "058"}).raise_for_status()

    [page] = read_pdf_pages(request_pdf(customer))

    assert "Closing balance ₦29,000.00 Pending out: ₦1,000.00" in page
    assert "Set aside for orders: ₦20,000.00" in page
    assert "Pending in" not in page


def test_narration_stays_text(create_customer):
    customer = create_customer(NGN="5000")
    withdrawal = request_withdrawal(customer, "1000", narration="<b>**{nb}** \u202e12").json()

    [page] = read_pdf_pages(request_pdf(customer))

    assert f"GTBank ··6789 · <b>**{{nb}}** 12 · {withdrawal['reference']}" in page


def test_long_statement_prints_each_row_once(environment, create_customer):
    customer = create_customer(NGN="50000")
    references = [record_pending_withdrawal(environment, customer).reference for _ in range(14)]

    first_page, second_page = read_pdf_pages(request_pdf(customer))

    assert [(first_page + second_page).count(reference) for reference in references] == [1] * 14
    assert first_page.endswith("Page 1 of 2")
    assert second_page.startswith("Naira, continued")


def test_period_cannot_start_in_the_future(create_customer):
    response = request_pdf(create_customer(), "2027-01-09", "2027-01-10")

    assert get_error(response) == (422, "validation_failed")


def test_unknown_token_has_no_page(client):
    assert client.get("/verify/AAAAAAAAAAAAAAAAAAAAAA").status_code == 404
