from uuid import uuid4

import pytest

from tests.support.naira import get_naira_balance
from tests.support.responses import get_error

ACCOUNT = {"bankCode": "058", "accountNumber": "0198764321", "accountName": "Ngozi Okafor"}


@pytest.fixture
def customer(create_customer):
    return create_customer(NGN="5000")


def pay_account(customer, idempotency_key=None, **fields):
    body = {"bankAccount": ACCOUNT, "amount": "2000", **fields}
    return customer.post_payment("/v1/withdrawals", body, idempotency_key=idempotency_key)


def test_account_is_paid_without_being_saved(environment, customer):
    pay_account(customer)

    environment.run_due_jobs()

    [payout] = environment.bank_rail.payouts.list_values()
    assert (payout.account_number, payout.account_name) == ("0198764321", "Ngozi Okafor")
    assert customer.get("/v1/bank-accounts").json()["items"] == []


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"bankAccount": ACCOUNT | {"accountName": "Musa Bello"}}, "bank_account_not_found"),
        ({"bankAccount": ACCOUNT | {"accountNumber": "0000000000"}}, "bank_account_not_found"),
        ({"bankAccount": None}, "validation_failed"),
        ({"bankAccountId": "00000000-0000-4000-8000-000000000000"}, "validation_failed"),
    ],
)
def test_unverified_or_ambiguous_destination_is_rejected(customer, fields, expected_code):
    assert get_error(pay_account(customer, **fields))[1] == expected_code
    assert get_naira_balance(customer) == ("5000.00", "0.00")


def test_replay_needs_no_lookup(environment, customer, monkeypatch):
    key = uuid4()
    withdrawal = pay_account(customer, key).json()
    monkeypatch.setattr(environment.bank_rail, "resolve_account", lambda *_: None)

    assert pay_account(customer, key).json()["id"] == withdrawal["id"]
