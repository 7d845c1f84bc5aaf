import pytest

from canji.accounts.users.ownership import lock_row
from canji.money.transactions.models import Transaction
from tests.support.responses import get_error
from tests.support.transactions import record_pending_withdrawal

REFERENCE = "CJ-7K2M-9XQ0-T1"


@pytest.fixture
def customer(create_customer):
    return create_customer(NGN="10000")


def search_references(customer, search):
    return [item["reference"] for item in customer.list_transactions(search=search)]


@pytest.mark.parametrize(
    "search",
    [
        "CJ-7K2M-9XQ0-T1",
        "cj7k2m9xq0t1",
        " cj 7k2m 9xq0 t1\n",
        "CJ\u20137K2M\u20139XQ0\u2013T1",
        "CJ-7K2M-9XQO-TL",
        "7k2m-9xq0",
        "fidelity bank",
        "012 345 6789",
    ],
)
def test_search_finds_reference_and_details_as_typed(environment, customer, search):
    record_pending_withdrawal(environment, customer, reference=REFERENCE)

    assert search_references(customer, search) == [REFERENCE]


@pytest.mark.parametrize(
    ("name", "search"),
    [
        ("Ọláolúwa Adébáyọ̀", "olaoluwa adebayo"),
        ("OLAOLUWA ADEBAYO", "Ọláolúwa"),
        ("Sa'adu Musa", "Sa’adu"),
        ("+2348031234567", "0803 123 4567"),
        ("08031234567", "+234 (0) 803-123-4567"),
        ("CJ Enterprise", "cj enterprise"),
        ("100% Foods", "%"),
        ("Ɗanjuma Ɓello", "ɗanjuma ɓ"),
        ('"Mama" Put (NOT) *', '"mama" put (not) *'),
        ("Suya 🌶🌶 Spot", "a🌶🌶"),
    ],
)
def test_search_finds_counterparty_as_typed(environment, customer, name, search):
    record_pending_withdrawal(environment, customer, name=name, reference=REFERENCE)

    assert search_references(customer, search) == [REFERENCE]


@pytest.mark.parametrize("search", ["%", "A%Obi", "A_a Obi", "\\", "' OR 1=1 --", "zu\x00zu"])
def test_search_has_no_wildcards(environment, customer, search):
    record_pending_withdrawal(environment, customer)

    assert search_references(customer, search) == []


def test_search_finds_external_reference_set_later(environment, customer):
    withdrawal = record_pending_withdrawal(environment, customer, reference=REFERENCE)
    with environment.dependencies.begin_write() as uow:
        lock_row(uow, Transaction, withdrawal.id).external_ref = "999058270108100000123456789012"

    assert search_references(customer, "999058270108100000123456789012") == [REFERENCE]


def test_search_omits_reference_of_another_user(environment, create_customer, customer):
    record_pending_withdrawal(environment, customer, reference=REFERENCE)

    assert search_references(create_customer(), REFERENCE) == []


def test_search_rejects_141_characters(customer):
    response = customer.get("/v1/transactions", search="a" * 141)

    assert get_error(response) == (422, "validation_failed")
