"""Sums the hot wallet and the deposit addresses."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from decimal import Decimal

from canji.core.assets import LedgerAssetCode
from canji.core.networks import NETWORKS, AssetNetwork
from canji.integrations.chains.ethereum.node import EthereumNode
from canji.integrations.chains.protocol import ChainBalance
from canji.integrations.chains.token_abi import encode_balance_query


@dataclass(frozen=True)
class EthereumHoldings:
    node: EthereumNode
    hot_wallet_address: str

    def fetch_balances(
        self, deposit_addresses: Collection[str]
    ) -> dict[LedgerAssetCode, ChainBalance]:
        """Read every address at one finalized block number, so that no sweep counts twice."""
        self.node.verify_chain()
        definition = NETWORKS[self.node.network]
        block = hex(self.node.get_block("finalized").number)
        addresses = [self.hot_wallet_address, *deposit_addresses]
        wei_count = sum(
            self.node.list_quantities("eth_getBalance", [(address, block) for address in addresses])
        )
        balances = {definition.fee_asset_code: ChainBalance(definition.convert_fee(wei_count))}
        for token in self.node.tokens:
            base_units = self._sum_movable_tokens(token, addresses, block)
            balances[token.asset_code] = ChainBalance(token.convert_from_base_units(base_units))
        return balances

    def fetch_spendable_amounts(self) -> dict[LedgerAssetCode, Decimal]:
        definition = NETWORKS[self.node.network]
        wei_count = self.node.get_coin_balance(self.hot_wallet_address)
        amounts = {definition.fee_asset_code: definition.convert_fee(wei_count)}
        for token in self.node.tokens:
            base_units = self.node.get_spendable_balance(self.hot_wallet_address, token)
            amounts[token.asset_code] = token.convert_from_base_units(base_units)
        return amounts

    def _sum_movable_tokens(self, token: AssetNetwork, addresses: Sequence[str], block: str) -> int:
        queries = [encode_balance_query(address) for address in addresses]
        results = self.node.call_token_in_batches(token, queries, block)
        balances = {
            address: units for address, units in zip(addresses, results, strict=True) if units
        }
        blacklisted_addresses = self.node.filter_blacklisted_addresses(list(balances), token, block)
        return sum(balances[address] for address in balances.keys() - blacklisted_addresses)
