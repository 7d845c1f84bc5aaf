from datetime import date
from functools import partial
from uuid import UUID

from canji.integrations.identity.protocol import IdentityClaim, IdNumberType
from canji.money.identity.verification import verify_identity
from dev.customers import DEFAULT_LEGAL_NAME
from dev.environment import DevEnvironment
from dev.seed.steps import SeedStep

CLAIM = IdentityClaim(
    legal_name=DEFAULT_LEGAL_NAME,
    date_of_birth=date(1994, 3, 12),
    id_type=IdNumberType.BVN,
    id_number="22100004821",
)


def list_steps(environment: DevEnvironment, user_id: UUID) -> list[SeedStep]:
    return [SeedStep(61, partial(verify_identity, environment.dependencies, user_id, CLAIM))]
