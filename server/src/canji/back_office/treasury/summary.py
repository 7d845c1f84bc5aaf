"""Each asset's position, corrected by what the providers reported."""

from collections.abc import Mapping
from dataclasses import dataclass
from decimal import Decimal

from canji.back_office.treasury.expectations import sum_uncredited_remittances
from canji.back_office.treasury.positions import LedgerPosition, calculate_positions
from canji.core.assets import AssetCode
from canji.core.money import ZERO
from canji.core.unit_of_work import UnitOfWork
from canji.money.ledger.models import AccountKey
from canji.money.ledger.totals import AccountTotals

LOW_COVER_PCT = 105


@dataclass(frozen=True)
class AssetSummary:
    asset_code: AssetCode
    position: LedgerPosition
    # uncredited totals the PayPal payments that are on hold or unmatched. They are held and owed,
    # but have no entries.
    uncredited: Decimal
    # differences has one item for each holding of the asset that has been read.
    differences: list[Decimal]

    @property
    def held(self) -> Decimal:
        """A payment in flight counts here, because it is owed until it completes."""
        return self.position.holdings + self.uncredited + sum(self.differences)

    @property
    def owed(self) -> Decimal:
        return self.position.owed + self.uncredited

    @property
    def cover_pct(self) -> int | None:
        """Rounded down, so that 100 means fully covered. None if nothing is owed."""
        return int(self.held * 100 / self.owed) if self.owed > 0 else None

    @property
    def is_running_low(self) -> bool:
        return self.position.inventory <= 0 or self.held < self.owed * LOW_COVER_PCT / 100

    @property
    def discrepancy(self) -> Decimal:
        """The total of the shortfalls, which no surplus offsets, or else of the surpluses."""
        shortfall = sum((difference for difference in self.differences if difference < 0), ZERO)
        return shortfall or sum(self.differences, ZERO)


def summarize_assets(
    uow: UnitOfWork, totals: AccountTotals, differences: Mapping[AccountKey, Decimal]
) -> list[AssetSummary]:
    """totals must come from the snapshot uow."""
    uncredited_usd = sum_uncredited_remittances(uow)
    return [
        AssetSummary(
            asset_code=code,
            position=position,
            uncredited=uncredited_usd if code is AssetCode.USD else ZERO,
            differences=[amount for key, amount in differences.items() if key.asset_code is code],
        )
        for code, position in calculate_positions(uow, totals).items()
    ]
