"""What the ledger says is held and owed of each asset."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal

from sqlmodel import col

from canji.back_office.treasury.expectations import list_awaited_movements
from canji.back_office.treasury.models import MovementKind
from canji.core.assets import AssetCode, LedgerAssetCode
from canji.core.columns import select_columns
from canji.core.money import ZERO
from canji.core.unit_of_work import UnitOfWork
from canji.money.ledger.holdings import HOLDING_ACCOUNTS
from canji.money.ledger.models import USER_ACCOUNTS, LedgerAccount
from canji.money.ledger.totals import AccountTotals
from canji.money.suspense.models import SuspenseItem, SuspenseStatus
from canji.products.investments.interest import calculate_simple_interest, count_accrual_days
from canji.products.investments.models import Investment, InvestmentStatus

BATCH_SIZE = 2_000
WALLET_ACCOUNTS = (*USER_ACCOUNTS, LedgerAccount.TRANSFER_CLEARING)

ACTIVE_INVESTMENTS_QUERY = select_columns(
    Investment, ["principal", "currency", "annual_rate_pct", "term_days", "created_at"]
).where(col(Investment.status) == InvestmentStatus.ACTIVE)
OPEN_SUSPENSE_QUERY = select_columns(SuspenseItem, ["asset_code", "amount"]).where(
    col(SuspenseItem.status) == SuspenseStatus.OPEN
)


@dataclass(frozen=True, kw_only=True)
class LedgerPosition:
    """Unpaid loans and debts in suspense are not holdings, so they appear nowhere here."""

    holdings: Decimal
    # awaited_purchases is the part of holdings that was bought outside and has not arrived.
    awaited_purchases: Decimal
    wallets: Decimal
    invested_principal: Decimal
    accrued_interest: Decimal
    suspense: Decimal

    @property
    def owed(self) -> Decimal:
        return self.wallets + self.invested_principal + self.accrued_interest + self.suspense

    @property
    def inventory(self) -> Decimal:
        return self.holdings - self.awaited_purchases - self.owed


def calculate_positions(uow: UnitOfWork, totals: AccountTotals) -> dict[AssetCode, LedgerPosition]:
    """totals must come from the snapshot uow."""

    def sum_accounts(asset_code: AssetCode, accounts: Iterable[LedgerAccount]) -> Decimal:
        keys = [key for key in totals if key.asset_code == asset_code and key.account in accounts]
        return sum((totals[key] for key in keys), ZERO)

    accrued_interest, suspense = _sum_accrued_interest(uow), _sum_suspense_credits(uow)
    awaited_purchases = _sum_awaited_purchases(uow)
    return {
        code: LedgerPosition(
            holdings=-sum_accounts(code, HOLDING_ACCOUNTS),
            awaited_purchases=awaited_purchases[code],
            wallets=sum_accounts(code, WALLET_ACCOUNTS),
            invested_principal=sum_accounts(code, [LedgerAccount.INVESTMENTS]),
            accrued_interest=accrued_interest[code],
            suspense=suspense[code],
        )
        for code in AssetCode
    }


def _sum_awaited_purchases(uow: UnitOfWork) -> defaultdict[LedgerAssetCode, Decimal]:
    amounts: defaultdict[LedgerAssetCode, Decimal] = defaultdict(Decimal)
    for movement in list_awaited_movements(uow):
        if movement.kind is MovementKind.EXCHANGE and movement.destination:
            amounts[movement.destination.asset_code] += movement.destination_amount
    return amounts


def _sum_accrued_interest(uow: UnitOfWork) -> defaultdict[AssetCode, Decimal]:
    amounts: defaultdict[AssetCode, Decimal] = defaultdict(Decimal)
    rows = uow.session.exec(ACTIVE_INVESTMENTS_QUERY.execution_options(yield_per=BATCH_SIZE))
    for principal, currency, annual_rate_pct, term_days, created_at in rows:
        day_count = count_accrual_days(created_at, uow.now, term_days)
        amounts[currency] += calculate_simple_interest(
            principal, currency, annual_rate_pct, day_count
        )
    return amounts


def _sum_suspense_credits(uow: UnitOfWork) -> defaultdict[AssetCode, Decimal]:
    amounts: defaultdict[AssetCode, Decimal] = defaultdict(Decimal)
    for code, amount in uow.session.exec(OPEN_SUSPENSE_QUERY).all():
        amounts[code] += max(amount, ZERO)
    return amounts
