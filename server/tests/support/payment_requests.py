def request_payment(requester, payer=None, headers=None, **fields):
    """Create a request to payer, or a link."""
    body = {"payerPhone": payer and payer.phone, "assetCode": "NGN", "amount": "1000", **fields}
    return requester.request("POST", "/v1/payment-requests", headers, json=body)


def answer_request(customer, request_id, action, **options):
    """action is pay, decline, block or cancel."""
    path = f"/v1/payment-requests/{request_id}"
    if action == "cancel":
        return customer.request("DELETE", path)
    return customer.post_payment(f"{path}/{action}", **options)


def get_request(customer, request_id):
    return customer.get(f"/v1/payment-requests/{request_id}").json()


def list_payable_ids(customer):
    return [item["id"] for item in customer.get("/v1/payable-requests").json()["items"]]
