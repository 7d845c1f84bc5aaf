"""The gain between two states of a wallet."""

from collections.abc import Collection, Iterable, Mapping
from decimal import Decimal
from typing import NamedTuple

from canji.core.assets import AssetCode, BaseCurrency
from canji.core.money import ZERO, round_down, round_to_nearest, round_up
from canji.money.ledger.service import BalanceSnapshot
from canji.money.prices.rates import RateTable
from canji.reporting.performance.history import WalletState
from canji.reporting.performance.positions import EMPTY_POSITION


class PeriodTotals(NamedTuple):
    start_value: Decimal = ZERO
    inflow: Decimal = ZERO
    outflow: Decimal = ZERO
    # net_purchases is zero for a whole wallet, in which each purchase is also a sale.
    net_purchases: Decimal = ZERO
    fees: Decimal = ZERO
    end_value: Decimal = ZERO

    @property
    def gain(self) -> Decimal:
        return self.end_value - self.start_value - self.inflow + self.outflow - self.net_purchases


def find_asset_totals(
    start: WalletState, end: WalletState, currency: BaseCurrency
) -> dict[AssetCode, PeriodTotals] | None:
    """Return each asset's unrounded totals, or None if one of them needs a missing price."""
    totals_by_code = {}
    for code, end_position in end.positions.items():
        start_position = start.positions.get(code, EMPTY_POSITION)
        start_value = find_value(start_position.quantity, code, start.rates, currency)
        end_value = find_value(end_position.quantity, code, end.rates, currency)
        before, after = start_position.totals, end_position.totals
        if start_value is None or end_value is None or after.unpriced_count > before.unpriced_count:
            return None
        totals_by_code[code] = PeriodTotals(
            start_value,
            after.inflow - before.inflow,
            after.outflow - before.outflow,
            after.net_purchases - before.net_purchases,
            after.fees - before.fees,
            end_value,
        )
    return totals_by_code


def find_value(
    quantity: Decimal, code: AssetCode, rates: RateTable, currency: BaseCurrency
) -> Decimal | None:
    if not quantity:
        return ZERO
    return (
        rates.convert_amount(quantity, code, currency)
        if rates.can_convert(code, currency)
        else None
    )


def sum_balance_values(
    balances: Iterable[BalanceSnapshot], rates: RateTable, currency: BaseCurrency
) -> Decimal:
    """Return the value of available plus locked, without the assets that have no price."""
    values = (
        rates.convert_amount(balance.available + balance.locked, balance.asset_code, currency)
        for balance in balances
        if rates.can_convert(balance.asset_code, currency)
    )
    return round_down(sum(values, ZERO), currency)


def round_gain(gain: Decimal, currency: BaseCurrency) -> Decimal:
    """Round toward negative infinity, so that a cost plus its gain is the rounded-down balance.

    A loss of up to half the smallest unit is zero.
    """
    if not round_to_nearest(gain, currency):
        return round_down(ZERO, currency)
    return round_down(gain, currency) if gain > 0 else round_up(gain, currency)


def sum_asset_totals(
    asset_totals: Collection[PeriodTotals], currency: BaseCurrency
) -> PeriodTotals:
    """Return the wallet's totals, rounded down like its balance."""
    exact = PeriodTotals(*(sum(values, ZERO) for values in zip(*asset_totals, strict=True)))
    rounded = PeriodTotals(*(round_down(value, currency) for value in exact))
    error = rounded.gain - round_gain(exact.gain, currency)
    if not error:
        return rounded
    # Rounding the totals must not change the gain, so one that was rounded takes the difference.
    if rounded.start_value != exact.start_value:
        return rounded._replace(start_value=rounded.start_value + error)
    if rounded.outflow != exact.outflow:
        return rounded._replace(outflow=rounded.outflow - error)
    return rounded._replace(inflow=rounded.inflow + error)


def split_gain(
    gain: Decimal, asset_totals: Mapping[AssetCode, PeriodTotals], currency: BaseCurrency
) -> dict[AssetCode, Decimal]:
    """Return rounded gains that sum to gain. The largest takes the rounding difference."""
    gains = {code: round_gain(totals.gain, currency) for code, totals in asset_totals.items()}
    if difference := gain - sum(gains.values()):
        gains[max(gains, key=lambda code: abs(asset_totals[code].gain))] += difference
    return gains
