"""The assets that a wallet can hold and the currencies that it can be valued in."""

from dataclasses import dataclass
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
# A UnitCode is anything that an amount can be in.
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
    TRON = auto()
    BSC = auto()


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
    # default_network serves a request that names no network. It is None for fiat.
    default_network: Network | None = None

    @property
    def kind(self) -> AssetKind:
        return AssetKind.FIAT if self.default_network is None else AssetKind.CRYPTO


FIAT_DECIMALS = 2
FEE_ASSET_DECIMALS: dict[str, int] = {FeeAssetCode.BNB: 18, FeeAssetCode.TRX: 6}
FIAT_SYMBOLS = {"NGN": "₦", "USD": "$", "GBP": "£", "EUR": "€", "GHS": "GH₵", "KES": "KSh "}

ASSETS = {
    asset.code: asset
    for asset in (
        AssetDefinition(AssetCode.NGN, "Naira", FIAT_DECIMALS),
        AssetDefinition(AssetCode.USD, "US Dollar", FIAT_DECIMALS),
        AssetDefinition(AssetCode.BTC, "Bitcoin", 8, Network.BITCOIN),
        AssetDefinition(AssetCode.ETH, "Ethereum", 18, Network.ETHEREUM),
        AssetDefinition(AssetCode.USDT, "Tether", 6, Network.ETHEREUM),
        AssetDefinition(AssetCode.DASH, "Dash", 8, Network.DASH),
        AssetDefinition(AssetCode.LTC, "Litecoin", 8, Network.LITECOIN),
    )
}


def is_fiat(code: str) -> bool:
    return code in FIAT_SYMBOLS


def get_decimals(code: UnitCode) -> int:
    if is_fiat(code):
        return FIAT_DECIMALS
    return FEE_ASSET_DECIMALS.get(code) or ASSETS[AssetCode(code)].decimals


def get_default_network(asset_code: AssetCode) -> Network:
    """Raises validation_failed for a fiat asset."""
    network = ASSETS[asset_code].default_network
    if network is None:
        message = f"asset_code={asset_code} has no network"
        raise ApiError(ErrorCode.VALIDATION_FAILED, message, field="assetCode")
    return network
