from tests.support.bills import pay_bill, post_bill
from tests.support.responses import get_error

SMARTCARD = {"category": "tv", "providerCode": "dstv", "customerRef": "7031642208"}


def test_lookup_offers_renewal_at_price_of_customer(customer):
    assert customer.get("/v1/bill-customer", **SMARTCARD).json()["renewalPlan"] == {
        "code": "dstv-renewal",
        "name": "Confam with ExtraView",
        "priceNgn": "17000.00",
        "validityDays": 30,
    }


def test_renewal_charges_price_of_customer(environment, create_customer):
    customer = create_customer(NGN="17000")

    transaction = pay_bill(environment, customer, SMARTCARD, planCode="dstv-renewal")

    order = environment.biller.orders.find_value(transaction["reference"])
    assert (transaction["status"], transaction["amount"]) == ("completed", "17000.00")
    assert (order.plan_code, order.payer_phone) == ("dstv-renewal", customer.phone)


def test_changed_renewal_price_is_refused(client, customer):
    client.put("/dev/bill-plans/dstv-renewal", json={"priceNgn": "18000"})

    response = post_bill(customer, SMARTCARD, planCode="dstv-renewal", expectedPriceNgn="17000")

    assert get_error(response)[1] == "plan_changed"
