import pytest

from tests.support.accounts import (
    build_sign_in_attempt,
    complete_sign_up,
    create_second_session,
    get_authorization_version,
    get_session_id,
    load_customer,
    request_passkey_sign_in,
    request_pin_reset,
    submit_code,
)
from tests.support.authenticator import add_passkey, list_passkeys
from tests.support.responses import get_error
from tests.support.trades import request_quote


@pytest.fixture
def owner(create_customer):
    return create_customer(BTC="0.01")


@pytest.fixture
def lost_phone(owner):
    return create_second_session(owner)


def list_passkey_ids(customer):
    return [passkey["id"] for passkey in list_passkeys(customer)]


def remove_lost_passkeys(customer, passkey_ids=None, pin="2580"):
    body = {"passkeyIds": passkey_ids or list_passkey_ids(customer), "pin": pin}
    return customer.post("/v1/passkeys/lost", body)


def confirm_trade(customer, authenticator):
    path = f"/v1/quotes/{request_quote(customer, fromAmount='0.01').json()['id']}"
    assertion = authenticator.create_assertion(customer.post(f"{path}/passkey-options").json())
    return customer.post(f"{path}/confirm", {"passkeyAssertion": assertion})


def start_pin_reset(customer, authenticator):
    options = customer.post("/v1/pin-reset/passkey-options").json()
    return customer.post("/v1/pin-reset/passkey", authenticator.create_assertion(options))


def test_passkey_names_the_device_that_created_it(owner, lost_phone):
    add_passkey(owner)
    add_passkey(lost_phone)

    assert [(item["sessionIds"], item["isOnOtherDevice"]) for item in list_passkeys(owner)] == [
        ([get_session_id(lost_phone)], True),
        ([get_session_id(owner)], False),
    ]


@pytest.mark.parametrize("use_passkey", [confirm_trade, start_pin_reset])
def test_synced_passkey_names_the_device_that_used_it(owner, lost_phone, use_passkey):
    use_passkey(lost_phone, add_passkey(owner)).raise_for_status()

    assert get_session_id(lost_phone) in list_passkeys(owner)[0]["sessionIds"]


def test_synced_passkey_names_the_device_that_it_signed_in(client, owner):
    lost_phone = load_customer(client, request_passkey_sign_in(client, add_passkey(owner)))

    assert get_session_id(lost_phone) in list_passkeys(owner)[0]["sessionIds"]


def test_device_keeps_its_passkey_after_signing_in_again_by_email(client, owner):
    response = request_passkey_sign_in(client, add_passkey(owner), "Pixel 8")
    load_customer(client, response).request("DELETE", "/v1/sessions/current")

    response = client.post("/v1/sign-in/email", json=build_sign_in_attempt(client, owner.email))

    assert get_session_id(load_customer(client, response)) in list_passkeys(owner)[0]["sessionIds"]


def test_removed_passkey_cannot_sign_in_to_a_frozen_account(client, owner, lost_phone):
    authenticator = add_passkey(lost_phone)
    owner.post("/v1/me/freeze")

    remove_lost_passkeys(owner).raise_for_status()

    error = request_passkey_sign_in(client, authenticator).json()
    assert (error["code"], error["details"]) == ("passkey_invalid", {"reason": "not_registered"})


def test_removal_ends_only_other_sessions_that_hold_the_passkey(client, owner):
    thief = load_customer(client, request_passkey_sign_in(client, add_passkey(owner)))
    tablet = create_second_session(owner)

    remove_lost_passkeys(owner)

    assert [device.get("/v1/me").status_code for device in (thief, owner, tablet)] == [
        401,
        200,
        200,
    ]


def test_removal_requires_the_pin(owner):
    add_passkey(owner)

    assert get_error(remove_lost_passkeys(owner, pin="9999")) == (403, "pin_incorrect")


def test_passkey_of_another_user_is_not_found(owner, create_customer):
    add_passkey(owner)

    response = remove_lost_passkeys(create_customer(), list_passkey_ids(owner))

    assert get_error(response) == (404, "not_found")


@pytest.fixture
def unverified_owner(client):
    """A customer with one passkey and an unverified e-mail."""
    customer = complete_sign_up(client)
    add_passkey(customer)
    return customer


def verify_email(customer):
    submit_code(customer, "/v1/email/verification", customer.post("/v1/email/code"), customer.email)


def test_last_sign_in_method_cannot_be_removed(unverified_owner):
    path = f"/v1/passkeys/{list_passkey_ids(unverified_owner)[0]}"

    responses = [
        remove_lost_passkeys(unverified_owner),
        unverified_owner.request("DELETE", path, json={"pin": "2580"}),
    ]

    assert [get_error(response) for response in responses] == [(409, "last_sign_in_method")] * 2


@pytest.mark.parametrize("add_sign_in_method", [add_passkey, verify_email])
def test_another_sign_in_method_permits_the_removal(unverified_owner, add_sign_in_method):
    passkey_ids = list_passkey_ids(unverified_owner)

    add_sign_in_method(unverified_owner)

    assert remove_lost_passkeys(unverified_owner, passkey_ids).status_code == 204


def test_frozen_account_can_verify_its_email_and_then_remove(unverified_owner):
    unverified_owner.post("/v1/me/freeze")

    verify_email(unverified_owner)

    assert remove_lost_passkeys(unverified_owner).status_code == 204


def test_replaced_passkey_does_not_stop_this_device_creating_one(owner):
    add_passkey(owner)
    body = {"pin": "2580", "replacedPasskeyIds": list_passkey_ids(owner)}

    assert owner.post("/v1/passkeys/options", body).json()["excludeCredentials"] == []


@pytest.mark.parametrize("target", ["others", "{session_id}"])
@pytest.mark.parametrize(("is_lost", "expected_version"), [(False, 0), (True, 1)])
def test_only_a_lost_device_revokes_standing_authorizations(
    environment, owner, target, is_lost, expected_version
):
    target = target.format(session_id=get_session_id(create_second_session(owner)))

    owner.request("DELETE", f"/v1/sessions/{target}", params={"isLost": is_lost})

    assert get_authorization_version(environment, owner) == expected_version


@pytest.mark.parametrize(
    "secure_account",
    [
        remove_lost_passkeys,
        request_pin_reset,
        lambda owner: owner.post("/v1/me/freeze"),
        lambda owner: owner.request("PUT", "/v1/pin", json={"pin": "2580", "newPin": "7391"}),
    ],
)
def test_securing_the_account_revokes_standing_authorizations(environment, owner, secure_account):
    add_passkey(owner)

    secure_account(owner).raise_for_status()

    assert get_authorization_version(environment, owner) == 1
