"""The range in which each provider's balance agrees with the ledger.

Money moves at a provider before it is posted, and the ledger is read after the provider. So an
entry from before the provider's answer is in that answer; a later entry, or a payment that is not
yet posted, may or may not be.
"""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal

from sqlmodel import col, select

from canji.back_office.treasury.models import TreasuryMovement
from canji.core.columns import ColumnQuery, select_columns
from canji.core.money import ZERO
from canji.core.unit_of_work import UnitOfWork
from canji.money.ledger.holdings import (
    BANK_HOLDING,
    BILLER_HOLDING,
    HOLDING_ACCOUNTS,
    PAYPAL_HOLDING,
)
from canji.money.ledger.models import AccountKey, LedgerEntry
from canji.money.ledger.totals import ENTRIES_QUERY, EntrySnapshot, load_totals
from canji.money.operations.models import DispatchState, Operation, Rail
from canji.money.suspense.models import SuspenseItem, SuspenseReason, SuspenseStatus
from canji.money.transactions.models import Transaction, TransactionStatus, TransactionType
from canji.products.remittances.models import (
    UNCREDITED_STATUSES,
    RemittanceTransfer,
)

HOLDING_BY_RAIL = {Rail.PAYOUTS: BANK_HOLDING, Rail.BILLS: BILLER_HOLDING}
# A provider can take its fee when it accepts a payment, but it is posted with the final result.
MAX_PAYMENT_FEE_NGN = Decimal(150)

SUBMITTED_PAYMENTS_QUERY = (
    select(col(Operation.rail), col(Transaction.amount))
    .select_from(Operation)
    .join(Transaction)
    .where(Operation.state == DispatchState.SUBMITTED)
)
# A deposit has an external_ref once the bank has announced it.
ANNOUNCED_DEPOSITS_QUERY = select(col(Transaction.amount)).where(
    Transaction.status == TransactionStatus.PENDING,
    Transaction.type == TransactionType.FUND,
    col(Transaction.external_ref).is_not(None),
)
# A node's balance includes these only once their address is no longer blacklisted.
FROZEN_DEPOSITS_QUERY = (
    select(Transaction)
    .join(SuspenseItem)
    .where(
        SuspenseItem.status == SuspenseStatus.OPEN,
        SuspenseItem.reason == SuspenseReason.BLACKLISTED_ADDRESS,
    )
)


@dataclass
class Expectation:
    minimum: Decimal
    maximum: Decimal
    # awaited_amount totals the treasury movements that the ledger has and that may not have
    # arrived.
    awaited_amount: Decimal = ZERO
    # max_unposted_fees is the most that the fees of the payments in flight can total.
    max_unposted_fees: Decimal = ZERO

    def allow_change(self, change: Decimal) -> None:
        """Accept a balance that differs from the ledger by change."""
        self.minimum += min(change, ZERO)
        self.maximum += max(change, ZERO)


Expectations = dict[AccountKey, Expectation]


def load_expectations(uow: UnitOfWork, as_of_times: Mapping[AccountKey, datetime]) -> Expectations:
    """Cover each holding of as_of_times, less its chain payments. uow must be a snapshot."""
    totals = load_totals(uow.session)
    expectations = {key: Expectation(-totals[key], -totals[key]) for key in as_of_times}
    for holding, change in _list_recent_changes(uow, as_of_times):
        expectations[holding].allow_change(change)

    for rail, amount in uow.session.exec(SUBMITTED_PAYMENTS_QUERY):
        if rail in HOLDING_BY_RAIL and (expectation := expectations.get(HOLDING_BY_RAIL[rail])):
            expectation.allow_change(-amount)
            expectation.max_unposted_fees += MAX_PAYMENT_FEE_NGN

    if bank := expectations.get(BANK_HOLDING):
        bank.allow_change(sum(uow.session.exec(ANNOUNCED_DEPOSITS_QUERY), ZERO))

    if paypal := expectations.get(PAYPAL_HOLDING):
        _add_uncredited_remittances(uow, paypal, as_of_times[PAYPAL_HOLDING])

    for deposit in uow.session.exec(FROZEN_DEPOSITS_QUERY):
        holding = AccountKey(deposit.platform_account, deposit.asset_code, deposit.network)
        if holding in expectations:
            expectations[holding].allow_change(-deposit.amount)

    for movement in list_awaited_movements(uow):
        if movement.destination in expectations:
            expectations[movement.destination].awaited_amount += movement.destination_amount
    return expectations


def sum_uncredited_remittances(uow: UnitOfWork) -> Decimal:
    rows = uow.session.exec(_select_uncredited_remittances("usd_amount", "refunded_amount")).all()
    return sum((usd_amount - refunded_amount for usd_amount, refunded_amount in rows), ZERO)


def list_awaited_movements(uow: UnitOfWork) -> list[TreasuryMovement]:
    query = select(TreasuryMovement).where(col(TreasuryMovement.arrival_deadline) > uow.now)
    return list(uow.session.exec(query))


def _select_uncredited_remittances(*column_names: str) -> ColumnQuery:
    """Select each payment in dollars that is at PayPal but not posted."""
    return select_columns(RemittanceTransfer, column_names).where(
        col(RemittanceTransfer.status).in_(UNCREDITED_STATUSES),
        col(RemittanceTransfer.usd_amount).is_not(None),
    )


def _add_uncredited_remittances(uow: UnitOfWork, paypal: Expectation, as_of: datetime) -> None:
    query = _select_uncredited_remittances("usd_amount", "refunded_amount", "settled_at")
    for usd_amount, refunded_amount, settled_at in uow.session.exec(query):
        amount = usd_amount - refunded_amount
        paypal.maximum += amount
        if settled_at is None or settled_at <= as_of:
            paypal.minimum += amount


def _list_recent_changes(
    uow: UnitOfWork, as_of_times: Mapping[AccountKey, datetime]
) -> list[tuple[AccountKey, Decimal]]:
    """A holding is minus its total, so a balance that lacks an entry differs by its amount."""
    if not as_of_times:
        return []
    query = ENTRIES_QUERY.where(
        # The first two conditions select ix_ledger_entries_user.
        col(LedgerEntry.user_id).is_(None),
        col(LedgerEntry.asset_code).in_({holding.asset_code for holding in as_of_times}),
        col(LedgerEntry.created_at) > min(as_of_times.values()),
        col(LedgerEntry.account).in_(HOLDING_ACCOUNTS),
    )
    return [
        (entry.key, entry.amount)
        for entry in map(EntrySnapshot._make, uow.session.exec(query))
        if entry.key in as_of_times and entry.created_at > as_of_times[entry.key]
    ]
