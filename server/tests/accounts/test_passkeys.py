import pytest

from tests.support.accounts import lock_pin
from tests.support.authenticator import (
    USER_PRESENT_FLAG,
    SoftwareAuthenticator,
    add_passkey,
    list_passkeys,
    request_creation_options,
    submit_attestation,
)
from tests.support.responses import get_error
from tests.support.trades import create_confirm_path

PASSKEY_INVALID = (403, "passkey_invalid")


@pytest.fixture
def customer(create_customer):
    return create_customer(BTC="0.02")


def remove_passkey(customer, passkey, pin):
    return customer.request("DELETE", f"/v1/passkeys/{passkey['id']}", json={"pin": pin})


def sign_quote(customer, authenticator, confirm_path):
    options = customer.post(confirm_path.replace("/confirm", "/passkey-options")).json()
    return {"pin": None, "passkeyAssertion": authenticator.create_assertion(options)}


def test_creation_options_require_pin(customer):
    response = customer.post("/v1/passkeys/options", {"pin": "9999"})

    assert get_error(response) == (403, "pin_incorrect")


def test_registration_rejects_challenge_of_another_user(customer, create_customer):
    options = request_creation_options(create_customer())

    response = submit_attestation(customer, SoftwareAuthenticator().create_attestation(options))

    assert get_error(response) == PASSKEY_INVALID


def test_registration_requires_user_verification(customer):
    authenticator = SoftwareAuthenticator()
    authenticator.flags = USER_PRESENT_FLAG
    attestation = authenticator.create_attestation(request_creation_options(customer))

    assert get_error(submit_attestation(customer, attestation)) == PASSKEY_INVALID


@pytest.mark.parametrize("field", ["clientDataJSON", "attestationObject"])
@pytest.mark.parametrize("value", ["", "A", "AAAA"])
def test_registration_rejects_malformed_attestation(customer, field, value):
    attestation = SoftwareAuthenticator().create_attestation(request_creation_options(customer))
    attestation["response"][field] = value

    assert get_error(submit_attestation(customer, attestation)) == PASSKEY_INVALID


def test_registration_rejects_registered_credential_id(customer, create_customer):
    authenticator = add_passkey(create_customer())
    attestation = authenticator.create_attestation(request_creation_options(customer))

    assert get_error(submit_attestation(customer, attestation)) == PASSKEY_INVALID


@pytest.mark.parametrize(("pin", "expected_names"), [("2580", []), ("9999", ["Pixel 8"])])
def test_removal_requires_pin(customer, pin, expected_names):
    add_passkey(customer)

    remove_passkey(customer, list_passkeys(customer)[0], pin)

    assert [passkey["deviceName"] for passkey in list_passkeys(customer)] == expected_names


def test_passkey_of_another_user_is_not_found(customer, create_customer):
    add_passkey(customer)

    response = remove_passkey(create_customer(), list_passkeys(customer)[0], "2580")

    assert get_error(response) == (404, "not_found")


def test_passkey_confirms_quote(customer):
    path = create_confirm_path(customer)

    customer.post_payment(path, sign_quote(customer, add_passkey(customer), path))

    assert customer.get_available("BTC") == "0.01000000"


def test_assertion_is_bound_to_its_quote(customer):
    credential = sign_quote(customer, add_passkey(customer), create_confirm_path(customer))

    response = customer.post_payment(create_confirm_path(customer), credential)

    assert get_error(response) == PASSKEY_INVALID


def test_passkey_of_another_user_does_not_confirm_quote(customer, create_customer):
    path = create_confirm_path(customer)
    credential = sign_quote(customer, add_passkey(create_customer()), path)

    assert get_error(customer.post_payment(path, credential)) == PASSKEY_INVALID


def test_pin_lockout_blocks_passkey_confirmation(customer):
    path = create_confirm_path(customer)
    credential = sign_quote(customer, add_passkey(customer), path)
    lock_pin(customer)

    assert get_error(customer.post_payment(path, credential)) == (423, "pin_locked")


def test_apple_association_lists_configured_apps(client, environment):
    environment.dependencies.settings.apple_app_ids = ("TEAMID.ng.canji.wallet",)

    association = client.get("/.well-known/apple-app-site-association").json()

    assert association == {
        "applinks": {
            "details": [
                {
                    "appIDs": ["TEAMID.ng.canji.wallet"],
                    "components": [{"/": "/r/*"}, {"/": "/request/*"}],
                }
            ]
        },
        "webcredentials": {"apps": ["TEAMID.ng.canji.wallet"]},
    }


def test_asset_links_list_configured_certificates(client, environment):
    environment.dependencies.settings.android_certificate_fingerprints = ("AB:CD",)

    [statement] = client.get("/.well-known/assetlinks.json").json()

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "ng.canji.wallet",
        "sha256_cert_fingerprints": ["AB:CD"],
    }
