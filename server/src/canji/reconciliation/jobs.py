from canji.dependencies import Dependencies


def reconcile_ledger(dependencies: Dependencies) -> None:
    pass
