from canji.dependencies import Dependencies


def dispatch_bill_payments(dependencies: Dependencies) -> None:
    pass
