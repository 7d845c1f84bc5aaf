from canji.dependencies import Dependencies


def dispatch_withdrawals(dependencies: Dependencies) -> None:
    pass
