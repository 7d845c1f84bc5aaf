import pytest

from tests.support.assets import set_pause
from tests.support.payment_requests import answer_request, request_payment
from tests.support.users import freeze_user, mark_user_deleted


def test_naira_page_shows_the_account_but_no_phone_number(client, requester):
    html = client.get(request_payment(requester).json()["url"]).text

    assert "Adaeze O. asks for ₦1,000.00" in html
    assert requester.get("/v1/virtual-account").json()["accountNumber"] in html
    assert "doesn’t close this request" in html
    assert requester.phone[4:] not in html


def test_page_is_neither_indexed_nor_cached(client, link_id):
    headers = client.get(f"/request/{link_id}").headers

    assert (headers["X-Robots-Tag"], headers["Cache-Control"]) == ("noindex", "no-store")


def test_coin_page_shows_no_account(client, requester):
    requester.get("/v1/virtual-account")

    html = client.get(request_payment(requester, assetCode="BTC", amount="0.01").json()["url"]).text

    assert "0.01 BTC" in html
    assert "Account number" not in html


def test_funding_pause_hides_the_account(client, link_id):
    set_pause(client, "funding")

    assert "Account number" not in client.get(f"/request/{link_id}").text


def test_note_is_rendered_as_isolated_text(client, requester):
    url = request_payment(requester, note="\u202e<b>Fuel").json()["url"]

    assert "<bdi>&lt;b&gt;Fuel</bdi>" in client.get(url).text


def test_request_to_one_customer_has_no_page(client, request_id):
    assert client.get(f"/request/{request_id}").status_code == 404


def test_truncated_link_gets_an_error_page(client, link_id):
    response = client.get(f"/request/{link_id[:-1]}")

    assert (response.status_code, "This link doesn’t work" in response.text) == (404, True)


@pytest.mark.parametrize(
    ("event", "expected_heading"),
    [
        ("payment", "has been paid"),
        ("freeze", "can’t be paid right now"),
        ("deletion", "was cancelled"),
    ],
)
def test_closed_page_shows_only_its_status(
    client, environment, requester, payer, link_id, event, expected_heading
):
    {
        "payment": lambda: answer_request(payer, link_id, "pay"),
        "freeze": lambda: freeze_user(environment, requester.id),
        "deletion": lambda: mark_user_deleted(environment, requester),
    }[event]()

    html = client.get(f"/request/{link_id}").text

    assert expected_heading in html
    assert [text for text in ("Adaeze", "1,000", "Fuel", "Account") if text in html] == []
