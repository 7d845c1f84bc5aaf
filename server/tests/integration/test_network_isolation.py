"""The worker's tasks, with their Redis locks, while one network's node does not reply."""

import threading
from concurrent.futures import ThreadPoolExecutor
from decimal import Decimal

import pytest
from redis import Redis

from canji.core.assets import AssetCode, Network
from canji.production.celery_app import create_celery_app
from canji.production.tasks import register_tasks
from tests.integration.harness.deployment import create_redis_process
from tests.integration.harness.processes import TIMEOUT_SECONDS
from tests.support.coins import BITCOIN_ADDRESS, TRON_ADDRESS, get_deposit_address, send_coins

pytestmark = pytest.mark.integration

LITECOIN_ADDRESS = "ltc1qfw270kzncm302z5c0wl079kghlz62zvzw7wm73"


@pytest.fixture
def tasks(environment, tmp_path):
    with create_redis_process(tmp_path) as process, Redis(port=process.port) as redis:
        process.wait_for_port()
        app = create_celery_app(f"redis://127.0.0.1:{process.port}/0")
        register_tasks(app, environment.dependencies, redis)
        yield app.tasks


@pytest.fixture
def customer(create_customer):
    customer = create_customer(kyc_tier=1, BTC="0.01", LTC="1", USDT="20")
    send_coins(customer, "0.001", "BTC", BITCOIN_ADDRESS).raise_for_status()
    return customer


@pytest.fixture
def hung_bitcoin_jobs(environment, customer, tasks, monkeypatch):
    """Both Bitcoin jobs are inside a call to the node until the test ends."""
    gateway = environment.chain_gateway
    barrier = threading.Barrier(3, timeout=TIMEOUT_SECONDS)

    def wait_for_test(*_arguments, **_options):
        barrier.wait()
        barrier.wait()
        raise TimeoutError

    with ThreadPoolExecutor() as executor:
        with monkeypatch.context() as patch:
            patch.setattr(gateway, "sign_send", wait_for_test)
            patch.setattr(gateway, "scan_deposits", wait_for_test)
            executor.submit(tasks["dispatch_bitcoin"])
            executor.submit(tasks["scan_bitcoin"])
            barrier.wait()
        yield
        barrier.wait()


def test_sends_on_other_networks_complete(customer, tasks, hung_bitcoin_jobs):
    send_coins(customer, "1", "LTC", LITECOIN_ADDRESS)
    send_coins(customer, "20", "USDT", TRON_ADDRESS, "tron")

    tasks["dispatch_litecoin"]()
    tasks["dispatch_tron"]()

    statuses = {
        send["assetCode"]: send["status"] for send in customer.list_transactions(type="send")
    }
    assert statuses == {"BTC": "pending", "LTC": "completed", "USDT": "completed"}


def test_deposit_on_another_network_is_credited(environment, customer, tasks, hung_bitcoin_jobs):
    gateway, address = environment.chain_gateway, get_deposit_address(customer, "LTC")
    gateway.mine_deposit(
        gateway.create_deposit(AssetCode.LTC, Network.LITECOIN, address, Decimal(2)), 6
    )

    tasks["scan_litecoin"]()

    assert customer.get_available("LTC") == "3.00000000"
