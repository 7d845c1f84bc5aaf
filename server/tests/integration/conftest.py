from dataclasses import replace

import pytest
from sqlmodel import delete

from canji.coins.deposits.models import DepositCursor
from canji.core.assets import AssetCode, Network
from canji.integrations.chains.ethereum.keys import EthereumKeys
from canji.integrations.chains.keys import HOT_WALLET_PATH
from canji.integrations.chains.node_gateway import NodeChainGateway
from tests.integration.harness.ethereum import run_anvil_node
from tests.integration.harness.litecoin import run_litecoin_node
from tests.integration.harness.tron import run_tron_node

CONTRACT_SETTING_NAMES = {
    Network.ETHEREUM: "usdt_contract",
    Network.BSC: "bsc_usdt_contract",
    Network.TRON: "tron_usdt_contract",
}


@pytest.fixture(scope="module")
def litecoin(tmp_path_factory):
    with run_litecoin_node(tmp_path_factory.mktemp("litecoin")) as node:
        yield node


@pytest.fixture(scope="module")
def anvil(tmp_path_factory):
    with run_anvil_node(tmp_path_factory.mktemp("anvil")) as node:
        yield node


@pytest.fixture(scope="module")
def bsc(tmp_path_factory):
    with run_anvil_node(tmp_path_factory.mktemp("bsc"), Network.BSC) as node:
        yield node


@pytest.fixture(scope="module")
def tron():
    with run_tron_node() as node:
        yield node


@pytest.fixture
def ethereum_keys(tmp_path):
    return EthereumKeys.create_key_file(tmp_path / "ethereum.key")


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
    return anvil.create_wallet(ethereum_keys)


@pytest.fixture
def connect_wallets(environment, client):
    """Call to replace the fake chains, once they have credited any starting balances."""

    def replace_gateway(wallets, token=None):
        with environment.dependencies.begin_write() as uow:
            uow.session.exec(delete(DepositCursor))
        if token is not None:
            setattr(
                environment.dependencies.settings,
                CONTRACT_SETTING_NAMES[token.network],
                token.contract,
            )
        gateway = NodeChainGateway(wallets)
        environment.dependencies = replace(environment.dependencies, chain_gateway=gateway)
        client.app.state.dependencies = environment.dependencies

    return replace_gateway
