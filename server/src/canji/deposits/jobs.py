from canji.dependencies import Dependencies


def scan_deposits(dependencies: Dependencies) -> None:
    pass


def sweep_deposits(dependencies: Dependencies) -> None:
    pass
