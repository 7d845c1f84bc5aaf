from canji.dependencies import Dependencies


def dispatch_sends(dependencies: Dependencies) -> None:
    pass
