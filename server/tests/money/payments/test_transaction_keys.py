from tests.support.naira import request_withdrawal
from tests.support.trades import request_quote
from tests.support.transfers import send_transfer

KEY = "5b0c1f0e-7a52-4c1d-9f43-2e8d6a7b9c10"


def test_both_transactions_of_cash_out_have_request_key(create_customer):
    customer = create_customer(BTC="0.01")
    quote = request_quote(customer, toAmount="20000").json()

    request_withdrawal(customer, "20000", quoteId=quote["id"], idempotency_key=KEY)

    withdrawal, trade, _deposit = customer.list_transactions()
    assert (withdrawal["idempotencyKey"], trade["idempotencyKey"]) == (KEY, KEY)


def test_recipient_of_transfer_does_not_see_request_key(create_customer):
    sender, recipient = create_customer(NGN="500"), create_customer()

    send_transfer(sender, recipient.phone, "500", idempotency_key=KEY)

    [credit] = recipient.list_transactions()
    assert credit["idempotencyKey"] == credit["id"]
