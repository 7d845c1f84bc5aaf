import pytest

from dev import customers
from tests.support.identity import request_verification


@pytest.fixture(autouse=True)
def create_named_customers(environment):
    for email, legal_name in [
        ("first@example.com", "Olúwadámilọ́lá Adébáyọ̀-Okonkwo"),
        ("second@example.com", "Sa’adu Ɗanjuma Okonkwo"),
    ]:
        customers.create_customer(environment, kyc_tier=1, email=email, legal_name=legal_name)


@pytest.mark.parametrize(
    ("search", "expected_emails"),
    [
        ("oluwadamilola", ["first@example.com"]),
        ("OKONKWO, Olúwadámilọ́lá", ["first@example.com"]),
        ("danjuma sa'adu", ["second@example.com"]),
        ("okonkwo", ["second@example.com", "first@example.com"]),
        ("oluwadamilola danjuma", []),
    ],
)
def test_search_matches_every_word_of_legal_name(staff, search, expected_emails):
    assert staff.list_row_titles("/customers", search=search) == expected_emails


def test_search_finds_newly_verified_customer(staff, create_customer):
    customer = create_customer()

    request_verification(customer, legalName="Ngozi Eze")

    assert staff.list_row_titles("/customers", search="eze") == [customer.email]
