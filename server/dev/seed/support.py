from uuid import UUID

from dev.environment import DevEnvironment
from dev.seed.steps import SeedStep


def list_steps(environment: DevEnvironment, user_id: UUID) -> list[SeedStep]:
    return []
