import logging
from collections.abc import Iterator
from contextlib import contextmanager

from canji.core.shutdown import JobInterruptedError, raise_if_shutting_down

logger = logging.getLogger(__name__)


@contextmanager
def isolate_failure(item_description: str) -> Iterator[None]:
    """Log and suppress any exception, so that one item of a job does not stop the others.

    During a shutdown, raises JobInterruptedError instead of starting the item.
    """
    raise_if_shutting_down()
    try:
        yield
    except JobInterruptedError:
        raise
    except Exception:
        logger.exception("Job item failed: %s", item_description)
