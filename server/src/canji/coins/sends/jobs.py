from canji.coins.sends.handler import SendHandler
from canji.dependencies import Dependencies
from canji.money.operations.dispatcher import dispatch_due_operations


def dispatch_sends(dependencies: Dependencies) -> None:
    dispatch_due_operations(dependencies, SendHandler(dependencies))
