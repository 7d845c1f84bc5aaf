from canji.dependencies import Dependencies


def expire_ussd_requests(dependencies: Dependencies) -> None:
    pass
