from datetime import datetime, timedelta

from canji.core.clock import Clock
from dev.fakes.state_store import Collection, StateStore


class OffsetClock:
    """A base clock plus a stored offset."""

    def __init__(self, base_clock: Clock, store: StateStore) -> None:
        self._base_clock = base_clock
        self._stored_offsets = Collection(store, "clock", timedelta)
        self._offset = self._stored_offsets.find_value("offset") or timedelta()

    def get_time(self) -> datetime:
        return self._base_clock.get_time() + self._offset

    def set_offset(self, offset: timedelta) -> None:
        self._offset = offset
        self._stored_offsets.set_value("offset", offset)

    def advance_time(self, duration: timedelta) -> None:
        self.set_offset(self._offset + duration)
