import pytest

from dev.fakes.rail import RailMode, RailName
from tests.support.concurrency import run_in_parallel
from tests.support.naira import request_withdrawal, save_bank_account
from tests.support.responses import get_error
from tests.support.users import freeze_user


def request_lookup(customer, account_number="0123456789", bank_code="058"):
    return customer.get("/v1/bank-account-lookup", bankCode=bank_code, accountNumber=account_number)


def list_accounts(customer):
    accounts = customer.get("/v1/bank-accounts").json()["items"]
    return [(account["accountNumber"], account["isDefault"]) for account in accounts]


def test_banks_are_sorted_by_short_name(customer):
    names = [bank["shortName"] for bank in customer.get("/v1/banks").json()["items"]]

    assert names[1:4] == ["Access Bank", "Access Diamond", "Carbon"]


@pytest.mark.parametrize(
    "text", ["0123456789", " 012 345 6789\n", "012-345-6789", "\u202a0123456789\u202c"]
)
def test_lookup_ignores_separators(customer, text):
    assert request_lookup(customer, text).json() == {
        "bankCode": "058",
        "bankName": "GTBank",
        "accountNumber": "0123456789",
        "accountName": "Adaeze Okafor",
    }


@pytest.mark.parametrize("text", ["", "012345678", "01234567890", "01234567AB", "\u0660" * 10])
def test_lookup_requires_ten_ascii_digits(customer, text):
    assert get_error(request_lookup(customer, text)) == (422, "validation_failed")


@pytest.mark.parametrize(("number", "bank_code"), [("0000000000", "058"), ("0123456789", "000")])
def test_unknown_account_is_not_saved(customer, number, bank_code):
    response = save_bank_account(customer, number, bank_code)

    assert get_error(response) == (422, "bank_account_not_found")
    assert list_accounts(customer) == []


def test_lookup_outage_differs_from_unknown_account(customer, environment):
    environment.rails[RailName.BANK_LOOKUP].set_mode(RailMode.TIMEOUT)

    assert get_error(save_bank_account(customer)) == (503, "provider_unavailable")


def test_lookups_are_limited_to_60_an_hour(customer):
    statuses = [request_lookup(customer).status_code for _ in range(61)]

    assert statuses[-2:] == [200, 429]


def test_name_comes_from_bank_and_not_from_request(customer):
    account = save_bank_account(customer, accountName="Someone Else").json()

    assert account["accountName"] == "Adaeze Okafor"


def test_first_account_stays_default(customer):
    save_bank_account(customer, "1111111111")
    save_bank_account(customer, "2222222222")

    assert list_accounts(customer) == [("1111111111", True), ("2222222222", False)]


def test_new_account_can_replace_default(customer):
    save_bank_account(customer, "1111111111")
    save_bank_account(customer, "2222222222", isDefault=True)

    assert list_accounts(customer) == [("2222222222", True), ("1111111111", False)]


def test_saved_account_can_become_default(customer):
    save_bank_account(customer, "1111111111")
    account_id = save_bank_account(customer, "2222222222").json()["id"]

    customer.request("PUT", f"/v1/bank-accounts/{account_id}/default")

    assert list_accounts(customer) == [("2222222222", True), ("1111111111", False)]


def test_parallel_saves_of_one_account_store_it_once(customer):
    responses = run_in_parallel([lambda: save_bank_account(customer)] * 8)

    assert len({response.json()["id"] for response in responses}) == 1
    assert list_accounts(customer) == [("0123456789", True)]


def test_newest_account_replaces_deleted_default(customer):
    default_id = save_bank_account(customer, "1111111111").json()["id"]
    save_bank_account(customer, "2222222222")
    save_bank_account(customer, "3333333333")

    customer.request("DELETE", f"/v1/bank-accounts/{default_id}")

    assert list_accounts(customer) == [("3333333333", True), ("2222222222", False)]


def test_pending_withdrawal_is_paid_after_its_account_is_deleted(create_customer, environment):
    customer = create_customer(NGN="30000")
    withdrawal = request_withdrawal(customer).json()
    customer.request("DELETE", f"/v1/bank-accounts/{save_bank_account(customer).json()['id']}")

    environment.run_due_jobs()

    assert list_accounts(customer) == []
    assert customer.get_transaction(withdrawal["id"])["status"] == "completed"


def test_21st_account_is_rejected(customer):
    responses = [save_bank_account(customer, f"10000000{index:02}") for index in range(21)]

    assert [get_error(response) for response in responses[-2:]] == [
        (200, None),
        (422, "above_maximum"),
    ]


@pytest.mark.parametrize(("method", "suffix"), [("DELETE", ""), ("PUT", "/default")])
def test_account_of_another_user_is_not_found(customer, create_customer, method, suffix):
    account_id = save_bank_account(customer).json()["id"]

    response = create_customer().request(method, f"/v1/bank-accounts/{account_id}{suffix}")

    assert get_error(response) == (404, "not_found")


def test_frozen_user_cannot_add_account(customer, environment):
    freeze_user(environment, customer.id)

    assert get_error(save_bank_account(customer)) == (403, "account_frozen")
