import re
from uuid import uuid4

from fastapi.routing import iter_route_contexts


def list_routes(routes, prefix=""):
    """Return "METHOD path" for each production HTTP route, those of sub-applications included."""
    names = []
    for context in iter_route_contexts(routes):
        path = prefix + context.path
        names += [f"{method} {path}" for method in context.methods or ()]
        names += list_routes(getattr(context, "routes", []), path)
    return [name for name in names if " /dev" not in name]


def fill_route(route, resource_id=None):
    """Return the method and path of route, with resource_id or a random id as each parameter."""
    return re.sub(r"{\w+}", str(resource_id or uuid4()), route).split(" ")
