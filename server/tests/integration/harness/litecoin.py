"""A Litecoin Core node in regtest, with networking off."""

from contextlib import ExitStack, closing, contextmanager
from decimal import Decimal

from canji.integrations.chains.rpc_client import RpcClient
from canji.integrations.provider import ProviderError
from tests.integration.harness.processes import Process, find_free_port, wait_until

# The first 20 rewards are spendable after 100 more blocks.
INITIAL_BLOCK_COUNT = 120


class LitecoinWallet:
    def __init__(self, url):
        self.url = url
        self.client = RpcClient(url)

    def call_method(self, method, *params):
        return self.client.find_result(method, *params, result_type=object)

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
        "-rpcuser=canji",
        "-rpcpassword=regtest-password",
        "-fallbackfee=0.0001",
        "-keypool=5",
        "-walletrbf=1",
        "-mempoolreplacement=1",
    ]
    with (
        Process("litecoind", command, directory=directory, port=port) as process,
        ExitStack() as stack,
    ):
        process.wait_for_port()
        yield LitecoinNode(f"http://canji:regtest-password@127.0.0.1:{port}", stack)
