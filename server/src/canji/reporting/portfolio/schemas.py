from canji.core.assets import AssetCode, AssetKind, BaseCurrency, Network
from canji.core.schemas import ApiModel, DecimalString


class AssetResponse(ApiModel):
    name: str
    kind: AssetKind
    decimals: int
    # These three describe the default network. GET /networks lists every network.
    network: Network | None
    minimum_send: DecimalString | None
    deposit_confirmations: int | None


class BalanceResponse(ApiModel):
    asset_code: AssetCode
    asset: AssetResponse
    enabled: bool
    available: DecimalString
    locked: DecimalString
    # base_value is in the base currency. It is null until the asset has had a price.
    base_value: DecimalString | None
    price: DecimalString | None
    daily_change_pct: DecimalString | None
    price_stale: bool


class PortfolioResponse(ApiModel):
    base_currency: BaseCurrency
    total_value: DecimalString
    # daily_change is the gain of GET /performance?period=24h. It is also null if the wallet was
    # empty throughout.
    daily_change: DecimalString | None
    daily_change_pct: DecimalString | None
    prices_stale: bool
    balances: list[BalanceResponse]
