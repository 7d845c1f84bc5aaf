from canji.automation.cash_outs.runs import cash_out_deposit, list_due_deposits
from canji.core.failure_isolation import isolate_failure
from canji.dependencies import Dependencies


def run_cash_outs(dependencies: Dependencies) -> None:
    with dependencies.begin_read() as uow:
        due_deposits = list_due_deposits(uow)

    for rule_id, deposit_id in due_deposits:
        with isolate_failure(f"deposit_id={deposit_id}"), dependencies.begin_write() as uow:
            cash_out_deposit(uow, rule_id=rule_id, deposit_id=deposit_id)
