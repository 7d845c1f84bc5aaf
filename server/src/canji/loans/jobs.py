from canji.dependencies import Dependencies


def process_due_loans(dependencies: Dependencies) -> None:
    pass
