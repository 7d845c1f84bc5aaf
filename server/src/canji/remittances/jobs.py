from canji.dependencies import Dependencies


def release_held_remittances(dependencies: Dependencies) -> None:
    pass
