def request_quote(customer, from_asset="BTC", to_asset="NGN", trade_type="swap", **amounts):
    body = {"type": trade_type, "fromAsset": from_asset, "toAsset": to_asset, **amounts}
    return customer.post("/v1/quotes", body)


def create_confirm_path(customer, from_amount="0.01", from_asset="BTC", to_asset="NGN"):
    quote = request_quote(customer, from_asset, to_asset, fromAmount=from_amount).json()
    return f"/v1/quotes/{quote['id']}/confirm"


def execute_swap(customer, from_amount="0.01", from_asset="BTC", to_asset="NGN"):
    return customer.post_payment(create_confirm_path(customer, from_amount, from_asset, to_asset))
