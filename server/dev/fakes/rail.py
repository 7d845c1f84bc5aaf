"""The behaviour that fake providers share: a mode, and a record of received operations."""

from collections.abc import Callable
from dataclasses import dataclass
from enum import StrEnum, auto

from canji.integrations.provider import ProviderError, ProviderStatus
from dev.fakes.state_store import Collection, StateStore


class RailName(StrEnum):
    PAYOUTS = auto()
    BILLS = auto()
    CHAINS = auto()
    PRICES = auto()
    FUNDING = auto()
    BANK_LOOKUP = auto()
    BILL_LOOKUP = auto()
    PAYPAL = auto()
    IDENTITY = auto()
    SMS = auto()
    EMAIL = auto()
    PUSH = auto()


class RailMode(StrEnum):
    SUCCEED = auto()
    PENDING = auto()
    FAIL = auto()
    # The provider receives the request but does not reply.
    TIMEOUT = auto()


STATUS_BY_MODE = {
    RailMode.SUCCEED: ProviderStatus.SUCCEEDED,
    RailMode.PENDING: ProviderStatus.PENDING,
    RailMode.FAIL: ProviderStatus.FAILED,
}


# A bank or biller debits a payment when it accepts it, and returns the amount if it fails.
DEBITED_STATUSES = (ProviderStatus.PENDING, ProviderStatus.SUCCEEDED)

# A StatusListener takes an operation's reference, its previous status and its new status.
StatusListener = Callable[[str, ProviderStatus, ProviderStatus], None]


@dataclass(frozen=True)
class ReceivedOperation:
    reference: str
    status: ProviderStatus


class FakeRail:
    def __init__(self, store: StateStore, name: RailName) -> None:
        self._name = name
        self._lock = store.lock
        self._modes = Collection(store, "rail_modes", RailMode)
        self._operations = Collection(store, f"{name}_operations", ReceivedOperation)
        self.status_listeners: list[StatusListener] = []

    def get_mode(self) -> RailMode:
        return self._modes.find_value(self._name) or RailMode.SUCCEED

    def set_mode(self, mode: RailMode) -> None:
        self._modes.set_value(self._name, mode)

    def require_availability(self) -> None:
        """For calls that move no money. Raises ProviderError in the fail and timeout modes."""
        if self.get_mode() in (RailMode.FAIL, RailMode.TIMEOUT):
            raise ProviderError(f"rail={self._name} has mode={self.get_mode()}")

    def require_reply(self) -> None:
        """Raises ProviderError in the timeout mode."""
        if self.get_mode() is RailMode.TIMEOUT:
            raise ProviderError(f"rail={self._name} has mode={RailMode.TIMEOUT}")

    def submit_operation(self, reference: str) -> ProviderStatus:
        """Receive reference, once. Raises ProviderError in the timeout mode."""
        with self._lock:
            if self._operations.find_value(reference) is None:
                self.set_status(reference, ProviderStatus.PENDING)
            return self.query_operation(reference)

    def query_operation(self, reference: str) -> ProviderStatus:
        """The mode decides an unfinished operation. Raises ProviderError in the timeout mode."""
        with self._lock:
            self.require_reply()
            mode = self.get_mode()
            operation = self._operations.find_value(reference)
            if operation is None:
                return ProviderStatus.NOT_FOUND
            if operation.status is not ProviderStatus.PENDING:
                return operation.status
            self.set_status(reference, STATUS_BY_MODE[mode])
            return STATUS_BY_MODE[mode]

    def set_status(self, reference: str, status: ProviderStatus) -> None:
        with self._lock:
            previous = self._operations.find_value(reference)
            self._operations.set_value(reference, ReceivedOperation(reference, status))
            previous_status = previous.status if previous else ProviderStatus.NOT_FOUND
            for listener in self.status_listeners:
                listener(reference, previous_status, status)

    def list_operations(self) -> list[ReceivedOperation]:
        return self._operations.list_values()
