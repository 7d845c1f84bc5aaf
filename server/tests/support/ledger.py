from sqlmodel import select

from canji.money.ledger.models import LedgerEntry
from canji.money.suspense.models import SuspenseItem


def list_platform_entries(environment, account):
    with environment.dependencies.begin_read() as uow:
        entries = uow.session.exec(select(LedgerEntry).where(LedgerEntry.account == account))
        return [f"{entry.amount.normalize():f} {entry.asset_code}" for entry in entries]


def list_suspense_items(environment):
    with environment.dependencies.begin_read() as uow:
        items = uow.session.exec(select(SuspenseItem).order_by(SuspenseItem.id))
        return [(item.reason, str(item.amount)) for item in items]
