"""Every category in the wallet RPC source of Bitcoin Core, Dash Core and Litecoin Core."""

from unittest.mock import Mock

import pytest

from canji.core.assets import AssetCode, Network
from canji.core.networks import ASSET_NETWORKS
from canji.integrations.chains.bitcoin.node import WalletEntries
from canji.integrations.chains.bitcoin.scanner import BitcoinScanner


def scan_states(entries):
    defaults = {"txid": "ab", "address": "X", "amount": 1, "vout": 0, "confirmations": 6}
    node = Mock()
    node.is_in_mempool.return_value = False
    node.get_transaction.return_value.confirmations = 0
    node.list_entries.return_value = WalletEntries(
        transactions=[defaults | entry for entry in entries], lastblock="cd"
    )
    scanner = BitcoinScanner(node, ASSET_NETWORKS[AssetCode.DASH, Network.DASH], 6)
    return [deposit.state for deposit in scanner.scan_deposits(None, set).deposits]


@pytest.mark.parametrize(
    ("entries", "expected_states"),
    [
        ([{"category": "receive"}], ["final"]),
        ([{"category": "hogex"}], ["final"]),
        ([{"category": "platform-transfer"}], ["final"]),
        ([{"category": "generate", "confirmations": 101}], ["final"]),
        ([{"category": "immature", "confirmations": 100}], ["pending"]),
        ([{"category": "from-a-later-release", "confirmations": 500}], ["pending"]),
        ([{"category": "orphan", "confirmations": 0}], []),
        ([{"category": "receive", "vout": None}], []),
        ([{"category": "send", "amount": -1}, {"category": "receive"}], []),
        ([{"category": "coinjoin", "amount": -1}, {"category": "receive"}], []),
    ],
)
def test_only_spendable_outputs_from_other_wallets_are_final(entries, expected_states):
    assert scan_states(entries) == expected_states
