"""Sums the hot wallet and the deposit addresses."""

from collections.abc import Collection
from dataclasses import dataclass
from decimal import Decimal
from typing import NamedTuple

from canji.core.assets import LedgerAssetCode, Network
from canji.core.networks import NETWORKS
from canji.integrations.chains.protocol import ChainBalance
from canji.integrations.chains.tron.node import TronNode
from canji.integrations.provider import ProviderError

MAX_READ_ATTEMPT_COUNT = 3


class AddressBalance(NamedTuple):
    token_units: int
    sun_count: int


@dataclass(frozen=True)
class TronHoldings:
    node: TronNode
    hot_wallet_address: str

    def fetch_balances(
        self, deposit_addresses: Collection[str]
    ) -> dict[LedgerAssetCode, ChainBalance]:
        """A node reads only its newest solidified block, which can change between two addresses."""
        self.node.verify_chain()
        token = self.node.token
        balances = {address: self._read_balance(address) for address in deposit_addresses}
        minimum_units = token.convert_to_base_units(token.minimum_sweep)
        balances |= self._read_with_hot_wallet(
            [address for address in balances if balances[address].token_units >= minimum_units]
        )
        amounts = self._convert_amounts(
            token_units=sum(balance.token_units for balance in balances.values()),
            sun_count=sum(balance.sun_count for balance in balances.values()),
        )
        return {asset_code: ChainBalance(amount) for asset_code, amount in amounts.items()}

    def fetch_spendable_amounts(self) -> dict[LedgerAssetCode, Decimal]:
        head = self.node.head
        return self._convert_amounts(
            token_units=head.get_spendable_balance(self.hot_wallet_address, self.node.token),
            sun_count=head.get_trx_balance(self.hot_wallet_address),
        )

    def _read_with_hot_wallet(self, sweepable_addresses: list[str]) -> dict[str, AddressBalance]:
        """Every sweep step changes the hot wallet, so while that is constant none counts twice."""
        for _ in range(MAX_READ_ATTEMPT_COUNT):
            addresses = [self.hot_wallet_address, *sweepable_addresses]
            balances = {address: self._read_balance(address) for address in addresses}
            if self._read_balance(self.hot_wallet_address) == balances[self.hot_wallet_address]:
                return balances
        raise ProviderError(
            f"hot wallet changed during attempt_count={MAX_READ_ATTEMPT_COUNT} reads"
        )

    def _read_balance(self, address: str) -> AddressBalance:
        view, token = self.node.solidified, self.node.token
        return AddressBalance(
            view.get_spendable_balance(address, token), view.get_trx_balance(address)
        )

    def _convert_amounts(
        self, *, token_units: int, sun_count: int
    ) -> dict[LedgerAssetCode, Decimal]:
        definition = NETWORKS[Network.TRON]
        return {
            self.node.token.asset_code: self.node.token.convert_from_base_units(token_units),
            definition.fee_asset_code: definition.convert_fee(sun_count),
        }
