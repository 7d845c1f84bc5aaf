from datetime import timedelta
from decimal import Decimal

import pytest

from canji.accounts.users.service import lock_user
from canji.products.remittances.checkout import parse_dollar_amount
from dev.fakes.paypal_events import build_approval_event
from dev.fakes.rail import RailMode, RailName
from tests.support.remittances import get_handle, list_transfers
from tests.support.users import mark_user_deleted


def post_amount(client, handle, amount):
    return client.post(f"/pay/{handle}", data={"amount": amount}, follow_redirects=False)


@pytest.mark.parametrize(
    ("text", "expected_amount"),
    [
        ("50", "50"),
        (" $1,000 ", "1000"),
        ("usd 2,500.05", "2500.05"),
        ("1\u00a0000.50", "1000.50"),
        ("12,5", "12.50"),
        ("1.200,50 $", "1200.50"),
    ],
)
def test_parse_dollar_amount_accepts_common_spellings(text, expected_amount):
    assert parse_dollar_amount(text) == Decimal(expected_amount)


@pytest.mark.parametrize("text", ["", "-5", "1e3", "NaN", "0x10", "1.000", "₦5000", "€50", "1,0,0"])
def test_parse_dollar_amount_rejects_other_text(text):
    assert parse_dollar_amount(text) is None


def test_page_shows_short_name_as_text(client, customer, handle, environment):
    with environment.dependencies.begin_write() as uow:
        lock_user(uow, customer.id).legal_name = '"><b>Ada Okafor'

    html = client.get(f"/pay/{handle.lower()}").text

    assert "&lt;b&gt;Ada O." in html
    assert "<b>" not in html


@pytest.mark.parametrize("path", ["/pay", "/pay/CJ-0000-0000", "/pay/%00", "/pay?handle=%00"])
def test_pages_have_content_security_policy(client, path):
    assert client.get(path).headers["Content-Security-Policy"].startswith("default-src 'none';")


def test_handle_of_deleted_account_is_not_found(client, customer, handle, environment):
    mark_user_deleted(environment, customer)

    assert client.get(f"/pay/{handle}").status_code == 404


def test_estimate_includes_spread(client):
    assert client.get("/pay/estimate?amount=200").text == "$200.00 is about ₦306,900.00"


def test_stale_rate_gives_no_estimate(client, environment):
    environment.clock.advance_time(timedelta(minutes=6))

    assert client.get("/pay/estimate?amount=200").text.startswith("Today’s Naira rate isn’t")


@pytest.mark.parametrize("amount", ["", "0.99", "10000.01", "fifty"])
def test_invalid_amount_creates_no_order(client, paypal, handle, amount):
    response = post_amount(client, handle, amount)

    assert (response.status_code, paypal.gateway.orders.list_values()) == (422, [])
    assert f'value="{amount}"' in response.text


def test_reloading_return_page_credits_once(client, customer, return_url):
    client.get(return_url)

    assert "Money sent" in client.get(return_url).text
    assert customer.get_available("USD") == "95.30"


@pytest.mark.usefixtures("return_url")
def test_approval_event_captures_if_sender_never_returns(paypal, customer, order, environment):
    paypal.post_event(build_approval_event(order, environment.clock.get_time()))

    assert customer.get_available("USD") == "95.30"


def test_return_without_approval_credits_nothing(client, customer, order):
    response = client.get(order.request.return_url, params={"token": order.id})

    assert "Payment didn’t go through" in response.text
    assert list_transfers(customer) == []


def test_return_page_is_no_receipt_for_another_handle(client, create_customer, handle, return_url):
    other_url = return_url.replace(handle, get_handle(create_customer()))

    assert client.get(other_url).status_code == 404


@pytest.mark.parametrize(
    ("mode", "expected_text"),
    [
        (RailMode.PENDING, "On its way"),
        (RailMode.FAIL, "Payment didn’t go through"),
        (RailMode.TIMEOUT, "Please don’t pay again."),
    ],
)
def test_return_page_explains_unfinished_capture(
    client, environment, return_url, mode, expected_text
):
    environment.rails[RailName.PAYPAL].set_mode(mode)

    assert expected_text in client.get(return_url).text


def test_outage_before_order_says_nothing_was_charged(client, handle, environment):
    environment.rails[RailName.PAYPAL].set_mode(RailMode.TIMEOUT)

    assert "You haven’t been charged." in post_amount(client, handle, "100").text


def test_outage_before_order_keeps_amount(client, handle, environment):
    environment.rails[RailName.PAYPAL].set_mode(RailMode.TIMEOUT)

    assert 'value="100"' in post_amount(client, handle, "100").text


def test_cancellation_leads_back_to_amount(client, handle, order):
    form_path = f"/pay/{handle}?amount=100.00"

    assert f'href="{form_path}"' in client.get(order.request.cancel_url).text
    assert 'value="100.00"' in client.get(form_path).text


@pytest.mark.parametrize(
    "template",
    [
        "https://canji.example/pay/{}",
        "canji.example/pay/{}/?from=chat",
        "Pay me at https://canji.example/pay/{}. Thanks!",
    ],
)
def test_pasted_link_opens_its_handle(client, handle, template):
    response = client.get("/pay", params={"handle": template.format(handle.lower())})

    assert response.url.path == f"/pay/{handle}"


def test_order_of_deleted_recipient_is_never_captured(
    client, paypal, customer, order, return_url, environment
):
    mark_user_deleted(environment, customer)

    environment.advance_clock(timedelta(minutes=1))
    paypal.post_event(build_approval_event(order, environment.clock.get_time())).raise_for_status()

    assert "closed, so the money stays with you" in client.get(return_url).text
    assert paypal.gateway.payments.list_values() == []


def test_link_shows_its_amount_and_its_note_as_text(client, handle):
    html = client.get(f"/pay/{handle}", params={"amount": "50", "note": "\u202e<b>Rent"}).text

    assert 'value="50"' in html
    assert "<bdi>&lt;b&gt;Rent</bdi>" in html


def test_note_survives_a_cancellation_at_paypal(client, handle, environment):
    client.post(f"/pay/{handle}?note=Rent+%26+food", data={"amount": "50"}, follow_redirects=False)
    [order] = environment.paypal_gateway.orders.list_values()

    html = client.get(order.request.cancel_url).text

    assert f'href="/pay/{handle}?amount=50.00&amp;note=Rent+%26+food"' in html
