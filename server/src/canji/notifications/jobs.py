from canji.dependencies import Dependencies


def send_push_notifications(dependencies: Dependencies) -> None:
    pass
