from string import capwords

from canji.integrations.identity.protocol import IdentityClaim
from dev.fakes.context import FakeContext
from dev.fakes.rail import RailName

UNKNOWN_ID_NUMBER = "00000000000"


class FakeIdentityVerifier:
    """Matches every claim except one with UNKNOWN_ID_NUMBER."""

    def __init__(self, context: FakeContext) -> None:
        self._rail = context.rails[RailName.IDENTITY]

    def verify_identity(self, claim: IdentityClaim) -> str | None:
        self._rail.require_availability()
        if claim.id_number == UNKNOWN_ID_NUMBER:
            return None
        return "-".join(capwords(part) for part in claim.legal_name.split("-"))
