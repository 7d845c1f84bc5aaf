"""Ends jobs between their items once the process has been told to stop."""

import threading

# A signal applies to the whole process, so this is not one of the Dependencies.
shutdown_requested = threading.Event()


class JobInterruptedError(Exception):
    """The job stopped early. Its next run finds the remaining work in the database."""


def raise_if_shutting_down() -> None:
    """Raises JobInterruptedError."""
    if shutdown_requested.is_set():
        raise JobInterruptedError
