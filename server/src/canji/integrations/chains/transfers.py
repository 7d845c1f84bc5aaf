"""Turns the transfers of an account-based chain into deposits."""

from collections import Counter
from collections.abc import Callable, Iterable
from dataclasses import dataclass, replace

from canji.core.networks import AssetNetwork
from canji.integrations.chains.protocol import (
    AddressFilter,
    ChainDeposit,
    DepositState,
    build_deposit_key,
)

# A BlacklistCheck returns whether the token's issuer has stopped the address from sending it.
BlacklistCheck = Callable[[str, AssetNetwork], bool]


@dataclass(frozen=True, kw_only=True)
class Transfer:
    asset: AssetNetwork
    transaction_hash: str
    block_number: int
    sender: str
    recipient: str
    base_units: int


@dataclass(frozen=True)
class ChainHeights:
    finalized: int
    latest: int


@dataclass(frozen=True)
class DepositBuilder:
    hot_wallet_address: str
    is_blacklisted: BlacklistCheck

    def build_deposits(
        self, transfers: list[Transfer], heights: ChainHeights, filter_addresses: AddressFilter
    ) -> list[ChainDeposit]:
        addresses = set(filter_addresses({transfer.recipient for transfer in transfers}))
        totals = _sum_transfers(
            transfer
            for transfer in transfers
            if transfer.recipient in addresses and transfer.sender != self.hot_wallet_address
        )
        return [
            self._build_deposit(total, heights)
            for total in totals
            if total.asset.convert_from_base_units(total.base_units) > 0
        ]

    def _build_deposit(self, total: Transfer, heights: ChainHeights) -> ChainDeposit:
        if total.block_number > heights.finalized:
            state = DepositState.PENDING
        elif self.is_blacklisted(total.recipient, total.asset):
            state = DepositState.FROZEN
        else:
            state = DepositState.FINAL
        return ChainDeposit(
            key=build_deposit_key(
                total.asset, total.transaction_hash, f"{total.recipient}:{total.base_units}"
            ),
            asset_code=total.asset.asset_code,
            network=total.asset.network,
            address=total.recipient,
            amount=total.asset.convert_from_base_units(total.base_units),
            transaction_hash=total.transaction_hash,
            confirmation_count=heights.latest - total.block_number + 1,
            state=state,
        )


def _sum_transfers(transfers: Iterable[Transfer]) -> list[Transfer]:
    """A log index changes in a reorganization, so a deposit is a transaction's total instead."""
    totals = Counter[Transfer]()
    for transfer in transfers:
        totals[replace(transfer, sender="", base_units=0)] += transfer.base_units
    return [replace(transfer, base_units=base_units) for transfer, base_units in totals.items()]
