import pytest

from tests.support.payment_requests import request_payment


@pytest.fixture
def requester(create_customer):
    return create_customer(kyc_tier=1)


@pytest.fixture
def payer(create_customer):
    return create_customer(NGN="80000")


@pytest.fixture
def request_id(requester, payer):
    return request_payment(requester, payer, note="Fuel").json()["id"]


@pytest.fixture
def link_id(requester):
    return request_payment(requester, note="Fuel").json()["id"]
