"""Reads positions from their snapshots and from the changes that have none yet."""

from bisect import bisect_left
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import cache
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, SQLColumnExpression, select
from sqlmodel import bindparam, col, true
from sqlmodel.sql.expression import Select

from canji.core.assets import AssetCode, BaseCurrency
from canji.core.columns import ColumnQuery
from canji.core.timestamp_lists import bind_timestamps, build_timestamp_table
from canji.core.unit_of_work import UnitOfWork
from canji.money.ledger.models import Balance
from canji.money.ledger.service import BalanceSnapshot
from canji.money.prices.rates import RateTable
from canji.money.prices.records import select_rates_at
from canji.reporting.performance.changes import iterate_changes
from canji.reporting.performance.models import PositionSnapshot
from canji.reporting.performance.positions import EMPTY_POSITION, Position, apply_change

ValueT = TypeVar("ValueT")

NO_RATES = RateTable({})


@dataclass
class WalletState:
    positions: dict[AssetCode, Position]
    rates: RateTable


@dataclass
class WalletHistory:
    balances: list[BalanceSnapshot]
    current_positions: dict[AssetCode, Position]
    past_states: dict[datetime, WalletState]
    # The positions can lack changes from this time on. None if they are complete.
    changed_since: datetime | None = None


def load_wallet_history(
    uow: UnitOfWork, user_id: UUID, currency: BaseCurrency, timestamps: Sequence[datetime]
) -> WalletHistory:
    """Load the wallet now and at each of timestamps, which must be sorted and not empty."""
    history = load_stored_history(uow, user_id, currency, timestamps)
    replay_changes(uow, history, user_id, currency)
    return history


def load_stored_history(
    uow: UnitOfWork, user_id: UUID, currency: BaseCurrency, timestamps: Sequence[datetime]
) -> WalletHistory:
    """Load the balances, snapshots and past rates in one statement."""
    history = WalletHistory([], {}, {time: WalletState({}, NO_RATES) for time in timestamps})
    parameters = {"user_id": user_id, **bind_timestamps(timestamps)}
    for row in uow.session.exec(_build_query(currency, len(timestamps)), params=parameters):
        code, available, locked, changed_since, current_text, timestamp, past_text, rates = row
        state = history.past_states[timestamp]
        state.positions[code] = _parse_position(past_text)
        state.rates = rates
        if code not in history.current_positions:
            history.balances.append(BalanceSnapshot(code, available, locked))
            history.current_positions[code] = _parse_position(current_text)
        if changed_since is not None:
            history.changed_since = min(history.changed_since or changed_since, changed_since)
    return history


def replay_changes(
    uow: UnitOfWork, history: WalletHistory, user_id: UUID, currency: BaseCurrency
) -> None:
    """Complete the positions of history with the changes that have no snapshot yet."""
    if history.changed_since is None:
        return
    positions = history.current_positions
    timestamps, states = list(history.past_states), list(history.past_states.values())
    entry_id = max(position.last_entry_id for position in positions.values())
    for change in iterate_changes(
        uow, user_id, start_time=history.changed_since, after_entry_id=entry_id
    ):
        code = change.asset_code
        positions[code] = apply_change(positions.get(code, EMPTY_POSITION), change, currency)
        for state in states[bisect_left(timestamps, change.created_at) :]:
            state.positions[code] = positions[code]
    history.changed_since = None


def select_latest_snapshot(
    column: SQLColumnExpression[ValueT], *conditions: ColumnElement[bool]
) -> ScalarSelect[ValueT]:
    """Select column from the last matching snapshot of the enclosing query's Balance."""
    return (
        select(column)
        .where(
            col(PositionSnapshot.user_id) == Balance.user_id,
            col(PositionSnapshot.asset_code) == Balance.asset_code,
            *conditions,
        )
        .order_by(col(PositionSnapshot.effective_at).desc(), col(PositionSnapshot.entry_id).desc())
        .limit(1)
        .correlate_except(PositionSnapshot)
        .scalar_subquery()
    )


@cache
def _build_query(currency: BaseCurrency, timestamp_count: int) -> ColumnQuery:
    timestamps = build_timestamp_table(timestamp_count)
    timestamp = timestamps.c.value
    text = col(PositionSnapshot.positions)[currency.value].as_string()
    query: ColumnQuery = Select(
        col(Balance.asset_code),
        col(Balance.available),
        col(Balance.locked),
        col(Balance.changed_since),
        select_latest_snapshot(text),
        timestamp,
        select_latest_snapshot(text, col(PositionSnapshot.effective_at) <= timestamp),
        select_rates_at(timestamp),
    )
    query = query.join_from(Balance, timestamps, true())
    return query.where(Balance.user_id == bindparam("user_id"))


def _parse_position(text: str | None) -> Position:
    return EMPTY_POSITION if text is None else Position.parse_text(text)
