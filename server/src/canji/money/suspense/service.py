from uuid import UUID

from sqlmodel import select

from canji.core.assets import Network
from canji.core.unit_of_work import UnitOfWork
from canji.money.ledger.models import LedgerAccount
from canji.money.ledger.service import build_signed_movement, post_movements
from canji.money.suspense.models import SuspenseItem, SuspenseReason


def post_suspense_item(
    uow: UnitOfWork,
    item: SuspenseItem,
    counter_account: LedgerAccount,
    network: Network | None = None,
) -> None:
    """Queue item for staff and post its amount between counter_account and SUSPENSE."""
    uow.insert_row(item)
    movement = build_signed_movement(
        item.asset_code, item.amount, counter_account, LedgerAccount.SUSPENSE, network
    )
    post_movements(uow, [movement], user_id=None, transaction_id=item.transaction_id)


def find_suspense_item(
    uow: UnitOfWork, transaction_id: UUID, reason: SuspenseReason
) -> SuspenseItem | None:
    return uow.session.exec(
        select(SuspenseItem).where(
            SuspenseItem.transaction_id == transaction_id, SuspenseItem.reason == reason
        )
    ).first()
