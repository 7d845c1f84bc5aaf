import pytest

from canji.accounts.contact_changes.service import detach_unverified_email
from canji.accounts.users.models import User
from canji.accounts.users.service import lock_user
from canji.core.errors import ApiError
from tests.support.accounts import (
    EMAIL,
    build_sign_in_attempt,
    complete_sign_up,
    list_messages,
    request_email_change,
    submit_code,
)
from tests.support.environment import START_TIME
from tests.support.responses import get_error

NEW_EMAIL = "obi@example.com"


def start_change(customer, email=NEW_EMAIL, pin="2580"):
    return customer.post("/v1/email/change", {"email": email, "pin": pin})


def get_email_fields(environment, customer):
    with environment.dependencies.begin_read() as uow:
        user = uow.session.get_one(User, customer.id)
        return user.email, user.email_verified, user.email_changed_at


def detach_email(environment, customer):
    with environment.dependencies.begin_write() as uow:
        detach_unverified_email(uow, lock_user(uow, customer.id))


def test_verification_does_not_count_as_change(client, environment):
    customer = complete_sign_up(client)

    submit_code(customer, "/v1/email/verification", customer.post("/v1/email/code"), EMAIL)

    assert get_email_fields(environment, customer) == ("ada@example.com", True, None)


def test_change_requires_pin(client, create_customer):
    assert get_error(start_change(create_customer(), pin="9999")) == (403, "pin_incorrect")
    assert list_messages(client, NEW_EMAIL) == []


def test_change_has_no_effect_before_code(client, environment):
    customer = complete_sign_up(client)

    start_change(customer).raise_for_status()

    assert get_email_fields(environment, customer) == ("ada@example.com", False, None)


def test_change_stores_verified_address_and_time(client, environment):
    customer = complete_sign_up(client)

    request_email_change(customer, " Obi@Example.com")

    assert get_email_fields(environment, customer) == ("obi@example.com", True, START_TIME)


def test_change_rejects_address_of_another_customer(create_customer):
    response = request_email_change(create_customer(), create_customer().email)

    assert get_error(response) == (409, "email_taken")


def test_change_revokes_codes_sent_to_previous_address(client, create_customer):
    customer = create_customer()
    attempt = build_sign_in_attempt(client, customer.email)

    request_email_change(customer, NEW_EMAIL)

    assert get_error(client.post("/v1/sign-in/email", json=attempt)) == (403, "code_expired")


def test_detached_address_is_available_to_its_owner(client, environment):
    detach_email(environment, complete_sign_up(client))

    assert complete_sign_up(client, phone="+2348021234567").email == "ada@example.com"


def test_user_without_address_cannot_request_email_code(client, environment):
    customer = complete_sign_up(client)
    detach_email(environment, customer)

    assert get_error(customer.post("/v1/pin-reset/email-code")) == (409, "state_conflict")


def test_verified_address_cannot_be_detached(create_customer, environment):
    with pytest.raises(ApiError, match="has no unverified email"):
        detach_email(environment, create_customer())
