import threading
from collections.abc import Iterator
from contextlib import contextmanager

from canji.core.metrics import PROVIDER_CALLS, PROVIDER_ERRORS
from canji.integrations.provider import ProviderBusyError, ProviderError

MAX_CONCURRENT_CALLS = 24


class CallLimiter:
    """Bounds the callers in this process that can wait for one provider, and counts their calls."""

    def __init__(self, provider_name: str) -> None:
        self._provider_name = provider_name
        self._semaphore = threading.Semaphore(MAX_CONCURRENT_CALLS)
        self._call_counter = PROVIDER_CALLS.labels(provider_name)
        self._error_counter = PROVIDER_ERRORS.labels(provider_name)

    @contextmanager
    def admit_call(self) -> Iterator[None]:
        """Raises ProviderBusyError at once, because a queued caller would also hold a thread."""
        self._call_counter.inc()
        with self._error_counter.count_exceptions(ProviderError):
            if not self._semaphore.acquire(blocking=False):
                raise ProviderBusyError(
                    f"provider={self._provider_name} has call_count={MAX_CONCURRENT_CALLS} open"
                )
            try:
                yield
            finally:
                self._semaphore.release()
