"""Reads a user's instructions of every kind."""

from uuid import UUID

from sqlmodel import col, select

from canji.accounts.users.models import UserSnapshot
from canji.automation.alerts.schemas import PriceAlertResponse
from canji.automation.alerts.service import list_open_alerts
from canji.automation.cash_outs.models import CashOutRule
from canji.automation.cash_outs.schemas import build_rule_response
from canji.automation.instructions.models import Instruction, InstructionEvent
from canji.automation.instructions.schemas import InstructionEventResponse
from canji.automation.instructions.service import MAX_OPEN_COUNT, list_open_instructions
from canji.automation.orders.models import Order
from canji.automation.orders.schemas import build_order_response
from canji.automation.overview.schemas import (
    InstructionOverview,
    InstructionResponse,
    InstructionRules,
)
from canji.automation.schedules.models import Schedule, ScheduleStatus
from canji.automation.schedules.recurrence import get_first_future_date
from canji.automation.schedules.schemas import build_schedule_response
from canji.automation.schedules.shortfalls import list_shortfalls
from canji.core.pagination import Page, PageRequest, build_next_cursor, restrict_to_page
from canji.core.rows import build_not_found_error, load_rows_by_id
from canji.core.unit_of_work import UnitOfWork
from canji.money.transactions.models import Transaction
from canji.products.trades.pricing import SPREAD_PCT
from canji.products.trades.service import MAX_TRADE_VALUE_USD, MIN_TRADE_VALUE_NGN

MAX_ENDED_COUNT = 20

INSTRUCTION_TABLES: tuple[type[Instruction], ...] = (Order, Schedule, CashOutRule)


def get_overview(uow: UnitOfWork, user: UserSnapshot, *, limit: int) -> InstructionOverview:
    """Return up to limit open instructions of each kind. The totals cover all of them."""
    schedules = sorted(
        list_open_instructions(uow, Schedule, user.id),
        key=lambda row: (row.status is not ScheduleStatus.ACTIVE, row.run_date, row.id),
    )
    orders = list_open_instructions(uow, Order, user.id)
    rules = list_open_instructions(uow, CashOutRule, user.id)
    alerts = list_open_alerts(uow, user.id)
    return InstructionOverview(
        schedules=[build_schedule_response(uow, row, user) for row in schedules[:limit]],
        orders=[build_order_response(row, user) for row in orders[:limit]],
        cash_out_rules=[build_rule_response(uow, row, user) for row in rules[:limit]],
        price_alerts=[PriceAlertResponse.model_validate(row) for row in alerts[:limit]],
        shortfalls=list_shortfalls(uow, user.id, schedules),
        unapproved_count=sum(
            row.authorization_version != user.authorization_version
            for row in (*schedules, *orders, *rules)
        ),
        rules=InstructionRules(
            max_open_count=MAX_OPEN_COUNT,
            earliest_run_date=get_first_future_date(uow.now),
            trade_fee_pct=SPREAD_PCT,
            minimum_trade_ngn=MIN_TRADE_VALUE_NGN,
            maximum_trade_usd=MAX_TRADE_VALUE_USD,
        ),
    )


def list_ended_instructions(uow: UnitOfWork, user: UserSnapshot) -> list[InstructionResponse]:
    """Return the MAX_ENDED_COUNT instructions that ended last, most recent first."""
    rows = [
        row
        for table in INSTRUCTION_TABLES
        for row in uow.session.exec(
            select(table)
            .where(table.user_id == user.id, col(table.ended_at).is_not(None))
            .order_by(col(table.ended_at).desc())
            .limit(MAX_ENDED_COUNT)
        )
    ]
    rows.sort(key=lambda row: (row.ended_at, row.id), reverse=True)
    return [build_instruction_response(uow, row, user) for row in rows[:MAX_ENDED_COUNT]]


def get_instruction(uow: UnitOfWork, instruction_id: UUID, *, user_id: UUID) -> Instruction:
    """Raises not_found, also for another user's instruction."""
    for table in INSTRUCTION_TABLES:
        row = uow.session.get(table, instruction_id)
        if row is not None and row.user_id == user_id:
            return row
    raise build_not_found_error(Instruction, instruction_id)


def build_instruction_response(
    uow: UnitOfWork, instruction: Instruction, user: UserSnapshot
) -> InstructionResponse:
    match instruction:
        case Order():
            return build_order_response(instruction, user)
        case Schedule():
            return build_schedule_response(uow, instruction, user)
        case CashOutRule():
            return build_rule_response(uow, instruction, user)
    raise TypeError(f"instruction has type={type(instruction).__name__}")


def list_events(
    uow: UnitOfWork, instruction: Instruction, page: PageRequest
) -> Page[InstructionEventResponse]:
    """Return a page of history, newest first, with each transaction in its current status."""
    query = select(InstructionEvent).where(InstructionEvent.instruction_id == instruction.id)
    events = uow.session.exec(restrict_to_page(query, table=InstructionEvent, page=page)).all()
    transaction_ids = [event.transaction_id or event.deposit_id for event in events]
    transactions = load_rows_by_id(uow, Transaction, transaction_ids)
    items = [
        InstructionEventResponse.model_validate(
            {**event.model_dump(), "transaction": transactions.get(transaction_id)}
        )
        for event, transaction_id in zip(events, transaction_ids, strict=True)
    ]
    return Page(items=items[: page.limit], next_cursor=build_next_cursor(events, page))
