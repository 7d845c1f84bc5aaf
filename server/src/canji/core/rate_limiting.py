import math
import time
from collections.abc import Iterator
from contextlib import contextmanager
from http import HTTPStatus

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

    def refund_request(self, rate: str, *, scope: str, key: str) -> None:
        """Undo one call of enforce_limit."""
        self._strategy.hit(limits.parse(rate), scope, key, cost=-1)

    @contextmanager
    def count_attempt(self, rate: str, *, scope: str, key: str) -> Iterator[None]:
        """Like enforce_limit, but a provider or server failure inside the block is not counted."""
        self.enforce_limit(rate, scope=scope, key=key)
        try:
            yield
        except Exception as error:
            if not _is_client_error(error):
                self.refund_request(rate, scope=scope, key=key)
            raise


def _is_client_error(error: Exception) -> bool:
    return isinstance(error, ApiError) and error.code.http_status < HTTPStatus.INTERNAL_SERVER_ERROR
