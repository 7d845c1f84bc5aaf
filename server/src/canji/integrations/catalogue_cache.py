import logging
import threading
import time
from collections.abc import Callable
from typing import Generic, TypeVar

from cachetools import TTLCache

from canji.integrations.provider import ProviderError

logger = logging.getLogger(__name__)

REFRESH_INTERVAL_SECONDS = 300
MAX_KEY_COUNT = 100

ItemT = TypeVar("ItemT")


class CatalogueCache(Generic[ItemT]):
    """Caches lists that seldom change. The previous list is served until a refresh succeeds."""

    def __init__(self, get_time: Callable[[], float] = time.monotonic) -> None:
        self._lock = threading.Lock()
        self._fresh_keys = TTLCache[str, bool](MAX_KEY_COUNT, REFRESH_INTERVAL_SECONDS, get_time)
        self._items_by_key: dict[str, list[ItemT]] = {}

    def list_items(self, key: str, fetch_items: Callable[[], list[ItemT]]) -> list[ItemT]:
        """Raises ProviderError only if fetch_items has never succeeded for key."""
        if self._claim_refresh(key) or key not in self._items_by_key:
            try:
                self._items_by_key[key] = fetch_items()
            except ProviderError as error:
                if key not in self._items_by_key:
                    raise
                logger.warning("Serving a cached list: key=%s error=%s", key, error)
        return list(self._items_by_key[key])

    def _claim_refresh(self, key: str) -> bool:
        """Return True to one caller in each interval."""
        with self._lock:
            if key in self._fresh_keys:
                return False
            self._fresh_keys[key] = True
            return True
