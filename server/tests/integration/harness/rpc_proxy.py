"""Makes a JSON-RPC node reply as another client, or a faulty one, would."""

from contextlib import contextmanager
from typing import Annotated

import httpx
from fastapi import Body, FastAPI, Response

from tests.support.http_server import serve_app


def reply_with_null(_params):
    return {"result": None}


def reply_with_error(code):
    return lambda _params: {"error": {"code": code, "message": "refused by the proxy"}}


@contextmanager
def run_rpc_proxy(node_url, overrides):
    """Yield a URL. overrides maps a method to a function of its params; None is forwarded."""
    app = FastAPI()

    @app.post("/")
    def forward_request(body: Annotated[dict | list, Body()]):
        override = isinstance(body, dict) and overrides.get(body["method"])
        if override and (reply := override(body["params"])):
            return {"jsonrpc": "2.0", "id": body["id"], **reply}
        return Response(client.post(node_url, json=body).content)

    with httpx.Client() as client, serve_app(app) as url:
        yield url
