"""Sums the hot wallet and the deposit addresses."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass

from canji.core.assets import AssetCode
from canji.integrations.chains.ethereum.node import (
    EthereumNode,
    Quantity,
    convert_from_base_units,
    encode_call,
)
from canji.integrations.chains.protocol import ChainBalance


@dataclass(frozen=True)
class EthereumHoldings:
    node: EthereumNode
    hot_wallet_address: str

    def fetch_balances(self, deposit_addresses: Collection[str]) -> dict[AssetCode, ChainBalance]:
        """Read every address at one finalized block number, so that no sweep counts twice."""
        self.node.verify_chain()
        block = hex(self.node.get_block("finalized").number)
        addresses = [self.hot_wallet_address, *deposit_addresses]
        coin_params = [(address, block) for address in addresses]
        token_params = [(self._build_token_call(address), block) for address in addresses]
        return {
            AssetCode.ETH: self._sum_results(AssetCode.ETH, "eth_getBalance", coin_params),
            AssetCode.USDT: self._sum_results(AssetCode.USDT, "eth_call", token_params),
        }

    def _build_token_call(self, address: str) -> dict[str, str]:
        data = encode_call("balanceOf", ["address"], [address])
        return {"to": self.node.usdt_contract, "data": data}

    def _sum_results(
        self, asset_code: AssetCode, method: str, param_lists: Sequence[Sequence[object]]
    ) -> ChainBalance:
        results = self.node.client.call_in_batches(method, param_lists, result_type=Quantity)
        base_units = sum(result.root for result in results)
        return ChainBalance(convert_from_base_units(base_units, asset_code))
