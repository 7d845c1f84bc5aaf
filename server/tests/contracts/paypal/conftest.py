from contextlib import closing

import httpx
import pytest
from pydantic import SecretStr

from canji.integrations.paypal.http import HttpPayPalGateway
from tests.support.environment import START_TIME


class StubPayPal:
    """Issues numbered access tokens, and answers other requests from a queue."""

    def __init__(self):
        self.now = START_TIME
        self.token_requests = []
        self.requests = []
        self.responses = []

    def get_time(self):
        return self.now

    def queue_response(self, status_code, body=None):
        self.responses.append(httpx.Response(status_code, json=body))

    def handle_request(self, request):
        if request.url.path == "/v1/oauth2/token":
            self.token_requests.append(request)
            body = {"access_token": f"token{len(self.token_requests)}", "expires_in": 3600}
            return httpx.Response(200, json=body)
        self.requests.append(request)
        if not self.responses:
            raise httpx.ReadTimeout("no response is queued")
        return self.responses.pop(0)


@pytest.fixture
def stub():
    return StubPayPal()


@pytest.fixture
def gateway(stub):
    gateway = HttpPayPalGateway(
        base_url="https://api.paypal.example",
        client_id="id",
        client_secret=SecretStr("secret"),
        webhook_id="WEBHOOK1",
        clock=stub,
        transport=httpx.MockTransport(stub.handle_request),
    )
    with closing(gateway):
        yield gateway
