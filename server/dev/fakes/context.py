from dataclasses import dataclass

from canji.core.clock import Clock
from canji.core.settings import Settings
from dev.fakes.rail import FakeRail, RailName
from dev.fakes.state_store import StateStore


@dataclass(frozen=True)
class FakeContext:
    """What every fake provider is built from."""

    settings: Settings
    clock: Clock
    store: StateStore
    rails: dict[RailName, FakeRail]
