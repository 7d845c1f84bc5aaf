from canji.coins.addresses.schemas import CoinSelection
from canji.core.networks import TokenStandard
from canji.core.schemas import DecimalString


class AssetNetworkResponse(CoinSelection):
    name: str
    token_standard: TokenStandard | None
    contract_address: str | None
    # decimals applies on the chain. An amount in a request has at most the asset's own decimals.
    decimals: int
    minimum_send: DecimalString
    # deposit_confirmations is null where a deposit waits for a finalized block.
    deposit_confirmations: int | None
    arrival_minutes: int
    # enabled is False while the asset is disabled or staff have paused the network.
    enabled: bool


class DepositAddressResponse(CoinSelection):
    address: str
    memo: str | None
