from canji.coins.deposits.sweeps import advance_due_sweeps
from canji.coins.sends.handler import SendHandler
from canji.core.assets import Network
from canji.dependencies import Dependencies
from canji.money.operations.dispatcher import dispatch_due_operations
from canji.money.transactions.notices import record_delay


def dispatch_transactions(dependencies: Dependencies, network: Network) -> None:
    """Sends and sweeps share one job, because both can use the hot wallet's next nonce."""
    dispatch_due_operations(
        dependencies, SendHandler(dependencies, network), network=network, record_delay=record_delay
    )
    advance_due_sweeps(dependencies, network)
