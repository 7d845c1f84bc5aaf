import pytest

from tests.support.remittances import PayPalDriver, get_handle


@pytest.fixture
def paypal(client, environment):
    return PayPalDriver(client, environment)


@pytest.fixture
def customer(create_customer):
    return create_customer()


@pytest.fixture
def handle(customer):
    return get_handle(customer)
