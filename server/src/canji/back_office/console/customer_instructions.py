"""What staff see of a customer's open orders, schedules and cash-out rules."""

from dataclasses import dataclass
from datetime import datetime

from canji.accounts.users.models import User
from canji.automation.cash_outs.models import CashOutRule
from canji.automation.cash_outs.service import describe_rule
from canji.automation.instructions.models import Instruction
from canji.automation.instructions.occurrences import find_authorization_block
from canji.automation.instructions.service import list_open_instructions
from canji.automation.orders.models import Order
from canji.automation.schedules.models import Schedule
from canji.automation.schedules.notices import describe_terms
from canji.automation.triggers.service import format_price
from canji.core.assets import ASSETS
from canji.core.clock import format_day
from canji.core.money import format_exact_amount
from canji.core.unit_of_work import UnitOfWork


@dataclass(frozen=True)
class InstructionSummary:
    kind: str
    # terms is a verb phrase, such as "pay ₦8,500.00 to GOtv ··2208 every month".
    terms: str
    # status is the instruction's own status, or the BlockReason for which it waits.
    status: str
    created_at: datetime


def list_instruction_summaries(uow: UnitOfWork, customer: User) -> list[InstructionSummary]:
    def build_summary(row: Instruction, kind: str, terms: str, status: str) -> InstructionSummary:
        status = find_authorization_block(customer, row) or status
        return InstructionSummary(kind, terms, status, row.created_at)

    orders = [
        build_summary(row, "order", _describe_order(row), "active")
        for row in list_open_instructions(uow, Order, customer.id)
    ]
    schedules = [
        build_summary(row, "repeat", _describe_schedule(row), row.last_block_reason or row.status)
        for row in list_open_instructions(uow, Schedule, customer.id)
    ]
    rules = [
        build_summary(row, "cash_out_rule", describe_rule(row), "active")
        for row in list_open_instructions(uow, CashOutRule, customer.id)
    ]
    return [*orders, *schedules, *rules]


def _describe_order(order: Order) -> str:
    amount = format_exact_amount(order.from_amount, order.from_asset)
    price = format_price(order.trigger_price, order.currency)
    condition = order.condition.replace("_", " ")
    return f"{order.type} {amount} of {ASSETS[order.asset_code].name} {condition} {price}"


def _describe_schedule(schedule: Schedule) -> str:
    next_run = f", next on {format_day(schedule.run_date)}" if schedule.due_at else ""
    return describe_terms(schedule) + next_run
