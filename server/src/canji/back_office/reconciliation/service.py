from collections import defaultdict
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlmodel import col, select

from canji.back_office.reconciliation.ledger_check import BATCH_SIZE
from canji.back_office.reconciliation.models import AccountTotal, ReconciliationReport
from canji.core.assets import ASSETS, AssetCode, AssetDefinition
from canji.core.money import ZERO
from canji.core.unit_of_work import UnitOfWork
from canji.money.ledger.models import USER_ACCOUNTS, LedgerAccount, LedgerEntry
from canji.money.ledger.totals import load_totals

MAX_STORED_VIOLATION_COUNT = 100

LedgerTotals = dict[tuple[AssetCode, LedgerAccount], Decimal]


@dataclass(frozen=True)
class AssetPosition:
    """One asset's totals in a report. In a balanced ledger, liability + platform_total is zero."""

    asset: AssetDefinition
    available: Decimal
    locked: Decimal
    platform_amounts: dict[LedgerAccount, Decimal]

    @property
    def liability(self) -> Decimal:
        return self.available + self.locked

    @property
    def platform_total(self) -> Decimal:
        return sum(self.platform_amounts.values(), ZERO)


def sum_ledger_entries(uow: UnitOfWork) -> LedgerTotals:
    """Stream every entry in one query, so that the totals describe one committed state."""
    query = select(col(LedgerEntry.asset_code), col(LedgerEntry.account), col(LedgerEntry.amount))
    entries = uow.session.exec(query.execution_options(yield_per=BATCH_SIZE))
    totals: LedgerTotals = defaultdict(Decimal)
    for asset_code, account, amount in entries:
        if isinstance(asset_code, AssetCode):
            totals[asset_code, account] += amount
    return totals


def check_checkpoint(uow: UnitOfWork, totals: LedgerTotals) -> list[str]:
    """Describe each checkpointed total that differs from totals, which are of the snapshot uow."""
    differences: LedgerTotals = defaultdict(Decimal, totals)
    for (account, asset_code, _), amount in load_totals(uow.session).items():
        if isinstance(asset_code, AssetCode):
            differences[asset_code, account] -= amount
    return [
        f"account={account} asset_code={asset_code} differs from its checkpoint by {difference:f}"
        for (asset_code, account), difference in differences.items()
        if difference
    ]


def record_report(
    uow: UnitOfWork, *, day: date, violations: list[str], totals: LedgerTotals
) -> None:
    """Raises IntegrityError if day already has a report."""
    report = ReconciliationReport(
        day=day,
        violation_count=len(violations),
        violations=violations[:MAX_STORED_VIOLATION_COUNT],
        created_at=uow.now,
    )
    uow.insert_row(report)
    uow.session.add_all(
        AccountTotal(report_id=report.id, asset_code=asset_code, account=account, amount=amount)
        for (asset_code, account), amount in totals.items()
    )


def find_latest_report(uow: UnitOfWork) -> ReconciliationReport | None:
    query = select(ReconciliationReport).order_by(col(ReconciliationReport.day).desc())
    return uow.session.exec(query.limit(1)).first()


def list_asset_positions(uow: UnitOfWork, report_id: UUID) -> list[AssetPosition]:
    """Return a position for each asset that had entries when the report was made."""
    amounts: dict[AssetCode, dict[LedgerAccount, Decimal]] = defaultdict(dict)
    for total in uow.session.exec(select(AccountTotal).where(AccountTotal.report_id == report_id)):
        amounts[total.asset_code][total.account] = total.amount
    return [
        _build_position(asset, amounts[code]) for code, asset in ASSETS.items() if code in amounts
    ]


def _build_position(asset: AssetDefinition, amounts: dict[LedgerAccount, Decimal]) -> AssetPosition:
    return AssetPosition(
        asset=asset,
        available=amounts.get(LedgerAccount.AVAILABLE, ZERO),
        locked=amounts.get(LedgerAccount.LOCKED, ZERO),
        platform_amounts={
            account: amounts[account]
            for account in LedgerAccount
            if account not in USER_ACCOUNTS and amounts.get(account)
        },
    )
