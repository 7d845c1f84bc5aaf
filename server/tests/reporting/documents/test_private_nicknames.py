from tests.support.documents import (
    read_pdf_pages,
    read_verification_page,
    request_pdf,
    request_statement,
    share_receipt,
)
from tests.support.naira import request_withdrawal


def test_no_document_shows_a_nickname(client, create_customer):
    customer = create_customer(NGN="5000")
    withdrawal = request_withdrawal(customer, "1000").json()
    body = {"counterpartyId": withdrawal["counterpartyId"], "nickname": "Stingy landlord"}
    customer.request("PUT", "/v1/nicknames", json=body).raise_for_status()

    texts = [
        read_verification_page(client, share_receipt(customer, withdrawal["id"])),
        read_pdf_pages(request_pdf(customer))[0],
        request_statement(customer).json()["csv"],
    ]

    assert [(withdrawal["reference"] in text, "Stingy" in text) for text in texts] == [
        (True, False)
    ] * 3
