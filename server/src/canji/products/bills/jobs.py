from canji.dependencies import Dependencies
from canji.money.operations.dispatcher import dispatch_due_operations
from canji.money.operations.rechecks import recheck_finished_operations
from canji.money.transactions.notices import record_delay
from canji.products.bills.handler import BillHandler


def dispatch_bill_payments(dependencies: Dependencies) -> None:
    dispatch_due_operations(
        dependencies,
        BillHandler(dependencies),
        record_delay=record_delay,
        thread_count=dependencies.settings.dispatch_concurrency,
    )


def recheck_bill_payments(dependencies: Dependencies) -> None:
    recheck_finished_operations(dependencies, BillHandler(dependencies))
