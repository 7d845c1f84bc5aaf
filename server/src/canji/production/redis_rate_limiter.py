import logging
import time
from collections.abc import Callable
from functools import partial

from redis import RedisError

from canji.core.rate_limiting import RateLimiter

logger = logging.getLogger(__name__)

# A request waits for its counter, so this is shorter than the timeout of a live event.
COUNTER_TIMEOUT_SECONDS = 0.25
RETRY_DELAY_SECONDS = 5


class RedisRateLimiter(RateLimiter):
    """Counts across processes in Redis, and within this process while Redis is unavailable."""

    def __init__(self, redis_url: str) -> None:
        super().__init__(
            redis_url,
            socket_timeout=COUNTER_TIMEOUT_SECONDS,
            socket_connect_timeout=COUNTER_TIMEOUT_SECONDS,
        )
        self._local_limiter = RateLimiter("memory://")
        self._retry_time = 0.0

    def enforce_limit(self, rate: str, *, scope: str, key: str) -> None:
        if not self._update_redis(partial(super().enforce_limit, rate, scope=scope, key=key)):
            self._local_limiter.enforce_limit(rate, scope=scope, key=key)

    def refund_request(self, rate: str, *, scope: str, key: str) -> None:
        if not self._update_redis(partial(super().refund_request, rate, scope=scope, key=key)):
            self._local_limiter.refund_request(rate, scope=scope, key=key)

    def _update_redis(self, update_counter: Callable[[], None]) -> bool:
        """Return False if Redis is unavailable."""
        if time.monotonic() < self._retry_time:
            return False
        try:
            update_counter()
        except RedisError as error:
            logger.warning("Counting requests in this process only: error=%r", error)
            self._retry_time = time.monotonic() + RETRY_DELAY_SECONDS
            return False
        return True
