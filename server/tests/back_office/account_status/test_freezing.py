from tests.support.responses import get_error
from tests.support.trades import execute_swap


def test_frozen_account_cannot_trade(create_customer):
    customer = create_customer(BTC="0.01")

    customer.post("/v1/me/freeze")

    assert get_error(execute_swap(customer)) == (403, "account_frozen")


def test_frozen_account_receives_deposits(client, create_customer):
    customer = create_customer()
    customer.post("/v1/me/freeze")

    client.post(
        "/dev/deposits", json={"userId": str(customer.id), "assetCode": "NGN", "amount": "500"}
    )

    assert customer.get_available("NGN") == "500.00"
