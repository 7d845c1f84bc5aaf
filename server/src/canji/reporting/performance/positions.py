"""The arithmetic of a position."""

from decimal import Decimal
from typing import NamedTuple, Self

from canji.core.assets import BaseCurrency
from canji.core.money import ZERO
from canji.money.prices.rates import RATE_CONTEXT
from canji.reporting.performance.changes import HoldingChange, Valuation

# Totals keep enough decimals for their sums to be right to the smallest unit.
TOTAL_DECIMALS = 8
# A cost omits the decimals that hold the rounding error of average_cost.
COST_DECIMALS = 6


class RunningTotals(NamedTuple):
    """Sums over an asset's whole history. Those of a period are the difference of two."""

    inflow: Decimal = ZERO
    outflow: Decimal = ZERO
    # net_purchases is the value of purchases less that of sales.
    net_purchases: Decimal = ZERO
    fees: Decimal = ZERO
    # Both count the changes that the sums omit for lack of a price.
    unpriced_flow_count: int = 0
    unpriced_trade_count: int = 0

    @property
    def unpriced_count(self) -> int:
        return self.unpriced_flow_count + self.unpriced_trade_count


class Position(NamedTuple):
    """One user's history in one asset, up to last_entry_id, valued in one base currency."""

    last_entry_id: int = 0
    quantity: Decimal = ZERO
    # average_cost is None if quantity is zero, or if part of it arrived without a price.
    average_cost: Decimal | None = None
    # realized_gain is None after a sale whose proceeds or cost are unknown.
    realized_gain: Decimal | None = ZERO
    totals: RunningTotals = RunningTotals()

    def format_text(self) -> str:
        """Return the stored form. A migration that changes it must have the snapshots rebuilt."""
        *values, totals = self
        return ",".join("" if value is None else str(value) for value in (*values, *totals))

    @classmethod
    def parse_text(cls, text: str) -> Self:
        entry_id, quantity, cost, gain, *sums, flow_count, trade_count = text.split(",")
        inflow, outflow, net_purchases, fees = map(Decimal, sums)
        return cls(
            int(entry_id),
            Decimal(quantity),
            Decimal(cost) if cost else None,
            Decimal(gain) if gain else None,
            RunningTotals(inflow, outflow, net_purchases, fees, int(flow_count), int(trade_count)),
        )

    def find_cost(self, quantity: Decimal) -> Decimal | None:
        return (
            None
            if self.average_cost is None
            else round(self.average_cost * quantity, COST_DECIMALS)
        )


EMPTY_POSITION = Position()


def apply_change(position: Position, change: HoldingChange, currency: BaseCurrency) -> Position:
    valuation = change.find_valuation(currency)
    value = valuation.value if valuation else None
    return Position(
        change.entry_id,
        position.quantity + change.amount,
        _find_average_cost(position, change.amount, value),
        _find_realized_gain(position, change, value),
        _add_to_totals(position.totals, change, valuation),
    )


def _find_average_cost(
    position: Position, amount: Decimal, value: Decimal | None
) -> Decimal | None:
    quantity = position.quantity + amount
    if amount < 0:
        return position.average_cost if quantity else None
    previous_cost = position.average_cost if position.quantity else ZERO
    if value is None or previous_cost is None:
        return None
    return RATE_CONTEXT.divide(previous_cost * position.quantity + value, quantity)


def _find_realized_gain(
    position: Position, change: HoldingChange, proceeds: Decimal | None
) -> Decimal | None:
    if change.amount > 0 or not change.is_trade:
        return position.realized_gain
    cost = position.find_cost(-change.amount)
    if position.realized_gain is None or proceeds is None or cost is None:
        return None
    return _round_total(position.realized_gain + proceeds - cost)


def _add_to_totals(
    totals: RunningTotals, change: HoldingChange, valuation: Valuation | None
) -> RunningTotals:
    if valuation is None and change.is_trade:
        return totals._replace(unpriced_trade_count=totals.unpriced_trade_count + 1)
    if valuation is None:
        return totals._replace(unpriced_flow_count=totals.unpriced_flow_count + 1)
    value, fee = valuation
    if change.is_trade:
        return totals._replace(
            net_purchases=_round_total(totals.net_purchases + value.copy_sign(change.amount)),
            fees=_round_total(totals.fees + fee),
        )
    if change.amount > 0:
        return totals._replace(inflow=_round_total(totals.inflow + value))
    return totals._replace(outflow=_round_total(totals.outflow + value))


def _round_total(total: Decimal) -> Decimal:
    return round(total, TOTAL_DECIMALS).normalize()
