from canji.dependencies import Dependencies
from canji.money.operations.dispatcher import dispatch_due_operations
from canji.money.operations.rechecks import recheck_finished_operations
from canji.money.transactions.notices import record_delay
from canji.products.withdrawals.handler import PayoutHandler


def dispatch_withdrawals(dependencies: Dependencies) -> None:
    handler = PayoutHandler(dependencies.bank_rail)
    dispatch_due_operations(
        dependencies,
        handler,
        record_delay=record_delay,
        thread_count=dependencies.settings.dispatch_concurrency,
    )


def recheck_withdrawals(dependencies: Dependencies) -> None:
    recheck_finished_operations(dependencies, PayoutHandler(dependencies.bank_rail))
