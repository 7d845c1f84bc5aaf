"""Hashes a user's PINs in turn, so that one user cannot occupy every hashing thread."""

from contextlib import AbstractAsyncContextManager

from canji.accounts.users.models import UserSnapshot
from canji.dependencies import Dependencies

# The wait covers several hundred hashes, so that no race or repeated tap is refused.
MAX_WAIT_SECONDS = 30


async def hash_pin(dependencies: Dependencies, user: UserSnapshot, pin: str) -> str:
    async with _admit_hash(dependencies, user):
        return await dependencies.secret_hasher.hash_secret(pin)


async def matches_pin_hash(dependencies: Dependencies, user: UserSnapshot, pin: str) -> bool:
    if user.pin_hash is None:
        return False
    async with _admit_hash(dependencies, user):
        return await dependencies.secret_hasher.verify_secret(pin, user.pin_hash)


def _admit_hash(
    dependencies: Dependencies, user: UserSnapshot
) -> AbstractAsyncContextManager[None]:
    return dependencies.user_limiter.admit_request(
        user.id,
        scope="pin_hashes",
        max_count=dependencies.settings.max_pin_hashes_per_user,
        max_wait_seconds=MAX_WAIT_SECONDS,
    )
