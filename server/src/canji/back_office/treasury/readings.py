"""Stores comparisons, and decides which shortfalls are confirmed."""

from collections.abc import Iterable, Mapping
from datetime import timedelta
from decimal import Decimal

from sqlmodel import select

from canji.back_office.treasury.comparison import Comparison
from canji.back_office.treasury.expectations import list_awaited_movements
from canji.back_office.treasury.models import HoldingReading
from canji.back_office.treasury.movements import list_opened_holdings
from canji.core.assets import AssetCode
from canji.core.job_queue import JobName
from canji.core.unit_of_work import UnitOfWork
from canji.money.ledger.models import AccountKey
from canji.money.ledger.totals import lock_checkpoint
from canji.money.prices.rates import load_price_snapshot

PAUSE_THRESHOLD_NGN = Decimal(10_000)
# Runs that a backlog or a request starts together count as one reading.
MIN_READING_INTERVAL = timedelta(minutes=1)


def load_readings(uow: UnitOfWork) -> dict[AccountKey, HoldingReading]:
    return {reading.holding: reading for reading in uow.session.exec(select(HoldingReading))}


def store_readings(
    uow: UnitOfWork, holdings: Iterable[AccountKey], comparisons: Mapping[AccountKey, Comparison]
) -> list[HoldingReading]:
    """Return the readings whose shortfall exceeds the threshold for the second time running.

    A holding without a comparison is unknown, which neither counts nor resets the count.
    """
    lock_checkpoint(uow)
    readings, opened_holdings = load_readings(uow), list_opened_holdings(uow)
    confirmed_readings = []
    for holding in holdings:
        reading = readings.get(holding) or HoldingReading(holding=holding)
        uow.session.add(reading)
        reading.is_current = holding in comparisons
        if not reading.is_current:
            continue
        _apply_comparison(uow, reading, comparisons[holding])
        if holding not in opened_holdings or not _exceeds_threshold(uow, reading):
            reading.short_since = None
        elif reading.short_since is None:
            reading.short_since = uow.now
        elif uow.now - reading.short_since >= MIN_READING_INTERVAL:
            confirmed_readings.append(reading)
    _record_arrivals(uow, comparisons)
    return confirmed_readings


def _apply_comparison(uow: UnitOfWork, reading: HoldingReading, comparison: Comparison) -> None:
    reading.read_at = uow.now
    reading.reported_amount = comparison.balance.amount
    reading.difference = comparison.difference
    if comparison.difference == 0:
        reading.matched_at = comparison.balance.as_of


def _exceeds_threshold(uow: UnitOfWork, reading: HoldingReading) -> bool:
    """A fee asset backs no balance, so it never does. An asset without a price always does."""
    asset_code = reading.holding.asset_code
    if reading.difference >= 0 or not isinstance(asset_code, AssetCode):
        return False
    rates = load_price_snapshot(uow).rates
    if not rates.can_convert(asset_code, AssetCode.NGN):
        return True
    return (
        rates.convert_amount(-reading.difference, asset_code, AssetCode.NGN) > PAUSE_THRESHOLD_NGN
    )


def _record_arrivals(uow: UnitOfWork, comparisons: Mapping[AccountKey, Comparison]) -> None:
    """End the allowance for each movement that a balance has included."""
    for movement in list_awaited_movements(uow):
        comparison = comparisons.get(movement.destination) if movement.destination else None
        if (
            comparison is not None
            and comparison.has_received(movement.destination_amount)
            and movement.created_at <= comparison.balance.as_of
        ):
            movement.arrival_deadline = None
            uow.enqueue_job(JobName.REFRESH_INVENTORY)
