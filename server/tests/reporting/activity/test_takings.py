from datetime import timedelta

from tests.support.naira import receive_bank_transfer
from tests.support.transfers import send_transfer


def test_takings_sum_the_naira_received_since_lagos_midnight(create_customer, environment):
    trader, buyer = create_customer(), create_customer(NGN="9000", USD="5")
    receive_bank_transfer(trader, "100")
    environment.clock.advance_time(timedelta(hours=14))
    receive_bank_transfer(trader, "4500")
    send_transfer(buyer, trader.phone, "7000")
    send_transfer(buyer, trader.phone, "5", "USD")
    send_transfer(trader, buyer.phone, "200")

    takings = trader.get("/v1/takings").json()

    assert (takings["totalNgn"], takings["paymentCount"]) == ("11500.00", 2)
    assert [payment["amount"] for payment in takings["latestPayments"]] == ["7000.00", "4500.00"]
