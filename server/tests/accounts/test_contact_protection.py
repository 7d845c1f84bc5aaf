"""What limits the damage that someone with the customer's phone can do to the contacts."""

from datetime import timedelta

import pytest

from canji.accounts.outbox.jobs import send_outbox_messages
from dev.fakes.rail import RailMode, RailName
from tests.support.accounts import (
    list_messages,
    request_email_change,
    request_phone_change,
    request_pin_reset,
)
from tests.support.responses import get_error

NEW_CONTACTS = {"email": "obi@example.com", "phone": "+2349021234567"}
CHANGE_BY_KIND = {"email": request_email_change, "phone": request_phone_change}


def deliver_messages(environment, client, destination, **elapsed_time):
    environment.clock.advance_time(timedelta(**elapsed_time))
    send_outbox_messages(environment.dependencies)
    return [message["text"] for message in list_messages(client, destination)]


@pytest.mark.parametrize("kind", NEW_CONTACTS)
@pytest.mark.parametrize(
    ("seconds", "expected"), [(86_399, (403, "contact_change_locked")), (86_400, (200, None))]
)
def test_contacts_are_locked_for_a_day_after_a_pin_reset(
    customer, environment, kind, seconds, expected
):
    request_pin_reset(customer, "7391")
    environment.clock.advance_time(timedelta(seconds=seconds))

    response = customer.post(f"/v1/{kind}/change", {**NEW_CONTACTS, "pin": "7391"})

    assert get_error(response) == expected


@pytest.mark.parametrize("kind", NEW_CONTACTS)
def test_old_contact_is_told_once_and_not_given_the_new_one(client, customer, environment, kind):
    CHANGE_BY_KIND[kind](customer, NEW_CONTACTS[kind]).raise_for_status()
    send_outbox_messages(environment.dependencies)

    [notice] = deliver_messages(environment, client, getattr(customer, kind), hours=2)

    assert "was just removed from a Canji account" in notice
    assert NEW_CONTACTS[kind] not in notice


@pytest.mark.parametrize(("outage_days", "expected_count"), [(2, 1), (3, 0)])
def test_notice_is_retried_for_three_days(
    client, customer, environment, outage_days, expected_count
):
    request_email_change(customer, NEW_CONTACTS["email"])
    environment.rails[RailName.EMAIL].set_mode(RailMode.FAIL)
    assert deliver_messages(environment, client, customer.email, days=outage_days) == []

    environment.rails[RailName.EMAIL].set_mode(RailMode.SUCCEED)

    assert len(deliver_messages(environment, client, customer.email, hours=1)) == expected_count


@pytest.mark.parametrize(("hours", "expected"), [(23, "2027-01-09T09:00:00Z"), (24, None)])
def test_profile_reports_the_contact_lock_while_it_lasts(customer, environment, hours, expected):
    request_pin_reset(customer)
    environment.clock.advance_time(timedelta(hours=hours))

    assert customer.get("/v1/me").json()["contactsLockedUntil"] == expected
