from contextlib import closing

import pytest
from pydantic import SecretStr

from canji.integrations.gateway_client import GatewayClient
from dev.gateway.app import GATEWAY_API_KEY, create_gateway_app
from tests.support.http_server import serve_app


@pytest.fixture(scope="session")
def shared_gateway():
    app = create_gateway_app(environment=None)
    with (
        serve_app(app) as url,
        closing(GatewayClient("gateway", url, SecretStr(GATEWAY_API_KEY))) as client,
    ):
        yield app, client


@pytest.fixture(params=["fake", "http"])
def select_adapter(request, shared_gateway, environment):
    """Runs a test twice: on a fake, and on its HTTP adapter calling that fake."""
    app, client = shared_gateway
    app.state.environment = environment
    return lambda fake, adapter_class: fake if request.param == "fake" else adapter_class(client)
