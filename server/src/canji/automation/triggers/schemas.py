from typing import Self

from pydantic import model_validator

from canji.automation.triggers.models import PriceCondition
from canji.core.assets import AssetCode, BaseCurrency
from canji.core.schemas import ApiModel, DecimalString, PositiveAmount


class TriggerFields(ApiModel):
    asset_code: AssetCode
    currency: BaseCurrency
    condition: PriceCondition
    trigger_price: DecimalString


class TriggerRequest(TriggerFields):
    trigger_price: PositiveAmount

    @model_validator(mode="after")
    def validate_pair(self) -> Self:
        if self.asset_code in (AssetCode.NGN, self.currency):
            raise ValueError(f"assetCode={self.asset_code} is NGN or equals currency")
        return self
