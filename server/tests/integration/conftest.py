import pytest

from canji.core.assets import AssetCode
from canji.integrations.chains.ethereum.keys import EthereumKeys
from canji.integrations.chains.ethereum.wallet import EthereumWallet
from canji.integrations.chains.keys import HOT_WALLET_PATH
from tests.integration.harness.ethereum import run_anvil_node
from tests.integration.harness.litecoin import run_litecoin_node


@pytest.fixture(scope="module")
def litecoin(tmp_path_factory):
    with run_litecoin_node(tmp_path_factory.mktemp("litecoin")) as node:
        yield node


@pytest.fixture(scope="module")
def anvil(tmp_path_factory):
    with run_anvil_node(tmp_path_factory.mktemp("anvil")) as node:
        yield node


@pytest.fixture
def ethereum_keys(tmp_path):
    EthereumKeys.create_key_file(tmp_path / "ethereum.key")
    return EthereumKeys.load_signing_key(tmp_path / "ethereum.key")


@pytest.fixture
def hot_wallet_address(ethereum_keys, anvil):
    """Holds 5 ETH and 500 USDT."""
    address = ethereum_keys.derive_address(HOT_WALLET_PATH)
    anvil.send_coins(address, "5", AssetCode.ETH)
    anvil.send_coins(address, "500", AssetCode.USDT)
    anvil.mine_until_final()
    return address


@pytest.fixture
def ethereum_wallet(ethereum_keys, hot_wallet_address, anvil):
    return EthereumWallet(
        anvil.node, ethereum_keys, start_block=anvil.node.get_block("latest").number
    )
