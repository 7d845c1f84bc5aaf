from decimal import Decimal

from canji.core.money import ZERO
from dev.fakes.state_store import Collection, StateStore


class FakeFees:
    """The flat fee of one kind of payment. A payment keeps the fee that applied when it arrived."""

    def __init__(self, store: StateStore, name: str) -> None:
        self._name = name
        self._current_fees = Collection(store, "current_fees", Decimal)
        self._assigned_fees = Collection(store, f"{name}_fees", Decimal)

    def get_current_fee(self) -> Decimal:
        return self._current_fees.find_value(self._name) or ZERO

    def set_current_fee(self, fee: Decimal) -> None:
        self._current_fees.set_value(self._name, fee)

    def assign_fee(self, reference: str) -> None:
        if self._assigned_fees.find_value(reference) is None:
            self._assigned_fees.set_value(reference, self.get_current_fee())

    def get_fee(self, reference: str) -> Decimal:
        return self._assigned_fees.find_value(reference) or ZERO
