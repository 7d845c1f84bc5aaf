"""Builds the chain gateway from the settings."""

from contextlib import ExitStack, closing
from dataclasses import dataclass
from pathlib import Path
from typing import TypeVar

from pydantic import HttpUrl, Secret

from canji.core.assets import AssetCode, Network
from canji.core.networks import EVM_CHAIN_IDS
from canji.integrations.chains.bitcoin.wallet import BitcoinWallet
from canji.integrations.chains.ethereum.keys import EthereumKeys
from canji.integrations.chains.ethereum.node import EthereumNode
from canji.integrations.chains.ethereum.wallet import EthereumWallet
from canji.integrations.chains.keys import AccountKeys
from canji.integrations.chains.node_gateway import NodeChainGateway, Wallet
from canji.integrations.chains.rpc_client import RpcClient
from canji.integrations.chains.tron.client import TronClient
from canji.integrations.chains.tron.keys import TronKeys
from canji.integrations.chains.tron.node import ChainView, TronNode
from canji.integrations.chains.tron.wallet import TronWallet
from canji.production.settings import ProductionSettings, WorkerSettings

KeysT = TypeVar("KeysT", bound=AccountKeys)


@dataclass(frozen=True)
class ChainKeys:
    """Each is None if no network uses it."""

    ethereum: EthereumKeys | None
    tron: TronKeys | None


def load_public_keys(settings: ProductionSettings) -> ChainKeys:
    """Return keys that cannot sign."""
    ethereum_xpub, tron_xpub = settings.ethereum_xpub, settings.tron_xpub
    return ChainKeys(
        ethereum=EthereumKeys(ethereum_xpub.get_secret_value()) if ethereum_xpub else None,
        tron=TronKeys(tron_xpub.get_secret_value()) if tron_xpub else None,
    )


def load_signing_keys(settings: WorkerSettings) -> ChainKeys:
    """Exits unless each key file matches its public key."""
    return ChainKeys(
        _load_key_file(
            EthereumKeys, "ETHEREUM", settings.ethereum_xpub, settings.ethereum_key_file
        ),
        _load_key_file(TronKeys, "TRON", settings.tron_xpub, settings.tron_key_file),
    )


def create_chain_gateway(
    settings: ProductionSettings, keys: ChainKeys, resources: ExitStack
) -> NodeChainGateway:
    wallets = _create_bitcoin_wallets(settings, resources)
    if keys.ethereum is not None:
        wallets |= _create_ethereum_wallets(settings, keys.ethereum, resources)
    if keys.tron is not None:
        wallets |= _create_tron_wallets(settings, keys.tron, resources)
    return NodeChainGateway(wallets)


def _load_key_file(
    keys_class: type[KeysT], prefix: str, xpub: Secret[str] | None, path: Path | None
) -> KeysT | None:
    if xpub is None:
        return None
    if path is None:
        raise SystemExit(f"{prefix}_KEY_FILE must be set for the worker")
    try:
        keys = keys_class.load_signing_key(path)
    except ValueError as error:
        raise SystemExit(f"{prefix}_KEY_FILE: {error}") from None
    if keys.xpub != xpub.get_secret_value():
        raise SystemExit(f"{prefix}_KEY_FILE does not hold the private key of {prefix}_XPUB")
    return keys


def _create_bitcoin_wallets(
    settings: ProductionSettings, resources: ExitStack
) -> dict[Network, Wallet]:
    urls_by_network = {
        Network.BITCOIN: settings.bitcoin_rpc_url,
        Network.DASH: settings.dash_rpc_url,
        Network.LITECOIN: settings.litecoin_rpc_url,
    }
    return {
        asset.network: BitcoinWallet(
            _open_rpc_client(asset.network, url, resources), asset, settings.chain_type
        )
        for asset in settings.list_asset_networks()
        if (url := urls_by_network.get(asset.network))
    }


def _create_ethereum_wallets(
    settings: ProductionSettings, keys: EthereumKeys, resources: ExitStack
) -> dict[Network, Wallet]:
    wallets: dict[Network, Wallet] = {}
    for network, url, start_block in (
        (Network.ETHEREUM, settings.ethereum_rpc_url, settings.ethereum_start_block),
        (Network.BSC, settings.bsc_rpc_url, settings.bsc_start_block),
    ):
        if url is not None and start_block is not None:
            node = EthereumNode(
                client=_open_rpc_client(network, url, resources),
                network=network,
                chain_id=EVM_CHAIN_IDS[network][settings.chain_type],
                assets=settings.list_asset_networks(network),
            )
            wallets[network] = EthereumWallet(node, keys, start_block)
    return wallets


def _create_tron_wallets(
    settings: ProductionSettings, keys: TronKeys, resources: ExitStack
) -> dict[Network, Wallet]:
    def open_view(url: Secret[HttpUrl], path: str) -> ChainView:
        client = TronClient(str(url.get_secret_value()).rstrip("/") + path)
        return ChainView(resources.enter_context(closing(client)))

    head_url, solidity_url = settings.tron_rpc_url, settings.tron_solidity_rpc_url
    if head_url is None or solidity_url is None or settings.tron_start_block is None:
        return {}
    node = TronNode(
        head=open_view(head_url, "/wallet"),
        solidified=open_view(solidity_url, "/walletsolidity"),
        chain_type=settings.chain_type,
        token=settings.get_asset_network(AssetCode.USDT, Network.TRON),
    )
    return {Network.TRON: TronWallet(node, keys, settings.tron_start_block)}


def _open_rpc_client(network: Network, url: Secret[HttpUrl], resources: ExitStack) -> RpcClient:
    return resources.enter_context(closing(RpcClient(network, str(url.get_secret_value()))))
