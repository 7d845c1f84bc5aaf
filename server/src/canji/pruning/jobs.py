from canji.dependencies import Dependencies


def prune_expired_rows(dependencies: Dependencies) -> None:
    pass
