"""The assets that a wallet can hold and the currencies that it can be valued in."""

from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum, auto

from canji.core.errors import ApiError, ErrorCode


class AssetCode(StrEnum):
    NGN = "NGN"
    USD = "USD"
    BTC = "BTC"
    ETH = "ETH"
    USDT = "USDT"
    DASH = "DASH"
    LTC = "LTC"


class BaseCurrency(StrEnum):
    NGN = "NGN"
    USD = "USD"
    GBP = "GBP"
    EUR = "EUR"
    GHS = "GHS"
    KES = "KES"


class FeeAssetCode(StrEnum):
    """A coin that only pays a network's fees. No customer holds it, and it has no price."""

    BNB = "BNB"
    TRX = "TRX"


CurrencyCode = AssetCode | BaseCurrency
LedgerAssetCode = AssetCode | FeeAssetCode
# Anything that an amount can be in.
UnitCode = CurrencyCode | FeeAssetCode

LEDGER_ASSET_CODES: dict[str, LedgerAssetCode] = {
    **AssetCode.__members__,
    **FeeAssetCode.__members__,
}


class AssetKind(StrEnum):
    CRYPTO = auto()
    FIAT = auto()


class Network(StrEnum):
    BITCOIN = auto()
    ETHEREUM = auto()
    DASH = auto()
    LITECOIN = auto()


class ChainType(StrEnum):
    """Which chain of each network the operator's nodes follow, as Bitcoin Core names them."""

    MAIN = auto()
    TEST = auto()
    REGTEST = auto()


@dataclass(frozen=True)
class AssetDefinition:
    """What parsers, adapters and arithmetic need of an asset without a database."""

    code: AssetCode
    name: str
    decimals: int
    network: Network | None = None
    minimum_send: Decimal | None = None
    # None for fiat, and for networks where a deposit waits for a finalized block.
    deposit_confirmations: int | None = None

    @property
    def kind(self) -> AssetKind:
        return AssetKind.FIAT if self.network is None else AssetKind.CRYPTO


FIAT_DECIMALS = 2
FEE_ASSET_DECIMALS: dict[str, int] = {FeeAssetCode.BNB: 18, FeeAssetCode.TRX: 6}
FIAT_SYMBOLS = {"NGN": "₦", "USD": "$", "GBP": "£", "EUR": "€", "GHS": "GH₵", "KES": "KSh "}

ASSETS = {
    asset.code: asset
    for asset in (
        AssetDefinition(AssetCode.NGN, "Naira", FIAT_DECIMALS),
        AssetDefinition(AssetCode.USD, "US Dollar", FIAT_DECIMALS),
        AssetDefinition(AssetCode.BTC, "Bitcoin", 8, Network.BITCOIN, Decimal("0.0002"), 3),
        AssetDefinition(AssetCode.ETH, "Ethereum", 18, Network.ETHEREUM, Decimal("0.005")),
        AssetDefinition(AssetCode.USDT, "Tether", 6, Network.ETHEREUM, Decimal(20)),
        AssetDefinition(AssetCode.DASH, "Dash", 8, Network.DASH, Decimal("0.1"), 6),
        AssetDefinition(AssetCode.LTC, "Litecoin", 8, Network.LITECOIN, Decimal("0.05"), 6),
    )
}

# The asset in which each network charges its fees.
NATIVE_ASSET_BY_NETWORK = {
    Network.BITCOIN: AssetCode.BTC,
    Network.ETHEREUM: AssetCode.ETH,
    Network.DASH: AssetCode.DASH,
    Network.LITECOIN: AssetCode.LTC,
}

# Mainnet, Sepolia and a local development node.
ETHEREUM_CHAIN_IDS = {ChainType.MAIN: 1, ChainType.TEST: 11155111, ChainType.REGTEST: 31337}
MAINNET_USDT_CONTRACT = "0xdAC17F958D2ee523a2206206994597C13D831ec7"


def is_fiat(code: str) -> bool:
    return code in FIAT_SYMBOLS


def get_decimals(code: UnitCode) -> int:
    if is_fiat(code):
        return FIAT_DECIMALS
    return FEE_ASSET_DECIMALS.get(code) or ASSETS[AssetCode(code)].decimals


def get_network(asset_code: AssetCode) -> Network:
    """Raises validation_failed for a fiat asset."""
    network = ASSETS[asset_code].network
    if network is None:
        message = f"asset_code={asset_code} has no network"
        raise ApiError(ErrorCode.VALIDATION_FAILED, message, field="assetCode")
    return network
