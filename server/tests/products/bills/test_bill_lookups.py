import pytest

from dev.fakes.rail import RailMode, RailName
from tests.support.bills import AIRTIME, ELECTRICITY, TV, pay_bill
from tests.support.responses import get_error

METER = {"category": "electricity", "providerCode": "ikedc", "customerRef": "4502 8814 471"}


@pytest.mark.parametrize(
    ("category", "expected_count", "expected_bounds"),
    [
        ("airtime", 4, {"minimum": "50.00", "maximum": "50000.00"}),
        ("data", 4, None),
        ("electricity", 12, {"minimum": "1000.00", "maximum": None}),
        ("tv", 3, None),
    ],
)
def test_providers_carry_amount_bounds(customer, category, expected_count, expected_bounds):
    page = customer.get("/v1/bill-providers", category=category).json()

    assert (len(page["items"]), page["amountBoundsNgn"]) == (expected_count, expected_bounds)


def test_plans_have_price_and_validity(customer):
    plans = customer.get("/v1/bill-plans", category="data", providerCode="mtn").json()["items"]

    assert plans[0] == {"code": "mtn-1-gb", "name": "1 GB", "priceNgn": "500.00", "validityDays": 1}


def test_customer_lookup_returns_name(customer):
    assert customer.get("/v1/bill-customer", **METER).json() == {
        "renewalPlan": None,
        "customerRef": "45028814471",
        "customerName": "Adaeze Okafor",
    }


def test_customer_lookups_are_rate_limited(customer):
    for _ in range(60):
        customer.get("/v1/bill-customer", **METER).raise_for_status()

    assert get_error(customer.get("/v1/bill-customer", **METER)) == (429, "rate_limited")


def test_recent_bills_list_last_completed_payment_per_account(customer, environment):
    pay_bill(environment, customer, ELECTRICITY)
    pay_bill(environment, customer, TV)
    pay_bill(environment, customer, ELECTRICITY, amountNgn="2000")
    environment.rails[RailName.BILLS].set_mode(RailMode.FAIL)
    pay_bill(environment, customer, AIRTIME)

    bills = customer.get("/v1/recent-bills").json()["items"]

    assert [(bill["providerName"], bill["planName"], bill["amountNgn"]) for bill in bills] == [
        ("Ikeja Electric", None, "2000.00"),
        ("GOtv", "Max", "8500.00"),
    ]


def test_recent_bills_exclude_other_users(customer, create_customer, environment):
    pay_bill(environment, customer, TV)

    assert create_customer().get("/v1/recent-bills").json()["items"] == []
