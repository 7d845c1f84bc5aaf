import asyncio
import hmac
import os
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext
from pydantic import SecretStr

ARGON2_MEMORY_COST_KIB = 19_456
# One process cannot complete more payments than this many threads hash. More would only take
# memory, and compete for a core with the thread that holds the GIL.
MAX_THREAD_COUNT = 3


class SecretHasher:
    """Hashes PINs and one-time codes with argon2id over a keyed digest.

    The key is what protects a stolen database: 10,000 unkeyed PINs are searched in minutes.
    """

    def __init__(self, key: SecretStr, memory_cost_kib: int = ARGON2_MEMORY_COST_KIB) -> None:
        self._key = key.get_secret_value().encode()
        self._context = CryptContext(
            schemes=["argon2"],
            argon2__type="ID",
            argon2__memory_cost=memory_cost_kib,
            argon2__time_cost=2,
            argon2__parallelism=1,
        )
        thread_count = min(os.cpu_count() or 1, MAX_THREAD_COUNT)
        self._executor = ThreadPoolExecutor(thread_count, thread_name_prefix="argon2")

    def compute_digest(self, secret: str) -> str:
        """Return a deterministic keyed digest of secret, for unique indexes."""
        return hmac.new(self._key, secret.encode(), "sha256").hexdigest()

    async def hash_secret(self, secret: str) -> str:
        future = self._executor.submit(self._context.hash, self.compute_digest(secret))
        return await asyncio.wrap_future(future)

    async def verify_secret(self, secret: str, secret_hash: str) -> bool:
        digest = self.compute_digest(secret)
        future = self._executor.submit(self._context.verify, digest, secret_hash)
        return await asyncio.wrap_future(future)
