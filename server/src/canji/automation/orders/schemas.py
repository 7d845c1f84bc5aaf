from datetime import datetime
from typing import Literal, Self
from uuid import UUID

from pydantic import model_validator

from canji.accounts.users.models import UserSnapshot
from canji.automation.instructions.occurrences import find_authorization_block
from canji.automation.instructions.schemas import InstructionFields
from canji.automation.orders.models import Order, OrderStatus, OrderType
from canji.automation.triggers.models import PriceCondition
from canji.automation.triggers.schemas import TriggerFields, TriggerRequest
from canji.core.assets import AssetCode
from canji.core.schemas import ApiModel, DecimalString, Pin, PositiveAmount


class OrderTerms(TriggerRequest):
    type: OrderType
    # from_amount is in Naira for a buy, and in asset_code for a sell.
    from_amount: PositiveAmount

    @model_validator(mode="after")
    def validate_condition(self) -> Self:
        if self.type is OrderType.BUY and self.condition is PriceCondition.AT_OR_ABOVE:
            raise ValueError("type=buy takes only condition=at_or_below")
        return self


class OrderRequest(OrderTerms):
    duration_days: Literal[1, 7, 30, 90] = 30
    pin: Pin


class OrderPreview(ApiModel):
    """The trade that an order makes if it fills exactly at its trigger price."""

    to_amount: DecimalString
    # fee_amount is in the asset received.
    fee_amount: DecimalString
    fee_pct: DecimalString
    # current_price is in the order's currency.
    current_price: DecimalString


class OrderResponse(TriggerFields, InstructionFields):
    kind: Literal["order"] = "order"
    type: OrderType
    status: OrderStatus
    from_asset: AssetCode
    to_asset: AssetCode
    from_amount: DecimalString
    initial_price: DecimalString
    expires_at: datetime
    transaction_id: UUID | None


def build_order_response(order: Order, user: UserSnapshot) -> OrderResponse:
    block_reason = None if order.ended_at else find_authorization_block(user, order)
    return OrderResponse(**order.model_dump(), block_reason=block_reason)
