from canji.bills.handler import BillHandler
from canji.dependencies import Dependencies
from canji.operations.dispatcher import dispatch_due_operations
from canji.operations.rechecks import recheck_finished_operations


def dispatch_bill_payments(dependencies: Dependencies) -> None:
    dispatch_due_operations(dependencies, BillHandler(dependencies))


def recheck_bill_payments(dependencies: Dependencies) -> None:
    recheck_finished_operations(dependencies, BillHandler(dependencies))
