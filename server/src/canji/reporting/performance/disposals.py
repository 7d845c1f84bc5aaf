from collections.abc import Iterator
from datetime import date, datetime, timedelta
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from canji.core.assets import AssetCode, BaseCurrency
from canji.core.clock import get_lagos_day_start
from canji.core.money import round_to_nearest
from canji.core.unit_of_work import UnitOfWork
from canji.reporting.performance.changes import HoldingChange, iterate_changes
from canji.reporting.performance.gains import round_gain
from canji.reporting.performance.history import load_wallet_history
from canji.reporting.performance.positions import EMPTY_POSITION, Position, apply_change

# An entry is stamped before its user is locked, so it can be older than the entry before it.
MAX_TIMESTAMP_SKEW = timedelta(hours=1)
CHANGE_BATCH_SIZE = 1_000


class Disposal(NamedTuple):
    """A sale or swap of a coin or of dollars. An amount that needs a missing price is None."""

    occurred_at: datetime
    transaction_id: UUID
    reference: str
    asset_code: AssetCode
    quantity: Decimal
    proceeds: Decimal | None
    cost: Decimal | None

    @property
    def gain(self) -> Decimal | None:
        return None if self.proceeds is None or self.cost is None else self.proceeds - self.cost


def iterate_disposals(
    uow: UnitOfWork, *, user_id: UUID, base_currency: BaseCurrency, year: int
) -> Iterator[Disposal]:
    """Yield the disposals of an Africa/Lagos year, oldest first. uow must be a snapshot."""
    opening_time = get_lagos_day_start(date(year, 1, 1)) - timedelta.resolution
    end_time = get_lagos_day_start(date(year + 1, 1, 1))
    history = load_wallet_history(uow, user_id, base_currency, [opening_time])
    positions = history.past_states[opening_time].positions
    changes = iterate_changes(
        uow,
        user_id,
        start_time=opening_time - MAX_TIMESTAMP_SKEW,
        after_entry_id=max((position.last_entry_id for position in positions.values()), default=0),
        batch_size=CHANGE_BATCH_SIZE,
    )
    for change in changes:
        if change.created_at >= end_time:
            return
        code = change.asset_code
        position = positions.get(code, EMPTY_POSITION)
        if change.is_trade and change.amount < 0 and code not in (AssetCode.NGN, base_currency):
            yield _build_disposal(position, change, base_currency)
        positions[code] = apply_change(position, change, base_currency)


def _build_disposal(position: Position, change: HoldingChange, currency: BaseCurrency) -> Disposal:
    valuation, cost = change.find_valuation(currency), position.find_cost(-change.amount)
    proceeds = None
    if valuation is not None:
        proceeds = round_to_nearest(valuation.value, currency)
        if cost is not None:
            # The cost takes the rounding difference, so that the gain equals the position's.
            cost = proceeds - round_gain(valuation.value - cost, currency)
    return Disposal(
        occurred_at=change.created_at,
        transaction_id=change.transaction_id,
        reference=change.reference,
        asset_code=change.asset_code,
        quantity=-change.amount,
        proceeds=proceeds,
        cost=None if cost is None else round_to_nearest(cost, currency),
    )
