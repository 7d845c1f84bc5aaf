from decimal import Decimal

from canji.core.money import ZERO
from dev.fakes.state_store import Collection, StateStore


class FakeBalance:
    """What a fake provider holds for the platform in one asset. It never reads the ledger."""

    def __init__(self, store: StateStore, name: str) -> None:
        self._name = name
        self._lock = store.lock
        self._amounts = Collection(store, "balances", Decimal)

    def get_amount(self) -> Decimal:
        return self._amounts.find_value(self._name) or ZERO

    def add_amount(self, change: Decimal) -> None:
        with self._lock:
            self._amounts.set_value(self._name, self.get_amount() + change)
