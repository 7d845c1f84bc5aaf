from canji.dependencies import Dependencies


def pay_matured_investments(dependencies: Dependencies) -> None:
    pass
