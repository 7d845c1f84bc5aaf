import logging
from collections.abc import Iterator
from contextlib import contextmanager

logger = logging.getLogger(__name__)


@contextmanager
def isolate_failure(item_description: str) -> Iterator[None]:
    """Log and suppress any exception, so that one item of a job does not stop the others."""
    try:
        yield
    except Exception:
        logger.exception("Job item failed: %s", item_description)
