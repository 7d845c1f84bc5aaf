from datetime import date

import pytest

from canji.integrations.identity.http import HttpIdentityVerifier
from canji.integrations.identity.protocol import IdentityClaim
from canji.integrations.provider import ProviderError
from dev.fakes.rail import RailMode, RailName


@pytest.fixture
def verifier(select_adapter, environment):
    return select_adapter(environment.identity_verifier, HttpIdentityVerifier)


def create_claim(id_number):
    return IdentityClaim(
        legal_name="ọlá adéyẹmí",
        date_of_birth=date(1994, 3, 12),
        id_type="nin",
        id_number=id_number,
    )


def test_matching_claim_returns_registered_name(verifier):
    assert verifier.verify_identity(create_claim("22212345678")) == "Ọlá Adéyẹmí"


def test_unknown_number_returns_none(verifier):
    assert verifier.verify_identity(create_claim("00000000000")) is None


def test_outage_raises_provider_error(verifier, environment):
    environment.rails[RailName.IDENTITY].set_mode(RailMode.FAIL)

    with pytest.raises(ProviderError):
        verifier.verify_identity(create_claim("22212345678"))
