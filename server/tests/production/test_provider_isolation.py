import asyncio
import threading
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing, contextmanager

import pytest
from fastapi import FastAPI
from fastapi.responses import StreamingResponse
from prometheus_client import REGISTRY
from pydantic import SecretStr

from canji.integrations.banks.http import HttpBankRail
from canji.integrations.billers.http import HttpBiller
from canji.integrations.billers.protocol import BillCategory
from canji.integrations.gateway_client import GatewayClient
from canji.integrations.provider import ProviderBusyError, ProviderError
from canji.integrations.provider_client import ProviderClient
from tests.support.http_server import serve_app


class StubProvider:
    def __init__(self):
        self.received_lookups = threading.Semaphore(0)
        self.can_reply = threading.Event()
        self.list_requests = []
        self.app = FastAPI()
        self.app.post("/account-lookups")(self.resolve_account)
        self.app.get("/payouts/{reference}")(lambda: {"status": "succeeded"})
        self.app.get("/banks")(self.list_items)
        self.app.get("/bill-providers")(self.list_items)
        self.app.get("/endless")(lambda: StreamingResponse(generate_endless_body()))

    def resolve_account(self):
        self.received_lookups.release()
        self.can_reply.wait()
        return {"account": None}

    def list_items(self, category="banks"):
        self.list_requests.append(category)
        return {"banks": [], "providers": []}


async def generate_endless_body():
    while True:
        yield b" "
        await asyncio.sleep(0)


@pytest.fixture
def provider():
    return StubProvider()


@pytest.fixture
def url(provider):
    with serve_app(provider.app) as url:
        yield url


@pytest.fixture
def clients(url):
    with (
        closing(GatewayClient("stub", url, SecretStr("key"))) as client,
        closing(GatewayClient("stub_payouts", url, SecretStr("key"))) as payout_client,
    ):
        yield client, payout_client


@pytest.fixture
def bank_rail(clients):
    return HttpBankRail(*clients)


def resolve_account(bank_rail):
    return bank_rail.resolve_account("058", "0123456789")


@contextmanager
def hang_lookups(provider, bank_rail):
    with ThreadPoolExecutor(24) as executor:
        try:
            for _ in range(24):
                executor.submit(resolve_account, bank_rail)
                assert provider.received_lookups.acquire(timeout=30)
            yield
        finally:
            provider.can_reply.set()


def test_25th_concurrent_call_is_refused_unsent(provider, bank_rail):
    with hang_lookups(provider, bank_rail), pytest.raises(ProviderBusyError):
        resolve_account(bank_rail)

    assert not provider.received_lookups.acquire(blocking=False)
    assert resolve_account(bank_rail) is None


def test_hung_lookups_do_not_stop_payouts(provider, bank_rail):
    with hang_lookups(provider, bank_rail):
        assert bank_rail.query_payout("CJ-1").status == "succeeded"


def test_reply_that_never_stops_arriving_times_out(url):
    with closing(ProviderClient("stub", base_url=url, timeout_seconds=0.1)) as client:
        request = client.build_request("GET", "/endless", timeout=None)

        with (
            pytest.raises(ProviderError, match="endless: TimeoutError"),
            client.send_request(request, description="endless"),
        ):
            pass


def test_only_failed_calls_count_as_errors(bank_rail):
    def get_error_count():
        return REGISTRY.get_sample_value("canji_provider_errors_total", {"provider": "stub"})

    initial_count = get_error_count()

    bank_rail.list_banks()
    with pytest.raises(ProviderError, match="status=404"):
        bank_rail.fetch_balance()

    assert get_error_count() - initial_count == 1


def test_each_list_is_requested_once(provider, bank_rail, clients):
    biller = HttpBiller(*clients)

    for _ in range(2):
        bank_rail.list_banks()
        biller.list_providers(BillCategory.TV)
        biller.list_providers(BillCategory.DATA)

    assert provider.list_requests == ["banks", "tv", "data"]
