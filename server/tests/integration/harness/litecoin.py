"""A Litecoin Core node in regtest, with networking off and the documented configuration."""

import hmac
import re
from contextlib import ExitStack, closing, contextmanager
from decimal import Decimal

from canji.core.assets import AssetCode, ChainType, Network
from canji.core.networks import ASSET_NETWORKS
from canji.integrations.chains.bitcoin.wallet import BitcoinWallet
from canji.integrations.chains.rpc_client import RpcClient
from canji.integrations.provider import ProviderError
from dev.schema import SERVER_DIRECTORY
from tests.integration.harness.processes import Process, find_free_port, wait_until

LITECOIN = ASSET_NETWORKS[AssetCode.LTC, Network.LITECOIN]
# The first 20 rewards are spendable after 100 more blocks.
INITIAL_BLOCK_COUNT = 120
MWEB_ACTIVATION_HEIGHT = 432
RPC_PASSWORD = "regtest-password"


class LitecoinWallet:
    def __init__(self, url):
        self.url = url
        self.api_url = url.replace("canji-worker:", "canji-api:")
        self.client = RpcClient("node", url)

    def call_method(self, method, *params):
        return self.client.find_result(method, *params, result_type=object)

    def create_adapter(self, chain_type=ChainType.REGTEST):
        return BitcoinWallet(self.client, LITECOIN, chain_type)

    def create_address(self):
        return self.call_method("getnewaddress")

    def get_received_amount(self, address):
        return Decimal(self.call_method("getreceivedbyaddress", address))

    def close(self):
        self.client.close()


class LitecoinNode:
    """external_wallet mines, and stands for every wallet that is not Canji's."""

    def __init__(self, url, resources):
        self._url = url
        self._resources = resources
        self._node = resources.enter_context(closing(LitecoinWallet(url)))
        wait_until(self._is_ready, "litecoind to load its block index")
        self.external_wallet = self.create_wallet("external")
        self.mine_blocks(INITIAL_BLOCK_COUNT)

    def create_wallet(self, name):
        self._node.call_method("createwallet", name)
        return self._resources.enter_context(closing(LitecoinWallet(f"{self._url}/wallet/{name}")))

    def create_mweb_wallet(self):
        """Activate MWEB, whose first block needs a peg-in, and return a wallet of 50 LTC in it."""
        self.mine_blocks(MWEB_ACTIVATION_HEIGHT - 1 - self._node.call_method("getblockcount"))
        wallet = self.create_wallet("mweb")
        self.send_coins(wallet.call_method("getnewaddress", "", "mweb"), "50")
        self.mine_blocks(2)
        return wallet

    def send_coins(self, address, amount):
        """Pay from external_wallet and return the txid."""
        txid = self.external_wallet.call_method("sendtoaddress", address, amount)
        self._synchronize_wallets()
        return txid

    def mine_blocks(self, block_count):
        """Return the hashes of the new blocks."""
        address = self.external_wallet.create_address()
        block_hashes = [
            self._node.call_method("generatetoaddress", 1, address)[0] for _ in range(block_count)
        ]
        self._synchronize_wallets()
        return block_hashes

    def mine_transaction(self, transaction_hex):
        """Mine a block of one transaction, even if it conflicts with the mempool."""
        address = self.external_wallet.create_address()
        self._node.call_method("generateblock", address, [transaction_hex])
        self._synchronize_wallets()

    def invalidate_block(self, block_hash):
        """Disconnect a block and its descendants. Their transactions return to the mempool."""
        self._node.call_method("invalidateblock", block_hash)
        self._synchronize_wallets()

    def _synchronize_wallets(self):
        self._node.call_method("syncwithvalidationinterfacequeue")

    def _is_ready(self):
        try:
            return self._node.call_method("getblockchaininfo")
        except ProviderError:
            return False


@contextmanager
def run_litecoin_node(directory):
    (directory / "litecoin.conf").write_text(_read_documented_configuration())
    port = find_free_port()
    command = [
        "litecoind",
        "-regtest",
        f"-datadir={directory}",
        "-networkactive=0",
        "-listen=0",
        "-dnsseed=0",
        "-rpcbind=127.0.0.1",
        "-rpcallowip=127.0.0.1",
        f"-rpcport={port}",
        "-keypool=5",
    ]
    with (
        Process("litecoind", command, directory=directory, port=port) as process,
        ExitStack() as stack,
    ):
        process.wait_for_port()
        yield LitecoinNode(f"http://canji-worker:{RPC_PASSWORD}@127.0.0.1:{port}", stack)


def _read_documented_configuration():
    manual = (SERVER_DIRECTORY.parent / "docs" / "chain-nodes.md").read_text()
    [configuration] = re.findall(r"```ini\n(.*?)```", manual, re.DOTALL)
    password_hash = hmac.new(b"salt", RPC_PASSWORD.encode(), "sha256").hexdigest()
    return configuration.replace("<salt$hash>", f"salt${password_hash}")
