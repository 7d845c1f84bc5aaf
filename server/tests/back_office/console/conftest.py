import pytest

from tests.support.staff import create_signed_in_staff


@pytest.fixture
def staff(client):
    return create_signed_in_staff(client)


@pytest.fixture
def customer(create_customer):
    return create_customer(kyc_tier=1, NGN="20000")
