from fastapi import Depends, Request

from canji.dependencies import AppDependencies


def enforce_client_address_limit(request: Request, dependencies: AppDependencies) -> None:
    """Count the request against its route's limit per client address. Raises rate_limited."""
    dependencies.rate_limiter.enforce_limit(
        dependencies.settings.client_address_rate_limit,
        scope=request.scope["route"].name,
        key=request.client.host if request.client else "",
    )


CLIENT_ADDRESS_LIMIT = Depends(enforce_client_address_limit)
