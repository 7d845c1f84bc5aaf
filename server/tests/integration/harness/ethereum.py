"""An anvil node that mines only on request, with a token in place of USDT."""

import subprocess
from contextlib import closing, contextmanager
from dataclasses import replace
from decimal import Decimal
from pathlib import Path

from eth_account import Account
from eth_utils import to_checksum_address

from canji.core.assets import AssetCode, Network
from canji.core.networks import ASSET_NETWORKS
from canji.integrations.chains.ethereum.keys import EthereumKeys
from canji.integrations.chains.ethereum.node import EthereumNode
from canji.integrations.chains.ethereum.wallet import EthereumWallet
from canji.integrations.chains.protocol import ChainPayment
from canji.integrations.chains.rpc_client import RpcClient
from canji.integrations.chains.token_abi import encode_call
from tests.integration.harness.processes import NODE_BIN_DIRECTORY, Process, find_free_port
from tests.integration.harness.rpc_proxy import reply_with_error, run_rpc_proxy

CHAIN_IDS = {Network.ETHEREUM: 31_337, Network.BSC: 56}
TOKEN_DECIMALS = {Network.ETHEREUM: 6, Network.BSC: 18}
COIN_DECIMALS = 18
# With one slot per epoch, a block is finalized once it has this many confirmations.
FINALITY_BLOCK_COUNT = 3
RPC_METHOD_NOT_FOUND = -32601


class AnvilNode:
    """url is that of a proxy, which applies rpc_overrides. The harness's own calls bypass it."""

    keys_class = EthereumKeys

    def __init__(self, network, direct_url, url, rpc_overrides, bytecode_directory):
        self.url = url
        self.rpc_overrides = rpc_overrides
        self._client = RpcClient("node", direct_url)
        self._bytecode_directory = bytecode_directory
        self._token_decimals = TOKEN_DECIMALS[network]
        self._funded_account = self.call_method("eth_accounts")[0]
        contract = self.deploy_contract("TestToken")
        self.call_contract(contract, "setDecimals", ["uint8"], [self._token_decimals])
        self.mine_blocks(1)
        self.token = replace(ASSET_NETWORKS[AssetCode.USDT, network], contract=contract)
        self._coin = ASSET_NETWORKS.get((AssetCode.ETH, network))
        assets = [asset for asset in (self._coin, self.token) if asset]
        self.node = EthereumNode(RpcClient("node", url), network, CHAIN_IDS[network], assets)

    def call_method(self, method, *params):
        return self._client.find_result(method, *params, result_type=object)

    def create_wallet(self, keys):
        return EthereumWallet(self.node, keys, start_block=self.node.get_block("latest").number)

    def create_address(self):
        return Account.create().address

    def get_asset(self, asset_code):
        return self.token if asset_code == "USDT" else self._coin

    def build_payment(self, asset_code, address, amount):
        return ChainPayment(self.get_asset(asset_code), address, Decimal(amount))

    def deploy_contract(self, name):
        """Deploy a contract of TestContracts.sol and return its address."""
        bytecode = (self._bytecode_directory / f"TestContracts_sol_{name}.bin").read_text()
        transaction_hash = self.send_transaction(data=f"0x{bytecode}")
        self.mine_blocks(1)
        receipt = self.call_method("eth_getTransactionReceipt", transaction_hash)
        return to_checksum_address(receipt["contractAddress"])

    def send_transaction(self, **fields):
        """Send from a funded account that is not Canji's, and return the hash."""
        transaction = {"from": self._funded_account, "gas": hex(2_000_000), **fields}
        return self.call_method("eth_sendTransaction", transaction)

    def call_contract(self, contract, function_name, types=(), arguments=(), **fields):
        data = encode_call(function_name, types, arguments).to_0x_hex()
        return self.send_transaction(to=contract, data=data, **fields)

    def send_coins(self, address, amount, asset_code):
        if asset_code == "USDT":
            return self.send_token_batch([(address, amount)])
        return self.send_transaction(
            to=address, value=hex(int(Decimal(amount).scaleb(COIN_DECIMALS)))
        )

    def send_token_batch(self, payments):
        addresses = [address for address, _ in payments]
        values = [int(Decimal(amount).scaleb(self._token_decimals)) for _, amount in payments]
        return self.call_contract(
            self.token.contract, "transferMany", ["address[]", "uint256[]"], [addresses, values]
        )

    def blacklist_address(self, address):
        self.call_contract(self.token.contract, "addBlackList", ["address"], [address])
        self.mine_blocks(1)

    def set_token_paused(self, is_paused):
        self.call_contract(self.token.contract, "setPaused", ["bool"], [is_paused])
        self.mine_blocks(1)

    def get_balance(self, address, asset_code):
        if asset_code != "USDT":
            return Decimal(int(self.call_method("eth_getBalance", address, "latest"), 16)).scaleb(
                -COIN_DECIMALS
            )
        data = encode_call("balanceOf", ["address"], [address]).to_0x_hex()
        result = self.call_method("eth_call", {"to": self.token.contract, "data": data}, "latest")
        return Decimal(int(result, 16)).scaleb(-self._token_decimals)

    def mine_blocks(self, block_count):
        self.call_method("anvil_mine", block_count)

    def mine_until_final(self):
        self.mine_blocks(FINALITY_BLOCK_COUNT)

    def set_base_fee(self, fee_gwei):
        """Mine a block with this base fee. Each later block lowers it by up to an eighth."""
        self.set_next_base_fee(fee_gwei)
        self.mine_blocks(1)

    def set_next_base_fee(self, fee_gwei):
        self.call_method("anvil_setNextBlockBaseFeePerGas", hex(fee_gwei * 10**9))

    def close(self):
        self._client.close()
        self.node.client.close()


@contextmanager
def run_anvil_node(directory, network=Network.ETHEREUM):
    """As BNB Smart Chain, the node has a base fee of zero and refuses trace_block."""
    subprocess.run(
        [NODE_BIN_DIRECTORY / "solcjs", "--bin", "--output-dir", directory, "TestContracts.sol"],
        cwd=Path(__file__).parent,
        check=True,
    )
    port = find_free_port()
    command = [
        NODE_BIN_DIRECTORY / "anvil",
        "--host=127.0.0.1",
        f"--port={port}",
        f"--chain-id={CHAIN_IDS[network]}",
        "--balance=1000000",
        "--slots-in-an-epoch=1",
        "--no-mining",
        "--quiet",
    ]
    overrides = {}
    if network is Network.BSC:
        command.append("--base-fee=0")
        overrides["trace_block"] = reply_with_error(RPC_METHOD_NOT_FOUND)
    with (
        Process("anvil", command, directory=directory, port=port) as process,
        run_rpc_proxy(process.url, overrides) as url,
    ):
        process.wait_for_port()
        with closing(AnvilNode(network, process.url, url, overrides, directory)) as node:
            yield node
