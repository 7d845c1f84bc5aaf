"""Builds the chain gateway from the settings."""

from contextlib import ExitStack, closing

from pydantic import HttpUrl, Secret

from canji.core.assets import ETHEREUM_CHAIN_IDS, Network
from canji.integrations.chains.bitcoin.wallet import BitcoinWallet
from canji.integrations.chains.ethereum.keys import EthereumKeys
from canji.integrations.chains.ethereum.node import EthereumNode
from canji.integrations.chains.ethereum.wallet import EthereumWallet
from canji.integrations.chains.node_gateway import NodeChainGateway, Wallet
from canji.integrations.chains.rpc_client import RpcClient
from canji.production.settings import ProductionSettings, WorkerSettings


def load_public_keys(settings: ProductionSettings) -> EthereumKeys | None:
    """Return keys that cannot sign, or None without an Ethereum node."""
    if settings.ethereum_xpub is None:
        return None
    return EthereumKeys.parse_public_key(settings.ethereum_xpub.get_secret_value())


def load_signing_keys(settings: WorkerSettings) -> EthereumKeys | None:
    """Return None without an Ethereum node. Exits unless the key file matches ethereum_xpub."""
    if settings.ethereum_xpub is None:
        return None
    if settings.ethereum_key_file is None:
        raise SystemExit("ETHEREUM_KEY_FILE must be set for the worker")
    try:
        keys = EthereumKeys.load_signing_key(settings.ethereum_key_file)
    except ValueError as error:
        raise SystemExit(f"ETHEREUM_KEY_FILE: {error}") from None
    if keys.xpub != settings.ethereum_xpub.get_secret_value():
        raise SystemExit("ETHEREUM_KEY_FILE does not hold the private key of ETHEREUM_XPUB")
    return keys


def create_chain_gateway(
    settings: ProductionSettings, ethereum_keys: EthereumKeys | None, resources: ExitStack
) -> NodeChainGateway:
    def open_client(url: Secret[HttpUrl]) -> RpcClient:
        return resources.enter_context(closing(RpcClient(str(url.get_secret_value()))))

    urls_by_network = {
        Network.BITCOIN: settings.bitcoin_rpc_url,
        Network.DASH: settings.dash_rpc_url,
        Network.LITECOIN: settings.litecoin_rpc_url,
    }
    wallets: dict[Network, Wallet] = {
        network: BitcoinWallet(open_client(url), network, settings.chain_type)
        for network, url in urls_by_network.items()
        if url is not None
    }
    if settings.ethereum_rpc_url and ethereum_keys and settings.ethereum_start_block is not None:
        client = open_client(settings.ethereum_rpc_url)
        node = EthereumNode(client, ETHEREUM_CHAIN_IDS[settings.chain_type], settings.usdt_contract)
        wallets[Network.ETHEREUM] = EthereumWallet(
            node, ethereum_keys, settings.ethereum_start_block
        )
    return NodeChainGateway(wallets)
