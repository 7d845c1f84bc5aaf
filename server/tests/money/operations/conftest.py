import pytest

from dev.fakes.rail import RailName
from tests.support.naira import request_withdrawal


@pytest.fixture
def customer(create_customer):
    return create_customer(NGN="80000")


@pytest.fixture
def withdrawal(customer):
    """A queued withdrawal of 30,000."""
    return request_withdrawal(customer).json()


@pytest.fixture
def payout_rail(environment):
    return environment.rails[RailName.PAYOUTS]
