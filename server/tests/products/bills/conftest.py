import pytest


@pytest.fixture
def customer(create_customer):
    return create_customer(NGN="60000")
