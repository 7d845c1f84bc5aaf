AIRTIME = {
    "category": "airtime",
    "providerCode": "mtn",
    "customerRef": "08031234567",
    "amountNgn": "500",
}
ELECTRICITY = {
    "category": "electricity",
    "providerCode": "ikedc",
    "customerRef": "45028814471",
    "amountNgn": "10000",
}
TV = {"category": "tv", "providerCode": "gotv", "customerRef": "7031642208", "planCode": "gotv-max"}


def post_bill(customer, bill, idempotency_key=None, **overrides):
    body = {**bill, **overrides}
    return customer.post_payment("/v1/bill-payments", body, idempotency_key=idempotency_key)


def pay_bill(environment, customer, bill, **overrides):
    """Post bill, run the dispatcher once and return the transaction."""
    transaction_id = post_bill(customer, bill, **overrides).raise_for_status().json()["id"]
    environment.run_due_jobs()
    return customer.get_transaction(transaction_id)
