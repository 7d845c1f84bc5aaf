from datetime import date
from enum import StrEnum, auto
from typing import Protocol

from pydantic import Field

from canji.core.schemas import ApiModel


class IdNumberType(StrEnum):
    BVN = auto()
    NIN = auto()


class IdentityClaim(ApiModel):
    legal_name: str
    date_of_birth: date
    id_type: IdNumberType
    id_number: str = Field(repr=False)


class IdentityVerifier(Protocol):
    def verify_identity(self, claim: IdentityClaim) -> str | None:
        """Return the name on record if the record of claim.id_number matches claim, else None.

        Raises ProviderError.
        """
