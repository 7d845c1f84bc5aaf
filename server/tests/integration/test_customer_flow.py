"""Customers on the production entries and real nodes, with the default SQLite database."""

import json
import sys
from contextlib import closing
from decimal import Decimal

import pytest
from eth_account import Account

from canji.core.assets import AssetCode
from canji.core.database import Database
from canji.integrations.chains.ethereum.keys import EthereumKeys
from canji.integrations.chains.keys import HOT_WALLET_PATH
from canji.integrations.chains.tron.keys import TronKeys
from tests.integration.harness.customers import (
    request_withdrawal,
    sign_up_customer,
    wait_for_completion,
)
from tests.integration.harness.deployment import run_deployment
from tests.integration.harness.processes import Process, wait_until
from tests.integration.harness.settings import build_chain_settings
from tests.support.accounts import request_sign_in_code
from tests.support.coins import get_deposit_address, send_coins
from tests.support.environment import record_test_capital
from tests.support.ledger import list_ledger_violations
from tests.support.responses import get_error
from tests.support.trades import execute_swap

pytestmark = pytest.mark.integration


@pytest.fixture(scope="module")
def directory(tmp_path_factory):
    return tmp_path_factory.mktemp("deployment")


@pytest.fixture(scope="module")
def key_path(directory):
    EthereumKeys.create_key_file(directory / "ethereum.key")
    return directory / "ethereum.key"


@pytest.fixture(scope="module")
def deployment(directory, key_path, litecoin, anvil, bsc, tron):
    litecoin_wallet = litecoin.create_wallet("canji")
    database_url = f"sqlite:///{directory / 'canji.sqlite3'}"
    chain_settings = build_chain_settings(
        litecoin_wallet=litecoin_wallet,
        anvil=anvil,
        bsc=bsc,
        tron=tron,
        tron_keys=TronKeys.create_key_file(directory / "tron.key"),
        ethereum_keys=EthereumKeys.load_signing_key(key_path),
    )
    with run_deployment(
        directory,
        database_url,
        extra_settings=chain_settings,
        worker_settings={
            "ETHEREUM_KEY_FILE": str(key_path),
            "TRON_KEY_FILE": str(directory / "tron.key"),
            "LITECOIN_RPC_URL": litecoin_wallet.url,
        },
    ) as deployment:
        record_test_capital(database_url)
        yield deployment
    with closing(Database(database_url)) as database:
        assert list_ledger_violations(database) == []


def broadcast_send(customer, amount, asset_code, address, network=None):
    """Request a send and return its transaction once a worker has broadcast it."""

    def request_send():
        response = send_coins(customer, amount, asset_code, address, network)
        # A scan credits its deposits before it reads the hot wallet.
        is_unfunded = get_error(response) == (422, "network_unavailable")
        return None if is_unfunded else response.raise_for_status().json()

    send = wait_until(request_send, "a reading of the hot wallet")
    wait_until(lambda: customer.get_transaction(send["id"])["externalRef"], "the broadcast")
    return send


def test_customer_deposits_swaps_withdraws_and_sends_litecoin(deployment, litecoin):
    customer = sign_up_customer(deployment)
    recipient = litecoin.external_wallet.create_address()

    litecoin.send_coins(get_deposit_address(customer, "LTC"), "1")
    litecoin.mine_blocks(6)
    wait_until(lambda: customer.get_available("LTC") == "1.00000000", "the deposit")

    execute_swap(customer, "0.25", "LTC", "NGN").raise_for_status()
    withdrawal = request_withdrawal(customer, "30000")
    wait_for_completion(customer, withdrawal)

    send = broadcast_send(customer, "0.5", "LTC", recipient)
    litecoin.mine_blocks(6)
    wait_for_completion(customer, send)

    assert customer.get_available("LTC") == "0.25000000"
    assert customer.get_available("NGN") == "9897.00"
    assert litecoin.external_wallet.get_received_amount(recipient) == Decimal("0.5")
    assert deployment.list_rail_references("payouts") == [withdrawal["reference"]]
    types = [transaction["type"] for transaction in customer.list_transactions()]
    assert types == ["send", "withdraw", "swap", "receive"]


def test_swept_ether_deposit_pays_send(deployment, anvil, key_path):
    customer = sign_up_customer(deployment)
    recipient = Account.create().address
    hot_wallet_address = EthereumKeys.load_signing_key(key_path).derive_address(HOT_WALLET_PATH)

    anvil.send_coins(get_deposit_address(customer, "ETH"), "1", AssetCode.ETH)
    anvil.mine_until_final()
    wait_until(lambda: anvil.call_method("txpool_content")["pending"], "the sweep")
    anvil.mine_until_final()
    send = broadcast_send(customer, "0.5", "ETH", recipient)
    anvil.mine_until_final()
    wait_for_completion(customer, send)

    assert customer.get_available("ETH") == "0.500000000000000000"
    assert anvil.get_balance(recipient, AssetCode.ETH) == Decimal("0.5")
    assert Decimal("0.499") < anvil.get_balance(hot_wallet_address, AssetCode.ETH) < Decimal("0.5")
    stored_paths = [*key_path.parent.glob("*.log"), *key_path.parent.glob("canji.sqlite3*")]
    assert [path for path in stored_paths if key_path.read_bytes() in path.read_bytes()] == []


@pytest.mark.parametrize(
    ("network", "key_name", "fee_asset_code"),
    [("bsc", "ethereum.key", "BNB"), ("tron", "tron.key", "TRX")],
)
def test_tether_send_is_paid_once_although_the_worker_is_killed(
    request, deployment, directory, network, key_name, fee_asset_code
):
    node, customer = request.getfixturevalue(network), sign_up_customer(deployment)
    recipient = node.create_address()
    keys = node.keys_class.load_signing_key(directory / key_name)
    for asset_code in ("USDT", fee_asset_code):
        node.send_coins(keys.derive_address(HOT_WALLET_PATH), "100", asset_code)
    node.send_coins(get_deposit_address(customer, "USDT", network=network), "50", "USDT")
    node.mine_until_final()
    wait_until(lambda: customer.get_available("USDT") == "50.000000", "the deposit")

    send = broadcast_send(customer, "20", "USDT", recipient, network)
    with deployment.workers[0].simulate_crash():
        node.mine_until_final()
    wait_for_completion(customer, send)

    assert customer.get_available("USDT") == "30.000000"
    assert node.get_balance(recipient, "USDT") == 20


def test_sign_in_code_reaches_smtp_server(deployment):
    customer = sign_up_customer(deployment)

    request_sign_in_code(customer.client, customer.email).raise_for_status()

    deployment.smtp.wait_for_log(f"To: {customer.email}")


def test_request_log_has_request_id_and_no_request_values(deployment):
    customer = sign_up_customer(deployment)

    response = customer.get("/v1/bank-account-lookup", bankCode="058", accountNumber="9876543210")

    log = deployment.apis[0].read_log()
    request_id = response.headers["X-Request-ID"]
    records = [json.loads(line) for line in log.splitlines()]
    [record] = [record for record in records if record.get("request_id") == request_id]
    assert (record["method"], record["route"], record["status"]) == (
        "GET",
        "resolve_bank_account",
        200,
    )
    private_values = ("9876543210", customer.access_token, customer.phone, customer.email)
    assert [value for value in private_values if value in log] == []


def test_production_processes_cannot_import_dev(deployment, directory):
    command = [sys.executable, "-c", "import canji.main, canji.beat; import dev"]
    with Process(
        "import", command, directory=directory, environment=deployment.settings
    ) as process:
        process.wait_for_exit()

    assert process.read_log().endswith("No module named 'dev'\n")
