import pytest

from tests.support.remittances import get_handle


@pytest.fixture
def handle(customer):
    return get_handle(customer)


@pytest.fixture
def order(client, paypal, handle):
    client.post(f"/pay/{handle}", data={"amount": "100"}, follow_redirects=False)
    [order] = paypal.gateway.orders.list_values()
    return order


@pytest.fixture
def return_url(paypal, order):
    """The page to which PayPal sends a sender who has approved order."""
    paypal.gateway.approve_order(order, "Ngozi Eze")
    return f"{order.request.return_url}?token={order.id}"
