from canji.dependencies import Dependencies
from canji.operations.dispatcher import dispatch_due_operations
from canji.sends.handler import SendHandler


def dispatch_sends(dependencies: Dependencies) -> None:
    dispatch_due_operations(dependencies, SendHandler(dependencies))
