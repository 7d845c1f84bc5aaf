"""The networks, and the assets that each carries."""

from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal
from enum import StrEnum

from canji.core.assets import (
    AssetCode,
    ChainType,
    FeeAssetCode,
    LedgerAssetCode,
    Network,
    get_decimals,
)
from canji.core.money import ZERO, round_down


class TokenStandard(StrEnum):
    BEP20 = "BEP-20"
    ERC20 = "ERC-20"
    TRC20 = "TRC-20"


@dataclass(frozen=True)
class NetworkDefinition:
    name: str
    fee_asset_code: LedgerAssetCode
    # send_fee_reserve is what the hot wallet needs for the fee of one send at ordinary prices, in
    # fee_asset_code.
    send_fee_reserve: Decimal
    # arrival_minutes is the usual time from a broadcast to finality.
    arrival_minutes: int

    @property
    def arrival_time(self) -> timedelta:
        return timedelta(minutes=self.arrival_minutes)

    def convert_fee(self, base_units: int) -> Decimal:
        return Decimal(base_units).scaleb(-get_decimals(self.fee_asset_code))


@dataclass(frozen=True)
class AssetNetwork:
    """An asset on one network. Settings.get_asset_network applies contract and enabled."""

    asset_code: AssetCode
    network: Network
    # decimals applies on the chain. The ledger can keep fewer.
    decimals: int
    minimum_send: Decimal
    # deposit_confirmations is None where a deposit waits for a finalized block.
    deposit_confirmations: int | None = None
    # A smaller balance stays at its deposit address.
    minimum_sweep: Decimal = ZERO
    # Both are None for the network's own coin.
    token_standard: TokenStandard | None = None
    contract: str | None = None
    # has_blacklist says whether the issuer can stop an address from sending the token.
    has_blacklist: bool = False
    enabled: bool = True

    def get_contract(self) -> str:
        """Raises ValueError for the network's own coin."""
        if self.contract is None:
            raise ValueError(f"asset_code={self.asset_code} has no contract on {self.network}")
        return self.contract

    def convert_to_base_units(self, amount: Decimal) -> int:
        return int(amount.scaleb(self.decimals))

    def convert_from_base_units(self, base_units: int) -> Decimal:
        """Round down to the decimals that the ledger keeps."""
        return round_down(Decimal(base_units).scaleb(-self.decimals), self.asset_code)


NETWORKS = {
    Network.BITCOIN: NetworkDefinition("Bitcoin", AssetCode.BTC, Decimal("0.00005"), 30),
    Network.ETHEREUM: NetworkDefinition("Ethereum", AssetCode.ETH, Decimal("0.001"), 15),
    Network.DASH: NetworkDefinition("Dash", AssetCode.DASH, Decimal("0.0001"), 15),
    Network.LITECOIN: NetworkDefinition("Litecoin", AssetCode.LTC, Decimal("0.0001"), 15),
    Network.TRON: NetworkDefinition("Tron", FeeAssetCode.TRX, Decimal(35), 1),
    Network.BSC: NetworkDefinition("BNB Smart Chain", FeeAssetCode.BNB, Decimal("0.0002"), 1),
}

MAINNET_USDT_CONTRACTS = {
    Network.ETHEREUM: "0xdAC17F958D2ee523a2206206994597C13D831ec7",
    Network.TRON: "TR7NHqjeKQxGTCi8q8ZY4pL8otSzgjLj6t",
    Network.BSC: "0x55d398326f99059fF775485246999027B3197955",
}

# ASSET_NETWORKS is in display order.
ASSET_NETWORKS = {
    (item.asset_code, item.network): item
    for item in (
        AssetNetwork(
            AssetCode.BTC,
            Network.BITCOIN,
            decimals=8,
            minimum_send=Decimal("0.0002"),
            deposit_confirmations=3,
        ),
        AssetNetwork(
            AssetCode.ETH,
            Network.ETHEREUM,
            decimals=18,
            minimum_send=Decimal("0.005"),
            minimum_sweep=Decimal("0.005"),
        ),
        AssetNetwork(
            AssetCode.USDT,
            Network.TRON,
            decimals=6,
            minimum_send=Decimal(20),
            minimum_sweep=Decimal(20),
            token_standard=TokenStandard.TRC20,
            has_blacklist=True,
        ),
        AssetNetwork(
            AssetCode.USDT,
            Network.BSC,
            decimals=18,
            minimum_send=Decimal(5),
            minimum_sweep=Decimal(5),
            token_standard=TokenStandard.BEP20,
        ),
        AssetNetwork(
            AssetCode.USDT,
            Network.ETHEREUM,
            decimals=6,
            minimum_send=Decimal(20),
            minimum_sweep=Decimal(20),
            token_standard=TokenStandard.ERC20,
            has_blacklist=True,
        ),
        AssetNetwork(
            AssetCode.DASH,
            Network.DASH,
            decimals=8,
            minimum_send=Decimal("0.1"),
            deposit_confirmations=6,
        ),
        AssetNetwork(
            AssetCode.LTC,
            Network.LITECOIN,
            decimals=8,
            minimum_send=Decimal("0.05"),
            deposit_confirmations=6,
        ),
    )
}

# The chains are mainnet, the public test network (Sepolia, Chapel) and a local development node.
EVM_CHAIN_IDS = {
    Network.ETHEREUM: {ChainType.MAIN: 1, ChainType.TEST: 11155111, ChainType.REGTEST: 31337},
    Network.BSC: {ChainType.MAIN: 56, ChainType.TEST: 97, ChainType.REGTEST: 56},
}


def list_asset_codes(network: Network) -> list[AssetCode]:
    """Return the assets that customers can send on network, its own coin first."""
    return [item.asset_code for item in ASSET_NETWORKS.values() if item.network is network]


def list_held_asset_codes(network: Network) -> list[LedgerAssetCode]:
    """Return what the platform's wallets hold on network: its assets, and its coin for fees."""
    return list(dict.fromkeys([*list_asset_codes(network), NETWORKS[network].fee_asset_code]))


def get_address_network(network: Network) -> Network:
    """Return the network under which the deposit addresses of network are stored."""
    return Network.ETHEREUM if network in EVM_CHAIN_IDS else network
