def set_nickname(customer, resource, nickname):
    """resource is any response with a counterpartyId."""
    body = {"counterpartyId": resource["counterpartyId"], "nickname": nickname}
    return customer.request("PUT", "/v1/nicknames", json=body)
