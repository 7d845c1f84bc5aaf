"""The arithmetic of a quote."""

from dataclasses import dataclass
from decimal import Decimal

from canji.core.assets import AssetCode
from canji.core.money import get_smallest_unit, round_down, round_up

SPREAD_PCT = Decimal(1)
NET_FRACTION = 1 - SPREAD_PCT / 100


@dataclass(frozen=True)
class Proceeds:
    to_amount: Decimal
    fee_amount: Decimal


def calculate_proceeds(from_amount: Decimal, rate: Decimal, to_asset: AssetCode) -> Proceeds:
    """Return what from_amount buys. The fee is the rounded-down gross less to_amount."""
    gross_amount = from_amount * rate
    to_amount = round_down(gross_amount * NET_FRACTION, to_asset)
    return Proceeds(to_amount, round_down(gross_amount, to_asset) - to_amount)


def calculate_cost(to_amount: Decimal, rate: Decimal, from_asset: AssetCode) -> Decimal:
    """Return the smallest from_amount that buys at least to_amount."""
    return round_up(to_amount / (rate * NET_FRACTION), from_asset)


def calculate_max_cost(
    max_to_amount: Decimal, rate: Decimal, from_asset: AssetCode, to_asset: AssetCode
) -> Decimal:
    """Return the largest from_amount that buys at most max_to_amount."""
    excess_cost = calculate_cost(max_to_amount + get_smallest_unit(to_asset), rate, from_asset)
    return excess_cost - get_smallest_unit(from_asset)
