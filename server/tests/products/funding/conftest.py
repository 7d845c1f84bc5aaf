import pytest

from dev.fakes.rail import RailName


@pytest.fixture
def customer(create_customer):
    return create_customer()


@pytest.fixture
def funding_rail(environment):
    return environment.rails[RailName.FUNDING]
