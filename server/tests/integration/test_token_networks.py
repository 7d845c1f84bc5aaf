"""USDT through the API and the jobs: on anvil as Ethereum and BNB Smart Chain, and on fake Tron."""

from datetime import timedelta
from decimal import Decimal
from unittest.mock import patch

import pytest

from canji.core.assets import Network
from canji.core.networks import NETWORKS
from canji.integrations.chains.keys import HOT_WALLET_PATH
from canji.integrations.chains.protocol import ChainPayment
from canji.integrations.provider import ProviderError
from dev.treasury import CAPITAL_BY_ASSET, compare_holdings
from tests.support.coins import dispatch_sends, get_deposit_address, send_coins
from tests.support.ledger import list_suspense_items

pytestmark = pytest.mark.integration

NODE_FIXTURE_NAMES = {Network.ETHEREUM: "anvil", Network.BSC: "bsc", Network.TRON: "tron"}


@pytest.fixture(params=NODE_FIXTURE_NAMES)
def network(request):
    return request.param


@pytest.fixture
def node(request, network):
    return request.getfixturevalue(NODE_FIXTURE_NAMES[network])


@pytest.fixture
def keys(node, tmp_path):
    return node.keys_class.create_key_file(tmp_path / "signing.key")


@pytest.fixture(autouse=True)
def wallet(network, node, keys, connect_wallets):
    """The hot wallet holds the capital that the ledger starts with."""
    for asset_code in ("USDT", NETWORKS[network].fee_asset_code):
        node.send_coins(
            keys.derive_address(HOT_WALLET_PATH), CAPITAL_BY_ASSET[asset_code], asset_code
        )
    node.mine_until_final()
    wallet = node.create_wallet(keys)
    connect_wallets({network: wallet}, node.token)
    return wallet


@pytest.fixture
def run_rounds(environment, node):
    def finalize_and_run_jobs(round_count):
        for _ in range(round_count):
            node.mine_until_final()
            environment.advance_clock(timedelta(minutes=5))

    return finalize_and_run_jobs


@pytest.fixture
def customer(create_customer):
    return create_customer(kyc_tier=1)


@pytest.fixture
def address(customer, network):
    return get_deposit_address(customer, "USDT", network=network)


@pytest.fixture
def recipient(node):
    return node.create_address()


@pytest.fixture
def request_send(customer, address, node, network, recipient, run_rounds):
    """The customer has deposited 100 USDT, which is swept. Each call sends 30."""
    node.send_coins(address, "100", "USDT")
    run_rounds(3)
    return lambda: send_coins(customer, "30", "USDT", recipient, network).raise_for_status()


def list_send_statuses(customer):
    return [send["status"] for send in customer.list_transactions(type="send")]


def get_differences(environment, network):
    """Return the differences of USDT and of the fee asset. Fails if the node gives no balance."""
    comparisons = compare_holdings(environment.dependencies)
    differences = {
        key.asset_code: item.difference for key, item in comparisons.items() if key.network
    }
    return differences["USDT"], differences[NETWORKS[network].fee_asset_code]


def test_deposit_is_credited_once_and_swept(customer, address, node, network, keys, run_rounds):
    node.send_coins(address, "25.000001", "USDT")

    run_rounds(3)

    [deposit] = customer.list_transactions()
    assert (deposit["status"], deposit["details"]["network"]) == ("completed", network)
    assert customer.get_available("USDT") == "25.000001"
    assert node.get_balance(keys.derive_address(HOT_WALLET_PATH), "USDT") == Decimal(
        "1000025.000001"
    )


def test_every_transfer_of_one_transaction_is_credited(
    create_customer, customer, address, node, network, run_rounds
):
    other_customer = create_customer()
    other_address = get_deposit_address(other_customer, "USDT", network=network)
    node.send_token_batch([(address, "1"), (other_address, "4"), (address, "1")])

    run_rounds(2)

    assert [owner.get_available("USDT") for owner in (customer, other_customer)] == [
        "2.000000",
        "4.000000",
    ]


def test_two_equal_sends_in_one_block_pay_twice(
    environment, customer, request_send, node, recipient, run_rounds
):
    request_send()
    request_send()

    environment.run_due_jobs()
    run_rounds(1)

    assert list_send_statuses(customer) == ["completed", "completed"]
    assert node.get_balance(recipient, "USDT") == 60


@pytest.mark.parametrize("is_broadcast", [False, True])
def test_send_pays_once_after_crash_at_broadcast(
    environment, customer, request_send, node, wallet, recipient, run_rounds, is_broadcast
):
    broadcast_transaction = wallet.broadcast_transaction

    def crash_worker(transaction):
        if is_broadcast:
            broadcast_transaction(transaction)
        raise SystemExit

    request_send()
    with patch.object(wallet, "broadcast_transaction", crash_worker), pytest.raises(SystemExit):
        dispatch_sends(environment.dependencies)
    # On Tron the bytes expire before a worker returns.
    for _ in range(4):
        node.mine_until_final()

    run_rounds(3)

    assert list_send_statuses(customer) == ["completed"]
    assert node.get_balance(recipient, "USDT") == 30


def test_send_that_reverts_is_refunded(
    environment, customer, request_send, node, network, wallet, run_rounds
):
    request_send()
    with patch.object(wallet, "broadcast_transaction", side_effect=ProviderError):
        dispatch_sends(environment.dependencies)

    node.set_token_paused(True)
    run_rounds(2)
    node.set_token_paused(False)

    assert list_send_statuses(customer) == ["reversed"]
    assert customer.get_available("USDT") == "100.000000"
    assert get_differences(environment, network) == (0, 0)


def test_holdings_match_ledger_through_deposit_sweep_and_send(
    environment, customer, address, node, network, recipient
):
    differences = []

    def run_round():
        node.mine_until_final()
        differences.append(get_differences(environment, network))
        environment.advance_clock(timedelta(minutes=5))
        differences.append(get_differences(environment, network))

    node.send_coins(address, "100", "USDT")
    run_round()
    send_coins(customer, "30", "USDT", recipient, network).raise_for_status()
    for _ in range(3):
        run_round()

    assert (node.get_balance(address, "USDT"), node.get_balance(recipient, "USDT")) == (0, 30)
    assert differences == [(0, 0)] * 8


def test_payment_outside_the_ledger_is_a_shortfall(environment, node, network, wallet, recipient):
    wallet.broadcast_transaction(wallet.sign_send(ChainPayment(node.token, recipient, Decimal(30))))
    node.mine_until_final()

    assert get_differences(environment, network)[0] == -30


@pytest.mark.parametrize("network", [Network.TRON])
def test_node_is_behind_only_a_cursor_beyond_its_final_blocks(node, wallet):
    node.mine_until_final()
    cursor = int(wallet.scanner.scan_deposits(None, lambda _: []).cursor)

    results = [wallet.scanner.is_node_behind(str(number)) for number in (cursor, cursor + 1)]

    assert results == [False, True]


@pytest.mark.parametrize("network", [Network.ETHEREUM, Network.TRON])
def test_deposit_to_blacklisted_address_goes_to_suspense(
    environment, customer, address, node, network, run_rounds
):
    node.blacklist_address(address)
    node.send_coins(address, "400", "USDT")

    run_rounds(2)

    assert customer.get_available("USDT") == "0.000000"
    assert list_suspense_items(environment) == [("blacklisted_address", "400.000000")]
    assert get_differences(environment, network) == (0, 0)


@pytest.mark.parametrize("network", [Network.ETHEREUM, Network.TRON])
def test_deposit_blacklisted_between_credit_and_sweep_is_a_shortfall(
    environment, customer, address, node, network, run_rounds
):
    node.send_coins(address, "400", "USDT")
    run_rounds(1)

    node.blacklist_address(address)
    run_rounds(1)

    assert customer.get_available("USDT") == "400.000000"
    assert get_differences(environment, network) == (-400, 0)


@pytest.mark.parametrize("network", [Network.ETHEREUM, Network.TRON])
def test_blacklisted_hot_wallet_is_a_shortfall_and_receives_no_sweep(
    environment, address, keys, node, network, run_rounds
):
    node.blacklist_address(keys.derive_address(HOT_WALLET_PATH))
    node.send_coins(address, "400", "USDT")

    run_rounds(3)

    assert node.get_balance(address, "USDT") == 400
    assert get_differences(environment, network) == (-1_000_000, 0)


@pytest.mark.parametrize("network", [Network.BSC])
def test_decimals_beyond_the_sixth_are_dropped(customer, address, node, run_rounds):
    for amount in ("0.000000999999999999", "1.000000999999999999"):
        node.send_coins(address, amount, "USDT")

    run_rounds(1)

    assert [deposit["amount"] for deposit in customer.list_transactions()] == ["1.000000"]
