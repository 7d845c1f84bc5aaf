import pytest

from tests.support.coins import ETHEREUM_ADDRESS, save_address
from tests.support.concurrency import run_in_parallel
from tests.support.responses import count_statuses, get_error


def list_labels(customer):
    return [entry["label"] for entry in customer.get("/v1/address-book").json()["items"]]


def test_save_stores_canonical_address(create_customer):
    entry = save_address(create_customer(), address=f" ethereum:{ETHEREUM_ADDRESS.lower()}").json()

    assert entry["address"] == ETHEREUM_ADDRESS


def test_save_refuses_invalid_address(create_customer):
    assert get_error(save_address(create_customer(), address="0x12")) == (422, "address_invalid")


def test_parallel_saves_of_one_address_create_one_entry(create_customer):
    customer = create_customer()

    responses = run_in_parallel([lambda: save_address(customer)] * 4)

    assert count_statuses(responses) == {200: 1, 409: 3}


def test_save_refuses_entry_over_limit(create_customer, monkeypatch):
    monkeypatch.setattr("canji.coins.address_book.service.MAX_ENTRY_COUNT", 1)
    customer = create_customer()
    save_address(customer)

    assert get_error(save_address(customer, address="0x" + "1" * 40)) == (422, "address_book_full")


def test_list_has_only_own_entries_in_label_order(create_customer):
    customer = create_customer()
    save_address(customer, "Zainab")
    save_address(customer, "ada", "0x" + "1" * 40)
    save_address(create_customer(), "Musa")

    assert list_labels(customer) == ["ada", "Zainab"]


@pytest.mark.parametrize(("method", "expected"), [("PATCH", ["Ọlá’s wallet"]), ("DELETE", [])])
def test_owner_can_change_entry(create_customer, method, expected):
    customer = create_customer()
    entry_id = save_address(customer).json()["id"]

    customer.request(method, f"/v1/address-book/{entry_id}", json={"label": " Ọlá’s wallet "})

    assert list_labels(customer) == expected


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_other_user_cannot_change_entry(create_customer, method):
    path = f"/v1/address-book/{save_address(create_customer()).json()['id']}"

    response = create_customer().request(method, path, json={"label": "Mine"})

    assert get_error(response) == (404, "not_found")
