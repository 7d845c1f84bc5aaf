import pytest

from tests.support.accounts import (
    create_second_session,
    get_authorization_version,
    request_email_change,
    request_passkey_sign_in,
    request_phone_change,
    request_pin_reset,
    verify_pin,
)
from tests.support.authenticator import add_passkey
from tests.support.naira import request_withdrawal
from tests.support.responses import get_error
from tests.support.staff import approve_latest_request, list_access_entries
from tests.support.trades import request_quote

THIEF_CONTACTS = {"email": "thief@example.com", "phone": "+2349021234567"}


@pytest.fixture
def stolen_customer(customer):
    """Its attributes are the owner's contacts, which a thief has replaced."""
    request_phone_change(customer, THIEF_CONTACTS["phone"]).raise_for_status()
    request_email_change(customer, THIEF_CONTACTS["email"]).raise_for_status()
    customer.post("/v1/me/freeze")
    return customer


def request_contact_change(staff, customer, kind, value, identity_check="video_call"):
    return staff.decide_contact(f"correct_{kind}", customer, identity_check, **{kind: value})


def get_recovery_page(staff, customer, **params):
    return staff.get(f"/customers/{customer.id}/recovery", **params).text


@pytest.mark.parametrize("kind", THIEF_CONTACTS)
def test_customer_is_found_by_a_former_contact(staff, stolen_customer, kind):
    titles = staff.list_row_titles("/customers", search=getattr(stolen_customer, kind))

    assert titles == ["thief@example.com"]


def test_page_says_that_the_customer_froze_the_account_and_when(staff, stolen_customer):
    page = get_recovery_page(staff, stolen_customer)

    assert "<dt>Frozen by</dt><dd>The customer</dd>" in page
    assert "<dt>Last frozen</dt><dd>8 Jan 2027, 10:00" in page


def test_page_names_the_staff_member_who_froze_the_account(staff, customer):
    staff.decide_customer("secure_account", customer, freeze="on")

    assert "<dt>Frozen by</dt><dd>Yetunde Balogun</dd>" in get_recovery_page(staff, customer)


def test_view_is_audited(environment, staff, customer):
    get_recovery_page(staff, customer, tab="contacts")

    entry = list_access_entries(environment)[-1]
    assert (entry.action, entry.user_id) == ("view_customer", customer.id)


@pytest.mark.parametrize(
    ("measure", "expected_statuses"),
    [("end_sessions", (401, 200)), ("remove_passkeys", (200, 403))],
)
def test_only_the_ticked_measure_applies(
    client, environment, staff, customer, measure, expected_statuses
):
    authenticator = add_passkey(customer)

    staff.decide_customer("secure_account", customer, **{measure: "on"})

    sign_in_response = request_passkey_sign_in(client, authenticator)
    assert (customer.get("/v1/me").status_code, sign_in_response.status_code) == expected_statuses
    assert get_authorization_version(environment, customer) == 1


def test_securing_needs_a_measure(staff, customer):
    assert "Tick at least one box." in staff.decide_customer("secure_account", customer).text


def test_required_pin_cannot_be_used_or_replaced_outside_the_reset_flow(staff, customer):
    authenticator = add_passkey(customer)
    path = f"/v1/quotes/{request_quote(customer, 'NGN', 'BTC', fromAmount='5000').json()['id']}"
    assertion = authenticator.create_assertion(customer.post(f"{path}/passkey-options").json())

    staff.decide_customer("secure_account", customer, require_new_pin="on")

    responses = [
        request_withdrawal(customer, "5000"),
        customer.post(f"{path}/confirm", {"passkeyAssertion": assertion}),
        customer.request("PUT", "/v1/pin", json={"pin": "2580", "newPin": "7391"}),
        customer.post("/v1/pin", {"newPin": "7391"}),
    ]
    assert [get_error(response)[1] for response in responses] == [
        *["pin_reset_required"] * 3,
        "state_conflict",
    ]


def test_owner_resets_the_pin_after_recovery(staff, customer):
    measures = dict.fromkeys(["freeze", "end_sessions", "remove_passkeys", "require_new_pin"], "on")
    staff.decide_customer("secure_account", customer, **measures)
    staff.decide_customer("unfreeze_customer", customer)
    owner = create_second_session(customer)

    request_pin_reset(owner, "7391")

    assert verify_pin(owner, "7391").status_code == 204


def test_required_pin_must_differ_from_the_old_one(staff, customer):
    staff.decide_customer("secure_account", customer, require_new_pin="on")

    assert get_error(request_pin_reset(customer, "2580")) == (422, "pin_unchanged")


@pytest.mark.parametrize("kind", THIEF_CONTACTS)
def test_contact_of_a_frozen_account_is_restored_on_approval(client, staff, stolen_customer, kind):
    former_value = getattr(stolen_customer, kind)
    request_contact_change(staff, stolen_customer, kind, former_value)
    assert stolen_customer.get("/v1/me").json()[kind] == THIEF_CONTACTS[kind]

    approve_latest_request(client)

    assert stolen_customer.get("/v1/me").json()[kind] == former_value


def test_account_stays_frozen_until_its_contact_change_is_approved(client, staff, stolen_customer):
    request_contact_change(staff, stolen_customer, "email", stolen_customer.email)
    assert staff.decide_customer("unfreeze_customer", stolen_customer).status_code == 409

    approve_latest_request(client)

    assert staff.decide_customer("unfreeze_customer", stolen_customer).status_code == 303


def test_replaced_phone_holds_the_next_withdrawal(client, environment, staff, customer):
    request_contact_change(staff, customer, "phone", "0902 123 4567")
    approve_latest_request(client)

    assert request_withdrawal(customer, "5000").json()["latestStep"] == "held"
    assert get_authorization_version(environment, customer) == 1


@pytest.mark.parametrize(
    ("phone", "identity_check", "expected_message"),
    [
        ("0902 123 4567", "", "Choose how they proved who they are."),
        ("0700 123 4567", "video_call", "Enter a whole mobile number."),
    ],
)
def test_invalid_contact_change_names_its_cause(
    staff, customer, phone, identity_check, expected_message
):
    response = request_contact_change(staff, customer, "phone", phone, identity_check)

    assert expected_message in response.text
