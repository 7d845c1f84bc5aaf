import pytest

from tests.support import queue_items
from tests.support.staff import Staff, create_signed_in_staff
from tests.support.uploads import PNG_CONTENT, upload_file

MARKUP = "<script>alert(1)</script>"
ESCAPED_MARKUP = "&lt;script&gt;alert(1)&lt;/script&gt;"


def assert_markup_is_text(response):
    assert ESCAPED_MARKUP in response.text
    assert MARKUP not in response.text


@pytest.mark.parametrize("field", ["subject", "body"])
def test_markup_in_ticket_is_text(environment, staff, customer, field):
    queue_items.create_ticket(environment, customer, **{field: MARKUP})

    assert_markup_is_text(staff.get("/tickets"))


def test_markup_in_sender_name_is_text(environment, staff, customer):
    transfer_id = queue_items.create_unmatched_remittance(environment, customer, senderName=MARKUP)
    queue_page = staff.get("/remittances")

    redirect = staff.post_decision(
        "/remittances", "match_remittance", transfer_id, customer_id=customer.id
    )

    assert_markup_is_text(queue_page)
    assert_markup_is_text(staff.browser.get(redirect.headers["location"]))
    assert_markup_is_text(staff.get(f"/customers/{customer.id}"))
    assert_markup_is_text(staff.get("/audit-log"))


def test_markup_in_transfer_note_is_text(staff, customer, create_customer):
    body = {"recipientPhone": create_customer().phone, "assetCode": "NGN", "amount": "500"}
    transaction = customer.post_payment("/v1/transfers", body | {"note": MARKUP}).json()

    assert_markup_is_text(staff.get(f"/customers/{customer.id}", selected=transaction["id"]))


def test_markup_in_legal_name_is_text(client, staff):
    user_id = client.post("/dev/users", json={"kycTier": 1, "legalName": MARKUP}).json()["userId"]

    assert_markup_is_text(staff.get("/customers"))
    assert_markup_is_text(staff.get(f"/customers/{user_id}"))


def test_markup_typed_by_staff_is_text(environment, staff, customer):
    loan_id = queue_items.create_loan_application(environment, customer)

    assert_markup_is_text(staff.get("/customers", search=MARKUP))
    assert_markup_is_text(staff.post_decision("/loans", "reject_loan", loan_id, note=MARKUP))


@pytest.mark.parametrize("path", ["/", "/sign-in", "/missing"])
def test_page_has_strict_content_security_policy(staff, path):
    headers = staff.get(path).headers

    assert headers["content-security-policy"] == (
        "default-src 'none'; script-src 'self'; style-src 'self'; font-src 'self'; img-src 'self'; "
        "form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
    )


@pytest.mark.parametrize("path", ["/", "/sign-in", "/missing"])
def test_page_is_not_cached(staff, path):
    headers = staff.get(path).headers

    assert headers["cache-control"] == "no-store"


def test_csrf_token_of_another_session_is_refused(client, environment, staff, customer):
    loan_id = queue_items.create_loan_application(environment, customer)
    other_token = create_signed_in_staff(client).get_csrf_token()

    response = staff.post_decision("/loans", "approve_loan", loan_id, csrf_token=other_token)

    assert response.status_code == 403
    assert customer.get_available("NGN") == "20000.00"


def test_upload_is_served_only_to_signed_in_staff(client, staff, customer):
    path = f"/uploads/{upload_file(customer).json()['id']}"

    response = staff.get(path)

    assert response.content == PNG_CONTENT
    assert response.headers["content-security-policy"] == "default-src 'none'; sandbox"
    assert Staff(client).get(path).status_code == 303
