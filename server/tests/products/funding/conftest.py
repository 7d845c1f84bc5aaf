import pytest

from dev.fakes.rail import RailName


@pytest.fixture
def funding_rail(environment):
    return environment.rails[RailName.FUNDING]
