"""Whether every balance is backed. It reads a few stored rows, so every Overview can show it."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal
from enum import StrEnum, auto

from sqlmodel import select

from canji.back_office.reconciliation.service import find_latest_report
from canji.back_office.treasury.models import HoldingReading
from canji.back_office.treasury.movements import list_opened_holdings
from canji.back_office.treasury.readings import load_readings
from canji.core.assets import AssetCode, Network
from canji.core.unit_of_work import UnitOfWork
from canji.money.assets.models import Asset
from canji.money.inventory.service import get_inventory
from canji.money.ledger.holdings import list_provider_holdings
from canji.money.ledger.models import AccountKey, LedgerTotal

# Three readings have been missed by then, so the worker has stopped.
STALE_READING_AGE = timedelta(minutes=15)


class HoldingState(StrEnum):
    MATCHES = auto()
    SHORT = auto()
    SURPLUS = auto()
    UNKNOWN = auto()
    UNOPENED = auto()


@dataclass(frozen=True)
class HoldingStatus:
    holding: AccountKey
    reading: HoldingReading
    state: HoldingState


@dataclass(frozen=True)
class Verdict:
    statuses: list[HoldingStatus]
    paused_assets: dict[AssetCode, Asset]
    # deficits has the amount by which the ledger itself owes more of an asset than it holds.
    deficits: dict[AssetCode, Decimal]
    # Readings are compared with the ledger, so they prove nothing if its latest check failed.
    is_ledger_unbalanced: bool

    @property
    def read_at(self) -> datetime | None:
        return max(filter(None, (item.reading.read_at for item in self.statuses)), default=None)

    def list_statuses(self, state: HoldingState) -> list[HoldingStatus]:
        return [status for status in self.statuses if status.state == state]


def load_verdict(uow: UnitOfWork, networks: Collection[Network]) -> Verdict:
    """networks are those with a node. Coins that the ledger has on any other are unknown."""
    totals = uow.session.exec(select(LedgerTotal))
    used_networks = {*networks, *(total.key.network for total in totals if total.amount)}
    readings, opened_holdings = load_readings(uow), list_opened_holdings(uow)
    statuses = []
    for holding in list_provider_holdings(
        network for network in Network if network in used_networks
    ):
        reading = readings.get(holding) or HoldingReading(holding=holding)
        state = (
            _get_state(reading, uow.now) if holding in opened_holdings else HoldingState.UNOPENED
        )
        statuses.append(HoldingStatus(holding, reading, state))

    assets = uow.session.exec(select(Asset))
    inventories = {code: get_inventory(uow, code) for code in AssetCode}
    report = find_latest_report(uow)
    return Verdict(
        statuses,
        paused_assets={asset.code: asset for asset in assets if asset.shortfall_paused_at},
        deficits={code: -amount for code, amount in inventories.items() if amount < 0},
        is_ledger_unbalanced=report is not None and report.violation_count > 0,
    )


def _get_state(reading: HoldingReading, now: datetime) -> HoldingState:
    if reading.difference < 0:
        return HoldingState.SHORT
    if not (reading.is_current and reading.read_at and now - reading.read_at < STALE_READING_AGE):
        return HoldingState.UNKNOWN
    return HoldingState.SURPLUS if reading.difference else HoldingState.MATCHES
