"""What sets BNB Smart Chain apart from Ethereum."""

from dataclasses import replace

import pytest

from canji.integrations.chains.ethereum.wallet import EthereumWallet
from canji.integrations.chains.keys import HOT_WALLET_PATH
from canji.integrations.provider import ProviderError
from tests.integration.harness.rpc_proxy import reply_with_error

pytestmark = pytest.mark.integration

reply_with_limit_error = reply_with_error(-32005)


@pytest.fixture
def wallet(bsc, ethereum_keys):
    for asset_code in ("USDT", "BNB"):
        bsc.send_coins(ethereum_keys.derive_address(HOT_WALLET_PATH), "100", asset_code)
    bsc.mine_until_final()
    return bsc.create_wallet(ethereum_keys)


@pytest.fixture
def scan_deposits(wallet):
    addresses = {wallet.create_deposit_address(1)}
    return lambda cursor=None: wallet.scanner.scan_deposits(cursor, addresses.intersection)


def mine_deposit(bsc, wallet, *, after_block_count):
    bsc.mine_blocks(after_block_count)
    bsc.send_coins(wallet.create_deposit_address(1), "7", "USDT")
    bsc.mine_until_final()


def count_blocks(log_params):
    [log_filter] = log_params
    return int(log_filter["toBlock"], 16) - int(log_filter["fromBlock"], 16) + 1


def test_backlog_is_read_in_ranges(bsc, wallet, scan_deposits, monkeypatch):
    mine_deposit(bsc, wallet, after_block_count=510)
    queries = []
    monkeypatch.setitem(bsc.rpc_overrides, "eth_getLogs", queries.append)

    first_scan = scan_deposits()
    second_scan = scan_deposits(first_scan.cursor)

    assert (first_scan.has_backlog, second_scan.has_backlog) == (True, False)
    assert [deposit.amount for deposit in second_scan.deposits] == [7]
    assert [count_blocks(params) for params in queries] == [500, 2, 12]


def test_refused_log_query_gives_no_cursor(bsc, wallet, scan_deposits, monkeypatch):
    mine_deposit(bsc, wallet, after_block_count=1)
    with monkeypatch.context() as patch:
        patch.setitem(bsc.rpc_overrides, "eth_getLogs", reply_with_limit_error)
        with pytest.raises(ProviderError, match="code=-32005"):
            scan_deposits()

    assert [deposit.amount for deposit in scan_deposits().deposits] == [7]


def test_range_over_the_node_limit_is_split(bsc, wallet, scan_deposits, monkeypatch):
    def limit_range(params):
        return reply_with_limit_error(params) if count_blocks(params) > 5 else None

    mine_deposit(bsc, wallet, after_block_count=20)
    monkeypatch.setitem(bsc.rpc_overrides, "eth_getLogs", limit_range)

    assert [deposit.amount for deposit in scan_deposits().deposits] == [7]


def test_token_with_other_decimals_is_neither_scanned_nor_sent(bsc, ethereum_keys):
    token = replace(bsc.token, decimals=6)
    wallet = EthereumWallet(replace(bsc.node, assets=[token]), ethereum_keys, start_block=0)

    with pytest.raises(ProviderError, match="has decimals=18, expected 6"):
        wallet.scanner.scan_deposits(None, set)
    with pytest.raises(ProviderError, match="has decimals=18, expected 6"):
        wallet.sign_send(bsc.build_payment("USDT", bsc.create_address(), 5))


def test_bnb_is_not_a_deposit(bsc, wallet, scan_deposits):
    bsc.send_coins(wallet.create_deposit_address(1), "1", "BNB")
    bsc.mine_until_final()

    assert scan_deposits().deposits == []


@pytest.mark.parametrize(("fee_gwei", "expected"), [(2, ("confirmed", 5)), (3, ("conflicted", 0))])
def test_send_is_cancelled_once_the_priority_fee_has_more_than_doubled(
    bsc, wallet, monkeypatch, fee_gwei, expected
):
    def suggest_fee(gwei):
        monkeypatch.setitem(
            bsc.rpc_overrides, "eth_maxPriorityFeePerGas", lambda _: {"result": hex(gwei * 10**9)}
        )

    recipient = bsc.create_address()
    suggest_fee(1)
    send = wallet.sign_send(bsc.build_payment("USDT", recipient, 5))
    suggest_fee(fee_gwei)

    wallet.broadcast_transaction(send)
    bsc.mine_until_final()

    assert bsc.node.get_block("latest").base_fee_per_gas == 0
    assert (
        wallet.tracker.query_transaction(send).state,
        bsc.get_balance(recipient, "USDT"),
    ) == expected
