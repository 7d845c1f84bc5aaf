from canji.dependencies import Dependencies


def dispatch_transfers(dependencies: Dependencies) -> None:
    pass
