import pytest


@pytest.fixture
def customer(create_customer):
    return create_customer(kyc_tier=1, NGN="20000")
