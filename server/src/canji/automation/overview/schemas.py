from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from canji.automation.alerts.schemas import PriceAlertResponse
from canji.automation.cash_outs.schemas import CashOutRuleResponse
from canji.automation.orders.schemas import OrderResponse
from canji.automation.schedules.schemas import ScheduleResponse
from canji.automation.schedules.shortfalls import Shortfall
from canji.core.pagination import Page
from canji.core.schemas import ApiModel, DecimalString, Pin

InstructionResponse = Annotated[
    OrderResponse | ScheduleResponse | CashOutRuleResponse, Field(discriminator="kind")
]


class InstructionPage(Page[InstructionResponse]):
    """Named, because the generated name of a page of a union spells out the whole annotation."""


class InstructionRules(ApiModel):
    """What the app needs to check new terms before it asks for the PIN."""

    max_open_count: int
    # earliest_run_date is the first day on which a new schedule can run. The phone's clock and time
    # zone can differ.
    earliest_run_date: date
    trade_fee_pct: DecimalString
    minimum_trade_ngn: DecimalString
    maximum_trade_usd: DecimalString


class InstructionOverview(ApiModel):
    # Active schedules come first, by their next occurrence. The other lists are newest first.
    schedules: list[ScheduleResponse]
    orders: list[OrderResponse]
    cash_out_rules: list[CashOutRuleResponse]
    price_alerts: list[PriceAlertResponse]
    shortfalls: list[Shortfall]
    # unapproved_count counts the instructions that wait until the user approves them again.
    unapproved_count: int
    rules: InstructionRules


class InstructionApprovalRequest(ApiModel):
    # instruction_ids has the instructions that the user reviewed. Any other keeps waiting.
    instruction_ids: Annotated[list[UUID], Field(max_length=100)]
    pin: Pin
