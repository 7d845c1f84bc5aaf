"""An anvil node that mines only on request, with a token in place of USDT."""

import subprocess
from contextlib import closing, contextmanager
from decimal import Decimal
from pathlib import Path

from eth_utils import to_checksum_address

from canji.core.assets import AssetCode
from canji.integrations.chains.ethereum.node import (
    EthereumNode,
    convert_from_base_units,
    convert_to_base_units,
    encode_call,
)
from canji.integrations.chains.rpc_client import RpcClient
from tests.integration.harness.processes import NODE_BIN_DIRECTORY, Process, find_free_port

CHAIN_ID = 31_337
# With one slot per epoch, a block is finalized once it has this many confirmations.
FINALITY_BLOCK_COUNT = 3


class AnvilNode:
    def __init__(self, url, bytecode_directory):
        self.url = url
        self._client = RpcClient(url)
        self._bytecode_directory = bytecode_directory
        self._funded_account = self.call_method("eth_accounts")[0]
        self.node = EthereumNode(self._client, CHAIN_ID, self.deploy_contract("TestToken"))

    def call_method(self, method, *params):
        return self._client.find_result(method, *params, result_type=object)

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

    def send_coins(self, address, amount, asset_code):
        base_units = convert_to_base_units(Decimal(amount), asset_code)
        if asset_code is AssetCode.ETH:
            return self.send_transaction(to=address, value=hex(base_units))
        data = encode_call("transfer", ["address", "uint256"], [address, base_units])
        return self.send_transaction(to=self.node.usdt_contract, data=data)

    def get_balance(self, address, asset_code):
        return convert_from_base_units(self.node.get_balance(address, asset_code), asset_code)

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


@contextmanager
def run_anvil_node(directory):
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
        f"--chain-id={CHAIN_ID}",
        "--slots-in-an-epoch=1",
        "--no-mining",
        "--quiet",
    ]
    with Process("anvil", command, directory=directory, port=port) as process:
        process.wait_for_port()
        with closing(AnvilNode(process.url, directory)) as node:
            yield node
