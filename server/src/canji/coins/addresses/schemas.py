from typing import Annotated, Self

from pydantic import StringConstraints, model_validator

from canji.core.assets import ASSETS, AssetCode, Network
from canji.core.schemas import ApiModel

# The capacity of the largest QR code.
MAX_ADDRESS_TEXT_LENGTH = 4_296

AddressText = Annotated[str, StringConstraints(max_length=MAX_ADDRESS_TEXT_LENGTH)]


class CoinSelection(ApiModel):
    asset_code: AssetCode
    network: Network

    @model_validator(mode="after")
    def validate_network(self) -> Self:
        if ASSETS[self.asset_code].network is not self.network:
            raise ValueError(f"asset_code={self.asset_code} is not on network={self.network}")
        return self
