from canji.dependencies import Dependencies
from canji.money.operations.dispatcher import dispatch_due_operations
from canji.products.transfers.handler import TransferHandler


def dispatch_transfers(dependencies: Dependencies) -> None:
    dispatch_due_operations(dependencies, TransferHandler(dependencies))
