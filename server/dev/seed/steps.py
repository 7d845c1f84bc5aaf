from collections.abc import Callable
from dataclasses import dataclass


@dataclass(frozen=True)
class SeedStep:
    """An action that runs with the clock set days_ago before the present."""

    days_ago: float
    action: Callable[[], object]
