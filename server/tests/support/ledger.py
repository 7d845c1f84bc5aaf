from collections import Counter

from sqlalchemy.orm import aliased
from sqlmodel import select

from canji.back_office.reconciliation.ledger_check import check_ledger
from canji.money.ledger.models import LedgerEntry
from canji.money.suspense.models import SuspenseItem

CAPITAL_ENTRY = aliased(LedgerEntry)
# Every test database starts with capital.
IS_NOT_CAPITAL = LedgerEntry.posting_id.not_in(
    select(CAPITAL_ENTRY.posting_id).where(CAPITAL_ENTRY.account == "capital")
)


def get_nonzero_totals(environment):
    totals = Counter()
    with environment.dependencies.begin_read() as uow:
        for entry in uow.session.exec(select(LedgerEntry).where(IS_NOT_CAPITAL)):
            totals[entry.account] += entry.amount
    return {account: total for account, total in totals.items() if total}


def list_platform_entries(environment, account):
    with environment.dependencies.begin_read() as uow:
        entries = uow.session.exec(
            select(LedgerEntry).where(LedgerEntry.account == account, IS_NOT_CAPITAL)
        )
        return [f"{entry.amount.normalize():f} {entry.asset_code}" for entry in entries]


def list_suspense_items(environment):
    with environment.dependencies.begin_read() as uow:
        items = uow.session.exec(select(SuspenseItem).order_by(SuspenseItem.id))
        return [(item.reason, str(item.amount)) for item in items]


def list_ledger_violations(database):
    with database.open_snapshot_session() as session:
        return check_ledger(session)
