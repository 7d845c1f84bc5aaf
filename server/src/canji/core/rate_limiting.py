import math
import time

import limits

from canji.core.errors import ApiError, ErrorCode


class RateLimiter:
    def __init__(self, storage_url: str, **storage_options: float) -> None:
        storage = limits.storage.storage_from_string(storage_url, **storage_options)
        self._strategy = limits.strategies.FixedWindowRateLimiter(storage)

    def enforce_limit(self, rate: str, *, scope: str, key: str) -> None:
        """Count one request of key against a rate such as "20/hour". Raises rate_limited."""
        limit = limits.parse(rate)
        if not self._strategy.hit(limit, scope, key):
            reset_time = self._strategy.get_window_stats(limit, scope, key).reset_time
            raise ApiError(
                ErrorCode.RATE_LIMITED,
                f"scope={scope} exceeds rate={rate}",
                retry_after_seconds=math.ceil(reset_time - time.time()),
            )
