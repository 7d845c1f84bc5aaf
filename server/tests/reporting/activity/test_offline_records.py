from tests.support.bills import ELECTRICITY, pay_bill
from tests.support.naira import receive_bank_transfer


def test_records_open_no_bank_account(create_customer):
    assert create_customer().get("/v1/offline-records").json() == {
        "virtualAccount": None,
        "transactions": [],
    }


def test_records_include_a_token_older_than_the_first_page(create_customer, environment):
    customer = create_customer(NGN="50000")
    purchase = pay_bill(environment, customer, ELECTRICITY)
    for _ in range(20):
        receive_bank_transfer(customer)

    transactions = customer.get("/v1/offline-records").json()["transactions"]

    assert (len(transactions), transactions[-1]["details"]) == (21, purchase["details"])
