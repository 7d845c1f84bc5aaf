from typing import Annotated, Self

from pydantic import StringConstraints, model_validator

from canji.core.assets import AssetCode, Network
from canji.core.networks import ASSET_NETWORKS
from canji.core.schemas import ApiModel

# MAX_ADDRESS_TEXT_LENGTH is the capacity of the largest QR code.
MAX_ADDRESS_TEXT_LENGTH = 4_296

AddressText = Annotated[str, StringConstraints(max_length=MAX_ADDRESS_TEXT_LENGTH)]


class CoinSelection(ApiModel):
    asset_code: AssetCode
    network: Network

    @model_validator(mode="after")
    def validate_network(self) -> Self:
        if (self.asset_code, self.network) not in ASSET_NETWORKS:
            raise ValueError(f"asset_code={self.asset_code} is not on network={self.network}")
        return self


class AddressDetectionRequest(ApiModel):
    address_or_uri: AddressText


class DetectedAddress(ApiModel):
    asset_code: AssetCode
    # network is None if the address fits several networks of asset_code.
    network: Network | None
    address: str
